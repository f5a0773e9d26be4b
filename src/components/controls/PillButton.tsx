import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '@/design/colors';
import { useColors } from '@/design/colorScheme';
import { CORNER, SIZE, SPACE } from '@/design/metrics';

import { Glyph, type GlyphName } from './Glyph';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

const TONES = {
  primary: { fill: 'crimson', outline: 'crimson', content: 'onFill' },
  inverse: { fill: 'text', outline: 'text', content: 'page' },
  outline: { fill: 'card', outline: 'border', content: 'text' },
  onHero: { fill: 'onFill', outline: 'onFill', content: 'crimson' },
  disabled: { fill: 'border', outline: 'border', content: 'muted' },
} as const satisfies Record<string, Record<'fill' | 'outline' | 'content', ColorRole>>;

interface PillButtonProps extends Omit<TouchableProps, 'children'> {
  readonly label: string;
  readonly tone?: Exclude<keyof typeof TONES, 'disabled'>;
  readonly icon?: GlyphName;
  /** A 34 pt pill inside a 44 pt target. */
  readonly isCompact?: boolean;
}

export function PillButton({
  label,
  tone = 'primary',
  icon,
  isCompact = false,
  style,
  ...touchableProps
}: PillButtonProps): ReactElement {
  const colors = useColors();
  const { fill, outline, content } = TONES[touchableProps.disabled ? 'disabled' : tone];
  return (
    <Touchable {...touchableProps} style={[styles.target, style]}>
      <View
        style={[
          styles.pill,
          isCompact && styles.compactPill,
          { backgroundColor: colors[fill], borderColor: colors[outline] },
        ]}
      >
        {icon && <Glyph name={icon} size={isCompact ? 'sm' : 'md'} color={content} />}
        <Typography variant={isCompact ? 'label' : 'button'} color={content} style={styles.label}>
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: CORNER.pill, maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.pill,
    borderWidth: SIZE.border,
  },
  compactPill: { minHeight: SIZE.chip, paddingHorizontal: SPACE.md, gap: SPACE.xs },
  label: { flexShrink: 1, textAlign: 'center' },
});
