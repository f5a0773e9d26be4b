import type { ReactElement, ReactNode } from 'react';

import { GlyphButton } from '@/components/controls/GlyphButton';
import { SHELL_TEXT } from '@/constants/shellText';

import { navigateBack } from './navigateBack';
import { TopBar } from './TopBar';

export function BackButton(): ReactElement {
  return <GlyphButton icon="arrow-back" label={SHELL_TEXT.back} onPress={navigateBack} />;
}

interface BackBarProps {
  readonly action?: ReactNode;
  /** Shown between the back button and the action. */
  readonly children?: ReactNode;
}

export function BackBar({ action, children }: BackBarProps): ReactElement {
  return (
    <TopBar>
      <BackButton />
      {children}
      {action}
    </TopBar>
  );
}
