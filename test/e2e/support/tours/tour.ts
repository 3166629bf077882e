import type {Page} from '@playwright/test';
import type {AppDriver} from '../AppDriver';

/** Called once per scene, when the element with `testId` is visible. */
export type VisitScene = (sceneName: string, testId: string) => Promise<void>;

/** Starts from empty storage and passes through several scenes. */
export type Tour = (app: AppDriver, visitScene: VisitScene) => Promise<void>;

/** Late in a month, so that sample history fills the calendar. */
export function setTourDate(page: Page) {
  return page.clock.setSystemTime('2027-01-27T20:00:00+09:00');
}
