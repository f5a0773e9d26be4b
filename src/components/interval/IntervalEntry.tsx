import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { OptionButton } from '@/components/controls/OptionButton';
import { NumberEntry } from '@/components/question/NumberEntry';
import { INTERVAL_TEXT } from '@/constants/intervalText';
import { SIZE } from '@/design/metrics';
import { formatIntervalValue } from '@/ecg/formatInterval';
import { INTERVAL_NAMES, type IntervalId } from '@/ecg/intervals/beatIntervals';
import { inferUnit } from '@/quiz/parseInterval';
import { useIntervalUnit } from '@/state/useIntervalUnit';

import type { IntervalInput } from './useIntervalInput';

const MAX_PAD_LENGTH = '0.125'.length;

interface IntervalEntryProps {
  readonly intervalId: IntervalId;
  readonly input: IntervalInput;
  /** Until then, text that cannot be marked may only be unfinished, and gets a hint. */
  readonly isSubmitted?: boolean;
  readonly onSubmit?: () => void;
}

export function IntervalEntry(props: IntervalEntryProps): ReactElement {
  const { intervalId, input, isSubmitted, onSubmit } = props;
  const { text, isNoPr, measurement, error } = input;
  const unit = useIntervalUnit();
  const { fontScale } = useWindowDimensions();
  const durationMs = measurement?.durationMs ?? null;
  return (
    <NumberEntry
      hasDecimalKey
      maxPadLength={MAX_PAD_LENGTH}
      label={INTERVAL_NAMES[intervalId]}
      prompt={
        error && text !== ''
          ? INTERVAL_TEXT.formatIncomplete(intervalId)
          : INTERVAL_TEXT.formatPrompt(intervalId, unit)
      }
      error={isSubmitted && error ? INTERVAL_TEXT.formatInputError(error, intervalId) : null}
      text={text}
      reading={durationMs === null ? undefined : formatIntervalValue(durationMs, unit)}
      unit={text === '' ? unit : inferUnit(text)}
      onChangeText={input.changeText}
      onSubmit={onSubmit}
      trailing={
        intervalId === 'pr' && (
          <OptionButton
            isCompact
            role="checkbox"
            label={INTERVAL_TEXT.noPr}
            isSelected={isNoPr}
            onPress={input.toggleNoPr}
            style={{ width: SIZE.answerMinWidth * fontScale }}
          />
        )
      }
    />
  );
}
