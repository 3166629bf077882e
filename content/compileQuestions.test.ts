import {VARIANT_COUNT} from '../src/domain/content';
import {BANK_RULES, compileQuestions} from './compileQuestions';
import {checkAnswerPositions, checkQuestionCounts} from './rules/bankRules';
import {ENTRY_RULES} from './rules/entryRules';
import {TOPICS} from './tables';
import {createRange} from './template';

const NOTE = '誤りです。';
const SALE = {
  id: 'sample',
  version: 1,
  parameters: {price: createRange(20_000, 90_000, 1_000), fee: [300, 400]},
  deriveValues: ({price, fee}) => ({
    tenth: price / 10,
    doubled: price * 2,
    tripled: price * 3,
    net: price - fee,
    gross: price + fee,
    fractional: price + 0.5,
    offByOne: price + 1,
    oversized: price * 10_000,
    copy: price,
  }),
  text: '商品を¥{price}で販売した。',
  entry: {debit: {現金: 'price'}, credit: {売上: 'price'}},
  accountDistractors: {売掛金: {confusedWith: '現金'}, 仕入: NOTE},
  fillerAccounts: ['買掛金', '前受金'],
  amountDistractors: {tenth: NOTE, doubled: NOTE},
  explanation: ['借方は現金です。', '貸方は売上です。'],
};

function createFeeEntry(cashName, salesName) {
  return {
    debit: {現金: cashName, 支払手数料: 'fee'},
    credit: {売上: salesName},
    note: NOTE,
  };
}

function compileSamples(overrideList, rules = {}) {
  const templates = overrideList.map(overrides => ({...SALE, ...overrides}));
  return compileQuestions(
    [{topic: {id: 'merchandise', level: 3}, templates}],
    rules,
  );
}

function listVariants(overrides) {
  return compileSamples([overrides]).questions[0].variants.map(
    ({question}) => question,
  );
}

describe('variant generation', () => {
  it('gives the same distinct variants for an id, and others for another id', () => {
    const listTexts = id =>
      listVariants({id}).map(variant => variant.transactionText);
    expect(compileSamples([{}]).errors).toEqual([]);
    expect(new Set(listTexts('first')).size).toBe(VARIANT_COUNT);
    expect(listTexts('first')).toEqual(listTexts('first'));
    expect(listTexts('first')).not.toEqual(listTexts('second'));
  });

  it('uses firstVariant and formats amounts, rates and strings', () => {
    const [variant] = listVariants({
      firstVariant: {price: 1_234_000},
      deriveValues: values => ({
        ...SALE.deriveValues(values),
        rate: 0.1 * 0.3333,
        date: '4月1日',
      }),
      text: '{date} ¥{price} {rate}',
    });
    expect(variant.transactionText).toBe('4月1日 ¥1,234,000 0.03333');
  });

  it('derives cards and notes from a wrong entry', () => {
    const [variant] = listVariants({
      firstVariant: {price: 50_000, fee: 1_000},
      wrongEntries: [
        {...createFeeEntry('net', 'price'), note: '¥{fee}は引きません。'},
      ],
    });
    expect(variant.amountChoices).toEqual([
      1_000, 5_000, 49_000, 50_000, 100_000,
    ]);
    expect(variant.amountNotes[49_000]).toBe('¥1,000は引きません。');
    expect(variant.accountNotes.支払手数料).toBe('¥1,000は引きません。');
  });

  it('orders the account cards independently of the answer', () => {
    const [variant] = listVariants({
      entry: {debit: {仕入: 'price'}, credit: {売掛金: 'price'}},
      accountDistractors: {売上: NOTE, 現金: NOTE},
    });
    expect(variant.accountChoices).toEqual(listVariants({})[0].accountChoices);
  });

  it.each([
    [
      '[constraint] isFree is false',
      {constraints: {isFree: ({price}) => price === 0}},
    ],
    [
      '[whole-yen] fractional is not an integer',
      {entry: createFeeEntry('fractional', 'price')},
    ],
    [
      '[amount-range] oversized is outside',
      {amountDistractors: {oversized: NOTE}},
    ],
    ['[distinct-amounts] copy equals price', {amountDistractors: {copy: NOTE}}],
    [
      '[roundness] offByOne is less round',
      {amountDistractors: {offByOne: NOTE}},
    ],
    ['[distinct-variants]', {parameters: {price: [1_000, 2_000], fee: [300]}}],
    ['firstVariant was rejected', {firstVariant: {price: 0}}],
  ])('reports %s', (reason, overrides) => {
    const [error] = compileSamples([overrides]).errors;
    expect(error.message).toMatch(/^sample \[variant-count\]/);
    expect(error.message).toContain(reason);
  });
});

