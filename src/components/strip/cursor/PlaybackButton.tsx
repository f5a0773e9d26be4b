import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { useFrameCallback, useReducedMotion } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { PillButton } from '@/components/controls/PillButton';
import { CURSOR_TEXT } from '@/constants/stripText';

import { getCenterMs, scrollByDistance } from '../scroll/viewport';

import type { CursorProps } from './CursorControl';
import { moveCursor } from './stripCursor';

/** Constant, so that intervals keep their proportions. A P wave lasts a second. */
const PLAYBACK_RATE = 0.1;
/** A stalled frame must not skip a wave. */
const MAX_FRAME_MS = 100;

/** Advances the cursor while it plays. Pauses at the end, under another screen and in the background. */
function usePlayback({ cursor, viewport }: CursorProps): void {
  const { timeMs, isPlaying, setIsPlaying } = cursor;
  const isFocused = useIsFocused();
  const { setActive } = useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    const advanceMs = PLAYBACK_RATE * Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_MS);
    const nextMs = Math.min(timeMs.get() + advanceMs, viewport.durationMs);
    timeMs.set(nextMs);
    if (nextMs > getCenterMs(viewport)) scrollByDistance(viewport, advanceMs * viewport.ptPerMs);
    if (nextMs === viewport.durationMs) scheduleOnRN(setIsPlaying, false);
  }, false);

  useEffect(() => {
    if (!isPlaying || !isFocused) return;
    setActive(true);
    const subscription = AppState.addEventListener('change', () => setIsPlaying(false));
    return () => {
      subscription.remove();
      setActive(false);
      setIsPlaying(false);
    };
  }, [isPlaying, isFocused, setActive, setIsPlaying]);
}

function PlayButton({ cursor, viewport }: CursorProps): ReactElement {
  const { timeMs, isPlaying, setIsPlaying } = cursor;
  usePlayback({ cursor, viewport });
  const togglePlayback = (): void => {
    if (Math.round(timeMs.get()) >= viewport.durationMs) moveCursor(cursor, viewport, 0);
    setIsPlaying(!isPlaying);
  };
  return (
    <PillButton
      isCompact
      tone="inverse"
      icon={isPlaying ? 'pause' : 'play'}
      label={isPlaying ? CURSOR_TEXT.pause : CURSOR_TEXT.play}
      onPress={togglePlayback}
    />
  );
}

/** After the last step it returns to the first. */
function StepButton({ cursor, viewport }: CursorProps): ReactElement {
  const stepCount = cursor.getStepTimeMs(1) > cursor.valueMs ? 1 : -Infinity;
  return (
    <PillButton
      isCompact
      isRepeatable
      tone="inverse"
      icon="play-skip-forward"
      label={CURSOR_TEXT.step}
      onPress={() => moveCursor(cursor, viewport, cursor.getStepTimeMs(stepCount))}
    />
  );
}

export function PlaybackButton(props: CursorProps): ReactElement {
  return useReducedMotion() ? <StepButton {...props} /> : <PlayButton {...props} />;
}
