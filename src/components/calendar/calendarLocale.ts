import {setDay} from 'date-fns/setDay';
import {setMonth} from 'date-fns/setMonth';
import {LocaleConfig} from 'react-native-calendars';
import type {Language} from '../../i18n/language';
import {formatDate} from '../../utils/formatDate';

const REFERENCE_DATE = new Date(0);

/** From Sunday. */
export function listWeekdayNames(language: Language): string[] {
  return Array.from({length: 7}, (_, index) =>
    formatDate(setDay(REFERENCE_DATE, index), language, 'weekday'),
  );
}

/** The library announces each change of month to screen readers in this locale. */
export function setCalendarLocale(language: Language): void {
  const dayNames = listWeekdayNames(language);
  const monthNames = Array.from({length: 12}, (_, index) =>
    formatDate(setMonth(REFERENCE_DATE, index), language, 'month'),
  );
  LocaleConfig.locales[language] = {
    monthNames,
    monthNamesShort: monthNames,
    dayNames,
    dayNamesShort: dayNames,
  };
  LocaleConfig.defaultLocale = language;
}
