import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColumnGrid } from '@/components/controls/ColumnGrid';
import { OptionButton } from '@/components/controls/OptionButton';
import { useColumnCount } from '@/components/shell/contentLayout';
import { SIZE } from '@/design/metrics';
import { getRhythm } from '@/ecg/rhythmCatalog';
import type { RhythmId } from '@/ecg/rhythmIds';

const COLUMN_COUNT = 3;

interface RhythmGridProps {
  readonly rhythmIds: readonly RhythmId[];
  /** Shares one row between the options, in proportion to their names. */
  readonly isSingleRow?: boolean;
  readonly optionRole: 'radio' | 'checkbox' | 'button';
  readonly selectedIds: readonly RhythmId[];
  readonly onSelect: (rhythmId: RhythmId) => void;
}

/** A longer name wraps, and a shorter one still needs a full touch target. */
function getNameWeight(name: string): number {
  return Math.min(Math.max(name.length, 'Asystole'.length), 'First-degree'.length);
}

interface RhythmOptionProps extends Omit<RhythmGridProps, 'rhythmIds' | 'selectedIds'> {
  readonly rhythmId: RhythmId;
  readonly isSelected: boolean;
}

/** A component of its own, so that a selection renders only the options that it changes. */
function RhythmOption(props: RhythmOptionProps): ReactElement {
  const { rhythmId, isSelected, isSingleRow, optionRole, onSelect } = props;
  const { name } = getRhythm(rhythmId);
  return (
    <OptionButton
      isCompact
      role={optionRole}
      label={name}
      isSelected={isSelected}
      onPress={() => onSelect(rhythmId)}
      style={isSingleRow ? { flex: getNameWeight(name) } : styles.option}
    />
  );
}

export function RhythmGrid({
  rhythmIds,
  selectedIds,
  ...optionProps
}: RhythmGridProps): ReactElement {
  // Four options in three columns would leave one on its own.
  const columnCount = useColumnCount(
    SIZE.answerMinWidth,
    rhythmIds.length === 4 ? 2 : COLUMN_COUNT,
  );
  const options = rhythmIds.map((rhythmId) => (
    <RhythmOption
      key={rhythmId}
      rhythmId={rhythmId}
      isSelected={selectedIds.includes(rhythmId)}
      {...optionProps}
    />
  ));

  if (optionProps.isSingleRow) return <View style={styles.row}>{options}</View>;
  return (
    <ColumnGrid columnCount={columnCount} gap={SIZE.answerGap}>
      {options}
    </ColumnGrid>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SIZE.answerGap },
  option: { flexGrow: 1 },
});
