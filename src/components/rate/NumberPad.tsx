import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ColumnGrid } from '@/components/controls/ColumnGrid';
import { GlyphButton } from '@/components/controls/GlyphButton';
import { OptionButton } from '@/components/controls/OptionButton';
import { RATE_TEXT } from '@/constants/rateText';
import { SIZE, SPACE } from '@/design/metrics';

const NONZERO_DIGITS = [...'123456789'];

interface NumberPadProps {
  readonly onDigit: (digit: string) => void;
  readonly onDelete: () => void;
}

/** The telephone layout where the window is tall enough, otherwise two rows. */
export function NumberPad({ onDigit, onDelete }: NumberPadProps): ReactElement {
  const isTall = useWindowDimensions().height >= SIZE.tallWindowHeight;
  const renderKey = (digit: string): ReactElement => (
    <OptionButton key={digit} label={digit} onPress={() => onDigit(digit)} />
  );
  return (
    <ColumnGrid
      role="group"
      aria-label={RATE_TEXT.keypad}
      columnCount={isTall ? 3 : 6}
      gap={SPACE.xs}
    >
      {NONZERO_DIGITS.map(renderKey)}
      {isTall && <View />}
      {renderKey('0')}
      <GlyphButton icon="backspace-outline" label={RATE_TEXT.deleteDigit} onPress={onDelete} />
    </ColumnGrid>
  );
}
