import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ColumnGrid } from '@/components/controls/ColumnGrid';
import { OptionButton } from '@/components/controls/OptionButton';
import { useColumnCount } from '@/components/shell/contentLayout';
import { SIZE, SPACE } from '@/design/metrics';
import type { RhythmDef } from '@/ecg/rhythmDef';
import type { RhythmId } from '@/ecg/rhythmIds';

const MAX_COLUMN_COUNTS = { portraitTablet: 3, default: 5 };

interface RhythmGridProps {
  readonly label: string;
  readonly rhythms: readonly RhythmDef[];
  readonly optionRole: 'radio' | 'checkbox' | 'button';
  readonly selectedIds: readonly (RhythmId | null)[];
  readonly onSelect: (rhythmId: RhythmId) => void;
}

export function RhythmGrid({
  label,
  rhythms,
  optionRole,
  selectedIds,
  onSelect,
}: RhythmGridProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const isPortraitTablet = width > SIZE.wideWindowWidth && height > SIZE.tabletWindowHeight;
  const columnCount = useColumnCount(
    SIZE.answerMinWidth,
    MAX_COLUMN_COUNTS[isPortraitTablet ? 'portraitTablet' : 'default'],
  );
  return (
    <ColumnGrid
      role={optionRole === 'radio' ? 'radiogroup' : 'group'}
      aria-label={label}
      columnCount={columnCount}
      gap={SPACE.xs + SPACE.xxs}
    >
      {rhythms.map(({ id, name }) => (
        <OptionButton
          key={id}
          isCompact={!isPortraitTablet}
          role={optionRole}
          label={name}
          isSelected={selectedIds.includes(id)}
          onPress={() => onSelect(id)}
          style={[styles.option, isPortraitTablet && styles.tabletOption]}
        />
      ))}
    </ColumnGrid>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1 },
  tabletOption: { paddingVertical: SPACE.xl },
});
