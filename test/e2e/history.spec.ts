import {expect, test} from './support/fixtures';

test('charts the first sessions, and opens their results and feedback', async ({
  app,
  page,
}) => {
  await page.clock.setFixedTime('2027-01-07T08:12:00+09:00');
  await app.launchApp();
  await app.tapElements('tab-history', 'start-first-drill', 'start-session');
  const [, missedQuestion] = await app.answerQuestions([true, false]);
  await app.tapElements('leave-session', 'dialog-confirm');

  const chart = app.getElement('accuracy-chart');
  await expect(chart).toHaveAccessibleName(
    'Accuracy in your only session: 50%.',
  );
  await expect(chart.locator('text')).toHaveText([
    '100%',
    '50%',
    '0%',
    'Jan 7, 8:12 AM',
  ]);
  await expect(chart.locator('text').first()).toHaveCSS(
    'font-family',
    /Noto Sans JP/,
  );
  await expect(chart.locator('polygon')).toHaveCount(1);

  // This topic has one question.
  await app.tapElements('toggle-all-topics');
  await expect(app.getElement('topic-row-bank-reconciliation')).toHaveText(
    'Bank reconciliation0—0.00',
  );
  await app.tapElements('topic-row-bank-reconciliation');
  await app.answerQuestions([true]);
  await app.tapElements('navigate-back');
  await expect(
    app.getElement('topic-row-bank-reconciliation'),
  ).toHaveAccessibleName(/Attempts 1, accuracy 100%/);
  await expect(chart).toHaveAccessibleName(
    /last 2 sessions: first 50%, latest 100%/,
  );
  await expect(chart.locator('rect')).toHaveCount(1);
  await expect(app.getElement('chart-legend')).toHaveText(
    /One question.*Left early/,
  );

  await app
    .getElement(/^session-row-/)
    .nth(1)
    .tap();
  await expect(page.getByText('Jan 7, 2027, 8:12 AM')).toBeVisible();
  await expect(app.getElement('summary-correct-count')).toHaveText('1 / 2');
  await app.tapElements('attempt-row-1');
  await expect(app.getElement('mistake-reversed')).toBeVisible();
  await expect(
    page.getByText(missedQuestion!.transactionText).filter({visible: true}),
  ).toHaveCount(1);
});

test('sorts the topics by weakness', async ({app}) => {
  await app.launchWithHistory(300);
  await app.tapElements('tab-history');
  const rows = app.getElement(/^topic-row-/);
  await expect(rows).toHaveCount(4);
  await app.tapElements('toggle-all-topics');
  await expect(rows).toHaveCount(28);
  const weaknesses = (await rows.allTextContents()).map(text =>
    Number(text.slice(-4)),
  );
  expect(weaknesses[0]).toBeGreaterThan(0);
  expect(weaknesses).toEqual(
    [...weaknesses].sort((first, second) => second - first),
  );
});

test('starts a drill of a confused pair', async ({app}) => {
  await app.launchWithHistory(300);
  await app.tapElements('tab-history');
  await expect(app.getElement(/^confused-pair-/)).toHaveCount(5);
  const text = await app.getElement('confused-pair-0').innerText();
  const accounts = /(.+) vs (.+)/.exec(text)!.slice(1);
  const questionCount = /Drill (\d+)/.exec(text)![1];

  await app.tapElements('confused-pair-0');
  await expect(app.getElement('drill-progress')).toHaveText(
    `1 / ${questionCount}`,
  );
  const {accountChoices} = await app.readQuestion();
  expect(accountChoices).toEqual(expect.arrayContaining(accounts));
});

test('charts 30 sessions, and scrolls through all of them in a virtualized list', async ({
  app,
}) => {
  await app.launchWithHistory(2000);
  await app.tapElements('tab-history');
  await expect(
    app.getElement('accuracy-chart').locator('circle, rect, polygon'),
  ).toHaveCount(30);
  const sessionCount = parseInt(
    await app.getElement('session-count').innerText(),
    10,
  );
  expect(sessionCount).toBeGreaterThan(130);

  const rows = app.getElement(/^session-row-/);
  const renderedIds = new Set();
  await expect(async () => {
    const ids = await rows.evaluateAll(elements => {
      elements.at(-1)?.scrollIntoView();
      return elements.map(element => element.dataset.testid);
    });
    ids.forEach(id => renderedIds.add(id));
    expect(renderedIds.size).toBe(sessionCount);
  }).toPass({intervals: [50], timeout: 60_000});
  expect(await rows.count()).toBeLessThan(sessionCount);
});
