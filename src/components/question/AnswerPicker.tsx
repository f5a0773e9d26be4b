import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup, type ChipOption } from '@/components/controls/ChipGroup';
import { SESSION_TEXT } from '@/constants/sessionText';
import { SPACE } from '@/design/metrics';
import { getRhythmsInGroup, RHYTHMS } from '@/ecg/rhythmCatalog';
import { GROUP_NAMES } from '@/ecg/rhythmGroups';
import { RHYTHM_GROUPS, type RhythmGroup, type RhythmId } from '@/ecg/rhythmIds';

import { RhythmGrid } from './RhythmGrid';

const GROUP_OPTIONS: readonly ChipOption<RhythmGroup | null>[] = [
  { value: null, label: SESSION_TEXT.allGroups },
  ...RHYTHM_GROUPS.map((group) => ({ value: group, label: GROUP_NAMES[group] })),
];

interface AnswerPickerProps {
  readonly group: RhythmGroup | null;
  readonly onSelectGroup: (group: RhythmGroup | null) => void;
  /** Omitted where one tap submits the answer, so that nothing is ever selected. */
  readonly selectedId?: RhythmId | null;
  readonly onSelect: (rhythmId: RhythmId) => void;
}

export const AnswerPicker = memo(function AnswerPicker({
  group,
  onSelectGroup,
  selectedId,
  onSelect,
}: AnswerPickerProps): ReactElement {
  return (
    <View style={styles.picker}>
      <ChipGroup
        label={SESSION_TEXT.groupFilter}
        options={GROUP_OPTIONS}
        selectedValue={group}
        onSelect={onSelectGroup}
        style={styles.filter}
      />
      <RhythmGrid
        label={SESSION_TEXT.answers}
        rhythms={group === null ? RHYTHMS : getRhythmsInGroup(group)}
        optionRole={selectedId === undefined ? 'button' : 'radio'}
        selectedIds={[selectedId ?? null]}
        onSelect={onSelect}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  picker: { gap: SPACE.xxs },
  filter: { marginRight: -SPACE.sm },
});
