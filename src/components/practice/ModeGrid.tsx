import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ColumnGrid } from '@/components/controls/ColumnGrid';
import { Glyph } from '@/components/controls/Glyph';
import { NavigationRow } from '@/components/controls/NavigationRow';
import { RowPanel } from '@/components/controls/RowPanel';
import { useColumnCount } from '@/components/shell/contentLayout';
import { MODE_ICONS, MODE_NAMES } from '@/constants/modeText';
import { PRACTICE_TEXT } from '@/constants/practiceText';
import { SIZE, SPACE } from '@/design/metrics';
import { listWeakRhythms } from '@/progress/rhythmStats';
import type { ModeId } from '@/quiz/modes';
import { useAppStore } from '@/state/appStoreContext';

import { DailyTile } from './DailyTile';
import { ModeTile } from './ModeTile';
import { useModeEntry } from './useModeEntry';

interface ResumableTileProps {
  readonly mode: ModeId;
  readonly detail: string;
  readonly isDisabled?: boolean;
  /** Replaces the start of a new session. */
  readonly onPress?: () => void;
}

function ResumableTile({ mode, detail, isDisabled, onPress }: ResumableTileProps): ReactElement {
  const { isResumable, enterMode } = useModeEntry(mode);
  if (isResumable)
    return <ModeTile mode={mode} detail={PRACTICE_TEXT.resume} onPress={enterMode} />;
  return (
    <ModeTile mode={mode} detail={detail} isDisabled={isDisabled} onPress={onPress ?? enterMode} />
  );
}

function MockExamRow(): ReactElement {
  const { isResumable, enterMode } = useModeEntry('mock');
  return (
    <RowPanel>
      <NavigationRow
        leading={<Glyph name={MODE_ICONS.mock} size="lg" />}
        title={MODE_NAMES.mock}
        detail={isResumable ? PRACTICE_TEXT.resumeTimed : PRACTICE_TEXT.mockDetail}
        onPress={enterMode}
      />
    </RowPanel>
  );
}

export function ModeGrid(): ReactElement {
  const columnCount = useColumnCount(SIZE.tileMinWidth, 2);
  const speedBest = useAppStore(({ progress }) => progress.bestScores.speed);
  const weakCount = useAppStore(({ progress }) => listWeakRhythms(progress.rhythmStats).length);
  const missCount = useAppStore(({ progress }) => progress.openMissCount);
  return (
    <>
      <ColumnGrid columnCount={columnCount} gap={SPACE.md}>
        <DailyTile />
        <ResumableTile
          mode="speed"
          detail={
            speedBest > 0 ? PRACTICE_TEXT.formatSpeedBest(speedBest) : PRACTICE_TEXT.speedDetail
          }
        />
        <ResumableTile mode="rate" detail={PRACTICE_TEXT.rateDetail} />
        <ResumableTile mode="abg" detail={PRACTICE_TEXT.abgDetail} />
      </ColumnGrid>
      <MockExamRow />
      <ColumnGrid columnCount={columnCount} gap={SPACE.md}>
        <ResumableTile
          mode="weak"
          isDisabled={weakCount === 0}
          detail={
            weakCount > 0 ? PRACTICE_TEXT.formatWeakCount(weakCount) : PRACTICE_TEXT.weakDisabled
          }
        />
        <ResumableTile
          mode="review"
          isDisabled={missCount === 0}
          detail={
            missCount > 0 ? PRACTICE_TEXT.formatMissCount(missCount) : PRACTICE_TEXT.missesDisabled
          }
          onPress={() => router.navigate('/misses')}
        />
      </ColumnGrid>
    </>
  );
}
