import {VARIANT_COUNT} from '../../src/domain/content';
import {formatNumber} from '../../src/utils/format';
import {bundledBank} from '../bundledQuestions';
import {expect, test} from './support/fixtures';

const QUESTION_ID = 'merchandise-cash-sale';
const ROW_ID = `question-row-${QUESTION_ID}`;
const ROW_ID_PATTERN = /^question-row-/;

test.beforeEach(async ({app}) => {
  await app.launchApp();
  await app.tapElements('tab-questions');
});

test('lists every question by level and topic, rendering only nearby rows', async ({
  app,
}) => {
  const resultCount = app.getElement('search-result-count');
  await expect(resultCount).toHaveText('126 questions');
  await expect(app.getElement('section-merchandise')).toContainText(
    'L3Merchandise',
  );
  await expect(app.getElement('section-consolidation')).toHaveCount(0);
  await expect(async () => {
    await app.getElement('question-list').evaluate(list => {
      list.scrollTop = list.scrollHeight;
    });
    expect(await app.getElement('section-consolidation').count()).toBe(1);
  }).toPass({intervals: [100]});

  await app.getElement('question-search').fill('e');
  await expect(app.getElement('filter-level-2')).toBeInViewport();
  await expect(app.getElement('question-search')).toBeFocused();

  await app.tapElements('clear-search', 'filter-level-2');
  await expect(resultCount).toHaveText('46 questions');
  await expect(app.getElement(ROW_ID)).toHaveCount(0);
  await app.tapElements('filter-level-3');
  await expect(resultCount).toHaveText('80 questions');
  await expect(app.getElement('filter-level-3')).toBeChecked();
  await app.tapElements('filter-level-3');
  await expect(resultCount).toHaveText('126 questions');
});

test('searches while typing, and recovers from an empty result', async ({
  app,
}) => {
  const searchField = app.getElement('question-search');
  const {transactionText} = bundledBank.getVariant(QUESTION_ID, 0);
  await searchField.pressSequentially(`ｳﾘｱｹﾞ ＣＡＳＨ ${transactionText}`);
  await expect(app.getElement('search-result-count')).toHaveText('1 question');
  await expect(app.getElement(ROW_ID_PATTERN)).toContainText([transactionText]);

  await app.tapElements('clear-search');
  await expect(searchField).toHaveValue('');
  await expect(searchField).toBeFocused();

  await searchField.fill('.*[');
  await app.tapElements('filter-level-2');
  await expect(app.getElement('questions-empty')).toContainText(
    'No matching questions',
  );
  await app.tapElements('show-all-questions');
  await expect(app.getElement('search-result-count')).toHaveText(
    '126 questions',
  );
});

test('practices from a row, then shows and filters by the last result', async ({
  app,
}) => {
  const row = app.getElement(ROW_ID);
  await expect(row).toHaveAccessibleName(/^Unseen/);
  await app.tapElements(`practice-row-${QUESTION_ID}`);
  expect((await app.readQuestion()).id).toBe(QUESTION_ID);
  await expect(app.page.getByTestId('correct-entry')).toHaveCount(0);
  await app.answerQuestions([false]);

  await app.tapElements('navigate-back', 'filter-unseen');
  await expect(app.getElement('search-result-count')).toHaveText(
    '125 questions',
  );
  await app.tapElements('filter-missed');
  await expect(app.getElement(ROW_ID_PATTERN)).toHaveCount(1);
  await expect(row).toHaveAccessibleName(/^Incorrect last time/);

  await app.tapElements(`practice-row-${QUESTION_ID}`);
  expect(await app.answerQuestions([true])).toEqual([
    bundledBank.getVariant(QUESTION_ID, 1),
  ]);
  await app.tapElements('navigate-back');
  await expect(app.getElement('questions-empty')).toContainText(
    'missed on your last try',
  );
  await app.tapElements('filter-missed');
  await expect(row).toHaveAccessibleName(/^Correct last time/);
});

test('shows the answer of each variant, and practices the one on screen', async ({
  app,
}) => {
  async function expectVariant(variantIndex: number) {
    const variant = bundledBank.getVariant(QUESTION_ID, variantIndex);
    await expect(app.getElement('variant-position')).toHaveText(
      `${variantIndex + 1} / ${VARIANT_COUNT}`,
    );
    await expect(app.getElement('question-text')).toHaveText(
      variant.transactionText,
    );
    for (const {side, account, amount} of variant.correctLines) {
      await expect(app.getElement(`entry-cell-${side}-0`)).toHaveText(
        `${account}${formatNumber(amount)}`,
      );
    }
    await expect(app.getElement('explanation')).toContainText(
      variant.explanation.replaceAll('\n', ''),
    );
  }

  await app.tapElements(ROW_ID);
  await expectVariant(0);
  await expect(app.getElement('question-record')).toContainText(
    'Not answered yet',
  );
  await app.tapElements('previous-variant');
  await expectVariant(VARIANT_COUNT - 1);
  await app.tapElements('next-variant', 'next-variant', 'next-variant');
  await expectVariant(2);

  await app.tapElements('practice-question');
  expect(await app.answerQuestions([true])).toEqual([
    bundledBank.getVariant(QUESTION_ID, 2),
  ]);
  await app.tapElements('navigate-back');
  await expectVariant(2);
  await expect(app.getElement('question-attempt-count')).toHaveText('1');
  await expect(app.getElement('question-accuracy')).toHaveText('100%');
  await expect(app.getElement('question-last-result')).toHaveText(
    'Correct last time',
  );
});

test.describe('at 320×568', () => {
  test.use({viewport: {width: 320, height: 568}});

  test('shows three whole rows above the banner', async ({app}) => {
    await expect(app.getElement('ad-banner')).toBeVisible();
    await expect(app.getElement(ROW_ID_PATTERN).nth(2)).toBeInViewport({
      ratio: 1,
    });
  });
});
