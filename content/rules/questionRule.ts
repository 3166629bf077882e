import type {GeneratedQuestion, Variant} from '../generateVariants';

/** Returns every reason why the question breaks the rule. */
export type QuestionRule = (question: GeneratedQuestion) => string[];

/** Runs `checkVariant` on each variant, and reports a repeated reason once. */
export function checkEachVariant(
  variants: readonly Variant[],
  checkVariant: (variant: Variant) => string[],
): string[] {
  const indexesByReason = new Map<string, number[]>();
  variants.forEach((variant, index) => {
    for (const reason of new Set(checkVariant(variant))) {
      indexesByReason.set(reason, [
        ...(indexesByReason.get(reason) ?? []),
        index,
      ]);
    }
  });
  return [...indexesByReason].map(([reason, indexes]) =>
    indexes.length === variants.length
      ? reason
      : `${reason} (variants ${indexes.join(', ')})`,
  );
}

export function reportUnless(isValid: boolean, reason: string): string[] {
  return isValid ? [] : [reason];
}
