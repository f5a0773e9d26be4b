import { useCallback, useMemo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useColors } from '@/design/colorScheme';
import { PAPER_MAX_FONT_SCALE, STRIP_SIZE } from '@/design/stripMetrics';
import type { Drawing } from '@/drawing/drawingContext';
import { drawMark } from '@/drawing/drawMark';
import { layOutMarks } from '@/drawing/markLayout';
import type { PaperGeometry } from '@/drawing/paperGeometry';
import type { Strip } from '@/ecg/strip';
import type { StripMark } from '@/ecg/stripMark';

import { TiledCanvas, type UrgentRange } from './canvas/TiledCanvas';
import { MarkLabels } from './MarkLabels';

interface MarkLayerProps extends UrgentRange {
  readonly strip: Strip;
  readonly marks: readonly StripMark[];
  readonly geometry: PaperGeometry;
}

export function MarkLayer({
  strip,
  marks,
  geometry,
  ...urgentRange
}: MarkLayerProps): ReactElement {
  const { measurement } = useColors();
  const { fontScale } = useWindowDimensions();
  const fontSize = STRIP_SIZE.labelFont * Math.min(fontScale, PAPER_MAX_FONT_SCALE);
  const layout = useMemo(
    () => layOutMarks(marks, strip, geometry, fontSize),
    [marks, strip, geometry, fontSize],
  );
  const draw = useCallback<Drawing>(
    (context) => {
      for (const shape of layout.shapes) drawMark(context, shape, measurement);
    },
    [layout, measurement],
  );
  return (
    <>
      <TiledCanvas draw={draw} geometry={geometry} {...urgentRange} />
      <MarkLabels layout={layout} />
    </>
  );
}
