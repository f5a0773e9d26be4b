import { STRIP_SIZE } from '@/design/stripMetrics';

import type { DrawingContext } from './drawingContext';
import { getDurationMs, type Projection, type Signal } from './projection';

const TICK_INTERVAL_MS = 3000;

export function listTickTimesMs(signal: Signal): number[] {
  const tickCount = Math.floor(getDurationMs(signal) / TICK_INTERVAL_MS) + 1;
  return Array.from({ length: tickCount }, (_, index) => index * TICK_INTERVAL_MS);
}

export function drawTimeTicks(
  context: DrawingContext,
  signal: Signal,
  { ptPerMs }: Projection,
  { color, height }: { readonly color: string; readonly height: number },
): void {
  const width = STRIP_SIZE.timeTickWidth;
  const maxX = getDurationMs(signal) * ptPerMs - width;
  const ticks = listTickTimesMs(signal).map((timeMs) => {
    const x = Math.min(Math.max(timeMs * ptPerMs - width / 2, 0), maxX);
    return { x, y: 0, width, height };
  });
  context.fillRects({ color }, ticks);
}
