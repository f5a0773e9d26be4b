import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/controls/Typography';
import { VerdictGlyph } from '@/components/controls/VerdictGlyph';
import { SESSION_TEXT } from '@/constants/sessionText';
import { STEP_TEXT } from '@/constants/stepText';
import { SPACE } from '@/design/metrics';
import type { AnsweredStep } from '@/quiz/gatedSteps';
import { getOptionLabel } from '@/steps/gatedStep';

interface AnsweredStepRowProps extends AnsweredStep {
  /** Defaults to true for a wrong choice. */
  readonly hasReason?: boolean;
}

/** The learner's choice and its verdict. A wrong choice adds the right answer. */
export function AnsweredStepRow({
  step,
  chosenId,
  isCorrect,
  hasReason = !isCorrect,
}: AnsweredStepRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <VerdictGlyph isCorrect={isCorrect} />
      <View style={styles.body}>
        <View style={styles.summary}>
          <View style={styles.choice}>
            <Typography variant="bodyStrong">{step.title}</Typography>
            <Typography variant="caption" color="muted">
              {getOptionLabel(step, chosenId)}
            </Typography>
          </View>
          <Typography variant="bodyStrong" color={isCorrect ? 'correct' : 'incorrect'}>
            {isCorrect ? SESSION_TEXT.correct : SESSION_TEXT.incorrect}
          </Typography>
        </View>
        {!isCorrect && (
          <Typography variant="label">
            {STEP_TEXT.formatCorrection(getOptionLabel(step, step.correctId))}
          </Typography>
        )}
        {hasReason && <Typography variant="caption">{step.reason}</Typography>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm },
  body: { flex: 1, gap: SPACE.xxs },
  summary: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  choice: {
    // At large text sizes the verdict no longer fits beside this, and wraps below it.
    flexBasis: '65%',
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACE.sm,
  },
});
