import {listIds} from '../builders/questions';
import {expect, test} from './support/fixtures';

test('serves the review queue across several days', async ({app, page}) => {
  const homeRow = app.getElement('mode-dailyReview');
  const expectQueueStatus = (text: string) =>
    expect(homeRow.getByText(text, {exact: true})).toBeVisible();
  const setDate = (date: string) =>
    page.clock.setFixedTime(`${date}T07:00:00+09:00`);

  /** Misses the first `missCount` questions, and returns the ids in the order served. */
  async function completeReview(questionCount: number, missCount: number) {
    await app.startSession('dailyReview');
    await expect(app.getElement('drill-progress')).toHaveText(
      `1 / ${questionCount}`,
    );
    const questions = await app.answerQuestions(
      Array.from({length: questionCount}, (_, index) => index >= missCount),
    );
    await app.tapElements('navigate-home');
    await expectQueueStatus('All done for today');
    return listIds(questions);
  }

  await setDate('2027-01-07');
  await app.launchApp();
  await expectQueueStatus('0 due · 10 new');
  const firstDayIds = await completeReview(10, 2);
  await app.tapElements('mode-dailyReview');
  await expect(page.getByText('Nothing is left for today')).toBeVisible();
  await expect(app.getElement('start-session')).toBeDisabled();
  await app.tapElements('navigate-back');

  // The app stays open overnight. Only the two misses are due.
  await app.setAppState('background');
  await setDate('2027-01-08');
  await app.setAppState('active');
  await expectQueueStatus('2 due · 10 new');
  const secondDayIds = await completeReview(12, 1);
  expect(secondDayIds.slice(0, 2).sort()).toEqual(
    firstDayIds.slice(0, 2).sort(),
  );
  expect(new Set([...firstDayIds, ...secondDayIds]).size).toBe(20);

  // After a restart, the repeated miss and the first day's 8 correct answers are due.
  await setDate('2027-01-09');
  await app.launchApp();
  await expectQueueStatus('9 due · 10 new');

  // Skipped reviews accumulate, and a session holds at most 20 questions.
  await setDate('2027-01-20');
  await app.launchApp();
  await expectQueueStatus('20 due · 10 new');
  await app.startSession('dailyReview');
  await expect(app.getElement('drill-progress')).toHaveText('1 / 20');
});
