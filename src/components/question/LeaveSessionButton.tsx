import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/controls/ConfirmDialog';
import { GlyphButton } from '@/components/controls/GlyphButton';
import { navigateBack } from '@/components/shell/navigateBack';
import { SESSION_TEXT } from '@/constants/sessionText';
import { MODES } from '@/quiz/modes';
import type { Session } from '@/quiz/session';
import { useAppStore } from '@/state/appStoreContext';

interface LeaveSessionButtonProps {
  readonly session: Session;
}

/** Quits the session, after a confirmation if drafts would be lost. A Daily Challenge stays open. */
export function LeaveSessionButton({ session }: LeaveSessionButtonProps): ReactElement {
  const quitSession = useAppStore((state) => state.quitSession);
  const [isConfirming, setIsConfirming] = useState(false);
  const mode = MODES[session.mode];

  function handlePress(): void {
    if (mode.feedback === 'deferred') setIsConfirming(true);
    else if (session.dailyDate || session.state !== 'inProgress') navigateBack();
    else quitSession(session.id);
  }

  return (
    <>
      <GlyphButton icon="close" label={SESSION_TEXT.leave} onPress={handlePress} />
      <ConfirmDialog
        {...SESSION_TEXT.quitExam}
        isOpen={isConfirming}
        onConfirm={() => quitSession(session.id)}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
