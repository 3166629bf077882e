import fc from 'fast-check';
import {
  balancedEntryArbitrary,
  entryPairArbitrary,
  lineArbitrary,
  PROPERTY_PARAMETERS,
} from '../../test/builders/arbitraries';
import {parseEntry} from '../../test/builders/entries';
import {gradeEntry} from './grading';
import type {JournalLine} from './journal';

describe.each([
  {
    correctEntry: '現金 50,000 / 売上 50,000',
    cases: [
      ['現金 50,000 / 売上 50,000', 'none'],
      ['現金 20,000, 現金 30,000 / 売上 50,000', 'none'],
      ['売上 50,000 / 現金 50,000', 'reversed'],
      ['現金 5,000 / 売上 5,000', 'wrongAmount'],
      ['現金 5,000 / 売上 50,000', 'incomplete'],
      ['売掛金 50,000 / 売上 50,000', 'wrongAccount'],
      ['仕入 50,000 / 買掛金 50,000', 'wrongAccount'],
      ['売掛金 50,000 / 現金 50,000', 'partialReversal'],
      ['現金 50,000 / 現金 50,000', 'partialReversal'],
      ['売掛金 5,000 / 売上 5,000', 'incomplete'],
      ['売上 5,000 / 現金 5,000', 'incomplete'],
      ['現金 50,000, 発送費 500 / 売上 50,000, 未払金 500', 'incomplete'],
      ['現金 50,000 /', 'incomplete'],
      ['', 'incomplete'],
    ],
  },
  {
    correctEntry: '旅費交通費 1,500, 消耗品費 800 / 小口現金 2,300',
    cases: [
      ['消耗品費 800, 旅費交通費 1,500 / 小口現金 2,300', 'none'],
      ['旅費交通費 2,300 / 小口現金 2,300', 'incomplete'],
      // Too few distinct lines takes precedence over a line on the wrong side.
      ['小口現金 2,300 / 消耗品費 1,500, 消耗品費 800', 'incomplete'],
      // So does an unbalanced entry.
      ['旅費交通費 1,500 / 消耗品費 800, 小口現金 2,300', 'incomplete'],
      ['小口現金 2,300 / 旅費交通費 1,500, 雑費 800', 'partialReversal'],
    ],
  },
  {
    correctEntry: '仕入 100,000 / 現金 30,000, 買掛金 70,000',
    cases: [
      ['仕入 100,000 / 現金 70,000, 買掛金 30,000', 'wrongAmount'],
      ['仕入 100,000 / 現金 30,000, 未払金 70,000', 'wrongAccount'],
    ],
  },
  {
    correctEntry: '仕入 40,000, 繰越商品 55,000 / 繰越商品 40,000, 仕入 55,000',
    cases: [
      ['繰越商品 15,000 / 仕入 15,000', 'incomplete'],
      [
        '繰越商品 40,000, 仕入 55,000 / 仕入 40,000, 繰越商品 55,000',
        'reversed',
      ],
    ],
  },
  {
    // A line that is expected on both sides is never on the wrong side.
    correctEntry: '通信費 900, 小口現金 900 / 小口現金 900, 当座預金 900',
    cases: [
      ['雑費 900, 小口現金 900 / 小口現金 900, 当座預金 900', 'wrongAccount'],
    ],
  },
])('gradeEntry against $correctEntry', ({correctEntry, cases}) => {
  it.each(cases)('gives "%s" the category %s', (entry, mistakeCategory) => {
    expect(gradeEntry(parseEntry(entry), parseEntry(correctEntry))).toEqual({
      isCorrect: mistakeCategory === 'none',
      mistakeCategory,
    });
  });
});

describe('gradeEntry properties', () => {
  it('ignores line order', () => {
    fc.assert(
      fc.property(
        entryPairArbitrary,
        fc.gen(),
        ([submitted, expected], generateValue) => {
          const shuffleLines = (lines: JournalLine[]) =>
            generateValue(fc.shuffledSubarray<JournalLine>, lines, {
              minLength: lines.length,
            });
          expect(
            gradeEntry(shuffleLines(submitted), shuffleLines(expected)),
          ).toEqual(gradeEntry(submitted, expected));
        },
      ),
      PROPERTY_PARAMETERS,
    );
  });

  it('ignores the splitting of a line', () => {
    fc.assert(
      fc.property(
        entryPairArbitrary,
        fc.nat(),
        fc.integer({min: 1, max: 999}),
        ([submitted, expected], lineIndex, amount) => {
          const splitLine = (lines: JournalLine[]) =>
            lines.flatMap((line, index) =>
              index === lineIndex % lines.length
                ? [
                    {...line, amount},
                    {...line, amount: line.amount - amount},
                  ]
                : line,
            );
          const grade = gradeEntry(submitted, expected);
          expect(gradeEntry(splitLine(submitted), expected)).toEqual(grade);
          expect(gradeEntry(submitted, splitLine(expected))).toEqual(grade);
        },
      ),
      PROPERTY_PARAMETERS,
    );
  });

  it.each(['side', 'account', 'amount'] as const)(
    'never accepts an entry with one changed %s',
    field => {
      fc.assert(
        fc.property(
          balancedEntryArbitrary,
          fc.nat(),
          lineArbitrary,
          (expected, lineIndex, replacement) => {
            const changedIndex = lineIndex % expected.length;
            fc.pre(expected[changedIndex]![field] !== replacement[field]);
            const submitted = expected.map((line, index) =>
              index === changedIndex
                ? {...line, [field]: replacement[field]}
                : line,
            );
            expect(gradeEntry(expected, expected).isCorrect).toBe(true);
            expect(gradeEntry(submitted, expected).isCorrect).toBe(false);
          },
        ),
        PROPERTY_PARAMETERS,
      );
    },
  );
});
