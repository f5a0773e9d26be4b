import { MS_PER_MINUTE } from '@/ecg/paperScale';
import type { Beat, PacingSpike, PWave } from '@/ecg/strip';
import { createComplex, type ComplexTiming } from '@/ecg/timing/complexes';
import { layOutConductedBeats, sampleSinusConduction } from '@/ecg/timing/conductedBeats';
import { getCountedBeats } from '@/ecg/timing/countedBeats';
import { sampleImpulseTimes } from '@/ecg/timing/impulseTrain';
import { bindRanges, type LayoutContext, type RhythmLayout } from '@/ecg/timing/layout';
import {
  PACING_RANGES,
  samplePacedTiming,
  sampleSpikes,
  type PacingRanges,
} from '@/ecg/timing/pacing';
import { isWithinRange, sampleRange, type Range } from '@/ecg/timing/range';
import { STEADY_SPREAD_MS } from '@/ecg/timing/sinusRhythm';
import { sampleItem } from '@/random/sampling';

interface Ranges extends PacingRanges {
  readonly sinusSpreadMs: number;
}

/**
 * Near three sinus cycles to two pacing intervals, spikes fall by turns on an ST segment and
 * between beats. At other ratios they drift through the QRS and fuse with it.
 */
const SINUS_FRACTION_OF_INTERVAL: Range = [0.655, 0.678];
/** From a QRS onset to the first spike. */
const FIRST_SPIKE_DELAY_MS: Range = [120, 220];
const QRS_CLEARANCE_MS = 20;
/** Around the end of the T wave, a reader cannot say whether a spike should have captured. */
const REFRACTORY_CLEARANCE_MS = 90;
const RECOVERY_CLEARANCE_MS = 30;

/** What a spike does between `beat` and `nextPWave`; null where that is open to doubt. */
function getCapture(
  timeMs: number,
  { qrs, tWave }: Beat,
  nextPWave: PWave,
): PacingSpike['capture'] | null {
  const refractoryMs: Range = [qrs.endMs + QRS_CLEARANCE_MS, tWave.endMs - REFRACTORY_CLEARANCE_MS];
  const recoveredMs: Range = [tWave.endMs + RECOVERY_CLEARANCE_MS, nextPWave.onsetMs];
  if (isWithinRange(timeMs, refractoryMs)) return 'refractory';
  return isWithinRange(timeMs, recoveredMs) ? 'captured' : null;
}

/** Each capture hides the next P wave and replaces its beat, as a PVC does. */
function addUndersensedSpikes(
  sinus: RhythmLayout,
  spikes: readonly PacingSpike[],
  pacedTiming: ComplexTiming,
): RhythmLayout | null {
  const complexes = [...sinus.complexes];
  const pacingSpikes: PacingSpike[] = [];
  for (const spike of spikes) {
    const nextIndex = sinus.complexes.findIndex(({ beat }) => beat.qrs.onsetMs > spike.timeMs);
    const beat = sinus.complexes[nextIndex - 1]?.beat;
    const nextPWave = sinus.pWaves[nextIndex];
    const capture = beat && nextPWave && getCapture(spike.timeMs, beat, nextPWave);
    if (!capture) return null;
    if (capture === 'captured') complexes[nextIndex] = createComplex(pacedTiming, spike.timeMs);
    pacingSpikes.push({ ...spike, capture, isUndersensed: true });
  }
  const pWaves = sinus.pWaves.filter((_, index) => complexes[index]?.beat.origin === 'sinus');
  return { complexes, pWaves, pacingSpikes };
}

/** Without the beat before it, a spike reads as failure to capture, or as ordinary pacing. */
function startsWithSinusBeat({ complexes, pacingSpikes = [] }: RhythmLayout): boolean {
  const [first] = getCountedBeats(complexes);
  return (
    first?.origin === 'sinus' &&
    !pacingSpikes.some(({ timeMs }) => isWithinRange(timeMs, [0, first.peakMs]))
  );
}

function layOut(context: LayoutContext, ranges: Ranges): RhythmLayout | null {
  const { random } = context;
  const intervalMs = MS_PER_MINUTE / sampleItem(random, ranges.ratesBpm);
  const cycleMs = intervalMs * sampleRange(random, SINUS_FRACTION_OF_INTERVAL);
  const sinus = sampleSinusConduction(context, { cycleMs });
  const startMs = -cycleMs * (1 + 3 * random());
  const onsetsMs = sampleImpulseTimes(context, {
    cycleMs,
    spreadMs: ranges.sinusSpreadMs,
    startMs,
  });
  const timesMs = sampleImpulseTimes(context, {
    cycleMs: intervalMs,
    spreadMs: 0,
    startMs: startMs + sinus.prMs + sampleRange(random, FIRST_SPIKE_DELAY_MS),
  }).filter((timeMs) => timeMs < context.durationMs);
  const layout = addUndersensedSpikes(
    layOutConductedBeats(sinus, onsetsMs),
    sampleSpikes(random, 'ventricular', timesMs, ranges),
    { ...samplePacedTiming(context, cycleMs), isPremature: true },
  );
  return layout && startsWithSinusBeat(layout) ? layout : null;
}

export const failureToSenseLayouts = bindRanges(layOut, {
  textbook: { ...PACING_RANGES.textbook, ratesBpm: [50, 55, 60], sinusSpreadMs: STEADY_SPREAD_MS },
  ward: { ...PACING_RANGES.ward, ratesBpm: [45, 50, 55, 60], sinusSpreadMs: 30 },
});
