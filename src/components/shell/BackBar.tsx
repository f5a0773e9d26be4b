import type { PropsWithChildren, ReactElement } from 'react';

import { GlyphButton } from '@/components/controls/GlyphButton';
import { SHELL_TEXT } from '@/constants/shellText';

import { navigateBack } from './navigateBack';
import { TopBar } from './TopBar';

export function BackButton(): ReactElement {
  return <GlyphButton icon="arrow-back" label={SHELL_TEXT.back} onPress={navigateBack} />;
}

export function BackBar({ children }: PropsWithChildren): ReactElement {
  return (
    <TopBar>
      <BackButton />
      {children}
    </TopBar>
  );
}
