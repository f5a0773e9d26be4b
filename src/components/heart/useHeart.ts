import { useLayoutEffect } from 'react';
import {
  clamp,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useKeyedState } from '@/components/controls/useKeyedState';
import type { StripCursor } from '@/components/strip/cursor/stripCursor';
import { HEART_TEXT } from '@/constants/heartText';
import { findFocusMs } from '@/ecg/findings/markStrip';
import type { Phase } from '@/ecg/heart/heartEvents';
import { getHeartState, type HeartState } from '@/ecg/heart/heartState';
import type { HeartTimeline } from '@/ecg/heart/heartTimeline';
import { findOpeningTimeMs, getKeyTimeMs } from '@/ecg/heart/phases';
import { PHASE_WORDING } from '@/ecg/heart/phaseWording';
import { getStripId, type Strip } from '@/ecg/strip';

interface Heart {
  readonly cursor: StripCursor;
  /** Follows the cursor on the UI thread. */
  readonly state: DerivedValue<HeartState>;
  readonly heading: string;
  readonly sentence: string;
}

function getPhase({ phases }: HeartTimeline, index: number): Phase {
  return phases[clamp(index, 0, phases.length - 1)] as Phase;
}

/** Joins a cursor to the heart. React renders only when the cursor enters another phase. */
export function useHeart(strip: Strip, timeline: HeartTimeline, isCovered: boolean): Heart {
  const stripId = getStripId(strip);
  const openingMs = findOpeningTimeMs(timeline.phases, findFocusMs(strip));
  const openingIndex = getHeartState(timeline, openingMs).phaseIndex;
  const [phaseIndex, setPhaseIndex] = useKeyedState(stripId, openingIndex);
  const [isPlaying, setIsPlaying] = useKeyedState(`${stripId}/${isCovered}`, false);
  const timeMs = useSharedValue(openingMs);
  const state = useDerivedValue(() => getHeartState(timeline, timeMs.get()));
  useLayoutEffect(() => timeMs.set(openingMs), [timeMs, openingMs, stripId]);
  useAnimatedReaction(
    () => state.get().phaseIndex,
    (index, previousIndex) => {
      if (previousIndex !== null && index !== previousIndex) scheduleOnRN(setPhaseIndex, index);
    },
  );
  const phase = getPhase(timeline, phaseIndex);
  const { heading, sentence } = PHASE_WORDING[phase.id];
  const valueMs = getKeyTimeMs(phase);
  const cursor: StripCursor = {
    timeMs,
    isPlaying,
    setIsPlaying,
    valueMs,
    valueText: HEART_TEXT.formatCursorValue(heading, sentence, valueMs / 1000),
    getStepTimeMs: (stepCount) => getKeyTimeMs(getPhase(timeline, phaseIndex + stepCount)),
  };
  return { cursor, state, heading, sentence };
}
