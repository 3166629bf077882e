import {createQuestionBank} from '../src/services/questionBank';
import {compileQuestions} from './compileQuestions';
import {createAssets} from './createAssets';
import {loadTopic} from './loadTemplates';

const TOPIC_IDS = ['cash-and-deposits', 'merchandise'];
const {questions} = compileQuestions(TOPIC_IDS.map(loadTopic), {});
const bank = createQuestionBank(
  JSON.parse(JSON.stringify(createAssets(questions))),
);

it('lets the app reproduce every variant that the build checked', () => {
  for (const {base, variants} of questions) {
    expect(variants.map((_, index) => bank.getVariant(base.id, index))).toEqual(
      variants.map(({question}) => question),
    );
  }
  expect(questions).toHaveLength(22);
});

it('swaps the removed questions for their replacements in 2027', () => {
  const listIds = edition => bank.listQuestions(edition).map(({id}) => id);
  expect(listIds('2022').filter(id => !listIds('2027').includes(id))).toEqual([
    'cash-and-deposits-check-received',
    'cash-and-deposits-check-drawn',
  ]);
  expect(listIds('2027').filter(id => !listIds('2022').includes(id))).toEqual([
    'merchandise-perpetual-purchase',
    'merchandise-perpetual-cash-sale',
  ]);
});

it('includes only the topics and accounts in use', () => {
  const usedNames = new Set(questions.flatMap(({base}) => base.accountChoices));
  const accounts = bank.listAccounts();
  expect(bank.listTopics('2022').map(({id}) => id)).toEqual(TOPIC_IDS);
  expect(new Set(accounts.map(({nameJa}) => nameJa))).toEqual(usedNames);
  expect(
    accounts
      .flatMap(({confusedWith}) => confusedWith)
      .filter(({account}) => !usedNames.has(account)),
  ).toEqual([]);
  expect(bank.findAccount('未払金').confusedWith).toContainEqual(
    expect.objectContaining({account: '買掛金'}),
  );
});
