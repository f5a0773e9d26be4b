import { getMeanRateBpm, getRrIntervalsMs } from '@/ecg/timing/intervals';

import type { MonitorSignal } from './monitorTrace';

const AVERAGED_INTERVAL_COUNT = 4;
/** The last rate is held this long without a beat. */
const RATE_TIMEOUT_MS = 4000;

/**
 * The heart rate that a monitor shows at `timeMs`, from its last few beats. It is null before the
 * second beat and in VF, where there is nothing to count, and 0 once the beats have stopped.
 */
export function getMonitorRateBpm(
  { beats, rhythmId }: MonitorSignal,
  timeMs: number,
): number | null {
  const recentBeats = beats
    .filter(({ peakMs }) => peakMs <= timeMs)
    .slice(-AVERAGED_INTERVAL_COUNT - 1);
  const lastBeat = recentBeats.at(-1);
  if (!lastBeat || recentBeats.length < 2) return null;
  if (timeMs - lastBeat.peakMs > RATE_TIMEOUT_MS) {
    return rhythmId === 'ventricularFibrillation' ? null : 0;
  }
  return getMeanRateBpm(getRrIntervalsMs(recentBeats));
}
