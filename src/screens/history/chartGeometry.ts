import type {Session} from '../../domain/session';
import {calculateAccuracy} from '../../domain/stats';

export const CHART_HEIGHT = 142;
export const PLOT_LEFT = 38;
const PLOT_TOP = 10;
const PLOT_HEIGHT = 108;
/** Keeps the first and last markers whole. */
const POINT_INSET = 8;

export const MARKER_KINDS = ['regular', 'single', 'abandoned'] as const;
export type MarkerKind = (typeof MARKER_KINDS)[number];

export interface ChartPoint {
  readonly session: Session;
  readonly kind: MarkerKind;
  readonly accuracy: number;
  readonly x: number;
  readonly y: number;
}

export function getAccuracyY(accuracy: number): number {
  return PLOT_TOP + (1 - accuracy) * PLOT_HEIGHT;
}

function getMarkerKind({state, totalCount}: Session): MarkerKind {
  if (state === 'abandoned') {
    return 'abandoned';
  }
  return state === 'completed' && totalCount === 1 ? 'single' : 'regular';
}

/** `sessions` is newest first; the result is oldest first. A single point is centered. */
export function calculateChartPoints(
  sessions: readonly Session[],
  chartWidth: number,
): ChartPoint[] {
  const firstX = PLOT_LEFT + POINT_INSET;
  const spanX = chartWidth - POINT_INSET - firstX;
  const lastIndex = sessions.length - 1;
  return [...sessions].reverse().map((session, index) => {
    const counts = {
      attempts: session.totalCount,
      correct: session.correctCount,
    };
    const accuracy = calculateAccuracy(counts) ?? 0;
    return {
      session,
      kind: getMarkerKind(session),
      accuracy,
      x: firstX + spanX * (lastIndex === 0 ? 0.5 : index / lastIndex),
      y: getAccuracyY(accuracy),
    };
  });
}
