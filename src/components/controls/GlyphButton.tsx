import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorRole } from '@/design/colors';
import { CORNER, OPACITY } from '@/design/metrics';

import { Glyph, type GlyphName } from './Glyph';
import { Touchable, type TouchableProps } from './Touchable';

interface GlyphButtonProps extends Omit<TouchableProps, 'children'> {
  readonly icon: GlyphName;
  /** The accessible name; it is not displayed. */
  readonly label: string;
  readonly color?: ColorRole;
}

export function GlyphButton({
  icon,
  label,
  color,
  style,
  ...touchableProps
}: GlyphButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, touchableProps.disabled && styles.disabled, style]}
    >
      <Glyph name={icon} size="lg" color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: CORNER.pill },
  disabled: { opacity: OPACITY.disabled },
});
