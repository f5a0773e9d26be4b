import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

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
  return (nextStrip ? [strip, nextStrip] : [strip]).map((layerStrip) => (
    <View
      key={`${layerStrip.rhythmId}/${layerStrip.seed}`}
      collapsable={false}
      style={[StyleSheet.absoluteFill, layerStrip !== strip && styles.hidden]}
    >
      {renderLayer(layerStrip)}
    </View>
  ));
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
});
