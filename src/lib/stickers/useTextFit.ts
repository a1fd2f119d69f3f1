import {type RefObject, useLayoutEffect, useRef, useState} from 'react';
import type {ViewInstance} from 'react-native';

import {scaleFrame} from './canvas';
import {advanceTextFit, startTextFit, type TextFit} from './textFit';

interface MeasuredTextFit {
  fit: TextFit;
  /** For the view whose height must fit the frame. */
  contentRef: RefObject<ViewInstance | null>;
  /** For the view whose width must fit the frame. */
  wordsRef: RefObject<ViewInstance | null>;
}

/**
 * Searches for a font size by measuring the platform's own text layout, which accounts for
 * emoji and fallback fonts. Layout effects are synchronous, so only the result is painted.
 */
export function useTextFit(
  maxFontSize: number,
  unitSize: number,
): MeasuredTextFit {
  const contentRef = useRef<ViewInstance>(null);
  const wordsRef = useRef<ViewInstance>(null);
  const [fit, setFit] = useState(() => startTextFit(maxFontSize));

  useLayoutEffect(() => {
    if (fit.isFinal || !contentRef.current || !wordsRef.current) {
      return;
    }
    const frame = scaleFrame(fit.layout.textFrame, unitSize);
    const isOverflowing =
      contentRef.current.offsetHeight > frame.height ||
      wordsRef.current.offsetWidth >= frame.width;
    setFit(advanceTextFit(fit, isOverflowing));
  }, [fit, unitSize]);

  return {fit, contentRef, wordsRef};
}
