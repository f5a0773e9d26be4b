import { useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { Strip } from '@/ecg/strip';

import { getCenterMs, revealTime, type Viewport } from '../scroll/viewport';
import { useKeyedState } from '@/components/controls/useKeyedState';
import {
  CALIPER_STEP_MS,
  createInitialSpan,
  getPartTimeMs,
  movePart,
  type CaliperPart,
  type CaliperSpan,
} from './caliperSpan';

export interface Calipers {
  readonly isOn: boolean;
  readonly isMarching: boolean;
  readonly isRateHidden: boolean;
  /** Follows a drag on the UI thread. */
  readonly liveSpan: SharedValue<CaliperSpan>;
  /** React's copy of liveSpan, updated when a drag ends. */
  readonly settledSpan: CaliperSpan;
  readonly setSettledSpan: (span: CaliperSpan) => void;
  readonly toggleCalipers: () => void;
  readonly toggleMarch: () => void;
  /** Without a part, moves the active one. */
  readonly nudgePart: (stepCount: number, part?: CaliperPart) => void;
}

export function useCalipers(strip: Strip, viewport: Viewport, isRateHidden: boolean): Calipers {
  const [isOn, setIsOn] = useKeyedState(strip, false);
  const [isMarching, setIsMarching] = useKeyedState(strip, false);
  const [settledSpan, setSettledSpan] = useState(() => createInitialSpan(viewport.visibleMs / 2));
  const liveSpan = useSharedValue(settledSpan);
  const setSpan = (span: CaliperSpan): void => {
    liveSpan.set(span);
    setSettledSpan(span);
  };
  return {
    isOn,
    isMarching,
    isRateHidden,
    liveSpan,
    settledSpan,
    setSettledSpan,
    toggleCalipers: () => {
      if (!isOn) setSpan(createInitialSpan(getCenterMs(viewport)));
      setIsOn(!isOn);
    },
    toggleMarch: () => setIsMarching(!isMarching),
    nudgePart: (stepCount, part = settledSpan.activePart ?? 'rightLeg') => {
      const span = movePart(settledSpan, part, stepCount * CALIPER_STEP_MS, viewport.durationMs);
      setSpan(span);
      revealTime(viewport, getPartTimeMs(span, span.activePart ?? part));
    },
  };
}
