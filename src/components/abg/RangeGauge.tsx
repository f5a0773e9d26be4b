import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatAnalyteValue } from '@/abg/gasWording';
import { getGaugePosition } from '@/abg/gaugePosition';
import { NORMAL_RANGES, type Analyte } from '@/abg/normalRanges';
import { Typography } from '@/components/controls/Typography';
import { useColors } from '@/design/colorScheme';
import { CORNER, SIZE } from '@/design/metrics';

interface RangeGaugeProps {
  readonly analyte: Analyte;
  readonly value: number;
}

/** Decorative: the step that reveals it states the same level in words. */
export function RangeGauge({ analyte, value }: RangeGaugeProps): ReactElement {
  const colors = useColors();
  const { min, max } = NORMAL_RANGES[analyte];
  const markerLeft = `${100 * getGaugePosition(analyte, value)}%` as const;
  return (
    <View aria-hidden style={styles.gauge}>
      <View style={styles.scale}>
        <View style={[styles.track, { backgroundColor: colors.border }]} />
        <View style={[styles.normalBand, { backgroundColor: colors.muted }]} />
        <View style={[styles.marker, { left: markerLeft, backgroundColor: colors.measurement }]} />
      </View>
      <View style={styles.limits}>
        {[min, max].map((limit) => (
          <Typography key={limit} variant="figureSmall" color="muted" style={styles.limit}>
            {formatAnalyteValue(analyte, limit)}
          </Typography>
        ))}
      </View>
    </View>
  );
}

const ONE_THIRD = `${100 / 3}%` as const;
const MARKER_RADIUS = SIZE.gaugeMarker / 2;

const styles = StyleSheet.create({
  // The track overhangs the scale, so that a marker at either end stays on it.
  gauge: { paddingHorizontal: MARKER_RADIUS },
  scale: { height: SIZE.gaugeMarker, alignItems: 'center', justifyContent: 'center' },
  track: {
    position: 'absolute',
    left: -MARKER_RADIUS,
    right: -MARKER_RADIUS,
    height: SIZE.gaugeTrack,
    borderRadius: CORNER.pill,
  },
  normalBand: { width: ONE_THIRD, height: SIZE.gaugeTrack },
  marker: {
    position: 'absolute',
    width: SIZE.gaugeMarker,
    height: SIZE.gaugeMarker,
    marginLeft: -MARKER_RADIUS,
    borderRadius: CORNER.pill,
  },
  limits: { flexDirection: 'row', justifyContent: 'center' },
  limit: { width: ONE_THIRD, textAlign: 'center' },
});
