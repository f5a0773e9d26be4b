import type { ReactElement, ReactNode, Ref } from 'react';
import { Keyboard, ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { DURATION_MS, SPACE } from '@/design/metrics';

import { useIsTallWindow, useTabContentPadding } from './contentLayout';
import { Headline, type HeadlineProps } from './Headline';
import { PageSurface } from './PageSurface';

interface TabPageProps extends HeadlineProps, Pick<ScrollViewProps, 'onScroll'> {
  readonly ref?: Ref<ScrollView>;
  readonly children: ReactNode;
}

export function TabPage({ overline, title, ref, onScroll, children }: TabPageProps): ReactElement {
  const contentPadding = useTabContentPadding();
  const gap = useIsTallWindow() ? SPACE.md : SPACE.sm;
  return (
    <PageSurface>
      <ScrollView
        ref={ref}
        onScroll={onScroll}
        scrollEventThrottle={DURATION_MS.scrollEvent}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        // On the web, keyboardDismissMode would also react to a scroll that typing causes.
        onScrollBeginDrag={() => Keyboard.dismiss()}
        contentContainerStyle={[styles.content, contentPadding, { gap }]}
      >
        <Headline overline={overline} title={title} />
        {children}
      </ScrollView>
    </PageSurface>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
