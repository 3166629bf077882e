/** Shown for a figure that does not exist yet. */
export const NO_VALUE = '—';

/** Inserts thousands separators into every run of digits in `text`. */
export function groupDigits(text: string): string {
  return text.replace(/\B(?=(?:\d{3})+\b)/g, ',');
}

export function formatNumber(value: number | undefined): string {
  return value === undefined ? NO_VALUE : groupDigits(String(value));
}

export function formatYen(amount: number): string {
  return `¥${formatNumber(amount)}`;
}

/** `ratio` runs from 0 to 1. Only a perfect ratio shows as 100%. */
export function formatPercent(ratio: number | null): string {
  if (ratio === null) {
    return NO_VALUE;
  }
  return `${Math.min(Math.round(ratio * 100), ratio < 1 ? 99 : 100)}%`;
}

/** As `m:ss`. */
export function formatDuration(totalSeconds: number): string {
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}
