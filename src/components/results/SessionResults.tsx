import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useQuestions, useTopicNameGetter} from '../../context/contentHooks';
import type {SessionRecord} from '../../domain/session';
import {AppButton} from '../AppButton';
import {Row} from '../Row';
import {ScreenFooter} from '../ScreenFooter';
import {ScrollPage} from '../ScrollPage';
import {SectionCard} from '../SectionCard';
import {useSessionStarter} from '../session/useSessionStarter';
import {AttemptRow} from './AttemptRow';
import {CountsCard} from './CountsCard';
import {ScoreCard} from './ScoreCard';

interface SessionResultsProps extends PropsWithChildren {
  readonly record: SessionRecord;
  readonly isNewBest?: boolean;
}

/** A session's results, with Retry missed. The children are further footer buttons. */
export function SessionResults({
  record,
  isNewBest = false,
  children,
}: SessionResultsProps): ReactElement {
  const {t} = useTranslation();
  const getTopicName = useTopicNameGetter();
  const editionQuestions = useQuestions();
  const {requestSession, confirmationDialog} = useSessionStarter();
  const {session, attempts} = record;
  const misses = attempts.filter(attempt => !attempt.isCorrect);
  const questions = misses.flatMap(
    miss => editionQuestions.find(({id}) => id === miss.questionId) ?? [],
  );
  const canRetry = questions.length > 0;
  return (
    <>
      <ScrollPage>
        <ScoreCard record={record} isNewBest={isNewBest} />
        <CountsCard
          testID="mistake-breakdown"
          title={t('summary.mistakesTitle')}
          labels={attempts.flatMap(({mistakeCategory}) =>
            mistakeCategory === 'none'
              ? []
              : t(`common.mistakes.${mistakeCategory}`),
          )}
        />
        <CountsCard
          testID="missed-topics"
          title={t('summary.missedTopicsTitle')}
          labels={misses.map(miss => getTopicName(miss.topicId))}
        />
        <SectionCard isList title={t('summary.questionsTitle')}>
          {attempts.map((attempt, index) => (
            <AttemptRow
              key={attempt.id}
              attempt={attempt}
              index={index}
              isLast={index === attempts.length - 1}
            />
          ))}
        </SectionCard>
      </ScrollPage>
      {(canRetry || children) && (
        <ScreenFooter>
          <Row>
            {children}
            {canRetry && (
              <AppButton
                testID="retry-missed"
                flex={2}
                title={t('summary.retryMissed')}
                onPress={() =>
                  requestSession({
                    mode: 'standard',
                    level: session.level,
                    questions,
                  })
                }
              />
            )}
          </Row>
        </ScreenFooter>
      )}
      {confirmationDialog}
    </>
  );
}
