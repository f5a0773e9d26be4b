import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useColors } from '@/design/colorScheme';
import { CORNER, SPACE } from '@/design/metrics';

import { Glyph, type GlyphName } from './Glyph';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ActionTileProps {
  readonly icon: GlyphName;
  readonly title: string;
  readonly detail: string;
  readonly style?: StyleProp<ViewStyle>;
  readonly onPress: () => void;
}

export function ActionTile({ icon, title, detail, style, onPress }: ActionTileProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable onPress={onPress} style={[styles.tile, { backgroundColor: colors.tile }, style]}>
      <View style={styles.icon}>
        <Glyph name={icon} size="lg" color="onFill" />
      </View>
      <Typography variant="bodyStrong" color="onFill">
        {title}
      </Typography>
      <Typography variant="caption" color="onFillMuted">
        {detail}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    justifyContent: 'flex-start',
    paddingVertical: SPACE.lg - SPACE.xxs,
    paddingHorizontal: SPACE.lg,
    borderRadius: CORNER.tile,
  },
  icon: { flexDirection: 'row', marginBottom: SPACE.sm },
});
