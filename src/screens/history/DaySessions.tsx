import {useCallback, type ReactNode} from 'react';
import {LoadingIndicator} from '../../components/LoadingIndicator';
import {useAsyncRead} from '../../context/useAsyncRead';
import type {LocalDate} from '../../domain/primitives';
import type {Session} from '../../domain/session';
import type {DayStat} from '../../domain/statsSchema';
import {useAppDispatch} from '../../store/hooks';
import {readSessions} from '../../store/learnerThunks';
import {ReadErrorRow} from './ReadErrorRow';
import {SessionRow} from './SessionRow';

interface DaySessionsProps {
  readonly day: DayStat;
  /** Supersede what was read, since a session in progress can change on a later day. */
  readonly recentSessions: readonly Session[];
  readonly today: LocalDate;
}

/** The sessions with an attempt on one day, newest first. */
export function DaySessions({
  day,
  recentSessions,
  today,
}: DaySessionsProps): ReactNode {
  const dispatch = useAppDispatch();
  const result = useAsyncRead(
    useCallback(
      () => dispatch(readSessions([...day.sessionIndexes].reverse())),
      [dispatch, day],
    ),
  );
  switch (result.status) {
    case 'loading':
      return <LoadingIndicator />;
    case 'failed':
      return <ReadErrorRow onRetry={result.retryRead} />;
    case 'loaded':
      return result.value.map((session, index, sessions) => (
        <SessionRow
          key={session.id}
          testID={`day-session-${session.id}`}
          session={recentSessions.find(({id}) => id === session.id) ?? session}
          today={today}
          isLast={index === sessions.length - 1}
        />
      ));
  }
}
