import { useContext, type ReactElement } from 'react';

import { FocusTarget } from '@/components/controls/FocusTarget';
import { ScrollToTopContext } from '@/components/shell/PageScrollView';
import { STEP_TEXT } from '@/constants/stepText';
import { partitionSteps } from '@/quiz/gatedSteps';
import type { GatedStep, StepChoices } from '@/steps/gatedStep';

import { AnsweredStepRow } from './AnsweredStepRow';
import { CurrentStep } from './CurrentStep';

export interface StepPromptProps {
  readonly steps: readonly GatedStep[];
  readonly choices: StepChoices;
  /** Shows a step's reason after a right answer too. */
  readonly hasEveryReason?: boolean;
  readonly onChoose: (stepId: string, optionId: string) => void;
}

/** The current step under the latest verdict alone, which keeps the step's options on screen. */
export function StepPrompt(props: StepPromptProps): ReactElement {
  const { steps, choices, hasEveryReason, onChoose } = props;
  const scrollToTop = useContext(ScrollToTopContext);
  const { answered, current } = partitionSteps(steps, choices);
  const latest = answered.at(-1);

  function chooseOption(stepId: string, optionId: string): void {
    onChoose(stepId, optionId);
    scrollToTop();
  }

  return (
    <>
      {latest && (
        // A new verdict takes the focus that its removed button held, which also announces it.
        <FocusTarget key={latest.step.id} focusKey={latest.step.id}>
          <AnsweredStepRow {...latest} hasReason={hasEveryReason} />
        </FocusTarget>
      )}
      {current && (
        <CurrentStep
          key={current.id}
          step={current}
          overline={STEP_TEXT.formatPosition(answered.length + 1, steps.length)}
          onChoose={chooseOption}
        />
      )}
    </>
  );
}
