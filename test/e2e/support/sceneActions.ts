import {expect} from '@playwright/test';
import {bundledBank} from '../../bundledQuestions';
import type {AppDriver} from './AppDriver';
import {createPointer} from './dragCard';

export const TYPICAL_QUESTION_ID = 'merchandise-purchase-with-freight';
/** Has the most lines and the most cards. */
export const LARGEST_QUESTION_ID = 'consolidation-investment-elimination';
export const LONGEST_ACCOUNT_QUESTION_ID =
  'consolidation-upstream-unrealized-profit';

/** Searches first, because the virtualized list renders only its first rows. */
export async function searchForQuestion(app: AppDriver, questionId: string) {
  await app.tapElements('tab-questions');
  await app
    .getElement('question-search')
    .fill(bundledBank.getVariant(questionId, 0).transactionText);
}

export async function openQuestion(app: AppDriver, questionId: string) {
  await searchForQuestion(app, questionId);
  await app.tapElements(`practice-row-${questionId}`);
  return app.readQuestion();
}

/** Holds a card over a slot, and returns the pointer that releases it. */
export async function startDrag(
  app: AppDriver,
  sourceTestId: string,
  targetTestId: string,
) {
  await app.getElement(targetTestId).scrollIntoViewIfNeeded();
  const pointer = await createPointer(app, 'touch');
  await pointer.pressAt(await app.getCenter(sourceTestId));
  await pointer.moveTo(await app.getCenter(targetTestId));
  await expect(app.getElement('dragged-card')).toBeVisible();
  return pointer;
}

/** Stops the app's monotonic clock only: axe needs the page's timers to keep running. */
export async function freezeCountdown(app: AppDriver, seconds: number) {
  const countdown = app.getElement('countdown');
  const setMonotonicTime = (time: number) =>
    app.page.evaluate(value => {
      window.preview.services.clock.getMonotonicTime = () => value;
    }, time);
  const frozenTime = await app.page.evaluate(() => performance.now());
  await setMonotonicTime(frozenTime);
  await app.page.clock.fastForward(1000);
  const skippedMs = (Number(await countdown.innerText()) - seconds) * 1000;
  await setMonotonicTime(frozenTime + skippedMs);
  await app.page.clock.fastForward(skippedMs - 1000);
  await expect(countdown).toHaveText(String(seconds));
}

export async function expireCountdown(app: AppDriver) {
  await app.page.evaluate(() => {
    window.preview.services.clock.getMonotonicTime = () => performance.now();
  });
  await app.page.clock.fastForward('01:00');
}

export async function pickFile(app: AppDriver, testId: string, text: string) {
  const chooserEvent = app.page.waitForEvent('filechooser');
  await app.tapElements(testId);
  const chooser = await chooserEvent;
  await chooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}
