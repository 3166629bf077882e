import type {Account, Question} from './content';

function collectCardNames(questions: readonly Question[]): Set<string> {
  return new Set(questions.flatMap(({accountChoices}) => accountChoices));
}

/** The accounts on a card of `questions`, distractors included. */
export function listAccountsInUse(
  accounts: readonly Account[],
  questions: readonly Question[],
): Account[] {
  const cardNames = collectCardNames(questions);
  return accounts.filter(({nameJa}) => cardNames.has(nameJa));
}

/** Omits accounts that are on no card of `questions`, such as another edition's. */
export function listConfusedAccountsInUse(
  {confusedWith}: Account,
  questions: readonly Question[],
): Account['confusedWith'] {
  const cardNames = collectCardNames(questions);
  return confusedWith.filter(({account}) => cardNames.has(account));
}

/** The questions whose correct entry has a line for `accountName`. */
export function listQuestionsUsingAccount(
  questions: readonly Question[],
  accountName: string,
): Question[] {
  return questions.filter(({correctLines}) =>
    correctLines.some(({account}) => account === accountName),
  );
}
