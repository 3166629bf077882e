import type {Edition} from './content';
import {countDaysBetween} from './localDate';
import type {LocalDate} from './primitives';
import type {Settings} from './settings';

const EDITION_2027_START_DATE: LocalDate = '2027-04-01';

/** Every question should have been seen this many days before the exam. */
const FINAL_REVIEW_DAY_COUNT = 7;

/** A past exam date affects nothing. */
export function getUpcomingExamDate(
  {examDate}: Pick<Settings, 'examDate'>,
  today: LocalDate,
): LocalDate | null {
  return examDate !== null && examDate >= today ? examDate : null;
}

export function resolveEdition(
  settings: Pick<Settings, 'edition' | 'examDate'>,
  today: LocalDate,
): Edition {
  if (settings.edition !== 'auto') {
    return settings.edition;
  }
  const date = getUpcomingExamDate(settings, today) ?? today;
  return date >= EDITION_2027_START_DATE ? '2027' : '2022';
}

/** Unseen questions per day. In the final week they spread over the days left. */
export function calculateUnseenQuota(
  unseenCount: number,
  today: LocalDate,
  examDate: LocalDate,
): number {
  const remainingDayCount = countDaysBetween(today, examDate);
  const studyDayCount =
    remainingDayCount > FINAL_REVIEW_DAY_COUNT
      ? remainingDayCount - FINAL_REVIEW_DAY_COUNT
      : Math.max(1, remainingDayCount);
  return Math.ceil(unseenCount / studyDayCount);
}
