/** An IANA name, or null for the JavaScript engine's own zone. */
export type TimeZone = string | null;

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60_000;
const HOURS_PER_HALF_DAY = 12;

/** Constructing a formatter is slow. Null marks a zone that the engine does not know. */
const formattersByZone = new Map<string, Intl.DateTimeFormat | null>();

function createFormatter(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
  } catch {
    // Hermes rejects some names that the system reports, such as US/Eastern on iOS.
    return null;
  }
}

function getFormatter(timeZone: string): Intl.DateTimeFormat | null {
  if (!formattersByZone.has(timeZone)) formattersByZone.set(timeZone, createFormatter(timeZone));
  return formattersByZone.get(timeZone) ?? null;
}

/** Reads "1/7/2027, 9:05:00 PM" as UTC. iOS can override the 12-hour clock with the user's own. */
function parseFormattedTime(text: string): number {
  const [month = 1, day, year = 0, hour = 0, minute, second] = (text.match(/\d+/g) ?? []).map(
    Number,
  );
  const period = /[AP]M/i.exec(text)?.[0].toUpperCase();
  const periodStartHour = period === 'PM' ? HOURS_PER_HALF_DAY : 0;
  const hourOfDay = period ? periodStartHour + (hour % HOURS_PER_HALF_DAY) : hour;
  return Date.UTC(year, month - 1, day, hourOfDay, minute, second);
}

/** Returns the timestamp whose UTC fields are what a clock in `timeZone` shows at `timestampMs`. */
export function getWallClockMs(timestampMs: number, timeZone: TimeZone): number {
  const formatter = timeZone && getFormatter(timeZone);
  if (!formatter) return timestampMs - new Date(timestampMs).getTimezoneOffset() * MS_PER_MINUTE;
  return parseFormattedTime(formatter.format(timestampMs)) + (timestampMs % MS_PER_SECOND);
}
