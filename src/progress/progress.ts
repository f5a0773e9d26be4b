import type { LocalDate } from '@/calendar/localDate';
import type { RhythmId } from '@/ecg/rhythmIds';
import { MODE_IDS, MODES, type ModeId } from '@/quiz/modes';
import type { Attempt, MissState, RateMethod, StripAttempt } from '@/quiz/question';
import { getScore } from '@/quiz/score';
import type { Session } from '@/quiz/session';

import { tallyConfusion, type Confusions } from './confusedPairs';
import { findOrAddDay, type DayStat } from './dayStats';
import { addExamResult, type ExamStats } from './examStats';
import { EMPTY_GAS_STATS, tallyGas, type GasStats } from './gasStats';
import { addIntervalResult, EMPTY_INTERVAL_STATS, type IntervalStats } from './intervalStats';
import { addWatch, EMPTY_MONITOR_STATS, type MonitorStats } from './monitorStats';
import { tallyReview, type ReviewCards } from './reviewSchedule';
import { EMPTY_RHYTHM_STATS, tallyResult, type RhythmTally } from './rhythmStats';
import { canSetBest } from './stripChoice';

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
  /** The most correct answers in an ended session of each mode that can set a best. */
  bestScores: Record<ModeId, number>;
  /** The session that set each of `bestScores`. */
  bestSessionIds: Partial<Record<ModeId, string>>;
  nextSequence: number;
}

/** A pure function of history, whose size does not grow with it. */
export type Progress = Readonly<Tally>;

/** Consecutive attempts of `session`, from `sequence` on. None if it has only ended. */
interface AttemptRun {
  readonly sequence: number;
  readonly session: Session;
  readonly attempts: readonly Attempt[];
}

/** Ends the answer streak in place of a deleted attempt, whose sequence number is never reused. */
interface StreakBreak {
  readonly sequence: number;
  readonly session?: undefined;
  readonly attempts?: undefined;
}

export type ProgressEvent = AttemptRun | StreakBreak;

export const EMPTY_PROGRESS: Progress = {
  rhythmStats: EMPTY_RHYTHM_STATS,
  reviewCards: {},
  lastReviewDate: undefined,
  dayStats: [],
  confusions: {},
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
  bestScores: Object.fromEntries(MODE_IDS.map((mode) => [mode, 0])) as Record<ModeId, number>,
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
    confusions: copyRecord(progress.confusions),
    rateAttemptCounts: { ...progress.rateAttemptCounts },
    correctRateCounts: { ...progress.correctRateCounts },
    gasStats: {
      stepScores: copyRecord(progress.gasStats.stepScores),
      missRates: new Map(progress.gasStats.missRates),
    },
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

function tallyNaming(tally: Tally, day: DayStat, attempt: StripAttempt): void {
  const { isCorrect } = attempt;
  const { rhythmId } = attempt.stripKey;
  tallyResult(tally.rhythmStats[rhythmId], isCorrect);
  tallyReview(tally.reviewCards, rhythmId, attempt.date, isCorrect);
  if (attempt.watch) tally.monitorStats = addWatch(tally.monitorStats, attempt);
  day.attemptCount += 1;
  day.totalAnswerMs += attempt.answeredMs;
  if (isCorrect) {
    day.correctCount += 1;
    tally.currentStreak += 1;
    if (tally.currentStreak > tally.bestStreak) tally.bestStreak = tally.currentStreak;
  } else {
    tally.currentStreak = 0;
    tallyConfusion(tally.confusions, attempt, tally.rhythmStats);
  }
}

/** A blank exam question makes only a miss, since it may never have been seen. */
function tallyAttempts(tally: Tally, attempts: readonly Attempt[]): void {
  let day: DayStat | undefined;
  // Indexed, since launch passes every answer through here and Hermes has no JIT.
  for (let index = 0; index < attempts.length; index += 1) {
    const attempt = attempts[index]!;
    if (attempt.missState !== 'none') tallyMiss(tally, attempt.missState, 1);
    switch (attempt.kind) {
      case 'strip':
        if (attempt.chosen === null) break;
        if (day?.date !== attempt.date) day = findOrAddDay(tally.dayStats, attempt.date);
        tallyNaming(tally, day, attempt);
        break;
      case 'rate':
        tally.rateAttemptCounts[attempt.method] += 1;
        tally.correctRateCounts[attempt.method] += Number(attempt.isCorrect);
        break;
      case 'interval':
        if (attempt.measurement === null) break;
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
}

function hasEndedBy({ state, attempts }: Session, sequence: number): boolean {
  return state !== 'inProgress' && attempts[attempts.length - 1]!.sequence < sequence;
}

function tallyScore(tally: Tally, session: Session): void {
  const { state, mode, attempts } = session;
  const { picker } = MODES[mode];
  if (picker === 'exam') tally.examStats = addExamResult(tally.examStats, session);
  if (picker === 'due' && state === 'completed') tally.lastReviewDate = attempts[0]?.date;
  if (attempts.length <= tally.bestScores[mode] || !canSetBest(session)) return;
  const { correctCount } = getScore(attempts);
  if (correctCount <= tally.bestScores[mode]) return;
  tally.bestScores[mode] = correctCount;
  tally.bestSessionIds[mode] = session.id;
}

/** The one reducer. It takes an answer as it is given, and all of history in a replay. */
export function reduceProgress(progress: Progress, events: readonly ProgressEvent[]): Progress {
  const tally = createTally(progress);
  for (const { sequence, session, attempts } of events) {
    if (session) {
      if (MODES[session.mode].isTracked) tallyAttempts(tally, attempts);
      tally.nextSequence = sequence + attempts.length;
      if (hasEndedBy(session, tally.nextSequence)) tallyScore(tally, session);
    } else {
      tally.currentStreak = 0;
      tally.nextSequence = Math.max(tally.nextSequence, sequence + 1);
    }
  }
  return tally;
}

export function changeMissState(progress: Progress, from: MissState, to: MissState): Progress {
  const tally = { ...progress };
  tallyMiss(tally, from, -1);
  tallyMiss(tally, to, 1);
  return tally;
}
