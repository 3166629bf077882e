/** The `amountDistractors` of a question in which nothing is calculated. */
export const DIGIT_ERROR_NOTES = {
  shiftedAmount: '問題文の金額と桁が1つずれています。',
  misreadAmount: '問題文の金額と桁数は同じですが、先頭の数字が違います。',
};

/**
 * Returns `amount` with one zero added or dropped, and with its leading digit
 * off by one. The directions depend on `amount`, so that the right card is not
 * always in the middle.
 */
export function deriveDigitErrors(
  amount: number,
): Record<keyof typeof DIGIT_ERROR_NOTES, number> {
  const digits = [...String(amount)].map(Number);
  const leadingUnit = 10 ** (digits.length - 1);
  const smallerCardCount = digits.reduce((sum, digit) => sum + digit) % 3;
  const isMisreadSmaller =
    digits[0] === 9 || (digits[0] !== 1 && smallerCardCount === 2);
  return {
    shiftedAmount: smallerCardCount === 0 ? amount * 10 : amount / 10,
    misreadAmount: amount + (isMisreadSmaller ? -leadingUnit : leadingUnit),
  };
}
