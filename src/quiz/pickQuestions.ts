import type { RhythmId } from '@/ecg/rhythmIds';
import { sampleStripKey } from '@/ecg/sampleStripKey';
import { sampleItems } from '@/random/sampling';

import { createDailySet } from './dailySet';
import { EXAMS } from './exams';
import { MODES, type PickerId } from './modes';
import { pickExamRhythms } from './pickExamRhythms';
import { pickGasQuestions, type GasSelection } from './pickGasQuestions';
import { pickIntervalDrill, pickIntervalQuestions } from './pickIntervalQuestions';
import { pickMonitorRhythms } from './pickMonitorRhythms';
import { pickRateQuestion } from './pickRateQuestion';
import { pickReviewRhythms } from './pickReviewRhythms';
import { pickStageRhythms, pickWeightedRhythms, type RhythmSelection } from './pickRhythms';
import { listRhythmIds, type PendingQuestion, type Question, type StripQuestion } from './question';
import type { Session } from './session';
import { getExamRules, type SessionConfig } from './sessionConfig';

export const MIN_POOL_SIZE = 2;

/** The current question and the next, whose strip is prepared while the learner reads. */
const LOOKAHEAD_COUNT = 2;

export interface PickContext extends RhythmSelection, GasSelection {
  readonly weakRhythmIds: readonly RhythmId[];
  readonly missQuestions: readonly PendingQuestion[];
  /** The due and new rhythms that a review must ask. */
  readonly reviewRhythmIds: readonly RhythmId[];
}

type Picker = (session: Session, count: number, context: PickContext) => PendingQuestion[];

function createStripQuestions(
  rhythmIds: readonly RhythmId[],
  { durationS, level }: SessionConfig,
  { random }: PickContext,
): StripQuestion[] {
  return rhythmIds.map((rhythmId) => ({
    kind: 'strip',
    stripKey: sampleStripKey(random, { rhythmId, durationS, level }),
  }));
}

function listAskedIds({ attempts, pendingQuestions }: Session): RhythmId[] {
  return listRhythmIds([...attempts, ...pendingQuestions]);
}

function pickQuizRhythms(session: Session, count: number, context: PickContext): RhythmId[] {
  const { stage, questionPool } = session.config;
  if (stage) return pickStageRhythms(stage, questionPool, count, context);
  if (questionPool.length < MIN_POOL_SIZE) return [];
  return pickWeightedRhythms(questionPool, count, context, listAskedIds(session));
}

function pickRateQuestions(session: Session, count: number, { random }: PickContext): Question[] {
  const { config } = session;
  const questions: Question[] = [];
  while (config.rateMethod && questions.length < count) {
    const askedIds = [...listAskedIds(session), ...listRhythmIds(questions)];
    questions.push(pickRateQuestion(config.rateMethod, config, random, askedIds));
  }
  return questions;
}

function pickExamQuestions({ config }: Session, _count: number, context: PickContext): Question[] {
  const { stripCount, measurementCount } = EXAMS[getExamRules(config).examId];
  const rhythmIds = pickExamRhythms(config.questionPool, stripCount, context.random);
  return [
    ...createStripQuestions(rhythmIds, config, context),
    ...pickIntervalQuestions(measurementCount, config, context.random),
  ];
}

const PICKERS: Record<PickerId, Picker> = {
  weighted: (session, count, context) =>
    createStripQuestions(pickQuizRhythms(session, count, context), session.config, context),
  monitor: ({ config }, count, context) =>
    createStripQuestions(pickMonitorRhythms(config.questionPool, count, context), config, context),
  weak: ({ config }, count, context) => {
    const pool = config.questionPool.filter((id) => context.weakRhythmIds.includes(id));
    return createStripQuestions(pickWeightedRhythms(pool, count, context), config, context);
  },
  due: ({ config }, count, context) => {
    const { reviewRhythmIds, random } = context;
    const rhythmIds = pickReviewRhythms(reviewRhythmIds, config.questionPool, count, random);
    return createStripQuestions(rhythmIds, config, context);
  },
  exam: pickExamQuestions,
  daily: ({ dailyDate }) => (dailyDate === null ? [] : createDailySet(dailyDate)),
  misses: (_session, count, { random, missQuestions }) => sampleItems(random, missQuestions, count),
  rate: pickRateQuestions,
  interval: ({ config }, count, { random }) => pickIntervalDrill(count, config, random),
  abg: ({ config }, count, context) => pickGasQuestions(config.gasKind ?? 'abg', count, context),
};

function appendQuestions(session: Session, count: number, context: PickContext): Session {
  const questions = PICKERS[MODES[session.mode].picker](session, count, context);
  return { ...session, pendingQuestions: [...session.pendingQuestions, ...questions] };
}

/** Adds none if the config of `session` leaves nothing to ask. */
export function addFirstQuestions(session: Session, context: PickContext): Session {
  return appendQuestions(session, session.config.questionLimit ?? LOOKAHEAD_COUNT, context);
}

/** Restores the lookahead of a mode with no question limit. Calls `createContext` only to pick. */
export function refillQuestions(session: Session, createContext: () => PickContext): Session {
  if (session.state !== 'inProgress' || session.config.questionLimit !== null) return session;
  const knownCount = session.attempts.length + session.pendingQuestions.length;
  const missingCount = session.questionIndex + LOOKAHEAD_COUNT - knownCount;
  return missingCount > 0 ? appendQuestions(session, missingCount, createContext()) : session;
}
