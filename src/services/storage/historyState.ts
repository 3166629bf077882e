import type {Session, SessionRun} from '../../domain/session';
import {EMPTY_STATS} from '../../domain/stats';
import type {Stats} from '../../domain/statsSchema';
import {getPageIndex, PAGE_SIZE} from './learnerKeys';

const RECENT_SESSION_COUNT = 30;

/** What the repository caches, so that storing an answer reads nothing. */
export interface HistoryState {
  readonly generation: number;
  readonly stats: Stats;
  readonly activeRun: SessionRun | null;
  /** The newest page, oldest session first. */
  readonly lastPage: readonly Session[];
  /** Newest first. */
  readonly recentSessions: Session[];
}

export interface LoadedHistory {
  readonly history: HistoryState;
  readonly hasDataLoss: boolean;
}

export const EMPTY_HISTORY: HistoryState = {
  generation: 0,
  stats: EMPTY_STATS,
  activeRun: null,
  lastPage: [],
  recentSessions: [],
};

/** The indexes of the sessions that `lastPage` or `recentSessions` holds. */
export function listCachedIndexes(sessionCount: number): number[] {
  const firstIndex = Math.max(
    0,
    Math.min(
      sessionCount - RECENT_SESSION_COUNT,
      getPageIndex(sessionCount - 1) * PAGE_SIZE,
    ),
  );
  return Array.from(
    {length: sessionCount - firstIndex},
    (_, offset) => firstIndex + offset,
  );
}

/** `sessions` ends with the newest session, and includes those of `listCachedIndexes`. */
export function cacheSessions(
  sessions: readonly Session[],
  sessionCount: number,
): Pick<HistoryState, 'lastPage' | 'recentSessions'> {
  return {
    lastPage: sessions.slice(-(sessionCount % PAGE_SIZE || PAGE_SIZE)),
    recentSessions: sessions.slice(-RECENT_SESSION_COUNT).reverse(),
  };
}

/** Oldest first. */
export function listCachedSessions({
  lastPage,
  recentSessions,
}: HistoryState): readonly Session[] {
  return lastPage.length >= recentSessions.length
    ? lastPage
    : [...recentSessions].reverse();
}
