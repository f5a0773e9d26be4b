import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/controls/Typography';
import { Verdict } from '@/components/controls/Verdict';
import { useIsLandscapePhone } from '@/components/shell/contentLayout';
import { RATE_TEXT } from '@/constants/rateText';
import { SIZE, SPACE } from '@/design/metrics';
import type { RateMethod } from '@/quiz/question';

import { NumberPad } from './NumberPad';
import { RateField, type RateFieldProps } from './RateField';

interface RateEntryProps extends RateFieldProps {
  readonly method: RateMethod;
}

export function RateEntry({ method, ...fieldProps }: RateEntryProps): ReactElement {
  const isLandscapePhone = useIsLandscapePhone();
  const { text, error, onChangeText } = fieldProps;
  const prompt = (
    <Typography variant="caption" color="muted">
      {RATE_TEXT.methods[method].prompt}
    </Typography>
  );
  const field = <RateField {...fieldProps} isLabelHidden={isLandscapePhone} />;
  const errorMessage = error && <Verdict isCorrect={false} text={RATE_TEXT.errors[error]} />;
  const numberPad = (
    <NumberPad
      onDigit={(digit) => onChangeText(text + digit)}
      onDelete={() => onChangeText(text.slice(0, -1))}
    />
  );

  if (isLandscapePhone) {
    return (
      <View style={styles.entry}>
        {errorMessage}
        <View style={styles.row}>
          <View style={styles.inlineField}>{field}</View>
          <View style={styles.inlinePad}>{numberPad}</View>
        </View>
        {prompt}
      </View>
    );
  }
  return (
    <View style={styles.entry}>
      {/* One slot for both, so that the keys do not move when typing clears an error. */}
      <View style={styles.message}>{errorMessage || prompt}</View>
      {field}
      {numberPad}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: SPACE.md },
  message: { minHeight: SIZE.touchTarget, justifyContent: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.md },
  inlineField: { width: SIZE.inlineRateField },
  inlinePad: { flexGrow: 1, flexBasis: SIZE.inlineNumberPad },
});
