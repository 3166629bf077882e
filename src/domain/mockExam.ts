import {SINGLE_LEVELS, type LevelFilter} from './content';
import type {Stats} from './statsSchema';

export const PASS_PERCENT = 70;

interface ExamFormat {
  readonly questionCount: number;
  readonly pointsPerQuestion: number;
  /** Study-guide pacing. The real exam times the whole paper, not 第1問. */
  readonly minutes: number;
}

const LEVEL_3_FORMAT: ExamFormat = {
  questionCount: 15,
  pointsPerQuestion: 3,
  minutes: 15,
};
const LEVEL_2_FORMAT: ExamFormat = {
  questionCount: 5,
  pointsPerQuestion: 4,
  minutes: 10,
};

export function getExamFormat(level: LevelFilter): ExamFormat {
  return level === '2' ? LEVEL_2_FORMAT : LEVEL_3_FORMAT;
}

export function getMaxExamScore(level: LevelFilter): number {
  const {questionCount, pointsPerQuestion} = getExamFormat(level);
  return questionCount * pointsPerQuestion;
}

/** The lowest whole score that reaches `PASS_PERCENT`. */
export function getPassingScore(level: LevelFilter): number {
  return Math.ceil((getMaxExamScore(level) * PASS_PERCENT) / 100);
}

/** The latest mock of `levelFilter`'s level, or of either level for `both`. */
export function findLastExamScore(
  {lastExamScores}: Stats,
  levelFilter: LevelFilter,
): {score: number; maxScore: number} | undefined {
  return (levelFilter === 'both' ? SINGLE_LEVELS : [levelFilter])
    .flatMap(level => {
      const exam = lastExamScores[level];
      return exam ? {...exam, maxScore: getMaxExamScore(level)} : [];
    })
    .sort(
      (first, second) =>
        Date.parse(second.achievedAt) - Date.parse(first.achievedAt),
    )[0];
}
