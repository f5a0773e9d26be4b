import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useColors } from '@/design/colorScheme';
import { SIZE } from '@/design/metrics';
import { createPaperGeometry } from '@/drawing/paperGeometry';
import type { Strip } from '@/ecg/strip';
import type { StripMarkup } from '@/ecg/stripMark';

import { CaliperOverlay } from './calipers/CaliperOverlay';
import { getSpanFocusMs } from './calipers/caliperSpan';
import { useCalipers } from './calipers/useCalipers';
import { useScrollToFocus } from './scroll/useScrollToFocus';
import { useWheelScroll } from './scroll/useWheelScroll';
import { getCenterMs, useViewport } from './scroll/viewport';
import { StripPaper } from './StripPaper';
import { StripToolbar } from './StripToolbar';
import { useLayoutWidth } from './useLayoutWidth';
import { useKeyedState } from '@/components/controls/useKeyedState';

interface StripViewerProps {
  /** A new object resets scroll, zoom and calipers, so memoize it. */
  readonly strip: Strip;
  readonly nextStrip?: Strip;
  /** A new object scrolls its focus into view, so memoize it. */
  readonly markup?: StripMarkup;
  readonly hasCalipers?: boolean;
  /** Keeps bpm out of the caliper reading and the description. */
  readonly isRateHidden?: boolean;
}

/** A calibrated, scrolling ECG strip with its overview and tools. It fills its parent's width. */
export const StripViewer = memo(function StripViewer(props: StripViewerProps): ReactElement {
  const { strip, nextStrip, markup, hasCalipers, isRateHidden = false } = props;
  const colors = useColors();
  const { width: windowWidth, scale: pixelRatio } = useWindowDimensions();
  const { width, onLayout } = useLayoutWidth(Math.min(windowWidth, SIZE.stripMaxWidth));
  const [zoom, setZoom] = useKeyedState(strip, 1);
  const [anchorMs, setAnchorMs] = useKeyedState(strip, markup?.focusMs ?? 0);
  const geometry = useMemo(
    () => createPaperGeometry(strip, { pixelRatio, availableWidth: width, zoom }),
    [strip, pixelRatio, width, zoom],
  );
  const viewport = useViewport(geometry, Math.min(width, geometry.width / zoom));
  const calipers = useCalipers(strip, viewport, isRateHidden);
  const wheelTargetRef = useWheelScroll(viewport);
  useScrollToFocus(viewport, strip, markup);
  const isMeasuring = hasCalipers && calipers.isOn;
  const paperProps = { geometry, viewport };

  const changeZoom = (nextZoom: number): void => {
    const centerMs = isMeasuring
      ? getSpanFocusMs(calipers.settledSpan, (viewport.visibleMs * zoom) / nextZoom)
      : getCenterMs(viewport);
    viewport.centerMs.set(centerMs);
    setAnchorMs(centerMs);
    setZoom(nextZoom);
  };

  return (
    <View ref={wheelTargetRef} onLayout={onLayout} style={styles.container}>
      <View style={{ width: viewport.width }}>
        <View style={[styles.viewport, { height: geometry.height, backgroundColor: colors.paper }]}>
          <StripPaper
            {...paperProps}
            pixelRatio={pixelRatio}
            availableWidth={width}
            zoom={zoom}
            strip={strip}
            nextStrip={nextStrip}
            marks={markup?.marks}
            anchorMs={anchorMs}
          />
          {isMeasuring && <CaliperOverlay {...paperProps} calipers={calipers} />}
        </View>
        <StripToolbar
          nextStrip={nextStrip}
          strip={strip}
          viewport={viewport}
          calipers={hasCalipers ? calipers : undefined}
          zoom={zoom}
          onChangeZoom={changeZoom}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { width: '100%', alignItems: 'center' },
  viewport: { overflow: 'hidden' },
});
