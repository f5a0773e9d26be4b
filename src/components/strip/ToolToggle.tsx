import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { Typography } from '@/components/controls/Typography';
import { useColors } from '@/design/colorScheme';
import { CORNER, SIZE, SPACE } from '@/design/metrics';

interface ToolToggleProps {
  readonly text: string;
  /** The accessible name, where the text alone is unclear. */
  readonly label?: string;
  readonly isOn: boolean;
  readonly onToggle: () => void;
}

export function ToolToggle({ text, label, isOn, onToggle }: ToolToggleProps): ReactElement {
  const colors = useColors();
  const fill = isOn
    ? { backgroundColor: colors.text, borderColor: colors.text }
    : { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={onToggle}
      style={styles.target}
    >
      <View style={[styles.chip, fill]}>
        <Typography variant="label" color={isOn ? 'page' : 'text'}>
          {text}
        </Typography>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { paddingHorizontal: SPACE.xxs, borderRadius: CORNER.pill },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZE.chip,
    paddingHorizontal: SPACE.md - SIZE.border,
    borderWidth: SIZE.border,
    borderRadius: CORNER.pill,
  },
});
