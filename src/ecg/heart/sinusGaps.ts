import { findMedian, isDuringComplex } from '@/ecg/findings/measurements';
import type { Beat, PWave } from '@/ecg/strip';
import { getMidpointMs } from '@/ecg/waveSpan';

import { listAtrialFiringEvents } from './atrialEvents';
import { PA_INTERVAL_MS } from './avConduction';
import { createImpulse, createPhase, type AtrialWave, type HeartEvent } from './heartEvents';

/** From the end of a hidden P wave until its impulse has died out in the AV node. */
const CONCEALED_CONDUCTION_MS = 80;
const MIN_PAUSE_CYCLE_COUNT = 2;

/** From the onset of one visible sinus P wave to that of the next. */
interface SinusGap {
  readonly pWave: PWave;
  readonly lengthMs: number;
  readonly cycleMs: number;
  readonly earlyBeat: Beat | undefined;
}

/** Empty unless the underlying rhythm is sinus. */
function listSinusGaps(beats: readonly Beat[], pWaves: readonly PWave[]): SinusGap[] {
  const underlyingPWaves = pWaves.filter(({ isPremature }) => !isPremature);
  if (underlyingPWaves.some(({ focus }) => focus !== 'sinus')) return [];
  const gaps = underlyingPWaves.flatMap((pWave, index) => {
    const nextMs = underlyingPWaves[index + 1]?.onsetMs;
    if (nextMs === undefined) return [];
    const earlyBeat = beats.find(
      ({ isPremature, qrs }) => isPremature && qrs.onsetMs > pWave.onsetMs && qrs.onsetMs < nextMs,
    );
    return { pWave, lengthMs: nextMs - pWave.onsetMs, earlyBeat };
  });
  const cyclesMs = gaps.filter(({ earlyBeat }) => !earlyBeat).map(({ lengthMs }) => lengthMs);
  // Bigeminy has no undisturbed cycle, and each of its gaps is two cycles long.
  const cycleMs = cyclesMs.length > 0 ? findMedian(cyclesMs) : undefined;
  return gaps.map((gap) => ({ ...gap, cycleMs: cycleMs ?? gap.lengthMs / 2 }));
}

function resetsSinusNode({ origin }: Beat): boolean {
  return origin === 'atrial' || origin === 'junctional';
}

/** The sinus impulses that fall due during early ventricular beats. */
function listLostWaves({ pWave, lengthMs, cycleMs, earlyBeat }: SinusGap): AtrialWave[] {
  if (!earlyBeat || resetsSinusNode(earlyBeat)) return [];
  const cycleCount = Math.round(lengthMs / cycleMs);
  return Array.from({ length: cycleCount - 1 }, (_, index) => {
    const offsetMs = ((index + 1) * lengthMs) / cycleCount;
    return { focus: 'sinus', onsetMs: pWave.onsetMs + offsetMs, endMs: pWave.endMs + offsetMs };
  });
}

/** Leaves out a wave that no complex covers, because the trace shows none there. */
export function listHiddenSinusWaves(
  beats: readonly Beat[],
  pWaves: readonly PWave[],
): AtrialWave[] {
  return listSinusGaps(beats, pWaves)
    .flatMap(listLostWaves)
    .filter((wave) => isDuringComplex(getMidpointMs(wave), beats));
}

function listPausePhases(gap: SinusGap): HeartEvent[] {
  const { pWave, lengthMs, cycleMs, earlyBeat } = gap;
  const endMs = pWave.onsetMs + lengthMs;
  if (!earlyBeat) {
    const isPause = lengthMs >= MIN_PAUSE_CYCLE_COUNT * cycleMs;
    return isPause ? [createPhase('sinusPause', pWave.onsetMs + cycleMs, endMs)] : [];
  }
  const { onsetMs } = earlyBeat.qrs;
  if (resetsSinusNode(earlyBeat)) return [createPhase('sinusReset', onsetMs, endMs)];
  const isInterpolated = listLostWaves(gap).length === 0;
  return isInterpolated ? [] : [createPhase('compensatoryPause', onsetMs, endMs)];
}

/** What the sinus node does where its P waves are missing. */
export function listSinusGapEvents(beats: readonly Beat[], pWaves: readonly PWave[]): HeartEvent[] {
  const hiddenEvents = listHiddenSinusWaves(beats, pWaves).flatMap((wave) => {
    const endMs = wave.endMs + CONCEALED_CONDUCTION_MS;
    return [
      ...listAtrialFiringEvents(wave),
      createImpulse('avNode', wave.onsetMs + PA_INTERVAL_MS, endMs),
      createPhase('hiddenSinus', wave.onsetMs, endMs),
    ];
  });
  return [...hiddenEvents, ...listSinusGaps(beats, pWaves).flatMap(listPausePhases)];
}
