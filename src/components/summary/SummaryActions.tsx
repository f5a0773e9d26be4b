import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '@/components/controls/PillButton';
import { navigateBack } from '@/components/shell/navigateBack';
import { useOpenMode, useStartSession } from '@/components/shell/useStartSession';
import { SUMMARY_TEXT } from '@/constants/summaryText';
import { SPACE } from '@/design/metrics';
import type { Session } from '@/quiz/session';
import type { SessionOptions } from '@/quiz/sessionConfig';
import { useAppStore } from '@/state/appStoreContext';
import { selectIsRepeatable } from '@/state/selectors';

interface SummaryActionsProps {
  readonly session: Session;
  /** Replaces "Go again". The practice opens over the summary, so that its "Done" returns there. */
  readonly practiceOptions?: SessionOptions;
}

export function SummaryActions({ session, practiceOptions }: SummaryActionsProps): ReactElement {
  const startSession = useStartSession('replace');
  const startPractice = useStartSession();
  const openMode = useOpenMode('replace');
  const isRepeatable = useAppStore((state) => selectIsRepeatable(state, session));
  const updateSettings = useAppStore((state) => state.updateSettings);
  const { mode, config } = session;

  /** A timed session returns to its start page, set to the same exam and rules. */
  function repeatSession(): void {
    if (config.exam) updateSettings(config.exam);
    if (config.timeLimitMs === null) startSession({ mode, ...config });
    else openMode(mode);
  }

  return (
    <View style={styles.actions}>
      {isRepeatable && !practiceOptions && (
        <PillButton
          label={SUMMARY_TEXT.playAgain}
          tone="outline"
          onPress={repeatSession}
          style={styles.action}
        />
      )}
      <PillButton
        label={SUMMARY_TEXT.done}
        tone={practiceOptions ? 'outline' : 'primary'}
        onPress={navigateBack}
        style={styles.action}
      />
      {practiceOptions && (
        <PillButton
          label={SUMMARY_TEXT.practice}
          onPress={() => startPractice(practiceOptions)}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACE.sm },
  action: { flexGrow: 1, flexShrink: 1, minWidth: '35%' },
});
