import type { AtrialFocus, PWave, WaveSpan } from '@/ecg/strip';
import {
  sampleJitter,
  sampleQuantiles,
  sampleRange,
  type Quantiles,
  type Range,
} from '@/ecg/timing/range';
import { joinCurves, type Curve } from '@/ecg/waves/curve';
import { sampleEctopicPShape } from '@/ecg/waves/ectopicPShapes';
import { sampleWave, type WaveShape } from '@/ecg/waves/waveShape';
import type { Random } from '@/random/mulberry32';
import { sampleUniform } from '@/random/sampling';

const UPRIGHT_P_MV: Quantiles = [0.095, 0.103, 0.116, 0.138, 0.175];
/** For a P wave that has no QRS after it to show where to look, or whose shape must be compared. */
const PROMINENT_P_MV: Quantiles = [0.135, 0.15, 0.175];
/** With no QRS on the strip, the P waves alone tell it from asystole. */
const STANDSTILL_P_MV: Range = [0.16, 0.2];
const INVERTED_P_MV: Range = [-0.22, -0.15];
const REPOLARIZATION_LEVEL: Range = [-0.5, -0.05];
const FLUTTER_PEAK_TO_PEAK_MV: Range = [0.2, 0.34];
const GAIN_JITTER = 0.07;

/** A P wave of unit height, then the shallow opposite wave of atrial repolarization. */
function samplePShape(random: Random, repolarizationLevel: number): WaveShape {
  const peak = sampleUniform(random, 0.42, 0.62);
  const flankLevel = sampleUniform(random, 0.26, 0.5);
  return [
    [0, 0],
    [0.14, flankLevel],
    [peak - 0.13, flankLevel + sampleUniform(random, 0.24, 0.48)],
    [peak, 1],
    [peak + 0.1, flankLevel + sampleUniform(random, 0.24, 0.48)],
    [0.85, flankLevel],
    [1, repolarizationLevel * 0.35], // P end
    [1.7, repolarizationLevel], // Trough of atrial repolarization
    [3.8, 0],
  ];
}

function sampleAtrialWave(
  random: Random,
  shape: WaveShape,
  span: WaveSpan,
  heightMv: number,
): Curve {
  const gain = heightMv * (1 + sampleJitter(random, GAIN_JITTER));
  return sampleWave(random, shape, span.onsetMs, span.endMs, gain);
}

export function samplePHeightMv(random: Random, pWaves: readonly PWave[]): number {
  if (pWaves[0]?.focus === 'junctional') return sampleRange(random, INVERTED_P_MV);
  const areAllBlocked =
    pWaves.length > 0 && pWaves.every(({ conduction }) => conduction === 'blocked');
  if (areAllBlocked) return sampleRange(random, STANDSTILL_P_MV);
  const isConductedSinus = pWaves.every(
    ({ conduction, focus, isPremature }) =>
      isPremature || (conduction === 'conducted' && focus === 'sinus'),
  );
  return sampleQuantiles(random, isConductedSinus ? UPRIGHT_P_MV : PROMINENT_P_MV);
}

export function samplePWaveCurves(
  random: Random,
  pWaves: readonly PWave[],
  heightMv: number,
): Curve[] {
  // After an inverted P, atrial repolarization would imitate ST elevation and blur the QRS end.
  const shape = samplePShape(random, heightMv > 0 ? sampleRange(random, REPOLARIZATION_LEVEL) : 0);
  const ectopicShapes: Partial<Record<AtrialFocus, WaveShape>> = {};
  return pWaves.map((pWave) => {
    const { focus, isPremature } = pWave;
    if (focus === 'sinus' || (focus === 'junctional' && !isPremature)) {
      return sampleAtrialWave(random, shape, pWave, heightMv);
    }
    ectopicShapes[focus] ??= sampleEctopicPShape(random, focus, heightMv);
    return sampleAtrialWave(random, ectopicShapes[focus], pWave, 1);
  });
}

/** One unbroken sawtooth: a gentle slope, a steeper fall to the tip, and a quick rise. */
export function sampleFlutterCurve(random: Random, flutterWaves: readonly WaveSpan[]): Curve {
  const peakToPeakMv = sampleRange(random, FLUTTER_PEAK_TO_PEAK_MV);
  const shape: WaveShape = [
    [0.27, sampleUniform(random, -0.2, -0.04)],
    [0.5, -0.56], // Tip
    [sampleUniform(random, 0.74, 0.82), 0.44], // Crest
    [1, sampleUniform(random, 0.2, 0.3)],
  ];
  return joinCurves(
    flutterWaves.map((span) => sampleAtrialWave(random, shape, span, peakToPeakMv)),
  );
}
