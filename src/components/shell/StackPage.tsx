import type { ReactElement, ReactNode } from 'react';

import { FocusTarget } from '@/components/controls/FocusTarget';

import { BackBar } from './BackBar';
import { Headline, type HeadlineProps } from './Headline';
import { PageFooter } from './PageFooter';
import { PageScrollView } from './PageScrollView';
import { PageSurface } from './PageSurface';

interface StackPageProps extends HeadlineProps {
  /** Shown at the end of the back bar. */
  readonly action?: ReactNode;
  readonly footer?: ReactNode;
  /** The page returns to its top when this changes. It defaults to the title. */
  readonly resetKey?: string;
  readonly onEndReached?: () => void;
  readonly children: ReactNode;
}

/** A scrolling screen above the tabs, with a back button. */
export function StackPage({
  overline,
  title,
  action,
  footer,
  resetKey = title,
  onEndReached,
  children,
}: StackPageProps): ReactElement {
  return (
    <PageSurface>
      <BackBar>{action}</BackBar>
      <PageScrollView resetKey={resetKey} onEndReached={onEndReached} hasFooter={Boolean(footer)}>
        <FocusTarget focusKey={title}>
          <Headline overline={overline} title={title} />
        </FocusTarget>
        {children}
      </PageScrollView>
      {footer && <PageFooter>{footer}</PageFooter>}
    </PageSurface>
  );
}
