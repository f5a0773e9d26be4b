import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { SIZE } from '@/design/metrics';

import { getScrollX, type Viewport } from '../scroll/viewport';

import { getTouchTarget } from './caliperHandles';
import { CaliperReadout } from './CaliperReadout';
import { CaliperSlider } from './CaliperSlider';
import { CALIPER_PARTS, type CaliperPart } from './caliperSpan';
import { useCaliperGesture } from './useCaliperGesture';
import type { Calipers } from './useCalipers';

interface CaliperControlsProps {
  readonly calipers: Calipers;
  readonly viewport: Viewport;
}

interface PartTargetProps extends CaliperControlsProps {
  readonly part: CaliperPart;
}

function PartTarget({ part, calipers, viewport }: PartTargetProps): ReactElement {
  const { liveSpan } = calipers;
  const gesture = useCaliperGesture(part, calipers, viewport);
  const position = useAnimatedStyle(() => {
    const { centerX, width } = getTouchTarget(liveSpan.get(), part, viewport.ptPerMs);
    const translateX = centerX - getScrollX(viewport);
    return { transform: [{ translateX }, { scaleX: width / SIZE.touchTarget }] };
  });
  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[styles.target, styles.part, position]} />
    </GestureDetector>
  );
}

/** The row of the March lines' handles. A drag in it moves the nearest line. */
function MarchTarget({ calipers, viewport }: CaliperControlsProps): ReactElement {
  const gesture = useCaliperGesture('marchLine', calipers, viewport);
  return (
    <GestureDetector gesture={gesture}>
      <View style={[styles.target, styles.row]} />
    </GestureDetector>
  );
}

/** Covers the paper and takes its drags, which leaves scrolling to the overview. */
export function CaliperControls(props: CaliperControlsProps): ReactElement {
  const { calipers, viewport } = props;
  const paperGesture = useCaliperGesture('paper', calipers, viewport);
  return (
    <>
      <GestureDetector gesture={paperGesture} touchAction="pan-y">
        <View style={StyleSheet.absoluteFill}>
          <CaliperReadout calipers={calipers} />
          {CALIPER_PARTS.map((part) => (
            <CaliperSlider key={part} part={part} {...props} />
          ))}
        </View>
      </GestureDetector>
      {calipers.isMarching && <MarchTarget {...props} />}
      {CALIPER_PARTS.map((part) => (
        <PartTarget key={part} part={part} {...props} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', bottom: 0, height: SIZE.touchTarget, cursor: 'pointer' },
  part: { left: -SIZE.touchTarget / 2, width: SIZE.touchTarget },
  row: { left: 0, right: 0 },
});
