import * as v from 'valibot';

import type { Compensation, PrimaryDisorder } from '@/abg/abgCase';
import type { RhythmId } from '@/ecg/rhythmIds';
import type { ModeId } from '@/quiz/modes';
import type { MissState, RateMethod } from '@/quiz/question';
import type { SessionState } from '@/quiz/session';

interface CodeTable<Value extends string> {
  readonly codes: Readonly<Record<Value, number>>;
  /** Checks a code and outputs its value. */
  readonly schema: v.GenericSchema<number, Value>;
}

function createCodeTable<Value extends string>(codes: Record<Value, number>): CodeTable<Value> {
  const values: Value[] = [];
  for (const value in codes) values[codes[value]] = value;
  const schema = v.pipe(
    v.picklist(Object.values<number>(codes)),
    v.transform((code) => values[code] as Value),
  );
  return { codes, schema };
}

// These codes are in learners' saved history. Add new ones; never change or reuse one.

export const RHYTHM_TABLE = createCodeTable<RhythmId>({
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
});

export const MODE_TABLE = createCodeTable<ModeId>({
  rhythm: 0,
  speed: 1,
  rate: 2,
  abg: 3,
  mock: 4,
  daily: 5,
  weak: 6,
  review: 7,
});

export const SESSION_STATE_TABLE = createCodeTable<SessionState>({
  inProgress: 0,
  completed: 1,
  abandoned: 2,
  timedOut: 3,
});

export const MISS_STATE_TABLE = createCodeTable<MissState>({
  none: 0,
  open: 1,
  resolved: 2,
  deleted: 3,
});

export const RATE_METHOD_TABLE = createCodeTable<RateMethod>({ largeBoxes: 0, sixSecond: 1 });

export const DISORDER_TABLE = createCodeTable<PrimaryDisorder>({
  respiratoryAcidosis: 0,
  respiratoryAlkalosis: 1,
  metabolicAcidosis: 2,
  metabolicAlkalosis: 3,
});

export const COMPENSATION_TABLE = createCodeTable<Compensation>({ none: 0, partial: 1, full: 2 });
