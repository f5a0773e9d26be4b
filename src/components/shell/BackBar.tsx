import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GlyphButton } from '@/components/controls/GlyphButton';
import { SHELL_TEXT } from '@/constants/shellText';
import { SPACE } from '@/design/metrics';

import { useContentMargin } from './contentLayout';
import { navigateBack } from './navigateBack';

interface BackBarProps {
  readonly action?: ReactNode;
  /** Shown between the back button and the action. */
  readonly children?: ReactNode;
}

export function BackBar({ action, children }: BackBarProps): ReactElement {
  const margin = useContentMargin();
  return (
    <View style={[styles.bar, { paddingLeft: margin - SPACE.md, paddingRight: margin }]}>
      <GlyphButton icon="arrow-back" label={SHELL_TEXT.back} onPress={navigateBack} />
      {children}
      {action}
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
