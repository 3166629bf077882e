import fc from 'fast-check';
import {
  entryPairArbitrary,
  PROPERTY_PARAMETERS,
} from '../../test/builders/arbitraries';
import {parseEntry} from '../../test/builders/entries';
import {
  compareEntries,
  listConfusions,
  type Difference,
  type MarkedLine,
} from './differences';
import {gradeEntry} from './grading';
import {SIDES} from './journal';

function formatDifference(difference: Difference) {
  const accounts = [
    'account' in difference && difference.account,
    'submitted' in difference && difference.submitted.account,
    'expected' in difference && difference.expected.account,
  ].filter(Boolean);
  return `${difference.kind} ${[...new Set(accounts)].join('→')}`;
}

/** Writes each marked cell in brackets. */
function formatMarkedEntry(lines: MarkedLine[]) {
  const formatCell = (value: string | number, isMarked: boolean) =>
    isMarked ? `[${value}]` : value;
  const formatLine = (line: MarkedLine) =>
    [
      formatCell(line.account, line.isAccountMarked),
      formatCell(line.amount, line.isAmountMarked),
    ].join(' ');
  return SIDES.map(side =>
    lines
      .filter(line => line.side === side)
      .map(formatLine)
      .join(', '),
  )
    .join(' / ')
    .trim();
}

function parseMarkedEntry(text: string) {
  return parseEntry(text.replace(/[[\]]/g, ''));
}

