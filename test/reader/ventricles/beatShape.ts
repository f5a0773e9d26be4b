import { getRange } from '@test/strips/statistics';

import type { QrsBounds } from '../qrs/limbs';
import { measureMergedQrs } from '../qrs/measureMergedQrs';
import { measureQrs } from '../qrs/measureQrs';
import { SAMPLE_MS, averageWindows, toSampleCount, type Signal } from '../signal/signal';

import { getBriefWaves } from './findSharpComplexes';
import { measureTWave, type TWave } from './measureTWave';

const BEAT_RADIUS_MS = 680;
const MAX_MERGED_CYCLE_MS = 520;
/** A narrow QRS has over half of its height in waves as brief as itself. */
const MAX_WIDE_BRIEF_WAVE_RATIO = 0.45;

/** Sample counts from the tip of a complex. */
export interface BeatShape extends QrsBounds {
  readonly tWave: TWave;
}

export interface LocatedBeat {
  readonly tipIndex: number;
  readonly onsetIndex: number;
  readonly endIndex: number;
  readonly tEndIndex: number;
}

export function locateBeat(shape: BeatShape, tipIndex: number): LocatedBeat {
  return {
    tipIndex,
    onsetIndex: tipIndex + shape.onsetOffset,
    endIndex: tipIndex + shape.endOffset,
    tEndIndex: tipIndex + shape.tWave.endOffset,
  };
}

export function getQrsMs({ onsetOffset, endOffset }: BeatShape): number {
  return (endOffset - onsetOffset) * SAMPLE_MS;
}

export function getQtMs({ onsetOffset, tWave }: BeatShape): number {
  return (tWave.endOffset - onsetOffset) * SAMPLE_MS;
}

/** Measures complexes of one shape on their average, in which noise is smaller. */
export function measureShape(trace: Signal, tips: readonly number[], cycleMs: number): BeatShape {
  const beat = averageWindows(trace, tips, BEAT_RADIUS_MS);
  const qrs = measureQrs(beat);
  return { ...qrs, tWave: measureTWave(beat, qrs, cycleMs) };
}

/** The shape of a fast, wide rhythm that leaves no baseline; null for any other. */
export function measureMergedShape(
  trace: Signal,
  tips: readonly number[],
  cycleMs: number,
): BeatShape | null {
  if (cycleMs > MAX_MERGED_CYCLE_MS) return null;
  const beat = averageWindows(trace, tips, MAX_MERGED_CYCLE_MS / 2);
  const briefWaveRatio = getRange(getBriefWaves(beat)) / getRange(beat);
  if (briefWaveRatio > MAX_WIDE_BRIEF_WAVE_RATIO) return null;
  const qrs = measureMergedQrs(beat);
  return { ...qrs, tWave: { endOffset: qrs.onsetOffset + toSampleCount(cycleMs), sizeMv: 0 } };
}
