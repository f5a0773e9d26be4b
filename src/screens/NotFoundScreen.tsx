import type { ReactElement } from 'react';

import { PillButton } from '@/components/controls/PillButton';
import { MessagePage } from '@/components/shell/MessagePage';
import { navigateToPractice } from '@/components/shell/navigateToPractice';
import { SHELL_TEXT } from '@/constants/shellText';

export function NotFoundScreen(): ReactElement {
  return (
    <MessagePage icon="compass-outline" {...SHELL_TEXT.notFound}>
      <PillButton label={SHELL_TEXT.goToPractice} onPress={navigateToPractice} />
    </MessagePage>
  );
}
