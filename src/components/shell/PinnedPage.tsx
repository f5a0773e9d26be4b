import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/design/metrics';

import { useIsLandscapePhone } from './contentLayout';
import { PageFooter } from './PageFooter';
import { PageScrollView } from './PageScrollView';
import { PageSurface } from './PageSurface';
import { PinnedLayout } from './PinnedLayout';
import { TopBar } from './TopBar';

interface PinnedPageProps {
  readonly header: ReactNode;
  /** Stays in view while `children` scroll. */
  readonly pinned: ReactNode;
  /** The main action. It moves into the header on a landscape phone, to leave room for the strip. */
  readonly action: ReactNode;
  /** The page returns to its top when this changes. */
  readonly resetKey: string;
  readonly children: ReactNode;
}

/** The frame of a question or a lesson. */
export function PinnedPage(props: PinnedPageProps): ReactElement {
  const { header, pinned, action, resetKey, children } = props;
  const isActionInHeader = useIsLandscapePhone();
  const hasFooter = Boolean(action) && !isActionInHeader;
  return (
    <PageSurface>
      <TopBar>
        {header}
        {action && isActionInHeader && <View style={styles.headerAction}>{action}</View>}
      </TopBar>
      <PinnedLayout pinned={pinned}>
        <PageScrollView resetKey={resetKey} hasFooter={hasFooter}>
          {children}
        </PageScrollView>
      </PinnedLayout>
      {hasFooter && <PageFooter>{action}</PageFooter>}
    </PageSurface>
  );
}

const styles = StyleSheet.create({
  headerAction: { flex: 1, marginLeft: SPACE.md },
});
