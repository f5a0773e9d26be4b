import { INTERVAL_IDS } from '@/ecg/intervals/beatIntervals';

export const MODE_IDS = [
  'rhythm',
  'speed',
  'monitor',
  'rate',
  'interval',
  'abg',
  'mock',
  'daily',
  'weak',
  'review',
  'dueReview',
] as const;

export type ModeId = (typeof MODE_IDS)[number];

export type PickerId =
  | 'weighted'
  | 'monitor'
  | 'weak'
  | 'exam'
  | 'daily'
  | 'misses'
  | 'due'
  | 'rate'
  | 'interval'
  | 'abg';

interface Mode {
  readonly picker: PickerId;
  /** Whether it follows the learner's rhythms and level, or keeps to the core on Textbook strips. */
  readonly followsStripChoice: boolean;
  /** Null when questions continue until the time limit or until the learner leaves. */
  readonly questionLimit: number | null;
  /** How many consecutive questions share a strip, and so a number on the counter. */
  readonly questionsPerStrip: number;
  readonly timeLimitMs: number | null;
  /** `flash` advances on each answer; `deferred` holds answers as drafts until submission. */
  readonly feedback: 'explanation' | 'flash' | 'deferred';
  /** Whether each strip first sweeps across a monitor. It is then a ten-second Ward strip. */
  readonly hasSweep: boolean;
  /** How long input is ignored after a wrong answer. */
  readonly wrongAnswerLockMs: number;
  /** Whether attempts count toward progress and make misses. */
  readonly isTracked: boolean;
  /** Whether its summary offers "Go again". */
  readonly isRepeatable: boolean;
  /** Leaving with at least this many attempts completes the session. */
  readonly attemptsToComplete: number | null;
}

const QUIZ = {
  picker: 'weighted',
  followsStripChoice: true,
  questionLimit: 10,
  questionsPerStrip: 1,
  timeLimitMs: null,
  feedback: 'explanation',
  hasSweep: false,
  wrongAnswerLockMs: 0,
  isTracked: true,
  isRepeatable: true,
  attemptsToComplete: null,
} as const satisfies Mode;

export const MODES = {
  rhythm: QUIZ,
  speed: {
    ...QUIZ,
    questionLimit: null,
    timeLimitMs: 60_000,
    feedback: 'flash',
    wrongAnswerLockMs: 1000,
  },
  monitor: { ...QUIZ, picker: 'monitor', questionLimit: 6, hasSweep: true },
  rate: { ...QUIZ, picker: 'rate', questionLimit: null, attemptsToComplete: 5 },
  interval: {
    ...QUIZ,
    picker: 'interval',
    questionLimit: 5 * INTERVAL_IDS.length,
    questionsPerStrip: INTERVAL_IDS.length,
  },
  abg: { ...QUIZ, picker: 'abg' },
  mock: {
    ...QUIZ,
    picker: 'exam',
    questionLimit: 20,
    timeLimitMs: 15 * 60_000,
    feedback: 'deferred',
    followsStripChoice: false,
  },
  daily: {
    ...QUIZ,
    picker: 'daily',
    questionLimit: 5,
    followsStripChoice: false,
    isRepeatable: false,
  },
  weak: { ...QUIZ, picker: 'weak' },
  // Each session takes its own limit, from what is due and the learner's pace.
  dueReview: { ...QUIZ, picker: 'due' },
  // A review is saved on one history page, so its length is bounded.
  review: { ...QUIZ, picker: 'misses', questionLimit: 200, isTracked: false, isRepeatable: false },
} as const satisfies Record<ModeId, Mode>;
