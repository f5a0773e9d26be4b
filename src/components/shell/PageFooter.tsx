import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/design/metrics';

import { useBottomMargin, useContentMargin } from './contentLayout';

interface PageFooterProps {
  readonly children: ReactNode;
}

/** Holds a screen's main action below its scrolling content. */
export function PageFooter({ children }: PageFooterProps): ReactElement {
  const margins = { paddingHorizontal: useContentMargin(), paddingBottom: useBottomMargin() };
  return <View style={[styles.footer, margins]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { gap: SPACE.sm, paddingTop: SPACE.sm },
});
