import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GlyphButton } from '@/components/controls/GlyphButton';
import { Verdict } from '@/components/controls/Verdict';
import { SHELL_TEXT } from '@/constants/shellText';
import { useColors } from '@/design/colorScheme';
import { SIZE, SPACE } from '@/design/metrics';
import { useAppStore } from '@/state/appStoreContext';

import { useContentMargin } from './contentLayout';

interface WarningBannerProps {
  readonly text: string;
  readonly children?: ReactNode;
}

function WarningBanner({ text, children }: WarningBannerProps): ReactElement {
  const colors = useColors();
  const paddingHorizontal = useContentMargin();
  return (
    <View
      style={[
        styles.banner,
        { paddingHorizontal, backgroundColor: colors.card, borderColor: colors.incorrect },
      ]}
    >
      <View style={styles.message}>
        <Verdict isCorrect={false} text={text} />
      </View>
      {children}
    </View>
  );
}

/** Sits above every screen while progress is not reaching storage, or after some was set aside. */
export function SaveWarning(): ReactElement | null {
  const saveStatus = useAppStore((state) => state.saveStatus);
  const hasSalvageNotice = useAppStore((state) => state.hasSalvageNotice);
  const dismissSalvageNotice = useAppStore((state) => state.dismissSalvageNotice);
  if (saveStatus !== 'ok') return <WarningBanner text={SHELL_TEXT.saveWarnings[saveStatus]} />;
  if (!hasSalvageNotice) return null;
  const { message, dismiss } = SHELL_TEXT.salvageNotice;
  return (
    <WarningBanner text={message}>
      <GlyphButton icon="close" label={dismiss} onPress={dismissSalvageNotice} />
    </WarningBanner>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
    borderBottomWidth: SIZE.border,
  },
  message: { flex: 1 },
});
