import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { useFocusRef } from './useFocusRef';

interface FocusTargetProps extends ViewProps {
  readonly focusKey: string | number;
}

// On Android a tabIndex of -1 would make the view unfocusable.
const TAB_INDEX = Platform.select({ web: -1 as const });

/** Takes keyboard and screen reader focus on mount and whenever focusKey changes. */
export function FocusTarget({ focusKey, style, ...viewProps }: FocusTargetProps): ReactElement {
  const viewRef = useFocusRef<View>(focusKey);
  return (
    <View
      ref={viewRef}
      accessible
      tabIndex={TAB_INDEX}
      {...viewProps}
      style={[styles.target, style]}
    />
  );
}

const styles = StyleSheet.create({
  target: { outlineStyle: 'solid', outlineWidth: 0 },
});
