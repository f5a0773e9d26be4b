import type { Beat, Strip } from '@/ecg/strip';
import type { StripMark } from '@/ecg/stripMark';

import {
  findRrInterval,
  getBlockedPWaves,
  getLengthMs,
  getPrematureBeats,
  getPrIntervals,
  getPToQrsIntervals,
  getRrIntervals,
  type Interval,
} from './measurements';
import { markPWaves } from './pWaveMarks';
import { markSixSeconds } from './rateMarks';
import { classifyPr } from './readPr';
import { classifyRegularity } from './readRegularity';
import { getWidthMs } from '@/ecg/waveSpan';

function markInterval(interval: Interval, prefix = ''): StripMark {
  return { kind: 'bracket', ...interval, text: `${prefix}${getLengthMs(interval)}` };
}

function markComplex({ qrs }: Beat, text: string): StripMark {
  return { kind: 'band', fromMs: qrs.onsetMs, toMs: qrs.endMs, text };
}

function isPause(strip: Strip, { fromMs, toMs }: Interval): boolean {
  return (
    getPrematureBeats(strip).some(({ peakMs }) => peakMs === fromMs) ||
    getBlockedPWaves(strip).some(({ onsetMs }) => onsetMs > fromMs && onsetMs < toMs)
  );
}

export function markRate(strip: Strip, focusBeat: Beat): readonly StripMark[] {
  if (classifyRegularity(strip) !== 'regular') return markSixSeconds(strip).marks;
  return [{ kind: 'bracket', ...findRrInterval(strip, focusBeat), text: `${strip.rateBpm} bpm` }];
}

export function markRegularity(strip: Strip): StripMark[] {
  return [
    ...getRrIntervals(strip).map((interval) =>
      markInterval(interval, isPause(strip, interval) ? 'pause ' : ''),
    ),
    ...getPrematureBeats(strip).map((beat) => markComplex(beat, 'early beat')),
  ];
}

/** Includes the P waves, since a PR is read from them and may be missing because they are. */
export function markPr(strip: Strip, focusBeat: Beat): StripMark[] {
  const intervals =
    classifyPr(strip) === 'unrelated' ? getPToQrsIntervals(strip) : getPrIntervals(strip);
  return [...intervals.map((interval) => markInterval(interval)), ...markPWaves(strip, focusBeat)];
}

/** Measures one of the underlying beats, and every premature one. */
export function markQrs(strip: Strip, focusBeat: Beat): StripMark[] {
  return [focusBeat, ...getPrematureBeats(strip)].map((beat) =>
    markComplex(beat, `QRS ${getWidthMs(beat.qrs)}`),
  );
}
