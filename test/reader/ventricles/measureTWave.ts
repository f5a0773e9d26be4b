import { WIDE_QRS_MS } from '../findings';
import { differentiateSignal, getWaveHeights, scaleSignal, smoothSignal } from '../signal/filters';
import { findBestIndex } from '../signal/search';
import { getSample, getSegment, listIndices, toSampleCount, type Signal } from '../signal/signal';
import { getRange } from '../signal/statistics';
import type { QrsBounds } from './limbs';

const NORMAL_QRS_MS = 90;
// These are at 60 bpm, and scale with the square root of the cycle, as Bazett's formula does.
const Q_TO_APEX_MS = { min: 250, max: 420 };
const LONG_Q_TO_APEX_MS = { min: 420, max: 620 };
const T_RADIUS_MS = 112;
const APEX_TO_STEEPEST_MS = 120;
const MAX_FALL_MS = 220;
const MAX_BAZETT_FACTOR = 1.15;
/** A sagging ST segment looks like an inverted T wave. A wide complex's T wave opposes its end. */
const INVERTED_WEIGHT = { usual: 0.65, afterWideR: 2 };
const LATE_WEIGHT = 0.6;
const P_RADIUS_MS = 40;
const MIN_LATE_T_MV = 0.1;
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
  const apex = findBestIndex(toIndex(limitsMs.min), toIndex(limitsMs.max), getSizeMv);
  return { wave, apex, baselineMv, sizeMv: getSizeMv(apex) };
}

/** Whether a wave is too broad to be the next P wave. */
function isBroad({ wave, apex }: TCandidate): boolean {
  const getHeightMv = (radiusMs: number): number => getSample(getWaveHeights(wave, radiusMs), apex);
  return (
    getHeightMv(4 * P_RADIUS_MS) >= Math.max(MIN_LATE_T_MV, 2 * getHeightMv(1.4 * P_RADIUS_MS))
  );
}

/** Where the fall from the apex levels out or passes the baseline. */
function findFallEnd(candidate: TCandidate, bazettFactor: number): number {
  const { wave, baselineMv } = candidate;
  const outline = smoothSignal(wave, 20);
  // The wave can still be rising where the search for its apex ends.
  const apex =
    listIndices(candidate.apex, candidate.apex + toSampleCount(T_RADIUS_MS)).find(
      (index) => getSample(outline, index + 1) <= getSample(outline, index),
    ) ?? candidate.apex;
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
  const isWide = qrs.endOffset - qrs.onsetOffset >= toSampleCount(WIDE_QRS_MS);
  const endsInR =
    getSample(beat, tip + qrs.endOffset - toSampleCount(P_RADIUS_MS)) >
    getSample(beat, tip + qrs.endOffset);
  const invertedWeight = INVERTED_WEIGHT[isWide && endsInR ? 'afterWideR' : 'usual'];
  const usual = invertedWeight * inverted.sizeMv > upright.sizeMv ? inverted : upright;
  const tWave = LATE_WEIGHT * late.sizeMv > usual.sizeMv && isBroad(late) ? late : usual;
  const end = findFallEnd(tWave, bazettFactor);
  return {
    endOffset: qrs.endOffset + end,
    sizeMv: getRange(getSegment(tWave.wave, tWave.apex, end)),
  };
}
