import { getCoreRhythmIds } from '@/ecg/rhythmCatalog';
import { RHYTHM_GROUPS, type RhythmGroup, type RhythmId } from '@/ecg/rhythmIds';
import type { Random } from '@/random/mulberry32';
import { sampleItems, sampleWeightedItem, shuffleItems } from '@/random/sampling';

export interface RhythmSelection {
  readonly random: Random;
  readonly getWeight: (rhythmId: RhythmId) => number;
  readonly isMastered: (rhythmId: RhythmId) => boolean;
}

/** Draws are independent: ruling out a repeat would give away answers in a small `pool`. */
export function pickWeightedRhythms(
  pool: readonly RhythmId[],
  count: number,
  { random, getWeight }: RhythmSelection,
): RhythmId[] {
  if (pool.length === 0) return [];
  return Array.from({ length: count }, () => sampleWeightedItem(random, pool, getWeight));
}

/** Half come from the unmastered rhythms of `stage`, and the rest from it and earlier stages. */
export function pickStageRhythms(
  stage: RhythmGroup,
  count: number,
  selection: RhythmSelection,
): RhythmId[] {
  const stageIds = getCoreRhythmIds(stage);
  const unmasteredIds = stageIds.filter((rhythmId) => !selection.isMastered(rhythmId));
  const focusIds = unmasteredIds.length > 0 ? unmasteredIds : stageIds;
  const stagesSoFar = RHYTHM_GROUPS.slice(0, RHYTHM_GROUPS.indexOf(stage) + 1);
  const focusCount = Math.ceil(count / 2);
  return shuffleItems(selection.random, [
    ...pickWeightedRhythms(focusIds, focusCount, selection),
    ...pickWeightedRhythms(stagesSoFar.flatMap(getCoreRhythmIds), count - focusCount, selection),
  ]);
}

/** Each rhythm once, and different ones a second time up to `count`, shuffled and unweighted. */
export function pickEveryRhythm(
  pool: readonly RhythmId[],
  count: number,
  random: Random,
): RhythmId[] {
  const repeatedIds = sampleItems(random, pool, count - pool.length);
  return shuffleItems(random, [...pool, ...repeatedIds]);
}
