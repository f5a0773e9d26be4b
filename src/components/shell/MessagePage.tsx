import { useContext, type ComponentProps, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { EmptyPanel } from '@/components/controls/EmptyPanel';
import { SIZE, SPACE } from '@/design/metrics';

import { PageSurface } from './PageSurface';

/** A whole-screen message. It needs no provider, so it also serves before launch and after a crash. */
export function MessagePage(props: ComponentProps<typeof EmptyPanel>): ReactElement {
  const paddingBottom = SPACE.lg + (useContext(SafeAreaInsetsContext)?.bottom ?? 0);
  return (
    <PageSurface>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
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
