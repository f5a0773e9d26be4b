import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useAnnouncement } from '@/components/controls/useAnnouncement';
import { MONITOR_TEXT } from '@/constants/monitorText';
import { SIZE } from '@/design/metrics';
import { describePage } from '@/ecg/monitor/describePage';
import type { MonitorTrace } from '@/ecg/monitor/monitorTrace';
import { useIntervalUnit } from '@/state/useIntervalUnit';

import { useIntervalCount, type Sweep } from './useSweep';

interface PageDescriptionProps {
  readonly trace: MonitorTrace;
  readonly sweep: Sweep;
}

/** Speaks the last page that has been shown whole. It is clipped away, since it tells the change. */
export function PageDescription({ trace, sweep }: PageDescriptionProps): ReactElement {
  const unit = useIntervalUnit();
  const { pageMs, isPaged } = sweep.geometry;
  const pageNumber = useIntervalCount(sweep.positionMs, pageMs) + (isPaged ? 1 : 0);
  const endMs = Math.min(pageNumber * pageMs, trace.durationMs);
  // A short last page could fall between two beats, so its description covers a full page's time.
  const description = describePage(trace, { onsetMs: endMs - pageMs, endMs }, unit);
  const text =
    pageNumber === 0 ? MONITOR_TEXT.monitorLabel : MONITOR_TEXT.formatPage(pageNumber, description);
  const liveRegionProps = useAnnouncement(text);
  return (
    <Text {...liveRegionProps} style={styles.clipped}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  clipped: { position: 'absolute', width: SIZE.border, height: SIZE.border, overflow: 'hidden' },
});
