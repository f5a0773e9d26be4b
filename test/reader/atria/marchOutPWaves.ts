import { listIndices, toSampleCount } from '../signal/signal';
import { getDifferences } from '../signal/statistics';
import type { MeasuredBeat } from '../ventricles/measureBeats';
import { areRegular } from '../ventricles/readRegularity';
import { isInQrsOrT, type PWave } from './findPWaves';

const MIN_P_WAVE_COUNT = 3;
const MIN_SINUS_CYCLE_MS = 320;
/** A P wave that peaks this close to a QRS or T wave merges with it. */
const MERGE_DISTANCE_MS = 60;

function canBeBuried(index: number, beats: readonly MeasuredBeat[]): boolean {
  const distance = toSampleCount(MERGE_DISTANCE_MS);
  return isInQrsOrT(index - distance, beats) || isInQrsOrT(index + distance, beats);
}

function fitsCycle(
  peaks: readonly number[],
  cycle: number,
  beats: readonly MeasuredBeat[],
): boolean {
  const steps: number[] = [];
  const unseenPeaks: number[] = [];
  getDifferences(peaks).forEach((gap, index) => {
    const stepCount = Math.max(1, Math.round(gap / cycle));
    steps.push(gap / stepCount);
    unseenPeaks.push(
      ...listIndices(1, stepCount - 1).map(
        (step) => (peaks[index] ?? 0) + (step * gap) / stepCount,
      ),
    );
  });
  return areRegular(steps) && unseenPeaks.every((index) => canBeBuried(index, beats));
}

/** The caliper step, in samples, that always lands on a P wave or a buried one; or null. */
export function marchOutPWaves(
  pWaves: readonly PWave[],
  beats: readonly MeasuredBeat[],
): number | null {
  if (pWaves.length < MIN_P_WAVE_COUNT) return null;
  const peaks = pWaves.map((wave) => wave.peakIndex);
  const shortestGap = Math.min(...getDifferences(peaks));
  // Even the shortest gap can hold a buried P wave.
  const cycles = [shortestGap / 2, shortestGap].filter(
    (cycle) => cycle >= toSampleCount(MIN_SINUS_CYCLE_MS),
  );
  return cycles.find((cycle) => fitsCycle(peaks, cycle, beats)) ?? null;
}
