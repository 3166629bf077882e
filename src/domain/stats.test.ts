import fc from 'fast-check';
import {
  accountArbitrary,
  PROPERTY_PARAMETERS,
} from '../../test/builders/arbitraries';
import {buildRecord, buildStats} from '../../test/builders/sessions';
import {LEVEL_FILTERS} from './content';
import {MODES, type Session} from './session';
import {
  appendRecords,
  calculateAccuracy,
  calculateWeakness,
  countStreakDays,
  EMPTY_STATS,
  updateStats,
} from './stats';

describe('accuracy and topic weakness', () => {
  it.each([
    [0, 0, null, 0],
    [0, 1, 0, 0.1],
    [1, 4, 0.25, 0.3],
    [5, 5, 1, 0],
    [0, 10, 0, 1],
    [30, 40, 0.75, 0.25],
  ])(
    'for %i correct of %i are %s and %d',
    (correct, attempts, accuracy, weakness) => {
      expect(calculateAccuracy({attempts, correct})).toBe(accuracy);
      expect(calculateWeakness({attempts, correct})).toBeCloseTo(weakness, 12);
    },
  );
});

describe('aggregates', () => {
  it('counts per question and per topic', () => {
    const answeredAt = '2027-01-10T09:00:00.000Z';
    const stats = buildStats([
      {isCorrect: false},
      {isCorrect: true},
      {isCorrect: false},
      {questionId: 'lease-payment', topicId: 'leases'},
      {isCorrect: false, timedOut: true, answeredAt},
    ]);
    expect(stats.totals).toEqual({attempts: 5, correct: 2});
    expect(stats.questions['cash-sale']).toEqual({
      attempts: 4,
      correct: 1,
      lastResult: false,
      lastAnsweredAt: answeredAt,
      missStreak: 2,
    });
    expect(stats.topics).toEqual({
      merchandise: {attempts: 4, correct: 1, weakness: 0.3},
      leases: {attempts: 1, correct: 1, weakness: 0},
    });
  });

  it('indexes sessions by local date, and skips one without attempts', () => {
    const stats = appendRecords(EMPTY_STATS, [
      buildRecord([
        {localDate: '2027-01-10'},
        {localDate: '2027-01-10'},
        {localDate: '2027-01-11', answeredAt: '2027-01-10T15:00:00.000Z'},
      ]),
      buildRecord([], {state: 'abandoned'}),
      buildRecord([{localDate: '2027-01-11'}], {state: 'abandoned'}),
    ]);
    expect(stats.sessionCount).toBe(2);
    expect(stats.days).toEqual({
      '2027-01-10': {attempts: 2, sessionIndexes: [0]},
      '2027-01-11': {attempts: 2, sessionIndexes: [0, 1]},
    });
  });

  it('counts both directions of a confusion as one pair', () => {
    const stats = buildStats([
      {confusions: [{submitted: '未払金', expected: '買掛金'}]},
      {confusions: [{submitted: '買掛金', expected: '未払金'}]},
    ]);
    expect(Object.values(stats.confusedPairs)).toEqual([
      {accounts: ['未払金', '買掛金'], count: 2},
    ]);
  });

  it.each(MODES)('schedules a review after a miss in %s', mode => {
    const record = buildRecord([{isCorrect: false, localDate: '2027-01-10'}], {
      mode,
    });
    expect(appendRecords(EMPTY_STATS, [record]).reviewCards).toMatchObject({
      'cash-sale': {dueDate: '2027-01-11'},
    });
  });
});

