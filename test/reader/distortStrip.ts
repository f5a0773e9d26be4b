import type { Strip, WaveSpan } from '@/ecg/strip';

/** Replaces each span of the trace with a straight line. The stated values stay as they were. */
export function eraseSpans(strip: Strip, spans: readonly WaveSpan[]): Strip {
  const samples = strip.samples.slice();
  const toIndex = (timeMs: number): number =>
    Math.max(0, Math.min(samples.length - 1, Math.round((timeMs * strip.sampleRateHz) / 1000)));
  for (const span of spans) {
    const [onsetIndex, endIndex] = [toIndex(span.onsetMs), toIndex(span.endMs)];
    const onsetMv = samples[onsetIndex] ?? 0;
    const stepMv = ((samples[endIndex] ?? 0) - onsetMv) / (endIndex - onsetIndex);
    for (let index = onsetIndex + 1; index < endIndex; index += 1) {
      samples[index] = onsetMv + stepMv * (index - onsetIndex);
    }
  }
  return { ...strip, samples };
}

/** Multiplies every duration on the trace by `factor`. The stated values stay as they were. */
export function stretchTime(strip: Strip, factor: number): Strip {
  return { ...strip, sampleRateHz: strip.sampleRateHz / factor };
}

export function scaleVoltage(strip: Strip, factor: number): Strip {
  return { ...strip, samples: strip.samples.map((value) => value * factor) };
}
