const LOCALE = 'en-GB';

/** In the device's time zone, such as "8 Jan 2027". */
export function formatDate(timestampMs: number): string {
  return new Date(timestampMs).toLocaleDateString(LOCALE, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
}

/** In the device's time zone, such as "8 Jan 2027, 15:53". */
export function formatDateTime(timestampMs: number): string {
  const time = new Date(timestampMs).toLocaleTimeString(LOCALE, {
    hour: '2-digit',
    minute: '2-digit',
  });
  return `${formatDate(timestampMs)}, ${time}`;
}
