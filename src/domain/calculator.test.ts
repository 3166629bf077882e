import {runInThisContext} from 'node:vm';
import fc from 'fast-check';
import {PROPERTY_PARAMETERS} from '../../test/builders/arbitraries';
import {
  appendDigits,
  appendOperator,
  evaluateExpression,
  findInputError,
  OPERATORS,
  parenthesizeExpression,
  setLastOperand,
  type Operator,
} from './calculator';

type Step = [Operator, number];

const operandArbitrary = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.constantFrom(1, 2, 3, 6, 12, 100, 365, 1_200, 730_000),
  },
  {weight: 1, arbitrary: fc.nat(2)},
  {weight: 1, arbitrary: fc.nat(999_999_999)},
);
const calculationArbitrary = fc.tuple(
  operandArbitrary,
  fc.array(fc.tuple(fc.constantFrom(...OPERATORS), operandArbitrary), {
    maxLength: 5,
  }),
);

/** A fixed-point oracle. Its scale is the product of the divisors, so no step truncates. */
function evaluateFixedPoint(firstOperand: number, steps: Step[]) {
  const scale = steps
    .filter(([operator]) => operator === '÷')
    .reduce((product, [, divisor]) => product * BigInt(divisor), 1n);
  if (scale === 0n) {
    return {error: 'divisionByZero'};
  }
  const operations = {
    '+': (value: bigint, operand: bigint) => value + operand * scale,
    '−': (value: bigint, operand: bigint) => value - operand * scale,
    '×': (value: bigint, operand: bigint) => value * operand,
    '÷': (value: bigint, operand: bigint) => value / operand,
  };
  const scaledResult = steps.reduce(
    (value, [operator, operand]) =>
      operations[operator](value, BigInt(operand)),
    BigInt(firstOperand) * scale,
  );
  if (scaledResult <= 0n) {
    return {error: 'notPositive'};
  }
  if (scaledResult % scale !== 0n) {
    return {error: 'fractionalYen'};
  }
  const digits = String(scaledResult / scale);
  return digits.length > 9
    ? {error: 'tooManyDigits'}
    : {amount: Number(digits)};
}

describe('evaluateExpression', () => {
  it.each([
    ['50000', 50_000],
    ['100000÷12×3', 25_000],
    ['1÷49×49', 1],
    ['730000×3÷100×146÷365', 8_760],
    ['999999999×999999999÷999999999', 999_999_999],
    ['100+200×3', 900],
    ['600000−60000÷5', 108_000],
    ['100−300+500', 300],
    ['500÷', 500],
  ])('evaluates %s as %i', (expression, amount) => {
    expect(evaluateExpression(expression)).toEqual({amount});
  });

  it.each([
    ['100÷0', 'divisionByZero'],
    ['0÷0', 'divisionByZero'],
    ['100÷0×0+5', 'divisionByZero'],
    ['100÷3', 'fractionalYen'],
    ['1÷2', 'fractionalYen'],
    ['999999999×999999999+1÷999999999', 'fractionalYen'],
    ['', 'notPositive'],
    ['0', 'notPositive'],
    ['100−100', 'notPositive'],
    ['100−101', 'notPositive'],
    ['1000000000', 'tooManyDigits'],
    ['999999999+1', 'tooManyDigits'],
  ])('rejects "%s" with %s', (expression, error) => {
    expect(evaluateExpression(expression)).toEqual({error});
  });

  it('agrees with a fixed-point oracle', () => {
    fc.assert(
      fc.property(calculationArbitrary, calculation => {
        expect(evaluateExpression(calculation.flat(2).join(''))).toEqual(
          evaluateFixedPoint(...calculation),
        );
      }),
      {...PROPERTY_PARAMETERS, numRuns: 2_000},
    );
  });
});

describe('parenthesizeExpression', () => {
  it.each([
    ['100000÷12×3+5', '100000÷12×3+5'],
    ['1+2×', '(1+2)×'],
    ['1+2×3×4−5÷6', '((1+2)×3×4−5)÷6'],
  ])('shows %s as %s', (expression, expected) => {
    expect(parenthesizeExpression(expression)).toBe(expected);
  });

  it('gives the same amount under JavaScript operator precedence', () => {
    fc.assert(
      fc.property(calculationArbitrary, calculation => {
        const expression = calculation.flat(2).join('');
        const evaluation = evaluateExpression(expression);
        fc.pre('amount' in evaluation);
        const source = parenthesizeExpression(expression)
          .replace(/×/g, '*')
          .replace(/÷/g, '/')
          .replace(/−/g, '-');
        expect(runInThisContext(source)).toBeCloseTo(evaluation.amount, 2);
      }),
      PROPERTY_PARAMETERS,
    );
  });
});

describe('editing', () => {
  it.each([
    ['', '5', '5'],
    ['5', '00', '500'],
    ['12+5', '000', '12+5000'],
    ['', '000', '0'],
    ['0', '7', '7'],
    ['10×', '00', '10×0'],
    ['10×0', '7', '10×7'],
  ])('appendDigits("%s", "%s") gives %s', (expression, digits, expected) => {
    expect(appendDigits(expression, digits)).toBe(expected);
  });

  it.each([
    ['500', '×', '500×'],
    ['500+', '÷', '500÷'],
    ['', '−', '0−'],
  ] as const)(
    'appendOperator("%s", "%s") gives %s',
    (expression, operator, expected) => {
      expect(appendOperator(expression, operator)).toBe(expected);
    },
  );

  it.each([
    ['', '800'],
    ['12', '800'],
    ['12+', '12+800'],
    ['12+34', '12+800'],
  ])('setLastOperand("%s", "800") gives %s', (expression, expected) => {
    expect(setLastOperand(expression, '800')).toBe(expected);
  });

  it.each([
    ['1+999999999999', null],
    ['1+1000000000000', 'tooManyDigits'],
    ['1+'.repeat(30), null],
    [`${'1+'.repeat(30)}1`, 'expressionTooLong'],
  ])('findInputError("%s") gives %s', (expression, error) => {
    expect(findInputError(expression)).toBe(error);
  });
});
