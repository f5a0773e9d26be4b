import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/design/colorScheme';
import { SIZE } from '@/design/metrics';

import { Panel } from './Panel';

interface RowPanelProps {
  readonly children: ReactNode;
}

/** A Panel with a separator between its children. */
export function RowPanel({ children }: RowPanelProps): ReactElement {
  const colors = useColors();
  return (
    <Panel style={styles.panel}>
      {Children.toArray(children).map((row, index) => (
        <View key={index} style={index > 0 && [styles.separator, { borderColor: colors.border }]}>
          {row}
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingVertical: 0 },
  separator: { borderTopWidth: SIZE.border },
});
