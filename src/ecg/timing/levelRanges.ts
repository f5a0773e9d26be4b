import type { StripLevel } from '@/ecg/strip';

import type { LayoutContext, LayoutsByLevel, RhythmLayout } from './layout';

/** The layouts of a rhythm whose levels differ only in the ranges that they sample. */
export function bindRanges<Ranges>(
  layOut: (context: LayoutContext, ranges: Ranges) => RhythmLayout | null,
  rangesByLevel: Record<StripLevel, NoInfer<Ranges>>,
): LayoutsByLevel {
  return {
    textbook: (context) => layOut(context, rangesByLevel.textbook),
    ward: (context) => layOut(context, rangesByLevel.ward),
  };
}
