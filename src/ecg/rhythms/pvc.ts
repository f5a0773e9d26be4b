import { getPrematureBeats, getPrematureQrsMs } from '@/ecg/findings/measurements';
import { COUNTING_WINDOW_MS } from '@/ecg/paperScale';
import type { RhythmDef } from '@/ecg/rhythmDef';
import { NORMAL_PR, UNDERLYING_RATE } from '@/ecg/sharedCriteria';
import { createComplex, sampleComplexTiming } from '@/ecg/timing/complexes';
import { sampleCycleMs } from '@/ecg/timing/impulseTrain';
import type {
  LayoutContext,
  Morphology,
  RhythmLayout,
  VentricularEvent,
} from '@/ecg/timing/layout';
import { sampleRange, type Range } from '@/ecg/timing/range';
import { layOutSinusRhythm, NORMAL_PR_MS, STEADY_SPREAD_MS } from '@/ecg/timing/sinusRhythm';
import type { Random } from '@/random/mulberry32';
import { sampleInteger, sampleItem } from '@/random/sampling';

const SINUS_RATE_BPM: Range = [64, 90];
const COUPLING_FRACTION_OF_CYCLE: Range = [0.6, 0.7];
/** The beats that each ectopic focus replaces, counted from a PVC in the marked six seconds. */
const PATTERNS: Record<string, readonly (readonly number[])[]> = {
  single: [[0]],
  occasional: [[0, 5]],
  trigeminy: [[-6, -3, 0, 3, 6, 9, 12]],
  shortBigeminy: [[0, 2, 4]],
  multiform: [[0], [-3, 3]],
};

/** Picks a beat with two sinus beats before it and one after, all in the marked six seconds. */
function samplePvcIndex(random: Random, complexes: readonly VentricularEvent[]): number {
  const countBeatsBefore = (timeMs: number): number =>
    complexes.filter(({ beat }) => beat.peakMs < timeMs).length;
  return sampleInteger(random, countBeatsBefore(0) + 2, countBeatsBefore(COUNTING_WINDOW_MS) - 2);
}

/** The sinus node keeps time and its P wave is lost in the PVC, so the pause is compensatory. */
function layOutPvc(context: LayoutContext): RhythmLayout {
  const { random, durationMs } = context;
  const cycleMs = sampleCycleMs(random, SINUS_RATE_BPM);
  const sinus = layOutSinusRhythm(context, cycleMs, NORMAL_PR_MS, STEADY_SPREAD_MS);
  const pvcIndex = samplePvcIndex(random, sinus.complexes);
  const complexes = [...sinus.complexes];
  sampleItem(random, Object.values(PATTERNS)).forEach((offsets, focusIndex) => {
    const morphology: Morphology = focusIndex === 0 ? 'ectopic' : 'secondEctopic';
    const timing = sampleComplexTiming(random, { origin: 'premature', morphology, cycleMs });
    const couplingMs = cycleMs * sampleRange(random, COUPLING_FRACTION_OF_CYCLE);
    for (const index of offsets.map((offset) => pvcIndex + offset)) {
      const previous = complexes[index - 1]?.beat;
      const next = complexes[index + 1]?.beat;
      // A PVC is only seen to be early and compensated with both neighbours on the strip.
      if (previous && next && previous.peakMs > 0 && next.peakMs < durationMs) {
        complexes[index] = createComplex(timing, previous.qrs.onsetMs + couplingMs);
      }
    }
  });
  const pWaves = sinus.pWaves.filter((_, index) => complexes[index]?.beat.origin === 'sinus');
  return { complexes, pWaves };
}

export const pvc: RhythmDef = {
  id: 'pvc',
  name: 'PVC',
  nameInSentence: 'sinus rhythm with PVCs',
  fullName: 'Premature ventricular complexes',
  otherNames: ['premature ventricular complex or contraction', 'ventricular ectopic'],
  group: 'ventricular',
  isLethal: false,
  hallmark: 'An early, wide beat, then a pause',
  mechanism:
    'A spot in a ventricle fires before the next sinus beat is due. The impulse spreads slowly from cell to cell, so the complex is wide. The sinus node keeps its own time, which leaves a pause.',
  criteria: {
    rate: UNDERLYING_RATE,
    regularity: {
      allowed: ['earlyBeats'],
      summary: 'Interrupted by early beats',
      clause: 'an early beat comes before each pause',
    },
    pWaves: {
      allowed: ['sinusBeatsOnly'],
      summary: 'None before the PVC',
      clause: 'only the early beats lack a P wave',
    },
    pr: { ...NORMAL_PR, summary: 'On the sinus beats only' },
    qrs: {
      allowed: ['mixed'],
      summary: 'PVC wide, its T opposite',
      clause: 'an early, wide beat stands out from the rest',
    },
  },
  decidingFindings: ['regularity'],
  ruleOutOrder: ['qrs'],
  explain: (strip) => {
    const count = getPrematureBeats(strip).length;
    const widthMs = getPrematureQrsMs(strip);
    return count === 1
      ? `One beat comes early, ${widthMs} ms wide and with no P wave before it. After a pause, the sinus rhythm carries on.`
      : `There are ${count} early beats, up to ${widthMs} ms wide and with no P wave before them. After each pause, the sinus rhythm carries on.`;
  },
  lookAlikes: [
    {
      rhythmId: 'ventricularTachycardia',
      decidingFeature:
        'Sinus beats carry on between PVCs. It takes three or more fast, wide beats in a row to make VT.',
    },
    {
      rhythmId: 'mobitzII',
      decidingFeature:
        'See what starts the pause: an early, wide beat with a PVC, but a lone P wave in a block.',
    },
  ],
  mistakes: [
    'Naming only the underlying rhythm. Read the whole strip, because a single odd beat changes the answer.',
    'Calling the pause a block. It is compensatory: the beats on either side of the PVC are two normal cycles apart.',
  ],
  caveats: [
    'A PVC on every second beat is bigeminy, on every third trigeminy, and two together are a couplet. PVCs of differing shapes are multiform, or multifocal.',
  ],
  significance:
    'Occasional PVCs are common in healthy people. They matter more in a damaged heart, and when they are frequent, multiform, in runs or landing on a T wave, where they can set off VT or VF.',
  causes: [
    'Often none is found',
    'Stress, caffeine, alcohol and stimulants',
    'Low potassium or magnesium',
    'Ischaemia, an old infarct or cardiomyopathy',
    'Digoxin toxicity',
  ],
  source: {
    title: 'StatPearls: Ventricular premature complexes',
    url: 'https://statpearls.com/point-of-care/31088',
  },
  layOutEvents: layOutPvc,
};
