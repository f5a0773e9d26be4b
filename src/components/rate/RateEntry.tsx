import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { FigureText } from '@/components/controls/FigureText';
import { moveFocus } from '@/components/controls/moveFocus';
import { Typography } from '@/components/controls/Typography';
import { Verdict } from '@/components/controls/Verdict';
import { RATE_TEXT } from '@/constants/rateText';
import { useColors } from '@/design/colorScheme';
import { CORNER, SIZE, SPACE } from '@/design/metrics';
import { TEXT_STYLES } from '@/design/typography';
import type { RateInputError } from '@/quiz/parseRate';
import type { RateMethod } from '@/quiz/question';

import { NumberPad } from './NumberPad';

interface RateEntryProps {
  readonly method: RateMethod;
  readonly text: string;
  readonly error: RateInputError | null;
  readonly onChangeText: (text: string) => void;
  readonly onSubmit: () => void;
}

/** The system keyboard would cover the strip on small phones and in landscape, so it stays hidden. */
export function RateEntry({
  method,
  text,
  error,
  onChangeText,
  onSubmit,
}: RateEntryProps): ReactElement {
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const borderColor = error ? colors.incorrect : colors.muted;

  useEffect(() => {
    if (inputRef.current) moveFocus(inputRef.current);
  }, []);

  return (
    <View style={styles.entry}>
      <FigureText variant="caption" color="muted">
        {RATE_TEXT.methods[method].prompt}
      </FigureText>
      <View style={styles.field}>
        <Typography variant="heading">{RATE_TEXT.fieldLabel}</Typography>
        <TextInput
          ref={inputRef}
          aria-label={RATE_TEXT.fieldLabel}
          inputMode="none"
          autoComplete="off"
          autoCorrect={false}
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
      {error && <Verdict isCorrect={false} text={RATE_TEXT.errors[error]} />}
      <NumberPad
        onDigit={(digit) => onChangeText(text + digit)}
        onDelete={() => onChangeText(text.slice(0, -1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: SPACE.md },
  field: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.button,
    paddingVertical: 0,
    borderRadius: CORNER.control,
    borderWidth: SIZE.border,
    textAlign: 'center',
  },
});
