import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/design/metrics';

import { Glyph } from './Glyph';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

interface NavigationRowProps extends Omit<TouchableProps, 'children'> {
  readonly title: string;
  readonly detail?: string;
  readonly leading?: ReactNode;
  /** Shown under the text, such as a small trace. */
  readonly children?: ReactNode;
}

/** A row of a RowPanel that opens another screen. */
export function NavigationRow({
  title,
  detail,
  leading,
  children,
  style,
  ...touchableProps
}: NavigationRowProps): ReactElement {
  return (
    <Touchable {...touchableProps} style={[styles.row, style]}>
      {leading}
      <View style={styles.text}>
        <Typography variant="bodyStrong">{title}</Typography>
        {detail !== undefined && (
          <Typography variant="caption" color="muted">
            {detail}
          </Typography>
        )}
        {children}
      </View>
      <Glyph name="chevron-forward" color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
  text: { flex: 1 },
});
