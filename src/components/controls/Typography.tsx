import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorRole } from '@/design/colors';
import { useColors } from '@/design/colorScheme';
import { TEXT_STYLES, type TextVariant } from '@/design/typography';

export interface TypographyProps extends TextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorRole;
  readonly headingLevel?: 1 | 2 | 3;
}

// Large styles grow less than body text, as the system's own do, so that words stay whole.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.25,
  title: 1.5,
  figureHero: 1.25,
  figureLarge: 1.5,
  tab: 1.2,
};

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
