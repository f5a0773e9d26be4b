import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionButton } from '@/components/controls/OptionButton';
import { Typography } from '@/components/controls/Typography';
import { SPACE } from '@/design/metrics';
import type { GatedStep } from '@/steps/gatedStep';

import { TwoAxisOptions } from './TwoAxisOptions';

interface CurrentStepProps {
  readonly step: GatedStep;
  readonly overline: string;
  readonly onChoose: (stepId: string, optionId: string) => void;
}

export function CurrentStep({ step, overline, onChoose }: CurrentStepProps): ReactElement {
  return (
    <View style={styles.step}>
      <View>
        <Typography variant="overline" color="muted">
          {overline}
        </Typography>
        <Typography variant="title" headingLevel={2}>
          {step.prompt}
        </Typography>
      </View>
      {step.axes ? (
        <TwoAxisOptions
          axes={step.axes}
          options={step.options}
          onChoose={(optionId) => onChoose(step.id, optionId)}
        />
      ) : (
        step.options.map(({ id, label }) => (
          <OptionButton key={id} label={label} onPress={() => onChoose(step.id, id)} />
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: SPACE.sm, paddingTop: SPACE.sm },
});
