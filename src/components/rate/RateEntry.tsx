import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/controls/Typography';
import { Verdict } from '@/components/controls/Verdict';
import { RATE_TEXT } from '@/constants/rateText';
import { SIZE, SPACE } from '@/design/metrics';
import type { RateMethod } from '@/quiz/question';

import { NumberPad } from './NumberPad';
import { RateField, type RateFieldProps } from './RateField';

const MAX_DIGIT_COUNT = 3;

interface RateEntryProps extends RateFieldProps {
  readonly method: RateMethod;
}

export function RateEntry({ method, ...fieldProps }: RateEntryProps): ReactElement {
  const { text, error, onChangeText } = fieldProps;
  return (
    <View style={styles.entry}>
      {/* One slot for both, so that the keys do not move when typing clears an error. */}
      <View style={styles.message}>
        {error ? (
          <Verdict isCorrect={false} text={RATE_TEXT.errors[error]} />
        ) : (
          <Typography variant="caption" color="muted">
            {RATE_TEXT.methods[method].prompt}
          </Typography>
        )}
      </View>
      <RateField {...fieldProps} />
      <NumberPad
        onDigit={(digit) => onChangeText(text.length < MAX_DIGIT_COUNT ? text + digit : text)}
        onDelete={() => onChangeText(text.slice(0, -1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: SPACE.xs },
  message: { minHeight: SIZE.touchTarget, justifyContent: 'center' },
});
