import type { ReactElement } from 'react';

import { DisclaimerPoints } from '@/components/shell/DisclaimerPoints';
import { StackPage } from '@/components/shell/StackPage';
import { DISCLAIMER_TEXT } from '@/constants/disclaimerText';
import { SHELL_TEXT } from '@/constants/shellText';

export function NoticeScreen(): ReactElement {
  return (
    <StackPage overline={SHELL_TEXT.subtitle} title={DISCLAIMER_TEXT.title}>
      <DisclaimerPoints />
    </StackPage>
  );
}
