import type { RhythmId } from '@/ecg/rhythmIds';

import type { Findings } from './findings';

const KINDS = ['regularity', 'pWaves', 'pr', 'qrs', 'interruption', 'pacing'] as const;

type Criteria = { readonly [Kind in (typeof KINDS)[number]]: readonly Findings[Kind][] } & {
  /** Inclusive limits. */
  readonly rateBpm: readonly [number, number];
};

const ANY_RATE = [1, Infinity] as const;
const ANY_SPACING = ['regular', 'gradual', 'irregular'] as const;
const UNEVEN = ['gradual', 'irregular'] as const;
const ANY_WIDTH = ['narrow', 'wide'] as const;
const CONSTANT_PR = ['normal', 'long'] as const;

const SINUS: Criteria = {
  rateBpm: [60, 100],
  regularity: ['regular'],
  pWaves: ['upright'],
  pr: ['normal'],
  qrs: ['narrow'],
  interruption: ['none'],
  pacing: ['none'],
};
/** Where an event names the strip, the sinus rhythm around it can be of any kind. */
const ANY_SINUS: Criteria = {
  ...SINUS,
  rateBpm: ANY_RATE,
  regularity: ANY_SPACING,
  pr: ['short', ...CONSTANT_PR],
  qrs: ANY_WIDTH,
};
const NO_P: Criteria = { ...SINUS, pWaves: ['absent'], pr: ['none'] };
const MULTIFOCAL: Criteria = { ...SINUS, pWaves: ['multiform'], pr: ['varying'] };
const JUNCTIONAL: Criteria = { ...SINUS, pWaves: ['absent', 'inverted'], pr: ['none', 'short'] };
const VENTRICULAR: Criteria = { ...NO_P, qrs: ['wide'] };
const NO_QRS: Criteria = { ...NO_P, rateBpm: [0, 0], regularity: ['none'], qrs: ['none'] };
const PACING_FAULT: Criteria = {
  ...ANY_SINUS,
  pWaves: ['upright', 'absent'],
  pr: [...ANY_SINUS.pr, 'none'],
  interruption: ['none', 'ventricularBeat'],
};

/** Restated from the textbook, so that a fault in the app's criteria cannot hide itself. */
// prettier-ignore
const CRITERIA: Record<RhythmId, Criteria> = {
  normalSinus: SINUS,
  sinusBradycardia: { ...SINUS, rateBpm: [1, 59] },
  sinusTachycardia: { ...SINUS, rateBpm: [101, 180] },
  sinusArrhythmia: { ...SINUS, rateBpm: [45, 100], regularity: ['gradual'] },
  sinusPause: { ...ANY_SINUS, interruption: ['pause'] },
  sinusArtefact: { ...ANY_SINUS, interruption: ['artifact'] },

  pac: { ...ANY_SINUS, interruption: ['atrialBeat'] },
  wanderingPacemaker: { ...MULTIFOCAL, rateBpm: [1, 100], regularity: ANY_SPACING },
  multifocalAtrialTachycardia: { ...MULTIFOCAL, rateBpm: [101, 250], regularity: UNEVEN },
  atrialFibrillation: { ...NO_P, rateBpm: ANY_RATE, regularity: UNEVEN, qrs: ANY_WIDTH },
  atrialFlutter: { ...ANY_SINUS, pWaves: ['flutter'], pr: ['none'] },
  svt: { ...NO_P, rateBpm: [150, 250] },

  pjc: { ...ANY_SINUS, interruption: ['junctionalBeat'] },
  junctional: { ...JUNCTIONAL, rateBpm: [40, 60] },
  acceleratedJunctional: { ...JUNCTIONAL, rateBpm: [61, 100] },
  // From 150 bpm, one lead cannot tell it from any other SVT.
  junctionalTachycardia: { ...JUNCTIONAL, rateBpm: [101, 149] },

  pvc: { ...ANY_SINUS, interruption: ['ventricularBeat'] },
  vtRun: { ...ANY_SINUS, interruption: ['uniformRun'] },
  torsades: { ...ANY_SINUS, interruption: ['twistingRun'] },
  idioventricular: { ...VENTRICULAR, rateBpm: [20, 40] },
  acceleratedIdioventricular: { ...VENTRICULAR, rateBpm: [41, 100] },
  ventricularTachycardia: { ...VENTRICULAR, rateBpm: [101, 250] },
  ventricularFibrillation: { ...NO_QRS, regularity: ['chaotic'] },
  ventricularStandstill: { ...NO_QRS, pWaves: ['dissociated'] },
  asystole: NO_QRS,

  firstDegreeBlock: { ...SINUS, rateBpm: ANY_RATE, pr: ['long'], qrs: ANY_WIDTH },
  mobitzI: { ...ANY_SINUS, pWaves: ['someBlocked'], pr: ['lengthening'] },
  mobitzII: { ...ANY_SINUS, pWaves: ['someBlocked'], pr: CONSTANT_PR },
  twoToOneBlock: { ...ANY_SINUS, pWaves: ['alternateBlocked'], pr: CONSTANT_PR },
  completeHeartBlock: { ...NO_P, rateBpm: [20, 60], pWaves: ['dissociated'], qrs: ANY_WIDTH },
  bundleBranchBlock: { ...SINUS, rateBpm: ANY_RATE, qrs: ['wide'] },
  preExcitation: { ...SINUS, rateBpm: ANY_RATE, pr: ['short'], qrs: ['wide'] },

  atrialPaced: { ...ANY_SINUS, regularity: ['regular'], pacing: ['atrial'] },
  ventricularPaced: { ...VENTRICULAR, rateBpm: ANY_RATE, pacing: ['ventricular'] },
  avPaced: { ...ANY_SINUS, regularity: ['regular'], qrs: ['wide'], pacing: ['dual'] },
  failureToCapture: { ...PACING_FAULT, pacing: ['lostCapture'] },
  failureToSense: { ...PACING_FAULT, pacing: ['undersensing'] },
};

function meetsCriteria(findings: Findings, criteria: Criteria): boolean {
  const [minBpm, maxBpm] = criteria.rateBpm;
  const rateBpm = Math.round(findings.rateBpm);
  return (
    rateBpm >= minBpm &&
    rateBpm <= maxBpm &&
    KINDS.every((kind) => criteria[kind].some((value) => value === findings[kind]))
  );
}

/** Returns null unless the findings meet the criteria of exactly one rhythm. */
export function nameRhythm(findings: Findings): RhythmId | null {
  const [match, ...others] = (Object.keys(CRITERIA) as RhythmId[]).filter((rhythmId) =>
    meetsCriteria(findings, CRITERIA[rhythmId]),
  );
  return match && others.length === 0 ? match : null;
}
