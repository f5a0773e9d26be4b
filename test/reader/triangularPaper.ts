import type { Paper } from './paper';

const CYCLE_MS = 800;
const WAVES = [
  { onsetMs: 200, widthMs: 96, heightMv: 0.15 },
  { onsetMs: 360, widthMs: 80, heightMv: 1 },
  { onsetMs: 540, widthMs: 180, heightMv: 0.3 },
];

/** A trace that is independent of the generator: 75 bpm, PR 160 ms, QRS 80 ms and QT 360 ms. */
export function drawTriangularPaper(sampleRateHz: number): Paper {
  const samples = Array.from({ length: 6 * sampleRateHz }, (_, index) => {
    const timeMs = ((index * 1000) / sampleRateHz) % CYCLE_MS;
    const heightsMv = WAVES.map(
      ({ onsetMs, widthMs, heightMv }) =>
        heightMv * (1 - Math.abs((2 * (timeMs - onsetMs)) / widthMs - 1)),
    );
    return Math.max(0, ...heightsMv);
  });
  return { samples, sampleRateHz, spikeTimesMs: [] };
}
