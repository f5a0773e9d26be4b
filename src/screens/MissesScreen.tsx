import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/components/controls/ChipGroup';
import { FocusTarget } from '@/components/controls/FocusTarget';
import { PillButton } from '@/components/controls/PillButton';
import { MissList } from '@/components/misses/MissList';
import { RhythmFilter } from '@/components/misses/RhythmFilter';
import { useFocusedAppState } from '@/components/progress/useFocusedAppState';
import { BackBar } from '@/components/shell/BackBar';
import { Headline } from '@/components/shell/Headline';
import { PageFooter } from '@/components/shell/PageFooter';
import { PageSurface } from '@/components/shell/PageSurface';
import { useStartSession } from '@/components/shell/useStartSession';
import { MISS_TEXT } from '@/constants/missText';
import { MODE_NAMES } from '@/constants/modeText';
import { SPACE } from '@/design/metrics';
import type { RhythmId } from '@/ecg/rhythmIds';
import { listMisses, type Miss } from '@/progress/misses';
import { getStripKey } from '@/quiz/question';

const STATE_OPTIONS = [
  { value: 'open', label: MISS_TEXT.states.open },
  { value: 'resolved', label: MISS_TEXT.states.resolved },
] as const;

/** A null `rhythmId` keeps every miss. */
function filterMisses(misses: readonly Miss[], rhythmId: RhythmId | null): readonly Miss[] {
  return rhythmId
    ? misses.filter(({ attempt }) => getStripKey(attempt)?.rhythmId === rhythmId)
    : misses;
}

export function MissesScreen(): ReactElement {
  const { history, progress } = useFocusedAppState();
  const startSession = useStartSession();
  const [missState, setMissState] = useState<'open' | 'resolved'>('open');
  const [rhythmId, setRhythmId] = useState<RhythmId | null>(null);
  // React Compiler alone would scan history again whenever rhythmId changes.
  const misses = useMemo(() => listMisses(history, missState), [history, missState]);
  const filteredMisses = filterMisses(misses, rhythmId);
  // The filter is cleared with its last miss, so that it never hides the only misses left.
  if (rhythmId && filteredMisses.length === 0) setRhythmId(null);

  const { openMissCount, resolvedMissCount } = progress;
  const header = (
    <View style={styles.header}>
      <FocusTarget focusKey={MODE_NAMES.review}>
        <Headline
          overline={MISS_TEXT.formatOverline(openMissCount, resolvedMissCount)}
          title={MODE_NAMES.review}
        />
      </FocusTarget>
      <View style={styles.filters}>
        <ChipGroup
          label={MISS_TEXT.stateFilter}
          options={STATE_OPTIONS}
          selectedValue={missState}
          onSelect={setMissState}
          style={styles.stateFilter}
        />
        {misses.some(({ attempt }) => getStripKey(attempt)) && (
          <RhythmFilter misses={misses} rhythmId={rhythmId} onSelect={setRhythmId} />
        )}
      </View>
    </View>
  );
  return (
    <PageSurface>
      <BackBar />
      <MissList misses={filteredMisses} missState={missState} header={header} />
      {missState === 'open' && openMissCount > 0 && (
        <PageFooter>
          <PillButton
            label={MISS_TEXT.formatRetryLabel(filteredMisses.length, rhythmId !== null)}
            onPress={() => startSession({ mode: 'review', misses: filteredMisses })}
          />
        </PageFooter>
      )}
    </PageSurface>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.sm, paddingBottom: SPACE.sm },
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  stateFilter: { minWidth: '50%' },
});
