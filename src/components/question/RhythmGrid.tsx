import { memo, type ReactElement } from 'react';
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

interface RhythmOptionProps extends Pick<RhythmGridProps, 'optionRole' | 'onSelect'> {
  readonly rhythm: RhythmDef;
  readonly isSelected: boolean;
  readonly isLarge: boolean;
}

const RhythmOption = memo(function RhythmOption(props: RhythmOptionProps): ReactElement {
  const { rhythm, optionRole, isSelected, isLarge, onSelect } = props;
  return (
    <OptionButton
      role={optionRole}
      label={rhythm.name}
      isCompact={!isLarge}
      isSelected={isSelected}
      onPress={() => onSelect(rhythm.id)}
      style={[styles.option, isLarge && styles.largeOption]}
    />
  );
});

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
      {rhythms.map((rhythm) => (
        <RhythmOption
          key={rhythm.id}
          rhythm={rhythm}
          optionRole={optionRole}
          isSelected={selectedIds.includes(rhythm.id)}
          isLarge={isPortraitTablet}
          onSelect={onSelect}
        />
      ))}
    </ColumnGrid>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1 },
  largeOption: { paddingVertical: SPACE.xl },
});
