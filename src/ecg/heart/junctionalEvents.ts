import type { Beat, PWave } from '@/ecg/strip';
import { getMidpointMs, isWithinWave } from '@/ecg/waveSpan';

import { BUNDLE_BRANCH_MS, HV_INTERVAL_MS } from './avConduction';
import {
  createFiring,
  createImpulse,
  createPhase,
  type AtrialWave,
  type HeartEvent,
} from './heartEvents';
import type { PhaseId } from './phaseWording';

/** The least time from a junctional focus up to the atria. */
const MIN_RETROGRADE_MS = 25;

/** The beat's inverted P wave or, without one, the wave that its QRS hides. */
export function findRetrogradeWave(beat: Beat, pWaves: readonly PWave[]): AtrialWave {
  const { qrs, tWave, prMs } = beat;
  const beatSpan = { onsetMs: qrs.onsetMs - (prMs ?? 0), endMs: tWave.endMs };
  const visibleWave = pWaves.find(
    (pWave) => pWave.conduction === 'retrograde' && isWithinWave(getMidpointMs(pWave), beatSpan),
  );
  return visibleWave ?? { ...qrs, focus: 'junctional' };
}

function createRetrogradePhase(wave: AtrialWave, { qrs }: Beat): HeartEvent {
  if (isWithinWave(getMidpointMs(wave), qrs)) {
    return createPhase('hiddenRetrograde', qrs.onsetMs, qrs.endMs);
  }
  return wave.onsetMs < qrs.onsetMs
    ? createPhase('retrograde', wave.onsetMs - MIN_RETROGRADE_MS, qrs.onsetMs)
    : createPhase('retrograde', qrs.endMs, wave.endMs);
}

function createLowerHisImpulse({ qrs }: Beat): HeartEvent {
  return createImpulse('lowerHis', qrs.onsetMs - HV_INTERVAL_MS, qrs.onsetMs - BUNDLE_BRANCH_MS);
}

function listFocusEvents(beat: Beat, phaseId: PhaseId, firingMs: number): HeartEvent[] {
  return [
    createFiring('junctionalFocus', firingMs, beat.qrs.endMs),
    createLowerHisImpulse(beat),
    createPhase(phaseId, beat.qrs.onsetMs - HV_INTERVAL_MS, beat.qrs.endMs),
  ];
}

/** A beat from below a complete block, which keeps its impulse from the atria. */
export function listJunctionalEscapeEvents(beat: Beat): HeartEvent[] {
  return listFocusEvents(beat, 'junctionalEscape', beat.qrs.onsetMs - HV_INTERVAL_MS);
}

export function listJunctionalBeatEvents(beat: Beat, pWaves: readonly PWave[]): HeartEvent[] {
  const wave = findRetrogradeWave(beat, pWaves);
  const firingMs = Math.min(beat.qrs.onsetMs - HV_INTERVAL_MS, wave.onsetMs - MIN_RETROGRADE_MS);
  return [
    ...listFocusEvents(beat, beat.isPremature ? 'prematureJunctional' : 'junctionalBeat', firingMs),
    createImpulse('retrograde', firingMs, wave.onsetMs),
    createRetrogradePhase(wave, beat),
  ];
}

/** Typical AV nodal re-entry: down the slow pathway, and up the fast one. */
export function listNodalReentryEvents(
  beats: readonly Beat[],
  pWaves: readonly PWave[],
): HeartEvent[] {
  const cycleEvents = beats.flatMap((beat, index) => {
    const wave = findRetrogradeWave(beat, pWaves);
    const nextQrsMs = beats[index + 1]?.qrs.onsetMs ?? beat.tWave.endMs;
    return [
      createLowerHisImpulse(beat),
      createImpulse('fastPathway', beat.qrs.onsetMs - HV_INTERVAL_MS, wave.onsetMs),
      createImpulse('slowPathway', wave.onsetMs, nextQrsMs - HV_INTERVAL_MS),
      createRetrogradePhase(wave, beat),
    ];
  });
  return [...cycleEvents, createPhase('nodalReentry')];
}
