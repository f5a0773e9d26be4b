import { getLengthMs, getPToQrsIntervals } from './findings/measurements';
import { generateStrip } from './generateStrip';
import { getLevelMv } from './intervals/traceLevel';
import { COUNTING_WINDOW_MS } from './paperScale';
import type { RhythmId } from './rhythmIds';
import type { Strip, StripKey, StripLevel, WaveSpan } from './strip';
import { isWithinRange, type Range } from './timing/range';
import { SAMPLE_PERIOD_MS } from './waves/curve';
import { getVoltageRange } from './waves/voltageRange';
import { getMidpointMs, isWithinWave } from './waveSpan';

/** Six complexes in six seconds count as 60, where accelerated junctional rhythm starts. */
const MAX_ESCAPE_BEAT_COUNT = 5;
/** The first PR of a Wenckebach group. */
const RESET_PR_MS: Range = [110, 240];
/** The size of a T wave over that of a P wave, where each is its height times its width. */
const ALIKE_SIZE_RATIO: Range = [0.5, 2];
const MIN_QRS_RATIO_TO_WAVES = 1.7;
const BASELINE_MS = 110;
const MAX_TREMOR_RATIO_TO_P = 0.6;
const MIN_FLUTTER_RATE_BPM = 250;
const MIN_TOOTH_MV = 0.08;
/** A smaller reversal is a notch, and does not end a stroke. */
const MIN_SWING_MV = 0.1;
const FRAGMENT_FRACTION_OF_LARGEST = 0.3;
/** Ten waves, which is one long spindle of torsades. */
const ORDERLY_SWING_COUNT = 20;

function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function countsAsAccelerated({ beats }: Strip): boolean {
  return beats.filter(({ peakMs }) => peakMs < COUNTING_WINDOW_MS).length > MAX_ESCAPE_BEAT_COUNT;
}

/** Each P-to-QRS distance is either longer than the last, or back at a plausible PR. */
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
  return sumValues(sizes) / sizes.length;
}

/** Two like waves between each pair of complexes read as atrial waves conducted 2:1. */
function hasPLikeT(strip: Strip): boolean {
  const tWaves = strip.beats.map(({ tWave }) => tWave);
  const ratio = measureUprightSize(strip, tWaves) / measureUprightSize(strip, strip.pWaves);
  return isWithinRange(ratio, ALIKE_SIZE_RATIO);
}

/** A long PR spaces the P, QRS and T evenly. */
function imitatesThreeToOneFlutter(strip: Strip): boolean {
  return 3 * strip.rateBpm >= MIN_FLUTTER_RATE_BPM && hasPLikeT(strip);
}

function getSpanRangeMv({ samples }: Strip, fromMs: number, toMs: number): Range {
  return getVoltageRange(samples.subarray(fromMs / SAMPLE_PERIOD_MS, toMs / SAMPLE_PERIOD_MS + 1));
}

/** From the end of each QRS to the onset of the next. */
function listGaps({ beats }: Strip): WaveSpan[] {
  return beats.flatMap(({ qrs }, index) => {
    const next = beats[index + 1];
    return next ? [{ onsetMs: qrs.endMs, endMs: next.qrs.onsetMs }] : [];
  });
}

function sumHeightsMv(strip: Strip, spans: readonly WaveSpan[]): number {
  return spans
    .map(({ onsetMs, endMs }) => getSpanRangeMv(strip, onsetMs, endMs))
    .reduce((sum, [minMv, maxMv]) => sum + maxMv - minMv, 0);
}

/** A QRS little taller than its T and P waves makes three like waves, as in 3:1 flutter. */
function hasWaveLikeQrs(strip: Strip): boolean {
  const complexes = strip.beats.slice(1).map(({ qrs }) => qrs);
  return (
    sumHeightsMv(strip, complexes) < MIN_QRS_RATIO_TO_WAVES * sumHeightsMv(strip, listGaps(strip))
  );
}

/** An ST-T that dips further than it rises makes a sawtooth with the P wave after it. */
function hasDepressedStT(strip: Strip): boolean {
  const netHeightsMv = strip.beats.slice(0, -1).map(({ qrs, tWave }) => {
    const [minMv, maxMv] = getSpanRangeMv(strip, qrs.endMs, tWave.endMs);
    return minMv + maxMv - 2 * getLevelMv(strip, tWave.endMs);
  });
  return sumValues(netHeightsMv) < 0;
}

