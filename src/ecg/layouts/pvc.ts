import { COUNTING_WINDOW_MS } from '@/ecg/paperScale';
import type { Beat, Morphology } from '@/ecg/strip';
import { createComplex, sampleComplexTiming } from '@/ecg/timing/complexes';
import { formatCountedBeats, getBeatsUntil } from '@/ecg/timing/countedBeats';
import { sampleCycleMs } from '@/ecg/timing/impulseTrain';
import type {
  LayoutContext,
  LayoutsByLevel,
  RhythmLayout,
  VentricularEvent,
} from '@/ecg/timing/layout';
import { sampleJitter, sampleRange, type Range } from '@/ecg/timing/range';
import { layOutSinusRhythm, NORMAL_PR_MS, STEADY_SPREAD_MS } from '@/ecg/timing/sinusRhythm';
import { layOutWardSinusRhythm, type WardSinusRanges } from '@/ecg/timing/wardSinusRhythm';
import type { Random } from '@/random/mulberry32';
import { sampleInteger, sampleItem, sampleWeightedItem } from '@/random/sampling';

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
    const timing = sampleComplexTiming(context, {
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

interface WardPattern {
  readonly weight: number;
  /** A PVC follows every this many sinus P waves. */
  readonly period: number;
  readonly variant?: 'multifocal' | 'couplet' | 'rOnT' | 'interpolated';
}

const WARD_PATTERNS: readonly WardPattern[] = [
  { weight: 30, period: Infinity },
  { weight: 8, period: 6 },
  { weight: 10, period: 4 },
  { weight: 14, period: 3 },
  { weight: 24, period: 2 },
  { weight: 10, period: 3, variant: 'multifocal' },
  { weight: 8, period: Infinity, variant: 'couplet' },
  { weight: 4, period: 7, variant: 'rOnT' },
  { weight: 4, period: Infinity, variant: 'interpolated' },
];
const WARD_SINUS: WardSinusRanges = { rateBpm: [52, 66, 73, 81, 89, 98, 114], maxSpreadMs: 36 };
/** Only a slow sinus cycle has room for a whole extra beat. */
const INTERPOLATED_SINUS: WardSinusRanges = { ...WARD_SINUS, rateBpm: [48, 57] };
const WARD_COUPLING_FRACTION_OF_CYCLE: Range = [0.52, 0.76];
const COUPLING_JITTER_MS = 8;
const T_CLEARANCE_MS: Range = [20, 50];
/** An R-on-T beat starts this long before the T wave would end. */
const R_ON_T_MS: Range = [50, 75];
const COUPLET_RR_MS: Range = [380, 460];

function sampleCouplingMs(
  random: Random,
  { variant }: WardPattern,
  beat: Beat,
  cycleMs: number,
): number {
  const qtMs = beat.tWave.endMs - beat.qrs.onsetMs;
  if (variant === 'rOnT') return qtMs - sampleRange(random, R_ON_T_MS);
  const earliestMs = qtMs + sampleRange(random, T_CLEARANCE_MS);
  if (variant === 'interpolated') return earliestMs;
  const drawnMs = cycleMs * sampleRange(random, WARD_COUPLING_FRACTION_OF_CYCLE);
  // Any later, and the next sinus P wave would show ahead of it.
  return Math.min(Math.max(earliestMs, drawnMs), cycleMs - (beat.prMs ?? 0));
}

/** Returns a function that lays out what one ectopic focus fires after a sinus beat. */
function sampleFocus(
  context: LayoutContext,
  pattern: WardPattern,
  [first, second]: readonly [Beat, Beat],
  morphology: Morphology,
): (previous: Beat) => VentricularEvent[] {
  const { random } = context;
  const cycleMs = second.peakMs - first.peakMs;
  const couplingMs = sampleCouplingMs(random, pattern, first, cycleMs);
  const coupletRrMs = pattern.variant === 'couplet' ? sampleRange(random, COUPLET_RR_MS) : null;
  const timing = sampleComplexTiming(context, {
    origin: 'ventricular',
    isPremature: true,
    morphology,
    // An early beat repolarizes sooner than the sinus beats do.
    cycleMs: (cycleMs + couplingMs) / 2,
    maxQtMs: coupletRrMs ?? cycleMs,
  });
  return (previous) => {
    const onsetMs = previous.qrs.onsetMs + couplingMs + sampleJitter(random, COUPLING_JITTER_MS);
    const onsetsMs = coupletRrMs ? [onsetMs, onsetMs + coupletRrMs] : [onsetMs];
    return onsetsMs.map((timeMs) => createComplex(timing, timeMs));
  };
}

/** A PVC is only seen to be early, and its pause measured, with a sinus beat on each side. */
function isEveryPvcReadable(
  layout: RhythmLayout,
  pattern: WardPattern,
  durationMs: number,
): boolean {
  const beats = getBeatsUntil(layout.complexes, durationMs);
  const isEveryPClear = beats.every(
    ({ isPremature, tWave }, index) =>
      !isPremature ||
      tWave.endMs <= (beats[index + 1]?.qrs.onsetMs ?? 0) - (beats[index + 1]?.prMs ?? 0),
  );
  const shown = pattern.variant === 'multifocal' ? /NEN+EN/ : /NE+N/;
  return !beats[0]?.isPremature && isEveryPClear && shown.test(formatCountedBeats(layout));
}

function layOutWard(context: LayoutContext): RhythmLayout | null {
  const { random, durationMs } = context;
  const pattern = sampleWeightedItem(random, WARD_PATTERNS, ({ weight }) => weight);
  const isInterpolated = pattern.variant === 'interpolated';
  const sinus = layOutWardSinusRhythm(context, isInterpolated ? INTERPOLATED_SINUS : WARD_SINUS);
  if (!sinus) return null;
  const beats = sinus.complexes.map(({ beat }) => beat) as [Beat, Beat];
  const morphologies: Morphology[] =
    pattern.variant === 'multifocal' ? ['ectopic', 'secondEctopic'] : ['ectopic'];
  const foci = morphologies.map((morphology) => sampleFocus(context, pattern, beats, morphology));
  const pvcIndex = samplePvcIndex(random, sinus.complexes);
  const hasPvc = (index: number): boolean => index > 0 && (index - pvcIndex) % pattern.period === 0;
  const complexes = sinus.complexes.flatMap((complex, index) => {
    const fireFocus = foci[index % foci.length];
    if (!hasPvc(index) || !fireFocus) return [complex];
    const pvcs = fireFocus(beats[index - 1] as Beat);
    return isInterpolated ? [...pvcs, complex] : pvcs;
  });
  const pWaves = sinus.pWaves.filter((_, index) => isInterpolated || !hasPvc(index));
  const layout = { ...sinus, complexes, pWaves };
  return isEveryPvcReadable(layout, pattern, durationMs) ? layout : null;
}

export const pvcLayouts: LayoutsByLevel = { textbook: layOutTextbook, ward: layOutWard };
