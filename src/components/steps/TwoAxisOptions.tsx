import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ColumnGrid } from '@/components/controls/ColumnGrid';
import { OptionButton } from '@/components/controls/OptionButton';
import { Typography } from '@/components/controls/Typography';
import { useColumnCount } from '@/components/shell/contentLayout';
import { OPACITY, SIZE, SPACE } from '@/design/metrics';
import type { GatedStep } from '@/steps/gatedStep';

interface TwoAxisOptionsProps {
  readonly axes: NonNullable<GatedStep['axes']>;
  readonly options: GatedStep['options'];
  readonly onChoose: (optionId: string) => void;
}

/** The first axis is a selection that can be changed. A tap on the second submits the pairing. */
export function TwoAxisOptions({ axes, options, onChoose }: TwoAxisOptionsProps): ReactElement {
  const [firstAxis, secondAxis] = axes;
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const firstColumnCount = useColumnCount(SIZE.tileMinWidth, 2);
  const secondColumnCount = useColumnCount(SIZE.answerMinWidth, secondAxis.labels.length);

  function submitPairing(secondIndex: number): void {
    if (selectedIndex === null) return;
    const option = options[selectedIndex * secondAxis.labels.length + secondIndex];
    if (option) onChoose(option.id);
  }

  return (
    <>
      <Typography variant="label" color="muted">
        {firstAxis.title}
      </Typography>
      <ColumnGrid
        role="radiogroup"
        aria-label={firstAxis.title}
        columnCount={firstColumnCount}
        gap={SPACE.sm}
      >
        {firstAxis.labels.map((label, index) => (
          <OptionButton
            key={label}
            isCompact
            role="radio"
            label={label}
            isSelected={index === selectedIndex}
            onPress={() => setSelectedIndex(index)}
          />
        ))}
      </ColumnGrid>
      <Typography variant="label" color="muted">
        {secondAxis.title}
      </Typography>
      <ColumnGrid
        role="group"
        aria-label={secondAxis.title}
        columnCount={secondColumnCount}
        gap={SPACE.sm}
        style={selectedIndex === null && styles.disabled}
      >
        {secondAxis.labels.map((label, index) => (
          <OptionButton
            key={label}
            isCompact
            label={label}
            disabled={selectedIndex === null}
            onPress={() => submitPairing(index)}
          />
        ))}
      </ColumnGrid>
    </>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: OPACITY.disabled },
});
