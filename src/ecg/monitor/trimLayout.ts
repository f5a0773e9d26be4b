import type { Beat } from '@/ecg/strip';
import type { RhythmLayout } from '@/ecg/timing/layout';
import { U_END_FRACTION } from '@/ecg/ward/stTSegment';

/** Absorbs rounding between a P wave's onset and its beat's PR. */
const TOLERANCE_MS = 1;

function getBeatOnsetMs({ qrs, prMs }: Beat): number {
  return qrs.onsetMs - (prMs ?? 0);
}

function reachesStrip({ qrs, tWave }: Beat): boolean {
  return qrs.endMs + U_END_FRACTION * (tWave.endMs - qrs.endMs) > 0;
}

/** The onset of the first P wave, complex or spike. */
export function getFirstEventMs({ pWaves, complexes, pacingSpikes }: RhythmLayout): number {
  return Math.min(
    pWaves[0]?.onsetMs ?? Infinity,
    complexes[0]?.beat.qrs.onsetMs ?? Infinity,
    pacingSpikes?.[0]?.timeMs ?? Infinity,
  );
}

/** Drops the leading non-sinus beats that leave no mark on the strip. */
export function trimLayout(layout: RhythmLayout): RhythmLayout {
  const firstIndex = layout.complexes.findIndex(
    ({ beat }) => beat.origin === 'sinus' || reachesStrip(beat),
  );
  const first = layout.complexes[firstIndex];
  if (!first) return layout;
  const fromMs = Math.min(0, getBeatOnsetMs(first.beat) - TOLERANCE_MS);
  return {
    ...layout,
    complexes: layout.complexes.slice(firstIndex),
    pWaves: layout.pWaves.filter(({ focus, onsetMs }) => focus === 'sinus' || onsetMs >= fromMs),
    pacingSpikes: (layout.pacingSpikes ?? []).filter(({ timeMs }) => timeMs >= fromMs),
  };
}
