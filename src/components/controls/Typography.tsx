import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorRole } from '@/design/colors';
import { useColors } from '@/design/colorScheme';
import { MAX_FONT_SCALES, TEXT_STYLES, type TextVariant } from '@/design/typography';

export interface TypographyProps extends TextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorRole;
  readonly headingLevel?: 1 | 2 | 3;
}

export function Typography({
  variant = 'body',
  color = 'text',
  headingLevel,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...textProps}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
    />
  );
}
