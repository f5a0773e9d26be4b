import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/design/metrics';

import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';
import { VerdictGlyph, type VerdictGlyphProps } from './VerdictGlyph';

interface VerdictProps extends VerdictGlyphProps {
  /** Must state the result in words, because the icon is decorative. */
  readonly text: string;
}

/** A result in an icon and words, which screen readers announce when it appears. */
export function Verdict({ isCorrect, isClose, text }: VerdictProps): ReactElement {
  useAnnouncement(text);
  const color = isCorrect ? 'correct' : 'incorrect';
  return (
    <View accessible role="alert" style={styles.row}>
      <VerdictGlyph isCorrect={isCorrect} isClose={isClose} />
      <Typography variant="bodyStrong" color={isClose ? 'muted' : color} style={styles.text}>
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  text: { flexShrink: 1 },
});
