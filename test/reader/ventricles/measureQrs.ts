import { WIDE_QRS_MS } from '../findings';
import { detrendSignal, rectifySignal, scaleSignal, subtractSignal } from '../signal/filters';
import { findBestIndex } from '../signal/search';
import {
  SAMPLE_MS,
  decimateSignal,
  getSample,
  getSegment,
  listIndices,
  toSampleCount,
  type Signal,
} from '../signal/signal';
import { getMax, getMedian, getMin } from '../signal/statistics';
import { getLimbs, type QrsBounds } from './limbs';

const STROKE_BASE_FRACTION = 0.25;
const BACKGROUND_MS = 40;
const BACKGROUND_FRACTION = 0.4;
/** A main wave's limb that lasts this long is slurred, as in a delta wave or a ventricular beat. */
const SLOW_LIMB_MS = 72;
const WIDE_SECOND_LIMB_MS = 56;
const MIN_SLOPE_MV_PER_S = { main: 2.2, slurred: 2, minor: 2.2 };
/** A minor stroke must rise this far beyond what the least slope would give. */
const MIN_EXCESS = { mv: 0.003, overNoise: 1.3, stepMv: 0.01 };
const RETROGRADE_P_MV = 0.09;
const DEEP_S_MV = 0.1;
const BROAD_S = { minMs: 64, maxOvershootMv: 0.08 };
const MAX_S_LEVEL_MV = 0.04;
const S_RECOVERY_FRACTION = 0.55;
const MAX_S_BOTTOM_MS = 88;
const MIN_S_RETURN_FRACTION = 0.2;
const P_WAVE = { riseMs: 72, minMv: 0.035 };
const INVERTED_P = { depthMv: 0.09, delayMs: 32, returnMs: 24, returnMv: 0.045 };
const SLUR = { levelMv: 0.05, minMs: 48 };
const MIN_WIDE_STEP_FRACTION = 0.025;
const CORNER = { radiusMs: 16, maxOnwardFraction: 0.45 };

/** How late a minor stroke may start, and how long it may last. */
interface StrokeLimits {
  readonly delayMs: number;
  readonly durationMs: number;
}

const Q_WAVE = { delayMs: 4, durationMs: 32 };
const WIDE_Q_WAVE = { delayMs: 12, durationMs: 56 };
const S_WAVE = { delayMs: 8, durationMs: 32 };
const FIRST_STEP = { delayMs: 16, durationMs: 24 };
const LAST_STEP = { delayMs: 20, durationMs: 20 };
const WIDE_STEP = { delayMs: 16, durationMs: 32 };

function toMvPerSample(slopeMvPerS: number): number {
  return (slopeMvPerS * SAMPLE_MS) / 1000;
}

/** In mV a sample. */
function getSlope(limb: Signal, fromIndex: number, toIndex: number): number {
  return (getSample(limb, toIndex) - getSample(limb, fromIndex)) / (toIndex - fromIndex);
}

/** Follows the main wave down to where it levels out or turns. */
function findMainWaveEnd(limb: Signal): number {
  const baseMv = STROKE_BASE_FRACTION * getSample(limb, 0);
  const base = Math.max(
    0,
    limb.findIndex((mv) => mv <= baseMv),
  );
  const backgroundSlope = getSlope(limb, base, base + toSampleCount(BACKGROUND_MS));
  const minSlope = Math.max(
    toMvPerSample(MIN_SLOPE_MV_PER_S.main),
    -BACKGROUND_FRACTION * backgroundSlope,
  );
  let end = base;
  while (-getSlope(limb, end, end + 1) > minSlope) end += 1;
  return end;
}

/** The end of an upstroke that stands above the noise and stops at a corner; or null. */
function findUpstrokeEnd(
  limb: Signal,
  fromIndex: number,
  limits: StrokeLimits,
  minMv: number,
): number | null {
  const maxLength = toSampleCount(limits.durationMs);
  const lastStart = fromIndex + toSampleCount(limits.delayMs);
  const minSlope = Math.max(
    toMvPerSample(MIN_SLOPE_MV_PER_S.minor),
    getSlope(limb, fromIndex, lastStart + maxLength),
  );
  const getExcessMv = (index: number): number => getSample(limb, index) - minSlope * index;
  const start = findBestIndex(fromIndex, lastStart, (index) => -getExcessMv(index));
  const end = findBestIndex(start, start + maxLength, getExcessMv);
  const onwardSlope = getSlope(limb, end, end + toSampleCount(CORNER.radiusMs));
  const hasCorner = onwardSlope <= CORNER.maxOnwardFraction * getSlope(limb, start, end);
  return hasCorner && getExcessMv(end) - getExcessMv(start) >= minMv ? end : null;
}

/** The end of a further downstroke, beyond a notch or a shoulder; or null. */
function findStepEnd(
  limb: Signal,
  fromIndex: number,
  limits: StrokeLimits,
  minMv: number,
): number | null {
  return findUpstrokeEnd(scaleSignal(limb, -1), fromIndex, limits, minMv + MIN_EXCESS.stepMv);
}

