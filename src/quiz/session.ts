import type { LocalDate } from '@/calendar/localDate';
import type { StepChoices } from '@/steps/gatedStep';

import type { ModeId } from './modes';
import type { Answer, Attempt, PendingQuestion, Question } from './question';
import type { SessionConfig } from './sessionConfig';

export type SessionState = 'inProgress' | 'completed' | 'abandoned' | 'timedOut';

/** A Mock Exam answer before submission. */
export interface Draft {
  /** Null while the question is blank. */
  readonly answer: Answer | null;
  /** The learner's date at the answer. */
  readonly date: LocalDate;
  readonly isFlagged: boolean;
  readonly answeredMs: number;
}

interface OpenWatch {
  /** Where the sweep last started, stopped or had a false alarm. */
  readonly positionMs: number;
  readonly falseAlarmCount: number;
}

/** The fields that only a session in progress uses. Ending it resets them to IDLE_PLAY_STATE. */
export interface PlayState {
  /** The question on screen. Its explanation is showing when `attempts[questionIndex]` exists. */
  readonly questionIndex: number;
  readonly questionShownAtMs: number;
  /** The unanswered questions, which follow `attempts`. */
  readonly pendingQuestions: readonly PendingQuestion[];
  /** The choices made at the gated steps of the current question. */
  readonly stepChoices: StepChoices;
  /** One for each question of a Mock Exam; empty in other modes. */
  readonly drafts: readonly Draft[];
  /** Set from the start of the current patient's sweep until the question takes its `watch`. */
  readonly openWatch?: OpenWatch;
  /** Answers before this time are ignored; 0 when the last answer set no lock. */
  readonly lockedUntilMs: number;
  /** A time that the clock is known to have reached; 0 until the app first leaves the foreground. */
  readonly checkpointAtMs: number;
}

export const IDLE_PLAY_STATE: PlayState = {
  questionIndex: 0,
  questionShownAtMs: 0,
  pendingQuestions: [],
  stepChoices: {},
  drafts: [],
  openWatch: undefined,
  lockedUntilMs: 0,
  checkpointAtMs: 0,
};

export interface Session extends PlayState {
  readonly id: string;
  readonly mode: ModeId;
  readonly config: SessionConfig;
  readonly state: SessionState;
  readonly startedAtMs: number;
  readonly endedAtMs: number | null;
  readonly deadlineAtMs: number | null;
  /** The date on which a Daily Challenge started. */
  readonly dailyDate: LocalDate | null;
  /** True from the session's end until the learner opens its summary. */
  readonly isResultUnseen: boolean;
  /** Mock Exam: whether the Learn sheet was opened. */
  readonly isLearnUsed?: boolean;
  /** Mock Exam: the questions that were flagged when it was marked. */
  readonly flaggedIndexes?: readonly number[];
  /** In question order. */
  readonly attempts: readonly Attempt[];
}

export function getQuestion(session: Session, questionIndex: number): Question | undefined {
  const { attempts, pendingQuestions } = session;
  return attempts[questionIndex] ?? pendingQuestions[questionIndex - attempts.length];
}

/** Whether the learner has entered anything that ending the session would cut short. */
export function hasInput(session: Session): boolean {
  const { attempts, drafts, stepChoices, openWatch, pendingQuestions } = session;
  return (
    attempts.length > 0 ||
    drafts.some(({ answer }) => answer !== null) ||
    Object.keys(stepChoices).length > 0 ||
    (openWatch?.falseAlarmCount ?? 0) > 0 ||
    pendingQuestions.some((question) => 'watch' in question)
  );
}

/** Returns null in a mode with no fixed number of questions. */
export function getQuestionCount(session: Session): number | null {
  if (session.config.questionLimit === null) return null;
  return session.attempts.length + session.pendingQuestions.length;
}
