import {
  LEVEL_FILTERS,
  matchesLevel,
  type Level,
  type LevelFilter,
  type Question,
  type Topic,
} from './content';
import {filterQuestions} from './selection';
import type {ConfusedPair, Stats, TopicStat} from './statsSchema';

const MAX_CONFUSED_PAIR_COUNT = 5;
const EMPTY_TOPIC_STAT: TopicStat = {attempts: 0, correct: 0, weakness: 0};

export interface RankedTopic extends TopicStat {
  readonly topic: Topic;
}

interface RankedPair extends ConfusedPair {
  /** The questions that test the pair. Never empty. */
  readonly questions: readonly Question[];
}

/** Weakest first. Ties go to the topic with more attempts, then to syllabus order. */
export function rankTopics(
  topics: readonly Topic[],
  stats: Stats,
): RankedTopic[] {
  return topics
    .map(topic => ({topic, ...(stats.topics[topic.id] ?? EMPTY_TOPIC_STAT)}))
    .sort(
      (first, second) =>
        second.weakness - first.weakness || second.attempts - first.attempts,
    );
}

/** Both accounts are among the cards, and the answer uses at least one. */
function testsPair(question: Question, {accounts}: ConfusedPair): boolean {
  return (
    accounts.every(account => question.accountChoices.includes(account)) &&
    question.correctLines.some(({account}) => accounts.includes(account))
  );
}

/**
 * The most confused pairs that `editionQuestions` test. A pair takes questions
 * outside `preferredLevel` only when that level has none.
 */
export function rankConfusedPairs(
  editionQuestions: readonly Question[],
  stats: Stats,
  preferredLevel: LevelFilter,
): RankedPair[] {
  const pairs = Object.values(stats.confusedPairs).sort(
    (first, second) => second.count - first.count,
  );
  const rankedPairs: RankedPair[] = [];
  for (const pair of pairs) {
    const matches = editionQuestions.filter(question =>
      testsPair(question, pair),
    );
    const levelMatches = filterQuestions(matches, preferredLevel);
    const questions = levelMatches.length > 0 ? levelMatches : matches;
    if (questions.length > 0) {
      rankedPairs.push({...pair, questions});
    }
    if (rankedPairs.length === MAX_CONFUSED_PAIR_COUNT) {
      break;
    }
  }
  return rankedPairs;
}

/** The narrowest filter that accepts all of `items`. */
export function getCommonLevel(items: readonly {level: Level}[]): LevelFilter {
  return (
    LEVEL_FILTERS.find(filter =>
      items.every(({level}) => matchesLevel(level, filter)),
    ) ?? 'both'
  );
}
