import {expect, test} from './support/fixtures';

// At these times, the local date differs from the UTC date.
for (const [timezoneId, time] of [
  ['Asia/Tokyo', '00:30:00+09:00'],
  ['America/Los_Angeles', '23:30:00-08:00'],
]) {
  test.describe(timezoneId!, () => {
    test.use({timezoneId});

    test('shows attempts per day, the streak and the sessions of a day', async ({
      app,
      page,
    }) => {
      const setDate = (date: string) =>
        page.clock.setFixedTime(`${date}T${time}`);
      await setDate('2027-01-31');
      await app.launchApp();
      for (const date of ['2027-01-31', '2027-02-01', '2027-02-01']) {
        await setDate(date);
        await app.startSession('standard');
        await app.answerQuestions([true]);
        await app.tapElements('leave-session', 'dialog-confirm');
      }

      const daySessions = app.getElement(/^day-session-/);
      await app.tapElements('tab-history', 'study-calendar-day-2027-02-01');
      await expect(app.getElement('study-streak')).toHaveText('2-day streak');
      await expect(
        app.getElement('study-calendar-day-2027-02-01'),
      ).toHaveAccessibleName(
        'Mon, Feb 1, 2027 · Today · 2 attempts · Selected',
      );
      await expect(daySessions).toHaveCount(2);
      await expect(
        app.getElement('study-calendar-day-2027-02-02'),
      ).toBeDisabled();
      await expect(app.getElement('study-calendar-next-month')).toBeDisabled();

      await app.tapElements(
        'study-calendar-previous-month',
        'study-calendar-day-2027-01-30',
      );
      await expect(app.getElement('study-calendar-month')).toHaveText(
        'January 2027',
      );
      await expect(page.getByText('No sessions on this day')).toBeVisible();
      await app.tapElements('study-calendar-day-2027-01-31');
      await expect(daySessions).toHaveText([/Yesterday/]);
      await daySessions.tap();
      await expect(app.getElement('summary-correct-count')).toHaveText('1 / 1');

      await setDate('2027-02-03');
      await app.tapElements('navigate-back', 'tab-home', 'tab-history');
      await expect(app.getElement('study-streak')).toHaveText('No streak');
      await expect(app.getElement('study-calendar-month')).toHaveText(
        'February 2027',
      );
    });
  });
}
