import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { STRIP_TEXT } from '@/constants/stripText';
import { SIZE, SPACE } from '@/design/metrics';
import { STRIP_SIZE, STRIP_ZOOM } from '@/design/stripMetrics';

import { CaliperTools } from './calipers/CaliperTools';
import type { Calipers } from './calipers/useCalipers';
import { DescribeButton } from './DescribeButton';
import type { Viewport } from './scroll/viewport';
import { StripOverview } from './StripOverview';
import type { StripPair } from './StripLayers';
import { ToolToggle } from './ToolToggle';

interface StripToolbarProps extends StripPair {
  readonly viewport: Viewport;
  readonly calipers?: Calipers;
  readonly zoom: number;
  readonly onChangeZoom: (zoom: number) => void;
}

/** The overview and the tools. They share one row, except beside calipers on a narrow screen. */
export function StripToolbar(props: StripToolbarProps): ReactElement {
  const { strip, nextStrip, viewport, calipers, zoom, onChangeZoom } = props;
  const isZoomed = zoom === STRIP_ZOOM;
  const hasTwoRows = calipers !== undefined && viewport.width < STRIP_SIZE.singleRowMinWidth;
  const isRowFull = calipers?.isOn && viewport.width < STRIP_SIZE.allToolsMinWidth;
  const overview = viewport.isScrollable && (
    <StripOverview strip={strip} nextStrip={nextStrip} viewport={viewport} />
  );
  return (
    <>
      {hasTwoRows && overview}
      <View style={[styles.row, calipers && styles.caliperRow]}>
        {calipers && <CaliperTools calipers={calipers} />}
        <View style={[styles.spacer, !hasTwoRows && styles.overviewSlot]}>
          {!hasTwoRows && overview}
        </View>
        {!isRowFull && (
          <DescribeButton strip={strip} isRateHidden={calipers?.isRateHidden ?? false} />
        )}
        <ToolToggle
          text={STRIP_TEXT.formatZoomLevel(STRIP_ZOOM)}
          label={STRIP_TEXT.formatZoomLabel(STRIP_ZOOM)}
          isOn={isZoomed}
          onToggle={() => onChangeZoom(isZoomed ? 1 : STRIP_ZOOM)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', paddingRight: SPACE.lg - SPACE.xxs },
  caliperRow: { paddingTop: SPACE.xs, paddingLeft: SPACE.lg - SPACE.xxs },
  spacer: { flex: 1 },
  overviewSlot: { minWidth: 2 * SIZE.touchTarget },
});
