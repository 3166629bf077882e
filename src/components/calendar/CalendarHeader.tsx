import {endOfMonth} from 'date-fns/endOfMonth';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../../context/useLanguage';
import {toLocalDate} from '../../domain/localDate';
import {formatDate} from '../../utils/formatDate';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {Row} from '../Row';
import {listWeekdayNames} from './calendarLocale';
import {useCalendarOptions} from './CalendarOptionsContext';

interface CalendarHeaderProps {
  readonly month: Pick<Date, 'getFullYear' | 'getMonth'>;
  readonly addMonth: (monthCount: number) => void;
}

export function CalendarHeader({
  month,
  addMonth,
}: CalendarHeaderProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {testID, minDate, maxDate} = useCalendarOptions();
  const firstDay = new Date(month.getFullYear(), month.getMonth());
  const isFirstMonth =
    minDate !== undefined && toLocalDate(firstDay) <= minDate;
  const isLastMonth =
    maxDate !== undefined && toLocalDate(endOfMonth(firstDay)) >= maxDate;
  return (
    <>
      <Row isJustified>
        <IconButton
          testID={`${testID}-previous-month`}
          icon="chevron-left"
          label={t('calendar.previousMonth')}
          disabled={isFirstMonth}
          style={isFirstMonth && styles.disabled}
          onPress={() => addMonth(-1)}
        />
        <AppText testID={`${testID}-month`} size="large" color="primary" isBold>
          {formatDate(firstDay, language, 'yearAndMonth')}
        </AppText>
        <IconButton
          testID={`${testID}-next-month`}
          icon="chevron-right"
          label={t('calendar.nextMonth')}
          disabled={isLastMonth}
          style={isLastMonth && styles.disabled}
          onPress={() => addMonth(1)}
        />
      </Row>
      <View aria-hidden style={styles.weekdays}>
        {listWeekdayNames(language).map(name => (
          <AppText
            key={name}
            size="caption"
            color="secondary"
            isCentered
            maxFontSizeMultiplier={1.3}
            style={styles.weekday}>
            {name}
          </AppText>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  disabled: {opacity: 0.3},
  weekdays: {flexDirection: 'row', paddingBottom: 2},
  weekday: {flex: 1},
});
