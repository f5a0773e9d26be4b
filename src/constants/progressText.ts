import type { TimeZone } from '@/calendar/wallClock';
import { getRhythm } from '@/ecg/rhythmCatalog';
import type { RhythmId } from '@/ecg/rhythmIds';
import { getRecentScore, isWeak, type RecentTally, type RhythmStat } from '@/progress/rhythmStats';
import { getPercent, type Score } from '@/quiz/score';

import { formatDate } from './dateText';
import { formatQuantity } from './formatQuantity';

interface ConfusedRhythm {
  readonly rhythmId: RhythmId;
  readonly count: number;
}

const WEAK = 'Weak';
const NOT_TRIED = 'Not tried';

function formatCount(count: number, total: number): string {
  return `${count} of ${total}`;
}

function formatTimes(count: number): string {
  return ['once', 'twice'][count - 1] ?? `${count} times`;
}

export function formatRecentScore(stat: RecentTally): string {
  const { correctCount, attemptCount } = getRecentScore(stat);
  return `${correctCount} of the last ${attemptCount} right`;
}

export const PROGRESS_TEXT = {
  title: 'Your progress',
  partChoice: 'Part of your progress',
  parts: { rhythms: 'Rhythms', skills: 'Skills', badges: 'Badges', history: 'History' },
  accuracy: 'Accuracy',
  bestStreak: 'Best streak',
  studyStreak: 'Day streak',
  drillPair: 'Drill the pair',
  drillRhythm: 'Drill it',
  openInLearn: 'Open in Learn',
  weak: WEAK,
  rhythmLegend:
    'The dots and the percentage are your last 10 answers, and a ring is a wrong one. The count is of all your answers. A rhythm is weak when you have tried it at least 5 times and got under 70% of the last 10 right.',
  notTried: NOT_TRIED,
  skills: { rates: 'Rates', intervals: 'Intervals', gases: 'Blood gases' },
  practice: 'Practise',
  startQuiz: 'Start quiz',
  noRhythms: {
    title: 'No attempts yet',
    message: 'Name a few strips and your accuracy, streaks and weak rhythms will appear here.',
  },
  paused: 'Today’s review leaves it out, since it is not among your chosen rhythms.',
  formatOverline: (stripCount: number, gasCount: number): string => {
    const strips = formatQuantity(stripCount, 'strip');
    const gases = formatQuantity(gasCount, 'gas', 'gases');
    if (gasCount === 0) return `${strips} read`;
    return stripCount === 0 ? `${gases} read` : `${strips} and ${gases} read`;
  },
  formatCount,
  formatAccuracy: (score: Score): string =>
    score.attemptCount === 0 ? '–' : `${getPercent(score)}%`,
  formatRhythmDetail: ({ correctCount, attemptCount }: Score, dueText: string): string =>
    `${formatCount(correctCount, attemptCount)} · ${dueText}`,
  describeRhythmRow: (name: string, stat: RhythmStat, dueText: string): string => {
    if (stat.attemptCount === 0) return `${name}. ${NOT_TRIED}`;
    const total = `${formatCount(stat.correctCount, stat.attemptCount)} in all`;
    const flags = isWeak(stat) ? [WEAK] : [];
    return [name, ...flags, formatRecentScore(stat), total, dueText].join('. ');
  },
  formatConfusedWith: (confusions: readonly ConfusedRhythm[]): string => {
    const phrases = confusions.map(
      ({ rhythmId, count }) => `${getRhythm(rhythmId).nameInSentence} (${formatTimes(count)})`,
    );
    return `Mixed up, either way round, with ${phrases.join(', ')}.`;
  },
  formatLookAlikeDrill: (rhythmIds: readonly RhythmId[]): string =>
    `No mix-ups to mend. The drill sets it against ${rhythmIds.map((id) => getRhythm(id).nameInSentence).join(' and ')}.`,
  formatPair: (firstId: RhythmId, secondId: RhythmId): string =>
    `${getRhythm(firstId).name} or ${getRhythm(secondId).nameInSentence}`,
  formatConfusionCount: (count: number): string => `You mixed these up ${formatTimes(count)}`,
  formatNewBadges: (badgeCount: number): string => (badgeCount === 1 ? 'New badge' : 'New badges'),
  formatEarned: (earnedAtMs: number, timeZone: TimeZone): string =>
    `Earned ${formatDate(earnedAtMs, timeZone)}`,
  formatLocked: (current: number, target: number): string => `Locked · ${current} of ${target}`,
} as const;
