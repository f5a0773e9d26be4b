import type { ReactElement } from 'react';

import { GlyphButton } from '@/components/controls/GlyphButton';
import { ModalSheet } from '@/components/controls/ModalSheet';
import { Typography } from '@/components/controls/Typography';
import { STRIP_TEXT } from '@/constants/stripText';
import { describeStrip } from '@/ecg/findings/explainStrip';
import type { Strip } from '@/ecg/strip';

import { useKeyedState } from '@/components/controls/useKeyedState';

interface DescribeButtonProps {
  readonly strip: Strip;
  readonly isRateHidden: boolean;
}

/** Opens the strip's text alternative, which gives its findings but not its name. */
export function DescribeButton({ strip, isRateHidden }: DescribeButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useKeyedState(strip, false);
  return (
    <>
      <GlyphButton
        icon="reader-outline"
        color="muted"
        label={STRIP_TEXT.describe}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalSheet isOpen title={STRIP_TEXT.descriptionTitle} onClose={() => setIsOpen(false)}>
          <Typography>{describeStrip(strip, isRateHidden)}</Typography>
        </ModalSheet>
      )}
    </>
  );
}
