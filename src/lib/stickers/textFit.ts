import {countCharacters, collapseWhitespace} from '@sotto/lib/text';

import type {Frame} from './canvas';
import type {StickerDesign} from './designs';
import {joinContent, type StickerContent} from './stickerContent';

const TYPICAL_TEXT_LENGTH = 43;
const MAX_SHORT_TEXT_SCALE = 2.5;
const REPLY_SCALE = 0.82;
/** A longer word wraps, because one line would make the whole text tiny. */
const MAX_UNBROKEN_WORD_LENGTH = 20;
/** White space, and the characters between which a line may break without it. */
const WORD_SEPARATOR =
  /[\s\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Thai}\p{Extended_Pictographic}]+/u;

interface TextLayout {
  textFrame: Frame;
  /** A plain panel that covers the artwork behind the text. */
  panelFrame: Frame | null;
  hasLineBreaks: boolean;
  minFontSize: number;
  /** The layout to try when the text overflows at `minFontSize`. */
  fallback: TextLayout | null;
}

const PANEL_LAYOUT: TextLayout = {
  textFrame: {top: 110, width: 292, height: 340},
  panelFrame: {top: 94, width: 324, height: 372},
  hasLineBreaks: false,
  minFontSize: 1,
  fallback: null,
};

const PARAGRAPH_LAYOUT: TextLayout = {
  textFrame: {top: 205, width: 260, height: 210},
  panelFrame: null,
  hasLineBreaks: false,
  minFontSize: 10,
  fallback: PANEL_LAYOUT,
};

const DEFAULT_LAYOUT: TextLayout = {
  ...PARAGRAPH_LAYOUT,
  hasLineBreaks: true,
  fallback: PARAGRAPH_LAYOUT,
};

/** The state of a binary search for the largest whole font size that fits. */
export interface TextFit {
  layout: TextLayout;
  /** The size to measure next, or the result when `isFinal`. */
  fontSize: number;
  isFinal: boolean;
  largestFittingSize: number;
  smallestOverflowingSize: number;
  maxFontSize: number;
}

export function startTextFit(
  maxFontSize: number,
  layout = DEFAULT_LAYOUT,
): TextFit {
  return {
    layout,
    fontSize: maxFontSize,
    isFinal: false,
    largestFittingSize: layout.minFontSize - 1,
    smallestOverflowingSize: maxFontSize + 1,
    maxFontSize,
  };
}

/** Returns the next state, given whether the text overflowed at `fit.fontSize`. */
export function advanceTextFit(fit: TextFit, isOverflowing: boolean): TextFit {
  const {minFontSize, fallback} = fit.layout;
  const largestFittingSize = isOverflowing
    ? fit.largestFittingSize
    : fit.fontSize;
  const smallestOverflowingSize = isOverflowing
    ? fit.fontSize
    : fit.smallestOverflowingSize;

  if (smallestOverflowingSize === minFontSize && fallback) {
    return startTextFit(fit.maxFontSize, fallback);
  }
  return {
    ...fit,
    fontSize: Math.max(
      minFontSize,
      Math.floor((largestFittingSize + smallestOverflowingSize) / 2),
    ),
    isFinal: smallestOverflowingSize - largestFittingSize === 1,
    largestFittingSize,
    smallestOverflowingSize,
  };
}

/** A text that is shorter than usual may grow beyond the design's font size. */
export function getMaxFontSize(
  design: StickerDesign,
  content: StickerContent,
): number {
  const lengthScale = Math.cbrt(
    TYPICAL_TEXT_LENGTH / countCharacters(joinContent(content)),
  );
  const baseSize =
    design.fontSize * (content.replyText === null ? 1 : REPLY_SCALE);
  return Math.round(
    baseSize * Math.min(Math.max(lengthScale, 1), MAX_SHORT_TEXT_SCALE),
  );
}

/** Lists the words that must each fit on one line. */
export function getUnbreakableWords(content: StickerContent): string[] {
  const words = new Set(joinContent(content).split(WORD_SEPARATOR));
  return [...words].filter(
    word => word !== '' && word.length <= MAX_UNBROKEN_WORD_LENGTH,
  );
}

export function formatText(text: string, layout: TextLayout): string {
  return layout.hasLineBreaks ? text : collapseWhitespace(text);
}
