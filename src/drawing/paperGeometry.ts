import { STRIP_SIZE } from '@/design/stripMetrics';
import {
  COUNTING_WINDOW_MS,
  PAPER_GAIN_MM_PER_MV,
  SMALL_BOX_MS,
  TRACE_MAX_MV,
  TRACE_MIN_MV,
} from '@/ecg/paperScale';

import { findVoltageRange, getDurationMs, type Projection, type Signal } from './projection';

export const TALLEST_TRACE_MM = (TRACE_MAX_MV - TRACE_MIN_MV) * PAPER_GAIN_MM_PER_MV;
export const COUNTING_WINDOW_MM = COUNTING_WINDOW_MS / SMALL_BOX_MS;
/** Keeps the trace's line inside the paper. */
const TRACE_PADDING = 1;

/** The heights at the paper's edges that text or handles cover. Marks stay out of them. */
interface PaperInsets {
  readonly top: number;
  readonly bottom: number;
}

export interface PaperGeometry extends Projection {
  /** The width of a small box. */
  readonly ptPerMm: number;
  readonly pixelRatio: number;
  readonly width: number;
  readonly height: number;
  readonly insets: PaperInsets;
}

interface PaperConstraints {
  readonly pixelRatio: number;
  readonly availableWidth: number;
  /** The tallest trace that any strip can have fits this height, down to the smallest scale. */
  readonly availableHeight?: number;
  /** Crops the paper to this strip's trace and its lanes, up to this height. */
  readonly maxCroppedHeight?: number;
  readonly zoom?: number;
  readonly insets?: PaperInsets;
  /** The height kept under the trace, where there is room. It includes the bottom inset. */
  readonly bottomMargin?: number;
  /** Keeps a row above the trace when zoom would fill it. */
  readonly hasTopLabels?: boolean;
}

export function roundToPixel(length: number, pixelRatio: number): number {
  'worklet';
  return Math.round(length * pixelRatio) / pixelRatio;
}

function floorToPixel(length: number, pixelRatio: number): number {
  return Math.floor(length * pixelRatio) / pixelRatio;
}

/**
 * The largest scale that shows six seconds or, where that is illegible, three. It is a whole number
 * of device pixels, so that all boxes are equal.
 */
function fitPtPerMm(constraints: PaperConstraints): number {
  const { pixelRatio, availableWidth, availableHeight = Infinity } = constraints;
  const minPtPerMm = Math.ceil(STRIP_SIZE.minMillimeter * pixelRatio) / pixelRatio;
  const sixSecondPtPerMm = availableWidth / COUNTING_WINDOW_MM;
  const widthPtPerMm =
    sixSecondPtPerMm >= minPtPerMm
      ? Math.min(sixSecondPtPerMm, STRIP_SIZE.maxMillimeter)
      : Math.min(2 * sixSecondPtPerMm, STRIP_SIZE.maxCloseUpMillimeter);
  const heightPtPerMm = (availableHeight - 2 * TRACE_PADDING) / TALLEST_TRACE_MM;
  return Math.max(floorToPixel(Math.min(widthPtPerMm, heightPtPerMm), pixelRatio), minPtPerMm);
}

/** The paper's height, and the parts of it that the trace avoids if it can. */
interface TraceFrame {
  readonly height: number;
  readonly topMargin: number;
  readonly bottomMargin: number;
}

function createTraceFrame(
  signal: Signal,
  constraints: PaperConstraints,
  topMargin: number,
): TraceFrame {
  const { pixelRatio, availableHeight = Infinity, maxCroppedHeight, zoom = 1 } = constraints;
  const { bottomMargin = STRIP_SIZE.handleLane } = constraints;
  const ptPerMm = fitPtPerMm(constraints);
  const { minMv, maxMv } = findVoltageRange(signal);
  const traceHeight = (maxMv - minMv) * PAPER_GAIN_MM_PER_MV * ptPerMm * zoom;
  const tallestHeight = TALLEST_TRACE_MM * ptPerMm + 2 * TRACE_PADDING;
  const preferredHeight =
    maxCroppedHeight === undefined
      ? STRIP_SIZE.textLane + tallestHeight + STRIP_SIZE.handleLane
      : topMargin +
        STRIP_SIZE.labelLane +
        Math.max(traceHeight, STRIP_SIZE.minCroppedTrace) +
        bottomMargin;
  const maxHeight = Math.max(maxCroppedHeight ?? availableHeight, tallestHeight);
  const height = floorToPixel(Math.min(Math.ceil(preferredHeight), maxHeight), pixelRatio);
  return { height, topMargin, bottomMargin };
}

