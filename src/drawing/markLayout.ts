import type { SkRect, SkSize } from '@shopify/react-native-skia';

import { SPACE } from '@/design/metrics';
import { FIGURE_ADVANCE_EM, STRIP_SIZE } from '@/design/stripMetrics';
import { hasFilledLabel, type StripMark } from '@/ecg/stripMark';

import { positionLabel, type LabelRequest } from './labelPlacement';
import { createMarkShape, findBracketY, type MarkShape } from './markShapes';
import type { PaperGeometry } from './paperGeometry';
import type { Signal } from './projection';

interface MarkLabel {
  readonly mark: StripMark;
  readonly rect: SkRect;
}

export interface MarkLayout {
  readonly shapes: readonly MarkShape[];
  readonly labels: readonly MarkLabel[];
  readonly fontSize: number;
}

function measureLabel(mark: StripMark, fontSize: number): SkSize {
  const padding = hasFilledLabel(mark) ? SPACE.sm : SPACE.xxs;
  return {
    width: Math.ceil(mark.text.length * fontSize * FIGURE_ADVANCE_EM) + padding,
    height: Math.ceil(fontSize) + SPACE.xs,
  };
}

function createLabelRequest(
  { mark, rect }: MarkShape,
  fontSize: number,
  bracketY: number,
): LabelRequest {
  const label = { ...measureLabel(mark, fontSize), centerX: rect.x + rect.width / 2 };
  switch (mark.kind) {
    case 'caption':
      return { ...label, direction: 'up', preferredY: rect.y - label.height - SPACE.xs };
    case 'band':
      return { ...label, direction: 'down', preferredY: 0 };
    case 'circle':
    case 'bracket': {
      // A circle's label joins the brackets' row when that is near.
      const shapeBottomY = rect.y + rect.height;
      const rowDistance = bracketY + STRIP_SIZE.bracketHeight - shapeBottomY;
      const offset = rowDistance > 0 && rowDistance <= SPACE.xl ? rowDistance : 0;
      return { ...label, direction: 'down', preferredY: shapeBottomY + offset + SPACE.xs };
    }
  }
}

/** Positions marks on the paper. Labels stay on it and never overlap; earlier marks choose first. */
export function layOutMarks(
  marks: readonly StripMark[],
  signal: Signal,
  geometry: PaperGeometry,
  fontSize: number,
): MarkLayout {
  const bracketY = findBracketY(signal, geometry);
  const shapes = marks.map((mark) => createMarkShape(mark, signal, geometry, bracketY));
  // The label of a bracket with legs lies on its bar, at the paper's bottom edge.
  const occupiedRects = shapes
    .filter(({ mark }) => mark.kind === 'bracket' && !mark.hasLegs)
    .map(({ rect }) => rect);
  const labels: MarkLabel[] = [];
  for (const shape of shapes) {
    const rect = positionLabel(
      createLabelRequest(shape, fontSize, bracketY),
      occupiedRects,
      signal,
      geometry,
    );
    if (!rect) continue;
    occupiedRects.push(rect);
    labels.push({ mark: shape.mark, rect });
  }
  return { shapes, labels, fontSize };
}
