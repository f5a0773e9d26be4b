import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/controls/Panel';
import { Typography } from '@/components/controls/Typography';
import { Verdict } from '@/components/controls/Verdict';
import { RATE_TEXT } from '@/constants/rateText';
import { SPACE } from '@/design/metrics';
import { countLargeBoxes, countSixSeconds } from '@/ecg/findings/rateMethods';
import type { Strip } from '@/ecg/strip';
import type { RateAttempt, RateMethod } from '@/quiz/question';
import { getToleranceRange, isWithinTolerance } from '@/quiz/rateMarking';

interface Working {
  readonly equation: string;
  readonly resultBpm: number;
}

function getWorking(strip: Strip, method: RateMethod): Working {
  if (method === 'largeBoxes') {
    const { largeBoxCount, rateBpm } = countLargeBoxes(strip);
    return {
      equation: RATE_TEXT.formatLargeBoxWorking(largeBoxCount, rateBpm),
      resultBpm: rateBpm,
    };
  }
  const { peaksMs, rateBpm } = countSixSeconds(strip);
  return {
    equation: RATE_TEXT.formatSixSecondWorking(peaksMs.length, rateBpm),
    resultBpm: rateBpm,
  };
}

interface RateFeedbackProps {
  readonly strip: Strip;
  readonly attempt: RateAttempt;
}

export function RateFeedback({ strip, attempt }: RateFeedbackProps): ReactElement {
  const { isCorrect, enteredBpm, method } = attempt;
  const working = getWorking(strip, method);
  const range = getToleranceRange(strip.rateBpm);
  return (
    <View style={styles.feedback}>
      <Verdict isCorrect={isCorrect} text={RATE_TEXT.formatVerdict(isCorrect, enteredBpm)} />
      <Typography variant="title" headingLevel={2}>
        {RATE_TEXT.formatRate(strip.rateBpm)}
      </Typography>
      <Panel>
        <Typography variant="overline" color="muted">
          {RATE_TEXT.working}
        </Typography>
        {strip.beats.length === 0 && <Typography>{RATE_TEXT.noComplexes}</Typography>}
        <Typography variant="figure" color="measurement">
          {working.equation}
        </Typography>
        <Typography color="muted">{RATE_TEXT.formatTolerance(range)}</Typography>
        {!isWithinTolerance(strip, working.resultBpm) && (
          <Typography color="muted">{RATE_TEXT.formatExactCount(working.resultBpm)}</Typography>
        )}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  feedback: { gap: SPACE.sm, paddingTop: SPACE.xs },
});
