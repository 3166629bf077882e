import {buildQuestions, listIds} from '../../test/builders/questions';
import {buildRandomSource} from '../../test/builders/random';
import {buildSelectionContext, buildStats} from '../../test/builders/sessions';
import {MODE_RULES, type ModeRules} from './modes';
import type {SelectionContext} from './selection';
import {MODES, type Mode} from './session';

function selectForMode(mode: Mode, context: Partial<SelectionContext>) {
  const {selectQuestions, getQuestionLimit} = MODE_RULES[mode];
  return selectQuestions(
    buildSelectionContext(context),
    getQuestionLimit('3'),
    buildRandomSource(),
  );
}

function buildMissedStats(questionIds: string[]) {
  return buildStats(
    questionIds.map(questionId => ({
      questionId,
      isCorrect: false,
      localDate: '2027-01-01',
    })),
  );
}

describe('MODE_RULES', () => {
  const questions = buildQuestions(40, index =>
    index < 15 ? {} : {transactionText: 'あ'.repeat(101)},
  );

  it.each([
    ['standard', 10],
    ['timeAttack', 15],
    ['weakness', 10],
    ['single', 1],
    ['mockExam', 15],
    ['dailyReview', 20],
  ] as const)('gives %s %i questions', (mode, questionCount) => {
    const stats = buildMissedStats(listIds(questions));
    expect(selectForMode(mode, {questions, stats})).toHaveLength(questionCount);
  });

  it('gives Time Attack the short questions', () => {
    expect(new Set(selectForMode('timeAttack', {questions}))).toEqual(
      new Set(questions.slice(0, 15)),
    );
  });

  it('gives Weakness Review the missed questions', () => {
    const missedIds = ['question-11', 'question-22', 'question-33'];
    const stats = buildMissedStats(missedIds);
    expect(
      listIds(selectForMode('weakness', {questions, stats})).sort(),
    ).toEqual(missedIds);
  });

  it.each<[string, Mode[], (rules: ModeRules) => boolean]>([
    [
      'sets a time limit',
      ['timeAttack', 'mockExam'],
      rules => rules.timeLimit !== null,
    ],
    ['refuses to resume', ['timeAttack'], rules => !rules.isResumable],
    ['defers feedback', ['mockExam'], rules => rules.feedback === 'atEnd'],
    ['requires one level', ['mockExam'], rules => !rules.allowsBothLevels],
    [
      'refuses a repeated account',
      ['mockExam'],
      rules => !rules.allowsRepeatedAccount,
    ],
    [
      'omits the topic filter',
      ['mockExam', 'dailyReview'],
      rules => !rules.hasTopicFilter,
    ],
  ])('%s only in %j', (_name, modes, matchesRules) => {
    expect(MODES.filter(mode => matchesRules(MODE_RULES[mode]))).toEqual(modes);
  });
});
