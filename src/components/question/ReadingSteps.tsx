import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowPanel } from '@/components/controls/RowPanel';
import { Typography } from '@/components/controls/Typography';
import { FindingRow } from '@/components/learn/FindingRow';
import { StepPrompt, type StepPromptProps } from '@/components/steps/StepPrompt';
import { SESSION_TEXT } from '@/constants/sessionText';
import { SPACE } from '@/design/metrics';
import type { FindingKind } from '@/ecg/findings/findingKinds';
import { areStepsComplete } from '@/quiz/gatedSteps';
import { getOptionLabel, type GatedStep } from '@/steps/gatedStep';

export function ReadingSteps(props: StepPromptProps): ReactElement {
  return (
    <View style={styles.steps}>
      <StepPrompt {...props} />
      {areStepsComplete(props.steps, props.choices) && (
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
