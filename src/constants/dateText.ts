import type { DayStartHour, LocalDate } from '@/calendar/localDate';
import { DAYS_PER_WEEK, getWeekdayIndex } from '@/calendar/months';
import { getWallClockMs, type TimeZone } from '@/calendar/wallClock';

import { formatQuantity } from './formatQuantity';

// Each toLocaleDateString call constructs a formatter, which is too slow for the rows of a list.
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
export const WEEKDAY_NAMES = 'Mon Tue Wed Thu Fri Sat Sun'.split(' ');

export const DAY_START_NAMES: Record<DayStartHour, string> = {
  0: 'Midnight',
  4: '4 am',
  12: 'Noon',
};

/** For use within a sentence. */
export function formatDayStart(dayStartHour: DayStartHour): string {
  return DAY_START_NAMES[dayStartHour].toLowerCase();
}

function formatUtcDate(date: Date): string {
  return `${date.getUTCDate()} ${MONTH_NAMES[date.getUTCMonth()]} ${date.getUTCFullYear()}`;
}

/** Such as "8 Jan 2027". */
export function formatDate(timestampMs: number, timeZone: TimeZone): string {
  return formatUtcDate(new Date(getWallClockMs(timestampMs, timeZone)));
}

/** Such as "8 Jan 2027, 09:05". */
export function formatDateTime(timestampMs: number, timeZone: TimeZone): string {
  const date = new Date(getWallClockMs(timestampMs, timeZone));
  const time = [date.getUTCHours(), date.getUTCMinutes()].map((part) =>
    String(part).padStart(2, '0'),
  );
  return `${formatUtcDate(date)}, ${time.join(':')}`;
}

/** Such as "7 Jan". A date-only string parses as UTC, so it is formatted in UTC. */
export function formatDayAndMonth(date: LocalDate): string {
  const utcDate = new Date(date);
  return `${utcDate.getUTCDate()} ${MONTH_NAMES[utcDate.getUTCMonth()]}`;
}

/** Such as "Thu 7 Jan". */
export function formatDay(date: LocalDate): string {
  return `${WEEKDAY_NAMES[getWeekdayIndex(date)]} ${formatDayAndMonth(date)}`;
}

/** Such as "Jan 2027". */
export function formatMonth(date: LocalDate): string {
  const utcDate = new Date(date);
  return `${MONTH_NAMES[utcDate.getUTCMonth()]} ${utcDate.getUTCFullYear()}`;
}

/** Such as "today", "tomorrow" or "in 20 days". */
export function formatExactDaysAhead(dayCount: number): string {
  return ['today', 'tomorrow'][dayCount] ?? `in ${formatQuantity(dayCount, 'day')}`;
}

/** Rounds to weeks from a fortnight on. */
export function formatDaysAhead(dayCount: number): string {
  const weekCount = dayCount / DAYS_PER_WEEK;
  return weekCount < 2 ? formatExactDaysAhead(dayCount) : `in ${Math.round(weekCount)} weeks`;
}
