import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/controls/Glyph';
import { Touchable } from '@/components/controls/Touchable';
import { Typography } from '@/components/controls/Typography';
import { SmallTrace } from '@/components/strip/SmallTrace';
import { LEARN_TEXT } from '@/constants/learnText';
import { SPACE } from '@/design/metrics';
import { listLookAlikes } from '@/ecg/lookAlikes';
import { getRhythm } from '@/ecg/rhythmCatalog';
import type { RhythmDef } from '@/ecg/rhythmDef';
import { getThumbnailKey } from '@/ecg/thumbnailKey';
import { useAppStore } from '@/state/appStoreContext';

import { BulletList } from './BulletList';
import { CriteriaTable } from './CriteriaTable';

interface RhythmCardProps {
  readonly rhythm: RhythmDef;
}

interface CardProps extends RhythmCardProps {
  /** Keeps the criteria for when the card is expanded, so that a long list stays short. */
  readonly isBrief: boolean;
}

/** A rhythm for looking up in the middle of a question. It links to nothing. */
export function RhythmCard({ rhythm, isBrief }: CardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleLabel = isBrief ? LEARN_TEXT.sheet.details : LEARN_TEXT.sheet.pitfalls;
  const header = (
    <View style={styles.header}>
      <Typography variant="heading" headingLevel={3}>
        {rhythm.fullName}
      </Typography>
      <Typography color="muted">{rhythm.hallmark}</Typography>
      <SmallTrace stripKey={getThumbnailKey(rhythm.id)} />
    </View>
  );
  const footer = (
    <>
      <Touchable
        aria-label={`${toggleLabel}: ${rhythm.name}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Typography variant="label" style={styles.toggleLabel}>
          {toggleLabel}
        </Typography>
        <Glyph name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />
      </Touchable>
      {isExpanded && <PitfallDetails rhythm={rhythm} />}
    </>
  );
  return (
    <CriteriaTable
      criteria={rhythm.criteria}
      isCollapsed={isBrief && !isExpanded}
      header={header}
      footer={footer}
    />
  );
}

function PitfallDetails({ rhythm }: RhythmCardProps): ReactElement {
  const offeredRhythmIds = useAppStore((state) => state.profile.offeredRhythmIds);
  return (
    <View style={styles.details}>
      {listLookAlikes(rhythm.id, offeredRhythmIds).map(({ rhythmId, decidingFeature }) => (
        <View key={rhythmId}>
          <Typography variant="bodyStrong">
            {LEARN_TEXT.sheet.formatLookAlike(getRhythm(rhythmId).nameInSentence)}
          </Typography>
          <Typography>{decidingFeature}</Typography>
        </View>
      ))}
      <View>
        <Typography variant="bodyStrong">{LEARN_TEXT.rhythm.mistakes}</Typography>
        <BulletList items={rhythm.mistakes} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACE.lg, paddingBottom: SPACE.sm },
  toggle: { flexDirection: 'row', alignItems: 'center' },
  toggleLabel: { flex: 1 },
  details: { gap: SPACE.md, paddingBottom: SPACE.lg },
});
