import { findBestIndex, findFoot } from '../signal/search';
import { getSample, toSampleCount, type Signal } from '../signal/signal';

import { getLimbs, type QrsBounds } from './limbs';

const T_APEX_SEARCH_MS = 248;
const CHORD_HEIGHT_FRACTION = 0.65;

function findCorner(limb: Signal): number {
  const tApex = findBestIndex(
    0,
    toSampleCount(T_APEX_SEARCH_MS),
    (index) => -getSample(limb, index),
  );
  const tApexMv = getSample(limb, tApex);
  const chordTopMv = tApexMv + CHORD_HEIGHT_FRACTION * (getSample(limb, 0) - tApexMv);
  const chordTop = limb.findIndex((value) => value <= chordTopMv);
  return findFoot(limb, chordTop, tApex);
}

/**
 * A wide tachycardia has no baseline: each QRS runs from the corner where it leaves one T wave to
 * the corner where it joins the next. `beat` is centered on its tip.
 */
export function measureMergedQrs(beat: Signal): QrsBounds {
  const { before, after } = getLimbs(beat);
  return { onsetOffset: -findCorner(before), endOffset: findCorner(after) };
}
