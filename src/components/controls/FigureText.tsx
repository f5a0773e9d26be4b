import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { FONT_FAMILY } from '@/design/typography';

import { Typography, type TypographyProps } from './Typography';

interface FigureTextProps extends TypographyProps {
  readonly children: string;
}

// The capture group makes split() return the figures at the odd indexes.
const FIGURE_PATTERN = /(\d+(?:[.,:]\d+)*%?)/;
const UNIT_SPACE_PATTERN = /(\d) (ms|mm|mV|bpm|mmHg|mEq|s)\b/g;

/** Prose in which every number is set in the monospaced face and stays on its unit's line. */
export function FigureText({ children, ...typographyProps }: FigureTextProps): ReactElement {
  const segments = children.replace(UNIT_SPACE_PATTERN, '$1\u00a0$2').split(FIGURE_PATTERN);
  return (
    <Typography {...typographyProps}>
      {segments.map((segment, index) =>
        index % 2 === 0 ? (
          segment
        ) : (
          <Text key={index} style={styles.figure}>
            {segment}
          </Text>
        ),
      )}
    </Typography>
  );
}

const styles = StyleSheet.create({
  figure: { fontFamily: FONT_FAMILY.figure },
});
