/** Sizes on the monitor, in points. */
export const MONITOR_SIZE = {
  /** The lane above the trace, for the lead and the heart rate. */
  readoutLane: 48,
  /** Above and below the tallest trace, where a pacing spike can reach. */
  traceMargin: 20,
  eraseBar: 20,
} as const;

export const MONITOR_OPACITY = { previousPage: 0.6 } as const;

export const MONITOR_RATE_INTERVAL_MS = 1000;
