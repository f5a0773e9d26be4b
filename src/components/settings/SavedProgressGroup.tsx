import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmDialog } from '@/components/controls/ConfirmDialog';
import { Glyph, type GlyphName } from '@/components/controls/Glyph';
import { NavigationRow } from '@/components/controls/NavigationRow';
import { Verdict } from '@/components/controls/Verdict';
import { BACKUP_TEXT } from '@/constants/backupText';
import { SPACE } from '@/design/metrics';
import { useAppStore } from '@/state/appStoreContext';
import type { Backup } from '@/storage/backupFormat';

import { BackupComparison } from './BackupComparison';
import { SettingsGroup } from './SettingsGroup';

const { successes, failures } = BACKUP_TEXT;

interface Outcome {
  readonly isSuccess: boolean;
  readonly text: string;
}

/** The outcome of the latest action, under the name of its row. */
type Outcomes = Partial<Record<'save' | 'restore' | 'reset', Outcome>>;

interface ActionRowProps {
  readonly icon: GlyphName;
  readonly title: string;
  readonly detail?: string;
  readonly outcome: Outcome | undefined;
  readonly disabled: boolean;
  readonly onPress: () => void;
}

function ActionRow({ icon, outcome, ...rowProps }: ActionRowProps): ReactElement {
  return (
    <>
      {/* Above the row, where the tab bar cannot cover it. */}
      {outcome && (
        <View style={styles.outcome}>
          <Verdict isCorrect={outcome.isSuccess} text={outcome.text} />
        </View>
      )}
      <NavigationRow leading={<Glyph name={icon} color="accent" />} {...rowProps} />
    </>
  );
}

export function SavedProgressGroup(): ReactElement {
  const saveBackup = useAppStore((state) => state.saveBackup);
  const openBackup = useAppStore((state) => state.openBackup);
  const restoreBackup = useAppStore((state) => state.restoreBackup);
  const resetAll = useAppStore((state) => state.resetAll);
  const [outcomes, setOutcomes] = useState<Outcomes>({});
  const [pickedBackup, setPickedBackup] = useState<Backup | null>(null);
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const [isRestoring, setIsRestoring] = useState(false);
  // The tab stays mounted, so the outcome is cleared when it loses focus.
  useFocusEffect(useCallback(() => () => setOutcomes({}), []));

  async function saveFile(): Promise<void> {
    setOutcomes({});
    const result = await saveBackup();
    if (result === 'cancelled') return;
    const isSuccess = result === 'saved';
    setOutcomes({ save: { isSuccess, text: isSuccess ? successes.saved : failures[result] } });
  }

  async function pickFile(): Promise<void> {
    setOutcomes({});
    const result = await openBackup();
    if (typeof result !== 'string') setPickedBackup(result);
    else if (result !== 'cancelled')
      setOutcomes({ restore: { isSuccess: false, text: failures[result] } });
  }

  async function confirmRestore(backup: Backup): Promise<void> {
    setPickedBackup(null);
    setIsRestoring(true);
    const isSuccess = await restoreBackup(backup);
    setIsRestoring(false);
    const text = isSuccess ? successes.restored : failures.restoreFailed;
    setOutcomes({ restore: { isSuccess, text } });
  }

  async function confirmReset(): Promise<void> {
    setIsConfirmingReset(false);
    const isSuccess = await resetAll();
    setOutcomes({ reset: { isSuccess, text: isSuccess ? successes.reset : failures.resetFailed } });
  }

  return (
    <>
      <SettingsGroup title={BACKUP_TEXT.group}>
        <ActionRow
          {...BACKUP_TEXT.save}
          icon="download-outline"
          outcome={outcomes.save}
          disabled={isRestoring}
          onPress={saveFile}
        />
        <ActionRow
          icon="folder-open-outline"
          title={BACKUP_TEXT.restore.title}
          detail={isRestoring ? BACKUP_TEXT.restoring : BACKUP_TEXT.restore.detail}
          outcome={outcomes.restore}
          disabled={isRestoring}
          onPress={pickFile}
        />
        <ActionRow
          icon="trash-outline"
          title={BACKUP_TEXT.reset}
          outcome={outcomes.reset}
          disabled={isRestoring}
          onPress={() => setIsConfirmingReset(true)}
        />
      </SettingsGroup>
      {pickedBackup && (
        <ConfirmDialog
          {...BACKUP_TEXT.restoreDialog}
          onConfirm={() => confirmRestore(pickedBackup)}
          onCancel={() => setPickedBackup(null)}
        >
          <BackupComparison backup={pickedBackup} />
        </ConfirmDialog>
      )}
      {isConfirmingReset && (
        <ConfirmDialog
          {...BACKUP_TEXT.resetDialog}
          onConfirm={confirmReset}
          onCancel={() => setIsConfirmingReset(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  outcome: { paddingTop: SPACE.md },
});
