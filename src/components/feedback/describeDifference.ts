import type {TFunction} from 'i18next';
import type {Question} from '../../domain/content';
import type {Difference} from '../../domain/differences';
import type {JournalLine} from '../../domain/journal';
import type {QuestionBank} from '../../services/types';
import {formatNumber} from '../../utils/format';

interface DescriptionContext {
  readonly t: TFunction;
  readonly question: Question;
  readonly questionBank: QuestionBank;
  /** As the learner entered them, unmerged. */
  readonly userLines: readonly JournalLine[];
}

interface DifferenceDescription {
  readonly heading: string;
  readonly note: string | undefined;
}

function getLineOptions(
  line: JournalLine,
  t: TFunction,
): {replace: Record<string, string>} {
  return {
    replace: {
      side: t(`common.sides.${line.side}`),
      account: line.account,
      amount: formatNumber(line.amount),
    },
  };
}

/** Why an answer line is on its side. An account outside the five elements has only its definition. */
function explainSide(
  line: JournalLine,
  {t, questionBank}: DescriptionContext,
): string | undefined {
  const account = questionBank.findAccount(line.account);
  if (!account || account.element === 'other') {
    return account?.definition;
  }
  const change = line.side === account.normalSide ? 'increase' : 'decrease';
  return t(`feedback.notes.${change}`, getLineOptions(line, t));
}

/** The distractor's note, or where the answer uses a card that the learner misplaced. */
function explainCard(
  line: JournalLine,
  kind: 'account' | 'amount',
  {t, question}: DescriptionContext,
): string | undefined {
  const owner = question.correctLines.find(
    correctLine => correctLine[kind] === line[kind],
  );
  return owner
    ? t(`feedback.notes.misplaced.${kind}`, getLineOptions(owner, t))
    : question[`${kind}Notes`][line[kind]];
}

function describeWrongAmount(
  submitted: JournalLine,
  expected: JournalLine,
  context: DescriptionContext,
): DifferenceDescription {
  const {t, userLines} = context;
  const amounts = userLines
    .filter(
      ({side, account}) =>
        side === submitted.side && account === submitted.account,
    )
    .map(({amount}) => formatNumber(amount));
  return {
    heading: t('feedback.differences.wrongAmount', {
      account: expected.account,
      submitted: amounts.join(' + '),
      expected: formatNumber(expected.amount),
    }),
    note:
      amounts.length > 1
        ? t('feedback.notes.summed')
        : explainCard(submitted, 'amount', context),
  };
}

export function describeDifference(
  difference: Difference,
  context: DescriptionContext,
): DifferenceDescription {
  const {t, question} = context;
  switch (difference.kind) {
    case 'wrongAccount':
      return {
        heading: `${difference.submitted.account} → ${difference.expected.account}`,
        note: explainCard(difference.submitted, 'account', context),
      };
    case 'wrongAmount':
      return describeWrongAmount(
        difference.submitted,
        difference.expected,
        context,
      );
    case 'wrongSide':
    case 'missingLine':
      return {
        heading: t(
          `feedback.differences.${difference.kind}`,
          getLineOptions(difference.expected, t),
        ),
        note: explainSide(difference.expected, context),
      };
    case 'extraLine':
      return {
        heading: t(
          'feedback.differences.extraLine',
          getLineOptions(difference.submitted, t),
        ),
        note: explainCard(difference.submitted, 'account', context),
      };
    case 'notNetted':
    case 'wronglyNetted': {
      const {kind, account} = difference;
      const distractorNote = question.accountNotes[account];
      return {
        heading: t(`feedback.differences.${kind}`, {account}),
        note:
          distractorNote === undefined
            ? t(`feedback.notes.${kind}`)
            : t('feedback.notes.cancelledOut', {distractorNote}),
      };
    }
  }
}
