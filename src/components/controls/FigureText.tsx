import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { FONT_FAMILY } from '@/design/typography';

import { Typography, type TypographyProps } from './Typography';

interface FigureTextProps extends TypographyProps {
  readonly children: string;
}

// The capture group makes split() return the figures at the odd indexes.
const FIGURE_PATTERN = /(\d+(?:[.,:]\d+)*%?)/;

/** Prose in which every number is set in the monospaced face. */
export function FigureText({ children, ...typographyProps }: FigureTextProps): ReactElement {
  return (
    <Typography {...typographyProps}>
      {children.split(FIGURE_PATTERN).map((segment, index) =>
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
