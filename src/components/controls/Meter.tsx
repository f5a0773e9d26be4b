import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/design/colorScheme';
import { CORNER, SIZE } from '@/design/metrics';

interface MeterProps {
  /** From 0 to 1. */
  readonly fraction: number;
}

/** A decorative bar. The same value must appear as text beside it. */
export function Meter({ fraction }: MeterProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.border }]}>
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors.text }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: SIZE.meter, borderRadius: CORNER.pill },
});
