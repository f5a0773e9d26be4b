import { SIZE, SPACE } from '@/design/metrics';
import { STRIP_SIZE } from '@/design/stripMetrics';
import {
  createOverviewGeometry,
  createPaperGeometry,
  getPaperAspectRatio,
  type PaperGeometry,
} from '@/drawing/paperGeometry';
import { findVoltageRange, getDurationMs } from '@/drawing/projection';
import { TRACE_MAX_MV, TRACE_MIN_MV } from '@/ecg/paperScale';
import type { Strip } from '@/ecg/strip';

export interface ViewerConstraints {
  /**
   * The full form has the same height for every strip, with the overview on top. The short form is
   * cropped to its trace and marks, with the overview in the toolbar. A comparison is cropped too,
   * and has a caption in place of tools.
   */
  readonly form: 'full' | 'short' | 'comparison';
  readonly width: number;
  /** Of the full form, with its toolbar. It sets the scale of every form. */
  readonly maxHeight?: number;
  readonly pixelRatio: number;
  readonly zoom?: number;
  readonly isMeasuring?: boolean;
  /** Adds a lane to the full form, beyond maxHeight, so that no label covers the cursor's handle. */
  readonly hasCursor?: boolean;
  /** Keeps room under the trace for brackets and their labels. */
  readonly hasMarks?: boolean;
  /** Keeps room above a zoomed trace for captions and the labels of bands. */
  readonly hasTopLabels?: boolean;
}

interface ViewerGeometry {
  readonly closeUp: PaperGeometry;
  /** Null where the overview is not above the close-up. */
  readonly overview: PaperGeometry | null;
  /** Less than the available width where the whole strip is narrower. */
  readonly visibleWidth: number;
}

/** Labels on every beat of a fast rhythm need a second row. */
function getMarkLanesHeight({ rrMs }: Strip, ptPerMs: number): number {
  const hasLabelOverlap = rrMs.some((intervalMs) => intervalMs * ptPerMs < STRIP_SIZE.labelWidth);
  return STRIP_SIZE.bracketLane + (hasLabelOverlap ? STRIP_SIZE.labelLane : 0);
}

function getFullOverviewHeight(strip: Strip, width: number): number {
  const height = Math.ceil(width / getPaperAspectRatio(getDurationMs(strip)));
  return Math.max(height, STRIP_SIZE.minOverviewHeight);
}

function getCroppedOverviewHeight(strip: Strip, width: number): number {
  const { minMv, maxMv } = findVoltageRange(strip);
  const fullHeight = getFullOverviewHeight(strip, width);
  const traceHeight = Math.ceil((fullHeight * (maxMv - minMv)) / (TRACE_MAX_MV - TRACE_MIN_MV));
  return Math.min(Math.max(traceHeight + SPACE.md, SIZE.touchTarget), fullHeight);
}

function addCursorLane(geometry: PaperGeometry): PaperGeometry {
  const { height, insets } = geometry;
  return {
    ...geometry,
    height: height + STRIP_SIZE.cursorLane,
    insets: { ...insets, bottom: Math.max(insets.bottom, STRIP_SIZE.cursorLane) },
  };
}

export function layOutViewer(strip: Strip, constraints: ViewerConstraints): ViewerGeometry {
  const { form, width, maxHeight = Infinity, pixelRatio, zoom = 1, isMeasuring } = constraints;
  const isFull = form === 'full';
  const paperHeight = maxHeight - SIZE.touchTarget;
  const widthConstraints = { pixelRatio, availableWidth: width };
  const unzoomed = createPaperGeometry(strip, {
    ...widthConstraints,
    availableHeight: paperHeight,
  });
  const isWhole = unzoomed.width <= width;
  const fullOverviewHeight = isWhole ? 0 : getFullOverviewHeight(strip, width);
  // The caliper tools fill the short form's toolbar, so its overview returns to the top.
  const shortOverviewHeight = isMeasuring && !isWhole ? getCroppedOverviewHeight(strip, width) : 0;
  const overviewHeight = isFull ? fullOverviewHeight : shortOverviewHeight;
  const insets = {
    top: form === 'short' && !isMeasuring ? 0 : STRIP_SIZE.textLane,
    bottom: isMeasuring ? STRIP_SIZE.handleLane : 0,
  };
  const markLanesHeight = constraints.hasMarks
    ? getMarkLanesHeight(strip, unzoomed.ptPerMs * zoom)
    : 0;
  const closeUp = createPaperGeometry(strip, {
    ...widthConstraints,
    availableHeight: paperHeight - fullOverviewHeight,
    maxCroppedHeight: isFull ? undefined : paperHeight - overviewHeight,
    bottomMargin: Math.max(insets.bottom + markLanesHeight, STRIP_SIZE.handleLane),
    hasTopLabels: constraints.hasTopLabels,
    insets,
    zoom,
  });
  return {
    closeUp: isFull && constraints.hasCursor ? addCursorLane(closeUp) : closeUp,
    overview:
      overviewHeight > 0 ? createOverviewGeometry(strip, width, overviewHeight, pixelRatio) : null,
    visibleWidth: Math.min(width, closeUp.width / zoom),
  };
}
