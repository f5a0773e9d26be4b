import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/design/colorScheme';

interface PageSurfaceProps {
  readonly children: ReactNode;
}

/** The root of every screen. The navigator above it has already applied the top inset. */
export function PageSurface({ children }: PageSurfaceProps): ReactElement {
  const colors = useColors();
  return (
    <View role="main" style={[styles.surface, { backgroundColor: colors.page }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
});
