import { addDays, type LocalDate } from '@/calendar/localDate';

import type { Profile } from './profile';

type StudyRecord = Pick<Profile, 'studyDays' | 'excusedDays'>;

/** The study days of the streak that reaches `today` or the day before, latest first. */
function listStreakDays({ studyDays, excusedDays }: StudyRecord, today: LocalDate): LocalDate[] {
  const days = new Set(studyDays);
  const streakDays: LocalDate[] = [];
  // After travel westward or a later day start, the latest study day can be the day after `today`.
  for (let day = addDays(today, 1); ; day = addDays(day, -1)) {
    if (days.has(day)) streakDays.push(day);
    else if (day < today && !excusedDays.includes(day)) return streakDays;
  }
}

/** Counts the consecutive study days that reach `today` or the day before; 0 after a skipped day. */
export function getStudyStreak(record: StudyRecord, today: LocalDate): number {
  return listStreakDays(record, today).length;
}

export interface LatestStreak {
  /** 0 if there has been no study day. */
  readonly dayCount: number;
  readonly isLapsed: boolean;
}

/** The current streak or, after a skipped day, the one that it ended. */
export function getLatestStreak(record: StudyRecord, today: LocalDate): LatestStreak {
  const dayCount = getStudyStreak(record, today);
  if (dayCount > 0 || record.studyDays.length === 0) return { dayCount, isLapsed: false };
  const lastDay = record.studyDays.reduce((latest, day) => (day > latest ? day : latest));
  return { dayCount: getStudyStreak(record, lastDay), isLapsed: true };
}

/** Returns `excusedDays` with the date on which the current streak next needs study. */
export function excuseNextDay(record: StudyRecord, today: LocalDate): readonly LocalDate[] {
  const [lastDay] = listStreakDays(record, today);
  if (lastDay === undefined) return record.excusedDays;
  return [...new Set([...record.excusedDays, lastDay < today ? today : addDays(lastDay, 1)])];
}
