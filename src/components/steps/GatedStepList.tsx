import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { STEP_TEXT } from '@/constants/stepText';
import { SPACE } from '@/design/metrics';
import { partitionSteps } from '@/quiz/gatedSteps';
import { getOptionLabel } from '@/steps/gatedStep';

import { StepPrompt, type StepPromptProps } from './StepPrompt';
import { StepTable } from './StepTable';

/** The current step, above a table of every step. */
export function GatedStepList(props: StepPromptProps): ReactElement {
  const { steps, choices } = props;
  const { answered } = partitionSteps(steps, choices);
  return (
    <View style={styles.list}>
      <StepPrompt {...props} />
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
