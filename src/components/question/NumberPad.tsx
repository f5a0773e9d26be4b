import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ColumnGrid } from '@/components/controls/ColumnGrid';
import { GlyphButton } from '@/components/controls/GlyphButton';
import { OptionButton } from '@/components/controls/OptionButton';
import { useIsTallWindow } from '@/components/shell/contentLayout';
import { SESSION_TEXT } from '@/constants/sessionText';
import { SPACE } from '@/design/metrics';

const NONZERO_DIGITS = [...'123456789'];

interface NumberPadProps {
  readonly hasDecimalKey: boolean;
  readonly onKey: (character: string) => void;
  readonly onDelete: () => void;
}

const COLUMN_COUNTS = { telephone: 3, twoRows: 6 } as const;

export function NumberPad({ hasDecimalKey, onKey, onDelete }: NumberPadProps): ReactElement {
  const layout = useIsTallWindow() ? 'telephone' : 'twoRows';
  const renderKey = (digit: string): ReactElement => (
    <OptionButton key={digit} isRepeatable label={digit} onPress={() => onKey(digit)} />
  );
  return (
    <ColumnGrid
      role="group"
      aria-label={SESSION_TEXT.keypad}
      columnCount={COLUMN_COUNTS[layout]}
      gap={SPACE.xs}
    >
      {NONZERO_DIGITS.map(renderKey)}
      {hasDecimalKey ? (
        <OptionButton
          isRepeatable
          label="."
          aria-label={SESSION_TEXT.decimalPoint}
          onPress={() => onKey('.')}
        />
      ) : (
        layout === 'telephone' && <View />
      )}
      {renderKey('0')}
      <GlyphButton
        isRepeatable
        icon="backspace-outline"
        label={SESSION_TEXT.deleteDigit}
        onPress={onDelete}
      />
    </ColumnGrid>
  );
}
