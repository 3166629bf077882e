import {parseISO} from 'date-fns/parseISO';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, type ListRowProps} from '../../components/ListRow';
import {useLanguage} from '../../context/useLanguage';
import type {LocalDate} from '../../domain/primitives';
import {formatDate} from '../../utils/formatDate';
import {ExamDateDialog} from './ExamDateDialog';

interface ExamDateRowProps {
  /** The stored date, which may be past. */
  readonly examDate: LocalDate | null;
  readonly today: LocalDate;
}

export function ExamDateRow({examDate, today}: ExamDateRowProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const date = examDate && formatDate(parseISO(examDate), language);
  const rowProps: ListRowProps =
    examDate !== null && examDate < today
      ? {
          icon: 'calendar-alert',
          iconColor: 'warning',
          title: t('calendar.setNextExamDate'),
          subtitle: t('calendar.examPassed', {date}),
        }
      : {
          icon: 'flag-checkered',
          title: t('calendar.examDate'),
          value: date ?? t('calendar.examDateUnset'),
        };
  return (
    <>
      <ListRow
        {...rowProps}
        testID="exam-date"
        isLast
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ExamDateDialog
          examDate={examDate}
          today={today}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
