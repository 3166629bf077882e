import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {LevelFilter, Question, Topic} from '../domain/content';
import {filterQuestions, type SelectionContext} from '../domain/selection';
import {useAppSelector} from '../store/hooks';
import {
  selectEdition,
  selectSettings,
  selectStats,
  selectToday,
} from '../store/selectors';
import {useServices} from './ServicesContext';
import {useFocusedSelector} from './useFocusedSelector';

/** The questions of the learner's syllabus edition. */
export function useQuestions(): readonly Question[] {
  const edition = useAppSelector(selectEdition);
  return useServices().questionBank.listQuestions(edition);
}

export function useTopics(): readonly Topic[] {
  const edition = useAppSelector(selectEdition);
  return useServices().questionBank.listTopics(edition);
}

/** Returns a function that names a topic in the interface language. */
export function useTopicNameGetter(): (topicId: string) => string {
  const {t} = useTranslation();
  const topics = useTopics();
  return useCallback(
    topicId => {
      const topic = topics.find(({id}) => id === topicId);
      return topic
        ? t('common.localizedName', topic)
        : t('common.unknownTopic');
    },
    [t, topics],
  );
}

export function useSelectionContext(
  level: LevelFilter,
  topicFilter?: readonly string[],
): SelectionContext {
  const editionQuestions = useQuestions();
  const stats = useFocusedSelector(selectStats);
  const settings = useAppSelector(selectSettings);
  const today = useAppSelector(selectToday);
  return useMemo(
    () => ({
      questions: filterQuestions(editionQuestions, level, topicFilter),
      stats,
      settings,
      today,
    }),
    [editionQuestions, level, topicFilter, stats, settings, today],
  );
}
