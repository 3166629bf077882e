import * as v from 'valibot';
import {parseBoard, parseEntry} from '../../test/builders/entries';
import {
  buildQuestion,
  buildQuestions,
  CORRECT_ENTRY,
  listIds,
  REVERSED_ENTRY,
} from '../../test/builders/questions';
import {buildEngineContext, buildRun, setDraft} from '../../test/builders/runs';
import {AttemptSchema, type SessionRun} from './session';
import {addElapsedTime, getRemainingMs, submitDrafts} from './sessionEngine';

const questions = buildQuestions(15);
const context = buildEngineContext(questions);

function answerQuestion(run: SessionRun, draft: string, elapsedMs = 8_400) {
  return submitDrafts(addElapsedTime(setDraft(run, draft), elapsedMs), context);
}

describe('createRun', () => {
  const run = buildRun(questions);

  it('keeps every planned question in order, also more than 10', () => {
    expect(run.items.map(item => item.questionId)).toEqual(listIds(questions));
    expect(run).toMatchObject({
      position: 0,
      attempts: [],
      session: {state: 'active', endedAt: null, totalCount: 0},
    });
  });

  it('shuffles the account cards of each question', () => {
    const orders = run.items.map(item => item.accountOrder);
    for (const order of orders) {
      expect([...order].sort()).toEqual(buildQuestion().accountChoices.sort());
    }
    expect(new Set(orders.map(String)).size).toBeGreaterThan(10);
  });

  it.each([
    ['standard', false, false],
    ['standard', true, true],
    ['weakness', true, true],
    ['dailyReview', true, true],
    ['timeAttack', true, false],
    ['mockExam', false, true],
  ] as const)(
    'in %s maps prefersKeypad=%s to %s',
    (mode, prefersKeypad, expected) => {
      expect(buildRun(questions, {mode, prefersKeypad}).usesKeypad).toBe(
        expected,
      );
    },
  );
});

describe('an untimed session', () => {
  it('grades the planned variant and records what a rebuild needs', () => {
    const variant = buildQuestion({
      version: 3,
      correctLines: parseEntry('現金 700 / 売上 700'),
    });
    const run = buildRun([], {
      variants: [{question: variant, variantIndex: 7}],
    });
    const now = new Date('2027-01-10T23:59:59');
    const {attempts} = submitDrafts(
      addElapsedTime(setDraft(run, '売掛金 700 / 売上 700'), 8_400.7),
      {
        ...context,
        now,
        getVariant: (_id, index) => (index === 7 ? variant : buildQuestion()),
      },
    );
    expect(v.parse(v.array(AttemptSchema), attempts)).toEqual([
      {
        id: expect.any(String),
        sessionId: run.session.id,
        questionId: 'cash-sale',
        questionVersion: 3,
        variantIndex: 7,
        topicId: 'merchandise',
        userLines: parseEntry('売掛金 700 / 売上 700'),
        isCorrect: false,
        mistakeCategory: 'wrongAccount',
        confusions: [{submitted: '売掛金', expected: '現金'}],
        timeTakenMs: 8_400,
        timedOut: false,
        pointsEarned: 0,
        answeredAt: now.toISOString(),
        localDate: '2027-01-10',
      },
    ]);
  });

  it('leaves half-filled lines out of the grade', () => {
    const run = answerQuestion(
      buildRun(questions),
      '現金 50,000, 仕入 _ / 売上 50,000, _ 5,000',
    );
    expect(run.attempts).toMatchObject([
      {isCorrect: true, userLines: parseEntry(CORRECT_ENTRY)},
    ]);
  });

  it('never times out and awards no points', () => {
    const run = answerQuestion(buildRun(questions), CORRECT_ENTRY, 3_600_000);
    expect(run.attempts).toMatchObject([
      {timedOut: false, pointsEarned: 0, timeTakenMs: 3_600_000},
    ]);
  });

  it('advances to an empty board, and completes with the last answer', () => {
    const run = answerQuestion(buildRun(questions.slice(0, 2)), CORRECT_ENTRY);
    expect(run).toMatchObject({position: 1, session: {state: 'active'}});
    expect(run.items[1]!.draft).toEqual(parseBoard(''));
    expect(answerQuestion(run, REVERSED_ENTRY).session).toMatchObject({
      state: 'completed',
      endedAt: context.now.toISOString(),
      correctCount: 1,
      totalCount: 2,
    });
  });

  it('records no attempt once it is completed', () => {
    const run = answerQuestion(buildRun(questions.slice(0, 1)), CORRECT_ENTRY);
    expect(submitDrafts(run, context)).toEqual(run);
  });
});

describe('Time Attack', () => {
  const initialRun = buildRun(questions, {mode: 'timeAttack'});

  function answerQuestions(answers: [string, number?][]) {
    return answers.reduce(
      (run, [draft, elapsedMs]) => answerQuestion(run, draft, elapsedMs),
      initialRun,
    );
  }

  it('gives each question its own 20 seconds', () => {
    expect(getRemainingMs(initialRun)).toBe(20_000);
    expect(getRemainingMs(addElapsedTime(initialRun, 8_400))).toBe(11_600);
    expect(getRemainingMs(answerQuestion(initialRun, ''))).toBe(20_000);
  });

  it.each([
    [0, 200, false],
    [8_400, 160, false],
    [19_999.9, 105, false],
    [20_000, 0, true],
    [95_000, 0, true],
  ])(
    'scores a correct board after %d ms as %i',
    (elapsedMs, pointsEarned, timedOut) => {
      const run = answerQuestion(initialRun, CORRECT_ENTRY, elapsedMs);
      expect(run.attempts).toMatchObject([
        {isCorrect: true, pointsEarned, timedOut},
      ]);
    },
  );

  it.each([
    ['', 'incomplete'],
    [REVERSED_ENTRY, 'reversed'],
  ])('grades "%s" as %s at an overdue timeout', (draft, mistakeCategory) => {
    expect(answerQuestion(initialRun, draft, 25_000).attempts).toMatchObject([
      {mistakeCategory, timedOut: true, timeTakenMs: 20_000},
    ]);
  });

  it.each([
    ['a miss', REVERSED_ENTRY, 1_000],
    ['a correct timeout', CORRECT_ENTRY, 20_000],
  ])('builds a combo and resets it on %s', (_name, draft, elapsedMs) => {
    const {attempts, session} = answerQuestions([
      [CORRECT_ENTRY],
      [CORRECT_ENTRY],
      [CORRECT_ENTRY],
      [draft, elapsedMs],
      [CORRECT_ENTRY],
    ]);
    expect(attempts.map(attempt => attempt.pointsEarned)).toEqual([
      160, 176, 192, 0, 160,
    ]);
    expect(session).toMatchObject({score: 688, maxCombo: 3});
  });

  it('has a maximum score of 4,900', () => {
    // 200 × (1.0 + 1.1 + … + 1.9) + 5 × 400.
    expect(
      answerQuestions(Array(15).fill([CORRECT_ENTRY, 0])).session,
    ).toMatchObject({state: 'completed', score: 4_900, maxCombo: 15});
  });
});
