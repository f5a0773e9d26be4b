import type { ReactElement } from 'react';

import { HeroFigures } from '@/components/controls/HeroFigures';
import { PROGRESS_TEXT } from '@/constants/progressText';
import type { LearnerRecord } from '@/progress/badges';
import { listConfusedPairs } from '@/progress/confusedPairs';
import { sumRhythmStats } from '@/progress/rhythmStats';
import { getStudyStreak } from '@/progress/studyStreak';

import { ConfusedPairList } from './ConfusedPairList';
import { RhythmAccuracyPanel } from './RhythmAccuracyPanel';

interface ProgressOverviewProps {
  readonly record: LearnerRecord;
}

export function ProgressOverview({ record }: ProgressOverviewProps): ReactElement {
  const { progress, profile, today } = record;
  const { correctCount, attemptCount } = sumRhythmStats(progress.rhythmStats);
  const figures = [
    {
      label: PROGRESS_TEXT.accuracy,
      value: PROGRESS_TEXT.formatAccuracy({ correctCount, attemptCount }),
    },
    { label: PROGRESS_TEXT.bestStreak, value: String(progress.bestStreak) },
    { label: PROGRESS_TEXT.studyStreak, value: String(getStudyStreak(profile, today)) },
  ];
  return (
    <>
      <HeroFigures figures={figures} />
      <ConfusedPairList pairs={listConfusedPairs(progress.confusionCounts)} />
      <RhythmAccuracyPanel stats={progress.rhythmStats} />
    </>
  );
}
