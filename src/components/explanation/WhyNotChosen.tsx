import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/controls/Typography';
import { EXAMPLE_DURATION_S } from '@/components/learn/useExampleStrip';
import { usePinnedStripHeight } from '@/components/question/usePinnedStripHeight';
import { useIsTallWindow } from '@/components/shell/contentLayout';
import { FullBleed } from '@/components/shell/FullBleed';
import { ComparisonStrip } from '@/components/strip/ComparisonStrip';
import { SESSION_TEXT } from '@/constants/sessionText';
import { SPACE } from '@/design/metrics';
import { explainBroaderAnswer } from '@/ecg/broaderAnswers';
import { markStrip } from '@/ecg/findings/markStrip';
import { ruleOutRhythm } from '@/ecg/findings/ruleOutRhythm';
import { generateStrip } from '@/ecg/generateStrip';
import { getRhythm } from '@/ecg/rhythmCatalog';
import type { RhythmId } from '@/ecg/rhythmIds';
import { findUnambiguousStripKey } from '@/ecg/sampleStripKey';
import type { Strip } from '@/ecg/strip';
import { useIntervalUnit } from '@/state/useIntervalUnit';

interface WhyNotChosenProps {
  readonly strip: Strip;
  readonly chosenId: RhythmId;
}

/** An example of the chosen rhythm, marked with the finding that `strip` does not share. */
export function WhyNotChosen({ strip, chosenId }: WhyNotChosenProps): ReactElement {
  const unit = useIntervalUnit();
  // In a short window, a sentence above the example would push it out of view.
  const isHeadingFirst = useIsTallWindow();
  const { kind, heading, reason } = ruleOutRhythm(strip, chosenId, unit);
  const example = generateStrip(
    findUnambiguousStripKey({
      rhythmId: chosenId,
      seed: strip.seed,
      durationS: EXAMPLE_DURATION_S,
      level: 'textbook',
    }),
  );
  return (
    <View style={styles.section}>
      {isHeadingFirst && <Typography>{`${heading}:`}</Typography>}
      <FullBleed>
        <ComparisonStrip
          strip={example}
          markup={markStrip(example, unit, kind)}
          caption={SESSION_TEXT.formatExampleCaption(getRhythm(chosenId).name)}
          maxHeight={usePinnedStripHeight()}
        />
      </FullBleed>
      {!isHeadingFirst && <Typography>{`${heading}.`}</Typography>}
      <Typography variant="overline" color="muted" headingLevel={3} style={styles.heading}>
        {SESSION_TEXT.whyNot}
      </Typography>
      <Typography>
        {explainBroaderAnswer(strip, chosenId) ?? SESSION_TEXT.formatContrast(reason)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.xs },
  heading: { marginTop: SPACE.sm },
});
