import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BarContext } from '@/components/controls/Typography';
import { SPACE } from '@/design/metrics';

import { useContentMargin } from './contentLayout';

/** Its first child must be a GlyphButton, whose icon then lines up with the content. */
export function TopBar({ children }: PropsWithChildren): ReactElement {
  const margin = useContentMargin();
  return (
    <View style={[styles.bar, { paddingLeft: margin - SPACE.md, paddingRight: margin }]}>
      <BarContext value>{children}</BarContext>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: SPACE.xs,
  },
});
