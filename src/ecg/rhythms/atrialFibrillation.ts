import { getRrRangeMs } from '@/ecg/findings/measurements';
import type { RhythmDef } from '@/ecg/rhythmDef';
import { NO_PR, UNDERLYING_RATE, USUALLY_NARROW_QRS } from '@/ecg/sharedCriteria';
import type { Beat } from '@/ecg/strip';
import {
  createComplex,
  getBeatsUntil,
  getCountedBeats,
  sampleComplexTiming,
} from '@/ecg/timing/complexes';
import { sampleFibrillation, type FibrillationRanges } from '@/ecg/timing/fibrillation';
import { sampleCycleMs } from '@/ecg/timing/impulseTrain';
import {
  getDifferences,
  getMeanRateBpm,
  getRrIntervalsMs,
  getSpread,
} from '@/ecg/timing/intervals';
import type { LayoutContext, RhythmLayout, VentricularEvent } from '@/ecg/timing/layout';
import { sampleQuantiles, type Quantiles, type Range } from '@/ecg/timing/range';

const MEAN_RATE_BPM: Range = [70, 140];
/** Skewed, because the AV node limits how short an interval can be but not how long. */
const RR_FRACTION_OF_MEAN: Quantiles = [0.68, 0.8, 0.96, 1.16, 1.48];
const MIN_RR_MS = 305;
const MIN_RR_SPREAD_MS = 240;
const VISIBLE_RR_CHANGE_MS = 80;
/** T waves are flatter in real AF, which also leaves the fibrillatory waves in view. */
const T_WAVE_GAIN = 0.7;
const WAVE_RANGES: FibrillationRanges = {
  frequencyHz: [5.2, 7.4],
  fineProbability: 0.6,
  peakToPeakMv: { fine: [0.05, 0.08], coarse: [0.11, 0.17] },
  minPeakToPeakMv: 0.04,
};

function isPlainlyIrregular(beats: readonly Beat[]): boolean {
  const rrMs = getRrIntervalsMs(beats);
  const changesMs = getDifferences(rrMs);
  const visibleChanges = changesMs.filter((changeMs) => Math.abs(changeMs) >= VISIBLE_RR_CHANGE_MS);
  return getSpread(rrMs) >= MIN_RR_SPREAD_MS && visibleChanges.length * 2 >= changesMs.length;
}

function layOutAtrialFibrillation({ random, durationMs }: LayoutContext): RhythmLayout | null {
  const cycleMs = sampleCycleMs(random, MEAN_RATE_BPM);
  const getRrMs = (fraction: number): number => Math.max(MIN_RR_MS, fraction * cycleMs);
  const timing = sampleComplexTiming(random, {
    origin: 'supraventricular',
    morphology: 'narrow',
    cycleMs,
    maxQtMs: getRrMs(RR_FRACTION_OF_MEAN[0]),
  });
  const complexes: VentricularEvent[] = [];
  let onsetMs = -cycleMs * (1 + random());
  while (onsetMs < durationMs + cycleMs) {
    complexes.push(createComplex(timing, onsetMs));
    onsetMs += getRrMs(sampleQuantiles(random, RR_FRACTION_OF_MEAN));
  }
  const rateBpm = getMeanRateBpm(getRrIntervalsMs(getBeatsUntil(complexes, durationMs)));
  if (rateBpm < MEAN_RATE_BPM[0] || rateBpm > MEAN_RATE_BPM[1]) return null;
  if (!isPlainlyIrregular(getCountedBeats(complexes))) return null;
  const fibrillation = sampleFibrillation(random, WAVE_RANGES);
  return { complexes, pWaves: [], fibrillation, tWaveGain: T_WAVE_GAIN };
}

export const atrialFibrillation: RhythmDef = {
  id: 'atrialFibrillation',
  name: 'Atrial fibrillation',
  nameInSentence: 'atrial fibrillation',
  fullName: 'Atrial fibrillation',
  otherNames: ['AF', 'A-fib'],
  group: 'atrial',
  isLethal: false,
  hallmark: 'Irregularly irregular, no P waves',
  mechanism:
    'Many small wavefronts wander through the atria, which quiver instead of contracting. The AV node lets impulses through at random.',
  criteria: {
    rate: { ...UNDERLYING_RATE, summary: 'Any, often fast' },
    regularity: {
      // Early beats and pauses occur in AF too, so there it takes P waves to rule it out.
      allowed: ['irregular', 'earlyBeats', 'pauses'],
      summary: 'Irregularly irregular',
      clause: 'the beats are irregular, with no pattern',
    },
    pWaves: {
      // Fine fibrillatory waves can be invisible, so a quiet baseline does not rule AF out.
      allowed: ['fibrillatory', 'absent'],
      summary: 'None; the baseline quivers',
      clause: 'there are no P waves, only a quivering baseline',
    },
    pr: NO_PR,
    qrs: USUALLY_NARROW_QRS,
  },
  decidingFindings: ['pWaves', 'regularity'],
  ruleOutOrder: ['regularity', 'pWaves'],
  explain: (strip) => {
    const { shortestMs, longestMs } = getRrRangeMs(strip);
    return `The R-R jumps between ${shortestMs} and ${longestMs} ms with no pattern, and a quivering baseline has replaced the P waves.`;
  },
  lookAlikes: [
    {
      rhythmId: 'atrialFlutter',
      decidingFeature:
        'Fibrillatory waves keep changing in size and spacing. Flutter waves are identical and march out.',
    },
    {
      rhythmId: 'mobitzI',
      decidingFeature:
        'Both are irregular, but Mobitz I has clear P waves and its groups of beats repeat.',
    },
  ],
  mistakes: [
    'Reading coarse fibrillatory waves as P waves. True P waves share one shape and keep time.',
    'Taking the rate from one R-R interval. They all differ, so count the complexes in six seconds.',
  ],
  caveats: [
    'Over 100 bpm it is called AF with a rapid ventricular response. The faster it runs, the more regular it looks, so use calipers.',
  ],
  significance:
    'It is the most common sustained arrhythmia. Blood pools in the quivering atria and can clot, which raises the risk of stroke about fivefold. A rate that stays fast can lead to heart failure.',
  causes: [
    'Older age and hypertension',
    'Valve disease, coronary disease and heart failure',
    'Hyperthyroidism',
    'Alcohol',
    'Sleep apnoea and lung disease',
  ],
  source: {
    title: 'Piedmont Healthcare: Atrial fibrillation',
    url: 'https://piedmont.org/marcus-heart-valve-center/conditions-diseases/atrial-fibrillation',
  },
  layOutEvents: layOutAtrialFibrillation,
};
