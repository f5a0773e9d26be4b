import { useContext, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE } from '@/design/metrics';

import { SideColumnContext } from './contentLayout';

interface FullBleedProps {
  readonly children: ReactNode;
}

export function useFullBleedStyle(): ViewStyle {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const safeWidth = width - 2 * Math.max(insets.left, insets.right);
  const maxWidth = useContext(SideColumnContext) ? SIZE.sideColumn : SIZE.stripMaxWidth;
  return { alignSelf: 'center', width: Math.min(safeWidth, maxWidth) };
}

/** Extends a strip beyond the content column, to the edges of the safe area. */
export function FullBleed({ children }: FullBleedProps): ReactElement {
  return <View style={useFullBleedStyle()}>{children}</View>;
}
