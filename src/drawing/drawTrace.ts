import type { DrawingContext, LineStyle } from './drawingContext';
import { projectVoltage, type Projection, type Signal } from './projection';

export function drawTrace(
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
