import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/controls/Typography';
import { MONITOR_TEXT } from '@/constants/monitorText';
import { useColors } from '@/design/colorScheme';
import { SIZE, SPACE } from '@/design/metrics';
import { MONITOR_RATE_INTERVAL_MS, MONITOR_SIZE } from '@/design/monitorMetrics';
import { getDurationMs } from '@/drawing/projection';
import { getMonitorRateBpm } from '@/ecg/monitor/monitorRate';
import type { MonitorSignal } from '@/ecg/monitor/monitorTrace';

import { SweepPage } from './SweepPage';
import { useIntervalCount, type Sweep } from './useSweep';

interface MonitorDisplayProps {
  readonly signal: MonitorSignal;
  readonly sweep: Sweep;
}

function WakeLock(): null {
  // Releasing rejects if a browser refused the lock, or if Android has destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function RateReadout({ signal, sweep }: MonitorDisplayProps): ReactElement {
  const { isPaged, pageMs } = sweep.geometry;
  const intervalMs = isPaged ? pageMs : MONITOR_RATE_INTERVAL_MS;
  const elapsedMs = intervalMs * useIntervalCount(sweep.positionMs, intervalMs);
  const shownMs = Math.min(isPaged ? elapsedMs + pageMs : elapsedMs, getDurationMs(signal));
  return (
    <View style={styles.rate}>
      <Typography variant="figureSmall" color="muted">
        {MONITOR_TEXT.rate}
      </Typography>
      <Typography variant="figureLarge" testID="monitor-rate">
        {MONITOR_TEXT.formatRate(getMonitorRateBpm(signal, shownMs))}
      </Typography>
    </View>
  );
}

/** A sweeping trace and its heart rate. The screen stays awake while it runs. */
export function MonitorDisplay({ signal, sweep }: MonitorDisplayProps): ReactElement {
  const colors = useColors();
  const { geometry, positionMs, pageCount, isRunning, onLayout } = sweep;
  return (
    <View
      accessible
      role="img"
      aria-label={MONITOR_TEXT.monitorLabel}
      onLayout={onLayout}
      style={[styles.monitor, { backgroundColor: colors.paper, borderColor: colors.border }]}
    >
      <View style={styles.readouts}>
        <Typography variant="figureSmall" color="muted">
          {MONITOR_TEXT.lead}
        </Typography>
        <RateReadout signal={signal} sweep={sweep} />
      </View>
      <View style={[styles.pages, { width: geometry.width, height: geometry.height }]}>
        {Array.from({ length: pageCount }, (_, pageIndex) => (
          <SweepPage
            key={pageIndex}
            signal={signal}
            geometry={geometry}
            pageIndex={pageIndex}
            positionMs={positionMs}
          />
        ))}
      </View>
      {isRunning && <WakeLock />}
    </View>
  );
}

const styles = StyleSheet.create({
  monitor: { width: '100%', borderTopWidth: SIZE.border, borderBottomWidth: SIZE.border },
  readouts: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    minHeight: MONITOR_SIZE.readoutLane,
    paddingTop: SPACE.sm,
    paddingHorizontal: SPACE.md,
  },
  rate: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.sm },
  pages: { overflow: 'hidden' },
});
