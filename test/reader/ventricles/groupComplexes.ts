import { differentiateSignal } from '../signal/filters';
import { findBestIndex } from '../signal/search';
import { getWindow, toSampleCount, type Signal } from '../signal/signal';
import { getConcordance, getDifferences } from '../signal/statistics';

const SHAPE_RADIUS_MS = 100;
const MAX_ALIGNMENT_SHIFT_MS = 48;
const MIN_SAME_SHAPE_CONCORDANCE = 0.8;

export interface ComplexGroups {
  /** The complexes of the underlying rhythm, all indexed at the same point of their shape. */
  readonly underlyingTips: readonly number[];
  readonly otherTips: readonly number[];
}

export function groupComplexes(trace: Signal, tips: readonly number[]): ComplexGroups {
  const slope = differentiateSignal(trace, 12);
  const intervals = getDifferences(tips);
  // The complex that ends the longest R-R interval cannot be premature.
  const referenceTip = tips[intervals.indexOf(Math.max(...intervals)) + 1] ?? 0;
  const reference = getWindow(slope, referenceTip, SHAPE_RADIUS_MS);
  const getSimilarity = (index: number): number =>
    getConcordance(reference, getWindow(slope, index, SHAPE_RADIUS_MS));

  const maxShift = toSampleCount(MAX_ALIGNMENT_SHIFT_MS);
  const underlyingTips: number[] = [];
  const otherTips: number[] = [];
  for (const tip of tips) {
    const alignedTip = findBestIndex(tip - maxShift, tip + maxShift, getSimilarity);
    if (getSimilarity(alignedTip) >= MIN_SAME_SHAPE_CONCORDANCE) underlyingTips.push(alignedTip);
    else otherTips.push(tip);
  }
  return { underlyingTips, otherTips };
}
