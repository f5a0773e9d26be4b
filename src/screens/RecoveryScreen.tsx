import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmDialog } from '@/components/controls/ConfirmDialog';
import { PillButton } from '@/components/controls/PillButton';
import { Verdict } from '@/components/controls/Verdict';
import { BackupComparison } from '@/components/settings/BackupComparison';
import { MessagePage } from '@/components/shell/MessagePage';
import { BACKUP_TEXT } from '@/constants/backupText';
import { SPACE } from '@/design/metrics';
import { useAppStore } from '@/state/appStoreContext';
import type { Backup } from '@/storage/backupFormat';

const TEXT = BACKUP_TEXT.recovery;

interface RecoveryScreenProps {
  readonly backup: Backup;
}

/** Offers the automatic copy when storage has come up empty. */
export function RecoveryScreen({ backup }: RecoveryScreenProps): ReactElement {
  const restoreBackup = useAppStore((state) => state.restoreBackup);
  const declineRecovery = useAppStore((state) => state.declineRecovery);
  const [phase, setPhase] = useState<'idle' | 'restoring' | 'failed' | 'declining'>('idle');
  const isRestoring = phase === 'restoring';

  async function restoreProgress(): Promise<void> {
    setPhase('restoring');
    if (!(await restoreBackup(backup))) setPhase('failed');
  }

  return (
    <MessagePage icon="folder-open-outline" title={TEXT.title} message={TEXT.message}>
      <BackupComparison backup={backup} />
      <View style={styles.actions}>
        {phase === 'failed' && (
          <Verdict isCorrect={false} text={BACKUP_TEXT.failures.restoreFailed} />
        )}
        <PillButton
          label={isRestoring ? BACKUP_TEXT.restoring : TEXT.restore}
          disabled={isRestoring}
          onPress={restoreProgress}
        />
        <PillButton
          tone="outline"
          label={TEXT.decline}
          disabled={isRestoring}
          onPress={() => setPhase('declining')}
        />
      </View>
      {phase === 'declining' && (
        <ConfirmDialog
          {...TEXT.declineDialog}
          onConfirm={declineRecovery}
          onCancel={() => setPhase('idle')}
        />
      )}
    </MessagePage>
  );
}

const styles = StyleSheet.create({
  actions: { alignSelf: 'stretch', gap: SPACE.md },
});
