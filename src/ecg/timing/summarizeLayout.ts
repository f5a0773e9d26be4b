import type { Strip, StripKey, WaveSpan } from '@/ecg/strip';

import { getBeatsUntil } from './complexes';
import { getDifferences, getMeanRateBpm, getRrIntervalsMs } from './intervals';
import type { RhythmLayout } from './layout';
import { getMidpointMs, getWidthMs } from '@/ecg/waveSpan';

type LayoutSummary = Omit<Strip, keyof StripKey | 'sampleRateHz' | 'samples'>;

function getWavesOnStrip<Wave extends WaveSpan>(
  waves: readonly Wave[],
  durationMs: number,
): Wave[] {
  return waves.filter((wave) => {
    const midpointMs = getMidpointMs(wave);
    return midpointMs >= 0 && midpointMs < durationMs;
  });
}

/** Measures the events that are on the strip, so that each stated figure is one the trace has. */
export function summarizeLayout(layout: RhythmLayout, durationMs: number): LayoutSummary {
  const beats = getBeatsUntil(layout.complexes, durationMs);
  const pWaves = getWavesOnStrip(layout.pWaves, durationMs);
  const flutterWaves = getWavesOnStrip(layout.flutterWaves ?? [], durationMs);
  const rrMs = getRrIntervalsMs(beats);
  const prsMs = beats.map(({ prMs }) => prMs).filter((prMs) => prMs !== null);
  const qrs = beats.find(({ isPremature }) => !isPremature)?.qrs;
  const hasOwnAtrialRate =
    flutterWaves.length > 0 ||
    pWaves.some(({ conduction }) => conduction === 'blocked' || conduction === 'dissociated');
  const atrialOnsetsMs = [...pWaves, ...flutterWaves].map(({ onsetMs }) => onsetMs);
  return {
    rateBpm: getMeanRateBpm(rrMs),
    atrialRateBpm: hasOwnAtrialRate ? getMeanRateBpm(getDifferences(atrialOnsetsMs)) : null,
    rrMs,
    prMs: prsMs.length > 0 ? Math.min(...prsMs) : null,
    qrsMs: qrs ? getWidthMs(qrs) : 0,
    beats,
    pWaves,
    flutterWaves,
    fibrillation: layout.fibrillation?.size ?? null,
    pacingSpikes: (layout.pacingSpikes ?? []).filter(
      ({ timeMs }) => timeMs >= 0 && timeMs < durationMs,
    ),
    artifacts: layout.artifacts ?? [],
  };
}