describe('question rules', () => {
  const fiveLines = {
    現金: 'fee',
    備品: 'fee',
    土地: 'fee',
    建物: 'fee',
    給料: 'fee',
  };

  it.each([
    ['template', {deriveValues: values => values.missing.value}],
    ['schema', {version: 0}],
    ['balance', {entry: createFeeEntry('price', 'price')}],
    ['line-count', {entry: {debit: fiveLines, credit: {売上: 'price'}}}],
    ['both-sides', {entry: {debit: {現金: 'price'}, credit: {現金: 'price'}}}],
    ['stated-facts', {entry: createFeeEntry('net', 'price')}],
    ['wrong-entry-count', {entry: createFeeEntry('net', 'price')}],
    ['wrong-entry-balance', {wrongEntries: [createFeeEntry('net', 'gross')]}],
    ['wrong-entry-amounts', {wrongEntries: [{...SALE.entry, note: NOTE}]}],
    ['known-accounts', {fillerAccounts: ['買掛金', '架空勘定']}],
    ['account-card-count', {fillerAccounts: ['買掛金']}],
    ['confused-account-count', {accountDistractors: {仕入: NOTE}}],
    ['shared-pairs', {accountDistractors: {土地: {confusedWith: '現金'}}}],
    ['shared-pairs', {accountDistractors: {未払金: {confusedWith: '買掛金'}}}],
    ['distractors-are-wrong', {fillerAccounts: ['現金']}],
    ['distractors-are-wrong', {amountDistractors: {price: NOTE}}],
    [
      'synonyms',
      {
        entry: {debit: {現金: 'price'}, credit: {当座借越: 'price'}},
        fillerAccounts: ['借入金'],
      },
    ],
    ['account-levels', {fillerAccounts: ['買掛金', '商品']}],
    ['account-levels', {fillerAccounts: ['買掛金', '受取手形']}],
    ['amount-card-count', {amountDistractors: {tenth: NOTE}}],
    ['amount-card-count', {text: '¥{doubled}の半額で販売した。'}],
    ['placeholders', {text: '¥{missing}で販売した。'}],
    ['placeholders', {text: '¥{price で販売した。'}],
    ['literal-amounts', {text: '¥{price}と¥5,000で販売した。'}],
    ['text-length', {text: `${'あ'.repeat(113)}¥{price}。`}],
    ['text-style', {text: '¥{price}で販売しました。'}],
    ['yen-signs', {text: '{price}円で販売した。'}],
    ['scope-terms', {text: '¥{price}を値引きした。'}],
    ['scope-terms', {text: '小切手¥{price}を受け取った。'}],
    ['explanation-style', {explanation: [NOTE]}],
    ['explanation-style', {explanation: [NOTE, '貸方は売上である。']}],
    ['explanation-style', {explanation: [NOTE, NOTE, '貸方は売上です']}],
    ['explanation-amounts', {text: '¥{doubled}の半額で販売した。'}],
    ['notes', {amountDistractors: {tenth: NOTE + NOTE, doubled: NOTE}}],
  ])('%s rejects a bad template (case %#)', (rule, overrides) => {
    const messages = compileSamples([overrides]).errors.map(
      error => error.message,
    );
    expect(messages).toContainEqual(
      expect.stringContaining(`sample [${rule}] `),
    );
  });

  it.each([
    {fillerAccounts: ['買掛金', '商品'], replaces: 'other'},
    {fillerAccounts: ['買掛金', '受取手形'], isRemovedIn2027: true},
    {text: `${'あ'.repeat(112)}¥{price}。`},
  ])('accepts a template at the limit of a rule (case %#)', overrides => {
    expect(compileSamples([overrides]).errors).toEqual([]);
  });

  it.each([
    [180, false],
    [181, true],
  ])(
    'screen-fit with %i characters and 4 board rows: rejected is %s',
    (characterCount, isRejected) => {
      const entry = {
        debit: {現金: 'fee', 備品: 'fee', 土地: 'fee'},
        credit: {売上: 'price'},
      };
      const {errors} = compileSamples([
        {entry, text: 'あ'.repeat(characterCount)},
      ]);
      expect(
        errors.some(({message}) => message.startsWith('sample [screen-fit]')),
      ).toBe(isRejected);
    },
  );

  // No template can omit a card, so this test alters a generated variant.
  it('buildable rejects a tray that lacks a card', () => {
    const [generated] = compileSamples([{}]).questions;
    generated.variants[3].question.accountChoices = ['現金'];
    expect(ENTRY_RULES.buildable(generated)).toEqual([
      'the tray lacks 売上 (variants 3)',
    ]);
  });
});

describe('bank rules', () => {
  it.each([
    ['sample [unique-ids]', [{}, {text: '¥{price}を売り上げた。'}]],
    [
      'other [unique-texts]',
      [{}, {id: 'other', text: '商品を¥{copy}で販売した。'}],
    ],
    ['sample [replacements]', [{replaces: 'missing'}]],
    ['other [replacements]', [{}, {id: 'other', replaces: 'sample'}]],
    [
      'third [replacements]',
      [
        {isRemovedIn2027: true},
        {id: 'second', replaces: 'sample'},
        {id: 'third', replaces: 'sample'},
      ],
    ],
  ])('reports %s', (prefix, overrideList) => {
    const messages = compileSamples(overrideList, BANK_RULES).errors.map(
      error => error.message,
    );
    expect(messages).toContainEqual(expect.stringContaining(prefix));
  });

  it('rejects a bank whose answer is always in one position', () => {
    const {questions} = compileSamples([
      {
        replaces: 'other',
        amountDistractors: {tenth: NOTE, doubled: NOTE, tripled: NOTE},
      },
    ]);
    expect(checkAnswerPositions(questions)).toEqual([
      {
        itemId: 'edition 2027',
        reason: expect.stringContaining('lower middle card is right in 100.0%'),
      },
    ]);
  });

  it('requires the question count of each topic, and of each level in each edition', () => {
    const [first, ...others] = TOPICS.flatMap(({id, level, questionCount}) =>
      Array(questionCount).fill({template: {}, base: {topic: id, level}}),
    );
    const listItemIds = questions =>
      checkQuestionCounts(questions).map(({itemId}) => itemId);
    expect(listItemIds([first, ...others])).toEqual([]);
    expect(listItemIds(others)).toEqual([
      'cash-and-deposits',
      'edition 2022, Level 3',
      'edition 2027, Level 3',
    ]);
    expect(
      listItemIds([{...first, template: {isRemovedIn2027: true}}, ...others]),
    ).toEqual(['edition 2027, Level 3']);
  });
});
