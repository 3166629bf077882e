import {isOnePoliteSentence} from './rules/textRules';
import {
  ACCOUNTS,
  CONFUSED_PAIRS,
  findAccount,
  RENAMED_TOPICS_2027,
  TOPICS,
} from './tables';

it('gives each account a unique title, a hiragana reading and a one-sentence definition', () => {
  expect(new Set(ACCOUNTS.map(({nameJa}) => nameJa)).size).toBe(
    ACCOUNTS.length,
  );
  expect(ACCOUNTS.filter(({reading}) => !/^[ぁ-んー]+$/.test(reading))).toEqual(
    [],
  );
  expect(
    ACCOUNTS.filter(({definition}) => !isOnePoliteSentence(definition)),
  ).toEqual([]);
});

it('lists each confused pair once, with a one-sentence note', () => {
  const keys = CONFUSED_PAIRS.map(pair =>
    [pair.firstAccount, pair.secondAccount].sort().join(),
  );
  expect(new Set(keys).size).toBe(keys.length);
  expect(CONFUSED_PAIRS.filter(({note}) => !isOnePoliteSentence(note))).toEqual(
    [],
  );
});

it('refers only to known accounts', () => {
  const names = [
    ...ACCOUNTS.flatMap(({synonyms}) => synonyms),
    ...CONFUSED_PAIRS.flatMap(pair => [pair.firstAccount, pair.secondAccount]),
  ];
  expect(names.filter(name => !findAccount(name))).toEqual([]);
});

it('drops 手形 from every topic name in the 2027 edition', () => {
  const listIds = topics => topics.map(({id}) => id);
  const mentionsNotes = ({nameJa}) => nameJa.includes('手形');
  expect(listIds(RENAMED_TOPICS_2027)).toEqual(
    listIds(TOPICS.filter(mentionsNotes)),
  );
  expect(RENAMED_TOPICS_2027.filter(mentionsNotes)).toEqual([]);
});
