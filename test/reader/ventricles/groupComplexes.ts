import { differentiateSignal } from '../signal/filters';
import { findBestIndex } from '../signal/search';
import { getWindow, toSampleCount, type Signal } from '../signal/signal';
import { getConcordance, getDifferences } from '../signal/statistics';

const SHAPE_RADIUS_MS = 100;
const FINE_SHIFT_MS = 12;
const COARSE_SHIFT_MS = 60;
const MIN_SAME_SHAPE_CONCORDANCE = 0.8;

interface ComplexGroups {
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
  const getSimilarity = (index: number): number => {
    // The right edge can cut the end off a wide complex.
    const length = slope.length - Math.max(index, referenceTip) + toSampleCount(SHAPE_RADIUS_MS);
    return getConcordance(
      reference.slice(0, length),
      getWindow(slope, index, SHAPE_RADIUS_MS).slice(0, length),
    );
  };

  const underlyingTips: number[] = [];
  const otherTips: number[] = [];
  for (const tip of tips) {
    // Where a complex has two peaks of one height, either can be its tip.
    const shift =
      getSimilarity(tip) >= MIN_SAME_SHAPE_CONCORDANCE
        ? toSampleCount(FINE_SHIFT_MS)
        : toSampleCount(COARSE_SHIFT_MS);
    const alignedTip = findBestIndex(tip - shift, tip + shift, getSimilarity);
    if (getSimilarity(alignedTip) >= MIN_SAME_SHAPE_CONCORDANCE) underlyingTips.push(alignedTip);
    else otherTips.push(tip);
  }
  return { underlyingTips, otherTips };
}
