import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/controls/Glyph';
import { RowPanel } from '@/components/controls/RowPanel';
import { Typography } from '@/components/controls/Typography';
import { DISCLAIMER_TEXT } from '@/constants/disclaimerText';
import { SPACE } from '@/design/metrics';

export function DisclaimerPoints(): ReactElement {
  return (
    <RowPanel>
      {DISCLAIMER_TEXT.points.map(({ icon, heading, body }) => (
        <View key={heading} style={styles.point}>
          <Glyph name={icon} size="lg" color="accent" />
          <View style={styles.text}>
            <Typography variant="bodyStrong">{heading}</Typography>
            <Typography color="muted">{body}</Typography>
          </View>
        </View>
      ))}
    </RowPanel>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: SPACE.md, paddingVertical: SPACE.lg },
  text: { flex: 1, gap: SPACE.xxs },
});
