import { MS_PER_MINUTE } from '@/ecg/paperScale';
import { isNarrow, rescaleQtMs, type ComplexTiming } from '@/ecg/timing/complexes';
import { sampleSinusConduction, type Conduction } from '@/ecg/timing/conductedBeats';
import { sampleCycleMs } from '@/ecg/timing/impulseTrain';
import {
  getDifferences,
  getMeanRateBpm,
  getRrIntervalsMs,
  getSpread,
} from '@/ecg/timing/intervals';
import type { LayoutContext, RhythmLayout } from '@/ecg/timing/layout';
import { isWithinRange, type Range } from '@/ecg/timing/range';
import { WARD_NORMAL_PR_MS } from '@/ecg/timing/sinusRhythm';
import { sampleWardSpreadMs } from '@/ecg/timing/wardSinusRhythm';

/** The sinus rhythm that a patient has before the strip's rhythm begins. */
export interface LeadInSinus {
  readonly cycleMs: number;
  readonly spreadMs: number;
  readonly conduction: Conduction;
}

/** Far enough inside the normal limits for four seconds of trace to show it. */
const NORMAL_RATE_BPM: Range = [63, 96];
/** A P-P interval over this many cycles spans a pause or an early beat. */
export const MAX_REGULAR_CYCLE_RATIO = 1.15;

export function getMeanRrMs({ complexes }: RhythmLayout): number {
  return MS_PER_MINUTE / getMeanRateBpm(getRrIntervalsMs(complexes.map(({ beat }) => beat)));
}

/** The timing of the strip's narrow complexes, as it would be at `cycleMs`. */
function getNarrowTiming(
  layout: RhythmLayout,
  cycleMs: number,
  keepsRate: boolean,
): ComplexTiming | null {
  const beat = layout.complexes.find(({ beat }) => isNarrow(beat))?.beat;
  if (!beat) return null;
  const { origin, morphology, qrs, peakMs, tWave } = beat;
  const qtMs = tWave.endMs - qrs.onsetMs;
  return {
    origin: 'sinus',
    isPremature: false,
    morphology,
    qrsMs: qrs.endMs - qrs.onsetMs,
    onsetToPeakMs: peakMs - qrs.onsetMs,
    qtMs: keepsRate && origin === 'sinus' ? qtMs : rescaleQtMs(qtMs, getMeanRrMs(layout), cycleMs),
  };
}

/** The patient's own P wave, PR and narrow QRS where the strip shows them, and new ones elsewhere. */
function sampleConduction(
  context: LayoutContext,
  layout: RhythmLayout,
  cycleMs: number,
  keepsRate: boolean,
): Conduction {
  const sampled = sampleSinusConduction(context, { cycleMs });
  const pWave = layout.pWaves.find(({ focus }) => focus === 'sinus');
  const prsMs = layout.complexes.flatMap(({ beat }) =>
    beat.origin === 'sinus' && !beat.deltaWave ? (beat.prMs ?? []) : [],
  );
  return {
    focus: 'sinus',
    pDurationMs: pWave ? pWave.endMs - pWave.onsetMs : sampled.pDurationMs,
    prMs: prsMs.length > 0 ? Math.min(...prsMs) : sampled.prMs,
    timing: getNarrowTiming(layout, cycleMs, keepsRate) ?? sampled.timing,
  };
}

/** For a rhythm in which the sinus node keeps its rate. */
export function continueSinus(context: LayoutContext, layout: RhythmLayout): LeadInSinus {
  const intervalsMs = getDifferences(
    layout.pWaves.filter(({ focus }) => focus === 'sinus').map(({ onsetMs }) => onsetMs),
  );
  const shortestMs = Math.min(...intervalsMs);
  const spreadMs = getSpread(intervalsMs.filter((ms) => ms < MAX_REGULAR_CYCLE_RATIO * shortestMs));
  const cycleMs = shortestMs + spreadMs / 2;
  return { cycleMs, spreadMs, conduction: sampleConduction(context, layout, cycleMs, true) };
}

/** For a rhythm that hides the sinus node, or changes its rate. */
export function sampleSinus(
  context: LayoutContext,
  layout: RhythmLayout,
  rateBpm: Range,
): LeadInSinus {
  const cycleMs = sampleCycleMs(context.random, rateBpm);
  return {
    cycleMs,
    spreadMs: sampleWardSpreadMs(context, cycleMs),
    conduction: sampleConduction(context, layout, cycleMs, false),
  };
}

export function isNormalSinus({ cycleMs, conduction }: LeadInSinus): boolean {
  return (
    isWithinRange(MS_PER_MINUTE / cycleMs, NORMAL_RATE_BPM) &&
    conduction.prMs <= Math.max(...WARD_NORMAL_PR_MS)
  );
}
