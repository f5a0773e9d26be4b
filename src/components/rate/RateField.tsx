import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useFocusRef } from '@/components/controls/useFocusRef';
import { Typography } from '@/components/controls/Typography';
import { RATE_TEXT } from '@/constants/rateText';
import { useColors } from '@/design/colorScheme';
import { CORNER, SIZE, SPACE } from '@/design/metrics';
import { MAX_FONT_SCALES, TEXT_STYLES } from '@/design/typography';
import type { RateInputError } from '@/quiz/parseRate';

export interface RateFieldProps {
  readonly text: string;
  readonly error: RateInputError | null;
  readonly onChangeText: (text: string) => void;
  readonly onSubmit: () => void;
}

/** The system keyboard would cover the strip on small phones and in landscape, so it stays hidden. */
export function RateField({ text, error, onChangeText, onSubmit }: RateFieldProps): ReactElement {
  const colors = useColors();
  const inputRef = useFocusRef<TextInput>();
  const borderColor = error ? colors.incorrect : colors.muted;
  return (
    <View style={styles.field}>
      <Typography variant="heading">{RATE_TEXT.fieldLabel}</Typography>
      <TextInput
        ref={inputRef}
        aria-label={RATE_TEXT.fieldLabel}
        inputMode="none"
        autoComplete="off"
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_FONT_SCALES.figureLarge}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        style={[
          TEXT_STYLES.figureLarge,
          styles.input,
          { color: colors.text, backgroundColor: colors.card, borderColor },
        ]}
      />
      <Typography color="muted">{RATE_TEXT.unit}</Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.md },
  input: {
    flexGrow: 1,
    width: SIZE.rateInputMinWidth,
    minHeight: SIZE.button,
    paddingVertical: 0,
    borderRadius: CORNER.control,
    borderWidth: SIZE.border,
    textAlign: 'center',
  },
});
