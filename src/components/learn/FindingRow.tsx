import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph, type GlyphName } from '@/components/controls/Glyph';
import { Typography } from '@/components/controls/Typography';
import { SPACE } from '@/design/metrics';
import { FINDING_NAMES, type FindingKind } from '@/ecg/findings/findingKinds';

interface FindingRowProps {
  readonly kind: FindingKind;
  readonly text: string;
  readonly icon?: GlyphName;
  readonly isHighlighted?: boolean;
}

export function FindingRow({
  kind,
  text,
  icon,
  isHighlighted = false,
}: FindingRowProps): ReactElement {
  const labelColor = isHighlighted ? 'measurement' : 'muted';
  return (
    <View style={styles.row}>
      <Typography variant="caption" color={labelColor}>
        {FINDING_NAMES[kind]}
      </Typography>
      <Typography color={isHighlighted ? 'measurement' : 'text'} style={styles.value}>
        {text}
      </Typography>
      {icon && <Glyph name={icon} size="sm" color={labelColor} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.sm },
  value: { flex: 1, textAlign: 'right' },
});
