import {EDITIONS, type Edition} from '../../src/domain/content';
import {isInEdition} from '../editions';
import type {GeneratedQuestion} from '../generateVariants';
import {TOPICS} from '../tables';

export type BankRule = (
  questions: readonly GeneratedQuestion[],
) => {itemId: string; reason: string}[];

const LEVEL_QUESTION_COUNTS = [
  {level: 3, expectedCount: 80},
  {level: 2, expectedCount: 46},
];
const MAX_POSITION_PERCENT = 40;

/** An even number of cards has two middle cards; each is a strategy of its own. */
const CARD_POSITIONS: Readonly<Record<string, (lastIndex: number) => number>> =
  {
    smallest: () => 0,
    'lower middle': lastIndex => Math.floor(lastIndex / 2),
    'upper middle': lastIndex => Math.ceil(lastIndex / 2),
    largest: lastIndex => lastIndex,
  };

function filterByEdition(
  questions: readonly GeneratedQuestion[],
  edition: Edition,
): GeneratedQuestion[] {
  return questions.filter(({template}) => isInEdition(template, edition));
}

/** How often each position holds the answer, over two-line variants with four or more amount cards. */
export function calculatePositionShares(
  questions: readonly GeneratedQuestion[],
): {position: string; percent: number}[] {
  const samples = questions
    .flatMap(({variants}) => variants.map(variant => variant.question))
    .filter(
      ({correctLines, amountChoices}) =>
        correctLines.length === 2 && amountChoices.length >= 4,
    );
  return Object.entries(CARD_POSITIONS).map(([position, getIndex]) => {
    const hitCount = samples.filter(
      ({correctLines, amountChoices}) =>
        amountChoices[getIndex(amountChoices.length - 1)] ===
        correctLines[0]?.amount,
    ).length;
    return {position, percent: (100 * hitCount) / Math.max(samples.length, 1)};
  });
}

export const checkUniqueIds: BankRule = questions =>
  questions
    .map(({base}) => base.id)
    .filter((id, index, ids) => ids.indexOf(id) < index)
    .map(itemId => ({itemId, reason: 'the id is used more than once'}));

export const checkUniqueTexts: BankRule = questions => {
  const idsByPattern = new Map<string, string>();
  return questions.flatMap(({template: {id, text}}) => {
    const pattern = text.replace(/\{\w+\}|\d+/g, '#');
    const earlierId = idsByPattern.get(pattern);
    idsByPattern.set(pattern, id);
    return earlierId
      ? [{itemId: id, reason: `text has the same pattern as ${earlierId}`}]
      : [];
  });
};

export const checkReplacements: BankRule = questions => {
  const removedLevels = new Map(
    questions
      .filter(({template}) => template.isRemovedIn2027)
      .map(({base}) => [base.id, base.level]),
  );
  return questions.flatMap(({template: {replaces}, base}) => {
    if (!replaces) {
      return [];
    }
    const removedLevel = removedLevels.get(replaces);
    removedLevels.delete(replaces);
    const reason = `replaces ${replaces}, which must be a Level ${base.level} question with isRemovedIn2027 and no other replacement`;
    return removedLevel === base.level ? [] : [{itemId: base.id, reason}];
  });
};

export const checkAnswerPositions: BankRule = questions =>
  EDITIONS.flatMap(edition =>
    calculatePositionShares(filterByEdition(questions, edition))
      .filter(({percent}) => percent > MAX_POSITION_PERCENT)
      .map(({position, percent}) => ({
        itemId: `edition ${edition}`,
        reason: `the ${position} card is right in ${percent.toFixed(1)}% of two-line variants; the limit is ${MAX_POSITION_PERCENT}%`,
      })),
  );

export const checkQuestionCounts: BankRule = questions => {
  const topicCounts = TOPICS.map(({id, questionCount}) => ({
    itemId: id,
    expectedCount: questionCount,
    actualCount: filterByEdition(questions, '2022').filter(
      ({base}) => base.topic === id,
    ).length,
  }));
  const levelCounts = EDITIONS.flatMap(edition =>
    LEVEL_QUESTION_COUNTS.map(({level, expectedCount}) => ({
      itemId: `edition ${edition}, Level ${level}`,
      expectedCount,
      actualCount: filterByEdition(questions, edition).filter(
        ({base}) => base.level === level,
      ).length,
    })),
  );
  return [...topicCounts, ...levelCounts]
    .filter(({expectedCount, actualCount}) => actualCount !== expectedCount)
    .map(({itemId, expectedCount, actualCount}) => ({
      itemId,
      reason: `expected ${expectedCount} questions, found ${actualCount}`,
    }));
};
