import type { LocalDate } from '@/calendar/localDate';
import type { RhythmId } from '@/ecg/rhythmIds';
import { MODES, type ModeId } from '@/quiz/modes';
import {
  isAnswered,
  isNaming,
  type Attempt,
  type MissState,
  type RateMethod,
  type StripAttempt,
} from '@/quiz/question';
import { getScore } from '@/quiz/score';
import type { Session } from '@/quiz/session';

import { tallyConfusion, type Confusions } from './confusedPairs';
import { tallyDay, type DayStat } from './dayStats';
import { addExamResult, type ExamStats } from './examStats';
import { copyGasStats, EMPTY_GAS_STATS, tallyGas, type GasStats } from './gasStats';
import { addIntervalResult, EMPTY_INTERVAL_STATS, type IntervalStats } from './intervalStats';
import { addWatch, EMPTY_MONITOR_STATS, type MonitorStats } from './monitorStats';
import { tallyReview, type ReviewCards } from './reviewSchedule';
import { EMPTY_RHYTHM_STATS, tallyResult, type RhythmTally } from './rhythmStats';

/** The reducer's accumulator. It is mutated so that a replay does not copy it for each attempt. */
interface Tally {
  rhythmStats: Record<RhythmId, RhythmTally>;
  reviewCards: ReviewCards;
  /** The date on which the latest completed review of due rhythms began. */
  lastReviewDate: LocalDate | undefined;
  dayStats: DayStat[];
  confusions: Confusions;
  currentStreak: number;
  bestStreak: number;
  openMissCount: number;
  resolvedMissCount: number;
  /** Also counts the resolved misses that have been deleted. */
  totalResolvedMissCount: number;
  rateAttemptCounts: Record<RateMethod, number>;
  correctRateCounts: Record<RateMethod, number>;
  intervalStats: IntervalStats;
  monitorStats: MonitorStats;
  gasStats: GasStats;
  examStats: ExamStats;
  /** The most correct answers in an ended session of each mode. */
  bestScores: Record<ModeId, number>;
  /** The session that set each of `bestScores`. */
  bestSessionIds: Partial<Record<ModeId, string>>;
  nextSequence: number;
}

/** A pure function of history, whose size does not grow with it. */
export type Progress = Readonly<Tally>;

export const EMPTY_PROGRESS: Progress = {
  rhythmStats: EMPTY_RHYTHM_STATS,
  reviewCards: {},
  lastReviewDate: undefined,
  dayStats: [],
  confusions: new Map(),
  currentStreak: 0,
  bestStreak: 0,
  openMissCount: 0,
  resolvedMissCount: 0,
  totalResolvedMissCount: 0,
  rateAttemptCounts: { largeBoxes: 0, sixSecond: 0 },
  correctRateCounts: { largeBoxes: 0, sixSecond: 0 },
  intervalStats: EMPTY_INTERVAL_STATS,
  monitorStats: EMPTY_MONITOR_STATS,
  gasStats: EMPTY_GAS_STATS,
  examStats: {},
  bestScores: {
    rhythm: 0,
    speed: 0,
    monitor: 0,
    rate: 0,
    interval: 0,
    abg: 0,
    mock: 0,
    daily: 0,
    weak: 0,
    review: 0,
    dueReview: 0,
  },
  bestSessionIds: {},
  nextSequence: 0,
};

/** Copies `record` and each of its values. */
function copyRecord<Values extends Record<string, object | undefined>>(record: Values): Values {
  const entries = Object.entries(record).map(([key, value]) => [key, { ...value }]);
  return Object.fromEntries(entries) as Values;
}

function createTally(progress: Progress): Tally {
  return {
    ...progress,
    rhythmStats: copyRecord(progress.rhythmStats),
    reviewCards: copyRecord(progress.reviewCards),
    dayStats: progress.dayStats.map((day) => ({ ...day })),
    confusions: new Map(progress.confusions),
    rateAttemptCounts: { ...progress.rateAttemptCounts },
    correctRateCounts: { ...progress.correctRateCounts },
    gasStats: copyGasStats(progress.gasStats),
    bestScores: { ...progress.bestScores },
    bestSessionIds: { ...progress.bestSessionIds },
  };
}

function tallyMiss(tally: Tally, missState: MissState, change: 1 | -1): void {
  if (missState === 'open') tally.openMissCount += change;
  if (missState === 'resolved') tally.resolvedMissCount += change;
  if (missState === 'resolved' || missState === 'resolvedAndDeleted') {
    tally.totalResolvedMissCount += change;
  }
}

function tallyNaming(tally: Tally, attempt: StripAttempt): void {
  tallyResult(tally.rhythmStats[attempt.stripKey.rhythmId], attempt.isCorrect);
  tallyReview(tally.reviewCards, attempt);
  tallyDay(tally.dayStats, attempt);
  if (attempt.isCorrect) {
    tally.currentStreak += 1;
    if (tally.currentStreak > tally.bestStreak) tally.bestStreak = tally.currentStreak;
  } else {
    tally.currentStreak = 0;
    tallyConfusion(tally.confusions, attempt, tally.rhythmStats);
  }
}

