import {abandonIfActive} from '../../domain/mergeRecords';
import type {SessionRecord, SessionRun} from '../../domain/session';
import {updateStats} from '../../domain/stats';
import {
  cacheSessions,
  listCachedSessions,
  type HistoryState,
} from './historyState';
import {
  ACTIVE_SESSION_KEY,
  getAttemptsKey,
  getPageIndex,
  getPageKey,
  serializeActiveRun,
  serializeRecord,
  serializeStats,
  STATS_KEY,
} from './learnerKeys';
import type {Entries} from './storedValue';

/** The entries of one atomic write, and the state once they are stored. */
interface PendingWrite {
  readonly entries: Entries;
  readonly history: HistoryState;
}

/** `record` is the newest session, whose first `storedAttemptCount` attempts are stored. */
function addRecord(
  write: PendingWrite,
  record: SessionRecord,
  storedAttemptCount: number,
): PendingWrite {
  if (record.attempts.length === 0) {
    return write;
  }
  const {generation} = write.history;
  const stats = updateStats(write.history.stats, record, storedAttemptCount);
  const olderSessions = listCachedSessions(write.history).filter(
    ({id}) => id !== record.session.id,
  );
  const cache = cacheSessions(
    [...olderSessions, record.session],
    stats.sessionCount,
  );
  const pageKey = getPageKey(generation, getPageIndex(stats.sessionCount - 1));
  return {
    history: {...write.history, ...cache, stats},
    entries: {
      ...write.entries,
      [STATS_KEY]: serializeStats(generation, stats),
      [pageKey]: JSON.stringify(cache.lastPage),
      [getAttemptsKey(record.session.id)]: serializeRecord(record),
    },
  };
}

/** Throws when `run` is stale, since storing it would drop or repeat attempts. */
export function prepareSessionWrite(
  history: HistoryState,
  run: SessionRun,
): PendingWrite {
  const sessionId = run.session.id;
  const storedRun = history.activeRun;
  const activeRun = run.session.state === 'active' ? run : null;
  let write: PendingWrite = {
    history: {...history, activeRun},
    entries: {[ACTIVE_SESSION_KEY]: serializeActiveRun(activeRun)},
  };

  if (storedRun?.session.id === sessionId) {
    const {attempts} = storedRun;
    if (attempts.some(({id}, index) => run.attempts[index]?.id !== id)) {
      throw new Error(`run.attempts lacks a stored attempt of ${sessionId}`);
    }
    const isDraft = activeRun && run.attempts.length === attempts.length;
    return isDraft ? write : addRecord(write, run, attempts.length);
  }

  if (history.recentSessions.some(({id}) => id === sessionId)) {
    throw new Error(`Session ${sessionId} has already ended`);
  }
  if (storedRun) {
    const abandonedRecord = abandonIfActive(storedRun);
    write = addRecord(write, abandonedRecord, storedRun.attempts.length);
  }
  return addRecord(write, run, 0);
}
