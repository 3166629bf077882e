import {parseEntry} from '../../test/builders/entries';
import {buildQuestion, listIds} from '../../test/builders/questions';
import {bundledBank} from '../../test/bundledQuestions';
import {
  listAccountsInUse,
  listConfusedAccountsInUse,
  listQuestionsUsingAccount,
} from './glossary';

const QUESTIONS = [
  buildQuestion({id: 'sale', accountChoices: ['現金', '売上', '売掛金']}),
  buildQuestion({
    id: 'closing',
    correctLines: parseEntry(
      '仕入 40,000, 繰越商品 55,000 / 繰越商品 40,000, 仕入 55,000',
    ),
    accountChoices: ['仕入', '繰越商品', '売上'],
  }),
];

it('lists each account on a card once, distractors included', () => {
  const accounts = listAccountsInUse(bundledBank.listAccounts(), QUESTIONS);
  expect(accounts.map(({nameJa}) => nameJa).sort()).toEqual(
    ['現金', '売上', '売掛金', '仕入', '繰越商品'].sort(),
  );
});

it('omits a confused account that is on no card', () => {
  const usedEntry = {account: '売掛金', note: '後日受け取る代金です。'};
  const account = {
    ...bundledBank.findAccount('現金')!,
    confusedWith: [{account: '受取手形', note: '手形の債権です。'}, usedEntry],
  };
  expect(listConfusedAccountsInUse(account, QUESTIONS)).toEqual([usedEntry]);
});

it.each([
  ['売上', ['sale']],
  ['仕入', ['closing']],
  ['売掛金', []],
  ['商品', []],
])('lists the questions whose answer uses %s', (accountName, expectedIds) => {
  expect(listIds(listQuestionsUsingAccount(QUESTIONS, accountName))).toEqual(
    expectedIds,
  );
});
