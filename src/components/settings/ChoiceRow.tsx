import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/components/controls/ChipGroup';
import { Typography } from '@/components/controls/Typography';
import { useColors } from '@/design/colorScheme';
import { CORNER, SIZE, SPACE } from '@/design/metrics';

interface ChoiceRowProps<Value> extends ComponentProps<typeof ChipGroup<Value>> {
  readonly detail?: string;
}

export function ChoiceRow<Value>({ detail, ...groupProps }: ChoiceRowProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <Typography variant="bodyStrong" style={styles.label}>
          {groupProps.label}
        </Typography>
        <ChipGroup
          {...groupProps}
          style={[styles.track, { backgroundColor: colors.page, borderColor: colors.border }]}
        />
      </View>
      {detail !== undefined && (
        <Typography variant="caption" color="muted">
          {detail}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.xs, paddingVertical: SPACE.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.xs },
  label: { flexGrow: 1 },
  track: {
    minWidth: SIZE.choiceTrack,
    maxWidth: '100%',
    paddingHorizontal: SPACE.xs,
    borderRadius: CORNER.tile,
    borderWidth: SIZE.border,
  },
});
