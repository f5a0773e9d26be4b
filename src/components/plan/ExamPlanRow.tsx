import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SuggestionRow } from '@/components/controls/SuggestionRow';
import { useFocusedAppState } from '@/components/progress/useFocusedAppState';
import { EXAM_PLAN_TEXT } from '@/constants/examPlanText';
import { getChosenExamId, getExamPlan } from '@/progress/examPlan';
import { listIntervalGaps, listRhythmGaps } from '@/progress/examReadiness';

export function ExamPlanRow(): ReactElement {
  const record = useFocusedAppState();
  return (
    <SuggestionRow
      icon="school-outline"
      title={EXAM_PLAN_TEXT.formatRowTitle(getExamPlan(record))}
      detail={EXAM_PLAN_TEXT.formatRowDetail(
        getChosenExamId(record.profile),
        listRhythmGaps(record).length + listIntervalGaps(record).length,
      )}
      onPress={() => router.navigate('/exam-plan')}
    />
  );
}
