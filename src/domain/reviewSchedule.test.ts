import {createEmptyCard, fsrs, Rating} from 'ts-fsrs';
import {countDaysBetween} from './localDate';
import {scheduleReview} from './reviewSchedule';
import type {ReviewCard} from './statsSchema';

function reviewCard(
  card: ReviewCard | undefined,
  localDate: string,
  isCorrect: boolean,
) {
  return scheduleReview(card, {localDate, isCorrect, timedOut: false})!;
}

describe('scheduleReview', () => {
  it('lengthens the interval with each correct review', () => {
    let card = reviewCard(undefined, '2027-01-10', true);
    let previousIntervalDays = 1;
    for (let reviewCount = 0; reviewCount < 5; reviewCount++) {
      const intervalDays = countDaysBetween(card.lastReviewDate, card.dueDate);
      expect(intervalDays).toBeGreaterThan(previousIntervalDays);
      previousIntervalDays = intervalDays;
      card = reviewCard(card, card.dueDate, true);
    }
    expect(card.firstReviewDate).toBe('2027-01-10');
  });

  it('makes a miss due the next day, whatever the stability', () => {
    const stableCard = {
      ...reviewCard(undefined, '2026-01-10', true),
      stability: 900,
    };
    expect(reviewCard(undefined, '2027-01-31', false).dueDate).toBe(
      '2027-02-01',
    );
    expect(reviewCard(stableCard, '2027-01-31', false).dueDate).toBe(
      '2027-02-01',
    );
  });

  it.each([true, false])(
    'keeps the memory state, and is due the next day, when the opposite result follows isCorrect=%s',
    isCorrect => {
      const card = reviewCard(undefined, '2027-01-10', isCorrect);
      expect(reviewCard(card, '2027-01-10', !isCorrect)).toEqual({
        ...card,
        dueDate: '2027-01-11',
      });
    },
  );

  it.each([true, false])('ignores a timeout with isCorrect=%s', isCorrect => {
    const card = reviewCard(undefined, '2027-01-10', true);
    const attempt = {localDate: '2027-01-15', isCorrect, timedOut: true};
    expect(scheduleReview(undefined, attempt)).toBeUndefined();
    expect(scheduleReview(card, attempt)).toEqual(card);
  });

  it('accepts a local date before the last review', () => {
    const card = reviewCard(undefined, '2027-01-10', true);
    expect(reviewCard(card, '2027-01-09', false).dueDate).toBe('2027-01-10');
  });

  it('reaches the memory state that the card API of ts-fsrs does', () => {
    const referenceScheduler = fsrs({enable_short_term: false});
    let referenceCard = createEmptyCard(new Date('2027-01-10'));
    let card: ReviewCard | undefined;
    for (const [date, isCorrect] of [
      ['2027-01-10', false],
      ['2027-01-11', true],
      ['2027-01-14', true],
      ['2027-02-20', false],
      ['2027-02-23', true],
    ] as const) {
      const rating = isCorrect ? Rating.Good : Rating.Again;
      referenceCard = referenceScheduler.next(
        referenceCard,
        new Date(date),
        rating,
      ).card;
      card = reviewCard(card, date, isCorrect);
      expect(card.stability).toBeCloseTo(referenceCard.stability, 6);
      expect(card.difficulty).toBeCloseTo(referenceCard.difficulty, 6);
    }
  });
});
