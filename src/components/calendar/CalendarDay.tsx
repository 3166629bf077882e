import {parseISO} from 'date-fns/parseISO';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {DateData} from 'react-native-calendars';
import {useLanguage} from '../../context/useLanguage';
import {CONTROL_RADIUS} from '../../theme/metrics';
import {createStylesHook} from '../../theme/styles';
import {formatDate} from '../../utils/formatDate';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';
import {useCalendarOptions} from './CalendarOptionsContext';

interface CalendarDayProps {
  readonly date?: DateData;
}

export function CalendarDay({date}: CalendarDayProps): ReactElement | null {
  const {t} = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const {
    testID,
    today,
    selectedDate,
    minDate,
    maxDate,
    getDayFigure,
    onSelect,
  } = useCalendarOptions();
  if (!date) {
    return null;
  }
  const localDate = date.dateString;
  const isToday = localDate === today;
  const isSelected = localDate === selectedDate;
  const isDisabled =
    (minDate !== undefined && localDate < minDate) ||
    (maxDate !== undefined && localDate > maxDate);
  const figure = getDayFigure?.(localDate);
  // No selection attribute of a button works both on phones and in browsers.
  const labelParts = [
    formatDate(parseISO(localDate), language, 'fullWithWeekday'),
    isToday && t('calendar.today'),
    figure?.label,
    isSelected && t('calendar.selected'),
  ];
  return (
    <Touchable
      testID={`${testID}-day-${localDate}`}
      aria-label={labelParts.filter(Boolean).join(t('common.separator'))}
      disabled={isDisabled}
      style={[styles.target, isDisabled && styles.disabled]}
      onPress={() => onSelect(localDate)}>
      <View
        style={[
          styles.cell,
          getDayFigure && styles.twoLineCell,
          figure && styles.marked,
          isToday && styles.today,
          isSelected && styles.selected,
        ]}>
        <AppText
          color={isSelected ? 'onFill' : 'default'}
          isBold={isToday || isSelected}
          maxFontSizeMultiplier={1.3}>
          {date.day}
        </AppText>
        {figure && (
          <AppText
            size="caption"
            color={isSelected ? 'onFill' : 'primary'}
            isBold
            maxFontSizeMultiplier={1.3}>
            {figure.text}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(palette => ({
  target: {width: '100%', padding: 2},
  disabled: {opacity: 0.38},
  cell: {
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    borderColor: palette.card,
  },
  twoLineCell: {minHeight: 44, justifyContent: 'flex-start'},
  marked: {backgroundColor: palette.primary.tint},
  today: {borderColor: palette.primary.text},
  selected: {backgroundColor: palette.primaryFill},
}));
