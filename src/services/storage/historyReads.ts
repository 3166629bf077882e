import type {Session, SessionRecord} from '../../domain/session';
import type {KeyValueDatabase} from '../types';
import {processInBatches} from './batches';
import type {HistoryState} from './historyState';
import {
  createStoredRecordSchema,
  getAttemptsKey,
  getPageIndex,
  getPageKey,
  PAGE_SIZE,
  PageSchema,
} from './learnerKeys';
import {createValueParser} from './storedValue';

/** Skips indexes that are out of range. Resolves with null when a page is damaged. */
export async function readPagedSessions(
  database: KeyValueDatabase,
  {generation, stats}: Pick<HistoryState, 'generation' | 'stats'>,
  indexes: readonly number[],
): Promise<Session[] | null> {
  const {parseValue} = createValueParser();
  const validIndexes = indexes.filter(
    index => index >= 0 && index < stats.sessionCount,
  );
  const pages = new Map<number, Session[]>();
  const pageIndexes = [...new Set(validIndexes.map(getPageIndex))];
  await processInBatches(pageIndexes, async batch => {
    const texts = await database.getMany(
      batch.map(pageIndex => getPageKey(generation, pageIndex)),
    );
    for (const pageIndex of batch) {
      const key = getPageKey(generation, pageIndex);
      const page = parseValue(texts, key, PageSchema);
      const remainingCount = stats.sessionCount - pageIndex * PAGE_SIZE;
      if (page?.length === Math.min(PAGE_SIZE, remainingCount)) {
        pages.set(pageIndex, page);
      }
    }
  });
  return pages.size === pageIndexes.length
    ? validIndexes.flatMap(
        index => pages.get(getPageIndex(index))?.[index % PAGE_SIZE] ?? [],
      )
    : null;
}

/** Resolves with null when the value is missing or damaged. */
export async function readRecord(
  database: KeyValueDatabase,
  sessionId: string,
): Promise<SessionRecord | null> {
  const key = getAttemptsKey(sessionId);
  const texts = await database.getMany([key]);
  const schema = createStoredRecordSchema(key);
  return createValueParser().parseValue(texts, key, schema)?.record ?? null;
}
