import {
  calculateUnseenQuota,
  getUpcomingExamDate,
  resolveEdition,
} from './examDate';

describe('getUpcomingExamDate on 2027-02-28', () => {
  it.each([
    [null, null],
    ['2027-02-27', null],
    ['2027-02-28', '2027-02-28'],
    ['2027-06-13', '2027-06-13'],
  ])('maps %s to %s', (examDate, expected) => {
    expect(getUpcomingExamDate({examDate}, '2027-02-28')).toBe(expected);
  });
});

describe('resolveEdition', () => {
  it.each([
    ['auto', null, '2027-03-31', '2022'],
    ['auto', null, '2027-04-01', '2027'],
    ['auto', '2027-03-31', '2027-01-10', '2022'],
    ['auto', '2027-04-01', '2027-01-10', '2027'],
    ['auto', '2027-02-28', '2027-04-01', '2027'],
    ['2022', '2027-06-13', '2027-05-01', '2022'],
    ['2027', '2027-02-28', '2027-01-10', '2027'],
  ] as const)(
    'resolves %s with exam date %s on %s to %s',
    (edition, examDate, today, expected) => {
      expect(resolveEdition({edition, examDate}, today)).toBe(expected);
    },
  );
});

describe('calculateUnseenQuota for an exam on 2027-01-31', () => {
  it.each([
    [80, '2027-01-01', 4],
    [80, '2027-01-14', 8],
    [81, '2027-01-14', 9],
    [5, '2027-01-23', 5],
    [80, '2026-01-31', 1],
    [0, '2027-01-01', 0],
  ])(
    'covers %i questions from %s a week early at %i a day',
    (unseenCount, today, quota) => {
      expect(calculateUnseenQuota(unseenCount, today, '2027-01-31')).toBe(
        quota,
      );
    },
  );

  it.each([
    ['2027-01-24', 2],
    ['2027-01-30', 14],
    ['2027-01-31', 14],
  ])(
    'covers 14 questions from %s, in the final week, at %i a day',
    (today, quota) => {
      expect(calculateUnseenQuota(14, today, '2027-01-31')).toBe(quota);
    },
  );
});
