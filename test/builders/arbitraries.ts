import fc from 'fast-check';
import {SIDES, type JournalLine} from '../../src/domain/journal';

export const PROPERTY_PARAMETERS = {seed: 20270110, numRuns: 300};

// Small domains make repeated accounts and coinciding amounts frequent.
export const accountArbitrary = fc.constantFrom(
  '現金',
  '売上',
  '仕入',
  '売掛金',
);
const amountArbitrary = fc.constantFrom(1_000, 2_000, 3_000, 5_000);

export const lineArbitrary: fc.Arbitrary<JournalLine> = fc.record({
  side: fc.constantFrom(...SIDES),
  account: accountArbitrary,
  amount: amountArbitrary,
});

export const balancedEntryArbitrary: fc.Arbitrary<JournalLine[]> = fc
  .array(fc.tuple(accountArbitrary, accountArbitrary, amountArbitrary), {
    minLength: 1,
    maxLength: 3,
  })
  .map(postings =>
    postings.flatMap(([debitAccount, creditAccount, amount]): JournalLine[] => [
      {side: 'debit', account: debitAccount, amount},
      {side: 'credit', account: creditAccount, amount},
    ]),
  );

/** `[submitted, expected]`, where `submitted` ranges from correct to unrelated. */
export const entryPairArbitrary = balancedEntryArbitrary.chain(expected =>
  fc.tuple(
    fc.oneof(
      fc.constant(expected),
      balancedEntryArbitrary,
      fc.tuple(
        ...expected.map(line =>
          fc.constantFrom(...SIDES).map(side => ({...line, side})),
        ),
      ),
      fc
        .tuple(fc.subarray(expected), fc.array(lineArbitrary, {maxLength: 2}))
        .map(lineGroups => lineGroups.flat()),
    ),
    fc.constant(expected),
  ),
);
