import {listImpossibleValues} from '../../domain/backupRecordRules';
import {abandonIfActive, moveActiveRecordLast} from '../../domain/mergeRecords';
import type {Session, SessionRecord, SessionRun} from '../../domain/session';
import type {KeyValueDatabase} from '../types';
import {processInBatches} from './batches';
import type {HistoryState} from './historyState';
import {
  createStoredRecordSchema,
  getPageKey,
  isAttemptsKey,
  PAGE_SIZE,
  PageSchema,
  parsePageKey,
} from './learnerKeys';
import {createValueParser, type Entries} from './storedValue';
import type {ProgressListener} from './types';

export interface HistoryScan {
  readonly generation: number;
  /** Every session that can be recovered, in stored order. */
  readonly records: SessionRecord[];
  /** The committed records that parsed, by session id. */
  readonly storedRecords: ReadonlyMap<string, SessionRecord>;
  /** The page keys of `generation`. */
  readonly pageKeys: string[];
  /** The keys that an interrupted import left behind. */
  readonly staleKeys: string[];
  readonly damagedEntries: Entries;
}

/** Fills each damaged or missing page with the sessions that no page lists. */
function listSessionsInOrder(
  pages: readonly (Session[] | undefined)[],
  records: ReadonlyMap<string, SessionRecord>,
): Session[] {
  const listedIds = new Set(pages.flatMap(page => page?.map(({id}) => id)));
  const unlistedSessions = [...records.values()]
    .map(({session}) => session)
    .filter(({id}) => !listedIds.has(id))
    .sort(
      (first, second) =>
        Date.parse(first.startedAt) - Date.parse(second.startedAt),
    );
  const sessions = Array.from(
    pages,
    page => page ?? unlistedSessions.splice(0, PAGE_SIZE),
  )
    .flat()
    .concat(unlistedSessions);
  return [...new Map(sessions.map(session => [session.id, session])).values()];
}

function assembleRecords(
  pages: readonly (Session[] | undefined)[],
  storedRecords: ReadonlyMap<string, SessionRecord>,
  activeRun: SessionRun | null,
): SessionRecord[] {
  const records = new Map(storedRecords);
  if (activeRun && activeRun.attempts.length > 0) {
    const {session, attempts} = activeRun;
    records.set(session.id, {session, attempts});
  }
  return moveActiveRecordLast(
    listSessionsInOrder(pages, records)
      .map(session => records.get(session.id) ?? {session, attempts: []})
      .filter(
        record =>
          records.has(record.session.id) ||
          listImpossibleValues(record).length === 0,
      )
      .map(record =>
        record.session.id === activeRun?.session.id
          ? record
          : abandonIfActive(record),
      ),
  );
}

/** Reads the whole history without relying on the stats, and writes nothing. */
export async function scanHistory(
  database: KeyValueDatabase,
  known: Pick<HistoryState, 'generation' | 'activeRun'>,
  onProgress: ProgressListener,
): Promise<HistoryScan> {
  const {parseValue, damagedEntries} = createValueParser();
  const keys = await database.getAllKeys();
  const addresses = keys.flatMap(key => parsePageKey(key) ?? []);
  // Page 0 is written by the commit, so its key proves that a generation was committed.
  const generation = Math.max(
    known.generation,
    ...addresses.flatMap(address =>
      address.pageIndex === 0 ? address.generation : [],
    ),
  );
  const pageIndexes = addresses.flatMap(address =>
    address.generation === generation ? address.pageIndex : [],
  );
  const getKey = (pageIndex: number): string =>
    getPageKey(generation, pageIndex);
  const staleKeys = addresses
    .filter(address => address.generation !== generation)
    .map(address => getPageKey(address.generation, address.pageIndex));

  const pages: (Session[] | undefined)[] = [];
  await processInBatches(pageIndexes, async batch => {
    const texts = await database.getMany(batch.map(getKey));
    for (const pageIndex of batch) {
      pages[pageIndex] = parseValue(texts, getKey(pageIndex), PageSchema);
    }
  });

  const storedRecords = new Map<string, SessionRecord>();
  await processInBatches(
    keys.filter(isAttemptsKey),
    async batch => {
      const texts = await database.getMany(batch);
      for (const key of batch) {
        const value = parseValue(texts, key, createStoredRecordSchema(key));
        if (value && value.minGeneration > generation) {
          staleKeys.push(key);
        } else if (value) {
          storedRecords.set(value.record.session.id, value.record);
        }
      }
    },
    onProgress,
  );

  return {
    generation,
    records: assembleRecords(pages, storedRecords, known.activeRun),
    storedRecords,
    pageKeys: pageIndexes.map(getKey),
    staleKeys,
    damagedEntries,
  };
}
