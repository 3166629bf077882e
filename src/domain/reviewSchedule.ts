import {fsrs, Rating} from 'ts-fsrs';
import {addLocalDays, countDaysBetween} from './localDate';
import type {Attempt} from './session';
import type {ReviewCard} from './statsSchema';

// Fuzz stays off, so that a rebuild from the attempts gives the same schedule.
const scheduler = fsrs({enable_short_term: false, enable_fuzz: false});

/**
 * Only the first attempt of each local day changes the memory state, but any
 * miss is due the next day. A timeout changes nothing.
 */
export function scheduleReview(
  card: ReviewCard | undefined,
  attempt: Pick<Attempt, 'isCorrect' | 'timedOut' | 'localDate'>,
): ReviewCard | undefined {
  const {isCorrect, timedOut, localDate} = attempt;
  if (timedOut) {
    return card;
  }
  if (card?.lastReviewDate === localDate) {
    return isCorrect ? card : {...card, dueDate: addLocalDays(localDate, 1)};
  }
  // The date moves backwards after a change of time zone or of the clock.
  const elapsedDays = card
    ? Math.max(0, countDaysBetween(card.lastReviewDate, localDate))
    : 0;
  const {stability, difficulty} = scheduler.next_state(
    card ?? null,
    elapsedDays,
    isCorrect ? Rating.Good : Rating.Again,
  );
  const intervalDays = isCorrect
    ? scheduler.next_interval(stability, elapsedDays)
    : 1;
  return {
    stability,
    difficulty,
    firstReviewDate: card?.firstReviewDate ?? localDate,
    lastReviewDate: localDate,
    dueDate: addLocalDays(localDate, intervalDays),
  };
}
