import type { ReactElement } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useColors } from '@/design/colorScheme';
import { CORNER, SIZE, SPACE } from '@/design/metrics';

import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface ChipOption<Value> {
  readonly value: Value;
  readonly label: string;
}

interface ChipGroupProps<Value> {
  /** The accessible name of the group; it is not displayed. */
  readonly label: string;
  readonly options: readonly ChipOption<Value>[];
  readonly selectedValue: Value;
  readonly onSelect: (value: Value) => void;
  readonly style?: StyleProp<ViewStyle>;
  readonly optionStyle?: StyleProp<ViewStyle>;
}

/** A single choice from a wrapping row of chips. */
export function ChipGroup<Value>({
  label,
  options,
  selectedValue,
  onSelect,
  style,
  optionStyle,
}: ChipGroupProps<Value>): ReactElement {
  const colors = useColors();
  const padding = { paddingHorizontal: SPACE.xs * useWindowDimensions().fontScale };
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={[styles.target, optionStyle]}
          >
            <View style={[styles.chip, padding, isSelected && { backgroundColor: colors.text }]}>
              <Typography variant="label" color={isSelected ? 'page' : 'muted'}>
                {option.label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { flexGrow: 1, borderRadius: CORNER.pill },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZE.chip,
    borderRadius: CORNER.pill,
    // Android drops the radius when a transparent view gains a background, unless it clips.
    overflow: 'hidden',
  },
});
