import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ChipGroup, type ChipOption } from '@/components/controls/ChipGroup';
import { SESSION_TEXT } from '@/constants/sessionText';
import { SPACE } from '@/design/metrics';
import { filterByGroup, getRhythm } from '@/ecg/rhythmCatalog';
import { GROUP_NAMES } from '@/ecg/rhythmGroups';
import { RHYTHM_GROUPS, type RhythmGroup, type RhythmId } from '@/ecg/rhythmIds';

import { RhythmGrid } from './RhythmGrid';

function listGroupOptions(answerPool: readonly RhythmId[]): ChipOption<RhythmGroup | null>[] {
  const groups = RHYTHM_GROUPS.filter((group) => filterByGroup(answerPool, group).length > 0);
  return [
    { value: null, label: SESSION_TEXT.allGroups },
    ...groups.map((group) => ({ value: group, label: GROUP_NAMES[group] })),
  ];
}

interface AnswerPickerProps {
  readonly answerPool: readonly RhythmId[];
  readonly group: RhythmGroup | null;
  readonly onSelectGroup: (group: RhythmGroup | null) => void;
  /** Omitted where one tap submits the answer, so that nothing is ever selected. */
  readonly selectedId?: RhythmId | null;
  readonly onSelect: (rhythmId: RhythmId) => void;
}

export const AnswerPicker = memo(function AnswerPicker({
  answerPool,
  group,
  onSelectGroup,
  selectedId,
  onSelect,
}: AnswerPickerProps): ReactElement {
  return (
    <View style={styles.picker}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.filterScroll}
        contentContainerStyle={styles.filterContent}
      >
        <ChipGroup
          label={SESSION_TEXT.groupFilter}
          options={listGroupOptions(answerPool)}
          selectedValue={group}
          onSelect={onSelectGroup}
          style={styles.filter}
        />
      </ScrollView>
      <RhythmGrid
        label={SESSION_TEXT.answers}
        rhythms={(group === null ? answerPool : filterByGroup(answerPool, group)).map(getRhythm)}
        optionRole={selectedId === undefined ? 'button' : 'radio'}
        selectedIds={[selectedId ?? null]}
        onSelect={onSelect}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  picker: { gap: SPACE.xxs },
  filterScroll: { marginHorizontal: -SPACE.lg },
  filterContent: { flexGrow: 1, paddingLeft: SPACE.lg, paddingRight: SPACE.sm },
  filter: { flexGrow: 1, flexWrap: 'nowrap' },
});
