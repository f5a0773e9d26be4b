import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/design/metrics';

import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';
import { VerdictGlyph } from './VerdictGlyph';

interface VerdictProps {
  readonly isCorrect: boolean;
  /** Must state the result in words, because the icon is decorative. */
  readonly text: string;
}

/** A result in an icon and words, which screen readers announce when it appears. */
export function Verdict({ isCorrect, text }: VerdictProps): ReactElement {
  useAnnouncement(text);
  return (
    <View accessible role="alert" style={styles.row}>
      <VerdictGlyph isCorrect={isCorrect} />
      <Typography
        variant="bodyStrong"
        color={isCorrect ? 'correct' : 'incorrect'}
        style={styles.text}
      >
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  text: { flexShrink: 1 },
});
