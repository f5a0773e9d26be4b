import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BarContext } from '@/components/controls/Typography';
import { STRIP_TEXT } from '@/constants/stripText';
import { SIZE, SPACE } from '@/design/metrics';
import { STRIP_SIZE } from '@/design/stripMetrics';
import { createOverviewGeometry, getPaperAspectRatio } from '@/drawing/paperGeometry';

import { CaliperTools } from './calipers/CaliperTools';
import type { Calipers } from './calipers/useCalipers';
import { DescribeButton } from './DescribeButton';
import { StripOverview } from './StripOverview';
import { ToolToggle } from './ToolToggle';
import { useLayoutWidth } from './useLayoutWidth';
import type { StripView } from './useStripView';

/** The space between the tools. It holds the overview of a strip that has none above it. */
function OverviewSlot({ view }: { readonly view: StripView }): ReactElement {
  const { strip, overview, viewport } = view;
  const { width, onLayout } = useLayoutWidth(0);
  const height = STRIP_SIZE.miniOverviewHeight;
  const paperWidth = Math.min(width - SPACE.md, height * getPaperAspectRatio(viewport.durationMs));
  return (
    <View onLayout={onLayout} style={styles.slot}>
      {!overview && viewport.isScrollable && width >= SIZE.touchTarget && (
        <StripOverview
          strip={strip}
          viewport={viewport}
          geometry={createOverviewGeometry(strip, paperWidth, height, viewport.pixelRatio)}
        />
      )}
    </View>
  );
}

interface StripToolbarProps {
  readonly view: StripView;
  readonly calipers?: Calipers;
  readonly isRateHidden: boolean;
  readonly description?: string;
  readonly zoom: number;
  readonly zoomLevel: number;
  readonly onChangeZoom: (zoom: number) => void;
  /** A further tool, shown after the calipers. */
  readonly children?: ReactNode;
}

export function StripToolbar(props: StripToolbarProps): ReactElement {
  const { view, calipers, isRateHidden, description, zoom, zoomLevel, onChangeZoom } = props;
  const isZoomed = zoom === zoomLevel;
  const isRowFull = calipers?.isOn && view.viewport.width < STRIP_SIZE.allToolsMinWidth;
  return (
    <View style={styles.row}>
      <BarContext value>
        {calipers && <CaliperTools calipers={calipers} />}
        {props.children && <View style={styles.tool}>{props.children}</View>}
        <OverviewSlot view={view} />
        <DescribeButton
          strip={view.strip}
          isRateHidden={isRateHidden}
          description={description}
          hasRoom={!isRowFull}
        />
        <ToolToggle
          text={STRIP_TEXT.formatZoomLevel(zoomLevel)}
          label={STRIP_TEXT.formatZoomLabel(zoomLevel)}
          isOn={isZoomed}
          onToggle={() => onChangeZoom(isZoomed ? 1 : zoomLevel)}
        />
      </BarContext>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACE.lg - SPACE.xxs },
  tool: { paddingHorizontal: SPACE.xxs },
  slot: { flex: 1, justifyContent: 'center' },
});
