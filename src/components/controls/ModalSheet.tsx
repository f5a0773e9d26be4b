import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHELL_TEXT } from '@/constants/shellText';
import { useColors } from '@/design/colorScheme';
import { CORNER, SIZE, SPACE } from '@/design/metrics';

import { GlyphButton } from './GlyphButton';
import { ModalLayer } from './ModalLayer';
import { Typography } from './Typography';

interface ModalSheetProps {
  readonly isOpen: boolean;
  readonly title: string;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** A scrolling sheet attached to the bottom edge. */
export function ModalSheet({
  isOpen,
  title,
  onClose,
  children,
}: ModalSheetProps): ReactElement | null {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  if (!isOpen) return null;
  const margins = {
    paddingTop: insets.top + SPACE.xxl,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <ModalLayer label={title} onClose={onClose} style={[styles.layer, margins]}>
      <View style={[styles.sheet, { backgroundColor: colors.page, borderColor: colors.border }]}>
        <View style={styles.header}>
          <Typography variant="heading" headingLevel={2} style={styles.title}>
            {title}
          </Typography>
          <GlyphButton icon="close" label={SHELL_TEXT.close} onPress={onClose} />
        </View>
        <ScrollView
          tabIndex={0}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACE.lg }]}
        >
          {children}
        </ScrollView>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZE.contentMaxWidth,
    borderTopLeftRadius: CORNER.hero,
    borderTopRightRadius: CORNER.hero,
    borderTopWidth: SIZE.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACE.md,
    paddingBottom: SPACE.xs,
    paddingLeft: SPACE.xl,
    paddingRight: SPACE.md,
  },
  title: { flex: 1 },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg },
});
