import type { ReactElement } from 'react';

import type { LocalDate } from '@/calendar/localDate';
import { StepUpRow } from '@/components/choice/StepUpRow';
import { ChipGroup } from '@/components/controls/ChipGroup';
import { PillButton } from '@/components/controls/PillButton';
import { PointList } from '@/components/controls/PointList';
import { SectionTitle } from '@/components/controls/SectionTitle';
import { Typography } from '@/components/controls/Typography';
import { ExamDateRow } from '@/components/plan/ExamDateRow';
import { GapList } from '@/components/plan/GapList';
import { useFocusedAppState } from '@/components/progress/useFocusedAppState';
import { StackPage } from '@/components/shell/StackPage';
import { useStartSession } from '@/components/shell/useStartSession';
import { EXAM_PLAN_TEXT } from '@/constants/examPlanText';
import { EXAM_CONTENTS, EXAM_OPTIONS } from '@/constants/examStartText';
import { MODE_ICONS } from '@/constants/modeText';
import { padWithLookAlike } from '@/ecg/lookAlikes';
import type { LearnerRecord } from '@/progress/badges';
import { getChosenExamId, getExamPlan, type ExamPlan } from '@/progress/examPlan';
import { listIntervalGaps, listRhythmGaps } from '@/progress/examReadiness';
import { isBeginner } from '@/progress/nextStep';
import { EXAMS, type ExamId } from '@/quiz/exams';

interface PlanSummaryProps {
  readonly plan: ExamPlan;
  readonly record: LearnerRecord;
}

function PlanSummary({ plan, record }: PlanSummaryProps): ReactElement {
  const text = EXAM_PLAN_TEXT;
  const points = [
    isBeginner(record) && { icon: 'trail-sign-outline' as const, ...text.basicsFirst },
    { icon: 'book-outline', ...text.describeNewRhythms(plan) },
    listIntervalGaps(record).length > 0 && { icon: MODE_ICONS.interval, ...text.intervalDrills },
    plan.mockDates.length > 0 && { icon: MODE_ICONS.mock, ...text.describeMocks(plan.mockDates) },
  ] as const;
  return <PointList points={points.filter((point) => point !== false)} />;
}

export function ExamPlanScreen(): ReactElement {
  const state = useFocusedAppState();
  const startSession = useStartSession();
  const { profile, today, updateSettings } = state;
  const chosenId = getChosenExamId(state);
  const { level } = EXAMS[chosenId];
  const plan = getExamPlan(state);
  const gaps = listRhythmGaps(state);
  const text = EXAM_PLAN_TEXT;

  function saveExam(examId: ExamId, date: LocalDate | undefined): void {
    updateSettings({ examId, plannedExam: date ? { examId, date } : null });
  }

  function practiceGaps(): void {
    const questionPool = padWithLookAlike(gaps.map(({ rhythmId }) => rhythmId));
    startSession({ mode: 'rhythm', level, questionPool });
  }

  return (
    <StackPage
      overline={plan ? text.formatCountdown(plan.daysLeft) : text.noDate}
      title={text.title}
      footer={gaps.length > 0 && <PillButton label={text.practice} onPress={practiceGaps} />}
    >
      <ChipGroup
        label={text.examChoice}
        options={EXAM_OPTIONS}
        selectedValue={chosenId}
        onSelect={(examId) => saveExam(examId, plan?.date)}
      />
      <Typography color="muted">{EXAM_CONTENTS[chosenId]}</Typography>
      <ExamDateRow date={plan?.date} today={today} onChange={(date) => saveExam(chosenId, date)} />
      {plan && plan.daysLeft > 0 && <PlanSummary plan={plan} record={state} />}
      <SectionTitle>{text.notSolid}</SectionTitle>
      <StepUpRow
        isOffered={level === 'ward' && profile.stripLevel === 'textbook'}
        detail={text.wardGap}
      />
      <GapList record={state} />
      <Typography variant="caption" color="muted">
        {text.formatRule(profile.passPercent)}
      </Typography>
    </StackPage>
  );
}
