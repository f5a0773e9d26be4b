import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Verdict } from '@/components/controls/Verdict';
import { SHELL_TEXT } from '@/constants/shellText';
import { useColors } from '@/design/colorScheme';
import { SIZE, SPACE } from '@/design/metrics';
import { useAppStore } from '@/state/appStoreContext';

import { useContentMargin } from './contentLayout';

/** Sits above every screen for as long as progress is not reaching storage. */
export function SaveWarning(): ReactElement | null {
  const colors = useColors();
  const paddingHorizontal = useContentMargin();
  const saveStatus = useAppStore((state) => state.saveStatus);
  if (saveStatus === 'ok') return null;
  return (
    <View
      style={[
        styles.banner,
        { paddingHorizontal, backgroundColor: colors.card, borderColor: colors.incorrect },
      ]}
    >
      <Verdict isCorrect={false} text={SHELL_TEXT.saveWarnings[saveStatus]} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: SPACE.sm, borderBottomWidth: SIZE.border },
});
