import { useEffectEvent, useLayoutEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { useKeyedState } from '@/components/controls/useKeyedState';
import { formatInterval } from '@/ecg/formatInterval';
import type { Measurement } from '@/ecg/intervals/beatIntervals';
import { getStripId, type Strip } from '@/ecg/strip';
import { useIntervalUnit } from '@/state/useIntervalUnit';

import { getCenterMs, revealTime, type Viewport } from '../scroll/viewport';

import {
  CALIPER_STEP_MS,
  createInitialSpan,
  getPartTimeMs,
  getReadingMs,
  movePart,
  restoreSpan,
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

/** A question that the calipers answer. */
export interface CaliperTask {
  /** A change resets scroll, zoom and calipers. */
  readonly key: string | number;
  readonly initialMeasurement?: Measurement | null;
  /** Called after each drag or nudge that moves a leg. */
  readonly onMeasure: (measurement: Measurement) => void;
}

interface CaliperOptions {
  readonly strip: Strip;
  readonly viewport: Viewport;
  readonly isRateHidden: boolean;
  /** The viewer holds this state, because its layout depends on it. */
  readonly isOn: boolean;
  readonly setIsOn: (isOn: boolean) => void;
  readonly task?: CaliperTask;
  readonly initialCenterMs: number;
}

export function useCalipers(options: CaliperOptions): Calipers {
  const { strip, viewport, isRateHidden, isOn, setIsOn, task, initialCenterMs } = options;
  const unit = useIntervalUnit();
  const resetKey = `${getStripId(strip)}/${task?.key}`;
  const restoredSpan = task?.initialMeasurement && restoreSpan(task.initialMeasurement);
  const initialSpan = restoredSpan ?? createInitialSpan(initialCenterMs);
  const [isMarching, setIsMarching] = useKeyedState(resetKey, false);
  const [settledSpan, setSettledSpan] = useKeyedState(resetKey, initialSpan);
  const liveSpan = useSharedValue(settledSpan);
  const readingFormat = { unit, formatInterval, cycles: isRateHidden ? [] : listCycles(strip) };

  const resetLiveSpan = useEffectEvent(() => liveSpan.set(settledSpan));
  useLayoutEffect(() => resetLiveSpan(), [resetKey]);

  const settleSpan = (span: CaliperSpan): void => {
    setSettledSpan(span);
    const hasMoved = span.fromMs !== settledSpan.fromMs || span.toMs !== settledSpan.toMs;
    if (!hasMoved || span.activePart === null) return;
    task?.onMeasure({ durationMs: getReadingMs(span), fromMs: Math.round(span.fromMs) });
  };
  const setSpan = (span: CaliperSpan): void => {
    liveSpan.set(span);
    settleSpan(span);
  };
  return {
    isOn,
    isMarching,
    readingFormat,
    liveSpan,
    settledSpan,
    setSettledSpan: settleSpan,
    toggleCalipers: () => {
      const centerMs = getCenterMs(viewport);
      const distanceMs = Math.abs(getPartTimeMs(settledSpan, 'bar') - centerMs);
      const isSpanReused = settledSpan.activePart !== null && distanceMs < viewport.visibleMs / 2;
      if (!isOn) setSpan(isSpanReused ? settledSpan : createInitialSpan(centerMs));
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
