import * as v from 'valibot';
import {
  AccountSchema,
  QuestionSchema,
  TopicSchema,
  type Account,
  type Edition,
  type Question,
} from '../domain/content';
import {calculateTotals} from '../domain/journal';
import {
  createEditions,
  SyllabusRevisionSchema,
  type Syllabus,
} from '../domain/syllabus';
import {VariantTableSchema, type VariantTable} from '../domain/variants';
import {ContentError} from './ContentError';

export const ASSET_NAMES = {
  questions: 'questions.json',
  topics: 'topics.json',
  syllabus2027: 'syllabus-2027.json',
  variants: 'variants.json',
  accounts: 'accounts.json',
} as const;

export type ContentAssets = Readonly<Record<keyof typeof ASSET_NAMES, unknown>>;

export interface Catalog {
  readonly editions: Readonly<Record<Edition, Syllabus>>;
  /** The questions of both editions. */
  readonly questionsById: ReadonlyMap<string, Question>;
}

const ROOT = '(root)';

function getProperty(value: unknown, key: string): unknown {
  return typeof value === 'object' && value !== null
    ? Reflect.get(value, key)
    : undefined;
}

/** Without `itemId`, the item is the first array element on the issue's path. */
function parseContent<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
  assetName: string,
  itemId?: string,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, {abortEarly: true});
  if (result.success) {
    return result.output;
  }
  const [issue] = result.issues;
  const path: readonly v.IssuePathItem[] = issue.path ?? [];
  const itemIndex = itemId ? -1 : path.findIndex(({type}) => type === 'array');
  const item = path[itemIndex];
  const itemLabel = item
    ? getProperty(item.value, 'id') ||
      getProperty(item.value, 'nameJa') ||
      `#${item.key}`
    : ROOT;
  const fieldKeys = path.slice(itemIndex + 1).map(({key}) => key);
  throw new ContentError(
    {
      assetName,
      itemId: itemId ?? String(itemLabel),
      fieldPath: fieldKeys.join('.') || ROOT,
    },
    issue.message,
  );
}

function indexItems<Key extends string, Item extends Record<Key, string>>(
  items: readonly Item[],
  key: Key,
  assetName: string,
): Map<string, Item> {
  const itemsById = new Map<string, Item>();
  for (const item of items) {
    if (itemsById.has(item[key])) {
      throw new ContentError(
        {assetName, itemId: item[key], fieldPath: key},
        'Duplicate value',
      );
    }
    itemsById.set(item[key], item);
  }
  return itemsById;
}

/** The cards that `correctLines` needs and the tray lacks. */
export function listMissingCards({
  correctLines,
  accountChoices,
  amountChoices,
}: Question): (string | number)[] {
  return correctLines.flatMap(({account, amount}) => [
    ...(accountChoices.includes(account) ? [] : [account]),
    ...(amountChoices.includes(amount) ? [] : [amount]),
  ]);
}

function assertSolvable(question: Question, assetName: string): void {
  const itemId = question.id;
  const {debit, credit, isBalanced} = calculateTotals(question.correctLines);
  if (!isBalanced) {
    throw new ContentError(
      {assetName, itemId, fieldPath: 'correctLines'},
      `Debit total ${debit} differs from credit total ${credit}`,
    );
  }
  const [missingCard] = listMissingCards(question);
  if (missingCard !== undefined) {
    const fieldPath =
      typeof missingCard === 'number' ? 'amountChoices' : 'accountChoices';
    throw new ContentError(
      {assetName, itemId, fieldPath},
      `Missing card ${missingCard}`,
    );
  }
}

export function parseCatalog(assets: ContentAssets): Catalog {
  const topics = parseContent(
    v.array(TopicSchema),
    assets.topics,
    ASSET_NAMES.topics,
  );
  const questions = parseContent(
    v.pipe(v.array(QuestionSchema), v.nonEmpty()),
    assets.questions,
    ASSET_NAMES.questions,
  );
  const revision = parseContent(
    SyllabusRevisionSchema,
    assets.syllabus2027,
    ASSET_NAMES.syllabus2027,
  );
  const topicsById = indexItems(topics, 'id', ASSET_NAMES.topics);
  const questions2022ById = indexItems(questions, 'id', ASSET_NAMES.questions);
  const questionsById = indexItems(
    [...questions, ...revision.addedQuestions],
    'id',
    ASSET_NAMES.syllabus2027,
  );

  for (const [itemId, question] of questionsById) {
    const assetName = questions2022ById.has(itemId)
      ? ASSET_NAMES.questions
      : ASSET_NAMES.syllabus2027;
    if (!topicsById.has(question.topic)) {
      throw new ContentError(
        {assetName, itemId, fieldPath: 'topic'},
        `Unknown topic ${question.topic}`,
      );
    }
    assertSolvable(question, assetName);
  }
  const unknownIds = {
    removedQuestionIds: revision.removedQuestionIds.find(
      id => !questions2022ById.has(id),
    ),
    renamedTopics: revision.renamedTopics.find(({id}) => !topicsById.has(id))
      ?.id,
  };
  for (const [fieldPath, itemId] of Object.entries(unknownIds)) {
    if (itemId) {
      throw new ContentError(
        {assetName: ASSET_NAMES.syllabus2027, itemId, fieldPath},
        'Unknown id',
      );
    }
  }
  return {
    editions: createEditions({questions, topics}, revision),
    questionsById,
  };
}

export function parseVariantTable(
  assets: ContentAssets,
  questionId: string,
): VariantTable {
  return parseContent(
    VariantTableSchema,
    getProperty(assets.variants, questionId),
    ASSET_NAMES.variants,
    questionId,
  );
}

export function assertValidVariant(variant: Question): void {
  parseContent(QuestionSchema, variant, ASSET_NAMES.variants, variant.id);
  assertSolvable(variant, ASSET_NAMES.variants);
}

export function parseAccounts(assets: ContentAssets): Account[] {
  const accounts = parseContent(
    v.array(AccountSchema),
    assets.accounts,
    ASSET_NAMES.accounts,
  );
  return [...indexItems(accounts, 'nameJa', ASSET_NAMES.accounts).values()];
}
