import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useColors } from '@/design/colorScheme';
import { CORNER, SIZE, SPACE } from '@/design/metrics';

/** An opaque, bordered card. */
export function Panel({ style, ...viewProps }: ViewProps): ReactElement {
  const colors = useColors();
  return (
    <View
      {...viewProps}
      style={[styles.panel, { backgroundColor: colors.card, borderColor: colors.border }, style]}
    />
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.sm, padding: SPACE.lg, borderRadius: CORNER.tile, borderWidth: SIZE.border },
});
