import {
  isUnconducted,
  type Beat,
  type PWave,
  type Strip,
  type StripKey,
  type WaveSpan,
} from '@/ecg/strip';
import { getMidpointMs, getWidthMs } from '@/ecg/waveSpan';

import { getBeatsUntil } from './countedBeats';
import { getDifferences, getMeanRateBpm, getRrIntervalsMs } from './intervals';
import type { RhythmLayout } from './layout';

type LayoutSummary = Omit<Strip, keyof StripKey | 'fibrillation' | 'sampleRateHz' | 'samples'>;

function getWavesOnStrip<Wave extends WaveSpan>(
  waves: readonly Wave[],
  durationMs: number,
): Wave[] {
  return waves.filter((wave) => {
    const midpointMs = getMidpointMs(wave);
    return midpointMs >= 0 && midpointMs < durationMs;
  });
}

/**
 * The R-R intervals of as many whole groups as the strip holds. A part of a group would add short
 * intervals without their pause. Where no P wave is blocked, each beat is a group.
 */
function getWholeGroupIntervalsMs(beats: readonly Beat[], pWaves: readonly PWave[]): number[] {
  const blockedPWaves = pWaves.filter(({ conduction }) => conduction === 'blocked');
  const dropCounts = getDifferences(
    beats.map(({ peakMs }) => blockedPWaves.filter(({ onsetMs }) => onsetMs < peakMs).length),
  );
  const repeatsEvery = (period: number): boolean =>
    dropCounts.slice(period).every((count, index) => count === dropCounts[index]);
  let period = 1;
  while (!repeatsEvery(period)) period += 1;
  return getRrIntervalsMs(beats).slice(0, dropCounts.length - (dropCounts.length % period));
}

/** Measures the events that are on the strip, so that each stated figure is one the trace has. */
export function summarizeLayout(layout: RhythmLayout, durationMs: number): LayoutSummary {
  const beats = getBeatsUntil(layout.complexes, durationMs);
  const pWaves = getWavesOnStrip(layout.pWaves, durationMs);
  const flutterWaves = getWavesOnStrip(layout.flutterWaves ?? [], durationMs);
  const rrMs = getRrIntervalsMs(beats);
  const underlyingBeats = beats.filter(({ isPremature }) => !isPremature);
  const prsMs = underlyingBeats.map(({ prMs }) => prMs).filter((prMs) => prMs !== null);
  const qrs = underlyingBeats[0]?.qrs;
  const hasOwnAtrialRate = flutterWaves.length > 0 || pWaves.some(isUnconducted);
  const atrialOnsetsMs = [...pWaves, ...flutterWaves].map(({ onsetMs }) => onsetMs);
  return {
    rateBpm: getMeanRateBpm(getWholeGroupIntervalsMs(beats, pWaves)),
    atrialRateBpm: hasOwnAtrialRate ? getMeanRateBpm(getDifferences(atrialOnsetsMs)) : null,
    rrMs,
    prMs: prsMs.length > 0 ? Math.min(...prsMs) : null,
    qrsMs: qrs ? getWidthMs(qrs) : 0,
    beats,
    pWaves,
    flutterWaves,
    pacingSpikes: (layout.pacingSpikes ?? []).filter(
      ({ timeMs }) => timeMs >= 0 && timeMs < durationMs,
    ),
    artifacts: layout.artifacts ?? [],
  };
}
