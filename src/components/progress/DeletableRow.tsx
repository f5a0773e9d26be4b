import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GlyphButton } from '@/components/controls/GlyphButton';
import { NavigationRow } from '@/components/controls/NavigationRow';
import { Panel } from '@/components/controls/Panel';
import { useColumnCount } from '@/components/shell/contentLayout';
import { useColors } from '@/design/colorScheme';
import { SIZE, SPACE } from '@/design/metrics';

interface DeletableRowProps extends ComponentProps<typeof NavigationRow> {
  readonly deleteLabel: string;
  readonly onDelete: () => void;
}

export function DeletableRow({
  leading,
  deleteLabel,
  onDelete,
  ...rowProps
}: DeletableRowProps): ReactElement {
  const colors = useColors();
  // At large text sizes the icon is omitted, so that words stay whole.
  const hasRoomForIcon = useColumnCount(SIZE.tileMinWidth, 2) === 2;
  return (
    <Panel style={styles.card}>
      <NavigationRow {...rowProps} leading={hasRoomForIcon && leading} style={styles.row} />
      <View style={[styles.action, { borderColor: colors.border }]}>
        <GlyphButton
          icon="trash-outline"
          color="muted"
          label={deleteLabel}
          disabled={rowProps.disabled}
          onPress={onDelete}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 0, paddingRight: 0 },
  row: { flex: 1 },
  action: { paddingHorizontal: SPACE.xs, borderLeftWidth: SIZE.border },
});
