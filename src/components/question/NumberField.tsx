import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Typography } from '@/components/controls/Typography';
import { useFocusRef } from '@/components/controls/useFocusRef';
import { useColors } from '@/design/colorScheme';
import { CORNER, SIZE, SPACE } from '@/design/metrics';
import { MAX_FONT_SCALES, TEXT_STYLES } from '@/design/typography';

export interface NumberFieldProps {
  readonly label: string;
  readonly unit?: string;
  readonly text: string;
  /** A caliper reading, which stands in the field until something is typed. */
  readonly reading?: string;
  readonly error: string | null;
  readonly trailing?: ReactNode;
  readonly onChangeText: (text: string) => void;
  readonly onSubmit?: () => void;
}

/** The system keyboard would cover the strip on small phones and in landscape, so it stays hidden. */
export function NumberField(props: NumberFieldProps): ReactElement {
  const { label, unit, text, reading, error, trailing, onChangeText, onSubmit } = props;
  const colors = useColors();
  const inputRef = useFocusRef<TextInput>();
  const borderColor = error ? colors.incorrect : colors.muted;
  return (
    <View style={styles.field}>
      <Typography variant="heading">{label}</Typography>
      <TextInput
        ref={inputRef}
        aria-label={label}
        inputMode="none"
        autoComplete="off"
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_FONT_SCALES.figureLarge}
        value={text}
        placeholder={reading}
        placeholderTextColor={colors.measurement}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        style={[
          TEXT_STYLES.figureLarge,
          styles.input,
          { color: colors.text, backgroundColor: colors.card, borderColor },
        ]}
      />
      <Typography color="muted" style={styles.unit}>
        {unit}
      </Typography>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.md },
  input: {
    flexGrow: 1,
    width: SIZE.numberInputMinWidth,
    minHeight: SIZE.button,
    paddingVertical: 0,
    borderRadius: CORNER.control,
    borderWidth: SIZE.border,
    textAlign: 'center',
  },
  // The field keeps its width when typing changes the unit.
  unit: { minWidth: SPACE.xxl },
});
