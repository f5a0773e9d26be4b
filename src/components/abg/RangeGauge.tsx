import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GasValues } from '@/abg/abgCase';
import { formatNormalRange } from '@/abg/gasWording';
import { getGaugePosition } from '@/abg/gaugePosition';
import { getLevel, type Analyte, type Level } from '@/abg/normalRanges';
import { Typography } from '@/components/controls/Typography';
import { useColors } from '@/design/colorScheme';
import { CORNER, SIZE } from '@/design/metrics';
import { useGasUnit } from '@/state/useGasUnit';

interface RangeGaugeProps {
  readonly analyte: Analyte;
  readonly gas: GasValues;
}

/** Decorative: the step that reveals it states the same level in words. */
export function RangeGauge({ analyte, gas }: RangeGaugeProps): ReactElement {
  const colors = useColors();
  const unit = useGasUnit();
  const markerLeft = `${100 * getGaugePosition(analyte, gas[analyte])}%` as const;
  const marginLeft = MARKER_OFFSETS[getLevel(gas, analyte)];
  return (
    <View aria-hidden>
      <View style={styles.scale}>
        <View style={[styles.track, { backgroundColor: colors.border }]} />
        <View style={[styles.normalBand, { backgroundColor: colors.muted }]} />
        <View
          style={[
            styles.marker,
            { left: markerLeft, marginLeft, backgroundColor: colors.measurement },
          ]}
        />
      </View>
      <Typography variant="caption" color="muted" style={styles.range}>
        {formatNormalRange(analyte, unit)}
      </Typography>
    </View>
  );
}

const ONE_THIRD = `${100 / 3}%` as const;
/** An abnormal marker clears the normal band, however close its value is to a limit. */
const MARKER_OFFSETS: Readonly<Record<Level, number>> = {
  low: -SIZE.gaugeMarker,
  normal: -SIZE.gaugeMarker / 2,
  high: 0,
};

const styles = StyleSheet.create({
  // The track overhangs the scale, so that a marker at either end stays on it.
  scale: {
    marginHorizontal: SIZE.gaugeMarker,
    height: SIZE.gaugeMarker,
    alignItems: 'center',
    justifyContent: 'center',
  },
  track: {
    position: 'absolute',
    left: -SIZE.gaugeMarker,
    right: -SIZE.gaugeMarker,
    height: SIZE.gaugeTrack,
    borderRadius: CORNER.pill,
  },
  normalBand: { width: ONE_THIRD, height: SIZE.gaugeTrack },
  marker: {
    position: 'absolute',
    width: SIZE.gaugeMarker,
    height: SIZE.gaugeMarker,
    borderRadius: CORNER.pill,
  },
  range: { textAlign: 'center' },
});
