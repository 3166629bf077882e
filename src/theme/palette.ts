/** A text color, the tint that it is readable on, and the color of bars and borders. */
export interface ToneColors {
  readonly text: string;
  readonly tint: string;
  readonly accent: string;
}

export type Tone = 'primary' | 'success' | 'warning' | 'error';

export interface Palette extends Readonly<Record<Tone, ToneColors>> {
  readonly background: string;
  readonly card: string;
  readonly border: string;
  /** Outlines that mark a control, at 3:1 against `card`. */
  readonly outline: string;
  readonly text: string;
  readonly secondaryText: string;
  /** Fills that carry `onFill` text at 4.5:1 or more. */
  readonly primaryFill: string;
  readonly successFill: string;
  readonly errorFill: string;
  readonly neutralFill: string;
  readonly onFill: string;
  readonly shadow: string;
  readonly backdrop: string;
}

export type ColorScheme = 'light' | 'dark';

const FILL_COLORS = {
  primaryFill: '#1976d2',
  successFill: '#2e7d32',
  errorFill: '#c62828',
  neutralFill: '#424242',
  onFill: '#ffffff',
  shadow: 'rgba(0, 0, 0, 0.3)',
};

export const PALETTES: Readonly<Record<ColorScheme, Palette>> = {
  light: {
    ...FILL_COLORS,
    backdrop: 'rgba(0, 0, 0, 0.55)',
    background: '#f5f5f5',
    card: '#ffffff',
    border: '#e0e0e0',
    outline: '#8f8f8f',
    text: '#333333',
    secondaryText: '#666666',
    primary: {text: '#1565c0', tint: '#e3f2fd', accent: '#1976d2'},
    success: {text: '#2e7d32', tint: '#e8f5e9', accent: '#4caf50'},
    warning: {text: '#a84300', tint: '#fff3e0', accent: '#ff9800'},
    error: {text: '#c62828', tint: '#ffebee', accent: '#f44336'},
  },
  dark: {
    ...FILL_COLORS,
    backdrop: 'rgba(0, 0, 0, 0.75)',
    background: '#121212',
    card: '#1e1e1e',
    border: '#383838',
    outline: '#757575',
    text: '#e0e0e0',
    secondaryText: '#a0a0a0',
    primary: {text: '#90caf9', tint: '#14304a', accent: '#1976d2'},
    success: {text: '#81c784', tint: '#1b3320', accent: '#4caf50'},
    warning: {text: '#ffb74d', tint: '#3b2a12', accent: '#ff9800'},
    error: {text: '#ef9a9a', tint: '#401c1c', accent: '#f44336'},
  },
};
