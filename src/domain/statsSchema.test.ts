import * as v from 'valibot';
import {buildRecord} from '../../test/builders/sessions';
import {appendRecords, EMPTY_STATS} from './stats';
import {StatsSchema} from './statsSchema';

describe('StatsSchema', () => {
  const populatedStats = appendRecords(EMPTY_STATS, [
    buildRecord([{pointsEarned: 160}], {mode: 'timeAttack', level: 'both'}),
    buildRecord(
      [
        {
          isCorrect: false,
          confusions: [{submitted: '売掛金', expected: '現金'}],
        },
      ],
      {mode: 'mockExam'},
    ),
  ]);

  it.each([
    ['empty', EMPTY_STATS],
    ['populated', populatedStats],
  ])('keeps %s stats unchanged through JSON', (_name, stats) => {
    expect(v.parse(StatsSchema, JSON.parse(JSON.stringify(stats)))).toEqual(
      stats,
    );
  });

  it.each([
    {totals: {attempts: -1, correct: 0}},
    {reviewCards: null},
    {topics: {cash: {attempts: 1, correct: 0, weakness: null}}},
    {days: {'2027-02-30': {attempts: 1, sessionIndexes: [0]}}},
    {personalBests: {1: populatedStats.personalBests.both}},
  ])('rejects %j', overrides => {
    expect(v.is(StatsSchema, {...populatedStats, ...overrides})).toBe(false);
  });
});
