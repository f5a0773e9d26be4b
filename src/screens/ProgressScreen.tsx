import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyPanel } from '@/components/controls/EmptyPanel';
import { PillButton } from '@/components/controls/PillButton';
import { SectionTitle } from '@/components/controls/SectionTitle';
import { BadgeGrid } from '@/components/progress/BadgeGrid';
import { ProgressOverview } from '@/components/progress/ProgressOverview';
import { SessionHistoryList } from '@/components/progress/SessionHistoryList';
import { useFocusedAppState } from '@/components/progress/useFocusedAppState';
import { Headline } from '@/components/shell/Headline';
import { PageSurface } from '@/components/shell/PageSurface';
import { useStartSession } from '@/components/shell/useStartSession';
import { PROGRESS_TEXT } from '@/constants/progressText';
import { SPACE } from '@/design/metrics';
import { listCountedSessions } from '@/progress/history';
import { sumRhythmStats } from '@/progress/rhythmStats';

export function ProgressScreen(): ReactElement {
  const state = useFocusedAppState();
  const sessions = useMemo(() => listCountedSessions(state.history), [state.history]);
  const stripCount = sumRhythmStats(state.progress.rhythmStats).attemptCount;
  const hasAttempts = stripCount > 0 || sessions.length > 0;
  const header = (
    <View style={styles.header}>
      <Headline overline={PROGRESS_TEXT.formatOverline(stripCount)} title={PROGRESS_TEXT.title} />
      {hasAttempts ? <ProgressOverview record={state} /> : <NoAttemptsPanel />}
      <SectionTitle>{PROGRESS_TEXT.badges}</SectionTitle>
      <BadgeGrid badges={state.badges} record={state} />
      {sessions.length > 0 && <SectionTitle>{PROGRESS_TEXT.history}</SectionTitle>}
    </View>
  );
  return (
    <PageSurface>
      <SessionHistoryList sessions={sessions} header={header} />
    </PageSurface>
  );
}

function NoAttemptsPanel(): ReactElement {
  const startSession = useStartSession();
  return (
    <EmptyPanel icon="stats-chart-outline" {...PROGRESS_TEXT.empty}>
      <PillButton
        label={PROGRESS_TEXT.startQuiz}
        onPress={() => startSession({ mode: 'rhythm' })}
      />
    </EmptyPanel>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md, paddingBottom: SPACE.md },
});
