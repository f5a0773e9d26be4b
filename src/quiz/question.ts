import type { AbgCase } from '@/abg/abgCase';
import type { AdvancedCase } from '@/abg/advanced/advancedCase';
import type { LocalDate } from '@/calendar/localDate';
import type { IntervalId, Measurement } from '@/ecg/intervals/beatIntervals';
import type { RhythmId } from '@/ecg/rhythmIds';
import type { StripKey } from '@/ecg/strip';
import type { StepChoices } from '@/steps/gatedStep';

export const RATE_METHODS = ['largeBoxes', 'sixSecond'] as const;

export type RateMethod = (typeof RATE_METHODS)[number];

export const GAS_KINDS = ['abg', 'quickAbg', 'advancedAbg'] as const;

export type GasKind = (typeof GAS_KINDS)[number];

/** Identifies an attempt, and the miss that it made. */
export interface AttemptKey {
  readonly sessionId: string;
  readonly attemptIndex: number;
}

/** How a patient was watched on the monitor. */
export interface Watch {
  readonly falseAlarmCount: number;
  /** The time from the change to the tap; null if the trace ran to its end. */
  readonly noticeMs: number | null;
}

export interface StripQuestion {
  readonly kind: 'strip';
  readonly stripKey: StripKey;
  /** Set in Monitor Watch, once the patient has left the monitor. */
  readonly watch?: Watch;
}

interface StripAnswer {
  readonly kind: 'strip';
  /** Null for an exam question left blank. */
  readonly chosen: RhythmId | null;
}

export interface RateQuestion {
  readonly kind: 'rate';
  readonly stripKey: StripKey;
  readonly method: RateMethod;
}

interface RateAnswer {
  readonly kind: 'rate';
  readonly enteredBpm: number;
}

export interface IntervalQuestion {
  readonly kind: 'interval';
  readonly stripKey: StripKey;
  readonly beatIndex: number;
  readonly intervalId: IntervalId;
  /** Null where there is no PR. It is saved, so that replaying history generates no strip. */
  readonly expectedMs: number | null;
}

interface IntervalAnswer {
  readonly kind: 'interval';
  /** Null for an exam question left blank. */
  readonly measurement: Measurement | null;
}

export type GasQuestion =
  | { readonly kind: 'abg'; readonly abgCase: AbgCase }
  | { readonly kind: 'quickAbg'; readonly abgCase: AbgCase }
  | { readonly kind: 'advancedAbg'; readonly advancedCase: AdvancedCase };

interface StepAnswer<Kind extends GasKind> {
  readonly kind: Kind;
  readonly stepChoices: StepChoices;
}

type GasAnswer = StepAnswer<'abg'> | StepAnswer<'quickAbg'> | StepAnswer<'advancedAbg'>;

/**
 * Code that treats kinds differently uses an exhaustive switch or a Record over QuestionKind, so
 * that a new kind does not compile until it is handled.
 */
export type Question = StripQuestion | RateQuestion | IntervalQuestion | GasQuestion;

export type QuestionKind = Question['kind'];

export type Answer = StripAnswer | RateAnswer | IntervalAnswer | GasAnswer;

export type PendingQuestion = Question & {
  /** The miss that a correct answer resolves. Set in a review. */
  readonly reviewedMiss?: AttemptKey;
};

/** A question with the answer of the same kind, and its verdict. */
export type MarkedAnswer = Question & Answer & { readonly isCorrect: boolean };

export interface AttemptTiming {
  /** Orders attempts across sessions, which can interleave. The clock can be set back. */
  readonly sequence: number;
  readonly createdAtMs: number;
  /** The learner's date at the answer. A later change of time zone does not move it. */
  readonly date: LocalDate;
  /** The time taken to answer. */
  readonly answeredMs: number;
}

export type MissState = 'none' | 'open' | 'resolved' | 'deleted' | 'resolvedAndDeleted';

export type Attempt = MarkedAnswer & AttemptTiming & { readonly missState: MissState };

export type StripAttempt = Extract<Attempt, StripQuestion>;
export type RateAttempt = Extract<Attempt, RateQuestion>;
export type IntervalAttempt = Extract<Attempt, IntervalQuestion>;
export type GasAttempt = Extract<Attempt, GasQuestion>;

/** Returns null for a question that shows no strip. */
export function getStripKey(question: Question): StripKey | null {
  switch (question.kind) {
    case 'strip':
    case 'rate':
    case 'interval':
      return question.stripKey;
    case 'abg':
    case 'quickAbg':
    case 'advancedAbg':
      return null;
  }
}

export function listRhythmIds(questions: readonly Question[]): RhythmId[] {
  return questions.flatMap((question) => getStripKey(question)?.rhythmId ?? []);
}

/** Whether the learner was asked to name a rhythm. Only these count toward rhythm accuracy. */
export function isNaming(attempt: Attempt): attempt is StripAttempt {
  switch (attempt.kind) {
    case 'strip':
      return true;
    case 'rate':
    case 'interval':
    case 'abg':
    case 'quickAbg':
    case 'advancedAbg':
      return false;
  }
}

export function isIntervalAttempt(attempt: Attempt): attempt is IntervalAttempt {
  return attempt.kind === 'interval';
}

export function isGasAttempt(attempt: Attempt): attempt is GasAttempt {
  return GAS_KINDS.some((kind) => kind === attempt.kind);
}

/** A blank exam question is an attempt but not an answer. */
export function isAnswered(answer: Answer): boolean {
  switch (answer.kind) {
    case 'strip':
      return answer.chosen !== null;
    case 'interval':
      return answer.measurement !== null;
    case 'rate':
    case 'abg':
    case 'quickAbg':
    case 'advancedAbg':
      return true;
  }
}

/** The question of `attempt` without its answer, to be asked again. */
export function extractQuestion(attempt: Attempt): Question {
  switch (attempt.kind) {
    case 'strip':
      return { kind: 'strip', stripKey: attempt.stripKey };
    case 'rate':
      return { kind: 'rate', stripKey: attempt.stripKey, method: attempt.method };
    case 'interval': {
      const { kind, stripKey, beatIndex, intervalId, expectedMs } = attempt;
      return { kind, stripKey, beatIndex, intervalId, expectedMs };
    }
    case 'abg':
    case 'quickAbg':
      return { kind: attempt.kind, abgCase: attempt.abgCase };
    case 'advancedAbg':
      return { kind: 'advancedAbg', advancedCase: attempt.advancedCase };
  }
}
