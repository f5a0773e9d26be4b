import { getWallClockMs, type TimeZone } from './wallClock';

/** A calendar date as `YYYY-MM-DD`. */
export type LocalDate = string;

export const DAY_START_HOURS = [0, 4, 12] as const;

export type DayStartHour = (typeof DAY_START_HOURS)[number];

const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 86_400_000;

export function formatUtcDate(timestampMs: number): LocalDate {
  return new Date(timestampMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Before `dayStartHour` on the wall clock, it is still the previous date. */
export function getWallClockDate(wallClockMs: number, dayStartHour: DayStartHour): LocalDate {
  return formatUtcDate(wallClockMs - dayStartHour * MS_PER_HOUR);
}

export function getLocalDate(
  timestampMs: number,
  timeZone: TimeZone,
  dayStartHour: DayStartHour = 0,
): LocalDate {
  return getWallClockDate(getWallClockMs(timestampMs, timeZone), dayStartHour);
}

/** A date-only string parses as UTC, where daylight saving never changes the length of a day. */
export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return formatUtcDate(Date.parse(date) + dayCount * MS_PER_DAY);
}

/** A replay compares each date many times, and parsing one is slow. */
const dayNumbersByDate = new Map<LocalDate, number>();

function getDayNumber(date: LocalDate): number {
  let dayNumber = dayNumbersByDate.get(date);
  if (dayNumber === undefined) {
    dayNumber = Date.parse(date) / MS_PER_DAY;
    dayNumbersByDate.set(date, dayNumber);
  }
  return dayNumber;
}

/** Negative if `toDate` is the earlier. */
export function countDaysBetween(fromDate: LocalDate, toDate: LocalDate): number {
  return getDayNumber(toDate) - getDayNumber(fromDate);
}
