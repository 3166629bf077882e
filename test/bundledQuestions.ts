import {EDITIONS, VARIANT_COUNT, type Question} from '../src/domain/content';
import {bundledContent} from '../src/services/bundledContent';
import {createQuestionBank} from '../src/services/questionBank';

export const bundledBank = createQuestionBank(bundledContent);

let variantsByText: Map<string, Question> | undefined;

/** Identifies the question on screen, so that a test can answer it. */
export function findVariantByText(transactionText: string) {
  variantsByText ??= new Map(
    EDITIONS.flatMap(edition => bundledBank.listQuestions(edition))
      .flatMap(({id}) =>
        Array.from({length: VARIANT_COUNT}, (_, variantIndex) =>
          bundledBank.getVariant(id, variantIndex),
        ),
      )
      .map(variant => [variant.transactionText, variant]),
  );
  const variant = variantsByText.get(transactionText);
  if (!variant) {
    throw new Error(`No variant has transactionText "${transactionText}"`);
  }
  return variant;
}
