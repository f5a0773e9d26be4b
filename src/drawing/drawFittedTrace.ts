import type { SkSize } from '@shopify/react-native-skia';

import { SPACE } from '@/design/metrics';
import { PAPER_GAIN_MM_PER_MV, SMALL_BOX_MS } from '@/ecg/paperScale';

import type { DrawingContext, LineStyle } from './drawingContext';
import { drawTrace } from './drawTrace';
import { findVoltageRange, getDurationMs, type Signal } from './projection';

/**
 * Draws the whole signal inside size, without a grid. A tall trace is compressed to fit, but a low
 * one is never amplified, which would make asystole look like fibrillation.
 */
export function drawFittedTrace(
  context: DrawingContext,
  signal: Signal,
  size: SkSize,
  style: LineStyle,
): void {
  const { minMv, maxMv } = findVoltageRange(signal);
  const ptPerMs = size.width / getDurationMs(signal);
  const ptPerMv = Math.min(
    ptPerMs * SMALL_BOX_MS * PAPER_GAIN_MM_PER_MV,
    (size.height - 2 * SPACE.xs) / (maxMv - minMv),
  );
  const baselineY = (size.height + (maxMv + minMv) * ptPerMv) / 2;
  drawTrace(context, signal, { ptPerMs, ptPerMv, baselineY }, style);
}
