import type { Clock } from '@/state/appDependencies';

export interface ManualClock extends Clock {
  advanceBy(durationMs: number): void;
  setNowMs(timestampMs: number): void;
  /** Changes the device's zone, and not the engine's. */
  setTimeZone(name: string): void;
}

/** Starts by default at local noon on Thursday 7 January 2027. */
export function createManualClock(startMs = new Date(2027, 0, 7, 12).getTime()): ManualClock {
  let nowMs = startMs;
  let timeZone: string | null = null;
  return {
    getNowMs: () => nowMs,
    getTimeZone: () => timeZone,
    advanceBy(durationMs) {
      nowMs += durationMs;
    },
    setNowMs(timestampMs) {
      nowMs = timestampMs;
    },
    setTimeZone(name) {
      timeZone = name;
    },
  };
}
