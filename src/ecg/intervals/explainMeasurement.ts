import { findMinimum, type Interval } from '@/ecg/findings/measurements';
import { SMALL_BOX_MS } from '@/ecg/paperScale';
import { joinSentences } from '@/ecg/sentences';
import type { Beat, Strip } from '@/ecg/strip';

import { findBeatInterval, type IntervalId, type Measurement } from './beatIntervals';
import { listLandmarks, type Landmark } from './landmarks';

const QRS_START_ADVICE = 'Start at the first movement of the QRS.';

/** Where each end of an interval belongs. */
const LANDMARK_ADVICE: Readonly<Record<IntervalId, Record<keyof Interval, string>>> = {
  pr: {
    fromMs: 'Start where the P wave leaves the baseline.',
    toMs: 'Stop at the first movement of the QRS.',
  },
  qrs: { fromMs: QRS_START_ADVICE, toMs: 'Stop at the J point, where the last steep stroke ends.' },
  qt: { fromMs: QRS_START_ADVICE, toMs: 'Stop where the T wave rejoins the baseline.' },
};

const END_VERBS = { fromMs: 'started', toMs: 'stopped' } as const;
const ENDS = ['fromMs', 'toMs'] as const;

/** Half a small box is as finely as a strip can be read. */
const PLACEMENT_TOLERANCE_MS = SMALL_BOX_MS / 2;
const LANDMARK_REACH_MS = 30;

interface MeasuredInterval {
  readonly intervalId: IntervalId;
  readonly measurement: Measurement | null;
  readonly isCorrect: boolean;
}

/** One end of the learner's span. */
interface Placement {
  readonly end: keyof Interval;
  /** Positive if it is later than the true end. */
  readonly offsetMs: number;
  /** The wrong landmark that it lies on, if any. */
  readonly landmark?: Landmark;
}

function locateEnd(
  end: keyof Interval,
  atMs: number,
  expected: Interval,
  landmarks: readonly Landmark[],
): Placement {
  const nearest = findMinimum(landmarks, (landmark) => Math.abs(landmark.atMs - atMs));
  const isMistaken =
    Math.abs(nearest.atMs - atMs) <= LANDMARK_REACH_MS &&
    Math.round(nearest.atMs - expected[end]) !== 0;
  return { end, offsetMs: atMs - expected[end], landmark: isMistaken ? nearest : undefined };
}

function describePlacement({ end, offsetMs, landmark }: Placement): string {
  const direction = `${END_VERBS[end]} ${offsetMs > 0 ? 'late' : 'early'}`;
  return landmark ? `${direction}, at ${landmark.name}` : direction;
}

function explainCalipers(
  placements: readonly Placement[],
  { intervalId, isCorrect }: MeasuredInterval,
): string {
  const offEnds = placements.filter(({ offsetMs }) => Math.abs(offsetMs) > PLACEMENT_TOLERANCE_MS);
  if (offEnds.length === 0 && isCorrect) return '';
  // Two small errors can add up to a wrong length.
  const citedEnds = offEnds.length > 0 ? offEnds : placements;
  return joinSentences(
    `${isCorrect ? 'The length passes, but you' : 'You'} ${citedEnds.map(describePlacement).join(', and ')}.`,
    ...citedEnds.map(({ end }) => LANDMARK_ADVICE[intervalId][end]),
  );
}

/** A typed length has no ends, so each of `placements` assumes that the other end was right. */
function explainTypedValue(placements: readonly Placement[], intervalId: IntervalId): string {
  const likelyEnds = placements.filter(({ landmark }) => landmark);
  if (likelyEnds.length === 0) return describeMethod(intervalId);
  return joinSentences(
    `You may have ${likelyEnds.map(describePlacement).join(', or ')}.`,
    ...likelyEnds.map(({ end }) => LANDMARK_ADVICE[intervalId][end]),
  );
}

function explainAbsentPr({ fibrillation }: Strip, { origin }: Beat): string {
  if (fibrillation) return 'The ripples before this QRS are fibrillatory waves, not P waves.';
  return origin === 'ventricular'
    ? 'This beat starts in the ventricles, so no P wave leads to it.'
    : 'No P wave comes before this QRS.';
}

export function describeMethod(intervalId: IntervalId): string {
  return joinSentences(...ENDS.map((end) => LANDMARK_ADVICE[intervalId][end]));
}

/** Says which end was off, and what it was taken for. Empty if neither was. */
export function explainMeasurement(strip: Strip, beat: Beat, measured: MeasuredInterval): string {
  const { intervalId, measurement, isCorrect } = measured;
  const expected = findBeatInterval(beat, intervalId);
  if (!expected) return explainAbsentPr(strip, beat);
  if (!measurement) return describeMethod(intervalId);
  const { durationMs, fromMs } = measurement;
  if (durationMs === null) {
    const pWave = beat.origin === 'junctional' ? 'An inverted P wave' : 'A P wave';
    return `${pWave} belongs to this QRS, so it has a PR. ${describeMethod(intervalId)}`;
  }

  const landmarks = listLandmarks(strip, beat);
  const locateEnds = (span: Interval): Placement[] =>
    ENDS.map((end) => locateEnd(end, span[end], expected, landmarks));
  if (fromMs === null) {
    const span = { fromMs: expected.toMs - durationMs, toMs: expected.fromMs + durationMs };
    return isCorrect ? '' : explainTypedValue(locateEnds(span), intervalId);
  }
  const toMs = fromMs + durationMs;
  const isOnBeat = fromMs < beat.tWave.endMs && toMs > beat.qrs.onsetMs - (beat.prMs ?? 0);
  return isOnBeat
    ? explainCalipers(locateEnds({ fromMs, toMs }), measured)
    : 'Your calipers were not on the marked beat, and beats can differ.';
}
