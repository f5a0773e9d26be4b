import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/controls/Typography';
import { BADGE_TEXT } from '@/constants/badgeText';
import { PROGRESS_TEXT } from '@/constants/progressText';
import { useColors } from '@/design/colorScheme';
import { CORNER, SPACE } from '@/design/metrics';
import type { BadgeId } from '@/progress/badges';

import { BadgeMedal } from './BadgeMedal';

interface EarnedBadgesProps {
  readonly badgeIds: readonly BadgeId[];
}

export function EarnedBadges({ badgeIds }: EarnedBadgesProps): ReactElement | null {
  const colors = useColors();
  if (badgeIds.length === 0) return null;
  return (
    <View style={[styles.card, { backgroundColor: colors.tile }]}>
      <Typography variant="overline" color="onFillMuted" headingLevel={2}>
        {PROGRESS_TEXT.formatNewBadges(badgeIds.length)}
      </Typography>
      {badgeIds.map((badgeId) => (
        <View key={badgeId} accessible style={styles.row}>
          <BadgeMedal badgeId={badgeId} isEarned />
          <View style={styles.text}>
            <Typography variant="heading" color="onFill">
              {BADGE_TEXT[badgeId].name}
            </Typography>
            <Typography variant="caption" color="onFillMuted">
              {BADGE_TEXT[badgeId].requirement}
            </Typography>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, padding: SPACE.lg, borderRadius: CORNER.tile },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
});
