import { useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATION_MS } from '@/design/metrics';

import { convertXToTime, type Viewport } from './viewport';

/** The time at the viewport's left edge, debounced on the UI thread so that React skips scrolls. */
export function useSettledStartMs(viewport: Viewport): number {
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
