import { clamp, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { DURATION_MS, SIZE } from '@/design/metrics';
import { roundToPixel, type PaperGeometry } from '@/drawing/paperGeometry';

/** The visible part of the paper. */
export interface Viewport {
  /** In strip time, so that zoom and rotation keep the position. Read it through getCenterMs. */
  readonly centerMs: SharedValue<number>;
  readonly width: number;
  readonly visibleMs: number;
  readonly durationMs: number;
  readonly ptPerMs: number;
  readonly pixelRatio: number;
  readonly isScrollable: boolean;
}

export function useViewport(geometry: PaperGeometry, width: number): Viewport {
  const centerMs = useSharedValue(0);
  const { ptPerMs, pixelRatio, width: paperWidth } = geometry;
  return {
    centerMs,
    width,
    ptPerMs,
    pixelRatio,
    visibleMs: width / ptPerMs,
    durationMs: Math.round(paperWidth / ptPerMs),
    isScrollable: paperWidth - width >= 1,
  };
}

export function clampCenterMs({ visibleMs, durationMs }: Viewport, centerMs: number): number {
  'worklet';
  return clamp(centerMs, visibleMs / 2, durationMs - visibleMs / 2);
}

export function getCenterMs(viewport: Viewport): number {
  'worklet';
  return clampCenterMs(viewport, viewport.centerMs.get());
}

/** The paper's x at the viewport's left edge, in whole pixels so that the grid stays sharp. */
export function getScrollX(viewport: Viewport): number {
  'worklet';
  const scrollX = getCenterMs(viewport) * viewport.ptPerMs - viewport.width / 2;
  return roundToPixel(scrollX, viewport.pixelRatio);
}

export function convertXToTime(viewport: Viewport, x: number): number {
  'worklet';
  return (x + getScrollX(viewport)) / viewport.ptPerMs;
}

export function scrollByDistance(viewport: Viewport, distance: number): void {
  'worklet';
  const centerMs = getCenterMs(viewport) + distance / viewport.ptPerMs;
  viewport.centerMs.set(clampCenterMs(viewport, centerMs));
}

export function animateToCenter(viewport: Viewport, centerMs: number): void {
  viewport.centerMs.set(getCenterMs(viewport));
  viewport.centerMs.set(
    withTiming(clampCenterMs(viewport, centerMs), { duration: DURATION_MS.fast }),
  );
}

/** Scrolls the least distance that brings timeMs clear of both edges. */
export function revealTime(viewport: Viewport, timeMs: number): void {
  const margin = SIZE.touchTarget / 2;
  const x = timeMs * viewport.ptPerMs - getScrollX(viewport);
  scrollByDistance(viewport, x - clamp(x, margin, viewport.width - margin));
}
