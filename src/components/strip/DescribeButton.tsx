import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GlyphButton } from '@/components/controls/GlyphButton';
import { ModalSheet } from '@/components/controls/ModalSheet';
import { Touchable } from '@/components/controls/Touchable';
import { Typography } from '@/components/controls/Typography';
import { useKeyedState } from '@/components/controls/useKeyedState';
import { STRIP_TEXT } from '@/constants/stripText';
import { describeStrip } from '@/ecg/findings/explainStrip';
import { getStripId, type Strip } from '@/ecg/strip';
import { useAppStore } from '@/state/appStoreContext';
import { useIntervalUnit } from '@/state/useIntervalUnit';

const ACTIVATE_ACTIONS = [{ name: 'activate' }];

/**
 * Empty and out of reach of a finger or the Tab key. It is not transparent, which VoiceOver skips,
 * and not conditional, since a browser cannot tell whether a screen reader is running.
 */
function ScreenReaderButton({ onActivate }: { readonly onActivate: () => void }): ReactElement {
  return (
    <Touchable
      aria-label={STRIP_TEXT.describe}
      tabIndex={-1}
      // For a browser, VoiceOver and TalkBack, in that order.
      onPress={onActivate}
      onAccessibilityTap={onActivate}
      onAccessibilityAction={onActivate}
      accessibilityActions={ACTIVATE_ACTIONS}
      style={styles.screenReaderButton}
    />
  );
}

interface DescribeButtonProps {
  readonly strip: Strip;
  readonly isRateHidden: boolean;
  /** Replaces the findings. */
  readonly description?: string;
  readonly hasRoom: boolean;
}

/** Opens the strip's findings in words. They can give the answer away, so a setting shows it. */
export function DescribeButton(props: DescribeButtonProps): ReactElement {
  const { strip, isRateHidden, description, hasRoom } = props;
  const isSettingOn = useAppStore((state) => state.profile.isStripDescriptionOn);
  const unit = useIntervalUnit();
  const [isOpen, setIsOpen] = useKeyedState(getStripId(strip), false);
  const openSheet = (): void => setIsOpen(true);
  return (
    <>
      {isSettingOn && hasRoom ? (
        <GlyphButton
          icon="reader-outline"
          color="muted"
          label={STRIP_TEXT.describe}
          onPress={openSheet}
        />
      ) : (
        <ScreenReaderButton onActivate={openSheet} />
      )}
      {isOpen && (
        <ModalSheet title={STRIP_TEXT.descriptionTitle} onClose={() => setIsOpen(false)}>
          <Typography>{description ?? describeStrip(strip, unit, isRateHidden)}</Typography>
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  screenReaderButton: { position: 'absolute', left: '50%', pointerEvents: 'none' },
});
