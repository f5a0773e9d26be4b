import { MONITOR_RHYTHM_IDS } from '@/ecg/monitor/monitorTrace';
import type { RhythmId } from '@/ecg/rhythmIds';

import { pickWeightedRhythms, type RhythmSelection } from './pickRhythms';

/** Drawn for each patient, since a fixed count would give the last ones away. */
const UNCHANGED_PROBABILITY = 1 / 6;
const UNCHANGED_RHYTHM_ID: RhythmId = 'normalSinus';

/** Whether a patient in normal sinus rhythm can be seen to go into `rhythmId`. */
export function isChange(rhythmId: RhythmId): boolean {
  return rhythmId !== UNCHANGED_RHYTHM_ID && MONITOR_RHYTHM_IDS.includes(rhythmId);
}

/** Returns none if `pool` holds no change. */
export function pickMonitorRhythms(
  pool: readonly RhythmId[],
  count: number,
  selection: RhythmSelection,
): RhythmId[] {
  return pickWeightedRhythms(pool.filter(isChange), count, selection).map((rhythmId) =>
    selection.random() < UNCHANGED_PROBABILITY ? UNCHANGED_RHYTHM_ID : rhythmId,
  );
}
