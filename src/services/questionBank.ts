import type {Account, Question} from '../domain/content';
import {renderVariant, type VariantTable} from '../domain/variants';
import {
  assertValidVariant,
  parseAccounts,
  parseCatalog,
  parseVariantTable,
  type Catalog,
  type ContentAssets,
} from './questionBankValidation';
import type {QuestionBank} from './types';

export type {ContentAssets};

export function createQuestionBank(assets: ContentAssets): QuestionBank {
  let catalog: Catalog | undefined;
  let accounts: readonly Account[] | undefined;
  const variantCache = new Map<
    string,
    {table: VariantTable; variants: Question[]}
  >();

  const getCatalog = (): Catalog => (catalog ??= parseCatalog(assets));
  const listAccounts = (): readonly Account[] =>
    (accounts ??= parseAccounts(assets));
  const findQuestion = (questionId: string): Question | undefined =>
    getCatalog().questionsById.get(questionId);

  function getVariant(questionId: string, variantIndex: number): Question {
    const question = findQuestion(questionId);
    if (!question) {
      throw new RangeError(`Unknown questionId ${questionId}`);
    }
    const cacheEntry = variantCache.get(questionId) ?? {
      table: parseVariantTable(assets, questionId),
      variants: [question],
    };
    variantCache.set(questionId, cacheEntry);
    const {table, variants} = cacheEntry;
    const row = table.rows[variantIndex];
    if (!row) {
      throw new RangeError(
        `variantIndex ${variantIndex} is out of range for ${questionId}`,
      );
    }
    let variant = variants[variantIndex];
    if (!variant) {
      variant = renderVariant(question, table, row);
      assertValidVariant(variant);
      variants[variantIndex] = variant;
    }
    return variant;
  }

  return {
    listQuestions: edition => getCatalog().editions[edition].questions,
    listTopics: edition => getCatalog().editions[edition].topics,
    findQuestion,
    getVariant,
    listAccounts,
    findAccount: nameJa =>
      listAccounts().find(account => account.nameJa === nameJa),
  };
}
