import { LARGE_BOX_MS } from '@/ecg/paperScale';
import type { Strip } from '@/ecg/strip';
import type { StripMark, StripMarkup } from '@/ecg/stripMark';

import { countLargeBoxes, countSixSeconds } from './rateMethods';

/** Tints one R-R interval, and numbers the whole large boxes in it. */
export function markLargeBoxes(strip: Strip): StripMarkup {
  const { fromMs, toMs, largeBoxCount } = countLargeBoxes(strip);
  const boxMarks = Array.from({ length: Math.floor(largeBoxCount) }, (_, index): StripMark => ({
    kind: 'bracket',
    fromMs: fromMs + index * LARGE_BOX_MS,
    toMs: fromMs + (index + 1) * LARGE_BOX_MS,
    text: `${index + 1}`,
  }));
  return {
    marks: [{ kind: 'band', fromMs, toMs, text: `${largeBoxCount} large boxes` }, ...boxMarks],
    focusMs: (fromMs + toMs) / 2,
  };
}

/** Numbers the complexes in the marked six seconds. */
export function markSixSeconds(strip: Strip): StripMarkup {
  const { peaksMs } = countSixSeconds(strip);
  return {
    marks: peaksMs.map((atMs, index) => ({
      kind: 'caption',
      atMs,
      text: `${index + 1}`,
      isCount: true,
    })),
    focusMs: 0,
  };
}
