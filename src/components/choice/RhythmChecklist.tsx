import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/controls/Glyph';
import { Touchable } from '@/components/controls/Touchable';
import { Typography } from '@/components/controls/Typography';
import { RhythmGrid } from '@/components/question/RhythmGrid';
import { STRIP_CHOICE_TEXT } from '@/constants/stripChoiceText';
import { SPACE } from '@/design/metrics';
import { filterByGroup } from '@/ecg/rhythmCatalog';
import { GROUP_NAMES } from '@/ecg/rhythmGroups';
import { RHYTHM_GROUPS, RHYTHM_IDS, type RhythmId } from '@/ecg/rhythmIds';

interface RhythmChecklistProps {
  readonly selectedIds: readonly RhythmId[];
  readonly onChange: (selectedIds: readonly RhythmId[]) => void;
}

export function RhythmChecklist({ selectedIds, onChange }: RhythmChecklistProps): ReactElement {
  function areSelected(rhythmIds: readonly RhythmId[]): boolean {
    return rhythmIds.every((id) => selectedIds.includes(id));
  }

  function toggleRhythms(rhythmIds: readonly RhythmId[]): void {
    const otherIds = selectedIds.filter((id) => !rhythmIds.includes(id));
    onChange(areSelected(rhythmIds) ? otherIds : [...otherIds, ...rhythmIds]);
  }

  return (
    <View>
      {RHYTHM_GROUPS.map((group) => {
        const rhythmIds = filterByGroup(RHYTHM_IDS, group);
        return (
          <View key={group} role="group" aria-label={GROUP_NAMES[group]}>
            <Touchable
              role="checkbox"
              aria-checked={areSelected(rhythmIds)}
              aria-label={STRIP_CHOICE_TEXT.formatFamilyLabel(GROUP_NAMES[group])}
              onPress={() => toggleRhythms(rhythmIds)}
              style={styles.family}
            >
              <Glyph name={areSelected(rhythmIds) ? 'checkbox' : 'square-outline'} />
              <Typography variant="bodyStrong">{GROUP_NAMES[group]}</Typography>
            </Touchable>
            <RhythmGrid
              rhythmIds={rhythmIds}
              optionRole="checkbox"
              selectedIds={selectedIds}
              onSelect={(rhythmId) => toggleRhythms([rhythmId])}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  family: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACE.sm,
  },
});