/** The smaller of the fall into a flutter wave's tip and the rise out of it, within `gap`. */
function measureToothMv(strip: Strip, wave: WaveSpan, gap: WaveSpan): number {
  const tipMs = getMidpointMs(wave);
  const [, crestBeforeMv] = getSpanRangeMv(strip, Math.max(wave.onsetMs, gap.onsetMs), tipMs);
  const [, crestAfterMv] = getSpanRangeMv(strip, tipMs, Math.min(wave.endMs, gap.endMs));
  return Math.min(crestBeforeMv, crestAfterMv) - getLevelMv(strip, tipMs);
}

/** Where the QRS and T hide all but one tooth in most cycles, it reads as an inverted P wave. */
function hidesSawtooth(strip: Strip): boolean {
  const gaps = listGaps(strip);
  const countTeeth = (gap: WaveSpan): number =>
    strip.flutterWaves
      .filter((wave) => isWithinWave(getMidpointMs(wave), gap))
      .filter((wave) => measureToothMv(strip, wave, gap) >= MIN_TOOTH_MV).length;
  return 2 * gaps.filter((gap) => countTeeth(gap) >= 2).length < gaps.length;
}

/** The height of each stroke from a crest to the next trough, or a trough to the next crest. */
function measureSwingsMv(samples: Float32Array): number[] {
  const swingsMv: number[] = [];
  let direction = 1;
  let startMv = samples[0] ?? 0;
  let extremeMv = startMv;
  for (let index = 1; index < samples.length; index += 1) {
    const mv = samples[index] as number;
    const advanceMv = direction * (mv - extremeMv);
    if (advanceMv > 0) extremeMv = mv;
    if (advanceMv > -MIN_SWING_MV) continue;
    swingsMv.push(Math.abs(extremeMv - startMv));
    direction = -direction;
    startMv = extremeMv;
    extremeMv = mv;
  }
  // The left edge cuts the first stroke.
  return swingsMv.slice(1);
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

/** Tremor nearly as large as the P waves hides their onset, and could be called artifact. */
function hasHeavyTremor(strip: Strip): boolean {
  const pWaves = strip.pWaves.slice(1, -1);
  const baselines = pWaves.map(({ onsetMs }) => {
    const tEndMs = strip.beats.findLast(({ peakMs }) => peakMs < onsetMs)?.tWave.endMs ?? 0;
    return { onsetMs: Math.min(Math.max(tEndMs, onsetMs - BASELINE_MS), onsetMs), endMs: onsetMs };
  });
  return sumHeightsMv(strip, baselines) > MAX_TREMOR_RATIO_TO_P * sumHeightsMv(strip, pWaves);
}

type AmbiguityTests = Partial<Record<RhythmId, readonly ((strip: Strip) => boolean)[]>>;

const TEXTBOOK_TESTS: AmbiguityTests = {
  sinusTachycardia: [hasPLikeT, hasWaveLikeQrs],
  junctional: [countsAsAccelerated],
  ventricularFibrillation: [imitatesTorsades],
  completeHeartBlock: [imitatesWenckebach],
};

const AMBIGUITY_TESTS: Readonly<Record<StripLevel, AmbiguityTests>> = {
  textbook: TEXTBOOK_TESTS,
  ward: {
    ...TEXTBOOK_TESTS,
    normalSinus: [hasHeavyTremor],
    sinusBradycardia: [hasHeavyTremor],
    sinusTachycardia: [hasPLikeT, hasWaveLikeQrs, hasDepressedStT, hasHeavyTremor],
    sinusArrhythmia: [hasHeavyTremor],
    atrialFlutter: [hidesSawtooth],
    pvc: [hasHeavyTremor],
    firstDegreeBlock: [imitatesThreeToOneFlutter, hasHeavyTremor],
    bundleBranchBlock: [hasHeavyTremor],
    preExcitation: [hasHeavyTremor],
  },
};

/**
 * Whether the strip could pass for another rhythm. A released key's strip cannot change, so these
 * are skipped and not redrawn. The strip is generated only if its rhythm has a test.
 */
export function isAmbiguousStrip(key: StripKey): boolean {
  const tests = AMBIGUITY_TESTS[key.level][key.rhythmId];
  if (!tests) return false;
  const strip = generateStrip(key);
  return tests.some((isAmbiguous) => isAmbiguous(strip));
}
