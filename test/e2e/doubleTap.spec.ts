import {parseEntry} from '../builders/entries';
import type {AppDriver} from './support/AppDriver';
import {expect, test} from './support/fixtures';

/** The second tap comes 150 ms after the first, once `nextTestId` is on the screen. */
async function doubleTapAt(
  app: AppDriver,
  {x, y}: {x: number; y: number},
  nextTestId: string,
) {
  await app.page.clock.fastForward(1000);
  await app.page.touchscreen.tap(x, y);
  await expect(app.getElement(nextTestId)).toBeVisible();
  await app.page.clock.runFor(150);
  await app.page.touchscreen.tap(x, y);
  await app.page.clock.runFor(500);
}

async function doubleTap(app: AppDriver, testId: string, nextTestId: string) {
  await doubleTapAt(app, await app.getCenter(testId), nextTestId);
}

test.beforeEach(({app}) => app.launchWithPausedClock({ads: 'failed'}));

test('a double tap on Start, Submit or Next activates nothing on the next screen', async ({
  app,
}) => {
  await app.tapElements('mode-standard');
  await doubleTap(app, 'start-session', 'transaction-text');
  await expect(app.getElement(/use-count|balance-flash/)).toHaveCount(0);

  await app.enterLines((await app.readQuestion()).correctLines);
  await doubleTap(app, 'submit-answer', 'next-question');
  await expect(app.getElement('result-correct')).toBeVisible();

  await doubleTap(app, 'next-question', 'transaction-text');
  await expect(app.getElement('drill-progress')).toHaveText('2 / 10');
});

test('a double tap on the last Next does not press Retry missed', async ({
  app,
}) => {
  await app.practiceQuestion('merchandise-cash-sale');
  await app.answerQuestion(false);
  await doubleTap(app, 'next-question', 'retry-missed');

  await app.tapElements('navigate-home');
  await expect(app.getElement('today-attempt-count')).toHaveText('1');
  await expect(app.getElement('resume-session')).toHaveCount(0);
});

test('a double tap on Submit leaves the unbalanced warning open', async ({
  app,
}) => {
  await app.practiceQuestion('merchandise-cash-sale');
  await app.enterLines(parseEntry('現金 5,000 / 売上 50,000'));
  await doubleTap(app, 'submit-answer', 'dialog-confirm');

  await expect(app.page.getByRole('dialog')).toContainText(
    'Debit and credit differ by ¥45,000 — submit anyway?',
  );
});

test('a double click on Submit records one attempt', async ({app}) => {
  await app.startSession('standard');
  await app.enterLines((await app.readQuestion()).correctLines);
  await app.getElement('submit-answer').dblclick();
  await expect(app.getElement('result-correct')).toBeVisible();

  await app.tapElements('leave-session', 'dialog-confirm');
  await expect(app.getElement('today-attempt-count')).toHaveText('1');
});

test('a double tap on Next in a mock advances one question', async ({app}) => {
  await app.startSession('mockExam');
  await doubleTap(app, 'next-exam-question', 'transaction-text');

  await expect(app.getElement('drill-progress')).toHaveText('2 / 15');
});

test('a double tap neither confirms the dialog that it opens nor presses what a closed dialog covered', async ({
  app,
  page,
}) => {
  await app.startSession('standard');
  await app.answerQuestion();
  await app.tapElements(
    'leave-session',
    'dialog-confirm',
    'tab-settings',
    'reset-history',
  );
  const confirmPoint = await app.getCenter('dialog-confirm');
  await page.keyboard.press('Escape');
  // Scrolls the row to exactly where the dialog's buttons appear.
  await app.getElement('reset-history').evaluate((row, y) => {
    const {top, height} = row.getBoundingClientRect();
    let scroller = row.parentElement!;
    while (scroller.scrollTop === 0) {
      scroller = scroller.parentElement!;
    }
    scroller.scrollTop += top + height / 2 - y;
  }, confirmPoint.y);

  await doubleTapAt(app, confirmPoint, 'dialog-confirm');
  await expect(app.getElement('dialog-confirm')).toBeVisible();

  await doubleTap(app, 'dialog-cancel', 'reset-history');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await app.tapElements('tab-home');
  await expect(app.getElement('today-attempt-count')).toHaveText('1');
});
