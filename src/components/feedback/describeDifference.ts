import type {TFunction} from 'i18next';
import type {Question} from '../../domain/content';
import type {Difference} from '../../domain/differences';
import {getOppositeSide, type JournalLine} from '../../domain/journal';
import type {QuestionBank} from '../../services/types';
import {formatNumber} from '../../utils/format';

interface DescriptionContext {
  readonly t: TFunction;
  readonly question: Question;
  readonly questionBank: QuestionBank;
}

interface DifferenceDescription {
  readonly heading: string;
  readonly note: string | undefined;
}

function explainNormalSide(
  account: string,
  {t, questionBank}: DescriptionContext,
): string | undefined {
  const {normalSide = 'either', definition} =
    questionBank.findAccount(account) ?? {};
  return normalSide === 'either'
    ? definition
    : t('feedback.notes.normalSide', {
        account,
        increaseSide: t(`common.sides.${normalSide}`),
        decreaseSide: t(`common.sides.${getOppositeSide(normalSide)}`),
      });
}

/** The distractor's note, or the line that a misplaced correct amount belongs to. */
function explainAmount(
  amount: number,
  {t, question}: DescriptionContext,
): string | undefined {
  const owner = question.correctLines.find(line => line.amount === amount);
  return owner
    ? t('feedback.notes.misplacedAmount', {
        amount: formatNumber(amount),
        account: owner.account,
        side: t(`common.sides.${owner.side}`),
      })
    : question.amountNotes[amount];
}

export function describeDifference(
  difference: Difference,
  context: DescriptionContext,
): DifferenceDescription {
  const {t, question, questionBank} = context;
  const getLineValues = (line: JournalLine): Record<string, string> => ({
    side: t(`common.sides.${line.side}`),
    account: line.account,
    amount: formatNumber(line.amount),
  });

  switch (difference.kind) {
    case 'wrongAccount':
      return {
        heading: `${difference.submitted.account} → ${difference.expected.account}`,
        note: question.accountNotes[difference.submitted.account],
      };
    case 'wrongAmount':
      return {
        heading: t('feedback.differences.wrongAmount', {
          account: difference.expected.account,
          submitted: formatNumber(difference.submitted.amount),
          expected: formatNumber(difference.expected.amount),
        }),
        note: explainAmount(difference.submitted.amount, context),
      };
    case 'wrongSide':
      return {
        heading: t('feedback.differences.wrongSide', {
          replace: getLineValues(difference.expected),
        }),
        note: explainNormalSide(difference.expected.account, context),
      };
    case 'missingLine':
      return {
        heading: t('feedback.differences.missingLine', {
          replace: getLineValues(difference.expected),
        }),
        note: questionBank.findAccount(difference.expected.account)?.definition,
      };
    case 'extraLine':
      return {
        heading: t('feedback.differences.extraLine', {
          replace: getLineValues(difference.submitted),
        }),
        note: question.accountNotes[difference.submitted.account],
      };
    case 'notNetted':
    case 'wronglyNetted':
      return {
        heading: t(`feedback.differences.${difference.kind}`, {
          account: difference.account,
        }),
        note: t(`feedback.notes.${difference.kind}`),
      };
  }
}
