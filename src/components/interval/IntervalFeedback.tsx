import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/controls/Typography';
import { Verdict } from '@/components/controls/Verdict';
import { useIsTallWindow } from '@/components/shell/contentLayout';
import { INTERVAL_TEXT } from '@/constants/intervalText';
import { SPACE } from '@/design/metrics';
import { getBeat } from '@/ecg/intervals/beatIntervals';
import { explainMeasurement } from '@/ecg/intervals/explainMeasurement';
import { judgeInterval } from '@/ecg/intervals/judgeInterval';
import type { Strip } from '@/ecg/strip';
import type { IntervalAttempt } from '@/quiz/question';
import { useIntervalUnit } from '@/state/useIntervalUnit';

interface IntervalFeedbackProps {
  readonly strip: Strip;
  readonly attempt: IntervalAttempt;
}

export function IntervalFeedback({ strip, attempt }: IntervalFeedbackProps): ReactElement {
  const unit = useIntervalUnit();
  const proseVariant = useIsTallWindow() ? 'body' : 'caption';
  const beat = getBeat(strip, attempt.beatIndex);
  const judgment = judgeInterval(strip, beat, attempt.intervalId, unit);
  const explanation = explainMeasurement(strip, beat, attempt);
  return (
    <View style={styles.feedback}>
      <Verdict isCorrect={attempt.isCorrect} text={INTERVAL_TEXT.formatVerdict(attempt, unit)} />
      <Typography variant="title" headingLevel={2}>
        {INTERVAL_TEXT.formatAnswer(attempt, unit)}
      </Typography>
      {judgment?.working !== undefined && (
        <Typography variant="figure" color="measurement">
          {judgment.working}
        </Typography>
      )}
      {judgment && (
        <Typography variant="caption" color="muted">
          {judgment.reason}
        </Typography>
      )}
      {explanation !== '' && <Typography variant={proseVariant}>{explanation}</Typography>}
    </View>
  );
}

const styles = StyleSheet.create({
  feedback: { gap: SPACE.xs },
});
