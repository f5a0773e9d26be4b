import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { GasLessonList } from '@/components/abg/GasLessonList';
import { moveFocus } from '@/components/controls/moveFocus';
import { PillButton } from '@/components/controls/PillButton';
import { SearchField } from '@/components/controls/SearchField';
import { SectionTitle } from '@/components/controls/SectionTitle';
import { Typography } from '@/components/controls/Typography';
import { PathHero } from '@/components/learn/PathHero';
import { SearchResults } from '@/components/learn/SearchResults';
import { StageSection } from '@/components/learn/StageSection';
import { useFocusedAppState } from '@/components/progress/useFocusedAppState';
import { TabPage } from '@/components/shell/TabPage';
import { DUE_REVIEW_TEXT } from '@/constants/dueReviewText';
import { LEARN_TEXT } from '@/constants/learnText';
import { MODE_ICONS } from '@/constants/modeText';
import { SIZE, SPACE } from '@/design/metrics';
import type { RhythmId } from '@/ecg/rhythmIds';
import type { LearnerRecord } from '@/progress/badges';
import { isFurtherStage, listPathStageIds, listStages, type Stage } from '@/progress/guidedPath';
import { listDueRhythms, listLapsedRhythms } from '@/progress/todaysReview';
import { listStageRhythms } from '@/quiz/stages';

function describeMastery(record: LearnerRecord, dueCount: number): string {
  if (dueCount > 0) return DUE_REVIEW_TEXT.formatDueCount(dueCount);
  const lapseCount = listLapsedRhythms(record).length;
  if (lapseCount > 0) return DUE_REVIEW_TEXT.formatLapseCount(lapseCount);
  const { progress, profile } = record;
  const rhythmIds = listStageRhythms(listPathStageIds(profile));
  const masteredIds = rhythmIds.filter((rhythmId) => progress.rhythmStats[rhythmId].isMastered);
  return LEARN_TEXT.formatOverline(masteredIds.length, rhythmIds.length);
}

function Shortcuts({ onShowGases }: { readonly onShowGases: () => void }): ReactElement {
  const pillProps = { isCompact: true, tone: 'outline', style: styles.shortcut } as const;
  return (
    <View style={styles.shortcuts}>
      <PillButton
        {...pillProps}
        icon="git-branch-outline"
        label={LEARN_TEXT.chart.title}
        onPress={() => router.navigate('/decision-chart')}
      />
      <PillButton
        {...pillProps}
        icon={MODE_ICONS.abg}
        label={LEARN_TEXT.abg.heading}
        onPress={onShowGases}
      />
    </View>
  );
}

interface StageListProps {
  readonly stages: readonly Stage[];
  readonly dueIds: readonly RhythmId[];
  readonly scrollY: number;
}

function StageList({ stages, ...sectionProps }: StageListProps): ReactElement {
  const renderStage = (stage: Stage): ReactElement => (
    <StageSection key={stage.id} stage={stage} {...sectionProps} />
  );
  return (
    <>
      {stages.filter(({ id }) => !isFurtherStage(id)).map(renderStage)}
      <View style={styles.further}>
        <Typography variant="title" headingLevel={2}>
          {LEARN_TEXT.path.further.title}
        </Typography>
        <Typography color="muted">{LEARN_TEXT.path.further.detail}</Typography>
      </View>
      {stages.filter(({ id }) => isFurtherStage(id)).map(renderStage)}
    </>
  );
}

export function LearnScreen(): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const gasRowRef = useRef<View>(null);
  const [query, setQuery] = useState('');
  // In coarse steps, so that scrolling seldom renders.
  const [scrollStep, setScrollStep] = useState(0);
  const record = useFocusedAppState();
  const dueIds = listDueRhythms(record);

  function showGases(): void {
    scrollViewRef.current?.scrollToEnd({ animated: false });
    if (gasRowRef.current) moveFocus(gasRowRef.current);
  }

  return (
    <TabPage
      ref={scrollViewRef}
      overline={describeMastery(record, dueIds.length)}
      title={LEARN_TEXT.title}
      onScroll={({ nativeEvent }) =>
        setScrollStep(Math.round(nativeEvent.contentOffset.y / SIZE.listDrawDistance))
      }
    >
      <SearchField
        label={LEARN_TEXT.search.label}
        clearLabel={LEARN_TEXT.search.clear}
        text={query}
        onChangeText={setQuery}
      />
      {query.trim() === '' ? (
        <>
          <PathHero record={record} dueCount={dueIds.length} />
          <Shortcuts onShowGases={showGases} />
          <StageList
            stages={listStages(record)}
            dueIds={dueIds}
            scrollY={scrollStep * SIZE.listDrawDistance}
          />
          <SectionTitle>{LEARN_TEXT.abg.heading}</SectionTitle>
          <GasLessonList firstRowRef={gasRowRef} />
        </>
      ) : (
        <SearchResults query={query} dueIds={dueIds} onClear={() => setQuery('')} />
      )}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  shortcut: { flexGrow: 1 },
  further: { marginTop: SPACE.xxl, gap: SPACE.xs },
});
