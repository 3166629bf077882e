import {expect, test} from './support/fixtures';

test.use({viewport: {width: 320, height: 568}});

test.beforeEach(async ({app, page}) => {
  await page.clock.setFixedTime('2027-03-05T08:00:00+09:00');
  await app.launchApp();
  await app.tapElements('exam-date');
});

test('refuses past dates, and stores nothing on Cancel', async ({app}) => {
  for (const testId of [
    'dialog-confirm',
    'exam-calendar-previous-month',
    'exam-calendar-day-2027-03-04',
  ]) {
    await expect(app.getElement(testId)).toBeDisabled();
  }
  await app.tapElements('exam-calendar-day-2027-03-05');
  await expect(app.getElement('dialog-confirm')).toBeEnabled();
  await app.tapElements('dialog-cancel');
  await expect(app.getElement('exam-date')).toContainText('Not set');
});

test('paces unseen questions and picks the edition until it is cleared', async ({
  app,
  page,
}) => {
  await app.tapElements(
    'exam-calendar-next-month',
    'exam-calendar-day-2027-04-01',
    'dialog-confirm',
  );
  await expect(app.getElement('exam-countdown')).toHaveText('27 days left');

  await app.launchApp();
  await expect(app.getElement('exam-date')).toContainText('Apr 1, 2027');
  // 80 questions over the 20 days before the final week.
  await expect(app.getElement('mode-dailyReview')).toContainText('· 4 new');
  await app.tapElements('tab-settings');
  await expect(page.getByText(/April 2027” from your exam date/)).toBeVisible();

  await app.tapElements('tab-home', 'exam-date', 'clear-exam-date');
  await expect(app.getElement('mode-dailyReview')).toContainText('· 10 new');
  await expect(app.getElement('exam-countdown')).toHaveCount(0);
});

test('counts down to the exam, then asks for a new date', async ({
  app,
  page,
}) => {
  const countdown = app.getElement('exam-countdown');
  async function resumeOnDate(date: string) {
    await app.setAppState('background');
    await page.clock.setFixedTime(`${date}T00:01:00+09:00`);
    await app.setAppState('active');
  }
  await app.tapElements('exam-calendar-day-2027-03-06', 'dialog-confirm');
  await expect(countdown).toHaveText('1 day left');

  await resumeOnDate('2027-03-06');
  await expect(countdown).toHaveText('The exam is today');

  await resumeOnDate('2027-03-07');
  await expect(app.getElement('exam-date')).toContainText(
    'Set your next exam date',
  );
  await expect(countdown).toHaveCount(0);
  await app.tapElements('exam-date');
  await expect(app.getElement('dialog-confirm')).toBeDisabled();
  await app.tapElements('exam-calendar-day-2027-03-31', 'dialog-confirm');
  await expect(countdown).toHaveText('24 days left');
});
