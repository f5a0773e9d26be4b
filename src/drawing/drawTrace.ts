import type { DrawingContext, LineStyle } from './drawingContext';
import { getSpikeVoltages, projectVoltage, type Projection, type Signal } from './projection';
import { simplifySamples } from './simplifySamples';

/** An eighth of the close-up's line, and at most 0.005 mV there. Each vertex costs a native call. */
const TOLERANCE_PT = 0.2;

function drawSamples(
  context: DrawingContext,
  { samples, sampleRateHz }: Signal,
  projection: Projection,
  style: LineStyle,
): void {
  const ptPerSample = (projection.ptPerMs * 1000) / sampleRateHz;
  const firstIndex = Math.max(Math.floor((context.fromX - style.width) / ptPerSample), 0);
  const lastIndex = Math.ceil((context.toX + style.width) / ptPerSample);
  const visibleSamples = samples.subarray(firstIndex, Math.max(lastIndex + 1, 0));
  if (visibleSamples.length === 0) return;

  context.strokePath(style, (builder) => {
    for (const index of simplifySamples(visibleSamples, TOLERANCE_PT / projection.ptPerMv)) {
      const x = (firstIndex + index) * ptPerSample;
      const y = projectVoltage(projection, visibleSamples[index] ?? 0);
      if (index === 0) builder.moveTo(x, y);
      else builder.lineTo(x, y);
    }
  });
}

function drawPacingSpikes(
  context: DrawingContext,
  signal: Signal,
  projection: Projection,
  style: LineStyle,
): void {
  context.strokePath(style, (builder) => {
    for (const spike of signal.pacingSpikes) {
      const [footMv, tipMv] = getSpikeVoltages(signal, spike);
      builder.moveTo(spike.timeMs * projection.ptPerMs, projectVoltage(projection, footMv));
      builder.lineTo(spike.timeMs * projection.ptPerMs, projectVoltage(projection, tipMv));
    }
  });
}

export function drawTrace(
  context: DrawingContext,
  signal: Signal,
  projection: Projection,
  style: LineStyle,
): void {
  drawSamples(context, signal, projection, style);
  if (signal.pacingSpikes.length > 0) drawPacingSpikes(context, signal, projection, style);
}
