import { LARGE_BOX_MS } from '@/ecg/paperScale';
import type { Strip } from '@/ecg/strip';
import type { StripMark, StripMarkup } from '@/ecg/stripMark';

import { countLargeBoxes, countSixSeconds } from './rateMethods';

function createCountMarks(timesMs: readonly number[]): StripMark[] {
  return timesMs.map((atMs, index) => ({ kind: 'caption', atMs, text: `${index + 1}` }));
}

/** Numbers the whole large boxes of one R-R interval. */
export function markLargeBoxes(strip: Strip): StripMarkup {
  const { fromMs, toMs, largeBoxCount } = countLargeBoxes(strip);
  const boxCentersMs = Array.from(
    { length: Math.floor(largeBoxCount) },
    (_, index) => fromMs + (index + 0.5) * LARGE_BOX_MS,
  );
  return {
    marks: [
      ...createCountMarks(boxCentersMs),
      { kind: 'bracket', fromMs, toMs, text: `${largeBoxCount} large boxes` },
    ],
    focusMs: (fromMs + toMs) / 2,
  };
}

/** Numbers the complexes in the marked six seconds. */
export function markSixSeconds(strip: Strip): StripMarkup {
  return { marks: createCountMarks(countSixSeconds(strip).peaksMs), focusMs: 0 };
}
