import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/controls/Typography';
import { Verdict } from '@/components/controls/Verdict';
import { SIZE, SPACE } from '@/design/metrics';

import { NumberField, type NumberFieldProps } from './NumberField';
import { NumberPad } from './NumberPad';

interface NumberEntryProps extends NumberFieldProps {
  readonly prompt: string;
  /** The pad adds nothing to text of this length. A keyboard can, so that a unit can be typed. */
  readonly maxPadLength: number;
  readonly hasDecimalKey?: boolean;
}

/** A prompt, a field and the app's own number pad. */
export function NumberEntry(props: NumberEntryProps): ReactElement {
  const { prompt, maxPadLength, hasDecimalKey = false, ...fieldProps } = props;
  const { text, error, onChangeText } = fieldProps;
  return (
    <View style={styles.entry}>
      {/* One slot for both, so that the keys do not move when typing clears an error. */}
      <View style={styles.message}>
        {error ? (
          <Verdict isCorrect={false} text={error} />
        ) : (
          <Typography variant="caption" color="muted">
            {prompt}
          </Typography>
        )}
      </View>
      <NumberField {...fieldProps} />
      <NumberPad
        hasDecimalKey={hasDecimalKey}
        onKey={(character) => onChangeText(text.length < maxPadLength ? text + character : text)}
        onDelete={() => onChangeText(text.slice(0, -1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: SPACE.xs },
  message: { minHeight: SIZE.touchTarget, justifyContent: 'center' },
});
