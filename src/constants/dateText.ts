import type { DayStartHour, LocalDate } from '@/calendar/localDate';
import { getWallClockMs, type TimeZone } from '@/calendar/wallClock';

// Each toLocaleDateString call constructs a formatter, which is too slow for the rows of a list.
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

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

/** Such as "Thu 7 Jan". A date-only string parses as UTC, so it is formatted in UTC. */
export function formatDay(date: LocalDate): string {
  return new Date(date).toLocaleDateString('en-GB', {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    timeZone: 'UTC',
  });
}
