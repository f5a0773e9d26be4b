import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/design/colorScheme';
import { CORNER, SIZE, SPACE } from '@/design/metrics';

import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

interface OptionButtonProps extends Omit<TouchableProps, 'children'> {
  readonly label: string;
  readonly isSelected?: boolean;
  /** Smaller text, for a cell of a grid. */
  readonly isCompact?: boolean;
}

/** One possible answer. With role "radio" or "checkbox", isSelected is also its checked state. */
export function OptionButton({
  label,
  role = 'button',
  isSelected = false,
  isCompact = false,
  style,
  ...touchableProps
}: OptionButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      {...touchableProps}
      style={[
        styles.option,
        isSelected
          ? { backgroundColor: colors.text, borderColor: colors.text }
          : { backgroundColor: colors.card, borderColor: colors.border },
        style,
      ]}
    >
      <Typography
        variant={isCompact ? 'label' : 'button'}
        color={isSelected ? 'page' : 'text'}
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: SIZE.option,
    padding: SPACE.xs,
    borderRadius: CORNER.control,
    borderWidth: SIZE.border,
  },
  label: { textAlign: 'center' },
});
