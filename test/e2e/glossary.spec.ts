import {bundledBank} from '../bundledQuestions';
import {expect, test} from './support/fixtures';

const QUESTION_ID = 'merchandise-cash-sale';
const SALES_ACCOUNT = bundledBank.findAccount('売上')!;

test.beforeEach(async ({app}) => {
  await app.launchApp();
  await app.tapElements('tab-questions');
});

test('finds an account, and opens its confused accounts and its questions', async ({
  app,
}) => {
  await app.getElement('question-search').fill('ウリアゲ');
  await app.tapElements('view-glossary');
  await expect(app.getElement('question-search')).toHaveValue('ウリアゲ');
  await expect(app.getElement('section-revenue')).toBeVisible();
  await expect(app.getElement('account-row-現金')).toHaveCount(0);

  await app.tapElements('account-row-売上');
  const {reading, nameEn, definition, confusedWith} = SALES_ACCOUNT;
  for (const text of [reading, nameEn, definition]) {
    await expect(app.getElement('account-definition')).toContainText(text);
  }
  await expect(app.getElement('account-element')).toHaveText('Revenue');
  await expect(app.getElement('account-normal-side')).toHaveText('Credit');

  const {account, note} = confusedWith[0]!;
  await expect(app.getElement(`confused-account-${account}`)).toContainText(
    note,
  );
  await app.tapElements(`confused-account-${account}`);
  await expect(app.getElement('account-name')).toHaveText(account);
  await app.tapElements('navigate-back');
  await expect(app.getElement('account-name')).toHaveText('売上');

  await app.tapElements(`practice-row-${QUESTION_ID}`);
  await app.answerQuestions([true]);
  await app.tapElements('navigate-back', `question-row-${QUESTION_ID}`);
  await expect(app.getElement('question-attempt-count')).toHaveText('1');
});

test('lists questions without actions during a session', async ({app}) => {
  async function expectReadOnlyAccount(accountName: string) {
    await expect(app.getElement('account-name')).toHaveText(accountName);
    const rows = app.getElement(/^question-row-/);
    await expect(rows.first()).toBeVisible();
    await expect(rows.and(app.page.getByRole('button'))).toHaveCount(0);
    await expect(app.getElement(/^practice-row-/)).toHaveCount(0);
  }

  await app.tapElements(`practice-row-${QUESTION_ID}`);
  await app.answerQuestion();
  await app.getElement('entry-line-売上').first().tap();
  await expectReadOnlyAccount('売上');
  await app.tapElements('confused-account-前受金');
  await expectReadOnlyAccount('前受金');

  await app.tapElements('navigate-back', 'navigate-back');
  await expect(app.getElement('result-correct')).toBeVisible();
});
