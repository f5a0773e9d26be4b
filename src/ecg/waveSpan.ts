import type { WaveSpan } from './strip';

export function getWidthMs({ onsetMs, endMs }: WaveSpan): number {
  return Math.round(endMs - onsetMs);
}

export function getMidpointMs({ onsetMs, endMs }: WaveSpan): number {
  return (onsetMs + endMs) / 2;
}

export function isWithinWave(timeMs: number, { onsetMs, endMs }: WaveSpan): boolean {
  return timeMs >= onsetMs && timeMs <= endMs;
}
