import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useColors } from '@/design/colorScheme';
import { CORNER, SIZE, SPACE } from '@/design/metrics';

import { Glyph, type GlyphName } from './Glyph';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface ActionTileProps {
  readonly icon: GlyphName;
  readonly title: string;
  readonly detail: string;
  readonly isDone?: boolean;
  readonly isDisabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  readonly onPress: () => void;
}

export function ActionTile({
  icon,
  title,
  detail,
  isDone,
  isDisabled,
  style,
  onPress,
}: ActionTileProps): ReactElement {
  const colors = useColors();
  const color = isDisabled ? 'muted' : 'onFill';
  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.tile,
        isDisabled
          ? [styles.disabled, { borderColor: colors.muted }]
          : { backgroundColor: colors.tile },
        style,
      ]}
    >
      <View style={styles.icons}>
        <Glyph name={icon} size="lg" color={color} />
        {isDone && <Glyph name="checkmark-circle" size="lg" color={color} />}
      </View>
      <Typography variant="bodyStrong" color={color}>
        {title}
      </Typography>
      <Typography variant="caption" color={isDisabled ? 'muted' : 'onFillMuted'}>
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
  disabled: { borderWidth: SIZE.border, borderStyle: 'dashed' },
  icons: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: SPACE.sm },
});
