import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { PaperGeometry } from '@/drawing/paperGeometry';

import { ScrollLayer } from '../scroll/ScrollLayer';
import type { Viewport } from '../scroll/viewport';
import { CaliperBar } from './CaliperBar';
import { CaliperLeg } from './CaliperLeg';
import { CaliperReadout } from './CaliperReadout';
import { CaliperSlider } from './CaliperSlider';
import { CALIPER_PARTS } from './caliperSpan';
import { MarchLines } from './MarchLines';
import { useCaliperGesture } from './useCaliperGesture';
import type { Calipers } from './useCalipers';

interface CaliperOverlayProps {
  readonly calipers: Calipers;
  readonly geometry: PaperGeometry;
  readonly viewport: Viewport;
}

/** Covers the paper and takes its drags, which leaves scrolling to the overview. */
export function CaliperOverlay({
  calipers,
  geometry,
  viewport,
}: CaliperOverlayProps): ReactElement {
  const { liveSpan, isMarching } = calipers;
  const { ptPerMs, durationMs } = viewport;
  const gesture = useCaliperGesture(calipers, viewport, geometry.height);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={StyleSheet.absoluteFill}>
        <ScrollLayer viewport={viewport}>
          {isMarching && <MarchLines span={liveSpan} ptPerMs={ptPerMs} durationMs={durationMs} />}
          <CaliperBar span={liveSpan} ptPerMs={ptPerMs} />
          <CaliperLeg part="leftLeg" span={liveSpan} geometry={geometry} />
          <CaliperLeg part="rightLeg" span={liveSpan} geometry={geometry} />
        </ScrollLayer>
        <CaliperReadout calipers={calipers} />
        {CALIPER_PARTS.map((part) => (
          <CaliperSlider key={part} part={part} calipers={calipers} viewport={viewport} />
        ))}
      </View>
    </GestureDetector>
  );
}
