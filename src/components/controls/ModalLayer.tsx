import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { useColors } from '@/design/colorScheme';

import { acceptPress, recordPressStart } from './doubleTapFilter';
import { BarContext } from './Typography';

interface ModalLayerProps {
  readonly label: string;
  readonly onClose: () => void;
  readonly style: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/**
 * A modal over a scrim. It traps focus, and closes on Escape, Android Back, VoiceOver's escape
 * gesture or a tap outside.
 */
export function ModalLayer({ label, onClose, style, children }: ModalLayerProps): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* On Android a Modal is a separate native root, so gestures inside it need their own. */}
      <GestureHandlerRootView
        // A flattened view would receive no escape gesture.
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[styles.root, style]}
      >
        <View
          onStartShouldSetResponder={() => true}
          onResponderGrant={recordPressStart}
          onResponderRelease={(event) => {
            if (acceptPress(event)) onClose();
          }}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        <BarContext value={false}>{children}</BarContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, alignItems: 'center' },
});
