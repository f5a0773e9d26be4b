import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SuggestionRow } from '@/components/controls/SuggestionRow';
import { useFocusedAppState } from '@/components/progress/useFocusedAppState';
import { EXAM_PLAN_TEXT } from '@/constants/examPlanText';
import type { LearnerRecord } from '@/progress/badges';
import { getExamPlan } from '@/progress/examPlan';
import { listIntervalGaps, listRhythmGaps } from '@/progress/examReadiness';

function countGaps(record: LearnerRecord): number {
  return listRhythmGaps(record).length + listIntervalGaps(record).length;
}

export function ExamPlanRow(): ReactElement {
  const record = useFocusedAppState();
  const plan = getExamPlan(record);
  return (
    <SuggestionRow
      icon="school-outline"
      {...(plan ? EXAM_PLAN_TEXT.describeRow(plan, countGaps(record)) : EXAM_PLAN_TEXT.undatedRow)}
      onPress={() => router.navigate('/exam-plan')}
    />
  );
}
