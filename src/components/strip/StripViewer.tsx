import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { STRIP_TEXT } from '@/constants/stripText';
import { useColors } from '@/design/colorScheme';
import { SIZE } from '@/design/metrics';
import { STRIP_SIZE, STRIP_ZOOM } from '@/design/stripMetrics';
import { createPaperGeometry } from '@/drawing/paperGeometry';
import type { Strip } from '@/ecg/strip';
import type { StripMarkup } from '@/ecg/stripMark';

import { CaliperOverlay } from './calipers/CaliperOverlay';
import { getPartTimeMs } from './calipers/caliperSpan';
import { useCalipers } from './calipers/useCalipers';
import { CanvasStatus } from './canvas/CanvasStatus';
import { useScrollGesture } from './scroll/useScrollGesture';
import { useScrollToFocus } from './scroll/useScrollToFocus';
import { useWheelScroll } from './scroll/useWheelScroll';
import { useViewport } from './scroll/viewport';
import { StripPaper } from './StripPaper';
import { StripToolbar } from './StripToolbar';
import { useLayoutWidth } from './useLayoutWidth';
import { useStripState } from './useStripState';

interface StripViewerProps {
  /** A new object resets scroll, zoom and calipers, so memoize it. */
  readonly strip: Strip;
  /** A new object scrolls its focus into view, so memoize it. */
  readonly markup?: StripMarkup;
  readonly hasCalipers?: boolean;
  /** Keeps bpm out of the caliper reading. */
  readonly isRateHidden?: boolean;
  /** Limits the paper's height, down to the minimum scale. */
  readonly height?: number;
}

/** A calibrated, scrolling ECG strip with its overview and tools. It fills its parent's width. */
export const StripViewer = memo(function StripViewer(props: StripViewerProps): ReactElement {
  const { strip, markup, hasCalipers = false, isRateHidden = false, height } = props;
  const colors = useColors();
  const { width: windowWidth, scale: pixelRatio } = useWindowDimensions();
  const { width, onLayout } = useLayoutWidth(Math.min(windowWidth, SIZE.stripMaxWidth));
  const [isZoomed, setIsZoomed] = useStripState(strip, false);
  const geometry = useMemo(
    () =>
      createPaperGeometry(strip, {
        pixelRatio,
        availableWidth: width,
        availableHeight: height,
        bottomMargin: hasCalipers ? STRIP_SIZE.caliperRail : 0,
        zoom: isZoomed ? STRIP_ZOOM : 1,
      }),
    [strip, pixelRatio, width, height, hasCalipers, isZoomed],
  );
  const viewport = useViewport(geometry, width);
  const calipers = useCalipers(strip, viewport);
  const scrollGesture = useScrollGesture(viewport);
  const wheelTargetRef = useWheelScroll(viewport);
  useScrollToFocus(viewport, strip, markup);
  const isMeasuring = hasCalipers && calipers.isOn;

  const toggleZoom = (): void => {
    if (isMeasuring) viewport.centerMs.set(getPartTimeMs(calipers.settledSpan, 'bar'));
    setIsZoomed(!isZoomed);
  };

  return (
    <View ref={wheelTargetRef} onLayout={onLayout} style={styles.container}>
      <View style={{ width: viewport.width }}>
        <View style={[styles.viewport, { height: geometry.height, backgroundColor: colors.paper }]}>
          <GestureDetector gesture={scrollGesture} touchAction="pan-y">
            <View
              accessible
              role="img"
              aria-label={STRIP_TEXT.paper(strip.durationS)}
              style={StyleSheet.absoluteFill}
            >
              <StripPaper
                strip={strip}
                marks={markup?.marks}
                geometry={geometry}
                viewport={viewport}
              />
            </View>
          </GestureDetector>
          {isMeasuring && (
            <CaliperOverlay
              calipers={calipers}
              geometry={geometry}
              viewport={viewport}
              isRateHidden={isRateHidden}
            />
          )}
          <CanvasStatus />
        </View>
        <StripToolbar
          strip={strip}
          viewport={viewport}
          calipers={hasCalipers ? calipers : undefined}
          isZoomed={isZoomed}
          onToggleZoom={toggleZoom}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { width: '100%', alignItems: 'center' },
  viewport: { overflow: 'hidden' },
});
