import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { CALIPER_TEXT, STRIP_TEXT } from '@/constants/stripText';
import { CORNER, SIZE } from '@/design/metrics';
import { formatSpokenInterval } from '@/ecg/formatInterval';

import { getScrollX, type Viewport } from '../scroll/viewport';
import { getSliderProps } from '../sliderProps';

import { getHandleX } from './caliperHandles';
import { getPartTimeMs, type CaliperPart } from './caliperSpan';
import { formatReading } from './formatReading';
import type { Calipers } from './useCalipers';

interface CaliperSliderProps {
  readonly part: CaliperPart;
  readonly calipers: Calipers;
  readonly viewport: Viewport;
}

/**
 * The keyboard and screen reader target of one part. It stays inside the viewport, because TalkBack
 * skips a clipped view and a browser scrolls the clipping element to show one.
 */
export function CaliperSlider({ part, calipers, viewport }: CaliperSliderProps): ReactElement {
  const { liveSpan, settledSpan, readingFormat, nudgePart } = calipers;
  const position = useAnimatedStyle(() => {
    const centerX = getHandleX(liveSpan.get(), part, viewport.ptPerMs) - getScrollX(viewport);
    const x = clamp(centerX - SIZE.touchTarget / 2, 0, viewport.width - SIZE.touchTarget);
    return { transform: [{ translateX: x }] };
  });
  const timeMs = getPartTimeMs(settledSpan, part);
  const spokenFormat = { ...readingFormat, formatInterval: formatSpokenInterval };
  const reading = formatReading({ ...settledSpan, activePart: part }, spokenFormat);
  const sliderProps = getSliderProps({
    label: CALIPER_TEXT.parts[part],
    value: timeMs,
    maxValue: viewport.durationMs,
    valueText: STRIP_TEXT.formatCaliperValue(reading, timeMs / 1000),
    onStep: (stepCount) => nudgePart(stepCount, part),
  });
  return <Animated.View {...sliderProps} style={[styles.slider, position]} />;
}

const styles = StyleSheet.create({
  slider: {
    position: 'absolute',
    bottom: 0,
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    borderRadius: CORNER.label,
  },
});
