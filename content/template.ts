/** The names of the numeric parameters and derived values. */
type AmountName<Values> = {
  [Name in keyof Values & string]: Values[Name] extends number ? Name : never;
}[keyof Values & string];

/** Each side maps an account title to the name of its amount. */
export interface EntryTemplate<Name extends string = string> {
  readonly debit: Readonly<Record<string, Name>>;
  readonly credit: Readonly<Record<string, Name>>;
}

interface WrongEntryTemplate<Name extends string> extends EntryTemplate<Name> {
  /**
   * Names the error. Each account and amount that the answer lacks becomes a
   * card with this note, unless the template gives that card its own note.
   */
  readonly note: string;
}

/** A note, or the answer's account whose pair in confusedAccounts.tsv supplies it. */
export type AccountNote = string | {readonly confusedWith: string};

/**
 * Every text may hold `{name}` placeholders for parameters and derived values.
 * Numbers get thousands separators, so `¥{price}` becomes ¥1,234,000.
 */
export interface QuestionTemplate<
  Inputs = Record<string, unknown>,
  Derived = Record<string, unknown>,
  Name extends string = string,
> {
  /** Stable, never reused, and the seed of the variants. */
  readonly id: string;
  /** Raise it when a released question's text, answer or variants change. */
  readonly version: number;
  /** The question is in the 2022 edition only. */
  readonly isRemovedIn2027?: true;
  /** The question is in the 2027 edition only, instead of the question with this id. */
  readonly replaces?: string;
  /** The candidates of each parameter. Values that vary together can be one object. */
  readonly parameters: {readonly [Key in keyof Inputs]: readonly Inputs[Key][]};
  /** The parameters of variant 0. Omitted ones are drawn. */
  readonly firstVariant?: NoInfer<Partial<Inputs>>;
  /** Computes every other value, right and wrong. Two card names must never share a value. */
  readonly deriveValues: (parameters: Inputs) => Derived;
  /** A draw is rejected, under the key's name, when a predicate returns false. */
  readonly constraints?: Readonly<
    Record<string, (values: NoInfer<Inputs & Derived>) => boolean>
  >;
  readonly text: string;
  readonly entry: EntryTemplate<Name>;
  /** Balanced entries that result from real errors. An entry of three or more lines needs two. */
  readonly wrongEntries?: readonly WrongEntryTemplate<Name>[];
  /** Accounts that learners confuse with the answer's, or the counterparty's accounts. */
  readonly accountDistractors: Readonly<Record<string, AccountNote>>;
  /** Same-topic accounts that complete the tray. Their note is their definition. */
  readonly fillerAccounts?: readonly string[];
  /** The note of each wrong amount, by the amount's name. */
  readonly amountDistractors?: Readonly<Partial<Record<Name, string>>>;
  /** One item per line. A line that does not end in `。` is a calculation. */
  readonly explanation: readonly string[];
}

/**
 * Type-checks the amount names, then erases the types so that templates fit in
 * one array. TypeScript checks the names once before it infers `Derived`, so
 * that parameter needs a default that admits any name.
 */
export function defineQuestion<Inputs, Derived = Record<string, number>>(
  template: QuestionTemplate<
    Inputs,
    Derived,
    NoInfer<AmountName<Inputs & Derived>>
  >,
): QuestionTemplate {
  return template as unknown as QuestionTemplate;
}

/** Removes binary floating-point error, such as that of `0.1 * 3`. */
export function roundFloatError(value: number): number {
  return Number(value.toPrecision(12));
}

/** The numbers from `minimum` to `maximum` inclusive. */
export function createRange(
  minimum: number,
  maximum: number,
  step = 1,
): number[] {
  const length = Math.floor(roundFloatError((maximum - minimum) / step)) + 1;
  return Array.from({length}, (_, index) =>
    roundFloatError(minimum + index * step),
  );
}
