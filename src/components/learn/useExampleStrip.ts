import { useState } from 'react';

import { generateStrip } from '@/ecg/generateStrip';
import type { RhythmId } from '@/ecg/rhythmIds';
import { findUnambiguousStripKey } from '@/ecg/sampleStripKey';
import type { Strip } from '@/ecg/strip';
import { useAppStore } from '@/state/appStoreContext';

/** Fixed, because the lessons' wording assumes a six-second strip. */
export const EXAMPLE_DURATION_S = 6;

export function useExampleStrip(rhythmId: RhythmId): { strip: Strip; replaceStrip: () => void } {
  const createSeed = useAppStore((state) => state.createSeed);
  const [seed, setSeed] = useState(createSeed);
  const strip = generateStrip(
    findUnambiguousStripKey({ rhythmId, seed, durationS: EXAMPLE_DURATION_S, level: 'textbook' }),
  );
  return { strip, replaceStrip: () => setSeed(createSeed()) };
}
