import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChipGroup, type ChipOption } from '@/components/controls/ChipGroup';
import { useColumnCount } from '@/components/shell/contentLayout';
import { SESSION_TEXT } from '@/constants/sessionText';
import { SIZE, SPACE } from '@/design/metrics';
import { filterByGroup } from '@/ecg/rhythmCatalog';
import { GROUP_NAMES } from '@/ecg/rhythmGroups';
import { RHYTHM_GROUPS, type RhythmGroup, type RhythmId } from '@/ecg/rhythmIds';

interface FamilyChipsProps {
  /** Null stands for every family at once. */
  readonly groups: readonly (RhythmGroup | null)[];
  readonly selectedGroup: RhythmGroup | null;
  readonly onSelect: (group: RhythmGroup | null) => void;
}

/** The families that have a member in `rhythmIds`. */
export function listGroups(rhythmIds: readonly RhythmId[]): RhythmGroup[] {
  return RHYTHM_GROUPS.filter((group) => filterByGroup(rhythmIds, group).length > 0);
}

function createOption(group: RhythmGroup | null): ChipOption<RhythmGroup | null> {
  return { value: group, label: group ? GROUP_NAMES[group] : SESSION_TEXT.allGroups };
}

export function FamilyChips({ groups, selectedGroup, onSelect }: FamilyChipsProps): ReactElement {
  const isWrapped = useColumnCount(SIZE.familyChipWidth, groups.length) < groups.length;
  return (
    <ChipGroup
      label={SESSION_TEXT.groupFilter}
      options={groups.map(createOption)}
      selectedValue={selectedGroup}
      onSelect={onSelect}
      style={styles.chips}
      optionStyle={isWrapped && styles.wrappedChip}
    />
  );
}

const styles = StyleSheet.create({
  // Six families fit a 360 pt phone only by using its margins.
  chips: { marginHorizontal: -SPACE.md },
  // At most four to a row, so that the last is not left on its own.
  wrappedChip: { minWidth: '21%' },
});
