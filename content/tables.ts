import {readFileSync} from 'node:fs';
import path from 'node:path';
import {parse} from 'csv-parse/sync';
import * as v from 'valibot';
import {AccountSchema, LevelSchema, TopicSchema} from '../src/domain/content';
import {AccountNameSchema} from '../src/domain/journal';
import {CountSchema, TextSchema} from '../src/domain/primitives';
import type {SyllabusRevision} from '../src/domain/syllabus';

const LevelCellSchema = v.pipe(v.string(), v.transform(Number), LevelSchema);
/** Empty when the edition does not have the account. */
const OptionalLevelCellSchema = v.union([v.literal(''), LevelCellSchema]);

const TopicRowSchema = v.object({
  ...TopicSchema.entries,
  level: LevelCellSchema,
  /** In the 2022 edition. */
  questionCount: v.pipe(v.string(), v.transform(Number), CountSchema),
});

const AccountRowSchema = v.object({
  ...v.omit(AccountSchema, ['confusedWith']).entries,
  level2022: OptionalLevelCellSchema,
  level2027: OptionalLevelCellSchema,
  /** Titles that could be defended instead of this one. */
  synonyms: v.pipe(
    v.string(),
    v.transform(cell => cell.split(',').filter(Boolean)),
  ),
});
type AccountRow = v.InferOutput<typeof AccountRowSchema>;

const PairRowSchema = v.object({
  firstAccount: AccountNameSchema,
  secondAccount: AccountNameSchema,
  note: TextSchema,
});

function readTable<Schema extends v.GenericSchema>(
  fileName: string,
  rowSchema: Schema,
): readonly v.InferOutput<Schema>[] {
  const rows = parse(readFileSync(path.join(__dirname, fileName)), {
    bom: true,
    columns: true,
    delimiter: '\t',
    skip_empty_lines: true,
  });
  const result = v.safeParse(v.array(rowSchema), rows);
  if (!result.success) {
    throw new Error(`${fileName}: ${v.summarize(result.issues)}`);
  }
  return result.output;
}

export const TOPICS = readTable('topics.tsv', TopicRowSchema);
export const ACCOUNTS = readTable('accounts.tsv', AccountRowSchema);
export const CONFUSED_PAIRS = readTable('confusedAccounts.tsv', PairRowSchema);

export const RENAMED_TOPICS_2027: SyllabusRevision['renamedTopics'] = [
  {
    id: 'notes-and-electronic-claims',
    nameJa: '電子記録債権債務',
    nameEn: 'Electronically recorded claims',
  },
  {
    id: 'receivable-transfers',
    nameJa: '債権の譲渡等',
    nameEn: 'Transfers of receivables',
  },
];

export function findAccount(nameJa: string): AccountRow | undefined {
  return ACCOUNTS.find(account => account.nameJa === nameJa);
}

export function listConfusedAccounts(
  nameJa: string,
): {account: string; note: string}[] {
  return CONFUSED_PAIRS.filter(
    pair => pair.firstAccount === nameJa || pair.secondAccount === nameJa,
  ).map(({firstAccount, secondAccount, note}) => ({
    account: firstAccount === nameJa ? secondAccount : firstAccount,
    note,
  }));
}
