import {MAX_AMOUNT} from './journal';

export const OPERATORS = ['+', '−', '×', '÷'] as const;
export type Operator = (typeof OPERATORS)[number];

/** A desk calculator's display; a longer operand cannot be typed. */
const MAX_OPERAND_DIGIT_COUNT = 12;
const MAX_EXPRESSION_LENGTH = 60;

const TERM_PATTERN = /([+−×÷]?)(\d+)/g;
const LAST_OPERAND_PATTERN = /\d*$/;

/** Digits and operators, such as `100000÷12×3`. It may be empty or end in an operator. */
export type Expression = string;

export type CalculatorError =
  | 'divisionByZero'
  | 'fractionalYen'
  | 'notPositive'
  | 'tooManyDigits'
  | 'expressionTooLong';

type Evaluation = {amount: number} | {error: CalculatorError};

/** Replaces the operand being typed, or adds one after an operator. */
export function setLastOperand(
  expression: Expression,
  digits: string,
): Expression {
  return expression.replace(LAST_OPERAND_PATTERN, String(BigInt(digits)));
}

function getLastOperand(expression: Expression): string {
  return LAST_OPERAND_PATTERN.exec(expression)?.[0] ?? '';
}

export function appendDigits(
  expression: Expression,
  digits: string,
): Expression {
  return setLastOperand(expression, getLastOperand(expression) + digits);
}

/** A second operator in a row replaces the first. */
export function appendOperator(
  expression: Expression,
  operator: Operator,
): Expression {
  return (expression || '0').replace(/\D?$/, operator);
}

export function findInputError(expression: Expression): CalculatorError | null {
  if (getLastOperand(expression).length > MAX_OPERAND_DIGIT_COUNT) {
    return 'tooManyDigits';
  }
  return expression.length > MAX_EXPRESSION_LENGTH ? 'expressionTooLong' : null;
}

/**
 * Evaluates from left to right, as the desk calculator used in the exam does.
 * Intermediate results are exact fractions, so `100000÷12×3` is 25,000.
 */
export function evaluateExpression(expression: Expression): Evaluation {
  let numerator = 0n;
  let denominator = 1n;
  for (const [, operator, digits = '0'] of expression.matchAll(TERM_PATTERN)) {
    const operand = BigInt(digits);
    if (operator === '÷') {
      denominator *= operand;
    } else if (operator === '×') {
      numerator *= operand;
    } else {
      numerator += (operator === '−' ? -operand : operand) * denominator;
    }
  }
  if (denominator === 0n) {
    return {error: 'divisionByZero'};
  }
  if (numerator <= 0n) {
    return {error: 'notPositive'};
  }
  if (numerator % denominator !== 0n) {
    return {error: 'fractionalYen'};
  }
  const amount = Number(numerator / denominator);
  return amount > MAX_AMOUNT ? {error: 'tooManyDigits'} : {amount};
}

/** Adds the parentheses that make `expression` read as it is evaluated. */
export function parenthesizeExpression(expression: Expression): string {
  let text = '';
  let hasOpenSum = false;
  for (const character of expression) {
    if (hasOpenSum && (character === '×' || character === '÷')) {
      text = `(${text})`;
      hasOpenSum = false;
    }
    hasOpenSum ||= character === '+' || character === '−';
    text += character;
  }
  return text;
}
