import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { useColors } from '@/design/colorScheme';
import { HEART_SIZE } from '@/design/heartMetrics';
import {
  CHAMBER_BOUNDS,
  CHAMBER_OUTLINES,
  convertToBoundsFrame,
  SITE_POINTS,
  VALVE_PLANE_RADIANS,
  WAVELET_CENTERS,
  type Point,
} from '@/drawing/heartAnatomy';
import type { Chambers, Site } from '@/ecg/heart/heartEvents';
import type { HeartState } from '@/ecg/heart/heartState';
import type { HeartTimeline } from '@/ecg/heart/heartTimeline';

import { getCircleStyle } from './circleStyle';

/** Each wavelet has its own cycle, so that their pattern does not repeat. */
const WAVELET_CYCLE_MS = { shortest: 140, step: 13 };

interface ChamberProps {
  readonly chambers: Chambers;
  readonly state: DerivedValue<HeartState>;
}

/** A disc that grows from its site until it covers both chambers, and then fades. */
function Wavefront({
  chambers,
  state,
  site,
}: ChamberProps & { readonly site: Site }): ReactElement {
  const colors = useColors();
  const center = SITE_POINTS[site];
  const reach = Math.max(
    ...CHAMBER_OUTLINES[chambers].flat().map(({ x, y }) => Math.hypot(x - center.x, y - center.y)),
  );
  const motion = useAnimatedStyle(() => {
    const wavefront = state.get().wavefronts[chambers][site];
    return { opacity: wavefront?.strength ?? 0, transform: [{ scale: wavefront?.spread ?? 1 }] };
  });
  const shape = getCircleStyle(
    convertToBoundsFrame(center, chambers),
    2 * (reach + HEART_SIZE.outline),
  );
  return (
    <Animated.View
      testID={`wavefront-${chambers}`}
      style={[shape, { backgroundColor: colors.depolarized }, motion]}
    />
  );
}

interface WaveletProps extends ChamberProps {
  readonly center: Point;
  readonly index: number;
}

function Wavelet({ chambers, state, center, index }: WaveletProps): ReactElement {
  const colors = useColors();
  const cycleMs = WAVELET_CYCLE_MS.shortest + index * WAVELET_CYCLE_MS.step;
  const motion = useAnimatedStyle(() => {
    const angle = (2 * Math.PI * state.get().timeMs) / cycleMs + index;
    return {
      transform: [
        { translateX: HEART_SIZE.waveletTravel * Math.cos(angle) },
        { translateY: HEART_SIZE.waveletTravel * Math.sin(angle / Math.SQRT2) },
        { scale: (3 + Math.sin(angle / 2)) / 4 },
      ],
    };
  });
  const shape = getCircleStyle(convertToBoundsFrame(center, chambers), HEART_SIZE.wavelet);
  return <Animated.View style={[shape, { backgroundColor: colors.depolarized }, motion]} />;
}

function UnknownAtriaFill({ state }: Pick<ChamberProps, 'state'>): ReactElement {
  const colors = useColors();
  const visibility = useAnimatedStyle(() => ({ opacity: state.get().areAtriaUnknown ? 1 : 0 }));
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.unknownChamber }, visibility]}
    />
  );
}

interface ChamberLayerProps extends ChamberProps {
  readonly timeline: HeartTimeline;
}

/** What shows through the stencil's holes for one pair of chambers, clipped at the valves. */
export function ChamberLayer({ chambers, state, timeline }: ChamberLayerProps): ReactElement {
  const colors = useColors();
  const { center, width, height } = CHAMBER_BOUNDS[chambers];
  const frame = { left: center.x - width / 2, top: center.y - height / 2, width, height };
  const activations = timeline.activations.filter((activation) => activation.chambers === chambers);
  const waveletCenters =
    timeline.fibrillatingChambers === chambers ? WAVELET_CENTERS[chambers] : [];
  return (
    <View style={[styles.bounds, frame, { backgroundColor: colors.paper }]}>
      {chambers === 'atria' && <UnknownAtriaFill state={state} />}
      {[...new Set(activations.map(({ site }) => site))].map((site) => (
        <Wavefront key={site} chambers={chambers} state={state} site={site} />
      ))}
      {waveletCenters.map((point, index) => (
        <Wavelet key={index} chambers={chambers} state={state} center={point} index={index} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: {
    position: 'absolute',
    overflow: 'hidden',
    transform: [{ rotate: `${VALVE_PLANE_RADIANS}rad` }],
  },
});
