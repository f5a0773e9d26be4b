import { STRIP_SIZE } from '@/design/stripMetrics';
import {
  COUNTING_WINDOW_MS,
  PAPER_GAIN_MM_PER_MV,
  PAPER_TOP_MV,
  SMALL_BOX_MS,
  TRACE_MIN_MV,
} from '@/ecg/paperScale';

import { findVoltageRange, getDurationMs, type Projection, type Signal } from './projection';

const LOWEST_TRACE_MM = (PAPER_TOP_MV - TRACE_MIN_MV) * PAPER_GAIN_MM_PER_MV;
const COUNTING_WINDOW_MM = COUNTING_WINDOW_MS / SMALL_BOX_MS;

export interface PaperGeometry extends Projection {
  /** A whole number of device pixels, so that all boxes are equal and square. */
  readonly ptPerMm: number;
  readonly pixelRatio: number;
  readonly width: number;
  readonly height: number;
}

export interface PaperConstraints {
  readonly pixelRatio: number;
  readonly availableWidth: number;
  readonly zoom?: number;
}

export function roundToPixel(length: number, pixelRatio: number): number {
  'worklet';
  return Math.round(length * pixelRatio) / pixelRatio;
}

/** The largest scale at which six seconds fit, but never less than the legible minimum. */
function fitPtPerMm({ pixelRatio, availableWidth }: PaperConstraints): number {
  const fittingPtPerMm = Math.min(availableWidth / COUNTING_WINDOW_MM, STRIP_SIZE.maxMillimeter);
  const minPixelsPerMm = Math.ceil(STRIP_SIZE.minMillimeter * pixelRatio);
  return Math.max(Math.floor(fittingPtPerMm * pixelRatio), minPixelsPerMm) / pixelRatio;
}

/** Centers the trace above bottomY. One that is too tall loses its peaks, never its baseline. */
function findZoomedBaselineY(signal: Signal, ptPerMv: number, bottomY: number): number {
  const { minMv, maxMv } = findVoltageRange(signal);
  const spareHeight = bottomY - STRIP_SIZE.topMargin - (maxMv - minMv) * ptPerMv;
  return bottomY + minMv * ptPerMv - Math.max(spareHeight, 0) / 2;
}

/** Zooming magnifies both axes and keeps the height, so it crops the paper vertically. */
export function createPaperGeometry(signal: Signal, constraints: PaperConstraints): PaperGeometry {
  const { pixelRatio, zoom = 1 } = constraints;
  const basePtPerMm = fitPtPerMm(constraints);
  const lowestTraceY = LOWEST_TRACE_MM * basePtPerMm;
  const ptPerMm = basePtPerMm * zoom;
  const ptPerMv = ptPerMm * PAPER_GAIN_MM_PER_MV;
  return {
    pixelRatio,
    ptPerMm,
    ptPerMv,
    ptPerMs: ptPerMm / SMALL_BOX_MS,
    width: (getDurationMs(signal) / SMALL_BOX_MS) * ptPerMm,
    height: roundToPixel(lowestTraceY + STRIP_SIZE.bottomMargin, pixelRatio),
    baselineY:
      zoom === 1 ? PAPER_TOP_MV * ptPerMv : findZoomedBaselineY(signal, ptPerMv, lowestTraceY),
  };
}
