import {EDITIONS} from '../../src/domain/content';
import {isInEdition} from '../editions';
import {listCalculatedAmounts, type ResolvedTemplate} from '../resolveTemplate';
import {findAccount} from '../tables';
import {
  checkEachVariant,
  reportUnless,
  type QuestionRule,
} from './questionRule';

const MIN_CONFUSED_ACCOUNT_COUNT = 2;
const MAX_AMOUNT_CARD_COUNT = 12;
/** Level 2 treats rent as a lease from the 2027 edition on. */
const LEVEL_3_ONLY_ACCOUNTS = ['支払家賃', '支払地代'];

function listCorrectAccounts({base}: ResolvedTemplate): string[] {
  return [...new Set(base.correctLines.map(line => line.account))];
}

const checkKnownAccounts: QuestionRule = ({base}) =>
  base.accountChoices
    .filter(account => !findAccount(account))
    .map(account => `${account} is not in accounts.tsv`);

const checkAccountCardCount: QuestionRule = question => {
  const {level, accountChoices} = question.base;
  const level3Counts = listCorrectAccounts(question).length >= 5 ? [7, 8] : [6];
  const expectedCounts = level === 3 ? level3Counts : [8];
  return reportUnless(
    expectedCounts.includes(accountChoices.length),
    `expected ${expectedCounts.join(' or ')} account cards, found ${accountChoices.length}`,
  );
};

const checkConfusedAccountCount: QuestionRule = ({template, base}) =>
  reportUnless(
    Object.keys(base.accountNotes).filter(
      account => !template.fillerAccounts?.includes(account),
    ).length >= MIN_CONFUSED_ACCOUNT_COUNT,
    `at least ${MIN_CONFUSED_ACCOUNT_COUNT} distractor accounts must not be fillerAccounts`,
  );

const checkSharedPairs: QuestionRule = question =>
  Object.entries(question.template.accountDistractors).flatMap(
    ([account, note]) =>
      typeof note === 'string'
        ? []
        : [
            ...reportUnless(
              question.base.accountNotes[account] !== '',
              `confusedAccounts.tsv has no pair ${account}/${note.confusedWith}; write a note instead`,
            ),
            ...reportUnless(
              listCorrectAccounts(question).includes(note.confusedWith),
              `${account} is confusedWith ${note.confusedWith}, which entry does not use`,
            ),
          ],
  );

const checkDistractorsAreWrong: QuestionRule = question => {
  const {base, patterns} = question;
  return [
    ...listCorrectAccounts(question).filter(
      account => account in base.accountNotes,
    ),
    ...Object.keys(patterns.amountNotes).filter(name =>
      patterns.lineColumns.includes(name),
    ),
  ].map(name => `${name} is both a distractor and part of entry`);
};

const checkSynonyms: QuestionRule = question =>
  listCorrectAccounts(question).flatMap(account =>
    (findAccount(account)?.synonyms ?? [])
      .filter(synonym => question.base.accountChoices.includes(synonym))
      .map(synonym => `${synonym} is a permitted synonym of ${account}`),
  );

const checkAccountLevels: QuestionRule = ({template, base}) =>
  EDITIONS.filter(edition => isInEdition(template, edition)).flatMap(edition =>
    base.accountChoices
      .filter(account => {
        const level = findAccount(account)?.[`level${edition}`];
        return (
          level === '' ||
          (base.level === 3
            ? level === 2
            : LEVEL_3_ONLY_ACCOUNTS.includes(account))
        );
      })
      .map(
        account =>
          `${account} is outside Level ${base.level} of the ${edition} edition`,
      ),
  );

const checkAmountCardCount: QuestionRule = generated => {
  const minimumCount = listCalculatedAmounts(generated).length > 0 ? 4 : 3;
  return checkEachVariant(generated.variants, ({question}) => {
    const cardCount = question.amountChoices.length;
    return reportUnless(
      cardCount >= minimumCount && cardCount <= MAX_AMOUNT_CARD_COUNT,
      `expected ${minimumCount} to ${MAX_AMOUNT_CARD_COUNT} amount cards, found ${cardCount}`,
    );
  });
};

export const CARD_RULES = {
  'known-accounts': checkKnownAccounts,
  'account-card-count': checkAccountCardCount,
  'confused-account-count': checkConfusedAccountCount,
  'shared-pairs': checkSharedPairs,
  'distractors-are-wrong': checkDistractorsAreWrong,
  synonyms: checkSynonyms,
  'account-levels': checkAccountLevels,
  'amount-card-count': checkAmountCardCount,
};
