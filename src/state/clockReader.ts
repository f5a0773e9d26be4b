import { getWallClockMs, MS_PER_MINUTE, type TimeZone } from '@/calendar/wallClock';

import type { Clock } from './appDependencies';

interface ZoneReading {
  readonly timeZone: TimeZone;
  readonly utcOffsetMs: number;
}

export interface ClockReading extends ZoneReading {
  readonly nowMs: number;
  /** How far the clock was set back since the previous reading. */
  readonly rollbackMs: number;
}

interface ClockReader {
  /** The caller must apply the reading's rollback to the open sessions. */
  readonly takeReading: () => ClockReading;
  /** Ignores a rollback until a reading has reported it, so it always agrees with saved deadlines. */
  readonly getNowMs: () => number;
  /** Makes the next reading ask the device for its zone. */
  readonly invalidateZone: () => void;
}

export function createClockReader(clock: Clock): ClockReader {
  let latestMs = clock.getNowMs();
  let rollbackMs = 0;
  let cache: { readonly minute: number; readonly zone: ZoneReading } | undefined;

  function getNowMs(): number {
    const nowMs = clock.getNowMs();
    rollbackMs += Math.max(0, latestMs - nowMs);
    latestMs = nowMs;
    return nowMs + rollbackMs;
  }

  /** Once a minute, since it takes two slow native calls and an offset changes on the minute. */
  function readZone(): ZoneReading {
    const minute = Math.floor(latestMs / MS_PER_MINUTE);
    if (cache?.minute !== minute) {
      const timeZone = clock.getTimeZone();
      const utcOffsetMs = getWallClockMs(latestMs, timeZone) - latestMs;
      cache = { minute, zone: { timeZone, utcOffsetMs } };
    }
    return cache.zone;
  }

  function takeReading(): ClockReading {
    getNowMs();
    const reading = { nowMs: latestMs, rollbackMs, ...readZone() };
    rollbackMs = 0;
    return reading;
  }

  return { takeReading, getNowMs, invalidateZone: () => (cache = undefined) };
}
