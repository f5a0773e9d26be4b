import { getPToQrsIntervals } from '@/ecg/findings/measurements';
import { COUNTING_WINDOW_MS } from '@/ecg/paperScale';
import type { Beat, WaveSpan } from '@/ecg/strip';
import { createComplex, sampleComplexTiming } from '@/ecg/timing/complexes';
import { getCountedBeats } from '@/ecg/timing/countedBeats';
import { sampleCycleMs, sampleImpulseTimes } from '@/ecg/timing/impulseTrain';
import { getDifferences } from '@/ecg/timing/intervals';
import { bindRanges, type LayoutContext, type RhythmLayout } from '@/ecg/timing/layout';
import type { Range } from '@/ecg/timing/range';
import { sampleSinusPWaves, STEADY_SPREAD_MS } from '@/ecg/timing/sinusRhythm';
import { sampleItem } from '@/random/sampling';

interface EscapePacemaker extends Pick<Beat, 'origin' | 'morphology'> {
  readonly rateBpm: Range;
  /** A wide beat's T wave is lowered, because a P wave would barely deform one of full size. */
  readonly tWaveGain: number;
}

interface Ranges {
  readonly atrialRateBpm: Range;
  readonly spreadMs: number;
  readonly escapePacemakers: readonly EscapePacemaker[];
}

const QRS_MARGIN_MS = 15;

/** Near a whole-number ratio, P waves keep their distance from the QRS and look conducted. */
function canImitateConduction(rateRatio: number): boolean {
  return rateRatio <= 1.5 || Math.abs(rateRatio - Math.round(rateRatio)) < 0.25;
}

/** A distance that only rises could be read as Wenckebach. */
function hasWanderingPToQrsDistance({ complexes, pWaves }: RhythmLayout): boolean {
  const intervals = getPToQrsIntervals({ beats: getCountedBeats(complexes), pWaves });
  const changesMs = getDifferences(intervals.map(({ fromMs, toMs }) => toMs - fromMs));
  return changesMs.some((changeMs) => changeMs > 0) && changesMs.some((changeMs) => changeMs < 0);
}

function overlapsRange({ onsetMs, endMs }: WaveSpan, fromMs: number, toMs: number): boolean {
  return endMs > fromMs && onsetMs < toMs;
}

/** A learner sets the calipers on two consecutive P waves that no QRS or T wave touches. */
function hasClearPWavePair({ complexes, pWaves }: RhythmLayout): boolean {
  const clearFlags = pWaves
    .filter(({ onsetMs, endMs }) => onsetMs >= 0 && endMs <= COUNTING_WINDOW_MS)
    .map(
      (pWave) =>
        !complexes.some(({ beat }) => overlapsRange(pWave, beat.qrs.onsetMs, beat.tWave.endMs)),
    );
  return clearFlags.some((isClear, index) => isClear && clearFlags[index + 1]);
}

/** A P wave that touches a QRS makes it measure wider than it is. */
function areMostComplexesClear({ complexes, pWaves }: RhythmLayout): boolean {
  const beats = getCountedBeats(complexes);
  const touchedBeats = beats.filter(({ qrs }) =>
    pWaves.some((pWave) =>
      overlapsRange(pWave, qrs.onsetMs - QRS_MARGIN_MS, qrs.endMs + QRS_MARGIN_MS),
    ),
  );
  return touchedBeats.length * 2 < beats.length;
}

function layOut(
  context: LayoutContext,
  { atrialRateBpm, spreadMs, escapePacemakers }: Ranges,
): RhythmLayout | null {
  const { random } = context;
  const { origin, morphology, rateBpm, tWaveGain } = sampleItem(random, escapePacemakers);
  const escape = { cycleMs: sampleCycleMs(random, rateBpm), spreadMs };
  const sinusNode = { cycleMs: sampleCycleMs(random, atrialRateBpm), spreadMs };
  if (canImitateConduction(escape.cycleMs / sinusNode.cycleMs)) return null;
  const timing = sampleComplexTiming(context, { origin, morphology, cycleMs: escape.cycleMs });
  const layout = {
    pWaves: sampleSinusPWaves(context, sinusNode, () => 'dissociated'),
    complexes: sampleImpulseTimes(context, escape).map((onsetMs) => createComplex(timing, onsetMs)),
    tWaveGain,
  };
  const isUnambiguous =
    hasWanderingPToQrsDistance(layout) &&
    hasClearPWavePair(layout) &&
    areMostComplexesClear(layout);
  return isUnambiguous ? layout : null;
}

export const completeHeartBlockLayouts = bindRanges(layOut, {
  textbook: {
    atrialRateBpm: [70, 100],
    spreadMs: STEADY_SPREAD_MS,
    escapePacemakers: [
      { origin: 'junctional', morphology: 'narrow', rateBpm: [42, 50], tWaveGain: 0.8 },
      { origin: 'ventricular', morphology: 'ectopic', rateBpm: [32, 38], tWaveGain: 0.5 },
    ],
  },
  ward: {
    atrialRateBpm: [62, 112],
    spreadMs: 24,
    escapePacemakers: [
      { origin: 'junctional', morphology: 'narrow', rateBpm: [41, 54], tWaveGain: 0.7 },
      {
        origin: 'ventricular',
        morphology: 'bundleBranchBlock',
        rateBpm: [30, 39],
        tWaveGain: 0.85,
      },
    ],
  },
});
