import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/controls/Glyph';
import { BADGE_TEXT } from '@/constants/badgeText';
import { useColors } from '@/design/colorScheme';
import { CORNER, SIZE } from '@/design/metrics';
import type { BadgeId } from '@/progress/badges';

interface BadgeMedalProps {
  readonly badgeId: BadgeId;
  readonly isEarned: boolean;
}

export function BadgeMedal({ badgeId, isEarned }: BadgeMedalProps): ReactElement {
  const colors = useColors();
  const { icon } = BADGE_TEXT[badgeId];
  return (
    <View style={[styles.medal, { backgroundColor: isEarned ? colors.onFill : colors.border }]}>
      {isEarned ? (
        <Glyph name={icon} color="crimson" />
      ) : (
        <Glyph name={`${icon}-outline`} color="muted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  medal: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE.medal,
    height: SIZE.medal,
    borderRadius: CORNER.pill,
  },
});
