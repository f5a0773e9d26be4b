import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ModalSheet } from '@/components/controls/ModalSheet';
import { PillButton } from '@/components/controls/PillButton';
import { Typography } from '@/components/controls/Typography';
import { MONITOR_TEXT } from '@/constants/monitorText';
import { SPACE } from '@/design/metrics';
import { getDurationMs } from '@/drawing/projection';
import type { Strip } from '@/ecg/strip';

import { MonitorDisplay } from './MonitorDisplay';
import { PauseButton } from './PauseButton';
import { useSweep } from './useSweep';

interface SweepButtonProps {
  readonly strip: Strip;
  readonly isOpen: boolean;
  readonly setIsOpen: (isOpen: boolean) => void;
}

function StripSweep({ strip }: Pick<SweepButtonProps, 'strip'>): ReactElement {
  const sweep = useSweep({ durationMs: getDurationMs(strip), maxHeight: Infinity });
  return (
    <View style={styles.content}>
      <MonitorDisplay signal={strip} sweep={sweep} />
      <PauseButton sweep={sweep} />
      <Typography color="muted">{MONITOR_TEXT.exampleNote}</Typography>
    </View>
  );
}

/** Opens a sheet that plays `strip` as a monitor would. */
export function SweepButton({ strip, isOpen, setIsOpen }: SweepButtonProps): ReactElement {
  return (
    <>
      <PillButton
        isCompact
        tone="outline"
        icon="pulse-outline"
        label={MONITOR_TEXT.openExample}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalSheet title={MONITOR_TEXT.exampleTitle} onClose={() => setIsOpen(false)}>
          <StripSweep strip={strip} />
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'flex-start', gap: SPACE.xs },
});
