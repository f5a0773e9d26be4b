import { Children, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface ColumnGridProps extends ViewProps {
  readonly columnCount: number;
  readonly gap: number;
}

/** Equal-width columns. A child with flexGrow fills the height of its row. */
export function ColumnGrid({
  columnCount,
  gap,
  children,
  style,
  ...viewProps
}: ColumnGridProps): ReactElement {
  const cells = Children.toArray(children);
  const rowCount = Math.ceil(cells.length / columnCount);
  return (
    <View {...viewProps} style={[{ gap }, style]}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {cells[rowIndex * columnCount + columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row' },
  cell: { flex: 1 },
});
