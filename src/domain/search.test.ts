import {parseEntry} from '../../test/builders/entries';
import {buildQuestion, listIds} from '../../test/builders/questions';
import type {Account, Topic} from './content';
import {createAccountSearch, createQuestionSearch} from './search';

function buildAccount(
  nameJa: string,
  reading: string,
  nameEn: string,
): Account {
  return {
    nameJa,
    reading,
    nameEn,
    element: 'asset',
    normalSide: 'debit',
    definition: '定義です。',
    confusedWith: [],
  };
}

const ACCOUNTS = [
  buildAccount('現金', 'げんきん', 'Cash'),
  buildAccount('売上', 'うりあげ', 'Sales'),
  buildAccount('売掛金', 'うりかけきん', 'Accounts receivable'),
  buildAccount('支払リース料', 'しはらいりーすりょう', 'Lease expense'),
];
const TOPICS: Topic[] = [
  {id: 'merchandise', nameJa: '商品売買', nameEn: 'Merchandise', level: 3},
  {id: 'rent', nameJa: '賃借', nameEn: 'Rent', level: 2},
];
const QUESTIONS = [
  buildQuestion({id: 'sale'}),
  buildQuestion({
    id: 'lease',
    topic: 'rent',
    transactionText:
      'パソコン（PC）の使用料¥1,200,000を、年1.5%の条件で支払った。',
    correctLines: parseEntry('支払リース料 1,200,000 / 現金 1,200,000'),
  }),
];

function findAccount(nameJa: string) {
  return ACCOUNTS.find(account => account.nameJa === nameJa);
}

describe('createQuestionSearch', () => {
  const searchQuestions = createQuestionSearch(QUESTIONS, TOPICS, findAccount);

  it.each([
    ['a blank query', ' \u3000', ['sale', 'lease']],
    ['the transaction text', '販売', ['sale']],
    ['a Japanese topic name', '賃借', ['lease']],
    ['an English topic name', 'MERCHANDISE', ['sale']],
    ['an account of the answer', '現金', ['sale', 'lease']],
    ['a reading', 'うりあげ', ['sale']],
    ['an English account name', 'lease exp', ['lease']],
    ['a distractor account', '売掛金', []],
    ['katakana for hiragana', 'ウリアゲ', ['sale']],
    ['hiragana for katakana', 'ぱそこん', ['lease']],
    ['half-width katakana', 'ﾊﾟｿｺﾝ', ['lease']],
    ['full-width letters', 'ｐｃ', ['lease']],
    ['a full-width amount', '￥５０，０００', ['sale']],
    ['an amount without separators', '1200000', ['lease']],
    ['a partly typed amount', '1,200,', ['lease']],
    ['words from different fields', 'cash\u3000販売', ['sale']],
    ['words from different questions', '販売 賃借', []],
    ['a word that spans two fields', '現金げんきん', []],
    ['a literal parenthesis', '(pc', ['lease']],
    ['a literal period', '.', ['lease']],
    ['a wildcard pattern', '.*', []],
    ['an invalid pattern', '[\\', []],
  ])('handles %s', (_description, query, expectedIds) => {
    expect(listIds(searchQuestions(query))).toEqual(expectedIds);
  });

  it('builds its index once, on the first non-blank query', () => {
    const findAccountSpy = jest.fn(findAccount);
    const searchWithSpy = createQuestionSearch(
      QUESTIONS,
      TOPICS,
      findAccountSpy,
    );
    searchWithSpy('');
    expect(findAccountSpy).not.toHaveBeenCalled();

    searchWithSpy('現');
    searchWithSpy('現金');
    expect(findAccountSpy).toHaveBeenCalledTimes(
      QUESTIONS.flatMap(({correctLines}) => correctLines).length,
    );
  });
});

describe('createAccountSearch', () => {
  it.each([
    ['売', ['売上', '売掛金']],
    ['ウリカケ', ['売掛金']],
    ['receivable accounts', ['売掛金']],
    ['定義', []],
  ])('searches only the names for %s', (query, expectedNames) => {
    const accounts = createAccountSearch(ACCOUNTS)(query);
    expect(accounts.map(({nameJa}) => nameJa)).toEqual(expectedNames);
  });
});
