import { COUNTING_WINDOW_MS } from '@/ecg/paperScale';
import type { Morphology } from '@/ecg/strip';
import { createComplex, sampleComplexTiming } from '@/ecg/timing/complexes';
import { sampleCycleMs } from '@/ecg/timing/impulseTrain';
import type {
  LayoutContext,
  LayoutsByLevel,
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
function layOutTextbook(context: LayoutContext): RhythmLayout {
  const { random, durationMs } = context;
  const cycleMs = sampleCycleMs(random, SINUS_RATE_BPM);
  const sinus = layOutSinusRhythm(context, cycleMs, NORMAL_PR_MS, STEADY_SPREAD_MS);
  const pvcIndex = samplePvcIndex(random, sinus.complexes);
  const complexes = [...sinus.complexes];
  sampleItem(random, Object.values(PATTERNS)).forEach((offsets, focusIndex) => {
    const morphology: Morphology = focusIndex === 0 ? 'ectopic' : 'secondEctopic';
    const timing = sampleComplexTiming(random, {
      origin: 'ventricular',
      isPremature: true,
      morphology,
      cycleMs,
    });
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

export const pvcLayouts: LayoutsByLevel = { textbook: layOutTextbook, ward: layOutTextbook };
