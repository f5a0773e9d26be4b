import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/design/metrics';

import { Glyph, type GlyphName } from './Glyph';
import { RowPanel } from './RowPanel';
import { Typography } from './Typography';

interface Point {
  readonly icon: GlyphName;
  readonly heading: string;
  readonly body: string;
}

interface PointListProps {
  readonly points: readonly Point[];
}

export function PointList({ points }: PointListProps): ReactElement {
  return (
    <RowPanel>
      {points.map(({ icon, heading, body }) => (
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
