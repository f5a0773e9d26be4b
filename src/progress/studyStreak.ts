import { addDays, type LocalDate } from '@/calendar/localDate';

/** Counts the consecutive study days that reach `today` or the day before; 0 after a skipped day. */
export function getStudyStreak(studyDays: readonly LocalDate[], today: LocalDate): number {
  const days = new Set(studyDays);
  // After travel westward, the latest study day can be the day after `today`.
  const lastDay = [addDays(today, 1), today, addDays(today, -1)].find((day) => days.has(day));
  if (lastDay === undefined) return 0;
  let dayCount = 1;
  while (days.has(addDays(lastDay, -dayCount))) dayCount += 1;
  return dayCount;
}
