import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ColumnGrid } from '@/components/controls/ColumnGrid';
import { ModalSheet } from '@/components/controls/ModalSheet';
import { OptionButton } from '@/components/controls/OptionButton';
import { PillButton } from '@/components/controls/PillButton';
import { useColumnCount } from '@/components/shell/contentLayout';
import { MISS_TEXT } from '@/constants/missText';
import { SIZE, SPACE } from '@/design/metrics';
import { getRhythm, RHYTHMS } from '@/ecg/rhythmCatalog';
import type { RhythmId } from '@/ecg/rhythmIds';
import type { Miss } from '@/progress/misses';
import { getStripKey } from '@/quiz/question';

interface RhythmFilterProps {
  /** Before filtering. Only their rhythms are offered. */
  readonly misses: readonly Miss[];
  readonly rhythmId: RhythmId | null;
  readonly onSelect: (rhythmId: RhythmId | null) => void;
}

export function RhythmFilter({ misses, rhythmId, onSelect }: RhythmFilterProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = rhythmId ? getRhythm(rhythmId).name : MISS_TEXT.allRhythms;

  function selectRhythm(selectedId: RhythmId | null): void {
    onSelect(selectedId);
    setIsOpen(false);
  }

  return (
    <>
      <PillButton
        isCompact
        tone={rhythmId ? 'inverse' : 'outline'}
        icon="filter"
        label={label}
        aria-label={`${MISS_TEXT.rhythmFilter}: ${label}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalSheet title={MISS_TEXT.rhythmFilter} onClose={() => setIsOpen(false)}>
          <RhythmOptions misses={misses} rhythmId={rhythmId} onSelect={selectRhythm} />
        </ModalSheet>
      )}
    </>
  );
}

function countMissesByRhythm(misses: readonly Miss[]): Partial<Record<RhythmId, number>> {
  const counts: Partial<Record<RhythmId, number>> = {};
  for (const { attempt } of misses) {
    const rhythmId = getStripKey(attempt)?.rhythmId;
    if (rhythmId) counts[rhythmId] = (counts[rhythmId] ?? 0) + 1;
  }
  return counts;
}

function RhythmOptions({ misses, rhythmId, onSelect }: RhythmFilterProps): ReactElement {
  const columnCount = useColumnCount(SIZE.tileMinWidth, 3);
  const missCounts = countMissesByRhythm(misses);
  const options = [
    { id: null, name: MISS_TEXT.allRhythms, missCount: misses.length },
    ...RHYTHMS.map(({ id, name }) => ({ id, name, missCount: missCounts[id] ?? 0 })),
  ].filter(({ missCount }) => missCount > 0);
  return (
    <ColumnGrid
      role="radiogroup"
      aria-label={MISS_TEXT.rhythmFilter}
      columnCount={columnCount}
      gap={SPACE.sm}
    >
      {options.map(({ id, name, missCount }) => (
        <OptionButton
          key={name}
          isCompact
          role="radio"
          label={MISS_TEXT.formatFilterOption(name, missCount)}
          isSelected={id === rhythmId}
          onPress={() => onSelect(id)}
          style={styles.option}
        />
      ))}
    </ColumnGrid>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1 },
});
