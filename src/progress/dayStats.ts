import type { LocalDate } from '@/calendar/localDate';
import type { StripAttempt } from '@/quiz/question';

/** The strips named on one date. */
export interface DayStat {
  readonly date: LocalDate;
  attemptCount: number;
  correctCount: number;
  totalAnswerMs: number;
}

const MAX_DAY_COUNT = 30;

function findOrAddDay(days: DayStat[], date: LocalDate): DayStat {
  const existingDay = days.findLast((day) => day.date === date);
  if (existingDay) return existingDay;
  const newDay = { date, attemptCount: 0, correctCount: 0, totalAnswerMs: 0 };
  days.push(newDay);
  if (days.length > MAX_DAY_COUNT) days.shift();
  return newDay;
}

/** Mutates `days`, which holds the latest dates in the order of their first answers. */
export function tallyDay(days: DayStat[], { date, isCorrect, answeredMs }: StripAttempt): void {
  const lastDay = days[days.length - 1];
  const day = lastDay?.date === date ? lastDay : findOrAddDay(days, date);
  day.attemptCount += 1;
  day.totalAnswerMs += answeredMs;
  if (isCorrect) day.correctCount += 1;
}

/** Returns 0 if `days` is empty. */
export function getMeanAnswerMs(days: readonly DayStat[]): number {
  if (days.length === 0) return 0;
  const totalMs = days.reduce((sum, { totalAnswerMs }) => sum + totalAnswerMs, 0);
  return totalMs / days.reduce((sum, { attemptCount }) => sum + attemptCount, 0);
}
