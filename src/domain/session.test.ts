import * as v from 'valibot';
import {buildQuestions} from '../../test/builders/questions';
import {buildRun, setDraft} from '../../test/builders/runs';
import {buildAttempt, buildRecord} from '../../test/builders/sessions';
import {
  abandonSession,
  ActiveSessionSchema,
  AttemptSchema,
  countCombo,
  summarizeAttempts,
} from './session';

describe('session totals', () => {
  const {attempts} = buildRecord([
    {pointsEarned: 150},
    {pointsEarned: 176},
    {timedOut: true},
    {pointsEarned: 105},
    {isCorrect: false},
  ]);

  it('resets the combo on a miss and on a correct timeout', () => {
    expect(
      [0, 1, 2, 3, 4, 5].map(count => countCombo(attempts.slice(0, count))),
    ).toEqual([0, 1, 2, 0, 1, 0]);
  });

  it('counts a correct timeout as correct', () => {
    expect(summarizeAttempts(attempts)).toEqual({
      score: 431,
      maxCombo: 2,
      correctCount: 4,
      totalCount: 5,
    });
  });
});

describe('abandonSession', () => {
  it('keeps the totals and ends at the last answer', () => {
    const answeredAt = '2027-01-10T04:00:00.000Z';
    const record = buildRecord([{}, {isCorrect: false, answeredAt}], {
      state: 'active',
    });
    expect(abandonSession(record)).toEqual({
      ...record.session,
      state: 'abandoned',
      endedAt: answeredAt,
    });
  });

  it('ends at the start without an answer', () => {
    const record = buildRecord([], {state: 'active'});
    expect(abandonSession(record).endedAt).toBe(record.session.startedAt);
  });
});

describe('AttemptSchema', () => {
  it.each(['questionVersion', 'variantIndex', 'topicId', 'localDate'])(
    'requires %s',
    field => {
      const attempt = buildAttempt();
      expect(v.is(AttemptSchema, attempt)).toBe(true);
      expect(v.is(AttemptSchema, {...attempt, [field]: undefined})).toBe(false);
    },
  );
});

describe('ActiveSessionSchema', () => {
  const run = setDraft(buildRun(buildQuestions(2)), '現金 _ / _ _, 売上 500');

  it('keeps everything but the attempts through JSON', () => {
    expect(
      v.parse(ActiveSessionSchema, JSON.parse(JSON.stringify(run))),
    ).toEqual({...run, attempts: undefined});
  });

  it.each([{position: 2}, {position: -1}, {items: []}])(
    'rejects %j',
    overrides => {
      expect(v.is(ActiveSessionSchema, {...run, ...overrides})).toBe(false);
    },
  );
});
