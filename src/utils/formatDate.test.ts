import {formatDate} from './formatDate';

const DATE = new Date(2027, 1, 28, 20, 5);

it.each([
  [undefined, 'Feb 28, 2027', '2027年2月28日'],
  ['fullWithWeekday', 'Sun, Feb 28, 2027', '2027年2月28日（日）'],
  ['fullWithTime', 'Feb 28, 2027, 8:05 PM', '2027年2月28日 20:05'],
  ['monthAndDay', 'Feb 28', '2/28'],
  ['monthAndDayWithTime', 'Feb 28, 8:05 PM', '2/28 20:05'],
  ['yearAndMonth', 'February 2027', '2027年2月'],
  ['month', 'February', '2月'],
  ['weekday', 'Sun', '日'],
  ['time', '8:05 PM', '20:05'],
] as const)('formats style %s', (style, expectedEn, expectedJa) => {
  expect(formatDate(DATE, 'en', style)).toBe(expectedEn);
  expect(formatDate(DATE, 'ja', style)).toBe(expectedJa);
});
