import { useContext, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FocusTarget } from '@/components/controls/FocusTarget';
import { Glyph } from '@/components/controls/Glyph';
import { RowPanel } from '@/components/controls/RowPanel';
import { Typography } from '@/components/controls/Typography';
import { VerdictGlyph } from '@/components/controls/VerdictGlyph';
import { ScrollToTopContext } from '@/components/shell/PageScrollView';
import { STEP_TEXT } from '@/constants/stepText';
import { SPACE } from '@/design/metrics';
import { partitionSteps, type AnsweredStep } from '@/quiz/gatedSteps';
import { getOptionLabel, type GatedStep, type StepChoices } from '@/steps/gatedStep';

import { AnsweredStepRow } from './AnsweredStepRow';
import { CurrentStep } from './CurrentStep';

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
  const { answered, current, locked } = partitionSteps(steps, choices);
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
        <RowPanel>
          {answered.map((answer) => (
            <KeyRow key={answer.step.id} {...answer} />
          ))}
          {current && (
            <StepRow title={current.title} status={STEP_TEXT.now}>
              <Typography variant="label">{STEP_TEXT.now}</Typography>
            </StepRow>
          )}
          {locked.map(({ id, title }) => (
            <StepRow key={id} title={title} status={STEP_TEXT.locked}>
              <Glyph name="lock-closed-outline" color="muted" />
            </StepRow>
          ))}
        </RowPanel>
      </View>
    </View>
  );
}

/** Shows the right answer, which the later steps build on, whatever was chosen. */
function KeyRow({ step, isCorrect }: AnsweredStep): ReactElement {
  const label = getOptionLabel(step, step.correctId);
  return (
    <StepRow title={step.title} status={STEP_TEXT.formatKeyStatus(label, isCorrect)}>
      <Typography variant="caption" style={styles.key}>
        {isCorrect ? label : STEP_TEXT.formatCorrection(label)}
      </Typography>
      <VerdictGlyph isCorrect={isCorrect} />
    </StepRow>
  );
}

interface StepRowProps extends PropsWithChildren {
  readonly title: string;
  /** What `children` show, for screen readers. */
  readonly status: string;
}

function StepRow({ title, status, children }: StepRowProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${title}, ${status}`} style={styles.row}>
      <Typography variant="caption" color="muted" style={styles.title}>
        {title}
      </Typography>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.xs },
  table: { marginTop: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  key: { flexShrink: 1, textAlign: 'right' },
});
