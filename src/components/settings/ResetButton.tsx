import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmDialog } from '@/components/controls/ConfirmDialog';
import { PillButton } from '@/components/controls/PillButton';
import { Verdict } from '@/components/controls/Verdict';
import { SETTINGS_TAB_TEXT } from '@/constants/settingsText';
import { SIZE } from '@/design/metrics';
import { useAppStore } from '@/state/appStoreContext';

export function ResetButton(): ReactElement {
  const resetAll = useAppStore((state) => state.resetAll);
  const [phase, setPhase] = useState<'idle' | 'confirming' | 'done'>('idle');
  // The tab stays mounted, so the confirmation is cleared when it loses focus.
  useFocusEffect(useCallback(() => () => setPhase('idle'), []));

  function confirmReset(): void {
    resetAll();
    setPhase('done');
  }

  return (
    <>
      {phase === 'done' && (
        <View style={styles.confirmation}>
          <Verdict isCorrect text={SETTINGS_TAB_TEXT.resetDone} />
        </View>
      )}
      <PillButton
        tone="outline"
        icon="trash-outline"
        label={SETTINGS_TAB_TEXT.reset}
        onPress={() => setPhase('confirming')}
      />
      <ConfirmDialog
        {...SETTINGS_TAB_TEXT.resetDialog}
        isOpen={phase === 'confirming'}
        onConfirm={confirmReset}
        onCancel={() => setPhase('idle')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  confirmation: { alignItems: 'center', justifyContent: 'center', minHeight: SIZE.button },
});
