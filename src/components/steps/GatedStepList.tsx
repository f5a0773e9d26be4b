import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FocusTarget } from '@/components/controls/FocusTarget';
import { ScrollToTopContext } from '@/components/shell/PageScrollView';
import { STEP_TEXT } from '@/constants/stepText';
import { SPACE } from '@/design/metrics';
import { partitionSteps } from '@/quiz/gatedSteps';
import { getOptionLabel, type GatedStep, type StepChoices } from '@/steps/gatedStep';

import { AnsweredStepRow } from './AnsweredStepRow';
import { CurrentStep } from './CurrentStep';
import { StepTable } from './StepTable';

interface GatedStepListProps {
  readonly steps: readonly GatedStep[];
  readonly choices: StepChoices;
  /** Shows a step's reason after a right answer too. */
  readonly hasEveryReason?: boolean;
  readonly onChoose: (stepId: string, optionId: string) => void;
}

/** Only the latest answer stands above the current step, which keeps its options on screen. */
export function GatedStepList(props: GatedStepListProps): ReactElement {
  const { steps, choices, hasEveryReason, onChoose } = props;
  const scrollToTop = useContext(ScrollToTopContext);
  const { answered, current } = partitionSteps(steps, choices);
  const latest = answered.at(-1);

  function chooseOption(stepId: string, optionId: string): void {
    onChoose(stepId, optionId);
    scrollToTop();
  }

  return (
    <View style={styles.list}>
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
      <View style={styles.table}>
        <StepTable
          results={answered.map(({ step, isCorrect }) => ({
            title: step.title,
            answer: getOptionLabel(step, step.correctId),
            isCorrect,
          }))}
          pendingTitles={steps.slice(answered.length).map(({ title }) => title)}
          pendingLabel={STEP_TEXT.now}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.xs },
  table: { marginTop: SPACE.md },
});
