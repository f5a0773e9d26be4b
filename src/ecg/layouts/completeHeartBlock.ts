import { createComplex, getCountedBeats, sampleComplexTiming } from '@/ecg/timing/complexes';
import { sampleCycleMs, sampleImpulseTimes } from '@/ecg/timing/impulseTrain';
import { getDifferences } from '@/ecg/timing/intervals';
import type { LayoutContext, RhythmLayout } from '@/ecg/timing/layout';
import type { Range } from '@/ecg/timing/range';
import { sampleSinusPWaves, STEADY_SPREAD_MS } from '@/ecg/timing/sinusRhythm';
import { sampleItem } from '@/random/sampling';

const ATRIAL_RATE_BPM: Range = [70, 100];
const ESCAPE_PACEMAKERS = [
  { origin: 'junctional', morphology: 'narrow', rateBpm: [42, 50] },
  { origin: 'ventricular', morphology: 'ectopic', rateBpm: [32, 38] },
] as const;
/** A P wave that rides on a steep T wave would barely deform it. */
const T_WAVE_GAIN = 0.75;

/** Near a whole-number ratio, P waves keep their distance from the QRS and look conducted. */
function canImitateConduction(rateRatio: number): boolean {
  return rateRatio <= 1.5 || Math.abs(rateRatio - Math.round(rateRatio)) < 0.25;
}

/** A distance that only rises could be read as Wenckebach. */
function hasWanderingPToQrsDistance({ complexes, pWaves }: RhythmLayout): boolean {
  const distancesMs = getCountedBeats(complexes).flatMap(({ qrs }) => {
    const pWave = pWaves.filter(({ onsetMs }) => onsetMs >= 0 && onsetMs < qrs.onsetMs).pop();
    return pWave ? qrs.onsetMs - pWave.onsetMs : [];
  });
  const changesMs = getDifferences(distancesMs);
  return changesMs.some((changeMs) => changeMs > 0) && changesMs.some((changeMs) => changeMs < 0);
}

export function layOutCompleteHeartBlock(context: LayoutContext): RhythmLayout | null {
  const { random } = context;
  const { origin, morphology, rateBpm } = sampleItem(random, ESCAPE_PACEMAKERS);
  const escape = { cycleMs: sampleCycleMs(random, rateBpm), spreadMs: STEADY_SPREAD_MS };
  const sinusNode = { cycleMs: sampleCycleMs(random, ATRIAL_RATE_BPM), spreadMs: STEADY_SPREAD_MS };
  if (canImitateConduction(escape.cycleMs / sinusNode.cycleMs)) return null;
  const timing = sampleComplexTiming(random, { origin, morphology, cycleMs: escape.cycleMs });
  const layout = {
    pWaves: sampleSinusPWaves(context, sinusNode, () => 'dissociated'),
    complexes: sampleImpulseTimes(context, escape).map((onsetMs) => createComplex(timing, onsetMs)),
    tWaveGain: T_WAVE_GAIN,
  };
  return hasWanderingPToQrsDistance(layout) ? layout : null;
}
