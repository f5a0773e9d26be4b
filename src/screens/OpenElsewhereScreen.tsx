import type { ReactElement } from 'react';

import { MessagePage } from '@/components/shell/MessagePage';
import { SHELL_TEXT } from '@/constants/shellText';
import { ColorSchemeProvider } from '@/design/ColorSchemeProvider';
import { useAreFontsSettled } from '@/design/useAreFontsSettled';

export function OpenElsewhereScreen(): ReactElement | null {
  if (!useAreFontsSettled()) return null;
  return (
    <ColorSchemeProvider setting="system">
      <MessagePage icon="browsers-outline" {...SHELL_TEXT.openElsewhere} />
    </ColorSchemeProvider>
  );
}
