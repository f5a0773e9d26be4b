import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACE } from '@/design/metrics';

import { SideColumnContext, useIsLandscapePhone } from './contentLayout';
import { useFullBleedStyle } from './FullBleed';

interface PinnedLayoutProps {
  /** Stays in view while `children` scroll: above them, or beside them on a landscape phone. */
  readonly pinned: ReactNode;
  readonly children: ReactNode;
}

export function PinnedLayout({ pinned, children }: PinnedLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isSideBySide = useIsLandscapePhone() && Boolean(pinned);
  const fullBleedStyle = useFullBleedStyle();
  return (
    <View style={[styles.fill, isSideBySide && styles.row]}>
      <View style={isSideBySide ? [styles.fill, { marginLeft: insets.left }] : fullBleedStyle}>
        {pinned}
      </View>
      <View
        style={isSideBySide ? { width: SIZE.sideColumn, marginRight: insets.right } : styles.fill}
      >
        <SideColumnContext value={isSideBySide}>{children}</SideColumnContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', gap: SPACE.sm },
});
