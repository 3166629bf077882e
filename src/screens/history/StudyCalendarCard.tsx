import {parseISO} from 'date-fns/parseISO';
import {startOfMonth} from 'date-fns/startOfMonth';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import type {DayFigure} from '../../components/calendar/CalendarOptionsContext';
import {MonthCalendar} from '../../components/calendar/MonthCalendar';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Row';
import {SectionCard} from '../../components/SectionCard';
import {useLanguage} from '../../context/useLanguage';
import {toLocalDate} from '../../domain/localDate';
import type {LocalDate} from '../../domain/primitives';
import {countStreakDays} from '../../domain/stats';
import type {HistorySummary} from '../../services/storage/types';
import {CARD_PADDING} from '../../theme/metrics';
import {createStylesHook} from '../../theme/styles';
import {formatDate} from '../../utils/formatDate';
import {DaySessions} from './DaySessions';

interface StudyCalendarCardProps extends HistorySummary {
  readonly today: LocalDate;
}

export function StudyCalendarCard({
  stats,
  recentSessions,
  today,
}: StudyCalendarCardProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const selectedDay =
    selectedDate === null ? undefined : stats.days[selectedDate];
  const streakDayCount = useMemo(
    () => countStreakDays(stats, today),
    [stats, today],
  );
  const streakColor = streakDayCount > 0 ? 'warning' : 'secondary';
  // After a change of time zone, the last study day can be later than `today`.
  const dates = [...Object.keys(stats.days), today].sort();

  function getDayFigure(date: LocalDate): DayFigure | undefined {
    const count = stats.days[date]?.attempts;
    return count === undefined
      ? undefined
      : {text: String(count), label: t('history.attemptCount', {count})};
  }

  return (
    <SectionCard
      isList
      title={t('history.calendarTitle')}
      accessory={
        <Row style={styles.streak}>
          <Icon name="fire" color={streakColor} size={18} />
          <AppText testID="study-streak" color={streakColor} isBold>
            {streakDayCount > 0
              ? t('history.streak', {count: streakDayCount})
              : t('history.noStreak')}
          </AppText>
        </Row>
      }>
      <View style={styles.calendar}>
        <MonthCalendar
          testID="study-calendar"
          today={today}
          minDate={toLocalDate(startOfMonth(parseISO(dates[0] ?? today)))}
          maxDate={dates.at(-1)}
          selectedDate={selectedDate}
          getDayFigure={getDayFigure}
          onSelect={setSelectedDate}
        />
      </View>
      {selectedDate !== null && (
        <Row
          testID="selected-day"
          accessible
          isJustified
          style={styles.dayTitle}>
          <AppText isBold>
            {formatDate(parseISO(selectedDate), language, 'fullWithWeekday')}
          </AppText>
          <AppText size="caption" color="secondary">
            {getDayFigure(selectedDate)?.label}
          </AppText>
        </Row>
      )}
      {selectedDay ? (
        <DaySessions
          day={selectedDay}
          recentSessions={recentSessions}
          today={today}
        />
      ) : (
        <AppText size="caption" color="secondary" style={styles.note}>
          {t(
            selectedDate === null ? 'history.calendarHint' : 'history.dayEmpty',
          )}
        </AppText>
      )}
    </SectionCard>
  );
}

const useStyles = createStylesHook(palette => ({
  streak: {gap: 2},
  // Seven touch targets need the card's padding too.
  calendar: {marginHorizontal: 4 - CARD_PADDING, marginBottom: 4},
  dayTitle: {
    flexWrap: 'wrap',
    paddingTop: 10,
    borderTopColor: palette.border,
    borderTopWidth: 1,
  },
  note: {paddingTop: 2, paddingBottom: 10},
}));
