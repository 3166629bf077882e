import {memo, type ReactElement} from 'react';
import {useSessionStarter} from '../../components/session/useSessionStarter';
import type {LocalDate} from '../../domain/primitives';
import type {LearnerState} from '../../store/learnerSlice';
import {AccuracyCard} from './AccuracyCard';
import {ConfusedPairsCard} from './ConfusedPairsCard';
import {PersonalBestsCard} from './PersonalBestsCard';
import {StudyCalendarCard} from './StudyCalendarCard';
import {TopicTable} from './TopicTable';

interface HistoryCardsProps {
  readonly learner: LearnerState;
  readonly today: LocalDate;
  readonly hasCalendar: boolean;
}

/** Everything above the session list. Loading a page of sessions does not re-render it. */
export const HistoryCards = memo(function HistoryCardsContent({
  learner: {stats, recentSessions, settings},
  today,
  hasCalendar,
}: HistoryCardsProps): ReactElement {
  const {requestSession, confirmationDialog} = useSessionStarter();
  return (
    <>
      <AccuracyCard sessions={recentSessions} />
      <TopicTable stats={stats} onStart={requestSession} />
      <ConfusedPairsCard
        stats={stats}
        level={settings.level}
        onStart={requestSession}
      />
      <PersonalBestsCard personalBests={stats.personalBests} />
      {hasCalendar && (
        <StudyCalendarCard
          key={today}
          stats={stats}
          recentSessions={recentSessions}
          today={today}
        />
      )}
      {confirmationDialog}
    </>
  );
});
