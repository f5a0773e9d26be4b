import type { PropsWithChildren, ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

interface HideableViewProps extends PropsWithChildren {
  readonly isHidden: boolean;
}

/** Unlike `display: 'none'`, it keeps its children laid out and drawn, so they reappear at once. */
export function HideableView({ isHidden, children }: HideableViewProps): ReactElement {
  return (
    <View collapsable={false} aria-hidden={isHidden} style={isHidden && styles.hidden}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: {
    height: 0,
    overflow: 'hidden',
    // A browser's Tab key reaches a clipped control.
    ...Platform.select({ web: { visibility: 'hidden' } }),
  },
});
