import {parseISO} from 'date-fns/parseISO';
import {useLanguage} from '../../context/useLanguage';
import {getUpcomingExamDate} from '../../domain/examDate';
import {useAppSelector} from '../../store/hooks';
import {selectSettings, selectToday} from '../../store/selectors';
import {formatDate} from '../../utils/formatDate';

/** Returns null when the exam date is unset or in the past. */
export function useExamDateText(): string | null {
  const language = useLanguage();
  const examDate = useAppSelector(state =>
    getUpcomingExamDate(selectSettings(state), selectToday(state)),
  );
  return examDate && formatDate(parseISO(examDate), language);
}
