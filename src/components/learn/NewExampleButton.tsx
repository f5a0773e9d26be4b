import type { ReactElement } from 'react';

import { PillButton } from '@/components/controls/PillButton';
import { LEARN_TEXT } from '@/constants/learnText';

interface NewExampleButtonProps {
  readonly onPress: () => void;
}

export function NewExampleButton({ onPress }: NewExampleButtonProps): ReactElement {
  return (
    <PillButton
      isCompact
      tone="outline"
      icon="shuffle-outline"
      label={LEARN_TEXT.newExample}
      onPress={onPress}
    />
  );
}
