import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/components/controls/ChipGroup';
import { Typography } from '@/components/controls/Typography';
import { useColors } from '@/design/colorScheme';
import { CORNER, SIZE, SPACE } from '@/design/metrics';

interface ChoiceRowProps<Value> extends ComponentProps<typeof ChipGroup<Value>> {
  readonly detail: string;
}

export function ChoiceRow<Value>({ detail, ...groupProps }: ChoiceRowProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <View accessible>
        <Typography variant="bodyStrong">{groupProps.label}</Typography>
        <Typography variant="caption" color="muted">
          {detail}
        </Typography>
      </View>
      <ChipGroup
        {...groupProps}
        style={[styles.track, { backgroundColor: colors.page, borderColor: colors.border }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.sm, paddingVertical: SPACE.lg },
  track: { paddingHorizontal: SPACE.xs, borderRadius: CORNER.tile, borderWidth: SIZE.border },
});
