import type { ReactElement } from 'react';

import { HeroFigures } from '@/components/controls/HeroFigures';
import { ExamPlanRow } from '@/components/plan/ExamPlanRow';
import { PROGRESS_TEXT } from '@/constants/progressText';
import type { LearnerRecord } from '@/progress/badges';
import { listConfusedPairs } from '@/progress/confusedPairs';
import { sumRhythmStats } from '@/progress/rhythmStats';
import { getStudyStreak } from '@/progress/studyStreak';

import { ConfusedPairList } from './ConfusedPairList';
import { NoAttemptsPanel } from './NoAttemptsPanel';
import { RhythmAccuracyPanel } from './RhythmAccuracyPanel';
import { TrendPanel } from './TrendPanel';

interface RhythmsPartProps {
  readonly record: LearnerRecord;
}

export function RhythmsPart({ record }: RhythmsPartProps): ReactElement {
  const { progress, profile, today } = record;
  const score = sumRhythmStats(progress.rhythmStats);
  const studyStreak = getStudyStreak(profile, today);
  const figures = [
    { label: PROGRESS_TEXT.accuracy, value: PROGRESS_TEXT.formatAccuracy(score) },
    { label: PROGRESS_TEXT.bestStreak, value: String(progress.bestStreak) },
    { label: PROGRESS_TEXT.studyStreak, value: String(studyStreak) },
  ];
  if (score.attemptCount === 0) {
    return (
      <>
        {studyStreak > 0 && <HeroFigures figures={figures} />}
        <NoAttemptsPanel {...PROGRESS_TEXT.noRhythms} />
        <ExamPlanRow />
      </>
    );
  }
  return (
    <>
      <HeroFigures figures={figures} />
      <TrendPanel record={record} />
      <ExamPlanRow />
      <RhythmAccuracyPanel record={record} />
      <ConfusedPairList pairs={listConfusedPairs(progress.confusions, progress.rhythmStats)} />
    </>
  );
}
