import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE } from '@/design/metrics';

interface FullBleedProps {
  readonly children: ReactNode;
}

/** Extends a strip beyond the content column, to the edges of the safe area. */
export function FullBleed({ children }: FullBleedProps): ReactElement {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const safeWidth = width - 2 * Math.max(insets.left, insets.right);
  return (
    <View style={{ alignSelf: 'center', width: Math.min(safeWidth, SIZE.stripMaxWidth) }}>
      {children}
    </View>
  );
}
