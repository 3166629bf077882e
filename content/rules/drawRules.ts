import type {ResolvedTemplate} from '../resolveTemplate';

export type Values = Readonly<Record<string, unknown>>;

/** Returns the reasons to reject one draw of parameters. They hold names, not values, so that they can be counted. */
type DrawRule = (question: ResolvedTemplate, values: Values) => string[];

const MAX_CARD_AMOUNT = 99_999_999;
/** All multiples of 10,000 look equally round. */
const MAX_COUNTED_ZEROS = 4;

function listCardNames({patterns}: ResolvedTemplate): string[] {
  return [
    ...new Set([...patterns.lineColumns, ...Object.keys(patterns.amountNotes)]),
  ];
}

function countTrailingZeros(amount: unknown): number {
  const zeroCount = /0*$/.exec(String(amount))?.[0].length ?? 0;
  return Math.min(zeroCount, MAX_COUNTED_ZEROS);
}

const checkConstraints: DrawRule = ({template}, values) =>
  Object.entries(template.constraints ?? {})
    .filter(([, isSatisfied]) => !isSatisfied(values))
    .map(([name]) => `${name} is false`);

const checkWholeYen: DrawRule = ({patterns}, values) =>
  [...new Set(patterns.lineColumns)]
    .filter(name => !Number.isInteger(values[name]))
    .map(name => `${name} is not an integer`);

const checkAmountRange: DrawRule = (question, values) =>
  listCardNames(question)
    .filter(name => {
      const amount = Number(values[name]);
      return !(amount >= 1 && amount <= MAX_CARD_AMOUNT);
    })
    .map(name => `${name} is outside 1 to ${MAX_CARD_AMOUNT}`);

/** Equal values would let a wrong method, or two swapped amounts, reach the answer. */
const checkDistinctAmounts: DrawRule = (question, values) => {
  const names = listCardNames(question);
  return names.flatMap((name, index) =>
    names
      .slice(0, index)
      .filter(earlierName => values[earlierName] === values[name])
      .map(earlierName => `${name} equals ${earlierName}`),
  );
};

/** One zero fewer is allowed, which also admits a dropped-zero distractor. */
const checkRoundness: DrawRule = ({patterns}, values) => {
  const answerZeroCount = Math.min(
    ...patterns.lineColumns.map(name => countTrailingZeros(values[name])),
  );
  return Object.keys(patterns.amountNotes)
    .filter(name => countTrailingZeros(values[name]) < answerZeroCount - 1)
    .map(name => `${name} is less round than the answer`);
};

export const DRAW_RULES: Readonly<Record<string, DrawRule>> = {
  constraint: checkConstraints,
  'whole-yen': checkWholeYen,
  'amount-range': checkAmountRange,
  'distinct-amounts': checkDistinctAmounts,
  roundness: checkRoundness,
};
