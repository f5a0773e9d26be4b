import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/controls/Glyph';
import { Typography } from '@/components/controls/Typography';
import { EXAM_RESULT_TEXT } from '@/constants/examResultText';

export function LethalTag(): ReactElement {
  return (
    <View style={styles.tag}>
      <Glyph name="warning" size="sm" color="incorrect" />
      <Typography variant="label" color="incorrect">
        {EXAM_RESULT_TEXT.lethal}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { alignItems: 'center' },
});
