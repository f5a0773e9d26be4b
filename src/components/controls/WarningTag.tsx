import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/design/metrics';

import { Glyph, type GlyphName } from './Glyph';
import { Typography } from './Typography';

interface WarningTagProps {
  readonly icon: GlyphName;
  readonly label: string;
}

export function WarningTag({ icon, label }: WarningTagProps): ReactElement {
  return (
    <View style={styles.tag}>
      <Glyph name={icon} size="sm" color="incorrect" />
      <Typography variant="label" color="incorrect">
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xxs },
});
