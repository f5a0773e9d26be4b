import { detrendSignal, smoothSignal } from '../signal/filters';
import { findBestIndex } from '../signal/search';
import { SAMPLE_MS, getSample, listIndices, toSampleCount, type Signal } from '../signal/signal';
import { getMedian } from '../signal/statistics';
import { WIDE_QRS_MS } from '../textbookLimits';
import { getLimbs, type QrsBounds } from './limbs';

const STROKE_BASE_FRACTION = 0.2;
const LOOKAHEAD_MS = 8;
const BACKGROUND_MS = 36;
const MIN_STROKE_SLOPE_MV_PER_S = 2;
const MIN_RETURN_SLOPE_MV_PER_S = 2;
const MIN_RETURN_MV = 0.003;
const MAX_S_LEVEL_MV = 0.06;
const DEEP_S_MV = 0.05;
const S_RECOVERY_FRACTION = 0.8;
const MAX_S_BOTTOM_MS = 64;
const MIN_S_RETURN_FRACTION = 0.2;
const NOTCH_TOP_MS = 12;
const NOTCH_FALL_MS = 16;
const MIN_NOTCH_MV = 0.045;

function toMvPerSample(slopeMvPerS: number): number {
  return (slopeMvPerS * SAMPLE_MS) / 1000;
}

/** The mean slope, in mV a sample, of the trace that follows `index`. */
function getBackgroundSlope(limb: Signal, index: number): number {
  const sampleCount = toSampleCount(BACKGROUND_MS);
  return (getSample(limb, index + sampleCount) - getSample(limb, index)) / sampleCount;
}

/** Follows a downstroke from fromIndex to where it levels out or turns. */
function findStrokeEnd(limb: Signal, fromIndex: number): number {
  const minSlope = Math.max(
    toMvPerSample(MIN_STROKE_SLOPE_MV_PER_S),
    -getBackgroundSlope(limb, fromIndex) / 2,
  );
  const findNext = (index: number): number =>
    findBestIndex(
      index,
      index + toSampleCount(LOOKAHEAD_MS),
      (next) => -getSample(limb, next) - minSlope * next,
    );
  let end = fromIndex;
  while (findNext(end) > end) end = findNext(end);
  return end;
}

function findMainWaveEnd(limb: Signal): number {
  const baseMv = STROKE_BASE_FRACTION * getSample(limb, 0);
  return findStrokeEnd(
    limb,
    Math.max(
      0,
      limb.findIndex((value) => value <= baseMv),
    ),
  );
}

/** Where the upstroke out of a q or S wave levels out, or null if there is none above the noise. */
function findReturnEnd(limb: Signal, fromIndex: number, noiseMv: number): number | null {
  const start = findBestIndex(fromIndex, fromIndex + 2, (index) => -getSample(limb, index));
  const minSlope = Math.max(
    toMvPerSample(MIN_RETURN_SLOPE_MV_PER_S),
    getBackgroundSlope(limb, start),
  );
  const getRiseMv = (index: number): number =>
    getSample(limb, index) - getSample(limb, start) - minSlope * (index - start);
  const end = findBestIndex(start, start + toSampleCount(BACKGROUND_MS), getRiseMv);
  return getRiseMv(end) >= MIN_RETURN_MV + noiseMv ? end : null;
}

/** `limb` is measured from the level at QRS onset. */
function findSWaveEnd(limb: Signal, mainEnd: number, noiseMv: number): number | null {
  const levelMv = getSample(limb, mainEnd);
  if (levelMv > MAX_S_LEVEL_MV) return null;
  // A deep S wave can have a broad bottom, as in bundle branch block.
  const upstroke =
    levelMv > -DEEP_S_MV
      ? mainEnd
      : listIndices(mainEnd, mainEnd + toSampleCount(MAX_S_BOTTOM_MS)).find(
          (index) => getSample(limb, index + 1) > S_RECOVERY_FRACTION * levelMv,
        );
  const end = upstroke === undefined ? null : findReturnEnd(limb, upstroke, noiseMv);
  return end !== null && getSample(limb, end) >= (1 - MIN_S_RETURN_FRACTION) * levelMv ? end : null;
}

/** `limb` is measured from the level at QRS onset. */
function findNotchEnd(limb: Signal, mainEnd: number): number | null {
  const fallLength = toSampleCount(NOTCH_FALL_MS);
  const getFallMv = (index: number): number =>
    getSample(limb, index) - getSample(limb, index + fallLength);
  const top = findBestIndex(mainEnd + 1, mainEnd + toSampleCount(NOTCH_TOP_MS), getFallMv);
  const isNotch = getSample(limb, mainEnd) > -MIN_NOTCH_MV && getFallMv(top) >= MIN_NOTCH_MV;
  // A trace that falls on below the baseline is entering a retrograde P wave.
  const levelsOut =
    getSample(limb, top + 2 * fallLength) > -MIN_NOTCH_MV ||
    getFallMv(top + fallLength) < MIN_NOTCH_MV / 2;
  return isNotch && levelsOut ? top + fallLength : null;
}

/** Measures a QRS that leaves and rejoins a baseline. `beat` is centered on its tip. */
export function measureQrs(beat: Signal): QrsBounds {
  const noiseMv = getMedian(detrendSignal(beat, SAMPLE_MS).map(Math.abs));
  // Half-strength smoothing keeps a q wave that is only three samples long.
  const smoothed = smoothSignal(beat, SAMPLE_MS).map(
    (value, index) => (value + getSample(beat, index)) / 2,
  );
  const { before, after } = getLimbs(smoothed);

  const mainOnset = findMainWaveEnd(before);
  const onset = findReturnEnd(before, mainOnset, noiseMv) ?? mainOnset;

  const limb = after.map((value) => value - getSample(before, onset));
  const mainEnd = findMainWaveEnd(limb);
  // A wide main wave is followed by an opposite ST segment, which would pass for an S wave.
  if ((mainOnset + mainEnd) * SAMPLE_MS >= WIDE_QRS_MS)
    return { onsetOffset: -onset, endOffset: mainEnd };

  const end = findNotchEnd(limb, mainEnd) ?? findSWaveEnd(limb, mainEnd, noiseMv) ?? mainEnd;
  return { onsetOffset: -onset, endOffset: end };
}
