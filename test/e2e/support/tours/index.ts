import {expect} from '@playwright/test';
import type {AppDriver} from '../AppDriver';
import {FAILURE_TOURS} from './failureTours';
import {SESSION_TOURS} from './sessionTours';
import {TAB_TOURS} from './tabTours';
import {setTourDate, type Tour} from './tour';

/** Every screen, dialog and empty or error state, for the screenshots and the accessibility test. */
export const TOURS = {...TAB_TOURS, ...SESSION_TOURS, ...FAILURE_TOURS};

export async function runTour(
  app: AppDriver,
  tour: Tour,
  onScene: (sceneName: string) => Promise<void>,
) {
  await setTourDate(app.page);
  await tour(app, async (sceneName, testId) => {
    await expect(app.getElement(testId), sceneName).toBeVisible();
    await onScene(sceneName);
  });
}
