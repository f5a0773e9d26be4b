import type { ReactElement } from 'react';

import { HeroFigures } from '@/components/controls/HeroFigures';
import { useStartSession } from '@/components/shell/useStartSession';
import { PROGRESS_TEXT } from '@/constants/progressText';
import type { LearnerRecord } from '@/progress/badges';
import { listConfusedPairs } from '@/progress/confusedPairs';
import { sumRhythmStats } from '@/progress/rhythmStats';
import { getStudyStreak } from '@/progress/studyStreak';

import { ConfusedPairCard } from './ConfusedPairCard';
import { RhythmAccuracyPanel } from './RhythmAccuracyPanel';

interface ProgressOverviewProps {
  readonly record: LearnerRecord;
}

const MAX_PAIR_COUNT = 2;

export function ProgressOverview({ record }: ProgressOverviewProps): ReactElement {
  const startSession = useStartSession();
  const { progress, profile, today } = record;
  const { correctCount, attemptCount } = sumRhythmStats(progress.rhythmStats);
  const pairs = listConfusedPairs(progress.confusionCounts).slice(0, MAX_PAIR_COUNT);
  const figures = [
    {
      label: PROGRESS_TEXT.accuracy,
      value: PROGRESS_TEXT.formatAccuracy(correctCount, attemptCount),
    },
    { label: PROGRESS_TEXT.bestStreak, value: String(progress.bestStreak) },
    { label: PROGRESS_TEXT.studyStreak, value: String(getStudyStreak(profile.studyDays, today)) },
  ];
  return (
    <>
      <HeroFigures figures={figures} />
      {pairs.map((pair) => (
        <ConfusedPairCard
          key={pair.rhythmIds.join()}
          pair={pair}
          onDrill={(rhythmPool) => startSession({ mode: 'rhythm', rhythmPool })}
        />
      ))}
      <RhythmAccuracyPanel stats={progress.rhythmStats} />
    </>
  );
}
