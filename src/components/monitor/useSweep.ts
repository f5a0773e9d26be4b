import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import {
  cancelAnimation,
  ReduceMotion,
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useLayoutWidth } from '@/components/strip/useLayoutWidth';
import { SIZE } from '@/design/metrics';

import { countPages, createSweepGeometry, type SweepGeometry } from './sweepGeometry';
import { useIsScreenReaderOn } from './useIsScreenReaderOn';

interface SweepLayout {
  readonly geometry: SweepGeometry;
  readonly onLayout: (event: LayoutChangeEvent) => void;
}

export interface Sweep extends SweepLayout {
  /** The time for which the sweep has run. It advances on the UI thread. */
  readonly positionMs: SharedValue<number>;
  readonly pageCount: number;
  readonly isRunning: boolean;
  readonly hasEnded: boolean;
  readonly pause: () => void;
  /** Starts again from the beginning if the sweep has ended. */
  readonly resume: () => void;
}

interface SweepOptions {
  readonly durationMs: number;
  readonly maxHeight: number;
  /** Read on mount. If it is omitted, the sweep runs from the start. */
  readonly pausedAtMs?: number;
  /** Called whenever the sweep starts or stops, and so also on unmount. */
  readonly onCheckpoint?: (positionMs: number) => void;
  readonly onEnd?: () => void;
}

type SweepState = 'running' | 'paused' | 'ended';

function useSweepLayout(maxHeight: number): SweepLayout {
  const { width: windowWidth, scale: pixelRatio } = useWindowDimensions();
  const { width, onLayout } = useLayoutWidth(Math.min(windowWidth, SIZE.stripMaxWidth));
  const isMotionReduced = useReducedMotion();
  const isPaged = useIsScreenReaderOn() || isMotionReduced;
  return { geometry: createSweepGeometry({ width, maxHeight, pixelRatio, isPaged }), onLayout };
}

/** The first frame can be timed before the animation's start, which would move the sweep back. */
function easeLinearly(progress: number): number {
  'worklet';
  return Math.max(progress, 0);
}

/** It follows the frame clock, so a dropped frame does not slow the trace. */
function advanceInRealTime(
  positionMs: SharedValue<number>,
  startMs: number,
  endMs: number,
  onEnd: () => void,
): void {
  const duration = endMs - startMs;
  const timing = { duration, easing: easeLinearly, reduceMotion: ReduceMotion.Never };
  positionMs.set(
    withTiming(endMs, timing, (isFinished) => {
      if (isFinished) scheduleOnRN(onEnd);
    }),
  );
}

/** Leaving the app pauses the sweep, and only `resume` starts it again. */
export function useSweep(options: SweepOptions): Sweep {
  const { durationMs, maxHeight, pausedAtMs, onCheckpoint, onEnd } = options;
  const { geometry, onLayout } = useSweepLayout(maxHeight);
  const positionMs = useSharedValue(pausedAtMs ?? 0);
  const [state, setState] = useState<SweepState>(pausedAtMs === undefined ? 'running' : 'paused');
  // On a phone, `get` returns the old value until the UI thread has applied a `set`.
  const isRewindPendingRef = useRef(false);
  const isRunning = useIsFocused() && state === 'running';
  const pageCount = countPages(geometry, durationMs);
  // A short last page is held for as long as the others, and stays in view at the end.
  const endMs = geometry.isPaged ? pageCount * geometry.pageMs - 1 : durationMs;
  const reportCheckpoint = useEffectEvent(() => onCheckpoint?.(positionMs.get()));
  const reportEnd = useEffectEvent(() => {
    setState('ended');
    onEnd?.();
  });

  useEffect(() => {
    if (!isRunning) return;
    reportCheckpoint();
    const startMs = isRewindPendingRef.current ? 0 : positionMs.get();
    isRewindPendingRef.current = false;
    advanceInRealTime(positionMs, startMs, endMs, () => reportEnd());
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') setState('paused');
    });
    return () => {
      subscription.remove();
      cancelAnimation(positionMs);
      reportCheckpoint();
    };
  }, [isRunning, positionMs, endMs]);

  return {
    geometry,
    onLayout,
    positionMs,
    pageCount,
    isRunning,
    hasEnded: state === 'ended',
    pause: () => setState('paused'),
    resume: () => {
      if (state === 'ended') {
        positionMs.set(0);
        isRewindPendingRef.current = true;
      }
      setState('running');
    },
  };
}

/** The number of whole `intervalMs` in `positionMs`. The caller renders only when it changes. */
export function useIntervalCount(positionMs: SharedValue<number>, intervalMs: number): number {
  const [count, setCount] = useState(0);
  useAnimatedReaction(
    () => Math.floor(positionMs.get() / intervalMs),
    (newCount, previousCount) => {
      if (newCount !== previousCount) scheduleOnRN(setCount, newCount);
    },
  );
  return count;
}
