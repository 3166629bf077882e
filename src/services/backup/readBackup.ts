import * as v from 'valibot';
import {
  NestedRecordSchema,
  OffsetTimestampSchema,
} from '../../domain/backupRecord';
import {
  findDuplicateId,
  listImpossibleValues,
} from '../../domain/backupRecordRules';
import {CountSchema, type LocalDate} from '../../domain/primitives';
import type {SessionRecord} from '../../domain/session';
import {processInBatches} from '../storage/batches';
import type {ProgressListener} from '../storage/types';
import type {PickedFile} from '../types';
import {BackupError} from './backupError';
import {BACKUP_HEADER, MAX_BACKUP_BYTE_COUNT} from './backupFormat';

/** Covers the header of a re-indented file in a 4-byte encoding. */
const HEADER_LENGTH = 1000;

const FormatSchema = v.object({format: v.literal(BACKUP_HEADER.format)});

const NewerVersionSchema = v.object({
  formatVersion: v.pipe(
    CountSchema,
    v.gtValue(Number(BACKUP_HEADER.formatVersion)),
  ),
});

const EnvelopeSchema = v.object({
  formatVersion: v.literal(BACKUP_HEADER.formatVersion),
  appName: v.string(),
  exportedAt: OffsetTimestampSchema,
  sessions: v.array(v.unknown()),
});

export interface BackupSummary {
  readonly exportedAt: string;
  readonly sessionCount: number;
  readonly attemptCount: number;
  /** Both dates are null when the file holds no attempt. */
  readonly firstStudyDate: LocalDate | null;
  readonly lastStudyDate: LocalDate | null;
}

export interface Backup {
  readonly records: SessionRecord[];
  readonly summary: BackupSummary;
}

/** Decoded as UTF-8, UTF-16 contains U+0000 and Shift_JIS contains U+FFFD. */
function isMisdecoded(text: string): boolean {
  // The last character is excluded, because truncation can turn it into U+FFFD.
  const header = text.slice(0, HEADER_LENGTH).slice(0, -1);
  return (
    header.replaceAll('\0', '').includes(BACKUP_HEADER.format) &&
    (header.includes('\0') || header.includes('\ufffd'))
  );
}

async function readFileText(file: PickedFile): Promise<string> {
  if (file.byteCount > MAX_BACKUP_BYTE_COUNT) {
    throw new BackupError('tooLarge');
  }
  const rawText = await file.readText().catch(() => {
    throw new BackupError('unreadable');
  });
  // `trim` also removes a byte-order mark.
  const text = rawText.trim();
  if (text === '') {
    throw new BackupError('empty');
  }
  return text;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError(isMisdecoded(text) ? 'wrongEncoding' : 'invalidJson');
  }
}

function parseValue<Value>(
  schema: v.GenericSchema<unknown, Value>,
  input: unknown,
  inputPath?: string,
): Value {
  const result = v.safeParse(schema, input, {abortEarly: true});
  if (!result.success) {
    const path = [inputPath, v.getDotPath(result.issues[0])].filter(Boolean);
    throw new BackupError('impossibleValue', path.join('.'));
  }
  return result.output;
}

function parseEnvelope(text: string): v.InferOutput<typeof EnvelopeSchema> {
  const json = parseJson(text);
  if (!v.is(FormatSchema, json)) {
    throw new BackupError('otherFormat');
  }
  if (v.is(NewerVersionSchema, json)) {
    throw new BackupError('newerVersion');
  }
  const envelope = parseValue(EnvelopeSchema, json);
  if (envelope.appName !== BACKUP_HEADER.appName || text.includes('\ufffd')) {
    throw new BackupError('wrongEncoding');
  }
  return envelope;
}

function parseRecord(input: unknown, inputPath: string): SessionRecord {
  const record = parseValue(NestedRecordSchema, input, inputPath);
  const [valuePath] = listImpossibleValues(record);
  if (valuePath !== undefined) {
    throw new BackupError('impossibleValue', `${inputPath}.${valuePath}`);
  }
  return record;
}

function summarizeRecords(
  records: readonly SessionRecord[],
): Omit<BackupSummary, 'exportedAt'> {
  const attempts = records.flatMap(record => record.attempts);
  const dates = [...new Set(attempts.map(({localDate}) => localDate))].sort();
  return {
    sessionCount: records.length,
    attemptCount: attempts.length,
    firstStudyDate: dates[0] ?? null,
    lastStudyDate: dates.at(-1) ?? null,
  };
}

/** Validates the whole file, and rejects only with `BackupError`. */
export async function readBackup(
  file: PickedFile,
  onProgress: ProgressListener,
): Promise<Backup> {
  const {exportedAt, sessions} = parseEnvelope(await readFileText(file));
  const records: SessionRecord[] = [];
  await processInBatches(
    sessions,
    batch => {
      for (const input of batch) {
        records.push(parseRecord(input, `sessions.${records.length}`));
      }
    },
    onProgress,
  );
  const duplicatePath = findDuplicateId(records);
  if (duplicatePath !== null) {
    throw new BackupError('impossibleValue', `sessions.${duplicatePath}`);
  }
  return {records, summary: {exportedAt, ...summarizeRecords(records)}};
}
