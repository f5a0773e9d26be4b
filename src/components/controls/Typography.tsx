import { createContext, useContext, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorRole } from '@/design/colors';
import { useColors } from '@/design/colorScheme';
import {
  BAR_MAX_FONT_SCALE,
  MAX_FONT_SCALES,
  TEXT_STYLES,
  type TextVariant,
} from '@/design/typography';

interface TypographyProps extends Omit<TextProps, 'onPress'> {
  readonly variant?: TextVariant;
  readonly color?: ColorRole;
  readonly headingLevel?: 1 | 2 | 3;
}

const UNIT_SPACE_PATTERN = /(\d) (ms|mm|mV|bpm|mmHg|kPa|mEq|mmol|s)\b/g;

/** True in a bar that does not scroll, whose text grows less so that the content keeps its room. */
export const BarContext = createContext(false);

/** Text in a style of the type scale. A number stays on its unit's line. */
export function Typography({
  variant = 'body',
  color = 'text',
  headingLevel,
  style,
  children,
  ...textProps
}: TypographyProps): ReactElement {
  const colors = useColors();
  const isInBar = useContext(BarContext);
  return (
    <Text
      maxFontSizeMultiplier={isInBar ? BAR_MAX_FONT_SCALE : MAX_FONT_SCALES[variant]}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...textProps}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
    >
      {typeof children === 'string' ? children.replace(UNIT_SPACE_PATTERN, '$1\u00a0$2') : children}
    </Text>
  );
}
