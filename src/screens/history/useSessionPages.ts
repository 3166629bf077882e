import {useMemo, useState} from 'react';
import type {Session} from '../../domain/session';
import type {HistorySummary} from '../../services/storage/types';
import {useAppDispatch} from '../../store/hooks';
import {readSessions} from '../../store/learnerThunks';

const SESSIONS_PER_READ = 100;

interface SessionPages {
  /** Newest first, without gaps. */
  readonly sessions: readonly Session[];
  readonly hasOlderSessions: boolean;
  readonly status: 'idle' | 'loading' | 'failed';
  readonly loadOlderSessions: () => Promise<void>;
}

/** Extends `recentSessions` from storage. Remount the caller when `snapshotVersion` changes. */
export function useSessionPages({
  recentSessions,
  stats: {sessionCount},
}: HistorySummary): SessionPages {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<SessionPages['status']>('idle');
  const [loaded, setLoaded] = useState({
    sessionCount,
    sessions: recentSessions,
  });

  const sessions = useMemo(() => {
    const addedCount = sessionCount - loaded.sessionCount;
    const overlapCount = recentSessions.length - addedCount;
    return overlapCount > 0
      ? [...recentSessions, ...loaded.sessions.slice(overlapCount)]
      : recentSessions;
  }, [recentSessions, sessionCount, loaded]);
  const olderCount = sessionCount - sessions.length;

  async function loadOlderSessions(): Promise<void> {
    const indexes = Array.from(
      {length: Math.min(olderCount, SESSIONS_PER_READ)},
      (_, offset) => olderCount - 1 - offset,
    );
    setStatus('loading');
    try {
      const olderSessions = await dispatch(readSessions(indexes));
      setLoaded({sessionCount, sessions: [...sessions, ...olderSessions]});
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return {
    sessions,
    hasOlderSessions: olderCount > 0,
    status,
    loadOlderSessions,
  };
}
