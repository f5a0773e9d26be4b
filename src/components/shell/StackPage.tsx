import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FocusTarget } from '@/components/controls/FocusTarget';
import { SPACE } from '@/design/metrics';

import { BackBar } from './BackBar';
import { useBottomMargin, useContentMargin } from './contentLayout';
import { Headline, type HeadlineProps } from './Headline';
import { PageFooter } from './PageFooter';
import { PageSurface } from './PageSurface';

interface StackPageProps extends HeadlineProps {
  /** Shown at the end of the back bar. */
  readonly action?: ReactNode;
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

/** A scrolling screen above the tabs, with a back button. */
export function StackPage({
  overline,
  title,
  action,
  footer,
  children,
}: StackPageProps): ReactElement {
  const bottomMargin = useBottomMargin();
  const contentPadding = {
    paddingHorizontal: useContentMargin(),
    paddingBottom: SPACE.lg + (footer ? 0 : bottomMargin),
  };
  return (
    <PageSurface>
      <BackBar action={action} />
      <ScrollView tabIndex={0} contentContainerStyle={[styles.content, contentPadding]}>
        <FocusTarget focusKey={title}>
          <Headline overline={overline} title={title} />
        </FocusTarget>
        {children}
      </ScrollView>
      {footer && <PageFooter>{footer}</PageFooter>}
    </PageSurface>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md },
});
