const BASE_POINTS = 100;
const POINTS_PER_SECOND = 5;
const MAX_MULTIPLIER_TENTHS = 20;

/** The whole number that a countdown shows: 0 only at the timeout. */
export function toRemainingSeconds(remainingMs: number): number {
  return Math.max(0, Math.ceil(remainingMs / 1000));
}

export function calculateBasePoints(remainingSeconds: number): number {
  return BASE_POINTS + POINTS_PER_SECOND * remainingSeconds;
}

/** In tenths, so that rounding sees no floating-point error. */
export function calculateMultiplierTenths(combo: number): number {
  return Math.min(MAX_MULTIPLIER_TENTHS, 9 + combo);
}

/** Points for a correct Time Attack answer. `combo` includes that answer. */
export function calculatePoints(
  remainingSeconds: number,
  combo: number,
): number {
  return Math.round(
    (calculateBasePoints(remainingSeconds) * calculateMultiplierTenths(combo)) /
      10,
  );
}
