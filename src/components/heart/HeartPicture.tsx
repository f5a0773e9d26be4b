import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { DrawingCanvas } from '@/components/strip/canvas/DrawingCanvas';
import { HEART_TEXT } from '@/constants/heartText';
import { useColors } from '@/design/colorScheme';
import { HEART_SIZE } from '@/design/heartMetrics';
import { drawBlock, drawHeart } from '@/drawing/drawHeart';
import type { Drawing } from '@/drawing/drawingContext';
import {
  getPointAlong,
  PATHWAY_LINES,
  SITE_POINTS,
  type FlattenedPath,
} from '@/drawing/heartAnatomy';
import type { BlockSite, Pathway, Site } from '@/ecg/heart/heartEvents';
import type { HeartState } from '@/ecg/heart/heartState';
import type { HeartTimeline } from '@/ecg/heart/heartTimeline';

import { ChamberLayer } from './ChamberLayer';
import { getCircleStyle } from './circleStyle';

const { width, height } = HEART_SIZE;
const FIRING_START_SCALE = 0.6;

interface MarkerProps {
  readonly state: DerivedValue<HeartState>;
}

function FiringMarker({ state, site }: MarkerProps & { readonly site: Site }): ReactElement {
  const { measurement } = useColors();
  const motion = useAnimatedStyle(() => {
    const progress = state.get().firings[site];
    const scale = FIRING_START_SCALE + (1 - FIRING_START_SCALE) * (progress ?? 0);
    return { opacity: progress === undefined ? 0 : 1, transform: [{ scale }] };
  });
  const shape = getCircleStyle(SITE_POINTS[site], HEART_SIZE.firing);
  return (
    <Animated.View style={[shape, styles.ring, { borderColor: measurement }, motion]}>
      <View style={[styles.ringCenter, { backgroundColor: measurement }]} />
    </Animated.View>
  );
}

interface ImpulseMarkerProps extends MarkerProps {
  readonly pathway: Pathway;
  readonly line: FlattenedPath;
}

function ImpulseMarker({ state, pathway, line }: ImpulseMarkerProps): ReactElement {
  const { measurement, paper } = useColors();
  const motion = useAnimatedStyle(() => {
    const progress = state.get().impulses[pathway];
    const { x, y } = getPointAlong(line, progress ?? 0);
    return {
      opacity: progress === undefined ? 0 : 1,
      transform: [{ translateX: x }, { translateY: y }],
    };
  });
  return (
    <Animated.View
      style={[styles.dot, { backgroundColor: measurement, borderColor: paper }, motion]}
    />
  );
}

function BlockMarker({ state, site }: MarkerProps & { readonly site: BlockSite }): ReactElement {
  const colors = useColors();
  const draw: Drawing = (context) => drawBlock(context, site, colors.incorrect);
  const visibility = useAnimatedStyle(() => ({
    opacity: state.get().blockSites.includes(site) ? 1 : 0,
  }));
  return (
    <Animated.View testID={`block-${site}`} style={[StyleSheet.absoluteFill, visibility]}>
      <DrawingCanvas draw={draw} width={width} height={height} />
    </Animated.View>
  );
}

interface HeartPictureProps extends MarkerProps {
  readonly timeline: HeartTimeline;
}

/** Drawn once for a strip. `state` then moves its views by transform and opacity alone. */
export function HeartPicture({ timeline, state }: HeartPictureProps): ReactElement {
  const colors = useColors();
  const pathways = [...new Set(timeline.impulses.map(({ pathway }) => pathway))];
  const firingSites = [...new Set(timeline.firings.map(({ site }) => site))];
  const blockSites = [...new Set(timeline.blocks.map(({ site }) => site))];
  const draw: Drawing = (context) => drawHeart(context, { pathways, firingSites }, colors);
  return (
    <View accessible role="img" aria-label={HEART_TEXT.picture} style={styles.picture}>
      <ChamberLayer chambers="atria" state={state} timeline={timeline} />
      <ChamberLayer chambers="ventricles" state={state} timeline={timeline} />
      <View style={StyleSheet.absoluteFill}>
        <DrawingCanvas draw={draw} width={width} height={height} />
      </View>
      {blockSites.map((site) => (
        <BlockMarker key={site} state={state} site={site} />
      ))}
      {firingSites.map((site) => (
        <FiringMarker key={site} state={state} site={site} />
      ))}
      {pathways.flatMap((pathway) =>
        PATHWAY_LINES[pathway].map((line, index) => (
          <ImpulseMarker key={`${pathway}/${index}`} state={state} pathway={pathway} line={line} />
        )),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { width, height },
  ring: { alignItems: 'center', justifyContent: 'center', borderWidth: HEART_SIZE.firingRing },
  ringCenter: {
    width: HEART_SIZE.firing / 2,
    height: HEART_SIZE.firing / 2,
    borderRadius: HEART_SIZE.firing,
  },
  dot: {
    ...getCircleStyle({ x: 0, y: 0 }, HEART_SIZE.impulse),
    borderWidth: HEART_SIZE.impulseRing,
  },
});
