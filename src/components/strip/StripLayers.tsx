import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/design/colorScheme';
import type { Strip } from '@/ecg/strip';

export interface StripPair {
  readonly strip: Strip;
  /** Drawn ahead, out of sight, so that it appears without a redraw when it becomes `strip`. */
  readonly nextStrip?: Strip;
}

interface StripLayersProps extends StripPair {
  readonly renderLayer: (layerStrip: Strip) => ReactElement;
}

/** A double buffer. Each layer is keyed by its strip, so it stays mounted as it becomes visible. */
export function StripLayers({ strip, nextStrip, renderLayer }: StripLayersProps): ReactElement[] {
  const backgroundColor = useColors().paper;
  return (nextStrip ? [strip, nextStrip] : [strip]).map((layerStrip) => (
    <View
      key={`${layerStrip.rhythmId}/${layerStrip.seed}`}
      collapsable={false}
      style={[StyleSheet.absoluteFill, { backgroundColor }, layerStrip !== strip && styles.covered]}
    >
      {renderLayer(layerStrip)}
    </View>
  ));
}

const styles = StyleSheet.create({
  // A browser uploads a covered canvas ahead of time, but not a transparent one.
  covered: { zIndex: -1 },
});
