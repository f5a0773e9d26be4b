import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/design/colorScheme';
import { CORNER, SIZE, SPACE } from '@/design/metrics';

import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface SwitchRowProps {
  readonly label: string;
  readonly detail?: string;
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
}

/** The whole row is the control, because the platforms' own switches are under 44 pt tall. */
export function SwitchRow({ label, detail, isOn, onChange }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={detail}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View style={styles.text}>
        <Typography variant="bodyStrong">{label}</Typography>
        {detail !== undefined && (
          <Typography variant="caption" color="muted">
            {detail}
          </Typography>
        )}
      </View>
      <View
        style={[
          styles.track,
          isOn && styles.trackOn,
          { backgroundColor: isOn ? colors.text : colors.border },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: isOn ? colors.page : colors.muted }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  text: { flexShrink: 1 },
  track: { width: SIZE.switchTrack, padding: SPACE.xs, borderRadius: CORNER.pill },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: SIZE.switchThumb, height: SIZE.switchThumb, borderRadius: CORNER.pill },
});
