import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {CardSectionList} from '../../components/questions/CardSectionList';
import {QuestionRow} from '../../components/questions/QuestionRow';
import {usePracticeStarter} from '../../components/questions/usePracticeStarter';
import {SectionCard} from '../../components/SectionCard';
import {useQuestions, useTopicNameGetter} from '../../context/contentHooks';
import {useFocusedSelector} from '../../context/useFocusedSelector';
import {listQuestionsUsingAccount} from '../../domain/glossary';
import {getLastResult} from '../../domain/lastResult';
import {selectStats} from '../../store/selectors';

interface AccountQuestionListProps {
  readonly accountName: string;
  /** The rows neither show an answer nor start a session. */
  readonly isReadOnly: boolean;
  readonly header: ReactElement;
}

export function AccountQuestionList({
  accountName,
  isReadOnly,
  header,
}: AccountQuestionListProps): ReactElement {
  const {t} = useTranslation();
  const getTopicName = useTopicNameGetter();
  const stats = useFocusedSelector(selectStats);
  const {startPractice, confirmationDialog} = usePracticeStarter();
  const questions = listQuestionsUsingAccount(useQuestions(), accountName);
  const section = {
    key: 'account-questions',
    title: t('glossary.questionsTitle'),
    countText: t('common.questionCount', {count: questions.length}),
    note: isReadOnly ? t('glossary.sessionNote') : undefined,
    data: questions,
  };
  return (
    <>
      <CardSectionList
        testID="account-detail"
        sections={[section]}
        getKey={({id}) => id}
        renderRow={question => (
          <QuestionRow
            question={question}
            lastResult={getLastResult(stats.questions[question.id])}
            topicName={getTopicName(question.topic)}
            onPractice={isReadOnly ? undefined : startPractice}
          />
        )}
        header={header}
        emptyState={
          <SectionCard testID="account-questions-empty" title={section.title}>
            <AppText color="secondary">{t('glossary.noQuestions')}</AppText>
          </SectionCard>
        }
      />
      {confirmationDialog}
    </>
  );
}
