import {useDeferredValue, useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useQuestions, useTopics} from '../../context/contentHooks';
import {useServices} from '../../context/ServicesContext';
import {useFocusedSelector} from '../../context/useFocusedSelector';
import {getLastResult} from '../../domain/lastResult';
import {createQuestionSearch} from '../../domain/search';
import {filterQuestions} from '../../domain/selection';
import {selectStats} from '../../store/selectors';
import type {FilterProps} from './FilterChips';
import {QuestionList} from './QuestionList';
import {SearchField, type QueryProps} from './SearchField';

export function QuestionsView({
  query,
  onQueryChange,
  filter,
  onFilterChange,
}: QueryProps & FilterProps): ReactElement {
  const {t} = useTranslation();
  const {questionBank} = useServices();
  const editionQuestions = useQuestions();
  const topics = useTopics();
  const stats = useFocusedSelector(selectStats);
  // A keystroke renders the field first, and the memoized list in an interruptible pass.
  const deferredQuery = useDeferredValue(query);

  const searchQuestions = useMemo(
    () =>
      createQuestionSearch(editionQuestions, topics, questionBank.findAccount),
    [editionQuestions, topics, questionBank],
  );
  const questions = useMemo(
    () =>
      filterQuestions(searchQuestions(deferredQuery), filter.level).filter(
        ({id}) =>
          filter.lastResult === null ||
          filter.lastResult === getLastResult(stats.questions[id]),
      ),
    [searchQuestions, deferredQuery, filter, stats],
  );

  return (
    <>
      <SearchField
        viewName="questions"
        query={query}
        onQueryChange={onQueryChange}
        resultCountText={t('common.questionCount', {count: questions.length})}
      />
      <QuestionList
        questions={questions}
        stats={stats}
        filter={filter}
        onFilterChange={onFilterChange}
        query={deferredQuery}
        onQueryChange={onQueryChange}
      />
    </>
  );
}
