import { COUNTING_WINDOW_MS } from '@/ecg/paperScale';
import { layOutConductedBeats, sampleSinusConduction } from '@/ecg/timing/conductedBeats';
import { sampleCycleMs, sampleImpulseTimes } from '@/ecg/timing/impulseTrain';
import { bindRanges, type LayoutContext, type RhythmLayout } from '@/ecg/timing/layout';
import { isWithinRange, sampleRange, type Range } from '@/ecg/timing/range';
import { STEADY_SPREAD_MS } from '@/ecg/timing/sinusRhythm';
import { sampleItem } from '@/random/sampling';

interface Ranges {
  readonly rateBpm: Range;
  readonly spreadMs: number;
  /** The P-P interval that spans the pause. */
  readonly pauseMs: Range;
  /** A pause that is a multiple of the cycle would be sinus exit block. */
  readonly multipleClearanceMs: number;
}

const MIN_BEATS_BEFORE = 3;
const MIN_BEATS_AFTER = 2;
/** Room for the last P wave that must be seen, its QRS and any accumulated drift. */
const LAST_BEAT_MS = 360;

function layOut(context: LayoutContext, ranges: Ranges): RhythmLayout | null {
  const { random } = context;
  const cycleMs = sampleCycleMs(random, ranges.rateBpm);
  const pauseMs = sampleRange(random, ranges.pauseMs);
  const nearestMultipleMs = cycleMs * Math.round(pauseMs / cycleMs);
  if (Math.abs(pauseMs - nearestMultipleMs) < ranges.multipleClearanceMs) return null;
  const sinusNode = { cycleMs, spreadMs: ranges.spreadMs };
  const onsetsMs = sampleImpulseTimes(context, sinusNode);
  const latestStartMs =
    COUNTING_WINDOW_MS - pauseMs - (MIN_BEATS_AFTER - 1) * cycleMs - LAST_BEAT_MS;
  const startsMs = onsetsMs
    .filter((onsetMs) => isWithinRange(onsetMs, [0, latestStartMs]))
    .slice(MIN_BEATS_BEFORE - 1);
  if (startsMs.length === 0) return null;
  const pauseStartMs = sampleItem(random, startsMs);
  return layOutConductedBeats(sampleSinusConduction(context, { cycleMs }), [
    ...onsetsMs.filter((onsetMs) => onsetMs <= pauseStartMs),
    ...sampleImpulseTimes(context, { ...sinusNode, startMs: pauseStartMs + pauseMs }),
  ]);
}

export const sinusPauseLayouts = bindRanges(layOut, {
  textbook: {
    rateBpm: [70, 90],
    spreadMs: STEADY_SPREAD_MS,
    pauseMs: [2100, 2900],
    multipleClearanceMs: 190,
  },
  ward: { rateBpm: [63, 96], spreadMs: 20, pauseMs: [2040, 3200], multipleClearanceMs: 175 },
});
