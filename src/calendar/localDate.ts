/** A calendar date as `YYYY-MM-DD`. */
export type LocalDate = string;

const MS_PER_DAY = 86_400_000;

function formatUtcDate(timestampMs: number): LocalDate {
  return new Date(timestampMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Returns the date of `timestampMs` in the device's current time zone. */
export function getLocalDate(timestampMs: number): LocalDate {
  const date = new Date(timestampMs);
  return formatUtcDate(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
}

/** A date-only string parses as UTC, where daylight saving never changes the length of a day. */
export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return formatUtcDate(Date.parse(date) + dayCount * MS_PER_DAY);
}

/** Negative if `toDate` is the earlier. */
export function countDaysBetween(fromDate: LocalDate, toDate: LocalDate): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / MS_PER_DAY;
}
