import { formatIntervalValue, type IntervalUnit } from '@/ecg/formatInterval';
import type { Beat, Strip } from '@/ecg/strip';
import type { StripMark } from '@/ecg/stripMark';
import { getMidpointMs, getWidthMs } from '@/ecg/waveSpan';

import { findLeadInBeat, findRun, getPrematureBeats, groupPrematureBeats } from './earlyBeats';
import {
  findRrInterval,
  getLengthMs,
  getPrIntervals,
  getPToQrsIntervals,
  getQtInterval,
  getRrIntervals,
  getUnderlyingBeats,
  isInArtifact,
  type Interval,
} from './measurements';
import { markArtifacts, markPWaves } from './pWaveMarks';
import { markSixSeconds } from './rateMarks';
import { classifyPr } from './readPr';
import { classifyQrs } from './readQrs';
import { classifyRegularity, findPauses } from './readRegularity';

/** The width of a label such as "R-R 0.48" on a phone's paper. */
const LABEL_SPACING_MS = 560;
/** A band's label is at its centre, which a longer band would push out of view. */
const MAX_BAND_BEAT_COUNT = 5;

/** A bracket that names its interval: "PR 160" or "PR 0.16". */
export function markInterval(name: string, interval: Interval, unit: IntervalUnit): StripMark {
  const text = `${name} ${formatIntervalValue(getLengthMs(interval), unit)}`;
  return { kind: 'bracket', ...interval, text };
}

/** Tints consecutive complexes, as far as they are on the strip. */
function markComplexes({ durationS }: Strip, beats: readonly Beat[], text: string): StripMark {
  const fromMs = Math.max(0, Math.min(...beats.map(({ qrs }) => qrs.onsetMs)));
  const toMs = Math.min(durationS * 1000, Math.max(...beats.map(({ qrs }) => qrs.endMs)));
  return { kind: 'band', fromMs, toMs, text };
}

/** Where a fast, regular rhythm repeats one figure, keeps as many as fit in one row of labels. */
function thinRepeats(strip: Strip, intervals: readonly Interval[]): readonly Interval[] {
  if (classifyRegularity(strip) !== 'regular') return intervals;
  const step = Math.ceil(LABEL_SPACING_MS / Math.min(...strip.rrMs));
  return intervals.filter((_, index) => index % step === 0);
}

/** The gaps after early beats that are longer than every R-R between underlying beats. */
function findPausesAfterEarlyBeats(strip: Strip): Interval[] {
  const intervals = getRrIntervals(strip);
  const followsEarlyBeat = (index: number): boolean => !!strip.beats[index]?.isPremature;
  const longestMs = Math.max(...strip.rrMs.filter((_, index) => !followsEarlyBeat(index)));
  return intervals.filter(
    ({ fromMs, toMs }, index) => followsEarlyBeat(index) && toMs - fromMs > longestMs,
  );
}

function markRrIntervals(strip: Strip, unit: IntervalUnit): StripMark[] {
  const pauses =
    classifyRegularity(strip) === 'pauses' ? findPauses(strip) : findPausesAfterEarlyBeats(strip);
  // Within a run, the intervals are too short for their labels.
  const intervals = getRrIntervals(strip).filter(
    (_, index) => !(strip.beats[index]?.isPremature && strip.beats[index + 1]?.isPremature),
  );
  return thinRepeats(strip, intervals).map((interval) => {
    const isPause = pauses.some(({ fromMs }) => fromMs === interval.fromMs);
    return markInterval(isPause ? 'pause' : 'R-R', interval, unit);
  });
}

function markEarlyBeats(strip: Strip, beats: readonly Beat[]): StripMark {
  if (beats.length === 1) return markComplexes(strip, beats, 'early beat');
  return beats.length > MAX_BAND_BEAT_COUNT
    ? markComplexes(strip, beats.slice(0, 1), 'run starts')
    : markComplexes(strip, beats, `${beats.length} in a row`);
}

function markBeatsInArtifacts(strip: Strip): StripMark[] {
  const captions = strip.beats
    .filter(({ qrs }) => isInArtifact(strip, qrs))
    .map(({ peakMs }): StripMark => ({ kind: 'caption', atMs: peakMs, text: 'QRS' }));
  return [...captions, ...markArtifacts(strip)];
}

export function markRate(strip: Strip, focusBeat: Beat): readonly StripMark[] {
  if (classifyRegularity(strip) !== 'regular') return markSixSeconds(strip).marks;
  return [{ kind: 'bracket', ...findRrInterval(strip, focusBeat), text: `${strip.rateBpm} bpm` }];
}

export function markRegularity(strip: Strip, _focusBeat: Beat, unit: IntervalUnit): StripMark[] {
  return [
    ...markRrIntervals(strip, unit),
    ...groupPrematureBeats(strip).map((beats) => markEarlyBeats(strip, beats)),
    ...markBeatsInArtifacts(strip),
  ];
}

/** Includes the P waves, since a PR is read from them and may be missing because they are. */
export function markPr(strip: Strip, focusBeat: Beat, unit: IntervalUnit): StripMark[] {
  const isUnrelated = classifyPr(strip) === 'unrelated';
  const intervals = isUnrelated
    ? getPToQrsIntervals(strip)
    : getPrIntervals([...getPrematureBeats(strip), ...getUnderlyingBeats(strip)]);
  return [
    ...thinRepeats(strip, intervals).map((interval) =>
      markInterval(isUnrelated ? 'gap' : 'PR', interval, unit),
    ),
    ...markPWaves(strip, focusBeat),
  ];
}

function markTwisting(strip: Strip, unit: IntervalUnit): StripMark[] {
  const leadInBeat = findLeadInBeat(strip);
  const runMark = markComplexes(
    strip,
    findRun(strip).slice(0, MAX_BAND_BEAT_COUNT),
    'wide, twisting',
  );
  return leadInBeat ? [markInterval('QT', getQtInterval(leadInBeat), unit), runMark] : [runMark];
}

/** Measures one of the underlying beats, and the early ones. */
export function markQrs(strip: Strip, focusBeat: Beat, unit: IntervalUnit): StripMark[] {
  if (classifyQrs(strip) === 'twisting') return markTwisting(strip, unit);
  const markWidth = (beat: Beat): StripMark =>
    markComplexes(strip, [beat], `QRS ${formatIntervalValue(getWidthMs(beat.qrs), unit)}`);
  const run = findRun(strip);
  const wholeEarlyBeats = getPrematureBeats(strip).filter(
    ({ qrs }) => qrs.endMs <= strip.durationS * 1000,
  );
  const marks = [
    markWidth(focusBeat),
    ...(run.length > 0
      ? [markComplexes(strip, run, `${run.length} wide beats`)]
      : wholeEarlyBeats.map(markWidth)),
    ...markBeatsInArtifacts(strip),
  ];
  const { deltaWave } = focusBeat;
  if (deltaWave) marks.push({ kind: 'circle', atMs: getMidpointMs(deltaWave), text: 'delta wave' });
  return marks;
}
