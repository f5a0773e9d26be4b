import { useContext, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/controls/Typography';
import { Verdict } from '@/components/controls/Verdict';
import { FindingsTable } from '@/components/learn/FindingsTable';
import { ScrollToTopContext } from '@/components/shell/PageScrollView';
import { formatStripVerdict, SESSION_TEXT } from '@/constants/sessionText';
import { SPACE } from '@/design/metrics';
import { explainStrip } from '@/ecg/findings/explainStrip';
import type { FindingKind } from '@/ecg/findings/findingKinds';
import { pickLookAlike } from '@/ecg/lookAlikes';
import { getRhythm } from '@/ecg/rhythmCatalog';
import type { RhythmId } from '@/ecg/rhythmIds';
import type { Strip } from '@/ecg/strip';
import { useAppStore } from '@/state/appStoreContext';
import { useIntervalUnit } from '@/state/useIntervalUnit';

import { LookAlikeLink } from './LookAlikeLink';
import { WhyNotChosen } from './WhyNotChosen';

interface StripExplanationProps {
  readonly strip: Strip;
  readonly chosenId: RhythmId | null;
  readonly selectedKind: FindingKind | undefined;
  readonly onSelectKind: (kind: FindingKind | undefined) => void;
}

export function StripExplanation({
  strip,
  chosenId,
  selectedKind,
  onSelectKind,
}: StripExplanationProps): ReactElement {
  const scrollToTop = useContext(ScrollToTopContext);
  const why = explainStrip(strip, useIntervalUnit());
  const offeredRhythmIds = useAppStore((state) => state.profile.offeredRhythmIds);
  const lookAlike = pickLookAlike(strip, offeredRhythmIds);
  const isCorrect = chosenId === strip.rhythmId;
  // The sections under the findings start off screen, so they render after the verdict.
  const isLowerPartDue = useDeferredValue(true, false);

  function showFinding(kind: FindingKind | undefined): void {
    onSelectKind(kind);
    scrollToTop();
  }

  return (
    <View style={styles.explanation}>
      <View style={styles.section}>
        <Verdict isCorrect={isCorrect} text={formatStripVerdict(strip.rhythmId, chosenId)} />
        <Typography variant="title" headingLevel={2}>
          {SESSION_TEXT.formatAnswer(getRhythm(strip.rhythmId).nameInSentence)}
        </Typography>
        <Typography>{why}</Typography>
      </View>
      <FindingsTable strip={strip} selectedKind={selectedKind} onSelectKind={showFinding} />
      {isLowerPartDue && !isCorrect && chosenId !== null && (
        <WhyNotChosen strip={strip} chosenId={chosenId} />
      )}
      {isLowerPartDue && <LookAlikeLink {...lookAlike} />}
    </View>
  );
}

const styles = StyleSheet.create({
  explanation: { gap: SPACE.md, paddingTop: SPACE.xs },
  section: { gap: SPACE.xs },
});
