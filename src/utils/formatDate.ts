import {format} from 'date-fns/format';
import {enUS} from 'date-fns/locale/en-US';
import {ja} from 'date-fns/locale/ja';

const LOCALES = {en: enUS, ja};

const PATTERNS = {
  full: {en: 'MMM d, y', ja: 'y年M月d日'},
  fullWithWeekday: {en: 'EEE, MMM d, y', ja: 'y年M月d日（E）'},
  fullWithTime: {en: 'MMM d, y, h:mm a', ja: 'y年M月d日 H:mm'},
  monthAndDay: {en: 'MMM d', ja: 'M/d'},
  monthAndDayWithTime: {en: 'MMM d, h:mm a', ja: 'M/d H:mm'},
  yearAndMonth: {en: 'MMMM y', ja: 'y年M月'},
  month: {en: 'MMMM', ja: 'M月'},
  weekday: {en: 'EEE', ja: 'E'},
  time: {en: 'h:mm a', ja: 'H:mm'},
};

/** Formats `date` in the device's time zone. */
export function formatDate(
  date: Date,
  language: keyof typeof LOCALES,
  style: keyof typeof PATTERNS = 'full',
): string {
  return format(date, PATTERNS[style][language], {locale: LOCALES[language]});
}
