import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {countDaysBetween} from '../../domain/localDate';
import type {LocalDate} from '../../domain/primitives';

interface ExamCountdownProps {
  /** Not before `today`. */
  readonly examDate: LocalDate;
  readonly today: LocalDate;
  readonly testID?: string;
}

export function ExamCountdown({
  examDate,
  today,
  testID,
}: ExamCountdownProps): ReactElement {
  const {t} = useTranslation();
  const count = countDaysBetween(today, examDate);
  const isToday = count === 0;
  return (
    <AppText
      testID={testID}
      size="caption"
      color={isToday ? 'primary' : 'secondary'}
      isBold={isToday}>
      {isToday ? t('calendar.examToday') : t('calendar.examDaysLeft', {count})}
    </AppText>
  );
}
