/** @jest-environment ./test/builders/timeZoneEnvironment.js */
import {buildStats} from '../../test/builders/sessions';
import {addLocalDays, countDaysBetween, toLocalDate} from './localDate';
import {countStreakDays} from './stats';

declare function setTimeZone(timeZone: string): void;

describe('toLocalDate', () => {
  it.each([
    ['2027-01-10T14:59:59.999Z', 'Asia/Tokyo', '2027-01-10'],
    ['2027-01-10T15:00:00.000Z', 'Asia/Tokyo', '2027-01-11'],
    ['2027-01-01T04:59:59.999Z', 'America/New_York', '2026-12-31'],
    ['2027-03-15T04:00:00.000Z', 'America/New_York', '2027-03-15'],
    ['2027-11-08T04:30:00.000Z', 'America/New_York', '2027-11-07'],
  ])('maps %s in %s to %s', (timestamp, timeZone, expected) => {
    setTimeZone(timeZone);
    expect(toLocalDate(new Date(timestamp))).toBe(expected);
  });
});

describe.each([
  ['the new year', 'Asia/Tokyo', '2026-12-31', '2027-01-01', '2027-01-02'],
  ['a leap day', 'Asia/Tokyo', '2028-02-28', '2028-02-29', '2028-03-01'],
  [
    'a 23-hour day',
    'America/New_York',
    '2027-03-13',
    '2027-03-14',
    '2027-03-15',
  ],
  [
    'a 25-hour day',
    'America/New_York',
    '2027-11-06',
    '2027-11-07',
    '2027-11-08',
  ],
  [
    'a skipped midnight',
    'America/Santiago',
    '2027-09-04',
    '2027-09-05',
    '2027-09-06',
  ],
  [
    'a 30-minute shift',
    'Australia/Lord_Howe',
    '2027-10-02',
    '2027-10-03',
    '2027-10-04',
  ],
])('across %s in %s', (_name, timeZone, previousDate, date, nextDate) => {
  beforeEach(() => setTimeZone(timeZone));

  it('adds calendar days', () => {
    expect(addLocalDays(previousDate, 1)).toBe(date);
    expect(addLocalDays(date, 1)).toBe(nextDate);
    expect(addLocalDays(nextDate, -2)).toBe(previousDate);
  });

  it('counts calendar days', () => {
    expect(countDaysBetween(date, date)).toBe(0);
    expect(countDaysBetween(date, nextDate)).toBe(1);
    expect(countDaysBetween(nextDate, previousDate)).toBe(-2);
  });

  it('keeps a streak', () => {
    const stats = buildStats(
      [previousDate, date, nextDate].map(localDate => ({localDate})),
    );
    expect(countStreakDays(stats, nextDate)).toBe(3);
  });
});
