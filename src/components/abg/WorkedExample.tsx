import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createAbgSteps } from '@/abg/abgSteps';
import { generateCase } from '@/abg/generateCase';
import { RowPanel } from '@/components/controls/RowPanel';
import { Typography } from '@/components/controls/Typography';
import { ABG_TEXT } from '@/constants/abgText';
import { SPACE } from '@/design/metrics';
import { useGasUnit } from '@/state/useGasUnit';
import { getOptionLabel } from '@/steps/gatedStep';

import { CaseLayout } from './CaseLayout';
import { ExampleSection } from './ExampleSection';

export function WorkedExample(): ReactElement {
  return (
    <ExampleSection
      title={ABG_TEXT.method.workedExample}
      renderExample={(seed) => <WorkedCase seed={seed} />}
    />
  );
}

function WorkedCase({ seed }: { readonly seed: number }): ReactElement {
  const abgCase = generateCase(seed);
  const steps = createAbgSteps(abgCase, useGasUnit());
  return (
    <CaseLayout question={{ kind: 'abg', abgCase }}>
      <RowPanel>
        {steps.map((step, index) => (
          <View key={step.id} accessible style={styles.step}>
            <Typography variant="overline" color="muted">
              {ABG_TEXT.method.formatStepNumber(index + 1)}
            </Typography>
            <Typography variant="bodyStrong">{getOptionLabel(step, step.correctId)}</Typography>
            <Typography color="muted">{step.reason}</Typography>
          </View>
        ))}
      </RowPanel>
    </CaseLayout>
  );
}

const styles = StyleSheet.create({
  step: { paddingVertical: SPACE.md },
});
