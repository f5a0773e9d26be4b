import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { useKeyedState } from '@/components/controls/useKeyedState';
import { formatInterval } from '@/ecg/formatInterval';
import { getStripId, type Strip } from '@/ecg/strip';
import { useIntervalUnit } from '@/state/useIntervalUnit';

import { getCenterMs, revealTime, type Viewport } from '../scroll/viewport';
import {
  CALIPER_STEP_MS,
  createInitialSpan,
  getPartTimeMs,
  movePart,
  type CaliperPart,
  type CaliperSpan,
} from './caliperSpan';
import { listCycles, type ReadingFormat } from './formatReading';

export interface Calipers {
  readonly isOn: boolean;
  readonly isMarching: boolean;
  readonly readingFormat: ReadingFormat;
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

interface CaliperOptions {
  readonly strip: Strip;
  readonly viewport: Viewport;
  readonly isRateHidden: boolean;
  /** The viewer holds this state, because its layout depends on it. */
  readonly isOn: boolean;
  readonly setIsOn: (isOn: boolean) => void;
}

export function useCalipers(options: CaliperOptions): Calipers {
  const { strip, viewport, isRateHidden, isOn, setIsOn } = options;
  const unit = useIntervalUnit();
  const [isMarching, setIsMarching] = useKeyedState(getStripId(strip), false);
  const [settledSpan, setSettledSpan] = useKeyedState(getStripId(strip), createInitialSpan(0));
  const liveSpan = useSharedValue(settledSpan);
  const readingFormat = { unit, formatInterval, cycles: isRateHidden ? [] : listCycles(strip) };
  const setSpan = (span: CaliperSpan): void => {
    liveSpan.set(span);
    setSettledSpan(span);
  };
  return {
    isOn,
    isMarching,
    readingFormat,
    liveSpan,
    settledSpan,
    setSettledSpan,
    toggleCalipers: () => {
      const centerMs = getCenterMs(viewport);
      const distanceMs = Math.abs(getPartTimeMs(settledSpan, 'bar') - centerMs);
      const isKept = settledSpan.activePart !== null && distanceMs < viewport.visibleMs / 2;
      if (!isOn) setSpan(isKept ? settledSpan : createInitialSpan(centerMs));
      setIsOn(!isOn);
    },
    toggleMarch: () => setIsMarching(!isMarching),
    nudgePart: (stepCount, requestedPart) => {
      const part = requestedPart ?? settledSpan.activePart ?? 'rightLeg';
      const span = movePart(settledSpan, part, stepCount * CALIPER_STEP_MS, viewport.durationMs);
      setSpan(span);
      revealTime(viewport, getPartTimeMs(span, span.activePart ?? part));
    },
  };
}
