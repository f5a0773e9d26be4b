import { getLengthMs, getPToQrsIntervals } from './findings/measurements';
import { generateStrip } from './generateStrip';
import { COUNTING_WINDOW_MS } from './paperScale';
import type { RhythmId } from './rhythmIds';
import type { Strip, StripKey, WaveSpan } from './strip';
import { isWithinRange, type Range } from './timing/range';
import { SAMPLE_PERIOD_MS } from './waves/curve';
import { measureSwingsMv } from './waves/swings';

/** Six complexes in six seconds count as 60, where accelerated junctional rhythm starts. */
const MAX_ESCAPE_BEAT_COUNT = 5;
/** The first PR of a Wenckebach group. */
const RESET_PR_MS: Range = [110, 240];
/** The size of a T wave over that of a P wave, where each is its height times its width. */
const ALIKE_SIZE_RATIO: Range = [0.5, 2];
const FRAGMENT_FRACTION_OF_LARGEST = 0.3;
/** Ten waves, which is one long spindle of torsades. */
const ORDERLY_SWING_COUNT = 20;

function countsAsAccelerated({ beats }: Strip): boolean {
  return beats.filter(({ peakMs }) => peakMs < COUNTING_WINDOW_MS).length > MAX_ESCAPE_BEAT_COUNT;
}

/** Each P-to-QRS distance is either longer than the last, or back at a believable PR. */
function imitatesWenckebach(strip: Strip): boolean {
  const distancesMs = getPToQrsIntervals(strip).map(getLengthMs);
  return distancesMs.every(
    (distanceMs, index) =>
      distanceMs > (distancesMs[index - 1] ?? 0) || isWithinRange(distanceMs, RESET_PR_MS),
  );
}

/** The mean of height times width. The outer two waves are left out, since an edge may cut them. */
function measureUprightSize({ samples }: Strip, waves: readonly WaveSpan[]): number {
  const sizes = waves.slice(1, -1).map(({ onsetMs, endMs }) => {
    const wave = samples.subarray(onsetMs / SAMPLE_PERIOD_MS, endMs / SAMPLE_PERIOD_MS + 1);
    const baseMv = Math.min(wave[0] as number, wave[wave.length - 1] as number);
    return (Math.max(...wave) - baseMv) * (endMs - onsetMs);
  });
  return sizes.reduce((sum, size) => sum + size, 0) / sizes.length;
}

/** Two like waves between each pair of complexes read as atrial waves conducted 2:1. */
function hasPLikeT(strip: Strip): boolean {
  const tWaves = strip.beats.map(({ tWave }) => tWave);
  const ratio = measureUprightSize(strip, tWaves) / measureUprightSize(strip, strip.pWaves);
  return isWithinRange(ratio, ALIKE_SIZE_RATIO);
}

/** Tall waves swell and shrink in an orderly run, with none of the fragments that mark VF. */
function imitatesTorsades({ samples, fibrillation }: Strip): boolean {
  if (fibrillation !== 'coarse') return false;
  const swingsMv = measureSwingsMv(samples);
  const fragmentMv = FRAGMENT_FRACTION_OF_LARGEST * Math.max(...swingsMv);
  let runLength = 0;
  for (const swingMv of swingsMv) {
    runLength = swingMv > fragmentMv ? runLength + 1 : 0;
    if (runLength >= ORDERLY_SWING_COUNT) return true;
  }
  return false;
}

const AMBIGUITY_TESTS: Partial<Record<RhythmId, (strip: Strip) => boolean>> = {
  sinusTachycardia: hasPLikeT,
  junctional: countsAsAccelerated,
  ventricularFibrillation: imitatesTorsades,
  completeHeartBlock: imitatesWenckebach,
};

/**
 * Whether the strip could pass for another rhythm. A released key's strip cannot change, so these
 * are skipped and not redrawn. Only a rhythm with a test pays for generating the strip.
 */
export function isAmbiguousStrip(key: StripKey): boolean {
  return AMBIGUITY_TESTS[key.rhythmId]?.(generateStrip(key)) ?? false;
}
