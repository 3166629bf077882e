import {fsrs, Rating} from 'ts-fsrs';
import {addLocalDays, countDaysBetween} from './localDate';
import type {Attempt} from './session';
import type {ReviewCard} from './statsSchema';

// Fuzz stays off, so that a rebuild from the attempts gives the same schedule.
const scheduler = fsrs({enable_short_term: false, enable_fuzz: false});

/** Only the first attempt of each local day counts, and a timeout never does. */
export function scheduleReview(
  card: ReviewCard | undefined,
  attempt: Pick<Attempt, 'isCorrect' | 'timedOut' | 'localDate'>,
): ReviewCard | undefined {
  const {isCorrect, timedOut, localDate} = attempt;
  if (timedOut || card?.lastReviewDate === localDate) {
    return card;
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
