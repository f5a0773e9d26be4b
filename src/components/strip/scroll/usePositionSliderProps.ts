import { useState } from 'react';
import type { ViewProps } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { STRIP_TEXT } from '@/constants/stripText';
import { DURATION_MS } from '@/design/metrics';

import { getSliderProps } from '../sliderProps';

import { convertXToTime, scrollByDistance, type Viewport } from './viewport';

const SCROLL_STEP_MS = 400;

/** The time at the viewport's left edge, debounced on the UI thread so that React skips scrolls. */
function useSettledStartMs(viewport: Viewport): number {
  const [settledStartMs, setSettledStartMs] = useState(0);
  const timeoutId = useSharedValue<ReturnType<typeof setTimeout> | null>(null);
  useAnimatedReaction(
    () => Math.round(convertXToTime(viewport, 0)),
    (startMs, previousStartMs) => {
      if (startMs === (previousStartMs ?? 0)) return;
      const pendingId = timeoutId.get();
      if (pendingId !== null) clearTimeout(pendingId);
      timeoutId.set(setTimeout(() => scheduleOnRN(setSettledStartMs, startMs), DURATION_MS.fast));
    },
  );
  return settledStartMs;
}

/** Props for the view through which a keyboard or a screen reader scrolls the strip. */
export function usePositionSliderProps(viewport: Viewport, label: string): ViewProps {
  const startMs = useSettledStartMs(viewport);
  const { visibleMs, durationMs, ptPerMs } = viewport;
  return getSliderProps({
    label,
    value: startMs,
    maxValue: durationMs - visibleMs,
    valueText: STRIP_TEXT.formatVisibleRange(startMs / 1000, (startMs + visibleMs) / 1000),
    onStep: (stepCount) => scrollByDistance(viewport, stepCount * SCROLL_STEP_MS * ptPerMs),
  });
}
