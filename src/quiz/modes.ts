export const MODE_IDS = [
  'rhythm',
  'speed',
  'rate',
  'abg',
  'mock',
  'daily',
  'weak',
  'review',
] as const;

export type ModeId = (typeof MODE_IDS)[number];

export type PickerId = 'weighted' | 'weak' | 'everyRhythm' | 'daily' | 'misses' | 'rate' | 'abg';

interface Mode {
  readonly picker: PickerId;
  /** Null when questions continue until the time limit or until the learner leaves. */
  readonly questionLimit: number | null;
  readonly timeLimitMs: number | null;
  /** `flash` advances on each answer; `deferred` holds answers as drafts until submission. */
  readonly feedback: 'explanation' | 'flash' | 'deferred';
  /** How long input is ignored after a wrong answer. */
  readonly wrongAnswerLockMs: number;
  /** Whether attempts count toward rhythm stats and the answer streak, and make misses. */
  readonly isTracked: boolean;
  /** Whether an open session stays open when another session starts. */
  readonly isPersistent: boolean;
  /** Leaving with at least this many attempts completes the session. */
  readonly attemptsToComplete: number | null;
}

const QUIZ = {
  picker: 'weighted',
  questionLimit: 10,
  timeLimitMs: null,
  feedback: 'explanation',
  wrongAnswerLockMs: 0,
  isTracked: true,
  isPersistent: false,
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
  rate: { ...QUIZ, picker: 'rate', questionLimit: null, isTracked: false, attemptsToComplete: 5 },
  abg: { ...QUIZ, picker: 'abg', isTracked: false },
  mock: {
    ...QUIZ,
    picker: 'everyRhythm',
    questionLimit: 20,
    timeLimitMs: 15 * 60_000,
    feedback: 'deferred',
    isPersistent: true,
  },
  daily: { ...QUIZ, picker: 'daily', questionLimit: 5, isPersistent: true },
  weak: { ...QUIZ, picker: 'weak' },
  // A review is saved on one history page, so its length is bounded.
  review: { ...QUIZ, picker: 'misses', questionLimit: 200, isTracked: false },
} as const satisfies Record<ModeId, Mode>;
