import type { SharedValue } from 'react-native-reanimated';

import { revealTime, type Viewport } from '../scroll/viewport';

/** One instant of a strip, which the learner can drag, step through or play. */
export interface StripCursor {
  readonly timeMs: SharedValue<number>;
  readonly isPlaying: boolean;
  readonly setIsPlaying: (isPlaying: boolean) => void;
  /** The time of the current step, which React knows without following each frame. */
  readonly valueMs: number;
  readonly valueText: string;
  /** The time stepCount steps from the current one, limited to the first and the last. */
  readonly getStepTimeMs: (stepCount: number) => number;
}

/** Stops playback, and scrolls if timeMs is out of view. */
export function moveCursor(cursor: StripCursor, viewport: Viewport, timeMs: number): void {
  cursor.setIsPlaying(false);
  revealTime(viewport, timeMs);
  cursor.timeMs.set(timeMs);
}
