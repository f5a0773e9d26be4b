import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/controls/Glyph';
import { useColors } from '@/design/colorScheme';
import { CORNER, DURATION_MS, OPACITY, SPACE } from '@/design/metrics';
import { MODES } from '@/quiz/modes';

interface VerdictFlashProps {
  readonly isCorrect: boolean;
}

/** Tints the answers on mount. After a wrong answer it stays for as long as input is locked. */
export function VerdictFlash({ isCorrect }: VerdictFlashProps): ReactElement | null {
  const colors = useColors();
  const [isVisible, setIsVisible] = useState(true);

  useEffect(() => {
    const durationMs = isCorrect ? DURATION_MS.slow : MODES.speed.wrongAnswerLockMs;
    const timeoutId = setTimeout(() => setIsVisible(false), durationMs);
    return () => clearTimeout(timeoutId);
  }, [isCorrect]);

  if (!isVisible) return null;
  const fill = { backgroundColor: isCorrect ? colors.correct : colors.incorrect };
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={[StyleSheet.absoluteFill, styles.tint, fill]} />
      {!isCorrect && (
        <View style={[styles.disc, fill]}>
          <Glyph name="close" size="xl" color="page" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  // It extends over the page's margins, as the family chips do.
  tint: { marginHorizontal: -SPACE.lg, marginBottom: -SPACE.xs, opacity: OPACITY.flash },
  disc: { padding: SPACE.md, borderRadius: CORNER.pill },
});
