import type { ReactElement } from 'react';

import { MessagePage } from '@/components/shell/MessagePage';
import { SHELL_TEXT } from '@/constants/shellText';
import { ColorSchemeProvider } from '@/design/ColorSchemeProvider';
import { useAreFontsSettled } from '@/design/useAreFontsSettled';

const REASON_ICONS = {
  openElsewhere: 'browsers-outline',
  insecureOrigin: 'lock-closed-outline',
} as const;

interface LaunchBlockedScreenProps {
  readonly reason: keyof typeof REASON_ICONS;
}

export function LaunchBlockedScreen({ reason }: LaunchBlockedScreenProps): ReactElement | null {
  if (!useAreFontsSettled()) return null;
  return (
    <ColorSchemeProvider setting="system">
      <MessagePage icon={REASON_ICONS[reason]} {...SHELL_TEXT[reason]} />
    </ColorSchemeProvider>
  );
}
