import {parenthesizeExpression, type Expression} from '../domain/calculator';
import {groupDigits} from '../domain/variants';

/** Shown for a figure that does not exist yet. */
export const NO_VALUE = '—';

export function formatNumber(value: number | undefined): string {
  return value === undefined ? NO_VALUE : groupDigits(value);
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
export function formatDuration(durationSeconds: number): string {
  const totalSeconds = Math.round(durationSeconds);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

export function formatExpression(expression: Expression): string {
  return parenthesizeExpression(expression || '0').replace(/\d+/g, digits =>
    groupDigits(Number(digits)),
  );
}
