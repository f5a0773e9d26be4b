import { findMinimum } from '@/ecg/findings/measurements';

import { isActiveAt, type Phase } from './heartEvents';
import { PHASE_WORDING, type PhaseId } from './phaseWording';

const PRECEDENCE = Object.keys(PHASE_WORDING);
/** A shorter phase would only flicker, so the one before it continues. */
const MIN_PHASE_MS = 12;
/** Early enough that a wavefront still shows where it started. */
const KEY_FRACTION_OF_PHASE = 0.4;
/** For phases that start before their wavefront does. */
const LATE_KEY_FRACTIONS: Partial<Record<PhaseId, number>> = {
  retrograde: 0.75,
  junctionalBeat: 0.65,
  junctionalEscape: 0.65,
  prematureJunctional: 0.65,
  deltaWave: 0.75,
};
/** The narrowest phone shows this much on each side of a strip's focus. */
const MAX_OPENING_DISTANCE_MS = 1000;

/** Phases that a rhythm shares with others, from the least telling. Any other outranks them. */
const COMMON_PHASE_IDS: readonly PhaseId[] = [
  'rest',
  'ventricularRest',
  'plateau',
  'repolarization',
  'wideRepolarization',
  'slowRepolarization',
  'narrowQrs',
  'fusion',
  'avDelay',
  'pacedDelay',
  'sinus',
  'sinusReset',
  'compensatoryPause',
  'hiddenSinus',
  'bundleBranchBlock',
  'longDelay',
  'recoveredDelay',
  'lengtheningDelay',
  'flutterConducted',
  'fibrillationConducted',
  'junctionalBeat',
  'retrograde',
  'hiddenRetrograde',
  'dissociatedOverlap',
  'junctionalEscape',
  'ventricularEscape',
  'atrialPacing',
  'ventricularPacing',
];

/** Resolves overlapping phases into a sequence that covers the strip. One must always be active. */
export function sequencePhases(candidates: readonly Phase[], durationMs: number): Phase[] {
  const innerTimesMs = candidates
    .flatMap(({ onsetMs, endMs }) => [onsetMs, endMs])
    .filter((timeMs) => timeMs > 0 && timeMs < durationMs);
  const changes = [0, ...new Set(innerTimesMs)]
    .sort((first, second) => first - second)
    .map((onsetMs) => {
      const activePhases = candidates.filter((phase) => isActiveAt(phase, onsetMs));
      return { onsetMs, phase: findMinimum(activePhases, ({ id }) => PRECEDENCE.indexOf(id)) };
    });
  const lastingChanges = removeRepeats(changes).filter(
    ({ onsetMs }, index, all) => (all[index + 1]?.onsetMs ?? durationMs) - onsetMs >= MIN_PHASE_MS,
  );
  return removeRepeats(lastingChanges).map(({ onsetMs, phase }, index, all) => ({
    ...phase,
    onsetMs: index === 0 ? 0 : onsetMs,
    endMs: all[index + 1]?.onsetMs ?? durationMs,
  }));
}

function removeRepeats<Change extends { phase: Phase }>(changes: readonly Change[]): Change[] {
  return changes.filter(({ phase }, index) => phase !== changes[index - 1]?.phase);
}

/** The time at which a still picture shows the phase best. */
export function getKeyTimeMs({ id, onsetMs, endMs }: Phase): number {
  return onsetMs + (LATE_KEY_FRACTIONS[id] ?? KEY_FRACTION_OF_PHASE) * (endMs - onsetMs);
}

function rankPhase({ id }: Phase): number {
  return COMMON_PHASE_IDS.includes(id) ? COMMON_PHASE_IDS.indexOf(id) : COMMON_PHASE_IDS.length;
}

/** The moment near focusMs that says most about the rhythm. */
export function findOpeningTimeMs(phases: readonly Phase[], focusMs: number): number {
  const getDistanceMs = (phase: Phase): number => Math.abs(getKeyTimeMs(phase) - focusMs);
  const [bestPhase] = phases
    .filter((phase) => getDistanceMs(phase) <= MAX_OPENING_DISTANCE_MS)
    .sort(
      (first, second) =>
        rankPhase(second) - rankPhase(first) || getDistanceMs(first) - getDistanceMs(second),
    );
  return bestPhase ? getKeyTimeMs(bestPhase) : focusMs;
}
