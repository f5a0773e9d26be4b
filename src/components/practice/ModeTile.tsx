import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionTile, type ActionTileProps } from '@/components/controls/ActionTile';
import { MODE_ICONS, MODE_NAMES } from '@/constants/modeText';
import type { ModeId } from '@/quiz/modes';

interface ModeTileProps extends Omit<ActionTileProps, 'icon' | 'title'> {
  readonly mode: ModeId;
}

export function ModeTile({ mode, ...tileProps }: ModeTileProps): ReactElement {
  return (
    <ActionTile
      icon={MODE_ICONS[mode]}
      title={MODE_NAMES[mode]}
      style={styles.tile}
      {...tileProps}
    />
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
});
