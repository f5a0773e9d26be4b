import type { ReactElement } from 'react';

import { HeroFigures } from '@/components/controls/HeroFigures';
import { useStartSession } from '@/components/shell/useStartSession';
import { PROGRESS_TEXT } from '@/constants/progressText';
import type { LearnerRecord } from '@/progress/badges';
import {
  listConfusedPairs,
  type ConfusedPair,
  type ConfusionCounts,
} from '@/progress/confusedPairs';
import { sumRhythmStats } from '@/progress/rhythmStats';
import { getStudyStreak } from '@/progress/studyStreak';

import { ConfusedPairCard } from './ConfusedPairCard';
import { RhythmAccuracyPanel } from './RhythmAccuracyPanel';

interface ProgressOverviewProps {
  readonly record: LearnerRecord;
}

const MAX_PAIR_COUNT = 3;

export function ProgressOverview({ record }: ProgressOverviewProps): ReactElement {
  const startSession = useStartSession();
  const { progress, profile, today } = record;
  const { correctCount, attemptCount } = sumRhythmStats(progress.rhythmStats);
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
      {listPairsToDrill(progress.confusionCounts).map((pair) => (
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

/** After the first, a pair that was confused only once is not worth a card. */
function listPairsToDrill(counts: ConfusionCounts): ConfusedPair[] {
  return listConfusedPairs(counts)
    .slice(0, MAX_PAIR_COUNT)
    .filter(({ count }, index) => index === 0 || count > 1);
}
