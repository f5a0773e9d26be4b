import type { LocalDate } from '@/calendar/localDate';

// Each toLocaleDateString call constructs a formatter, which is too slow for the rows of a list.
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** In the device's time zone, such as "8 Jan 2027". */
export function formatDate(timestampMs: number): string {
  const date = new Date(timestampMs);
  return `${date.getDate()} ${MONTH_NAMES[date.getMonth()]} ${date.getFullYear()}`;
}

/** In the device's time zone, such as "8 Jan 2027, 09:05". */
export function formatDateTime(timestampMs: number): string {
  const date = new Date(timestampMs);
  const time = [date.getHours(), date.getMinutes()].map((part) => String(part).padStart(2, '0'));
  return `${formatDate(timestampMs)}, ${time.join(':')}`;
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
