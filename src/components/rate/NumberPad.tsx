import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ColumnGrid } from '@/components/controls/ColumnGrid';
import { GlyphButton } from '@/components/controls/GlyphButton';
import { OptionButton } from '@/components/controls/OptionButton';
import { useIsLandscapePhone } from '@/components/shell/contentLayout';
import { RATE_TEXT } from '@/constants/rateText';
import { SIZE, SPACE } from '@/design/metrics';

const NONZERO_DIGITS = [...'123456789'];

interface NumberPadProps {
  readonly onDigit: (digit: string) => void;
  readonly onDelete: () => void;
}

const COLUMN_COUNTS = { telephone: 3, twoRows: 6, oneRow: 11 } as const;

/** The shorter the window, the fewer rows, so that the strip stays in view. */
function usePadLayout(): keyof typeof COLUMN_COUNTS {
  const { height } = useWindowDimensions();
  if (useIsLandscapePhone()) return 'oneRow';
  return height >= SIZE.tallWindowHeight ? 'telephone' : 'twoRows';
}

export function NumberPad({ onDigit, onDelete }: NumberPadProps): ReactElement {
  const layout = usePadLayout();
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
