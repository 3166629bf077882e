import type {Card} from '../../domain/board';
import {formatNumber} from '../../utils/format';

const BASE_FONT_SIZE = 14;
const MIN_TITLE_FONT_SIZE = 11;
/** The border, and the clearance inside it. */
const HORIZONTAL_INSET = 5;

/** Advance widths in em of Noto Sans JP Bold. Kanji and kana are 1 em. */
const DIGIT_WIDTH = 0.59;
const COMMA_WIDTH = 0.33;

/** A long account title reads best when it breaks before one of these words. */
const WORD_START_PATTERN =
  /減価償却累計額|有価証券|評価差額金|売却|評価|除却|圧縮|繰入|戻入|引当金|預り金|売掛金|剰余金|当期純|事業税|仮勘定|発生益|受贈益|取立益|証拠金|調整額|積立金|債券|持分|電子記録|前払|法人税|(?<=預金)./g;

interface CardTextFit {
  readonly lines: string[];
  readonly fontSize: number;
  /** How far the system's text size may enlarge `fontSize`; undefined for no limit. */
  readonly maxFontScale?: number;
}

export function formatCard(card: Card): string {
  return typeof card === 'number' ? formatNumber(card) : card;
}

function fitAmount(amount: number, textWidth: number): CardTextFit {
  const text = formatNumber(amount);
  const digitCount = String(amount).length;
  const emCount =
    digitCount * DIGIT_WIDTH + (text.length - digitCount) * COMMA_WIDTH;
  const maxFontSize = Math.floor(textWidth / emCount);
  const fontSize = Math.min(BASE_FONT_SIZE, maxFontSize);
  return {lines: [text], fontSize, maxFontScale: maxFontSize / fontSize};
}

/** The word boundary nearest the middle that leaves both lines within `maxLength`. */
function findBreakIndex(title: string, maxLength: number): number {
  const getLongerLength = (index: number): number =>
    Math.max(index, title.length - index);
  const [breakIndex = Math.ceil(title.length / 2)] = [
    ...title.matchAll(WORD_START_PATTERN),
  ]
    .map(match => match.index)
    .filter(index => index > 0 && getLongerLength(index) <= maxLength)
    .sort((first, second) => getLongerLength(first) - getLongerLength(second));
  return breakIndex;
}

function fitTitle(title: string, textWidth: number): CardTextFit {
  const getFontSize = (lineLength: number): number =>
    Math.min(BASE_FONT_SIZE, Math.floor(textWidth / lineLength));
  if (getFontSize(title.length) > MIN_TITLE_FONT_SIZE) {
    return {lines: [title], fontSize: getFontSize(title.length)};
  }
  const maxLength = Math.floor(textWidth / MIN_TITLE_FONT_SIZE);
  if (title.length > 2 * maxLength) {
    return {lines: [title], fontSize: MIN_TITLE_FONT_SIZE};
  }
  const index = findBreakIndex(title, maxLength);
  return {
    lines: [title.slice(0, index), title.slice(index)],
    fontSize: getFontSize(Math.max(index, title.length - index)),
  };
}

export function getCardTextFit(card: Card, cardWidth: number): CardTextFit {
  const textWidth = cardWidth - HORIZONTAL_INSET;
  return typeof card === 'number'
    ? fitAmount(card, textWidth)
    : fitTitle(card, textWidth);
}
