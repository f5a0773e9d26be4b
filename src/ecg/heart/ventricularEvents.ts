import { getLevelMv } from '@/ecg/intervals/traceLevel';
import type { Beat, Morphology, PacingSpike, Strip } from '@/ecg/strip';
import { isNarrow } from '@/ecg/timing/complexes';
import type { VentricularEvent } from '@/ecg/timing/layout';
import { isWithinWave } from '@/ecg/waveSpan';

import { BUNDLE_BRANCH_MS } from './avConduction';
import {
  createBlock,
  createFiring,
  createImpulse,
  createPhase,
  type Activation,
  type HeartEvent,
  type VentricularSite,
} from './heartEvents';
import type { PhaseId } from './phaseWording';

const PURKINJE_FRACTION_OF_QRS = 0.8;
/** A twisting complex with less gain than this runs across lead II more than along it. */
const MIN_ALIGNED_AXIS_GAIN = 0.45;
/** How long a spike that does not capture stays in view. */
const UNCAPTURED_SPIKE_MS = { failed: 300, refractory: 90 };

function createActivation(site: VentricularSite, onsetMs: number, beat: Beat): Activation {
  const { qrs, tWave } = beat;
  return {
    kind: 'activation',
    chambers: 'ventricles',
    site,
    onsetMs,
    spreadEndMs: qrs.endMs,
    // In a wide beat the first muscle recovers as the last depolarizes, so there is no plateau.
    recoveryOnsetMs: isNarrow(beat) ? tWave.onsetMs : qrs.endMs,
    endMs: tWave.endMs,
  };
}

function listConductedEvents(beat: Beat): HeartEvent[] {
  const { qrs, deltaWave, morphology } = beat;
  const onsetMs = deltaWave?.endMs ?? qrs.onsetMs;
  const branchMs = onsetMs - BUNDLE_BRANCH_MS;
  const activation = createActivation('septum', onsetMs, beat);
  if (morphology === 'bundleBranchBlock') {
    return [
      activation,
      createImpulse('bifurcation', branchMs, onsetMs),
      createBlock('eitherBranch', branchMs, qrs.endMs),
      createPhase('bundleBranchBlock', onsetMs, qrs.endMs),
    ];
  }
  return [
    activation,
    ...(deltaWave ? [createActivation('accessoryInsertion', qrs.onsetMs, beat)] : []),
    createImpulse('bundleBranches', branchMs, onsetMs),
    createImpulse('purkinje', onsetMs, onsetMs + PURKINJE_FRACTION_OF_QRS * (qrs.endMs - onsetMs)),
    createPhase(deltaWave ? 'fusion' : 'narrowQrs', onsetMs, qrs.endMs),
  ];
}

function isUpright(strip: Strip, morphology: Morphology): boolean {
  const heightsMv = strip.beats
    .filter((beat) => beat.morphology === morphology)
    .map(({ peakMs, qrs }) => getLevelMv(strip, peakMs) - getLevelMv(strip, qrs.onsetMs));
  return heightsMv.reduce((sum, heightMv) => sum + heightMv, 0) > 0;
}

/** An upright complex travels toward lead II, so it starts high. Its side is arbitrary. */
function locateFocus({ beat, axisGain = 1 }: VentricularEvent, strip: Strip): VentricularSite {
  const { origin, morphology } = beat;
  if (origin === 'paced') return 'ventricularLead';
  if (morphology === 'polymorphic') {
    if (Math.abs(axisGain) < MIN_ALIGNED_AXIS_GAIN) return axisGain > 0 ? 'highLeft' : 'lowRight';
    return axisGain > 0 ? 'highRight' : 'lowLeft';
  }
  if (morphology === 'secondEctopic') return isUpright(strip, morphology) ? 'highLeft' : 'lowRight';
  return isUpright(strip, morphology) ? 'highRight' : 'lowLeft';
}

function getFocusPhaseId({ origin, morphology, isPremature, qrs }: Beat, strip: Strip): PhaseId {
  if (origin === 'paced') return isPremature ? 'undersensedCapture' : 'ventricularPacing';
  const isOnSinusTWave = strip.beats.some(
    (beat) => beat.origin === 'sinus' && isWithinWave(qrs.onsetMs, beat.tWave),
  );
  if (isOnSinusTWave) return 'rOnT';
  if (morphology === 'polymorphic') return 'torsades';
  if (morphology === 'sustained') return 'ventricularTachycardia';
  if (morphology === 'secondEctopic') return 'secondVentricularFocus';
  if (isPremature) return 'prematureVentricular';
  return strip.pWaves.length > 0 ? 'ventricularEscape' : 'ventricularFocus';
}

function listFocusEvents(complex: VentricularEvent, strip: Strip): HeartEvent[] {
  const { beat } = complex;
  const { onsetMs, endMs } = beat.qrs;
  const site = locateFocus(complex, strip);
  return [
    createFiring(site, onsetMs, endMs),
    createActivation(site, onsetMs, beat),
    createPhase(getFocusPhaseId(beat, strip), onsetMs, endMs),
  ];
}

function listRecoveryPhases(beat: Beat, strip: Strip): HeartEvent[] {
  const { qrs, tWave } = beat;
  if (!isNarrow(beat)) {
    // In a run each T wave leads into the next complex, whatever the jitter between them.
    const nextBeat = strip.beats.find((other) => other.qrs.onsetMs > qrs.onsetMs);
    const isRunBeat = beat.morphology === 'sustained' || beat.morphology === 'polymorphic';
    const isInsideRun = isRunBeat && nextBeat?.origin !== 'sinus';
    const endMs = isInsideRun ? (nextBeat?.qrs.onsetMs ?? Infinity) : tWave.endMs;
    return [createPhase('wideRepolarization', qrs.endMs, endMs)];
  }
  const hasLongQt = strip.beats.some(({ morphology }) => morphology === 'polymorphic');
  return [
    createPhase('plateau', qrs.endMs, tWave.onsetMs),
    createPhase(hasLongQt ? 'slowRepolarization' : 'repolarization', tWave.onsetMs, tWave.endMs),
  ];
}

export function startsInVentricle({ origin }: Beat): boolean {
  return origin === 'ventricular' || origin === 'paced';
}

/** One beat, from the bundle branches or its focus to the end of its T wave. */
export function listComplexEvents(complex: VentricularEvent, strip: Strip): HeartEvent[] {
  const { beat } = complex;
  return [
    ...(startsInVentricle(beat) ? listFocusEvents(complex, strip) : listConductedEvents(beat)),
    ...listRecoveryPhases(beat, strip),
  ];
}

/** A spike that captures is listed with its wave. */
export function listSpikeEvents({ timeMs, chamber, capture }: PacingSpike): HeartEvent[] {
  if (capture === 'captured') return [];
  const endMs = timeMs + UNCAPTURED_SPIKE_MS[capture];
  return [
    createFiring(chamber === 'atrial' ? 'paced' : 'ventricularLead', timeMs, endMs),
    createPhase(capture === 'failed' ? 'failedSpike' : 'refractorySpike', timeMs, endMs),
  ];
}
