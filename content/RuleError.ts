export class RuleError extends Error {
  /** `itemId` is a question id, or a topic id or an edition for a bank-wide rule. */
  constructor(itemId: string, rule: string, reason: string) {
    super(`${itemId} [${rule}] ${reason}`);
    this.name = 'RuleError';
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
