import { getCountedBeats } from './complexes';
import type { RhythmLayout } from './layout';
import { isWithinRange, type Range } from './range';

/** Returns null where the six-second count would put the rate in another rhythm's range. */
export function requireBeatCount(layout: RhythmLayout, beatCount: Range): RhythmLayout | null {
  return isWithinRange(getCountedBeats(layout.complexes).length, beatCount) ? layout : null;
}

/** The marked six seconds, as E for each early beat and N for each other beat. */
export function formatCountedBeats({ complexes }: RhythmLayout): string {
  return getCountedBeats(complexes)
    .map(({ isPremature }) => (isPremature ? 'E' : 'N'))
    .join('');
}
