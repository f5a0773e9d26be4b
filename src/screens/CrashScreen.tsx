import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { PillButton } from '@/components/controls/PillButton';
import { MessagePage } from '@/components/shell/MessagePage';
import { navigateToPractice } from '@/components/shell/navigateToPractice';
import { SHELL_TEXT } from '@/constants/shellText';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <MessagePage icon="warning-outline" {...SHELL_TEXT.crash}>
      <PillButton label={SHELL_TEXT.retry} onPress={() => void retry()} />
      <PillButton label={SHELL_TEXT.goToPractice} tone="outline" onPress={navigateToPractice} />
    </MessagePage>
  );
}
