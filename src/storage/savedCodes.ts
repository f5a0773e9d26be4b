import type { Compensation, PrimaryDisorder } from '@/abg/abgCase';
import type { IntervalId } from '@/ecg/intervals/beatIntervals';
import type { RhythmId } from '@/ecg/rhythmIds';
import type { StripLevel } from '@/ecg/strip';
import type { ModeId } from '@/quiz/modes';
import type { MissState, QuestionKind, RateMethod } from '@/quiz/question';
import type { SessionState } from '@/quiz/session';

interface CodeTable<Value extends string> {
  readonly encode: (value: Value) => number;
  /** Throws a RangeError for an unknown code. */
  readonly decode: (code: unknown) => Value;
}

function createCodeTable<Value extends string>(codes: Record<Value, number>): CodeTable<Value> {
  const values: Value[] = [];
  for (const value in codes) values[codes[value]] = value;
  return {
    encode: (value) => codes[value],
    decode: (code) => {
      const value = typeof code === 'number' ? values[code] : undefined;
      if (value === undefined) throw new RangeError(`Unknown saved code ${code}`);
      return value;
    },
  };
}

// These codes are in learners' saved history. Add new ones; never change or reuse one.

export const RHYTHM_CODES = createCodeTable<RhythmId>({
  normalSinus: 0,
  sinusBradycardia: 1,
  sinusTachycardia: 2,
  atrialFibrillation: 3,
  atrialFlutter: 4,
  svt: 5,
  junctional: 6,
  pvc: 7,
  ventricularTachycardia: 8,
  ventricularFibrillation: 9,
  asystole: 10,
  firstDegreeBlock: 11,
  mobitzI: 12,
  mobitzII: 13,
  completeHeartBlock: 14,
  sinusArrhythmia: 15,
  sinusPause: 16,
  sinusArtefact: 17,
  pac: 18,
  wanderingPacemaker: 19,
  multifocalAtrialTachycardia: 20,
  acceleratedJunctional: 21,
  junctionalTachycardia: 22,
  pjc: 23,
  vtRun: 24,
  torsades: 25,
  idioventricular: 26,
  acceleratedIdioventricular: 27,
  ventricularStandstill: 28,
  twoToOneBlock: 29,
  bundleBranchBlock: 30,
  preExcitation: 31,
  atrialPaced: 32,
  ventricularPaced: 33,
  avPaced: 34,
  failureToCapture: 35,
  failureToSense: 36,
});

export const LEVEL_CODES = createCodeTable<StripLevel>({ textbook: 0, ward: 1 });

/** A strip with a `watch` has more cells, and so a kind of row of its own. */
export type RowKind = QuestionKind | 'watchedStrip';

export const KIND_CODES = createCodeTable<RowKind>({
  strip: 0,
  rate: 1,
  abg: 2,
  quickAbg: 3,
  advancedAbg: 4,
  interval: 5,
  watchedStrip: 6,
});

export const MODE_CODES = createCodeTable<ModeId>({
  rhythm: 0,
  speed: 1,
  rate: 2,
  abg: 3,
  mock: 4,
  daily: 5,
  weak: 6,
  review: 7,
  interval: 8,
  monitor: 9,
  dueReview: 10,
});

export const SESSION_STATE_CODES = createCodeTable<SessionState>({
  inProgress: 0,
  completed: 1,
  abandoned: 2,
  timedOut: 3,
});

export const VERDICT_CODES = createCodeTable({ correct: 0, wrong: 1 });

export const MISS_STATE_CODES = createCodeTable<MissState>({
  none: 0,
  open: 1,
  resolved: 2,
  deleted: 3,
  resolvedAndDeleted: 4,
});

export const RATE_METHOD_CODES = createCodeTable<RateMethod>({ largeBoxes: 0, sixSecond: 1 });

export const INTERVAL_CODES = createCodeTable<IntervalId>({ pr: 0, qrs: 1, qt: 2 });

export const DISORDER_CODES = createCodeTable<PrimaryDisorder>({
  respiratoryAcidosis: 0,
  respiratoryAlkalosis: 1,
  metabolicAcidosis: 2,
  metabolicAlkalosis: 3,
});

export const COMPENSATION_CODES = createCodeTable<Compensation>({ none: 0, partial: 1, full: 2 });

/** The code of a step id or option id is its index here. An id that is not listed is saved as text. */
export const CODED_STEP_IDS: readonly string[] = [
  'pH',
  'paco2',
  'hco3',
  'outcome',
  'low',
  'normal',
  'high',
  'respiratoryAcidosis/none',
  'respiratoryAcidosis/partial',
  'respiratoryAcidosis/full',
  'respiratoryAlkalosis/none',
  'respiratoryAlkalosis/partial',
  'respiratoryAlkalosis/full',
  'metabolicAcidosis/none',
  'metabolicAcidosis/partial',
  'metabolicAcidosis/full',
  'metabolicAlkalosis/none',
  'metabolicAlkalosis/partial',
  'metabolicAlkalosis/full',
  'oxygenation',
  'primary',
  'compensation',
  'anionGap',
  'further',
  'hypoxemia',
  'type1Failure',
  'type2Failure',
  'raised',
  'none',
  'respiratoryAcidosis',
  'respiratoryAlkalosis',
  'metabolicAcidosis',
  'metabolicAlkalosis',
];
