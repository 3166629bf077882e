import {
  buildQuestions,
  CORRECT_ENTRY,
  REVERSED_ENTRY,
} from '../../test/builders/questions';
import {buildRandomSource, listSeeds} from '../../test/builders/random';
import {buildEngineContext, buildRun, setDraft} from '../../test/builders/runs';
import {buildSelectionContext} from '../../test/builders/sessions';
import type {LevelFilter} from './content';
import {getMaxExamScore, getPassingScore} from './mockExam';
import {MODE_RULES} from './modes';
import {addElapsedTime, getRemainingMs, submitDrafts} from './sessionEngine';

// Topic 0 has half of the questions, so a uniform draw would overrepresent it.
const questions = buildQuestions(72, index => ({
  topic: `topic-${index < 36 ? 0 : 1 + (index % 9)}`,
}));
const context = buildEngineContext(questions);

/** Fills one question per element of `drafts`, in 10 seconds each. */
function fillExam(drafts: string[], level: LevelFilter = '3') {
  return drafts.reduce(
    (run, draft, position) =>
      addElapsedTime(setDraft({...run, position}, draft), 10_000),
    buildRun(questions.slice(0, drafts.length), {mode: 'mockExam', level}),
  );
}

describe.each([
  {level: '3', size: 15, minutes: 15, maxScore: 45, passingScore: 32},
  {level: '2', size: 5, minutes: 10, maxScore: 20, passingScore: 14},
] as const)(
  'the Level $level mock exam',
  ({level, size, minutes, maxScore, passingScore}) => {
    it(`passes at ${passingScore} of ${maxScore}`, () => {
      expect(getMaxExamScore(level)).toBe(maxScore);
      expect(getPassingScore(level)).toBe(passingScore);
    });

    it(`spreads ${size} questions evenly over 10 topics`, () => {
      const {selectQuestions, getQuestionLimit} = MODE_RULES.mockExam;
      for (const seed of listSeeds(20)) {
        const topics = selectQuestions(
          buildSelectionContext({questions}),
          getQuestionLimit(level),
          buildRandomSource(seed),
        ).map(question => question.topic);
        const topicSizes = topics.map(
          topic => topics.filter(other => other === topic).length,
        );
        expect(topics).toHaveLength(size);
        expect(new Set(topics).size).toBe(Math.min(size, 10));
        expect(Math.max(...topicSizes)).toBe(Math.ceil(size / 10));
      }
    });

    it(`shares ${minutes} minutes among its questions`, () => {
      const run = fillExam(['', '', ''], level);
      expect(getRemainingMs(run)).toBe(minutes * 60_000 - 30_000);
    });

    it('grades nothing until the end, and then every draft', () => {
      const run = fillExam(Array(size).fill(CORRECT_ENTRY), level);
      expect(run.attempts).toEqual([]);
      expect(submitDrafts(run, context).session).toMatchObject({
        state: 'completed',
        score: maxScore,
        correctCount: size,
        totalCount: size,
      });
    });
  },
);

describe('a partly answered mock exam', () => {
  const run = fillExam([CORRECT_ENTRY, REVERSED_ENTRY, '', '現金 50,000 /']);

  it('grades a blank as incomplete, without a timeout, on submission', () => {
    const {session, attempts} = submitDrafts({...run, position: 1}, context);
    expect(session).toMatchObject({state: 'completed', score: 3});
    expect(attempts).toMatchObject([
      {mistakeCategory: 'none', pointsEarned: 3, timedOut: false},
      {mistakeCategory: 'reversed', pointsEarned: 0, timedOut: false},
      {mistakeCategory: 'incomplete', userLines: [], timedOut: false},
      {mistakeCategory: 'incomplete', pointsEarned: 0, timedOut: false},
    ]);
  });

  it('keeps its points at the time limit, and marks only unanswered questions', () => {
    const {session, attempts} = submitDrafts(
      addElapsedTime(run, 3_600_000),
      context,
    );
    expect(session).toMatchObject({state: 'completed', score: 3});
    expect(attempts).toMatchObject([
      {timedOut: false, timeTakenMs: 10_000},
      {timedOut: false, timeTakenMs: 10_000},
      {timedOut: true, timeTakenMs: 10_000},
      {timedOut: true, timeTakenMs: 870_000},
    ]);
  });

  it('adds the time and the new draft of a second visit to that question', () => {
    const revisedRun = addElapsedTime(
      setDraft({...run, position: 1}, CORRECT_ENTRY),
      4_000,
    );
    const {session, attempts} = submitDrafts(revisedRun, context);
    expect(attempts[1]).toMatchObject({isCorrect: true, timeTakenMs: 14_000});
    expect(session.score).toBe(6);
  });

  it('is graded once when submission and the time limit coincide', () => {
    const completedRun = submitDrafts(run, context);
    expect(submitDrafts(completedRun, context)).toEqual(completedRun);
  });
});
