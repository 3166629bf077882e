import {countDaysBetween} from '../../src/domain/localDate';
import {MODES, type SessionRecord} from '../../src/domain/session';
import {
  appendRecords,
  calculateAccuracy,
  EMPTY_STATS,
} from '../../src/domain/stats';
import {serializeBackup} from '../../src/services/backup/serializeBackup';
import {createSample, EXPORT_DATE, readBackupContent} from './testHistory';

it.each([0, 1, 37, 300])(
  'creates %i importable attempts in time order',
  async attemptCount => {
    const records = createSample(attemptCount);
    const times = records
      .flatMap(({attempts}) => attempts.map(({answeredAt}) => answeredAt))
      .concat(EXPORT_DATE.toJSON());
    expect(times).toEqual([...times].sort());
    expect(createSample(attemptCount)).toEqual(records);
    expect(
      await readBackupContent(serializeBackup(records, EXPORT_DATE)),
    ).toMatchObject({
      records,
      summary: {attemptCount},
    });
  },
);

it('covers every mode in about three weeks with 300 attempts', () => {
  const records = createSample(300);
  const dates = Object.keys(appendRecords(EMPTY_STATS, records).days);
  expect(new Set(records.map(({session}) => session.mode))).toEqual(
    new Set(MODES),
  );
  expect(Math.round(countDaysBetween(dates[0]!, dates.at(-1)!) / 7)).toBe(3);
});

it('has rest days, abandoned sessions, confused accounts and improving accuracy', () => {
  const records = createSample(3000);
  const {days, confusedPairs} = appendRecords(EMPTY_STATS, records);
  const dates = Object.keys(days);
  const getAccuracy = (someRecords: SessionRecord[]) =>
    calculateAccuracy(appendRecords(EMPTY_STATS, someRecords).totals)!;
  expect(dates.length).toBeLessThan(countDaysBetween(dates[0]!, dates.at(-1)!));
  expect(records.map(({session}) => session.state)).toContain('abandoned');
  expect(confusedPairs).not.toEqual({});
  expect(getAccuracy(records.slice(-80))).toBeGreaterThan(
    getAccuracy(records.slice(0, 80)) + 0.1,
  );
});
