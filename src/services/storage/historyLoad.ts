import {hasLostAttempts} from '../../domain/backupRecordRules';
import type {ActiveSession, SessionRun} from '../../domain/session';
import type {KeyValueDatabase} from '../types';
import {ignoreProgress} from './batches';
import {rebuildStats, writeGeneration} from './generationWrite';
import {readPagedSessions, readRecord} from './historyReads';
import {scanHistory} from './historyScan';
import {
  cacheSessions,
  EMPTY_HISTORY,
  listCachedIndexes,
  type HistoryState,
  type LoadedHistory,
} from './historyState';
import {
  ACTIVE_SESSION_KEY,
  isAttemptsKey,
  STATS_KEY,
  StoredActiveSessionSchema,
  StoredStatsSchema,
} from './learnerKeys';
import {createValueParser, type Entries} from './storedValue';

/** Rebuilds the pages and the stats from the attempts keys. */
export async function repairHistory(
  database: KeyValueDatabase,
  known: Pick<HistoryState, 'generation' | 'activeRun'>,
  knownDamage: Entries = {},
): Promise<LoadedHistory> {
  const {activeRun} = known;
  const scan = await scanHistory(database, known, ignoreProgress);
  const {records, staleKeys} = scan;
  const damagedEntries = {...knownDamage, ...scan.damagedEntries};
  const damagedKeys = Object.keys(damagedEntries);
  // Before the first answer no stats are stored, and nothing needs repair.
  if (records.length + staleKeys.length + damagedKeys.length === 0) {
    return {history: {...EMPTY_HISTORY, activeRun}, hasDataLoss: false};
  }
  const stats = await rebuildStats(records, ignoreProgress);
  return {
    history: await writeGeneration(
      database,
      {...scan, damagedEntries},
      {records, stats, activeRun},
      ignoreProgress,
    ),
    hasDataLoss:
      records.some(hasLostAttempts) || damagedKeys.some(isAttemptsKey),
  };
}

/** Resolves with null when the stored attempts do not match `activeSession`. */
async function readActiveRun(
  database: KeyValueDatabase,
  activeSession: ActiveSession,
): Promise<SessionRun | null> {
  const {id, totalCount} = activeSession.session;
  if (totalCount === 0) {
    return {...activeSession, attempts: []};
  }
  const record = await readRecord(database, id);
  return record?.session.state === 'active' &&
    record.attempts.length === totalCount
    ? {...activeSession, ...record}
    : null;
}

function isActiveRunListed({activeRun, lastPage}: HistoryState): boolean {
  const newestSession = lastPage.at(-1);
  const listedId = newestSession?.state === 'active' ? newestSession.id : null;
  return listedId === (activeRun?.attempts[0]?.sessionId ?? null);
}

/** `texts` holds the values of `STATS_KEY` and `ACTIVE_SESSION_KEY`. */
export async function loadHistory(
  database: KeyValueDatabase,
  texts: Record<string, string | null>,
): Promise<LoadedHistory> {
  const {parseValue, damagedEntries} = createValueParser();
  const storedStats = parseValue(texts, STATS_KEY, StoredStatsSchema);
  const activeSession = parseValue(
    texts,
    ACTIVE_SESSION_KEY,
    StoredActiveSessionSchema,
  );
  const activeRun = activeSession
    ? await readActiveRun(database, activeSession)
    : null;
  const isRunLost = activeSession
    ? activeRun === null
    : ACTIVE_SESSION_KEY in damagedEntries;

  if (storedStats && !isRunLost) {
    const {sessionCount} = storedStats.stats;
    const indexes = listCachedIndexes(sessionCount);
    const sessions = await readPagedSessions(database, storedStats, indexes);
    const history = sessions && {
      ...storedStats,
      ...cacheSessions(sessions, sessionCount),
      activeRun,
    };
    if (history && isActiveRunListed(history)) {
      return {history, hasDataLoss: false};
    }
  }

  const {history, hasDataLoss} = await repairHistory(
    database,
    {generation: storedStats?.generation ?? 0, activeRun},
    damagedEntries,
  );
  return {history, hasDataLoss: hasDataLoss || isRunLost};
}
