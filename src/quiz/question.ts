import type { AbgCase } from '@/abg/abgCase';
import type { RhythmId } from '@/ecg/rhythmIds';
import type { StripKey } from '@/ecg/strip';

export const RATE_METHODS = ['largeBoxes', 'sixSecond'] as const;

export type RateMethod = (typeof RATE_METHODS)[number];

/** Identifies an attempt, and the miss that it made. */
export interface AttemptKey {
  readonly sessionId: string;
  readonly attemptIndex: number;
}

export interface StripQuestion extends StripKey {
  readonly kind: 'strip';
  /** The miss that a correct answer resolves. Set on the pending questions of a review. */
  readonly reviewedMiss?: AttemptKey;
}

export interface RateQuestion extends StripKey {
  readonly kind: 'rate';
  readonly method: RateMethod;
}

interface AbgQuestion {
  readonly kind: 'abg';
  readonly abgCase: AbgCase;
}

export type Question = StripQuestion | RateQuestion | AbgQuestion;

export interface AttemptTiming {
  /** Orders attempts across sessions, which can interleave. The clock can be set back. */
  readonly sequence: number;
  readonly createdAtMs: number;
  /** The time taken to answer. */
  readonly answeredMs: number;
}

export type MissState = 'none' | 'open' | 'resolved' | 'deleted';

export interface StripAttempt extends Omit<StripQuestion, 'reviewedMiss'>, AttemptTiming {
  /** Null for a Mock Exam question left blank. */
  readonly chosen: RhythmId | null;
  readonly isCorrect: boolean;
  readonly missState: MissState;
}

export interface RateAttempt extends RateQuestion, AttemptTiming {
  readonly enteredBpm: number;
  readonly isCorrect: boolean;
}

export interface AbgAttempt extends AbgQuestion, AttemptTiming {
  /** The option index chosen at each of the four steps. */
  readonly stepChoices: readonly number[];
  readonly isCorrect: boolean;
}

/** A question together with its answer. */
export type Attempt = StripAttempt | RateAttempt | AbgAttempt;
