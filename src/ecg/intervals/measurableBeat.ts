import type { Beat, Strip, WaveSpan } from '@/ecg/strip';
import { isNarrow } from '@/ecg/timing/complexes';

import { findTipMs, getLevelMv, measureNoiseMv } from './traceLevel';

/** Of baseline between the beat and any other wave. */
const CLEARANCE_MS = 30;
/** A beat without a PR needs this much paper before it, to show that it has no P wave. */
const P_SEARCH_MS = 400;
const EDGE_MARGIN_MS = 80;
const MIN_T_MV = 0.15;

/** How sharply the trace must turn at a landmark, within reachMs on each side of it. */
interface CornerLimit {
  readonly reachMs: number;
  readonly minMv: number;
  readonly minNoiseRatio: number;
}

const CORNER_LIMITS = {
  pOnset: { reachMs: 40, minMv: 0.06, minNoiseRatio: 6 },
  qrsOnset: { reachMs: 16, minMv: 0.035, minNoiseRatio: 4 },
  qrsEnd: { reachMs: 16, minMv: 0.04, minNoiseRatio: 4 },
  // A broad, shallow S wave would pass for a depressed ST segment.
  wideQrsEnd: { reachMs: 32, minMv: 0.25, minNoiseRatio: 25 },
  tEnd: { reachMs: 72, minMv: 0.13, minNoiseRatio: 12 },
} as const satisfies Record<string, CornerLimit>;

function isClearOfOtherWaves(strip: Strip, beat: Beat): boolean {
  const { qrs, tWave, prMs } = beat;
  const startMs = qrs.onsetMs - (prMs ?? 0);
  const otherWaves: WaveSpan[] = [
    ...strip.beats
      .filter((other) => other !== beat)
      .map((other) => ({ onsetMs: other.qrs.onsetMs, endMs: other.tWave.endMs })),
    ...strip.pWaves.filter(({ onsetMs }) => prMs === null || Math.abs(onsetMs - startMs) > 1),
    ...strip.flutterWaves,
    ...strip.artifacts,
  ];
  return otherWaves.every(
    ({ onsetMs, endMs }) => endMs < startMs - CLEARANCE_MS || onsetMs > tWave.endMs + CLEARANCE_MS,
  );
}

function isClearOfEdges({ durationS }: Strip, { qrs, tWave, prMs }: Beat): boolean {
  return (
    qrs.onsetMs - (prMs ?? P_SEARCH_MS) >= EDGE_MARGIN_MS &&
    tWave.endMs <= durationS * 1000 - 2 * EDGE_MARGIN_MS
  );
}

function hasVisibleLandmarks(strip: Strip, beat: Beat): boolean {
  const { qrs, tWave, prMs } = beat;
  const noiseMv = measureNoiseMv(strip, { onsetMs: qrs.endMs, endMs: tWave.endMs });
  const hasCorner = (atMs: number, { reachMs, minMv, minNoiseRatio }: CornerLimit): boolean => {
    const sidesMv = getLevelMv(strip, atMs - reachMs) + getLevelMv(strip, atMs + reachMs);
    const turnMv = Math.abs(sidesMv - 2 * getLevelMv(strip, atMs));
    return turnMv >= Math.max(minMv, minNoiseRatio * noiseMv);
  };
  return (
    (prMs === null || hasCorner(qrs.onsetMs - prMs, CORNER_LIMITS.pOnset)) &&
    hasCorner(qrs.onsetMs, CORNER_LIMITS.qrsOnset) &&
    hasCorner(qrs.endMs, CORNER_LIMITS.qrsEnd) &&
    (isNarrow(beat) || hasCorner(qrs.endMs, CORNER_LIMITS.wideQrsEnd)) &&
    hasCorner(tWave.endMs, CORNER_LIMITS.tEnd)
  );
}

/** Noise alone can make a corner at the end of a flat T wave. */
function hasTallTWave(strip: Strip, { qrs, tWave }: Beat): boolean {
  const tipMv = getLevelMv(strip, findTipMs(strip, tWave));
  return [qrs.onsetMs, tWave.endMs].every(
    (baselineMs) => Math.abs(tipMv - getLevelMv(strip, baselineMs)) >= MIN_T_MV,
  );
}

/** Whether both ends of the PR, the QRS and the QT of `beat` can be seen on the paper. */
export function isMeasurableBeat(strip: Strip, beat: Beat): boolean {
  return (
    isClearOfEdges(strip, beat) &&
    isClearOfOtherWaves(strip, beat) &&
    hasVisibleLandmarks(strip, beat) &&
    hasTallTWave(strip, beat)
  );
}
