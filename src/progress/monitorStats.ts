import { isChange } from '@/quiz/pickMonitorRhythms';
import type { StripAttempt } from '@/quiz/question';

/** Totals over the patients of Monitor Watch. */
export interface MonitorStats {
  readonly patientCount: number;
  readonly changeCount: number;
  readonly caughtCount: number;
  readonly totalNoticeMs: number;
  readonly falseAlarmCount: number;
  readonly correctNameCount: number;
}

export const EMPTY_MONITOR_STATS: MonitorStats = {
  patientCount: 0,
  changeCount: 0,
  caughtCount: 0,
  totalNoticeMs: 0,
  falseAlarmCount: 0,
  correctNameCount: 0,
};

/** Returns `stats` itself for a strip that was not watched. */
export function addWatch(
  stats: MonitorStats,
  { watch, stripKey, isCorrect }: StripAttempt,
): MonitorStats {
  if (!watch) return stats;
  return {
    patientCount: stats.patientCount + 1,
    changeCount: stats.changeCount + Number(isChange(stripKey.rhythmId)),
    caughtCount: stats.caughtCount + Number(watch.noticeMs !== null),
    totalNoticeMs: stats.totalNoticeMs + (watch.noticeMs ?? 0),
    falseAlarmCount: stats.falseAlarmCount + watch.falseAlarmCount,
    correctNameCount: stats.correctNameCount + Number(isCorrect),
  };
}

export function sumWatches(attempts: readonly StripAttempt[]): MonitorStats {
  return attempts.reduce(addWatch, EMPTY_MONITOR_STATS);
}

/** Returns null if no change was caught. */
export function getMeanNoticeMs({ caughtCount, totalNoticeMs }: MonitorStats): number | null {
  return caughtCount === 0 ? null : totalNoticeMs / caughtCount;
}
