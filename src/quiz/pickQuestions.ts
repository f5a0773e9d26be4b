import type { AbgCase } from '@/abg/abgCase';
import { RHYTHM_IDS, type RhythmId } from '@/ecg/rhythmIds';
import { sampleItems, sampleSeed } from '@/random/sampling';

import { createDailySet } from './dailySet';
import { MODES, type PickerId } from './modes';
import { pickRateQuestion } from './pickRateQuestion';
import {
  pickEveryRhythm,
  pickStageRhythms,
  pickWeightedRhythms,
  type RhythmSelection,
} from './pickRhythms';
import type { Question, StripQuestion } from './question';
import type { Session } from './session';

export const MIN_POOL_SIZE = 2;

/** The current question and the next, whose strip is prepared while the learner reads. */
const LOOKAHEAD_COUNT = 2;

export interface PickContext extends RhythmSelection {
  readonly weakRhythmIds: readonly RhythmId[];
  readonly missQuestions: readonly StripQuestion[];
  readonly createAbgCase: (seed: number) => AbgCase;
}

type Picker = (session: Session, count: number, context: PickContext) => Question[];

function createStripQuestions(
  rhythmIds: readonly RhythmId[],
  session: Session,
  { random }: PickContext,
): StripQuestion[] {
  return rhythmIds.map((rhythmId) => ({
    kind: 'strip',
    rhythmId,
    seed: sampleSeed(random),
    durationS: session.stripDurationS,
  }));
}

function pickQuizRhythms(session: Session, count: number, context: PickContext): RhythmId[] {
  if (session.stage) return pickStageRhythms(session.stage, count, context);
  const pool = [...new Set(session.rhythmPool ?? RHYTHM_IDS)];
  return pool.length < MIN_POOL_SIZE ? [] : pickWeightedRhythms(pool, count, context);
}

const PICKERS: Record<PickerId, Picker> = {
  weighted: (session, count, context) =>
    createStripQuestions(pickQuizRhythms(session, count, context), session, context),
  weak: (session, count, context) => {
    const rhythmIds = pickWeightedRhythms(context.weakRhythmIds, count, context);
    return createStripQuestions(rhythmIds, session, context);
  },
  everyRhythm: (session, count, context) =>
    createStripQuestions(pickEveryRhythm(count, context.random), session, context),
  daily: ({ dailyDate }) => (dailyDate === null ? [] : createDailySet(dailyDate)),
  misses: (_session, count, { random, missQuestions }) => sampleItems(random, missQuestions, count),
  rate: ({ rateMethod, stripDurationS }, count, { random }) =>
    rateMethod
      ? Array.from({ length: count }, () => pickRateQuestion(rateMethod, stripDurationS, random))
      : [],
  abg: (_session, count, { random, createAbgCase }) =>
    Array.from({ length: count }, () => ({
      kind: 'abg',
      abgCase: createAbgCase(sampleSeed(random)),
    })),
};

function appendQuestions(session: Session, count: number, context: PickContext): Session {
  const questions = PICKERS[MODES[session.mode].picker](session, count, context);
  return { ...session, pendingQuestions: [...session.pendingQuestions, ...questions] };
}

/** Adds none if the options of `session` leave nothing to ask. */
export function addFirstQuestions(session: Session, context: PickContext): Session {
  return appendQuestions(session, MODES[session.mode].questionLimit ?? LOOKAHEAD_COUNT, context);
}

/** Restores the lookahead of a mode with no question limit. Calls `createContext` only to pick. */
export function refillQuestions(session: Session, createContext: () => PickContext): Session {
  if (session.state !== 'inProgress' || MODES[session.mode].questionLimit !== null) return session;
  const knownCount = session.attempts.length + session.pendingQuestions.length;
  const missingCount = session.questionIndex + LOOKAHEAD_COUNT - knownCount;
  return missingCount > 0 ? appendQuestions(session, missingCount, createContext()) : session;
}
