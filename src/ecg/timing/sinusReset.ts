import { sampleInteger } from '@/random/sampling';

import { concatLayouts, layOutConductedBeats, type Conduction } from './conductedBeats';
import { formatCountedBeats } from './countedBeats';
import { sampleImpulseTimes } from './impulseTrain';
import type { LayoutContext, RhythmLayout } from './layout';

/** Room after an early beat's pause for the next P wave and its QRS. */
const NEXT_BEAT_MS = 320;

interface ResetPattern {
  readonly sinus: Conduction;
  readonly cycleMs: number;
  readonly spreadMs: number;
  /** Sinus beats between two early beats. */
  readonly sinusBeatCount: number;
  /** From the last sinus P wave to the early impulse. */
  readonly couplingMs: number;
  /** From the early impulse to the next sinus P wave. */
  readonly returnMs: number;
  readonly layOutEarlyBeat: (impulseMs: number) => RhythmLayout;
}

/**
 * Sinus rhythm with early beats, each of which resets the sinus node. Returns null unless the
 * marked six seconds show the sinus cycle, and an early beat between two sinus beats.
 */
export function layOutSinusResets(
  context: LayoutContext,
  pattern: ResetPattern,
): RhythmLayout | null {
  const { random, durationMs } = context;
  const { sinus, cycleMs, spreadMs, sinusBeatCount, couplingMs, returnMs } = pattern;
  const layOutFrom = (startMs: number, beatCount: number): RhythmLayout[] => {
    const onsetsMs = sampleImpulseTimes(context, { cycleMs, spreadMs, startMs });
    const impulseMs = (onsetsMs[beatCount - 1] ?? Infinity) + couplingMs;
    if (impulseMs + returnMs + NEXT_BEAT_MS > durationMs) {
      return [layOutConductedBeats(sinus, onsetsMs)];
    }
    return [
      layOutConductedBeats(sinus, onsetsMs.slice(0, beatCount)),
      pattern.layOutEarlyBeat(impulseMs),
      ...layOutFrom(impulseMs + returnMs, sinusBeatCount),
    ];
  };
  // The first two beats come before the left edge.
  const firstBeatCount = 2 + sampleInteger(random, 1, Math.min(sinusBeatCount, 5));
  const layout = concatLayouts(layOutFrom(-cycleMs * (1 + random()), firstBeatCount));
  const beats = formatCountedBeats(layout);
  const sinusRun = 'N'.repeat(Math.min(sinusBeatCount, 3));
  return beats.includes('NNEN') && beats.includes(sinusRun) ? layout : null;
}
