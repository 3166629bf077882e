import type {AppDriver} from './support/AppDriver';
import {expect, test} from './support/fixtures';

async function enterCorrectEntry(app: AppDriver) {
  const question = await app.readQuestion();
  await app.enterLines(question.correctLines, 'keypad');
  return question;
}

test('a full Level 3 mock scores 45 of 45 by keypad', async ({app}) => {
  await app.launchApp();
  await app.startSession('mockExam');
  await expect(app.getElement(/^amount-card-/)).toHaveCount(0);
  const topicIds = new Set();
  for (let number = 1; number <= 15; number++) {
    await expect(app.getElement('drill-progress')).toHaveText(`${number} / 15`);
    topicIds.add((await enterCorrectEntry(app)).topic);
    await app.tapElements(number < 15 ? 'next-exam-question' : 'submit-exam');
  }
  await app.tapElements('dialog-confirm');

  await expect(app.getElement('exam-score')).toHaveText('45 / 45 pts');
  await expect(app.getElement('exam-verdict')).toHaveText(
    'You reached the pass line',
  );
  expect(topicIds.size).toBe(15);
  await app.tapElements('attempt-row-14');
  await expect(app.getElement('explanation')).toBeVisible();
  await app.launchApp();
  await expect(app.getElement('mode-mockExam')).toContainText('45 / 45');
});

test('a mock that runs out of time is graded as it stands', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.tapElements(
    'level-both',
    'mode-mockExam',
    'setup-level-2',
    'start-session',
  );
  expect((await enterCorrectEntry(app)).level).toBe(2);
  await app.tapElements('next-exam-question', 'submit-exam');

  await page.clock.fastForward('10:00');

  await expect(app.getElement('exam-score')).toHaveText('4 / 20 pts');
  await expect(app.getElement('exam-verdict')).toContainText('10 pts short');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(app.getElement('attempt-row-1')).toContainText('Timed out');
  await app.tapElements('navigate-home');
  await expect(app.getElement('mode-mockExam')).toContainText('4 / 20');
  await app.tapElements('mode-weakness');
  await expect(app.getElement('qualifying-count')).toHaveText('4');
});

test('the clock pauses in the background, and drafts and flags survive a kill', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.startSession('mockExam');
  await enterCorrectEntry(app);
  await app.tapElements('flag-question', 'next-exam-question');
  await page.clock.fastForward('03:00');
  await app.setAppState('background');
  await page.clock.fastForward('30:00');
  await app.setAppState('active');
  await expect(app.getElement('countdown')).toHaveText(/^11:/);
  await enterCorrectEntry(app);
  await app.tapElements('exam-overview');
  await expect(app.getElement('exam-question-1')).toContainText('Answered');

  await app.launchApp();
  await app.tapElements('resume-session');

  await expect(app.getElement('drill-progress')).toHaveText('2 / 15');
  await expect(app.getElement('countdown')).toHaveText(/^11:/);
  await app.tapElements('exam-overview', 'exam-question-0');
  await expect(app.getElement('flag-question')).toBeChecked();
  await app.tapElements('submit-exam');
  await expect(page.getByRole('dialog')).toContainText('Blank: 13 questions');
  await app.tapElements('dialog-confirm');
  await expect(app.getElement('exam-score')).toHaveText('6 / 45 pts');
});
