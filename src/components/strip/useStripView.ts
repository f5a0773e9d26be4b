import { useLayoutEffect, useRef } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { SIZE } from '@/design/metrics';
import { PAPER_MAX_FONT_SCALE, STRIP_SIZE } from '@/design/stripMetrics';
import { findViewCenterX } from '@/drawing/markFocus';
import { layOutMarks, type MarkLayout } from '@/drawing/markLayout';
import type { PaperGeometry } from '@/drawing/paperGeometry';
import { getStripId, type Strip } from '@/ecg/strip';
import { isOverviewMark, type StripMarkup } from '@/ecg/stripMark';

import { animateToCenter, useViewport, type Viewport } from './scroll/viewport';
import { useLayoutWidth } from './useLayoutWidth';
import { layOutViewer, type ViewerConstraints } from './viewerLayout';

/** A strip as laid out in its parent's width. */
export interface StripView {
  readonly strip: Strip;
  readonly closeUp: PaperGeometry;
  readonly overview: PaperGeometry | null;
  readonly markLayout?: MarkLayout;
  readonly viewport: Viewport;
  /** For a view that fills the parent's width. */
  readonly onLayout: (event: LayoutChangeEvent) => void;
}

interface ViewOptions extends Pick<
  ViewerConstraints,
  'form' | 'maxHeight' | 'zoom' | 'isMeasuring' | 'hasCursor'
> {
  /** A change jumps to the markup's focus. */
  readonly viewKey?: string;
}

/** Jumps to focusMs when viewKey or a marked strip's width changes, and scrolls there for new markup. */
function useScrollToFocus(
  viewport: Viewport,
  viewKey: string,
  markup: StripMarkup | undefined,
  focusMs: number,
): void {
  const previousRef = useRef<{ viewKey?: string; markup?: StripMarkup; width?: number }>({});
  useLayoutEffect(() => {
    const previous = previousRef.current;
    const { width } = viewport;
    const isResized = markup !== undefined && width !== previous.width;
    if (viewKey !== previous.viewKey || isResized) viewport.centerMs.set(focusMs);
    else if (markup && markup !== previous.markup) animateToCenter(viewport, focusMs);
    previousRef.current = { viewKey, markup, width };
  }, [viewport, viewKey, markup, focusMs]);
}

export function useStripView(
  strip: Strip,
  markup: StripMarkup | undefined,
  { form, maxHeight, zoom, isMeasuring, hasCursor, viewKey = getStripId(strip) }: ViewOptions,
): StripView {
  const { width: windowWidth, scale: pixelRatio, fontScale } = useWindowDimensions();
  const { width, onLayout } = useLayoutWidth(Math.min(windowWidth, SIZE.stripMaxWidth));
  // Counts need the room above the trace instead. A cropped form keeps one height for all marks.
  const hasMarks = markup !== undefined && (form !== 'full' || !markup.marks.every(isOverviewMark));
  const hasTopLabels = markup?.marks.some(({ kind }) => kind === 'caption' || kind === 'band');
  const constraints = {
    form,
    width,
    maxHeight,
    pixelRatio,
    zoom,
    isMeasuring,
    hasCursor,
    hasMarks,
  };
  const { closeUp, overview, visibleWidth } = layOutViewer(strip, { ...constraints, hasTopLabels });
  const viewport = useViewport(closeUp, visibleWidth);
  const fontSize = STRIP_SIZE.labelFont * Math.min(fontScale, PAPER_MAX_FONT_SCALE);
  const markLayout = markup && layOutMarks(markup.marks, strip, closeUp, fontSize);
  const focusX = (markup?.focusMs ?? 0) * closeUp.ptPerMs;
  const centerX = findViewCenterX(markLayout?.labels ?? [], focusX, visibleWidth, closeUp.width);
  useScrollToFocus(viewport, viewKey, markup, centerX / closeUp.ptPerMs);
  return { strip, closeUp, overview, markLayout, viewport, onLayout };
}
