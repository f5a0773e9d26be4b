import { getRange } from '@test/strips/statistics';

import { WIDE_QRS_MS } from '../findings';
import type { QrsBounds } from '../qrs/limbs';
import { differentiateSignal, getWaveHeights, scaleSignal, smoothSignal } from '../signal/filters';
import { findBestIndex } from '../signal/search';
import { getSample, getSegment, listIndices, toSampleCount, type Signal } from '../signal/signal';

const NORMAL_QRS_MS = 90;
// These are at 60 bpm, and scale with the square root of the cycle, as Bazett's formula does.
const Q_TO_APEX_MS = { min: 250, max: 420 };
const LONG_Q_TO_APEX_MS = { min: 420, max: 620 };
const T_RADIUS_MS = 112;
const APEX_TO_STEEPEST_MS = 120;
const MAX_FALL_MS = 220;
const MAX_BAZETT_FACTOR = 1.15;
/** The T wave opposes the end of a wide QRS. Other dips can be an ST segment or a retrograde P. */
const INVERTED_WEIGHT = { afterWideR: 4, usual: 0.65, inSvt: 0.3 };
const SVT_CYCLE_MS = 400;
/** A wave later than a normal T wave must be the larger by a margin. */
const LATE_WEIGHT = 0.85;
const PLAIN_T_MV = 0.14;
const TERMINAL_MS = 40;
const BROAD_WAVE = { radiusMs: 160, pRadiusMs: 56, minRatio: 1.6, minMv: 0.07 };
const END_FRACTION_OF_STEEPEST = 0.3;
const MAX_UNDERSHOOT_MV = 0.02;

export interface TWave {
  /** The samples from the tip of the QRS. */
  readonly endOffset: number;
  readonly sizeMv: number;
}

/** What follows a QRS, turned so that its T wave would be upright. */
interface TCandidate {
  readonly wave: Signal;
  readonly apex: number;
  readonly baselineMv: number;
  readonly sizeMv: number;
}

/** Whether a wave is too broad to be the next P wave. */
function isBroad(wave: Signal, apex: number): boolean {
  const { radiusMs, pRadiusMs, minRatio, minMv } = BROAD_WAVE;
  const heightMv = getSample(getWaveHeights(wave, radiusMs), apex);
  return heightMv >= Math.max(minMv, minRatio * getSample(getWaveHeights(wave, pRadiusMs), apex));
}

function findApex(
  wave: Signal,
  baselineMv: number,
  bazettFactor: number,
  limitsMs = Q_TO_APEX_MS,
): TCandidate {
  const heights = getWaveHeights(wave, T_RADIUS_MS * bazettFactor);
  const getSizeMv = (index: number): number =>
    getSample(heights, index) + (getSample(wave, index) - baselineMv) / 2;
  const toIndex = (qToApexMs: number): number =>
    toSampleCount(qToApexMs * bazettFactor - NORMAL_QRS_MS);
  const limit = toIndex(limitsMs.max);
  const best = findBestIndex(toIndex(limitsMs.min), limit, getSizeMv);
  // The wave can still be rising where the search ends.
  const outline = smoothSignal(wave, 20);
  const apex =
    listIndices(best, best + toSampleCount(T_RADIUS_MS)).find(
      (index) => getSample(outline, index + 1) <= getSample(outline, index),
    ) ?? best;
  const isPWave = apex > toIndex(Q_TO_APEX_MS.max) && !isBroad(wave, apex);
  return { wave, apex, baselineMv, sizeMv: isPWave ? -Infinity : getSizeMv(best) };
}

/** Where the fall from the apex levels out or passes the baseline. */
function findFallEnd({ wave, apex, baselineMv }: TCandidate, bazettFactor: number): number {
  const slope = differentiateSignal(wave, 16 * bazettFactor);
  const steepest = findBestIndex(
    apex,
    apex + toSampleCount(APEX_TO_STEEPEST_MS * bazettFactor),
    (index) => -getSample(slope, index),
  );
  const limit = Math.min(wave.length - 1, apex + toSampleCount(MAX_FALL_MS * bazettFactor));
  const floorMv = Math.min(baselineMv, 0) - MAX_UNDERSHOOT_MV;
  const hasEnded = (index: number): boolean =>
    getSample(slope, index) > END_FRACTION_OF_STEEPEST * getSample(slope, steepest) ||
    getSample(wave, index) < floorMv;
  return listIndices(steepest, limit).find(hasEnded) ?? limit;
}

/** How readily a dip after the QRS is taken for its T wave. */
function getInvertedWeight(beat: Signal, qrs: QrsBounds, cycleMs: number): number {
  const end = (beat.length - 1) / 2 + qrs.endOffset;
  const isWide = qrs.endOffset - qrs.onsetOffset >= toSampleCount(WIDE_QRS_MS);
  const endsInR = getSample(beat, end - toSampleCount(TERMINAL_MS)) > getSample(beat, end);
  if (isWide && endsInR) return INVERTED_WEIGHT.afterWideR;
  return cycleMs <= SVT_CYCLE_MS ? INVERTED_WEIGHT.inSvt : INVERTED_WEIGHT.usual;
}

/** `beat` is centered on the tip of its QRS. */
export function measureTWave(beat: Signal, qrs: QrsBounds, cycleMs: number): TWave {
  const tip = (beat.length - 1) / 2;
  const bazettFactor = Math.min(MAX_BAZETT_FACTOR, Math.sqrt(cycleMs / 1000));
  const nextOnsetOffset = Math.max(qrs.endOffset, qrs.onsetOffset + toSampleCount(cycleMs));
  const segment = smoothSignal(getSegment(beat, tip + qrs.endOffset, tip + nextOnsetOffset), 12);
  const baselineMv = getSample(beat, tip + qrs.onsetOffset);
  const upright = findApex(segment, baselineMv, bazettFactor);
  const inverted = findApex(scaleSignal(segment, -1), -baselineMv, bazettFactor);
  const late = findApex(segment, baselineMv, bazettFactor, LONG_Q_TO_APEX_MS);
  const invertedWeight = getInvertedWeight(beat, qrs, cycleMs);
  const usual = invertedWeight * inverted.sizeMv > upright.sizeMv ? inverted : upright;
  // The return from a plainly inverted T wave would make the P wave after it look broad.
  const isLate =
    inverted.sizeMv < Math.max(PLAIN_T_MV, late.sizeMv / 2) &&
    LATE_WEIGHT * late.sizeMv > usual.sizeMv &&
    isBroad(segment, late.apex);
  const tWave = isLate ? late : usual;
  const end = findFallEnd(tWave, bazettFactor);
  return {
    endOffset: qrs.endOffset + end,
    sizeMv: getRange(getSegment(tWave.wave, tWave.apex, end)),
  };
}
