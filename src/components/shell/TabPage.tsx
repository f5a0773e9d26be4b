import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '@/design/metrics';

import { useIsTallWindow, useTabContentPadding } from './contentLayout';
import { Headline, type HeadlineProps } from './Headline';
import { PageSurface } from './PageSurface';

interface TabPageProps extends HeadlineProps {
  readonly children: ReactNode;
}

export function TabPage({ overline, title, children }: TabPageProps): ReactElement {
  const contentPadding = useTabContentPadding();
  const gap = useIsTallWindow() ? SPACE.md : SPACE.sm;
  return (
    <PageSurface>
      <ScrollView contentContainerStyle={[styles.content, contentPadding, { gap }]}>
        <Headline overline={overline} title={title} />
        {children}
      </ScrollView>
    </PageSurface>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
