import {
  createBandOutline,
  MAP_BANDS,
  MAP_RANGES,
  type MapPoint,
} from '@/abg/advanced/acidBaseMap';
import { NORMAL_RANGES, type ValueRange } from '@/abg/normalRanges';
import type { Colors } from '@/design/colors';
import { ACID_BASE_MAP } from '@/design/mapMetrics';

import type { BuildPath, DrawingContext } from './drawingContext';

const { height, axisLeft, axisRight, axisTop, axisBottom, lineWidth, bandOpacity } = ACID_BASE_MAP;

function getFraction(value: number, { min, max }: ValueRange): number {
  return (value - min) / (max - min);
}

export function projectMapPoint({ pH, hco3 }: MapPoint, width: number): { x: number; y: number } {
  return {
    x: axisLeft + getFraction(pH, MAP_RANGES.pH) * (width - axisLeft - axisRight),
    y: height - axisBottom - getFraction(hco3, MAP_RANGES.hco3) * (height - axisTop - axisBottom),
  };
}

function listCorners({ pH, hco3 }: Record<keyof MapPoint, ValueRange>): MapPoint[] {
  return [
    { pH: pH.min, hco3: hco3.min },
    { pH: pH.min, hco3: hco3.max },
    { pH: pH.max, hco3: hco3.max },
    { pH: pH.max, hco3: hco3.min },
  ];
}

function createPolygon(points: readonly MapPoint[], width: number): BuildPath {
  return (builder) => {
    [...points, ...points.slice(0, 1)].forEach((point, index) => {
      const { x, y } = projectMapPoint(point, width);
      if (index === 0) builder.moveTo(x, y);
      else builder.lineTo(x, y);
    });
  };
}

export function drawAcidBaseMap(
  context: DrawingContext,
  gas: MapPoint,
  width: number,
  colors: Colors,
): void {
  function drawArea(points: readonly MapPoint[], color: string): void {
    context.fillPath({ color, opacity: bandOpacity }, createPolygon(points, width));
    context.strokePath({ color, width: lineWidth }, createPolygon(points, width));
  }

  const frame = createPolygon(listCorners(MAP_RANGES), width);
  context.strokePath({ color: colors.border, width: lineWidth }, frame);
  for (const band of MAP_BANDS) drawArea(createBandOutline(band), colors.accent);
  drawArea(listCorners(NORMAL_RANGES), colors.correct);

  const { x, y } = projectMapPoint(gas, width);
  const { markerRadius: radius, markerRingWidth } = ACID_BASE_MAP;
  const buildMarker: BuildPath = (builder) =>
    builder.addOval({ x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius });
  context.fillPath({ color: colors.measurement }, buildMarker);
  context.strokePath({ color: colors.card, width: markerRingWidth }, buildMarker);
}