/** The largest vertical scale that shows every peak and keeps the baseline out of the margin. */
function findMaxPtPerMm(signal: Signal, { height, topMargin, bottomMargin }: TraceFrame): number {
  const { minMv, maxMv } = findVoltageRange(signal);
  const maxPtPerMv = Math.min(
    (height - topMargin - 2 * TRACE_PADDING) / (maxMv - minMv),
    (height - topMargin - bottomMargin - TRACE_PADDING) / Math.max(maxMv, 0),
  );
  return maxPtPerMv / PAPER_GAIN_MM_PER_MV;
}

/** Centers the trace between the margins. A taller one enters the bottom margin, then the top. */
function findBaselineY(
  signal: Signal,
  frame: TraceFrame,
  ptPerMv: number,
  minLabelHeight: number,
): number {
  const { minMv, maxMv } = findVoltageRange(signal);
  const traceHeight = (maxMv - minMv) * ptPerMv;
  const remainingHeight = frame.height - frame.topMargin - frame.bottomMargin - traceHeight;
  const labelHeight = Math.max(Math.min(remainingHeight, STRIP_SIZE.labelLane), minLabelHeight);
  const preferredTopY = frame.topMargin + Math.max(remainingHeight / 2, labelHeight, TRACE_PADDING);
  return Math.min(preferredTopY, frame.height - TRACE_PADDING - traceHeight) + maxMv * ptPerMv;
}

function getLengthMm(signal: Signal): number {
  return getDurationMs(signal) / SMALL_BOX_MS;
}

/**
 * The time scale, and the height unless cropped, are the same for every strip. Zoom magnifies both
 * axes, but where that would cut off a peak the boxes grow less in height than in width.
 */
export function createPaperGeometry(signal: Signal, constraints: PaperConstraints): PaperGeometry {
  const { pixelRatio, zoom = 1, insets = { top: STRIP_SIZE.textLane, bottom: 0 } } = constraints;
  const basePtPerMm = fitPtPerMm(constraints);
  const ptPerMm = basePtPerMm * zoom;
  const frame = createTraceFrame(signal, constraints, insets.top);
  const minLabelHeight = constraints.hasTopLabels && zoom > 1 ? STRIP_SIZE.labelLane : 0;
  const topMargin = insets.top + minLabelHeight;
  const fittingPtPerMm = findMaxPtPerMm(signal, { ...frame, topMargin });
  const maxPtPerMm = Math.max(floorToPixel(fittingPtPerMm, pixelRatio), basePtPerMm);
  const ptPerMv = Math.min(ptPerMm, maxPtPerMm) * PAPER_GAIN_MM_PER_MV;
  return {
    pixelRatio,
    insets,
    ptPerMm,
    ptPerMv,
    ptPerMs: ptPerMm / SMALL_BOX_MS,
    width: getLengthMm(signal) * ptPerMm,
    height: frame.height,
    baselineY: findBaselineY(signal, frame, ptPerMv, minLabelHeight),
  };
}

/** Width over height, for paper of this length that just holds the tallest trace. */
export function getPaperAspectRatio(durationMs: number): number {
  return durationMs / SMALL_BOX_MS / TALLEST_TRACE_MM;
}

/** The whole strip, with square boxes, across `width`. */
export function createOverviewGeometry(
  signal: Signal,
  width: number,
  height: number,
  pixelRatio: number,
): PaperGeometry {
  const { minMv, maxMv } = findVoltageRange(signal);
  const ptPerMm = width / getLengthMm(signal);
  const ptPerMv = ptPerMm * PAPER_GAIN_MM_PER_MV;
  const remainingHeight = height - (maxMv - minMv) * ptPerMv;
  return {
    pixelRatio,
    insets: { top: 0, bottom: 0 },
    ptPerMm,
    ptPerMv,
    ptPerMs: ptPerMm / SMALL_BOX_MS,
    width,
    height,
    // Below the middle, since the ticks and any counts are above the trace.
    baselineY: (3 * remainingHeight) / 4 + maxMv * ptPerMv,
  };
}
