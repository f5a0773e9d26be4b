import type { Colors } from '@/design/colors';
import { PLOT } from '@/design/plotMetrics';

import type { DrawingContext } from './drawingContext';

export interface PlotPoint {
  readonly value: number;
  /** Drawn as a dashed line behind the point, such as a pass mark. */
  readonly threshold?: number;
}

export interface Plot {
  /** Evenly spaced from left to right. */
  readonly points: readonly PlotPoint[];
  readonly minValue: number;
  readonly maxValue: number;
}

const { height, axisLeft, axisRight, axisTop, axisBottom } = PLOT;

export function listPlotTicks({ minValue, maxValue }: Plot): number[] {
  return [minValue, (minValue + maxValue) / 2, maxValue];
}

export function projectPlotValue(value: number, { minValue, maxValue }: Plot): number {
  const fraction = (value - minValue) / (maxValue - minValue);
  return height - axisBottom - fraction * (height - axisTop - axisBottom);
}

export function drawPlot(context: DrawingContext, plot: Plot, width: number, colors: Colors): void {
  const lastIndex = plot.points.length - 1;
  const projectIndex = (index: number): number =>
    axisLeft + (lastIndex === 0 ? 0.5 : index / lastIndex) * (width - axisLeft - axisRight);
  const centers = plot.points.map(({ value }, index) => ({
    x: projectIndex(index),
    y: projectPlotValue(value, plot),
  }));

  context.strokePath({ color: colors.border, width: PLOT.gridLineWidth }, (builder) => {
    for (const tick of listPlotTicks(plot)) {
      builder.moveTo(axisLeft, projectPlotValue(tick, plot));
      builder.lineTo(width - axisRight, projectPlotValue(tick, plot));
    }
  });
  context.strokePath(
    { color: colors.correct, width: PLOT.gridLineWidth, dashLength: PLOT.dashLength },
    (builder) =>
      plot.points.forEach(({ threshold }, index) => {
        if (threshold === undefined) return;
        const y = projectPlotValue(threshold, plot);
        if (index === 0) builder.moveTo(axisLeft, y);
        else builder.lineTo(projectIndex(index - 0.5), y);
        builder.lineTo(index === lastIndex ? width - axisRight : projectIndex(index + 0.5), y);
      }),
  );
  context.strokePath({ color: colors.accent, width: PLOT.lineWidth }, (builder) =>
    centers.forEach(({ x, y }, index) => {
      if (index === 0) builder.moveTo(x, y);
      else builder.lineTo(x, y);
    }),
  );
  context.fillPath({ color: colors.accent }, (builder) =>
    centers.forEach(({ x, y }, index) => {
      const radius = index === centers.length - 1 ? PLOT.lastPointRadius : PLOT.pointRadius;
      builder.addOval({ x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius });
    }),
  );
}
