import type { LocalDate } from '@/calendar/localDate';
import type { RhythmGroup, RhythmId } from '@/ecg/rhythmIds';
import type { StripDurationS } from '@/ecg/strip';

import { MODES, type ModeId } from './modes';
import type { Attempt, Question, RateMethod } from './question';

export interface SessionOptions {
  readonly mode: ModeId;
  /** Rhythm Quiz: draws only from these rhythms, of which there must be two or more. */
  readonly rhythmPool?: readonly RhythmId[];
  /** Rhythm Quiz: practises this stage of the guided path. */
  readonly stage?: RhythmGroup;
  /** Rhythm Quiz: the five reading steps come before each naming. */
  readonly isStepByStep?: boolean;
  /** Required by the Rate Drill. */
  readonly rateMethod?: RateMethod;
}

export type SessionState = 'inProgress' | 'completed' | 'abandoned' | 'timedOut';

/** A Mock Exam answer before submission. */
export interface Draft {
  readonly chosen: RhythmId | null;
  readonly isFlagged: boolean;
  readonly answeredMs: number;
}

/** The fields that only a session in progress uses. Ending it resets them to IDLE_PLAY_STATE. */
export interface PlayState {
  /** The question on screen. Its explanation is showing when `attempts[questionIndex]` exists. */
  readonly questionIndex: number;
  readonly questionShownAtMs: number;
  /** The unanswered questions, which follow `attempts`. */
  readonly pendingQuestions: readonly Question[];
  /** The option index chosen at each gated step of the current question. */
  readonly stepChoices: readonly number[];
  /** One for each question of a Mock Exam; empty in other modes. */
  readonly drafts: readonly Draft[];
  /** Answers before this time are ignored; 0 when the last answer set no lock. */
  readonly lockedUntilMs: number;
}

export const IDLE_PLAY_STATE: PlayState = {
  questionIndex: 0,
  questionShownAtMs: 0,
  pendingQuestions: [],
  stepChoices: [],
  drafts: [],
  lockedUntilMs: 0,
};

export interface Session extends SessionOptions, PlayState {
  readonly id: string;
  readonly state: SessionState;
  readonly startedAtMs: number;
  readonly endedAtMs: number | null;
  readonly deadlineAtMs: number | null;
  /** The date on which a Daily Challenge started. */
  readonly dailyDate: LocalDate | null;
  /** The study day that the session earned by ending. */
  readonly studyDay: LocalDate | null;
  readonly stripDurationS: StripDurationS;
  /** In question order. */
  readonly attempts: readonly Attempt[];
}

export function getQuestion(session: Session, questionIndex: number): Question | undefined {
  const { attempts, pendingQuestions } = session;
  return attempts[questionIndex] ?? pendingQuestions[questionIndex - attempts.length];
}

/** Returns null in a mode with no fixed number of questions. */
export function getQuestionCount(session: Session): number | null {
  if (MODES[session.mode].questionLimit === null) return null;
  return session.attempts.length + session.pendingQuestions.length;
}
