import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Glyph } from '@/components/controls/Glyph';
import { Touchable } from '@/components/controls/Touchable';
import { Typography } from '@/components/controls/Typography';
import { MODE_ICONS, MODE_NAMES } from '@/constants/modeText';
import { useColors } from '@/design/colorScheme';
import { CORNER, SIZE, SPACE } from '@/design/metrics';
import type { ModeId } from '@/quiz/modes';

const CONTENT_SIZES = {
  regular: { icon: 'md', name: 'tile', detail: 'caption' },
  large: { icon: 'xl', name: 'heading', detail: 'body' },
} as const;

interface ModeTileProps {
  readonly mode: ModeId;
  readonly detail: string;
  readonly isDone?: boolean;
  readonly isDisabled?: boolean;
  readonly onPress: () => void;
}

export function ModeTile({
  mode,
  detail,
  isDone,
  isDisabled,
  onPress,
}: ModeTileProps): ReactElement {
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const isLarge = width > SIZE.wideWindowWidth && height > SIZE.largeTileWindowHeight;
  const sizes = CONTENT_SIZES[isLarge ? 'large' : 'regular'];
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
      ]}
    >
      <Glyph
        name={isDone ? 'checkmark-circle' : MODE_ICONS[mode]}
        size={sizes.icon}
        color={color}
      />
      <Typography variant={sizes.name} color={color} style={styles.text}>
        {MODE_NAMES[mode]}
      </Typography>
      <Typography
        variant={sizes.detail}
        color={isDisabled ? 'muted' : 'onFillMuted'}
        style={styles.text}
      >
        {detail}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACE.xxs,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.tile,
  },
  disabled: { borderWidth: SIZE.border, borderStyle: 'dashed' },
  text: { textAlign: 'center' },
});
