import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/controls/ConfirmDialog';
import { GlyphButton } from '@/components/controls/GlyphButton';
import { navigateBack } from '@/components/shell/navigateBack';
import { describeLeaveOffer } from '@/constants/leaveText';
import { SESSION_TEXT } from '@/constants/sessionText';
import { hasInput } from '@/quiz/session';
import { useAppStore } from '@/state/appStoreContext';

import type { PlayerProps } from './playerProps';

interface LeaveSessionButtonProps extends PlayerProps {
  readonly onAsk?: () => void;
}

/** Asks whether to end the session or keep it for later, where there is something to keep. */
export function LeaveSessionButton({
  session,
  onFinish,
  onAsk,
}: LeaveSessionButtonProps): ReactElement {
  const quitSession = useAppStore((state) => state.quitSession);
  const [isAsking, setIsAsking] = useState(false);

  function openDialog(): void {
    onAsk?.();
    setIsAsking(true);
  }

  function handlePress(): void {
    if (session.state !== 'inProgress') onFinish();
    // An ended Daily Challenge could be started again with its answers known.
    else if (session.dailyDate !== null) navigateBack();
    else if (hasInput(session)) openDialog();
    else quitSession(session.id);
  }

  function leaveForLater(): void {
    setIsAsking(false);
    navigateBack();
  }

  return (
    <>
      <GlyphButton icon="close" label={SESSION_TEXT.leave} onPress={handlePress} />
      {isAsking && (
        <ConfirmDialog
          {...describeLeaveOffer(session)}
          onConfirm={leaveForLater}
          onAlternative={() => quitSession(session.id)}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
