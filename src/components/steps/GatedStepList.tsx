import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FocusTarget } from '@/components/controls/FocusTarget';
import { Glyph } from '@/components/controls/Glyph';
import { Typography } from '@/components/controls/Typography';
import { STEP_TEXT } from '@/constants/stepText';
import { SPACE } from '@/design/metrics';
import { partitionSteps } from '@/quiz/gatedSteps';
import type { GatedStep, StepChoices } from '@/steps/gatedStep';

import { AnsweredStepRow } from './AnsweredStepRow';
import { CurrentStep } from './CurrentStep';

interface GatedStepListProps {
  readonly steps: readonly GatedStep[];
  readonly choices: StepChoices;
  readonly onChoose: (stepId: string, optionId: string) => void;
}

/** Only the latest answer shows its reason, which keeps the current step on screen. */
export function GatedStepList({ steps, choices, onChoose }: GatedStepListProps): ReactElement {
  const { answered, current, locked } = partitionSteps(steps, choices);
  const stepIndex = answered.length;
  return (
    <View style={styles.list}>
      {answered.map((answer, index) => (
        // A new verdict takes the focus that its removed button held, which also announces it.
        <FocusTarget key={answer.step.id} focusKey={answer.step.id}>
          <AnsweredStepRow {...answer} isReasonHidden={index < stepIndex - 1} />
        </FocusTarget>
      ))}
      {current && (
        <CurrentStep
          key={current.id}
          step={current}
          overline={STEP_TEXT.formatPosition(stepIndex + 1, steps.length)}
          onChoose={onChoose}
        />
      )}
      {locked.map(({ id, title }) => (
        <LockedStepRow key={id} title={title} />
      ))}
    </View>
  );
}

function LockedStepRow({ title }: Pick<GatedStep, 'title'>): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={STEP_TEXT.formatLockedLabel(title)}
      style={styles.row}
    >
      <Glyph name="lock-closed-outline" color="muted" />
      <Typography color="muted" style={styles.title}>
        {title}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  title: { flex: 1 },
});
