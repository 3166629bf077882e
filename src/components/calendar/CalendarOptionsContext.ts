import {createContext, useContext} from 'react';
import type {LocalDate} from '../../domain/primitives';

export interface DayFigure {
  readonly text: string;
  /** What a screen reader says in place of `text`. */
  readonly label: string;
}

export interface CalendarOptions {
  /** Also the prefix of the test ids of the days and the header. */
  readonly testID: string;
  readonly today: LocalDate;
  readonly selectedDate: LocalDate | null;
  readonly minDate?: LocalDate;
  readonly maxDate?: LocalDate;
  /** When given, every day has a second line for its figure. */
  readonly getDayFigure?: (date: LocalDate) => DayFigure | undefined;
  readonly onSelect: (date: LocalDate) => void;
}

/** react-native-calendars passes no custom props to a day or a header. */
export const CalendarOptionsContext = createContext<CalendarOptions | null>(
  null,
);

export function useCalendarOptions(): CalendarOptions {
  const options = useContext(CalendarOptionsContext);
  if (!options) {
    throw new Error('useCalendarOptions was called outside a MonthCalendar');
  }
  return options;
}
