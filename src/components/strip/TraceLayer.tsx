import { memo, useCallback, useMemo, type ReactElement } from 'react';

import { useColors } from '@/design/colorScheme';
import type { Drawing } from '@/drawing/drawingContext';
import { drawPaper } from '@/drawing/drawPaper';
import { createPaperGeometry, type PaperConstraints } from '@/drawing/paperGeometry';
import type { Strip } from '@/ecg/strip';

import { TiledCanvas, type UrgentRange } from './canvas/TiledCanvas';

interface TraceLayerProps extends PaperConstraints, UrgentRange {
  readonly strip: Strip;
}

/** The grid and the trace. */
export const TraceLayer = memo(function TraceLayer(props: TraceLayerProps): ReactElement {
  const { strip, pixelRatio, availableWidth, zoom, ...urgentRange } = props;
  const colors = useColors();
  const geometry = useMemo(
    () => createPaperGeometry(strip, { pixelRatio, availableWidth, zoom }),
    [strip, pixelRatio, availableWidth, zoom],
  );
  const draw = useCallback<Drawing>(
    (context) => drawPaper(context, strip, geometry, colors),
    [strip, geometry, colors],
  );
  return <TiledCanvas draw={draw} geometry={geometry} {...urgentRange} />;
});
