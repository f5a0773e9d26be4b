import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColumnGrid } from '@/components/controls/ColumnGrid';
import { OptionButton } from '@/components/controls/OptionButton';
import { Typography } from '@/components/controls/Typography';
import { useColumnCount, useTitleVariant } from '@/components/shell/contentLayout';
import { SIZE, SPACE } from '@/design/metrics';
import type { GatedStep } from '@/steps/gatedStep';

import { TwoAxisOptions } from './TwoAxisOptions';

interface CurrentStepProps {
  readonly step: GatedStep;
  readonly overline: string;
  readonly onChoose: (stepId: string, optionId: string) => void;
}

/** More options than this take two columns, to fit on a small phone. */
const MAX_STACKED_OPTION_COUNT = 3;

export function CurrentStep({ step, overline, onChoose }: CurrentStepProps): ReactElement {
  const maxColumnCount = step.options.length > MAX_STACKED_OPTION_COUNT ? 2 : 1;
  const columnCount = useColumnCount(SIZE.tileMinWidth, maxColumnCount);
  return (
    <View style={styles.step}>
      <View>
        <Typography variant="overline" color="muted">
          {overline}
        </Typography>
        <Typography variant={useTitleVariant()} headingLevel={2}>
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
        <ColumnGrid columnCount={columnCount} gap={SPACE.sm}>
          {step.options.map(({ id, label }) => (
            <OptionButton
              key={id}
              isCompact={columnCount > 1}
              label={label}
              onPress={() => onChoose(step.id, id)}
              style={styles.option}
            />
          ))}
        </ColumnGrid>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: SPACE.sm, paddingTop: SPACE.sm },
  option: { flexGrow: 1, paddingHorizontal: SPACE.sm },
});