/** Beside a narrow QRS, a deep step that comes late or rebounds is an inverted P wave. */
function findNarrowStepEnd(
  limb: Signal,
  fromIndex: number,
  limits: StrokeLimits,
  minMv: number,
): number | null {
  const end = findStepEnd(limb, fromIndex, limits, minMv);
  if (end === null) return null;
  const getRiseMv = (index: number): number => getSample(limb, index) - getSample(limb, end);
  const isLate = end - fromIndex > toSampleCount(INVERTED_P.delayMs);
  const rebounds = getRiseMv(end + toSampleCount(INVERTED_P.returnMs)) > INVERTED_P.returnMv;
  return getRiseMv(fromIndex) > INVERTED_P.depthMv && (isLate || rebounds) ? null : end;
}

/** Unlike a PR segment, a P wave falls again beyond the top of its stroke. */
function isPWaveSlope(limb: Signal, foot: number, top: number): boolean {
  const riseMv = getSample(limb, top) - getSample(limb, foot);
  const beyond = getSegment(limb, top, top + toSampleCount(P_WAVE.riseMs));
  return getMax(beyond) - getSample(beyond, beyond.length - 1) > Math.max(P_WAVE.minMv, riseMv / 2);
}

/** `limb` runs backward in time. */
function findOnset(limb: Signal, mainOnset: number, isWide: boolean, minMv: number): number {
  const qOnset = findUpstrokeEnd(limb, mainOnset, isWide ? WIDE_Q_WAVE : Q_WAVE, minMv);
  const isAboveBaseline = getSample(limb, mainOnset) > SLUR.levelMv;
  if (mainOnset < toSampleCount(isAboveBaseline ? SLUR.minMs : SLOW_LIMB_MS)) {
    return findNarrowStepEnd(limb, mainOnset, FIRST_STEP, minMv) ?? qOnset ?? mainOnset;
  }
  // A delta wave can start as the P wave ends.
  if (qOnset !== null && !isPWaveSlope(limb, mainOnset, qOnset)) return qOnset;
  return findBestIndex(
    mainOnset,
    mainOnset + toSampleCount(BACKGROUND_MS),
    (index) => -getSample(limb, index) - toMvPerSample(MIN_SLOPE_MV_PER_S.slurred) * index,
  );
}

/** `limb` is measured from the level at QRS onset. */
function findSWaveEnd(limb: Signal, mainEnd: number, minMv: number): number | null {
  const levelMv = getSample(limb, mainEnd);
  if (levelMv > MAX_S_LEVEL_MV) return null;
  // A deep S wave can have a broad bottom, as in bundle branch block.
  const upstroke =
    levelMv > -DEEP_S_MV
      ? mainEnd
      : listIndices(mainEnd, mainEnd + toSampleCount(MAX_S_BOTTOM_MS)).find(
          (index) => getMin(getSegment(limb, index + 1, index + 4)) > S_RECOVERY_FRACTION * levelMv,
        );
  const end = upstroke === undefined ? null : findUpstrokeEnd(limb, upstroke, S_WAVE, minMv);
  if (end === null || getSample(limb, end) < (1 - MIN_S_RETURN_FRACTION) * levelMv) return null;
  // A late stroke that overshoots the baseline is the T wave, after a depressed ST segment.
  const isTWave =
    end - mainEnd >= toSampleCount(BROAD_S.minMs) && getSample(limb, end) > BROAD_S.maxOvershootMv;
  return isTWave ? null : end;
}

function findEnd(limb: Signal, mainEnd: number, isWide: boolean, minMv: number): number {
  // A wide main wave is followed by an opposite ST segment, which would pass for an S wave.
  if (isWide) {
    const minStepMv = minMv + MIN_WIDE_STEP_FRACTION * getSample(limb, 0);
    return findStepEnd(limb, mainEnd, WIDE_STEP, minStepMv) ?? mainEnd;
  }
  const stepEnd = findNarrowStepEnd(limb, mainEnd, LAST_STEP, minMv);
  // A trace that falls on below the baseline is entering a retrograde P wave.
  if (
    stepEnd !== null &&
    getSample(limb, stepEnd) > -RETROGRADE_P_MV &&
    getSample(limb, mainEnd) > -DEEP_S_MV
  )
    return stepEnd;
  return findSWaveEnd(limb, mainEnd, minMv) ?? mainEnd;
}

/** Measures a QRS that leaves and rejoins a baseline. `beat` is centered on its tip. */
export function measureQrs(beat: Signal): QrsBounds {
  const noise = detrendSignal(beat, SAMPLE_MS);
  const minMv =
    MIN_EXCESS.mv + MIN_EXCESS.overNoise * getMedian(rectifySignal(decimateSignal(noise)));
  // Half-strength smoothing keeps a q wave that is only three samples long.
  const { before, after } = getLimbs(subtractSignal(beat, scaleSignal(noise, 0.5)));
  const mainOnset = findMainWaveEnd(before);
  const mainEnd = findMainWaveEnd(after);
  const isWide =
    mainEnd >= toSampleCount(WIDE_SECOND_LIMB_MS) &&
    mainOnset + mainEnd >= toSampleCount(WIDE_QRS_MS);
  const onset = findOnset(before, mainOnset, isWide, minMv);
  const limb = after.map((mv) => mv - getSample(before, onset));
  return { onsetOffset: -onset, endOffset: findEnd(limb, mainEnd, isWide, minMv) };
}