/** Removes the breaks up to `sequence` from the end of `pendingBreaks`, which is in descending order. */
function tallyStreakBreaks(tally: Tally, pendingBreaks: number[], sequence: number): void {
  while (pendingBreaks.length > 0 && pendingBreaks.at(-1)! <= sequence) {
    tally.nextSequence = pendingBreaks.pop()!;
    tally.currentStreak = 0;
  }
}

/** A blank exam question may never have been seen. */
function isCounted(attempt: Attempt, mode: ModeId): boolean {
  return MODES[mode].isTracked && isAnswered(attempt);
}

function tallyAttempt(tally: Tally, attempt: Attempt, mode: ModeId): void {
  tally.nextSequence = attempt.sequence + 1;
  if (attempt.missState !== 'none') tallyMiss(tally, attempt.missState, 1);
  if (!isCounted(attempt, mode)) return;
  switch (attempt.kind) {
    case 'strip':
      tallyNaming(tally, attempt);
      tally.monitorStats = addWatch(tally.monitorStats, attempt);
      break;
    case 'rate':
      tally.rateAttemptCounts[attempt.method] += 1;
      tally.correctRateCounts[attempt.method] += Number(attempt.isCorrect);
      break;
    case 'interval':
      tally.intervalStats = addIntervalResult(tally.intervalStats, attempt);
      break;
    case 'abg':
    case 'quickAbg':
    case 'advancedAbg':
      tallyGas(tally.gasStats, attempt);
      break;
    default:
      attempt satisfies never;
  }
}

function tallyScore(tally: Tally, session: Session): void {
  if (session.state === 'inProgress') return;
  if (MODES[session.mode].picker === 'exam') {
    tally.examStats = addExamResult(tally.examStats, session);
  }
  if (MODES[session.mode].picker === 'due' && session.state === 'completed') {
    tally.lastReviewDate = session.attempts[0]?.date;
  }
  // Only the four-step quiz sets the ABG best, which earns a badge.
  if (session.config.gasKind) return;
  const { correctCount } = getScore(session.attempts);
  if (correctCount <= tally.bestScores[session.mode]) return;
  tally.bestScores[session.mode] = correctCount;
  tally.bestSessionIds[session.mode] = session.id;
}

/** Adds the `newAttempts` of `session`, and its score if it has ended. */
export function advanceProgress(
  progress: Progress,
  session: Session,
  newAttempts: readonly Attempt[],
): Progress {
  const tally = createTally(progress);
  for (const attempt of newAttempts) tallyAttempt(tally, attempt, session.mode);
  tallyScore(tally, session);
  return tally;
}

export function changeMissState(progress: Progress, from: MissState, to: MissState): Progress {
  const tally = { ...progress };
  tallyMiss(tally, from, -1);
  tallyMiss(tally, to, 1);
  return tally;
}

/**
 * The sequence numbers before which the answer streak must restart once `session` is deleted: the
 * first of each uninterrupted series of its attempts that holds a wrong naming.
 */
export function listStreakBreaks({ mode, attempts }: Session): number[] {
  const sequences = new Set(attempts.map(({ sequence }) => sequence));
  const findSeriesStart = (sequence: number): number =>
    sequences.has(sequence - 1) ? findSeriesStart(sequence - 1) : sequence;
  const wrongNamings = attempts.filter(
    (attempt) => isCounted(attempt, mode) && isNaming(attempt) && !attempt.isCorrect,
  );
  return [...new Set(wrongNamings.map(({ sequence }) => findSeriesStart(sequence)))];
}

/** Attempts of `session` with consecutive sequence numbers. */
interface AttemptRun {
  readonly session: Session;
  readonly attempts: readonly Attempt[];
  readonly firstSequence: number;
}

/** In sequence order. Most sessions are one run, so far fewer items are sorted than attempts. */
function listAttemptRuns(sessions: readonly Session[]): AttemptRun[] {
  const runs: AttemptRun[] = [];
  for (const session of sessions) {
    const { attempts } = session;
    const firstSequence = attempts[0]?.sequence ?? 0;
    if (attempts.at(-1)?.sequence === firstSequence + attempts.length - 1) {
      runs.push({ session, attempts, firstSequence });
      continue;
    }
    for (const attempt of attempts) {
      runs.push({ session, attempts: [attempt], firstSequence: attempt.sequence });
    }
  }
  return runs.sort((first, second) => first.firstSequence - second.firstSequence);
}

function tallyRun(tally: Tally, run: AttemptRun, pendingBreaks: number[]): void {
  const { session, attempts, firstSequence } = run;
  const hasBreak = (pendingBreaks.at(-1) ?? Infinity) < firstSequence + attempts.length;
  attempts.forEach((attempt) => {
    if (hasBreak) tallyStreakBreaks(tally, pendingBreaks, attempt.sequence);
    tallyAttempt(tally, attempt, session.mode);
  });
  if (attempts[0] === session.attempts[0]) tallyScore(tally, session);
}

export function replayProgress(
  sessions: readonly Session[],
  streakBreaks: readonly number[] = [],
): Progress {
  const tally = createTally(EMPTY_PROGRESS);
  const pendingBreaks = [...streakBreaks].sort((first, second) => second - first);
  for (const run of listAttemptRuns(sessions)) tallyRun(tally, run, pendingBreaks);
  tallyStreakBreaks(tally, pendingBreaks, Infinity);
  return tally;
}
