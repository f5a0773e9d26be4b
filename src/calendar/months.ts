import { addDays, formatUtcDate, type LocalDate } from './localDate';

export const DAYS_PER_WEEK = 7;

/** The most that a month can touch. Every month gets as many, so that a calendar keeps its height. */
const WEEK_COUNT = 6;

/** 0 for Monday, up to 6 for Sunday. */
export function getWeekdayIndex(date: LocalDate): number {
  return (new Date(date).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
}

/** The first day of the month that is `monthOffset` months after that of `date`. */
export function getMonthStart(date: LocalDate, monthOffset = 0): LocalDate {
  const utcDate = new Date(date);
  return formatUtcDate(Date.UTC(utcDate.getUTCFullYear(), utcDate.getUTCMonth() + monthOffset));
}

/** Six weeks of dates, from the Monday on or before `monthStart`. */
export function listMonthCells(monthStart: LocalDate): LocalDate[] {
  return Array.from({ length: WEEK_COUNT * DAYS_PER_WEEK }, (_, index) =>
    addDays(monthStart, index - getWeekdayIndex(monthStart)),
  );
}
