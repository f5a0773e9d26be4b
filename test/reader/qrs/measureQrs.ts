import { getMedian } from '@test/strips/statistics';

import { detrendSignal, rectifySignal, scaleSignal, subtractSignal } from '../signal/filters';
import { SAMPLE_MS, decimateSignal, getSample, toSampleCount, type Signal } from '../signal/signal';

import { findQrsEnd } from './findQrsEnd';
import { findQrsOnset } from './findQrsOnset';
import { getLimbs, type QrsBounds } from './limbs';
import { MIN_STROKE_SLOPE, getSlope } from './strokes';

const BASE_FRACTION_OF_TIP = 0.25;
/** The main wave ends where it is no steeper than this fraction of the trace beyond its base. */
const BACKGROUND = { slopeFraction: 0.4, lengthMs: 40 };
const WIDE_MAIN_WAVE_MS = { whole: 112, secondLimb: 56 };
const NOISE = { floorMv: 0.003, gain: 1.3 };

/** Follows the main wave down to where it levels out or turns. */
function findMainWaveEnd(limb: Signal): number {
  const baseMv = BASE_FRACTION_OF_TIP * getSample(limb, 0);
  const base = Math.max(
    0,
    limb.findIndex((mv) => mv <= baseMv),
  );
  const backgroundSlope = getSlope(limb, base, base + toSampleCount(BACKGROUND.lengthMs));
  const minSlope = Math.max(MIN_STROKE_SLOPE, -BACKGROUND.slopeFraction * backgroundSlope);
  let end = base;
  while (-getSlope(limb, end, end + 1) > minSlope) end += 1;
  return end;
}

/** Measures a QRS that leaves and rejoins a baseline. `beat` is centered on its tip. */
export function measureQrs(beat: Signal): QrsBounds {
  const noise = detrendSignal(beat, SAMPLE_MS);
  const noiseMv = NOISE.floorMv + NOISE.gain * getMedian(rectifySignal(decimateSignal(noise)));
  // Half-strength smoothing keeps a q wave that is only three samples long.
  const { before, after } = getLimbs(subtractSignal(beat, scaleSignal(noise, 0.5)));
  const mainOnset = findMainWaveEnd(before);
  const mainEnd = findMainWaveEnd(after);
  const isWide =
    mainEnd >= toSampleCount(WIDE_MAIN_WAVE_MS.secondLimb) &&
    mainOnset + mainEnd >= toSampleCount(WIDE_MAIN_WAVE_MS.whole);
  const onset = findQrsOnset({ limb: before, fromIndex: mainOnset, noiseMv }, isWide);
  const limb = after.map((mv) => mv - getSample(before, onset));
  return {
    onsetOffset: -onset,
    endOffset: findQrsEnd({ limb, fromIndex: mainEnd, noiseMv }, isWide),
  };
}
