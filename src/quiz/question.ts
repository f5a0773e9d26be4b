import type { AbgCase } from '@/abg/abgCase';
import type { LocalDate } from '@/calendar/localDate';
import type { RhythmId } from '@/ecg/rhythmIds';
import type { StripKey } from '@/ecg/strip';
import type { StepChoices } from '@/steps/gatedStep';

export const RATE_METHODS = ['largeBoxes', 'sixSecond'] as const;

export type RateMethod = (typeof RATE_METHODS)[number];

/** Identifies an attempt, and the miss that it made. */
export interface AttemptKey {
  readonly sessionId: string;
  readonly attemptIndex: number;
}

export interface StripQuestion {
  readonly kind: 'strip';
  readonly stripKey: StripKey;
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

export interface AbgQuestion {
  readonly kind: 'abg';
  readonly abgCase: AbgCase;
}

interface AbgAnswer {
  readonly kind: 'abg';
  readonly stepChoices: StepChoices;
}

/**
 * Code that treats kinds differently uses an exhaustive switch or a Record over QuestionKind, so
 * that a new kind does not compile until it is handled.
 */
export type Question = StripQuestion | RateQuestion | AbgQuestion;

export type QuestionKind = Question['kind'];

export type Answer = StripAnswer | RateAnswer | AbgAnswer;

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

export type MissState = 'none' | 'open' | 'resolved' | 'deleted';

export type Attempt = MarkedAnswer & AttemptTiming & { readonly missState: MissState };

export type StripAttempt = Extract<Attempt, StripQuestion>;
export type RateAttempt = Extract<Attempt, RateQuestion>;
export type AbgAttempt = Extract<Attempt, AbgQuestion>;

/** Returns null for a question that shows no strip. */
export function getStripKey(question: Question): StripKey | null {
  switch (question.kind) {
    case 'strip':
    case 'rate':
      return question.stripKey;
    case 'abg':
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
    case 'abg':
      return false;
  }
}

/** A blank exam question is an attempt but not an answer. */
export function isAnswered(attempt: Attempt): boolean {
  switch (attempt.kind) {
    case 'strip':
      return attempt.chosen !== null;
    case 'rate':
    case 'abg':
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
    case 'abg':
      return { kind: 'abg', abgCase: attempt.abgCase };
  }
}
