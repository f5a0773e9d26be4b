import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHELL_TEXT } from '@/constants/shellText';
import { useColors } from '@/design/colorScheme';
import { CORNER, SIZE, SPACE } from '@/design/metrics';

import { GlyphButton } from './GlyphButton';
import { ModalLayer } from './ModalLayer';
import { Typography } from './Typography';

interface SheetFrameProps {
  readonly title: string;
  /** Shown beside the title, for something that the sheet would hide, such as a running clock. */
  readonly status?: ReactNode;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** A sheet attached to the bottom edge, for content that brings its own scrolling list. */
export function SheetFrame({ title, status, onClose, children }: SheetFrameProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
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
          {status}
          <GlyphButton icon="close" label={SHELL_TEXT.close} onPress={onClose} />
        </View>
        {children}
      </View>
    </ModalLayer>
  );
}

/** The padding of whatever ends a sheet. */
export function useSheetPadding(): ViewStyle {
  return { paddingHorizontal: SPACE.lg, paddingBottom: useSafeAreaInsets().bottom + SPACE.lg };
}

interface ModalSheetProps extends SheetFrameProps {
  /** The main action, which stays in view under the scrolling content. */
  readonly footer?: ReactNode;
}

/** A sheet whose content scrolls. */
export function ModalSheet({ footer, children, ...frameProps }: ModalSheetProps): ReactElement {
  const padding = useSheetPadding();
  return (
    <SheetFrame {...frameProps}>
      <ScrollView tabIndex={0} contentContainerStyle={[styles.content, !footer && padding]}>
        {children}
      </ScrollView>
      {footer && <View style={[styles.footer, padding]}>{footer}</View>}
    </SheetFrame>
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
  footer: { paddingTop: SPACE.md },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg },
});
