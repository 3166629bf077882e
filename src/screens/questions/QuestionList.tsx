import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {EmptyState} from '../../components/EmptyState';
import {CardSectionList} from '../../components/questions/CardSectionList';
import {QuestionRow} from '../../components/questions/QuestionRow';
import {usePracticeStarter} from '../../components/questions/usePracticeStarter';
import {useTopicNameGetter, useTopics} from '../../context/contentHooks';
import type {Question} from '../../domain/content';
import {getLastResult} from '../../domain/lastResult';
import type {Stats} from '../../domain/statsSchema';
import {DEFAULT_FILTER, FilterChips, type FilterProps} from './FilterChips';
import type {QueryProps} from './SearchField';

interface QuestionListProps extends QueryProps, FilterProps {
  /** The questions that match `query` and `filter`. */
  readonly questions: readonly Question[];
  readonly stats: Stats;
}

export const QuestionList = memo(function QuestionListView({
  questions,
  stats,
  filter,
  onFilterChange,
  query,
  onQueryChange,
}: QuestionListProps): ReactElement {
  const {t} = useTranslation();
  const getTopicName = useTopicNameGetter();
  const {startPractice, confirmationDialog} = usePracticeStarter();
  const sections = useTopics().map(({id, level}) => {
    const data = questions.filter(({topic}) => topic === id);
    return {
      key: id,
      tag: t(`common.levels.${level}`),
      title: getTopicName(id),
      countText: t('common.questionCount', {count: data.length}),
      data,
    };
  });
  const emptyCause = (query.trim() === '' && filter.lastResult) || 'search';

  function showAllQuestions(): void {
    onQueryChange('');
    onFilterChange(DEFAULT_FILTER);
  }

  return (
    <>
      <CardSectionList
        testID="question-list"
        sections={sections}
        scrollResetKey={query}
        getKey={({id}) => id}
        renderRow={question => (
          <QuestionRow
            question={question}
            lastResult={getLastResult(stats.questions[question.id])}
            onPractice={startPractice}
          />
        )}
        header={<FilterChips filter={filter} onFilterChange={onFilterChange} />}
        emptyState={
          <EmptyState
            testID="questions-empty"
            icon="text-search"
            title={t('questions.emptyTitle')}
            message={t(`questions.emptyMessages.${emptyCause}`)}>
            <AppButton
              testID="show-all-questions"
              variant="outline"
              title={t('questions.showAll')}
              onPress={showAllQuestions}
            />
          </EmptyState>
        }
      />
      {confirmationDialog}
    </>
  );
});
