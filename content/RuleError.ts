export class RuleError extends Error {
  /** A question id; a topic id or an edition for some bank-wide rules. */
  readonly itemId: string;
  readonly rule: string;

  constructor(itemId: string, rule: string, reason: string) {
    super(`${itemId} [${rule}] ${reason}`);
    this.name = 'RuleError';
    this.itemId = itemId;
    this.rule = rule;
  }
}

/** Throws one error whose message lists all of `errors`. */
export function assertNoRuleErrors(errors: readonly RuleError[]): void {
  if (errors.length > 0) {
    const messages = errors.map(error => error.message);
    throw new Error(
      [`${errors.length} content error(s):`, ...messages].join('\n'),
    );
  }
}
