import type { DrawingContext, LineStyle } from './drawingContext';
import { getSpikeVoltages, projectVoltage, type Projection, type Signal } from './projection';

function drawSamples(
  context: DrawingContext,
  { samples, sampleRateHz }: Signal,
  projection: Projection,
  style: LineStyle,
): void {
  const ptPerSample = (projection.ptPerMs * 1000) / sampleRateHz;
  const firstIndex = Math.max(Math.floor((context.fromX - style.width) / ptPerSample), 0);
  const lastIndex = Math.min(
    Math.ceil((context.toX + style.width) / ptPerSample),
    samples.length - 1,
  );
  context.strokePath(style, (builder) => {
    for (let index = firstIndex; index <= lastIndex; index += 1) {
      const y = projectVoltage(projection, samples[index] ?? 0);
      if (index === firstIndex) builder.moveTo(index * ptPerSample, y);
      else builder.lineTo(index * ptPerSample, y);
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
