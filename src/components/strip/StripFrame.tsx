import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { recordGestureStart } from '@/components/controls/doubleTapFilter';
import { useFlingGuard } from '@/components/controls/useFlingGuard';

import { useWheelScroll } from './scroll/useWheelScroll';
import { useBackGestureGuard } from './useBackGestureGuard';
import type { StripView } from './useStripView';

interface StripFrameProps extends PropsWithChildren {
  readonly view: StripView;
}

/** Centers a strip in its parent, and keeps a swipe on it from navigating back. */
export function StripFrame({ view, children }: StripFrameProps): ReactElement {
  const wheelTargetRef = useWheelScroll(view.viewport);
  const dragTargetRef = useFlingGuard();
  const touchProps = useBackGestureGuard();
  return (
    <View ref={wheelTargetRef} onLayout={view.onLayout} style={styles.frame}>
      <View
        ref={dragTargetRef}
        onStartShouldSetResponderCapture={recordGestureStart}
        {...touchProps}
        style={{ width: view.viewport.width }}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', alignItems: 'center' },
});
