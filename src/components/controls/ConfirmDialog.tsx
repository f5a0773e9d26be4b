import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHELL_TEXT } from '@/constants/shellText';
import { SIZE, SPACE } from '@/design/metrics';

import { ModalLayer } from './ModalLayer';
import { Panel } from './Panel';
import { PillButton } from './PillButton';
import { Typography } from './Typography';

interface ConfirmDialogProps {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  /** A second way forward, offered between Cancel and the main action. */
  readonly alternativeLabel?: string;
  readonly cancelLabel?: string;
  readonly onAlternative?: () => void;
  readonly onConfirm: () => void;
  readonly onCancel: () => void;
  /** Detail shown under the message. */
  readonly children?: ReactNode;
}

/** Replaces React Native's Alert, which does nothing on the web. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  alternativeLabel,
  cancelLabel = SHELL_TEXT.cancel,
  onAlternative,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ModalLayer label={title} onClose={onCancel} style={styles.layer}>
      <Panel style={[styles.dialog, { marginTop: top, marginBottom: bottom }]}>
        <ScrollView contentContainerStyle={styles.content}>
          <Typography variant="heading" headingLevel={2}>
            {title}
          </Typography>
          <Typography color="muted">{message}</Typography>
          {children}
          {/* Cancel comes first, so that it takes the initial keyboard focus. */}
          <PillButton label={cancelLabel} tone="outline" onPress={onCancel} />
          {alternativeLabel && onAlternative && (
            <PillButton label={alternativeLabel} tone="outline" onPress={onAlternative} />
          )}
          <PillButton label={confirmLabel} onPress={onConfirm} />
        </ScrollView>
      </Panel>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'center', padding: SPACE.xl },
  dialog: { flexShrink: 1, width: '100%', maxWidth: SIZE.dialogMaxWidth },
  content: { gap: SPACE.md, padding: SPACE.xs },
});
