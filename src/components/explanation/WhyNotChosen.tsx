import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/controls/Typography';
import { EXAMPLE_DURATION_S } from '@/components/learn/useExampleStrip';
import { FullBleed } from '@/components/shell/FullBleed';
import { StripViewer } from '@/components/strip/StripViewer';
import { SESSION_TEXT } from '@/constants/sessionText';
import { SPACE } from '@/design/metrics';
import type { FindingKind } from '@/ecg/findings/findingKinds';
import { markStrip } from '@/ecg/findings/markStrip';
import { ruleOutRhythm } from '@/ecg/findings/ruleOutRhythm';
import { generateStrip } from '@/ecg/generateStrip';
import { getRhythm } from '@/ecg/rhythmCatalog';
import type { RhythmId } from '@/ecg/rhythmIds';
import { findFairStripKey } from '@/ecg/sampleStripKey';
import type { Strip } from '@/ecg/strip';
import { useIntervalUnit } from '@/state/useIntervalUnit';

interface ComparisonStripProps {
  readonly rhythmId: RhythmId;
  readonly seed: number;
  readonly kind: FindingKind;
}

function ComparisonStrip({ rhythmId, seed, kind }: ComparisonStripProps): ReactElement {
  const strip = useMemo(
    () =>
      generateStrip(
        findFairStripKey({ rhythmId, seed, durationS: EXAMPLE_DURATION_S, level: 'textbook' }),
      ),
    [rhythmId, seed],
  );
  const markup = markStrip(strip, useIntervalUnit(), kind);
  return (
    <FullBleed>
      <StripViewer strip={strip} markup={markup} />
    </FullBleed>
  );
}

interface WhyNotChosenProps {
  readonly strip: Strip;
  readonly chosenId: RhythmId;
}

/** What on `strip` rules the chosen rhythm out, above an example of it with that finding marked. */
export const WhyNotChosen = memo(function WhyNotChosen({
  strip,
  chosenId,
}: WhyNotChosenProps): ReactElement {
  const { kind, heading, reason } = ruleOutRhythm(strip, chosenId, useIntervalUnit());
  return (
    <View style={styles.section}>
      <Typography variant="overline" color="muted" headingLevel={3}>
        {SESSION_TEXT.whyNot}
      </Typography>
      <Typography variant="bodyStrong">{heading}</Typography>
      <Typography>{reason}</Typography>
      <Typography variant="caption" color="muted">
        {SESSION_TEXT.formatExampleCaption(getRhythm(chosenId).nameInSentence)}
      </Typography>
      <ComparisonStrip rhythmId={chosenId} seed={strip.seed} kind={kind} />
    </View>
  );
});

const styles = StyleSheet.create({
  section: { gap: SPACE.xs },
});
