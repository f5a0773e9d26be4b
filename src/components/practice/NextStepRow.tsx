import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { StepUpRow } from '@/components/choice/StepUpRow';
import { SuggestionRow } from '@/components/controls/SuggestionRow';
import { describeStageStep } from '@/components/learn/describeStageStep';
import { useOpenStageStep } from '@/components/learn/useOpenStageStep';
import { useFocusedAppState } from '@/components/progress/useFocusedAppState';
import { useOpenMode, type NavigationMethod } from '@/components/shell/useStartSession';
import { DUE_REVIEW_TEXT } from '@/constants/dueReviewText';
import { MODE_ICONS, MODE_NAMES } from '@/constants/modeText';
import { PRACTICE_TEXT } from '@/constants/practiceText';
import { getNextStep, type NextStep } from '@/progress/nextStep';
import { estimateStepMs } from '@/progress/stepDuration';
import { countDaysUntilReview, planReview } from '@/progress/todaysReview';
import type { AppStoreState } from '@/state/appStoreState';
import { selectConflictingSession } from '@/state/selectors';

interface RowProps {
  readonly state: AppStoreState;
  readonly navigationMethod: NavigationMethod;
}

/** Resumes an unfinished review, or else starts today's. */
function ReviewRow({ state, navigationMethod }: RowProps): ReactElement {
  const openMode = useOpenMode(navigationMethod);
  const session = selectConflictingSession(state, 'dueReview');
  const heading = { icon: MODE_ICONS.dueReview, title: MODE_NAMES.dueReview };
  if (session) {
    const { id, attempts, pendingQuestions } = session;
    const totalCount = attempts.length + pendingQuestions.length;
    return (
      <SuggestionRow
        {...heading}
        detail={PRACTICE_TEXT.formatDoneCount(attempts.length, totalCount)}
        onPress={() => router[navigationMethod](`/session/${id}`)}
      />
    );
  }
  const durationMs = estimateStepMs({ kind: 'dueReview' }, state);
  return (
    <SuggestionRow
      {...heading}
      detail={DUE_REVIEW_TEXT.formatPlan(planReview(state), durationMs)}
      onPress={() => openMode('dueReview')}
    />
  );
}

interface ActivityRowProps extends RowProps {
  readonly step: Exclude<NextStep, { kind: 'dueReview' | 'stepUp' }>;
}

function getStepName(step: ActivityRowProps['step']): string {
  if (step.kind === 'mode') return MODE_NAMES[step.mode];
  return step.kind === 'mock' ? MODE_NAMES.mock : describeStageStep(step).title;
}

function ActivityRow({ step, state, navigationMethod }: ActivityRowProps): ReactElement {
  const openMode = useOpenMode(navigationMethod);
  const openStageStep = useOpenStageStep(navigationMethod);

  function openStep(): void {
    if (step.kind === 'mode') {
      openMode(step.mode);
    } else if (step.kind === 'mock') {
      state.updateSettings({ examId: step.examId });
      openMode('mock');
    } else {
      openStageStep(step);
    }
  }

  return (
    <SuggestionRow
      icon="trail-sign-outline"
      title={PRACTICE_TEXT.formatNextStep(getStepName(step))}
      detail={DUE_REVIEW_TEXT.formatStepDetail(
        estimateStepMs(step, state),
        countDaysUntilReview(state),
      )}
      onPress={openStep}
    />
  );
}

interface NextStepRowProps {
  readonly navigationMethod?: NavigationMethod;
}

export function NextStepRow({ navigationMethod = 'navigate' }: NextStepRowProps): ReactElement {
  const state = useFocusedAppState();
  const isReviewUnfinished = selectConflictingSession(state, 'dueReview') !== undefined;
  const step: NextStep = isReviewUnfinished ? { kind: 'dueReview' } : getNextStep(state);
  const rowProps = { state, navigationMethod };
  return (
    <>
      {step.kind === 'dueReview' && <ReviewRow {...rowProps} />}
      {step.kind !== 'dueReview' && step.kind !== 'stepUp' && (
        <ActivityRow {...rowProps} step={step} />
      )}
      <StepUpRow
        isOffered={step.kind === 'stepUp'}
        detail={DUE_REVIEW_TEXT.formatNothingDue(countDaysUntilReview(state))}
      />
    </>
  );
}
