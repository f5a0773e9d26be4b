import { findFocusBeat } from '@/ecg/findings/markStrip';
import {
  findMinimum,
  findRrInterval,
  getLengthMs,
  type Interval,
} from '@/ecg/findings/measurements';
import { formatInterval, roundToHundredthMs, type IntervalUnit } from '@/ecg/formatInterval';
import {
  findBeatInterval,
  INTERVAL_NAMES,
  INTERVAL_TOLERANCES_MS,
  markExpectedInterval,
  type IntervalId,
} from '@/ecg/intervals/beatIntervals';
import { describeMethod, explainMeasurement } from '@/ecg/intervals/explainMeasurement';
import { SMALL_BOX_MS } from '@/ecg/paperScale';
import type { RhythmId } from '@/ecg/rhythmIds';
import { spellCount } from '@/ecg/sentences';
import { getStripId, type Beat, type Strip } from '@/ecg/strip';

import { isMeasurableInCloseUp, LESSON_ZOOM } from './lessonStrip';
import type { TaskDef, TaskFeedback } from './lessonTask';
import { findTracePart, listWaves, PART_WORDING } from './traceParts';

/** How far a leg may stand from its landmark. */
const LEG_REACH_MS = 1.5 * SMALL_BOX_MS;
const RR_ADVICE = 'Put one leg on a tall peak, and the other on the very next one.';

function findNearestBeat({ beats }: Strip, timeMs: number): Beat {
  return findMinimum(beats, ({ peakMs }) => Math.abs(peakMs - timeMs));
}

/** Unlike the Interval Drill, a lesson also needs the legs to be in the right place. */
function isOnInterval(span: Interval, expected: Interval, intervalId: IntervalId): boolean {
  const errorMs = getLengthMs(span) - roundToHundredthMs(getLengthMs(expected));
  return (
    Math.abs(errorMs) <= INTERVAL_TOLERANCES_MS[intervalId] &&
    Math.abs(span.fromMs - expected.fromMs) <= SMALL_BOX_MS
  );
}

/** Judges `span` against the beat nearest to it, so that any beat may be measured. */
function judgeIntervalSpan(
  strip: Strip,
  span: Interval,
  intervalId: IntervalId,
  unit: IntervalUnit,
): TaskFeedback {
  const name = INTERVAL_NAMES[intervalId];
  const beat = findNearestBeat(strip, (span.fromMs + span.toMs) / 2);
  const expected = findBeatInterval(beat, intervalId);
  if (!expected || span.toMs < expected.fromMs || span.fromMs > expected.toMs) {
    return {
      isCorrect: false,
      heading: `That is not a ${name}`,
      detail: describeMethod(intervalId),
      marks: [],
    };
  }
  const isCorrect = isOnInterval(span, expected, intervalId);
  const measurement = { fromMs: span.fromMs, durationMs: getLengthMs(span) };
  const detail = explainMeasurement(strip, beat, { intervalId, measurement, isCorrect });
  if (!isCorrect) return { isCorrect, heading: `That is not quite the ${name}`, detail, marks: [] };
  return {
    isCorrect,
    heading: `This ${name} is ${formatInterval(roundToHundredthMs(getLengthMs(expected)), unit)}`,
    detail: detail || describeMethod(intervalId),
    marks: markExpectedInterval(beat, intervalId, unit),
  };
}

/** The times of the waves from `beat` to the next, as a screen reader hears the caliper legs. */
function describeWaveTimes(strip: Strip, beat: Beat): string {
  const { toMs } = findRrInterval(strip, beat);
  const fromMs = beat.qrs.onsetMs - (beat.prMs ?? 0);
  const formatTime = (timeMs: number): string => (timeMs / 1000).toFixed(2);
  return listWaves(strip)
    .filter(({ onsetMs, endMs }) => endMs > fromMs && onsetMs < toMs)
    .map(
      ({ id, onsetMs, endMs }) =>
        `${PART_WORDING[id].label}: ${formatTime(onsetMs)} to ${formatTime(endMs)} seconds.`,
    )
    .join(' ');
}

export function defineIntervalTask(
  intervalId: IntervalId,
  rhythmIds: readonly RhythmId[] = ['normalSinus'],
): TaskDef {
  return {
    rhythmIds,
    isSuitable: isMeasurableInCloseUp,
    zoom: LESSON_ZOOM.beat,
    hasCalipers: true,
    createTask: (strip, unit) => {
      const beat = findFocusBeat(strip);
      const expected = findBeatInterval(beat, intervalId);
      if (!expected) throw new RangeError(`Strip ${getStripId(strip)} has no ${intervalId}`);
      const judgeSpan = (span: Interval): TaskFeedback =>
        judgeIntervalSpan(strip, span, intervalId, unit);
      return {
        kind: 'span',
        prompt: `Set the calipers on a ${INTERVAL_NAMES[intervalId]}`,
        markup: { marks: [], focusMs: beat.qrs.endMs },
        description: describeWaveTimes(strip, beat),
        solution: judgeSpan(expected),
        judgeSpan,
      };
    },
  };
}

function judgeRrSpan(strip: Strip, span: Interval, unit: IntervalUnit): TaskFeedback {
  const rejectSpan = (heading: string): TaskFeedback => ({
    isCorrect: false,
    heading,
    detail: RR_ADVICE,
    marks: [],
  });
  const first = findNearestBeat(strip, span.fromMs);
  const second = findNearestBeat(strip, span.toMs);
  const misplacedLeg = [
    { side: 'left', atMs: span.fromMs, peakMs: first.peakMs },
    { side: 'right', atMs: span.toMs, peakMs: second.peakMs },
  ].find(({ atMs, peakMs }) => Math.abs(atMs - peakMs) > LEG_REACH_MS);
  if (misplacedLeg) {
    const part = findTracePart(strip, misplacedLeg.atMs);
    const position =
      part && part.id !== 'qrs' ? `on ${PART_WORDING[part.id].name}` : 'off the peak';
    return rejectSpan(`The ${misplacedLeg.side} leg is ${position}`);
  }
  const beatCount = strip.beats.indexOf(second) - strip.beats.indexOf(first);
  if (beatCount === 0) return rejectSpan('Both legs are on one peak');
  if (beatCount > 1) return rejectSpan(`That spans ${spellCount(beatCount)} beats`);
  const interval = { fromMs: first.peakMs, toMs: second.peakMs };
  return {
    isCorrect: true,
    heading: `That beat lasts ${formatInterval(roundToHundredthMs(getLengthMs(interval)), unit)}`,
    detail: 'With the calipers on it, turn on March to see the other beats keep pace.',
    marks: [{ kind: 'band', ...interval, text: 'one beat', isAnswer: true }],
  };
}

export const RR_SPAN_TASK: TaskDef = {
  rhythmIds: ['normalSinus'],
  zoom: LESSON_ZOOM.strip,
  hasCalipers: true,
  createTask: (strip, unit) => {
    const beat = findFocusBeat(strip);
    const interval = findRrInterval(strip, beat);
    return {
      kind: 'span',
      prompt: 'Set the calipers from one tall peak to the next',
      // The calipers open around the focus, which must not set them on the answer.
      markup: { marks: [], focusMs: interval.toMs },
      description: describeWaveTimes(strip, beat),
      solution: judgeRrSpan(strip, interval, unit),
      judgeSpan: (span) => judgeRrSpan(strip, span, unit),
    };
  },
};
