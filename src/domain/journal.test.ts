import * as v from 'valibot';
import {parseEntry} from '../../test/builders/entries';
import {
  areEntriesEqual,
  calculateTotals,
  JournalLineSchema,
  mergeLines,
} from './journal';

describe('calculateTotals', () => {
  it.each([
    ['仕入 900 / 現金 300, 買掛金 600', 900, 900, 0, true],
    ['現金 500 / 売上 800', 500, 800, 300, false],
    ['現金 800 / 売上 500', 800, 500, 300, false],
    ['現金 800 /', 800, 0, 800, false],
    ['', 0, 0, 0, false],
  ])('totals "%s"', (entry, debit, credit, difference, isBalanced) => {
    expect(calculateTotals(parseEntry(entry))).toEqual({
      debit,
      credit,
      difference,
      isBalanced,
    });
  });
});

describe('mergeLines', () => {
  it('sums lines with the same side and account without mutating them', () => {
    const entry = '現金 200, 売掛金 100, 現金 300 / 売上 600';
    const lines = parseEntry(entry);
    expect(mergeLines(lines)).toEqual(
      parseEntry('現金 500, 売掛金 100 / 売上 600'),
    );
    expect(lines).toEqual(parseEntry(entry));
  });

  it('never nets an account across sides', () => {
    const lines = parseEntry('現金 500 / 現金 200, 売上 300');
    expect(mergeLines(lines)).toEqual(lines);
  });
});

describe('areEntriesEqual', () => {
  it.each([
    ['現金 1, 仕入 2 /', '仕入 2, 現金 1 /', true],
    ['現金 1, 仕入 2 /', '現金 2, 仕入 1 /', false],
    ['現金 1, 現金 1, 仕入 2 /', '現金 1, 仕入 2, 仕入 2 /', false],
    ['現金 1 /', '/ 現金 1', false],
  ])('compares "%s" and "%s" as multisets', (first, second, expected) => {
    expect(areEntriesEqual(parseEntry(first), parseEntry(second))).toBe(
      expected,
    );
  });
});

describe('JournalLineSchema', () => {
  it.each([
    [{amount: 1}, true],
    [{amount: 999_999_999}, true],
    [{amount: 1_000_000_000}, false],
    [{amount: 0}, false],
    [{amount: -1}, false],
    [{amount: 1.5}, false],
    [{amount: '500'}, false],
    [{account: ''}, false],
    [{side: 'left'}, false],
  ])('validates %j as %s', (overrides, expected) => {
    const line = {side: 'debit', account: '現金', amount: 500, ...overrides};
    expect(v.is(JournalLineSchema, line)).toBe(expected);
  });
});
