import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';
import {compareEntries} from '../../domain/differences';
import type {Attempt} from '../../domain/session';
import {
  findServedVariant,
  getQuestionStatus,
} from '../../services/questionStatus';
import {AppText} from '../AppText';
import {ScrollPage} from '../ScrollPage';
import {SectionCard} from '../SectionCard';
import {TransactionText} from '../TransactionText';
import {DifferencesCard} from './DifferencesCard';
import {EntryComparisonTable} from './EntryComparisonTable';
import {ExplanationCard} from './ExplanationCard';
import {ResultBanner} from './ResultBanner';

interface AttemptFeedbackProps {
  readonly attempt: Attempt;
  /** Shown inside the result banner. */
  readonly scoreDetail?: ReactNode;
}

function FeedbackCards({attempt}: AttemptFeedbackProps): ReactElement {
  const {t} = useTranslation();
  const {questionBank} = useServices();
  const question = findServedVariant(questionBank, attempt);
  if (!question) {
    const isRemoved = getQuestionStatus(questionBank, attempt) === 'removed';
    return (
      <SectionCard testID="question-unavailable">
        <AppText color="secondary">
          {t(
            isRemoved ? 'feedback.questionRemoved' : 'feedback.questionChanged',
          )}
        </AppText>
        <EntryComparisonTable submittedLines={attempt.userLines} />
      </SectionCard>
    );
  }
  const {differences, ...markedEntries} = compareEntries(
    attempt.userLines,
    question.correctLines,
  );
  return (
    <>
      <SectionCard>
        <TransactionText question={question} size="body" />
        <EntryComparisonTable {...markedEntries} />
        <AppText size="caption" color="secondary">
          {t('feedback.glossaryHint')}
        </AppText>
      </SectionCard>
      {differences.length > 0 && (
        <DifferencesCard
          question={question}
          userLines={attempt.userLines}
          differences={differences}
        />
      )}
      <ExplanationCard question={question} />
    </>
  );
}

/** The whole feedback on one answer, during a session or from History. */
export function AttemptFeedback({
  attempt,
  scoreDetail,
}: AttemptFeedbackProps): ReactElement {
  return (
    <ScrollPage>
      <ResultBanner attempt={attempt}>{scoreDetail}</ResultBanner>
      <FeedbackCards attempt={attempt} />
    </ScrollPage>
  );
}
