import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowPanel } from '@/components/controls/RowPanel';
import { FindingRow } from '@/components/learn/FindingRow';
import { StepPrompt, type StepPromptProps } from '@/components/steps/StepPrompt';
import { SPACE } from '@/design/metrics';
import type { FindingKind } from '@/ecg/findings/findingKinds';
import { getOptionLabel, type GatedStep } from '@/steps/gatedStep';

export function ReadingSteps(props: StepPromptProps): ReactElement {
  return (
    <View style={styles.steps}>
      <StepPrompt {...props} />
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
