/** In the order of Learn and of every answer list. */
export const RHYTHM_IDS = [
  'normalSinus',
  'sinusBradycardia',
  'sinusTachycardia',
  'atrialFibrillation',
  'atrialFlutter',
  'svt',
  'junctional',
  'pvc',
  'ventricularTachycardia',
  'ventricularFibrillation',
  'asystole',
  'firstDegreeBlock',
  'mobitzI',
  'mobitzII',
  'completeHeartBlock',
] as const;

export type RhythmId = (typeof RHYTHM_IDS)[number];

export const RHYTHM_GROUPS = ['sinus', 'atrial', 'junctional', 'ventricular', 'blocks'] as const;

export type RhythmGroup = (typeof RHYTHM_GROUPS)[number];

export function isRhythmId(value: unknown): value is RhythmId {
  return RHYTHM_IDS.some((rhythmId) => rhythmId === value);
}
