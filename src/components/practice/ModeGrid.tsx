import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ColumnGrid } from '@/components/controls/ColumnGrid';
import { useColumnCount } from '@/components/shell/contentLayout';
import { useStartSession } from '@/components/shell/useStartSession';
import { PRACTICE_TEXT } from '@/constants/practiceText';
import { SIZE, SPACE } from '@/design/metrics';
import { listWeakRhythms } from '@/progress/rhythmStats';
import { MODES, type ModeId } from '@/quiz/modes';
import { useAppStore } from '@/state/appStoreContext';
import { selectDailyStatus } from '@/state/selectors';

import { ModeTile } from './ModeTile';
import { useModeEntry } from './useModeEntry';

interface ResumableTileProps {
  readonly mode: ModeId;
  readonly detail: string;
  readonly isDisabled?: boolean;
}

function ResumableTile({ mode, detail, isDisabled }: ResumableTileProps): ReactElement {
  const { isResumable, enterMode } = useModeEntry(mode);
  if (isResumable)
    return <ModeTile mode={mode} detail={PRACTICE_TEXT.resume} onPress={enterMode} />;
  return <ModeTile mode={mode} detail={detail} isDisabled={isDisabled} onPress={enterMode} />;
}

function DailyTile(): ReactElement {
  const status = useAppStore(selectDailyStatus);
  const startSession = useStartSession();
  if (status.state === 'done') {
    const resultHref: Href = status.session ? `/session/${status.session.id}` : '/start/daily';
    return (
      <ModeTile
        isDone
        mode="daily"
        detail={PRACTICE_TEXT.dailyDone}
        onPress={() => router.navigate(resultHref)}
      />
    );
  }
  const detail =
    status.state === 'inProgress'
      ? PRACTICE_TEXT.formatDoneCount(status.session.attempts.length, MODES.daily.questionLimit)
      : PRACTICE_TEXT.dailyNotStarted;
  return <ModeTile mode="daily" detail={detail} onPress={() => startSession({ mode: 'daily' })} />;
}

function SpeedTile(): ReactElement {
  const bestCount = useAppStore(({ progress }) => progress.bestScores.speed);
  return <ResumableTile mode="speed" detail={PRACTICE_TEXT.formatSpeedDetail(bestCount)} />;
}

function ExamTile(): ReactElement {
  const lastPercent = useAppStore(
    ({ progress, profile }) => progress.examStats[profile.examId]?.lastPercent,
  );
  return <ResumableTile mode="mock" detail={PRACTICE_TEXT.formatExamDetail(lastPercent)} />;
}

function WeakTile(): ReactElement {
  const hasMastery = useAppStore(({ progress }) =>
    Object.values(progress.rhythmStats).some(({ isMastered }) => isMastered),
  );
  const weakCount = useAppStore(
    ({ progress, profile }) =>
      listWeakRhythms(progress.rhythmStats, profile.offeredRhythmIds).length,
  );
  return (
    <ResumableTile
      mode="weak"
      isDisabled={weakCount === 0}
      detail={PRACTICE_TEXT.formatWeakDetail(weakCount, hasMastery)}
    />
  );
}

/** Always opens the list, from which an open review can be resumed. */
function MissesTile(): ReactElement {
  const openCount = useAppStore(({ progress }) => progress.openMissCount);
  const resolvedCount = useAppStore(({ progress }) => progress.resolvedMissCount);
  return (
    <ModeTile
      mode="review"
      isDisabled={openCount + resolvedCount === 0}
      detail={PRACTICE_TEXT.formatMissesDetail(openCount, resolvedCount)}
      onPress={() => router.navigate('/misses')}
    />
  );
}

/** In display order. Null for a mode that Practice offers elsewhere. */
const MODE_TILES: Readonly<Record<ModeId, ReactElement | null>> = {
  rhythm: null,
  dueReview: null,
  daily: <DailyTile key="daily" />,
  weak: <WeakTile key="weak" />,
  review: <MissesTile key="review" />,
  mock: <ExamTile key="mock" />,
  speed: <SpeedTile key="speed" />,
  monitor: <ResumableTile key="monitor" mode="monitor" detail={PRACTICE_TEXT.monitorDetail} />,
  rate: <ResumableTile key="rate" mode="rate" detail={PRACTICE_TEXT.rateDetail} />,
  interval: <ResumableTile key="interval" mode="interval" detail={PRACTICE_TEXT.intervalDetail} />,
  abg: <ResumableTile key="abg" mode="abg" detail={PRACTICE_TEXT.abgDetail} />,
};

export function ModeGrid(): ReactElement {
  const columnCount = useColumnCount(SIZE.modeTileMinWidth, 3);
  return (
    <ColumnGrid columnCount={columnCount} gap={SPACE.sm} style={styles.grid}>
      {Object.values(MODE_TILES)}
    </ColumnGrid>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1 },
});
