import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { DURATION_MS } from '@/design/metrics';

interface DoubleTapGuardProps extends ViewProps {
  readonly guardKey: string | number;
}

/**
 * Ignores touches briefly after guardKey changes, so that the second tap of a double tap does not
 * activate the control that has replaced the first one.
 */
export function DoubleTapGuard({
  guardKey,
  style,
  ...viewProps
}: DoubleTapGuardProps): ReactElement {
  const [settledKey, setSettledKey] = useState(guardKey);
  useEffect(() => {
    if (settledKey === guardKey) return;
    const timeoutId = setTimeout(() => setSettledKey(guardKey), DURATION_MS.doubleTap);
    return () => clearTimeout(timeoutId);
  }, [guardKey, settledKey]);
  // A flattened view would reparent its native children each time pointerEvents changed.
  return (
    <View
      collapsable={false}
      {...viewProps}
      style={[style, settledKey !== guardKey && styles.blocked]}
    />
  );
}

const styles = StyleSheet.create({
  blocked: { pointerEvents: 'none' },
});
