import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColumnCount, useIsTallWindow } from '@/components/shell/contentLayout';
import { SESSION_TEXT } from '@/constants/sessionText';
import { SIZE } from '@/design/metrics';
import { filterByGroup, getRhythm } from '@/ecg/rhythmCatalog';
import { CORE_RHYTHM_IDS, type RhythmGroup, type RhythmId } from '@/ecg/rhythmIds';

import { FamilyChips, listGroups } from './FamilyChips';
import { RhythmGrid } from './RhythmGrid';

/** The most rhythms in one family of the core fifteen. */
const WIDEST_ROW_COUNT = 4;
/** The first stages of the path have so few families that a short window holds them all. */
const SHORT_WINDOW_ROW_COUNT = 3;

interface AnswerPickerProps {
  readonly answerPool: readonly RhythmId[];
  /** The family that the learner opened. It must never come from the strip. */
  readonly group: RhythmGroup | null;
  readonly onSelectGroup: (group: RhythmGroup | null) => void;
  /** Omitted where one tap submits the answer, so that nothing is ever selected. */
  readonly selectedId?: RhythmId | null;
  readonly onSelect: (rhythmId: RhythmId) => void;
  /** Content above it takes the height that a row for each family needs. */
  readonly isCompact?: boolean;
}

/** Shows a row for each family where all of them fit, and otherwise one family at a time. */
export function AnswerPicker({
  answerPool,
  group,
  onSelectGroup,
  selectedId,
  onSelect,
  isCompact = false,
}: AnswerPickerProps): ReactElement {
  const isTall = useIsTallWindow();
  const isWide = useColumnCount(SIZE.rowAnswerMinWidth, WIDEST_ROW_COUNT) === WIDEST_ROW_COUNT;
  const groups = listGroups(answerPool);
  const hasHeight = !isCompact && (isTall || groups.length <= SHORT_WINDOW_ROW_COUNT);
  const canShowAll = hasHeight && isWide && answerPool.every((id) => CORE_RHYTHM_IDS.includes(id));
  const defaultGroup = selectedId ? getRhythm(selectedId).group : groups[0];
  const openGroup = group ?? (canShowAll ? null : (defaultGroup ?? null));
  return (
    <View>
      {groups.length > 1 && (
        <FamilyChips
          groups={canShowAll ? [null, ...groups] : groups}
          selectedGroup={openGroup}
          onSelect={onSelectGroup}
        />
      )}
      <View
        role={selectedId === undefined ? 'group' : 'radiogroup'}
        aria-label={SESSION_TEXT.answers}
        style={styles.answers}
      >
        {(openGroup ? [openGroup] : groups).map((shownGroup) => (
          <RhythmGrid
            key={shownGroup}
            rhythmIds={filterByGroup(answerPool, shownGroup)}
            isSingleRow={openGroup === null}
            optionRole={selectedId === undefined ? 'button' : 'radio'}
            selectedIds={selectedId ? [selectedId] : []}
            onSelect={onSelect}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  answers: { gap: SIZE.answerGap },
});
