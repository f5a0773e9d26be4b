import { MAX_REGULAR_CYCLE_RATIO } from './leadInSinus';
import type { Onset } from './onsets';

/** The times at which a sinus P wave was due and did not come. */
function getMissedPTimesMs({ layout, lastPMs, sinus }: Onset): number[] {
  const sinusPWaves = layout.pWaves.filter(({ focus }) => focus === 'sinus');
  const onsetsMs = [lastPMs, ...sinusPWaves.map(({ onsetMs }) => onsetMs)];
  const longestCycleMs = MAX_REGULAR_CYCLE_RATIO * sinus.cycleMs;
  return onsetsMs
    .filter((onsetMs, index) => (onsetsMs[index + 1] ?? Infinity) - onsetMs > longestCycleMs)
    .map((onsetMs) => onsetMs + sinus.cycleMs);
}

/**
 * The first event that the lead-in's sinus rhythm would not have, or the time at which one that it
 * would have fails to come. Null if there is none before `endMs`.
 */
export function findChangeMs(onset: Onset, endMs: number): number | null {
  const { pWaves, complexes, flutterWaves, fibrillation, pacingSpikes, artifacts } = onset.layout;
  const { prMs, timing } = onset.sinus.conduction;
  const differentBeat = complexes.find(
    ({ beat }) =>
      beat.origin !== 'sinus' || beat.prMs !== prMs || beat.morphology !== timing.morphology,
  );
  const lonePWave = pWaves.find(({ conduction }) => conduction !== 'conducted');
  const timesMs = [
    onset.changeMs,
    differentBeat?.beat.qrs.onsetMs,
    lonePWave && lonePWave.onsetMs + prMs,
    pWaves.find(({ focus }) => focus !== 'sinus')?.onsetMs,
    flutterWaves?.[0]?.onsetMs,
    fibrillation?.onsetMs,
    pacingSpikes?.[0]?.timeMs,
    artifacts?.[0]?.onsetMs,
    ...getMissedPTimesMs(onset),
  ];
  const changeMs = Math.min(...timesMs.filter((timeMs) => timeMs !== undefined));
  return changeMs < endMs ? changeMs : null;
}
