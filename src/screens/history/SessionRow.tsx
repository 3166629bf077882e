import {useNavigation} from '@react-navigation/native';
import {isSameYear} from 'date-fns/isSameYear';
import {parseISO} from 'date-fns/parseISO';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {MODE_ICONS} from '../../components/modeIcons';
import {getSessionTitle} from '../../components/results/sessionTitle';
import {useLanguage} from '../../context/useLanguage';
import {countDaysBetween, toLocalDate} from '../../domain/localDate';
import {MODE_RULES} from '../../domain/modes';
import type {LocalDate} from '../../domain/primitives';
import type {Session} from '../../domain/session';
import {formatNumber} from '../../utils/format';
import {formatDate} from '../../utils/formatDate';

/** Indexed by the number of days since the session. */
const RELATIVE_DAY_KEYS = ['history.todayAt', 'history.yesterdayAt'] as const;

interface SessionRowProps {
  readonly session: Session;
  readonly today: LocalDate;
  readonly isLast: boolean;
  readonly testID: string;
}

export const SessionRow = memo(function SessionRowContent({
  session,
  today,
  ...rowProps
}: SessionRowProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const startDate = new Date(session.startedAt);
  const relativeDayKey =
    RELATIVE_DAY_KEYS[countDaysBetween(toLocalDate(startDate), today)];
  const dateStyle = isSameYear(startDate, parseISO(today))
    ? 'monthAndDayWithTime'
    : 'full';
  const details = [
    relativeDayKey
      ? t(relativeDayKey, {time: formatDate(startDate, language, 'time')})
      : formatDate(startDate, language, dateStyle),
    session.state === 'completed' &&
      MODE_RULES[session.mode].scoring &&
      t('common.points', {points: formatNumber(session.score)}),
    session.state === 'abandoned' && t('summary.abandoned'),
    session.state === 'active' && t('history.inProgress'),
  ];
  return (
    <ListRow
      {...rowProps}
      icon={MODE_ICONS[session.mode]}
      title={getSessionTitle(t, session)}
      subtitle={details.filter(Boolean).join(t('common.separator'))}
      value={`${session.correctCount} / ${session.totalCount}`}
      onPress={() => navigation.navigate('SessionDetail', {session})}
    />
  );
});
