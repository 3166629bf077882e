import {useEffect, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Calendar} from 'react-native-calendars';
import {useLanguage} from '../../context/useLanguage';
import {CalendarDay} from './CalendarDay';
import {CalendarHeader} from './CalendarHeader';
import {setCalendarLocale} from './calendarLocale';
import {
  CalendarOptionsContext,
  type CalendarOptions,
} from './CalendarOptionsContext';

/** The library reads its theme only once, so the days and the header apply the palette. */
const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

/** Opens on the month of `selectedDate`, or else of `today`. */
export function MonthCalendar(options: CalendarOptions): ReactElement {
  const language = useLanguage();
  useEffect(() => setCalendarLocale(language), [language]);
  return (
    <CalendarOptionsContext value={options}>
      <Calendar
        testID={options.testID}
        current={options.selectedDate ?? options.today}
        hideExtraDays
        theme={CALENDAR_THEME}
        style={styles.calendar}
        customHeader={CalendarHeader}
        dayComponent={CalendarDay}
      />
    </CalendarOptionsContext>
  );
}

const styles = StyleSheet.create({calendar: {paddingLeft: 0, paddingRight: 0}});
