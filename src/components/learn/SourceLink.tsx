import { useState, type ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/controls/Glyph';
import { Touchable } from '@/components/controls/Touchable';
import { Typography } from '@/components/controls/Typography';
import { Verdict } from '@/components/controls/Verdict';
import { LEARN_TEXT } from '@/constants/learnText';
import { SPACE } from '@/design/metrics';
import type { RhythmDef } from '@/ecg/rhythmDef';

export function SourceLink({ title, url }: RhythmDef['source']): ReactElement {
  const [hasOpenFailed, setHasOpenFailed] = useState(false);
  return (
    <View style={styles.source}>
      <Typography variant="overline" color="muted">
        {LEARN_TEXT.rhythm.source}
      </Typography>
      <Touchable
        role="link"
        accessibilityHint={LEARN_TEXT.rhythm.sourceHint}
        onPress={() => Linking.openURL(url).catch(() => setHasOpenFailed(true))}
        style={styles.link}
      >
        <Typography variant="caption" style={styles.title}>
          {title}
        </Typography>
        <Glyph name="open-outline" size="sm" color="muted" />
      </Touchable>
      {hasOpenFailed && (
        <Verdict isCorrect={false} text={LEARN_TEXT.rhythm.formatSourceFailure(url)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  source: { marginTop: SPACE.md },
  link: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: SPACE.sm },
  title: { flexShrink: 1, textDecorationLine: 'underline' },
});
