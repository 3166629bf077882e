import * as v from 'valibot';

export const CountSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

export const TextSchema = v.pipe(v.string(), v.nonEmpty());

/** Question and topic ids, such as `merchandise-cash-sale`. */
export const ContentIdSchema = v.pipe(
  v.string(),
  v.maxLength(80),
  v.regex(/^[a-z0-9]+(?:-[a-z0-9]+)*$/),
  // Ids are object keys, and this is the one inherited key that the pattern allows.
  v.notValue('constructor'),
);

export const UuidSchema = v.pipe(v.string(), v.uuid());

/** An instant as `Date.prototype.toISOString` writes it, so string order is time order. */
export const TimestampSchema = v.pipe(
  v.string(),
  v.length(24),
  v.check(text => new Date(text).toJSON() === text, 'Invalid UTC timestamp'),
);

/** A calendar date in the device's time zone, as `YYYY-MM-DD`. */
export const LocalDateSchema = v.pipe(
  v.string(),
  v.check(
    text => new Date(text).toJSON() === `${text}T00:00:00.000Z`,
    'Invalid calendar date',
  ),
  v.length(10),
);
export type LocalDate = v.InferOutput<typeof LocalDateSchema>;
