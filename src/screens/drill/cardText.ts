import type {Card} from '../../domain/board';
import {formatNumber} from '../../utils/format';

const BASE_FONT_SIZE = 14;
const MIN_TITLE_FONT_SIZE = 11;
/** A larger scale would grow the tray until it covers the board. */
const MAX_FONT_SCALE = 1.4;
/** The border, and the clearance inside it. */
const HORIZONTAL_INSET = 5;

/** Advance widths in em of Noto Sans JP Bold. Kanji and kana are 1 em. */
const DIGIT_WIDTH = 0.59;
const COMMA_WIDTH = 0.33;

/** A long account title reads best when it breaks before one of these words. */
const WORD_START_PATTERN =
  /減価償却|累計額|有価証券|評価差額金|売却|評価|除却|圧縮|繰入|戻入|引当金|預り金|売掛金|貸付金|立替金|剰余金|当期純|住民税|事業税|消費税|固定資産税|仮勘定|発生益|受贈益|取立益|証拠金|調整額|積立金|債券|持分|電子記録|前払|法人税|リース料|(?:受取|支払)手形|(?:株式|資産|負債|費用|償却|利息|見返|債権|債務)$|(?<=預金)./g;

interface CardTextFit {
  readonly lines: string[];
  readonly fontSize: number;
  /** How far the system's text size may enlarge `fontSize` before a line would wrap. */
  readonly maxFontScale: number;
}

export function formatCard(card: Card): string {
  return typeof card === 'number' ? formatNumber(card) : card;
}

/** `emCount` is the width of the longest of `lines`. */
function fitLines(
  lines: string[],
  emCount: number,
  textWidth: number,
): CardTextFit {
  const maxFontSize = Math.floor(textWidth / emCount);
  const fontSize = Math.min(
    lines.length > 2 ? MIN_TITLE_FONT_SIZE : BASE_FONT_SIZE,
    maxFontSize,
  );
  return {
    lines,
    fontSize,
    maxFontScale: Math.min(MAX_FONT_SCALE, maxFontSize / fontSize),
  };
}

function fitAmount(amount: number, textWidth: number): CardTextFit {
  const text = formatNumber(amount);
  const digitCount = String(amount).length;
  const emCount =
    digitCount * DIGIT_WIDTH + (text.length - digitCount) * COMMA_WIDTH;
  return fitLines([text], emCount, textWidth);
}

function listWordStarts(title: string): number[] {
  return [...title.matchAll(WORD_START_PATTERN)]
    .map(match => match.index)
    .filter(index => index > 0);
}

/** Breaks at the word start nearest the middle that leaves both lines within `maxLength`. */
function splitInTwo(title: string, maxLength: number): string[] {
  const getLongerLength = (index: number): number =>
    Math.max(index, title.length - index);
  const [breakIndex = Math.ceil(title.length / 2)] = listWordStarts(title)
    .filter(index => getLongerLength(index) <= maxLength)
    .sort((first, second) => getLongerLength(first) - getLongerLength(second));
  return [title.slice(0, breakIndex), title.slice(breakIndex)];
}

function splitTitle(title: string, maxLength: number): string[] {
  if (title.length <= 2 * maxLength) {
    return splitInTwo(title, maxLength);
  }
  const minIndex = title.length - maxLength;
  const lastLineIndex =
    listWordStarts(title).find(index => index >= minIndex) ?? minIndex;
  return [
    ...splitInTwo(title.slice(0, lastLineIndex), maxLength),
    title.slice(lastLineIndex),
  ];
}

function fitTitle(title: string, textWidth: number): CardTextFit {
  const singleLineFit = fitLines([title], title.length, textWidth);
  if (singleLineFit.fontSize > MIN_TITLE_FONT_SIZE) {
    return singleLineFit;
  }
  const lines = splitTitle(title, Math.floor(textWidth / MIN_TITLE_FONT_SIZE));
  return fitLines(
    lines,
    Math.max(...lines.map(line => line.length)),
    textWidth,
  );
}

export function getCardTextFit(card: Card, cardWidth: number): CardTextFit {
  const textWidth = cardWidth - HORIZONTAL_INSET;
  return typeof card === 'number'
    ? fitAmount(card, textWidth)
    : fitTitle(card, textWidth);
}
