import { COUNTING_WINDOW_MS } from '@/ecg/paperScale';
import type { Beat, PacingSpike } from '@/ecg/strip';
import { sampleUntilAccepted } from '@/random/sampling';

import type { LayoutContext, LayOutRhythm, RhythmLayout } from './layout';

/** A peak nearer than this to a six-second mark or an edge could be counted either way. */
const PEAK_CLEARANCE_MS = 60;
/** A spike nearer than this to the right edge has no QRS after it, as if it had failed. */
const SPIKE_CLEARANCE_MS = { atrial: 280, ventricular: 160 };

function isAmbiguousBeat({ peakMs, qrs, prMs }: Beat, durationMs: number): boolean {
  const isPWaveCutOff = peakMs > 0 && qrs.onsetMs - (prMs ?? 0) < 0;
  const clearanceMs = Math.min(
    Math.abs(peakMs),
    Math.abs(peakMs - COUNTING_WINDOW_MS),
    Math.abs(peakMs - durationMs),
  );
  return isPWaveCutOff || clearanceMs < PEAK_CLEARANCE_MS;
}

function isAmbiguousSpike({ timeMs, chamber }: PacingSpike, durationMs: number): boolean {
  return timeMs < durationMs && timeMs > durationMs - SPIKE_CLEARANCE_MS[chamber];
}

function hasClearEdges(
  { complexes, pacingSpikes = [] }: RhythmLayout,
  durationMs: number,
): boolean {
  return (
    !complexes.some(({ beat }) => isAmbiguousBeat(beat, durationMs)) &&
    !pacingSpikes.some((spike) => isAmbiguousSpike(spike, durationMs))
  );
}

/** Draws from the context's stream until a layout has its required features and clear edges. */
export function sampleLayout(layOut: LayOutRhythm, context: LayoutContext): RhythmLayout {
  return sampleUntilAccepted(() => {
    const layout = layOut(context);
    return layout && hasClearEdges(layout, context.durationMs) ? layout : null;
  });
}
