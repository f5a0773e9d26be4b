import type { ReactElement } from 'react';

import { PillButton } from '@/components/controls/PillButton';
import { MONITOR_TEXT } from '@/constants/monitorText';

import type { Sweep } from './useSweep';

interface PauseButtonProps {
  readonly sweep: Sweep;
}

export function PauseButton({ sweep }: PauseButtonProps): ReactElement {
  const { isRunning, hasEnded, pause, resume } = sweep;
  const playLabel = hasEnded ? MONITOR_TEXT.replay : MONITOR_TEXT.resume;
  return (
    <PillButton
      isCompact
      tone={isRunning ? 'outline' : 'inverse'}
      icon={isRunning ? 'pause' : 'play'}
      label={isRunning ? MONITOR_TEXT.pause : playLabel}
      onPress={isRunning ? pause : resume}
    />
  );
}
