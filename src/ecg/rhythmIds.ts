/** Every rhythm that the app knows, in the order of Learn and of every answer list. */
export const RHYTHM_IDS = [
  'normalSinus',
  'sinusBradycardia',
  'sinusTachycardia',
  'sinusArrhythmia',
  'sinusPause',
  'sinusArtefact',
  'atrialFibrillation',
  'atrialFlutter',
  'svt',
  'pac',
  'wanderingPacemaker',
  'multifocalAtrialTachycardia',
  'junctional',
  'acceleratedJunctional',
  'junctionalTachycardia',
  'pjc',
  'pvc',
  'vtRun',
  'ventricularTachycardia',
  'torsades',
  'ventricularFibrillation',
  'asystole',
  'idioventricular',
  'acceleratedIdioventricular',
  'ventricularStandstill',
  'firstDegreeBlock',
  'mobitzI',
  'mobitzII',
  'twoToOneBlock',
  'completeHeartBlock',
  'bundleBranchBlock',
  'preExcitation',
  'atrialPaced',
  'ventricularPaced',
  'avPaced',
  'failureToCapture',
  'failureToSense',
] as const;

export type RhythmId = (typeof RHYTHM_IDS)[number];

/** What a new install offers. The Daily Challenge and the badges use these, so it never changes. */
export const CORE_RHYTHM_IDS: readonly RhythmId[] = [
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
];

export const RHYTHM_GROUPS = [
  'sinus',
  'atrial',
  'junctional',
  'ventricular',
  'blocks',
  'paced',
] as const;

export type RhythmGroup = (typeof RHYTHM_GROUPS)[number];

export function isRhythmId(value: unknown): value is RhythmId {
  return RHYTHM_IDS.some((rhythmId) => rhythmId === value);
}