describe('session scores', () => {
  function buildScoredRecord(
    pointsEarned: number,
    overrides: Partial<Session> = {},
  ) {
    return buildRecord([{pointsEarned}], {mode: 'timeAttack', ...overrides});
  }

  const stats = appendRecords(EMPTY_STATS, [buildScoredRecord(500)]);

  it('replaces the best with a higher completed score', () => {
    const record = buildScoredRecord(501);
    expect(updateStats(stats, record, 0).personalBests).toEqual({
      3: {
        score: 501,
        achievedAt: record.session.endedAt,
        sessionId: record.session.id,
      },
    });
  });

  it.each([
    ['a tie', 500, {}],
    ['a lower score', 499, {}],
    ['a first score of 0', 0, {level: '2'}],
    ['an abandoned session', 900, {state: 'abandoned'}],
    ['an active session', 900, {state: 'active'}],
    ['a mock exam', 20, {mode: 'mockExam', level: '2'}],
  ] as const)('records no best for %s', (_name, score, overrides) => {
    const record = buildScoredRecord(score, overrides);
    expect(updateStats(stats, record, 0).personalBests).toEqual(
      stats.personalBests,
    );
  });

  it('keeps a separate best for Level 3, Level 2 and Both', () => {
    const {personalBests} = appendRecords(stats, [
      buildScoredRecord(200, {level: '2'}),
      buildScoredRecord(900, {level: 'both'}),
    ]);
    expect(personalBests).toMatchObject({
      3: {score: 500},
      2: {score: 200},
      both: {score: 900},
    });
  });

  it('keeps the last completed mock exam score, even when it is lower', () => {
    const {lastExamScores} = appendRecords(stats, [
      buildScoredRecord(45, {mode: 'mockExam'}),
      buildScoredRecord(0, {mode: 'mockExam'}),
    ]);
    expect(lastExamScores).toMatchObject({3: {score: 0}});
  });
});

describe('countStreakDays', () => {
  const stats = buildStats(
    ['2027-01-28', '2027-01-30', '2027-01-31', '2027-02-01'].map(localDate => ({
      localDate,
    })),
  );

  it.each([
    ['2027-01-27', 0],
    ['2027-01-30', 1],
    ['2027-02-01', 3],
    ['2027-02-02', 3],
    ['2027-02-03', 0],
  ])('on %s returns %i', (today, dayCount) => {
    expect(countStreakDays(stats, today)).toBe(dayCount);
  });
});

describe('updateStats', () => {
  const attemptArbitrary = fc.record({
    questionId: fc.constantFrom('first', 'second', 'third'),
    topicId: fc.constantFrom('cash', 'leases'),
    localDate: fc.constantFrom('2027-01-10', '2027-01-11', '2027-02-01'),
    isCorrect: fc.boolean(),
    timedOut: fc.boolean(),
    pointsEarned: fc.nat(400),
    confusions: fc.array(
      fc.record({submitted: accountArbitrary, expected: accountArbitrary}),
      {maxLength: 2},
    ),
  });
  const recordArbitrary = fc
    .tuple(
      fc.array(attemptArbitrary, {maxLength: 5}),
      fc.record({
        mode: fc.constantFrom(...MODES),
        level: fc.constantFrom(...LEVEL_FILTERS),
        state: fc.constantFrom('completed', 'abandoned'),
      }),
    )
    .map(([attempts, session]) =>
      buildRecord(
        attempts,
        attempts.length > 0 ? session : {state: 'abandoned'},
      ),
    );

  it('equals a rebuild when applied per answer, and never mutates its input', () => {
    fc.assert(
      fc.property(fc.array(recordArbitrary, {maxLength: 5}), records => {
        let stats = EMPTY_STATS;
        for (const record of records) {
          for (let count = 1; count <= record.attempts.length; count++) {
            const partialRecord =
              count === record.attempts.length
                ? record
                : buildRecord(record.attempts.slice(0, count), {
                    ...record.session,
                    state: 'active',
                    endedAt: null,
                  });
            const previousStats = stats;
            const previousJson = JSON.stringify(stats);
            stats = updateStats(stats, partialRecord, count - 1);
            expect(JSON.stringify(previousStats)).toBe(previousJson);
          }
        }
        expect(stats).toEqual(appendRecords(EMPTY_STATS, records));
      }),
      PROPERTY_PARAMETERS,
    );
  });

  it('counts nothing twice when the session is then abandoned', () => {
    const {session, attempts} = buildRecord([{}, {}], {state: 'active'});
    const stats = updateStats(EMPTY_STATS, {session, attempts}, 0);
    const record = buildRecord(attempts, {id: session.id, state: 'abandoned'});
    expect(updateStats(stats, record, 2)).toEqual(stats);
  });
});
