import * as v from 'valibot';
import {NestedRecordSchema, nestRecord} from '../../domain/backupRecord';
import {
  hasLostAttempts,
  listImpossibleValues,
} from '../../domain/backupRecordRules';
import {
  ActiveSessionSchema,
  SessionSchema,
  type Session,
  type SessionRecord,
  type SessionRun,
} from '../../domain/session';
import {CountSchema} from '../../domain/primitives';
import {StatsSchema, type Stats} from '../../domain/statsSchema';

export const PAGE_SIZE = 100;

export const SETTINGS_KEY = 'v1:settings';
export const STATS_KEY = 'v1:stats';
export const ACTIVE_SESSION_KEY = 'v1:activeSession';

const PAGE_KEY_PATTERN = /^v1:sessions:(\d+):(\d+)$/;
const ATTEMPTS_KEY_PREFIX = 'v1:attempts:';

interface PageAddress {
  readonly generation: number;
  readonly pageIndex: number;
}

export function getPageIndex(sessionIndex: number): number {
  return Math.floor(sessionIndex / PAGE_SIZE);
}

export function getPageKey(generation: number, pageIndex: number): string {
  return `v1:sessions:${generation}:${pageIndex}`;
}

export function parsePageKey(key: string): PageAddress | null {
  const match = PAGE_KEY_PATTERN.exec(key);
  return match && {generation: Number(match[1]), pageIndex: Number(match[2])};
}

export function getAttemptsKey(sessionId: string): string {
  return ATTEMPTS_KEY_PREFIX + sessionId;
}

export function isAttemptsKey(key: string): boolean {
  return key.startsWith(ATTEMPTS_KEY_PREFIX);
}

export const StoredStatsSchema = v.object({
  generation: CountSchema,
  stats: StatsSchema,
});

export function serializeStats(generation: number, stats: Stats): string {
  return JSON.stringify({generation, stats});
}

/** Null after a session ends, because one call cannot both set and remove keys. */
export const StoredActiveSessionSchema = v.nullable(
  v.pipe(
    ActiveSessionSchema,
    v.check(
      ({session, items}) =>
        session.state === 'active' &&
        session.endedAt === null &&
        session.totalCount < items.length,
      'session must be active and have an unanswered item',
    ),
  ),
);

export function serializeActiveRun(run: SessionRun | null): string {
  return JSON.stringify(run && {...run, attempts: undefined});
}

export const PageSchema: v.GenericSchema<unknown, Session[]> = v.pipe(
  v.array(SessionSchema),
  v.nonEmpty(),
  v.maxLength(PAGE_SIZE),
);

/** The value of an attempts key. It repeats the session, so pages can be rebuilt. */
interface StoredRecord {
  /** The value is ignored until this generation is committed. */
  readonly minGeneration: number;
  readonly record: SessionRecord;
}

const StoredRecordSchema = v.object({
  minGeneration: CountSchema,
  record: NestedRecordSchema,
});

/** Applies the rules of import, so that whatever is exported can be imported. */
export function createStoredRecordSchema(
  key: string,
): v.GenericSchema<unknown, StoredRecord> {
  return v.pipe(
    StoredRecordSchema,
    v.check(
      ({record}) =>
        getAttemptsKey(record.session.id) === key &&
        !hasLostAttempts(record) &&
        listImpossibleValues(record).length === 0,
      'record must match its key and hold possible values',
    ),
  );
}

export function serializeRecord(
  record: SessionRecord,
  minGeneration = 0,
): string {
  return JSON.stringify({minGeneration, record: nestRecord(record)});
}
