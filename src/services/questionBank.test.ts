import {EDITIONS, VARIANT_COUNT} from '../domain/content';
import {bundledContent} from './bundledContent';
import {ContentError} from './ContentError';
import {createQuestionBank} from './questionBank';

const SALE_ID = 'merchandise-cash-sale';
const ADDED_ID = 'merchandise-perpetual-purchase';

function createModifiedBank(modifyAssets) {
  const assets = JSON.parse(JSON.stringify(bundledContent));
  modifyAssets(assets);
  return createQuestionBank(assets);
}

function findById(items, itemId) {
  return items.find(({id}) => id === itemId);
}

function expectContentError(readContent, assetName, itemId, fieldPath) {
  expect(readContent).toThrow(ContentError);
  expect(readContent).toThrow(
    expect.objectContaining({assetName, itemId, fieldPath}),
  );
  expect(readContent).toThrow(
    `${assetName}: item ${itemId}, field ${fieldPath}: `,
  );
}

describe('the bundled content', () => {
  const bank = createQuestionBank(bundledContent);

  it.each(EDITIONS)(
    'has valid, distinct variants and defined accounts in %s',
    edition => {
      expect(bank.listQuestions(edition)).toBe(bank.listQuestions(edition));
      for (const question of bank.listQuestions(edition)) {
        const variants = Array.from({length: VARIANT_COUNT}, (_, index) =>
          bank.getVariant(question.id, index),
        );
        expect(variants[0]).toBe(question);
        expect(bank.getVariant(question.id, 5)).toBe(variants[5]);
        expect(
          new Set(variants.map(variant => variant.transactionText)).size,
        ).toBe(VARIANT_COUNT);
        expect(
          question.accountChoices.filter(name => !bank.findAccount(name)),
        ).toEqual([]);
      }
    },
  );

  it('starts the cash sale at 50,000', () => {
    const question = bank.getVariant(SALE_ID, 0);
    expect(question).toEqual(findById(bundledContent.questions, SALE_ID));
    expect(question.correctLines).toEqual([
      {side: 'debit', account: '現金', amount: 50_000},
      {side: 'credit', account: '売上', amount: 50_000},
    ]);
    expect(question.amountChoices).toContain(5_000);
    expect(question.accountChoices).toContain('売掛金');
  });

  it('finds the questions of either edition', () => {
    expect(bank.findQuestion(ADDED_ID)).toBeDefined();
    expect(bank.findQuestion('cash-and-deposits-check-drawn')).toBeDefined();
    expect(bank.findQuestion('missing')).toBeUndefined();
  });

  it.each([
    ['missing', 0],
    [SALE_ID, -1],
    [SALE_ID, VARIANT_COUNT],
  ])('rejects getVariant(%s, %i)', (questionId, variantIndex) => {
    expect(() => bank.getVariant(questionId, variantIndex)).toThrow(RangeError);
  });
});

it('renames a topic in the 2027 edition only', () => {
  const renamedTopic = {id: 'merchandise', nameJa: '売買', nameEn: 'Trade'};
  const bank = createModifiedBank(assets =>
    assets.syllabus2027.renamedTopics.push(renamedTopic),
  );
  expect(findById(bank.listTopics('2022'), 'merchandise').nameJa).toBe(
    '商品売買',
  );
  expect(findById(bank.listTopics('2027'), 'merchandise')).toEqual({
    ...renamedTopic,
    level: 3,
  });
});

describe('invalid content', () => {
  it.each([
    [
      'correctLines.0.amount',
      question => (question.correctLines[0].amount = 0.5),
    ],
    ['correctLines', question => (question.correctLines[0].amount = 5_000)],
    ['explanation', question => delete question.explanation],
    ['topic', question => (question.topic = 'missing')],
    ['accountChoices', question => (question.accountChoices = ['現金'])],
    ['amountChoices', question => (question.amountChoices = [5_000])],
  ])('names the question and its field %s', (fieldPath, modifyQuestion) => {
    const bank = createModifiedBank(assets =>
      modifyQuestion(findById(assets.questions, SALE_ID)),
    );
    expectContentError(
      () => bank.listTopics('2022'),
      'questions.json',
      SALE_ID,
      fieldPath,
    );
  });

  it.each([
    ['questions.json', '(root)', '(root)', assets => (assets.questions = null)],
    ['questions.json', '#0', 'id', assets => delete assets.questions[0].id],
    [
      'questions.json',
      SALE_ID,
      'id',
      assets => (assets.questions[0].id = SALE_ID),
    ],
    [
      'topics.json',
      'merchandise',
      'level',
      assets => (findById(assets.topics, 'merchandise').level = 1),
    ],
    [
      'syllabus-2027.json',
      ADDED_ID,
      'level',
      assets =>
        (findById(assets.syllabus2027.addedQuestions, ADDED_ID).level = 1),
    ],
    [
      'syllabus-2027.json',
      'missing',
      'removedQuestionIds',
      assets => assets.syllabus2027.removedQuestionIds.push('missing'),
    ],
  ])(
    'names %s, item %s, field %s',
    (assetName, itemId, fieldPath, modifyAssets) => {
      const bank = createModifiedBank(modifyAssets);
      expectContentError(
        () => bank.listQuestions('2022'),
        assetName,
        itemId,
        fieldPath,
      );
    },
  );

  it.each([
    ['rows', table => table.rows.pop()],
    ['rows', table => table.rows[9].pop()],
    ['columns', table => (table.transactionText = '{missing}')],
    ['correctLines.0.amount', table => table.rows[1].fill('text')],
  ])(
    "validates one question's variants on first use: %s",
    (fieldPath, modifyTable) => {
      const bank = createModifiedBank(assets =>
        modifyTable(assets.variants[SALE_ID]),
      );
      expect(bank.getVariant(ADDED_ID, 1).id).toBe(ADDED_ID);
      expectContentError(
        () => bank.getVariant(SALE_ID, 1),
        'variants.json',
        SALE_ID,
        fieldPath,
      );
    },
  );

  it('validates the accounts on first use', () => {
    const bank = createModifiedBank(
      assets => (assets.accounts[0].element = 'unknown'),
    );
    expect(bank.getVariant(SALE_ID, 1).id).toBe(SALE_ID);
    expectContentError(
      () => bank.findAccount('売上'),
      'accounts.json',
      '現金',
      'element',
    );
  });
});
