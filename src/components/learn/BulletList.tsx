import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/controls/Typography';
import { SPACE } from '@/design/metrics';

interface BulletListProps {
  readonly items: readonly string[];
}

export function BulletList({ items }: BulletListProps): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {items.map((item) => (
        <View key={item} role="listitem" style={styles.item}>
          <Typography aria-hidden color="muted">
            •
          </Typography>
          <Typography style={styles.text}>{item}</Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm },
  item: { flexDirection: 'row', gap: SPACE.sm },
  text: { flex: 1 },
});
