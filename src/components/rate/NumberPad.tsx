import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ColumnGrid } from '@/components/controls/ColumnGrid';
import { GlyphButton } from '@/components/controls/GlyphButton';
import { OptionButton } from '@/components/controls/OptionButton';
import { useIsTallWindow } from '@/components/shell/contentLayout';
import { RATE_TEXT } from '@/constants/rateText';
import { SPACE } from '@/design/metrics';

const NONZERO_DIGITS = [...'123456789'];

interface NumberPadProps {
  readonly onDigit: (digit: string) => void;
  readonly onDelete: () => void;
}

const COLUMN_COUNTS = { telephone: 3, twoRows: 6 } as const;

export function NumberPad({ onDigit, onDelete }: NumberPadProps): ReactElement {
  const layout = useIsTallWindow() ? 'telephone' : 'twoRows';
  const renderKey = (digit: string): ReactElement => (
    <OptionButton key={digit} isRepeatable label={digit} onPress={() => onDigit(digit)} />
  );
  return (
    <ColumnGrid
      role="group"
      aria-label={RATE_TEXT.keypad}
      columnCount={COLUMN_COUNTS[layout]}
      gap={SPACE.xs}
    >
      {NONZERO_DIGITS.map(renderKey)}
      {layout === 'telephone' && <View />}
      {renderKey('0')}
      <GlyphButton
        isRepeatable
        icon="backspace-outline"
        label={RATE_TEXT.deleteDigit}
        onPress={onDelete}
      />
    </ColumnGrid>
  );
}
