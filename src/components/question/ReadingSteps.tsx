import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FocusTarget } from '@/components/controls/FocusTarget';
import { RowPanel } from '@/components/controls/RowPanel';
import { Typography } from '@/components/controls/Typography';
import { FindingRow } from '@/components/learn/FindingRow';
import { ScrollToTopContext } from '@/components/shell/PageScrollView';
import { AnsweredStepRow } from '@/components/steps/AnsweredStepRow';
import { CurrentStep } from '@/components/steps/CurrentStep';
import { SESSION_TEXT } from '@/constants/sessionText';
import { STEP_TEXT } from '@/constants/stepText';
import { SPACE } from '@/design/metrics';
import type { FindingKind } from '@/ecg/findings/findingKinds';
import { partitionSteps } from '@/quiz/gatedSteps';
import { getOptionLabel, type GatedStep, type StepChoices } from '@/steps/gatedStep';

interface ReadingStepsProps {
  readonly steps: readonly GatedStep[];
  readonly choices: StepChoices;
  readonly onChoose: (stepId: string, optionId: string) => void;
}

/** Shows only the latest verdict, so that the strip and the current step fit on one screen. */
export function ReadingSteps({ steps, choices, onChoose }: ReadingStepsProps): ReactElement {
  const scrollToTop = useContext(ScrollToTopContext);
  const { answered, current } = partitionSteps(steps, choices);
  const latest = answered.at(-1);

  function chooseOption(stepId: string, optionId: string): void {
    onChoose(stepId, optionId);
    scrollToTop();
  }

  return (
    <View style={styles.steps}>
      {latest && (
        <FocusTarget focusKey={latest.step.id} key={latest.step.id}>
          <AnsweredStepRow {...latest} />
        </FocusTarget>
      )}
      {current ? (
        <CurrentStep
          key={current.id}
          step={current}
          overline={STEP_TEXT.formatPosition(answered.length + 1, steps.length)}
          onChoose={chooseOption}
        />
      ) : (
        <Typography variant="heading" headingLevel={2}>
          {SESSION_TEXT.nameAfterSteps}
        </Typography>
      )}
    </View>
  );
}

/** What each step showed. It goes under the answers, which it would otherwise push out of view. */
export function ReadingRecap({
  steps,
}: {
  readonly steps: readonly GatedStep<FindingKind>[];
}): ReactElement {
  return (
    <View style={styles.recap}>
      <RowPanel>
        {steps.map((step) => (
          <FindingRow key={step.id} kind={step.id} text={getOptionLabel(step, step.correctId)} />
        ))}
      </RowPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  recap: { marginTop: SPACE.md },
  steps: { gap: SPACE.sm },
});
