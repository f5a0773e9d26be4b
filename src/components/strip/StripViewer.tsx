import { useNavigation } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { useKeyedState } from '@/components/controls/useKeyedState';
import { STRIP_ZOOM } from '@/design/stripMetrics';
import { findViewCenterX } from '@/drawing/markFocus';
import { getStripId, type Strip } from '@/ecg/strip';
import type { StripMarkup } from '@/ecg/stripMark';

import { CaliperControls } from './calipers/CaliperControls';
import { CaliperShape } from './calipers/CaliperShape';
import { getSpanFocusMs } from './calipers/caliperSpan';
import { useCalipers, type CaliperTask } from './calipers/useCalipers';
import { CursorControl, CursorShape } from './cursor/CursorControl';
import { PlaybackButton } from './cursor/PlaybackButton';
import { moveCursor, type StripCursor } from './cursor/stripCursor';
import { PaperLegend } from './PaperLegend';
import type { TapListener } from './scroll/tapGesture';
import { getCenterMs } from './scroll/viewport';
import { StripFrame } from './StripFrame';
import { StripOverview } from './StripOverview';
import { StripPaper } from './StripPaper';
import { StripToolbar } from './StripToolbar';
import { useStripView, type StripView } from './useStripView';

export interface StripViewerProps {
  readonly strip: Strip;
  /** A new object scrolls its focus into view. */
  readonly markup?: StripMarkup;
  /**
   * The short form is cropped to the trace and its marks, so its height depends on the strip: use
   * it only after an answer. A change of form or strip resets scroll, zoom and calipers.
   */
  readonly form?: 'full' | 'short';
  /** A change resets them too, without drawing the paper again. */
  readonly resetKey?: string;
  /** With the toolbar. The scale shrinks to fit it, down to the legible minimum. */
  readonly maxHeight?: number;
  readonly hasCalipers?: boolean;
  /** Put away while the calipers are on. */
  readonly cursor?: StripCursor;
  /** Keeps bpm out of the caliper reading and the description. */
  readonly isRateHidden?: boolean;
  /** Starts with the zoom on. */
  readonly isZoomed?: boolean;
  /** The magnification while the zoom is on. */
  readonly zoomLevel?: number;
  readonly onTap?: TapListener;
  /** Starts with the calipers on, around the markup's focus. */
  readonly caliperTask?: CaliperTask;
  /** Replaces the findings in "This strip in words". */
  readonly description?: string;
}

/** The view's center, moved as far as keeps one of the labels in view after magnification. */
function findZoomCenterMs(
  { viewport, closeUp, markLayout }: StripView,
  magnification: number,
): number {
  const centerX = getCenterMs(viewport) * closeUp.ptPerMs;
  const labels = (markLayout?.labels ?? []).filter(
    ({ rect }) => Math.abs(rect.x + rect.width / 2 - centerX) < viewport.width / 2,
  );
  const viewWidth = viewport.width / Math.max(magnification, 1);
  return findViewCenterX(labels, centerX, viewWidth, closeUp.width) / closeUp.ptPerMs;
}

/**
 * iOS starts its back swipe anywhere along the left edge, and react-native-screens can limit only
 * the full-screen swipe to part of the screen.
 */
function useDisableBackSwipe(): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (Platform.OS === 'ios') navigation.setOptions({ gestureEnabled: false });
  }, [navigation]);
}

/** A calibrated, scrolling ECG strip with its overview and tools. It fills its parent's width. */
export function StripViewer(props: StripViewerProps): ReactElement {
  const { strip, markup, form = 'full', maxHeight, hasCalipers, isRateHidden = false } = props;
  const { isZoomed = false, zoomLevel = STRIP_ZOOM, onTap, caliperTask, description } = props;
  useDisableBackSwipe();
  const viewKey = `${getStripId(strip)}/${form}/${isZoomed && zoomLevel}/${caliperTask?.key}/${props.resetKey}`;
  const [zoom, setZoom] = useKeyedState<number>(viewKey, isZoomed ? zoomLevel : 1);
  const [isOn, setIsOn] = useKeyedState(`${viewKey}/${hasCalipers}`, caliperTask !== undefined);
  const view = useStripView(strip, markup, {
    form,
    maxHeight,
    zoom,
    isMeasuring: isOn,
    hasCursor: props.cursor !== undefined,
    viewKey,
  });
  const { overview, viewport } = view;
  const calipers = useCalipers({
    strip,
    viewport,
    isRateHidden,
    isOn,
    setIsOn,
    task: caliperTask,
    initialCenterMs: markup?.focusMs ?? 0,
  });
  const cursor = isOn ? undefined : props.cursor;
  const moveCursorTo = cursor && ((timeMs: number) => moveCursor(cursor, viewport, timeMs));

  const changeZoom = (nextZoom: number): void => {
    const centerMs = isOn
      ? getSpanFocusMs(calipers.settledSpan, (viewport.visibleMs * zoom) / nextZoom)
      : (cursor?.timeMs.get() ?? findZoomCenterMs(view, nextZoom / zoom));
    viewport.centerMs.set(centerMs);
    setZoom(nextZoom);
  };

  const legend = form === 'full' && <PaperLegend strip={strip} viewport={viewport} />;
  const scrollingContent = (
    <>
      {isOn ? <CaliperShape calipers={calipers} viewport={viewport} /> : legend}
      {cursor && <CursorShape cursor={cursor} viewport={viewport} />}
    </>
  );
  return (
    <StripFrame view={view}>
      {overview && (
        <StripOverview
          strip={strip}
          geometry={overview}
          viewport={viewport}
          marks={markup?.marks}
        />
      )}
      <StripPaper view={view} scrollingContent={scrollingContent} onTap={onTap ?? moveCursorTo}>
        {isOn && <CaliperControls calipers={calipers} viewport={viewport} />}
        {cursor && <CursorControl cursor={cursor} viewport={viewport} />}
      </StripPaper>
      <StripToolbar
        view={view}
        calipers={hasCalipers ? calipers : undefined}
        isRateHidden={isRateHidden}
        description={description}
        zoom={zoom}
        zoomLevel={zoomLevel}
        onChangeZoom={changeZoom}
      >
        {cursor && <PlaybackButton cursor={cursor} viewport={viewport} />}
      </StripToolbar>
    </StripFrame>
  );
}
