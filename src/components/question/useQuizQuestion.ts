import { markAnsweredStrip } from '@/components/explanation/markAnsweredStrip';
import type { FindingKind } from '@/ecg/findings/findingKinds';
import { markStrip } from '@/ecg/findings/markStrip';
import { createReadingSteps } from '@/ecg/findings/readingSteps';
import type { Strip } from '@/ecg/strip';
import type { StripMarkup } from '@/ecg/stripMark';
import { partitionSteps } from '@/quiz/gatedSteps';
import { isNaming } from '@/quiz/question';
import type { Session } from '@/quiz/session';
import { useIntervalUnit } from '@/state/useIntervalUnit';
import type { GatedStep } from '@/steps/gatedStep';

import { getDisplayedIndex } from './getDisplayedIndex';
import { useQuestionStrip } from './useQuestionStrip';

interface QuizQuestion {
  readonly strip: Strip;
  /** Empty unless the session is step by step. */
  readonly steps: readonly GatedStep<FindingKind>[];
  readonly markup: StripMarkup | undefined;
}

/** Marks selectedKind once the strip is named, and before that the step answered last. */
export function useQuizQuestion(
  session: Session,
  selectedKind: FindingKind | undefined,
): QuizQuestion {
  const { config, stepChoices, attempts } = session;
  const unit = useIntervalUnit();
  const strip = useQuestionStrip(session);
  const steps = config.isStepByStep ? createReadingSteps(strip, unit, config.answerPool) : [];
  const attempt = attempts[getDisplayedIndex(session)];
  const lastStepKind = partitionSteps(steps, stepChoices).answered.at(-1)?.step.id;
  const markup =
    attempt && isNaming(attempt)
      ? markAnsweredStrip(strip, attempt.chosen, unit, selectedKind)
      : lastStepKind && markStrip(strip, unit, lastStepKind);
  return { strip, steps, markup };
}