describe('compareEntries', () => {
  it.each([
    {
      name: 'nothing for a correct entry with a split line',
      submitted: '現金 200, 現金 300 / 売上 500',
      expected: '現金 500 / 売上 500',
      differences: [],
    },
    {
      name: 'a wrong account',
      submitted: '[売掛金] 500 / 売上 500',
      expected: '[現金] 500 / 売上 500',
      differences: ['wrongAccount 売掛金→現金'],
    },
    {
      name: 'a wrong amount, in every part of a split line',
      submitted: '現金 [200], 現金 [200] / 売上 500',
      expected: '現金 [500] / 売上 500',
      differences: ['wrongAmount 現金'],
    },
    {
      name: 'both the account and the amount of one line',
      submitted: '[売掛金] [50] / 売上 500',
      expected: '[現金] [500] / 売上 500',
      differences: ['wrongAccount 売掛金→現金', 'wrongAmount 売掛金→現金'],
    },
    {
      name: 'reversed lines as wrong sides, not wrong accounts',
      submitted: '[売上] [500] / [現金] [500]',
      expected: '[現金] [500] / [売上] [500]',
      differences: ['wrongSide 現金', 'wrongSide 売上'],
    },
    {
      name: 'both the side and the amount of one line',
      submitted: '仕入 900, [現金] [30] / 買掛金 600',
      expected: '仕入 900 / [現金] [300], 買掛金 600',
      differences: ['wrongSide 現金', 'wrongAmount 現金'],
    },
    {
      name: 'a partial reversal without pairing accounts across sides',
      submitted: '[売掛金] [500] / [現金] [500]',
      expected: '[現金] [500] / [売上] [500]',
      differences: ['wrongSide 現金', 'missingLine 売上', 'extraLine 売掛金'],
    },
    {
      name: 'a missing line and the amount that includes it',
      submitted: '仕入 900 / 買掛金 [900]',
      expected: '仕入 900 / [現金] [300], 買掛金 [600]',
      differences: ['missingLine 現金', 'wrongAmount 買掛金'],
    },
    {
      name: 'every line of a blank entry as missing',
      submitted: '/',
      expected: '[現金] [500] / [売上] [500]',
      differences: ['missingLine 現金', 'missingLine 売上'],
    },
    {
      name: 'extra lines',
      submitted: '現金 500, [発送費] [20] / 売上 500, [未払金] [20]',
      expected: '現金 500 / 売上 500',
      differences: ['extraLine 発送費', 'extraLine 未払金'],
    },
    {
      name: 'wrong accounts paired by equal amounts',
      submitted: '仕入 900 / [未払金] 600, [当座預金] 300',
      expected: '仕入 900 / [現金] 300, [買掛金] 600',
      differences: ['wrongAccount 当座預金→現金', 'wrongAccount 未払金→買掛金'],
    },
    {
      name: 'a wrong account paired by the nearest amount',
      submitted: '仕入 900 / [未払金] [900]',
      expected: '仕入 900 / [現金] [20], [買掛金] [880]',
      differences: [
        'missingLine 現金',
        'wrongAccount 未払金→買掛金',
        'wrongAmount 未払金→買掛金',
      ],
    },
    {
      name: 'the line with the more distant amount as the extra one',
      submitted: '[発送費] [20], [未収入金] [480] / 売上 500',
      expected: '[売掛金] [500] / 売上 500',
      differences: [
        'wrongAccount 未収入金→売掛金',
        'wrongAmount 未収入金→売掛金',
        'extraLine 発送費',
      ],
    },
    {
      name: 'an account that was not netted',
      submitted: '[現金] [500], 支払手数料 20 / 売上 500, [現金] [20]',
      expected: '[現金] [480], 支払手数料 20 / 売上 500',
      differences: ['notNetted 現金'],
    },
    {
      name: 'an account that was not netted beside another mistake',
      submitted: '[現金] [500], [雑費] 20 / 売上 500, [現金] [20]',
      expected: '[現金] [480], [支払手数料] 20 / 売上 500',
      differences: ['notNetted 現金', 'wrongAccount 雑費→支払手数料'],
    },
    {
      name: 'an intermediate account that nets to zero',
      submitted: '[売掛金] [500], 現金 500 / 売上 500, [売掛金] [500]',
      expected: '現金 500 / 売上 500',
      differences: ['notNetted 売掛金'],
    },
    {
      name: 'one wrong account on both sides as wrong, not as unnetted',
      submitted: '[売掛金] 500 / [売掛金] 500',
      expected: '[現金] 500 / [売上] 500',
      differences: ['wrongAccount 売掛金→現金', 'wrongAccount 売掛金→売上'],
    },
    {
      name: 'accounts that must not be netted',
      submitted: '[繰越商品] [15] / [仕入] [15]',
      expected: '[仕入] [40], [繰越商品] [55] / [繰越商品] [40], [仕入] [55]',
      differences: ['wronglyNetted 繰越商品', 'wronglyNetted 仕入'],
    },
  ])('reports $name', ({submitted, expected, differences}) => {
    const comparison = compareEntries(
      parseMarkedEntry(submitted),
      parseMarkedEntry(expected),
    );
    expect({
      submitted: formatMarkedEntry(comparison.submittedLines),
      expected: formatMarkedEntry(comparison.expectedLines),
      differences: comparison.differences.map(formatDifference),
    }).toEqual({submitted, expected, differences});
  });

  it('lists no difference and marks no cell exactly when the entry is correct', () => {
    fc.assert(
      fc.property(entryPairArbitrary, ([submitted, expected]) => {
        const {isCorrect} = gradeEntry(submitted, expected);
        const {differences, submittedLines, expectedLines} = compareEntries(
          submitted,
          expected,
        );
        const hasMarkedCell = [...submittedLines, ...expectedLines].some(
          line => line.isAccountMarked || line.isAmountMarked,
        );
        expect(differences.length === 0).toBe(isCorrect);
        expect(hasMarkedCell).toBe(!isCorrect);
      }),
      PROPERTY_PARAMETERS,
    );
  });
});

describe('listConfusions', () => {
  it.each([
    ['売掛金 500 / 売上 500', [{submitted: '売掛金', expected: '現金'}]],
    ['売上 500 / 現金 500', []],
    ['現金 50 / 売上 50', []],
    ['', []],
  ])('lists only the wrong accounts of "%s"', (entry, confusions) => {
    expect(
      listConfusions(parseEntry(entry), parseEntry('現金 500 / 売上 500')),
    ).toEqual(confusions);
  });
});
