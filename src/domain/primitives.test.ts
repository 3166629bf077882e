import * as v from 'valibot';
import {
  ContentIdSchema,
  CountSchema,
  LocalDateSchema,
  TimestampSchema,
} from './primitives';

describe.each([
  {
    name: 'CountSchema',
    schema: CountSchema,
    validValues: [0, 126],
    invalidValues: [-1, 0.5, NaN, Infinity, 2 ** 53, '1'],
  },
  {
    name: 'ContentIdSchema',
    schema: ContentIdSchema,
    validValues: ['cash', 'declining-balance-200'],
    invalidValues: [
      '',
      'Cash',
      'cash-',
      'cash sale',
      'a'.repeat(81),
      '__proto__',
      'constructor',
    ],
  },
  {
    name: 'TimestampSchema',
    schema: TimestampSchema,
    validValues: ['2027-01-10T03:00:00.000Z'],
    invalidValues: [
      '2027-01-10',
      '2027-01-10T03:00:00Z',
      '2027-01-10T12:00:00.000+09:00',
      '2027-02-30T03:00:00.000Z',
      '2027-01-10T25:00:00.000Z',
    ],
  },
  {
    name: 'LocalDateSchema',
    schema: LocalDateSchema,
    validValues: ['2027-01-10', '2028-02-29'],
    invalidValues: [
      '',
      '2027-02-29',
      '2027-13-01',
      '2027-1-10',
      '2027/01/10',
      '+012027-01-10',
    ],
  },
])('$name', ({schema, validValues, invalidValues}) => {
  it.each<unknown>(validValues)('accepts %p', value => {
    expect(v.is(schema, value)).toBe(true);
  });

  it.each<unknown>(invalidValues)('rejects %p', value => {
    expect(v.is(schema, value)).toBe(false);
  });
});
