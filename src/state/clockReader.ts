import type { TimeZone } from '@/calendar/wallClock';

import type { Clock } from './appDependencies';

export interface ClockReading {
  readonly nowMs: number;
  readonly timeZone: TimeZone;
  /** How far the clock was set back since the previous reading. */
  readonly rollbackMs: number;
}

interface ClockReader {
  /** The caller must apply the reading's rollback to the open sessions. */
  readonly takeReading: () => ClockReading;
  /** Ignores a rollback until a reading has reported it, so it always agrees with saved deadlines. */
  readonly getNowMs: () => number;
}

export function createClockReader(clock: Clock): ClockReader {
  let latestMs = clock.getNowMs();
  let rollbackMs = 0;

  function getNowMs(): number {
    const nowMs = clock.getNowMs();
    rollbackMs += Math.max(0, latestMs - nowMs);
    latestMs = nowMs;
    return nowMs + rollbackMs;
  }

  function takeReading(): ClockReading {
    getNowMs();
    const reading = { nowMs: latestMs, timeZone: clock.getTimeZone(), rollbackMs };
    rollbackMs = 0;
    return reading;
  }

  return { takeReading, getNowMs };
}
