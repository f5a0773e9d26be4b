import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyPanel } from '@/components/controls/EmptyPanel';
import { SIZE, SPACE } from '@/design/metrics';

import { PageSurface } from './PageSurface';

/** A whole-screen message. It needs no provider, so it also serves before launch and after a crash. */
export function MessagePage(props: ComponentProps<typeof EmptyPanel>): ReactElement {
  return (
    <PageSurface>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyPanel headingLevel={1} {...props} />
      </ScrollView>
    </PageSurface>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.dialogMaxWidth,
    padding: SPACE.lg,
  },
});
