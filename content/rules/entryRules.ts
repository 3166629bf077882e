import * as v from 'valibot';
import {QuestionSchema} from '../../src/domain/content';
import {
  calculateTotals,
  MAX_LINES_PER_SIDE,
  SIDES,
} from '../../src/domain/journal';
import {listMissingCards} from '../../src/services/questionBankValidation';
import {createVariant, haveSameAnswer, type Variant} from '../generateVariants';
import {listLines} from '../resolveTemplate';
import type {EntryTemplate} from '../template';
import {
  checkEachVariant,
  reportUnless,
  type QuestionRule,
} from './questionRule';

const MIN_WRONG_ENTRY_COUNT = 2;

function checkEntryBalance(
  entry: EntryTemplate,
  label: string,
  variants: readonly Variant[],
): string[] {
  return checkEachVariant(variants, ({values}) => {
    const lines = listLines(entry).map(line => ({
      ...line,
      amount: Number(values[line.amountName]),
    }));
    return reportUnless(
      calculateTotals(lines).isBalanced,
      `${label} does not balance`,
    );
  });
}

const checkSchema: QuestionRule = ({variants}) =>
  checkEachVariant(variants, ({question}) =>
    (v.safeParse(QuestionSchema, question).issues ?? []).map(
      issue => `${v.getDotPath(issue)}: ${issue.message}`,
    ),
  );

const checkBalance: QuestionRule = ({template, variants}) =>
  checkEntryBalance(template.entry, 'entry', variants);

// A side is keyed by account, so the compiler already rejects a repeated account.
const checkLineCount: QuestionRule = ({template}) =>
  SIDES.filter(
    side => Object.keys(template.entry[side]).length > MAX_LINES_PER_SIDE,
  ).map(side => `entry.${side} has more than ${MAX_LINES_PER_SIDE} lines`);

const checkBuildable: QuestionRule = ({variants}) =>
  checkEachVariant(variants, ({question}) =>
    listMissingCards(question).map(card => `the tray lacks ${card}`),
  );

const checkBothSides: QuestionRule = ({template: {entry, text}}) =>
  Object.keys(entry.debit)
    .filter(
      account => account in entry.credit && !/相殺(しない|せず)/.test(text),
    )
    .map(
      account =>
        `${account} is on both sides, so text must contain 相殺しない or 相殺せず`,
    );

/** Changes one parameter at a time: a changed answer needs a changed text. */
const checkStatedFacts: QuestionRule = generated => {
  const [original] = generated.variants;
  return Object.entries(generated.template.parameters)
    .filter(([name, candidates]) =>
      candidates.some(candidate => {
        const changed = createVariant(generated, {
          ...original.parameters,
          [name]: candidate,
        });
        return (
          changed.question.transactionText ===
            original.question.transactionText &&
          !haveSameAnswer(changed, original)
        );
      }),
    )
    .map(
      ([name]) => `the answer depends on ${name}, which text does not state`,
    );
};

const checkWrongEntryCount: QuestionRule = ({template, base}) =>
  reportUnless(
    base.correctLines.length < 3 ||
      (template.wrongEntries ?? []).length >= MIN_WRONG_ENTRY_COUNT,
    `an entry of 3 or more lines needs ${MIN_WRONG_ENTRY_COUNT} wrongEntries`,
  );

const checkWrongEntryBalance: QuestionRule = ({template, variants}) =>
  (template.wrongEntries ?? []).flatMap((entry, index) =>
    checkEntryBalance(entry, `wrongEntries[${index}]`, variants),
  );

const checkWrongEntryAmounts: QuestionRule = ({template, patterns}) => {
  const usedNames = new Set(patterns.lineColumns);
  return (template.wrongEntries ?? []).flatMap((entry, index) => {
    const previousCount = usedNames.size;
    listLines(entry).forEach(line => usedNames.add(line.amountName));
    return reportUnless(
      usedNames.size > previousCount,
      `wrongEntries[${index}] needs an amount that neither entry nor an earlier wrong entry uses`,
    );
  });
};

export const ENTRY_RULES = {
  schema: checkSchema,
  balance: checkBalance,
  'line-count': checkLineCount,
  buildable: checkBuildable,
  'both-sides': checkBothSides,
  'stated-facts': checkStatedFacts,
  'wrong-entry-count': checkWrongEntryCount,
  'wrong-entry-balance': checkWrongEntryBalance,
  'wrong-entry-amounts': checkWrongEntryAmounts,
};
