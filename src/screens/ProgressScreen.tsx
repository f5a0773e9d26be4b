import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/components/controls/ChipGroup';
import { BadgeGrid } from '@/components/progress/BadgeGrid';
import { HistoryRow } from '@/components/progress/HistoryRow';
import { NoAttemptsPanel } from '@/components/progress/NoAttemptsPanel';
import { PagedList } from '@/components/progress/PagedList';
import { RhythmsPart } from '@/components/progress/RhythmsPart';
import { isSkillTried, listSkills, SkillsPart } from '@/components/progress/SkillsPart';
import { useFocusedAppState } from '@/components/progress/useFocusedAppState';
import { useTabContentPadding } from '@/components/shell/contentLayout';
import { Headline } from '@/components/shell/Headline';
import { PageSurface } from '@/components/shell/PageSurface';
import { HISTORY_ROW_TEXT } from '@/constants/historyRowText';
import { PROGRESS_TEXT } from '@/constants/progressText';
import { SPACE } from '@/design/metrics';
import type { GasStats } from '@/progress/gasStats';
import { listSessionGroups } from '@/progress/history';
import { sumRhythmStats } from '@/progress/rhythmStats';

const PARTS = ['rhythms', 'skills', 'badges', 'history'] as const;
const PART_OPTIONS = PARTS.map((value) => ({ value, label: PROGRESS_TEXT.parts[value] }));

/** Every kind of case ends with one of these two steps. */
function countGases({ stepScores: { outcome, further } }: GasStats): number {
  return (outcome?.attemptCount ?? 0) + (further?.attemptCount ?? 0);
}

export function ProgressScreen(): ReactElement {
  const state = useFocusedAppState();
  const contentPadding = useTabContentPadding();
  const params = useLocalSearchParams<{ part?: string }>();
  const { progress, profile } = state;
  const stripCount = sumRhythmStats(progress.rhythmStats).attemptCount;
  const hasOnlySkills =
    stripCount === 0 && listSkills(progress, profile.intervalUnit).some(isSkillTried);
  const defaultPart = hasOnlySkills ? 'skills' : 'rhythms';
  const part = PARTS.find((value) => value === params.part) ?? defaultPart;
  const sessionGroups = part === 'history' ? listSessionGroups(state.history) : [];
  // Every part is in the one list, so that the chips keep their focus when the part changes.
  const header = (
    <View style={styles.header}>
      <View style={styles.heading}>
        <Headline
          overline={PROGRESS_TEXT.formatOverline(stripCount, countGases(progress.gasStats))}
          title={PROGRESS_TEXT.title}
        />
        <ChipGroup
          label={PROGRESS_TEXT.partChoice}
          options={PART_OPTIONS}
          selectedValue={part}
          onSelect={(value) => router.setParams({ part: value })}
        />
      </View>
      {part === 'rhythms' && <RhythmsPart record={state} />}
      {part === 'skills' && <SkillsPart progress={progress} />}
      {part === 'badges' && <BadgeGrid badges={state.badges} record={state} />}
      {part === 'history' && sessionGroups.length === 0 && (
        <NoAttemptsPanel {...HISTORY_ROW_TEXT.empty} />
      )}
    </View>
  );
  return (
    <PageSurface>
      <PagedList
        data={sessionGroups}
        keyExtractor={([{ id }]) => id}
        contentContainerStyle={contentPadding}
        ListHeaderComponent={header}
        renderItem={({ item }) => <HistoryRow sessions={item} />}
      />
    </PageSurface>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.sm, paddingBottom: SPACE.sm },
  heading: { gap: SPACE.xs },
});
