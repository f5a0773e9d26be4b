import type { ReactElement } from 'react';

import { drawFittedTrace } from '@/drawing/drawFittedTrace';
import type { Drawing } from '@/drawing/drawingContext';
import type { Signal } from '@/drawing/projection';

import { DrawingCanvas } from './canvas/DrawingCanvas';

interface FittedTraceProps {
  readonly signal: Signal;
  readonly width: number;
  readonly height: number;
  readonly color: string;
  readonly lineWidth: number;
}

/** A whole signal without a grid. Renders nothing until its width has been measured. */
export function FittedTrace(props: FittedTraceProps): ReactElement | null {
  const { signal, width, height, color, lineWidth } = props;
  const draw: Drawing = (context) =>
    drawFittedTrace(context, signal, { width, height }, { color, width: lineWidth });
  return width < 1 ? null : <DrawingCanvas draw={draw} width={width} height={height} />;
}
