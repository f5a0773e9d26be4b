import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PillButton } from '@/components/controls/PillButton';
import { RATE_TEXT } from '@/constants/rateText';
import { SPACE } from '@/design/metrics';
import { hasEnoughAttempts } from '@/quiz/endSession';
import type { Session } from '@/quiz/session';
import { useAppStore } from '@/state/appStoreContext';

interface FinishDrillButtonProps {
  readonly session: Session;
}

/** Appears once leaving would complete the drill rather than abandon it. */
export function FinishDrillButton({ session }: FinishDrillButtonProps): ReactElement | null {
  const quitSession = useAppStore((state) => state.quitSession);
  if (!hasEnoughAttempts(session)) return null;
  return (
    <PillButton
      tone="outline"
      label={RATE_TEXT.finish}
      onPress={() => quitSession(session.id)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginTop: SPACE.md },
});
