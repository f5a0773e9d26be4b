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
  readonly onChoose: (optionIndex: number) => void;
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
        <TwoAxisOptions axes={step.axes} onChoose={onChoose} />
      ) : (
        step.options.map((option, optionIndex) => (
          <OptionButton key={option} label={option} onPress={() => onChoose(optionIndex)} />
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: SPACE.sm, paddingTop: SPACE.sm },
});
