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
  /** Shown beside the title, for something that the sheet would hide, such as a running clock. */
  readonly status?: ReactNode;
  /** The main action, which stays in view under the scrolling content. */
  readonly footer?: ReactNode;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** A scrolling sheet attached to the bottom edge. */
export function ModalSheet({
  isOpen,
  title,
  status,
  footer,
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
  const bottomPadding = { paddingBottom: insets.bottom + SPACE.lg };
  return (
    <ModalLayer label={title} onClose={onClose} style={[styles.layer, margins]}>
      <View style={[styles.sheet, { backgroundColor: colors.page, borderColor: colors.border }]}>
        <View style={styles.header}>
          <Typography variant="heading" headingLevel={2} style={styles.title}>
            {title}
          </Typography>
          {status}
          <GlyphButton icon="close" label={SHELL_TEXT.close} onPress={onClose} />
        </View>
        <ScrollView tabIndex={0} contentContainerStyle={[styles.content, !footer && bottomPadding]}>
          {children}
        </ScrollView>
        {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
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
  footer: { paddingTop: SPACE.md, paddingHorizontal: SPACE.lg },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg },
});
