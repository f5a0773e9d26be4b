import type { LocalDate } from '@/calendar/localDate';

/** The strips named on one date. */
export interface DayStat {
  readonly date: LocalDate;
  attemptCount: number;
  correctCount: number;
  totalAnswerMs: number;
}

const MAX_DAY_COUNT = 30;

/** Mutates `days`, which holds the latest dates in the order of their first answers. */
export function findOrAddDay(days: DayStat[], date: LocalDate): DayStat {
  const existingDay = days.findLast((day) => day.date === date);
  if (existingDay) return existingDay;
  const newDay = { date, attemptCount: 0, correctCount: 0, totalAnswerMs: 0 };
  days.push(newDay);
  if (days.length > MAX_DAY_COUNT) days.shift();
  return newDay;
}

/** Returns 0 if `days` is empty. */
export function getMeanAnswerMs(days: readonly DayStat[]): number {
  if (days.length === 0) return 0;
  const totalMs = days.reduce((sum, { totalAnswerMs }) => sum + totalAnswerMs, 0);
  return totalMs / days.reduce((sum, { attemptCount }) => sum + attemptCount, 0);
}
