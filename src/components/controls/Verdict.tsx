import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { SPACE } from '@/design/metrics';

import { FigureText } from './FigureText';
import { VerdictGlyph } from './VerdictGlyph';

interface VerdictProps {
  readonly isCorrect: boolean;
  /** Must state the result in words, because the icon is decorative. */
  readonly text: string;
}

/** Announced when it appears: by role "alert" on the web, by AccessibilityInfo on phones. */
export function Verdict({ isCorrect, text }: VerdictProps): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return (
    <View role="alert" style={styles.row}>
      <VerdictGlyph isCorrect={isCorrect} />
      <FigureText
        variant="bodyStrong"
        color={isCorrect ? 'correct' : 'incorrect'}
        style={styles.text}
      >
        {text}
      </FigureText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  text: { flexShrink: 1 },
});
