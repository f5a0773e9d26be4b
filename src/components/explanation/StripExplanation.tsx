import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeferredContent } from '@/components/controls/DeferredContent';
import { Glyph } from '@/components/controls/Glyph';
import { NavigationRow } from '@/components/controls/NavigationRow';
import { RowPanel } from '@/components/controls/RowPanel';
import { Typography } from '@/components/controls/Typography';
import { Verdict } from '@/components/controls/Verdict';
import { FindingsTable } from '@/components/learn/FindingsTable';
import { useTitleVariant } from '@/components/shell/contentLayout';
import { HEART_TEXT } from '@/constants/heartText';
import { formatStripVerdict, SESSION_TEXT } from '@/constants/sessionText';
import { SPACE } from '@/design/metrics';
import { isBroaderAnswer } from '@/ecg/broaderAnswers';
import { explainStrip } from '@/ecg/findings/explainStrip';
import type { FindingKind } from '@/ecg/findings/findingKinds';
import { pickLookAlike } from '@/ecg/lookAlikes';
import { getRhythm } from '@/ecg/rhythmCatalog';
import type { LookAlike } from '@/ecg/rhythmDef';
import type { RhythmId } from '@/ecg/rhythmIds';
import type { Strip, StripKey } from '@/ecg/strip';
import { useAppStore } from '@/state/appStoreContext';
import { useIntervalUnit } from '@/state/useIntervalUnit';

import { WhyNotChosen } from './WhyNotChosen';

function HeartLink({ stripKey }: { readonly stripKey: StripKey }): ReactElement {
  const { rhythmId, seed, durationS, level } = stripKey;
  const params = { rhythmId, seed, durationS, level };
  return (
    <RowPanel>
      <NavigationRow
        title={HEART_TEXT.link}
        detail={HEART_TEXT.linkDetail}
        leading={<Glyph name="heart-outline" size="lg" color="accent" />}
        onPress={() => router.navigate({ pathname: '/heart/[rhythmId]', params })}
      />
    </RowPanel>
  );
}

function LookAlikeLink({ rhythmId, decidingFeature }: LookAlike): ReactElement {
  return (
    <View style={styles.section}>
      <Typography variant="overline" color="muted" headingLevel={3}>
        {SESSION_TEXT.lookAlike}
      </Typography>
      <RowPanel>
        <NavigationRow
          title={getRhythm(rhythmId).name}
          detail={decidingFeature}
          onPress={() => router.navigate(`/rhythm/${rhythmId}`)}
        />
      </RowPanel>
    </View>
  );
}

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
  const why = explainStrip(strip, useIntervalUnit());
  const offeredRhythmIds = useAppStore((state) => state.profile.offeredRhythmIds);
  const lookAlike = pickLookAlike(strip, offeredRhythmIds);
  const isCorrect = chosenId === strip.rhythmId;
  const isMisnamed = !isCorrect && chosenId !== null;
  const { nameInSentence, fullName } = getRhythm(strip.rhythmId);
  return (
    <View style={styles.explanation}>
      <View style={styles.section}>
        <Verdict
          isCorrect={isCorrect}
          isClose={isBroaderAnswer(strip, chosenId)}
          text={formatStripVerdict(strip, chosenId)}
        />
        <Typography variant={useTitleVariant()} headingLevel={2}>
          {SESSION_TEXT.formatAnswer(nameInSentence)}
        </Typography>
        {isMisnamed && <WhyNotChosen strip={strip} chosenId={chosenId} />}
        {isMisnamed && (
          <Typography variant="overline" color="muted" headingLevel={3} style={styles.heading}>
            {fullName}
          </Typography>
        )}
        <Typography>{why}</Typography>
      </View>
      <DeferredContent>
        <FindingsTable strip={strip} selectedKind={selectedKind} onSelectKind={onSelectKind} />
        <HeartLink stripKey={strip} />
        <LookAlikeLink {...lookAlike} />
      </DeferredContent>
    </View>
  );
}

const styles = StyleSheet.create({
  explanation: { gap: SPACE.md, paddingTop: SPACE.xs },
  section: { gap: SPACE.xs },
  heading: { marginTop: SPACE.sm },
});
