import type { PWave } from '@/ecg/strip';

import { PA_INTERVAL_MS } from './avConduction';
import {
  createFiring,
  createImpulse,
  createPhase,
  type Activation,
  type AtrialWave,
  type HeartEvent,
} from './heartEvents';
import type { PhaseId } from './phaseWording';

/** From the end of a P wave until the atria have repolarized, which the QRS usually hides. */
const ATRIAL_RECOVERY_MS = 220;
const PLATEAU_FRACTION_OF_RECOVERY = 0.45;
const INTERATRIAL_FRACTION_OF_P = 0.8;

export function listAtrialActivations(waves: readonly AtrialWave[]): Activation[] {
  const sortedWaves = [...waves].sort((first, second) => first.onsetMs - second.onsetMs);
  return sortedWaves.map(({ focus, onsetMs, endMs: spreadEndMs }, index) => {
    const nextOnsetMs = sortedWaves[index + 1]?.onsetMs ?? Infinity;
    const recoveryMs = Math.min(ATRIAL_RECOVERY_MS, nextOnsetMs - spreadEndMs);
    return {
      kind: 'activation',
      chambers: 'atria',
      site: focus,
      onsetMs,
      spreadEndMs,
      recoveryOnsetMs: spreadEndMs + PLATEAU_FRACTION_OF_RECOVERY * recoveryMs,
      endMs: spreadEndMs + recoveryMs,
    };
  });
}

/** Only a sinus impulse follows the drawn atrial pathways. */
export function listAtrialFiringEvents({ focus, onsetMs, endMs }: AtrialWave): HeartEvent[] {
  const firing = createFiring(focus, onsetMs, endMs);
  if (focus !== 'sinus') return [firing];
  return [
    firing,
    createImpulse('internodal', onsetMs, onsetMs + PA_INTERVAL_MS),
    createImpulse('interatrial', onsetMs, onsetMs + INTERATRIAL_FRACTION_OF_P * (endMs - onsetMs)),
  ];
}

function getPhaseId({ focus, isPremature }: PWave): PhaseId {
  if (focus === 'sinus') return 'sinus';
  if (focus === 'paced') return 'atrialPacing';
  return isPremature ? 'prematureAtrial' : 'ectopicAtrial';
}

/** A retrograde P wave has no pacemaker of its own, so its beat lists its events. */
export function listPWaveEvents(pWave: PWave): HeartEvent[] {
  if (pWave.conduction === 'retrograde') return [];
  return [
    ...listAtrialFiringEvents(pWave),
    createPhase(getPhaseId(pWave), pWave.onsetMs, pWave.endMs),
  ];
}
