/** Resolves with `timeoutValue` when `promise` has not settled within `timeoutMs`. */
export function withTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
  timeoutValue: Value,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timerId = setTimeout(() => resolve(timeoutValue), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timerId));
  });
}
