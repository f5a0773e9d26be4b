import type { RhythmId } from '@/ecg/rhythmIds';
import type { Random } from '@/random/mulberry32';
import { sampleWeightedItem, shuffleItems } from '@/random/sampling';

import { STAGE_RHYTHM_IDS, type RhythmStageId } from './stages';

export interface RhythmSelection {
  readonly random: Random;
  readonly getWeight: (rhythmId: RhythmId) => number;
  readonly isMastered: (rhythmId: RhythmId) => boolean;
}

/** In a smaller pool, ruling out repeats would give answers away. */
const MIN_POOL_SIZE_WITHOUT_REPEATS = 8;
const RECENT_QUESTION_COUNT = 9;
const MAX_RECENT_COUNT = 2;

/** Omits from `pool` the last of `askedIds`, and any rhythm that would be a third in ten. */
export function omitRepeats(
  pool: readonly RhythmId[],
  askedIds: readonly RhythmId[],
): readonly RhythmId[] {
  if (pool.length < MIN_POOL_SIZE_WITHOUT_REPEATS) return pool;
  const recentIds = askedIds.slice(-RECENT_QUESTION_COUNT);
  return pool.filter(
    (rhythmId) =>
      rhythmId !== recentIds.at(-1) &&
      recentIds.filter((recentId) => recentId === rhythmId).length < MAX_RECENT_COUNT,
  );
}

/** Draws one rhythm from each of `pools`, to follow `askedIds`. */
function pickFromPools(
  pools: readonly (readonly RhythmId[])[],
  { random, getWeight }: RhythmSelection,
  askedIds: readonly RhythmId[] = [],
): RhythmId[] {
  const rhythmIds = [...askedIds];
  for (const pool of pools) {
    rhythmIds.push(sampleWeightedItem(random, omitRepeats(pool, rhythmIds), getWeight));
  }
  return rhythmIds.slice(askedIds.length);
}

export function pickWeightedRhythms(
  pool: readonly RhythmId[],
  count: number,
  selection: RhythmSelection,
  askedIds?: readonly RhythmId[],
): RhythmId[] {
  return pool.length === 0 ? [] : pickFromPools(Array(count).fill(pool), selection, askedIds);
}

/** Half come from the unmastered rhythms of `stage`, and the rest from all of `pool`. */
export function pickStageRhythms(
  stage: RhythmStageId,
  pool: readonly RhythmId[],
  count: number,
  selection: RhythmSelection,
): RhythmId[] {
  const stageIds = STAGE_RHYTHM_IDS[stage];
  const unmasteredIds = stageIds.filter((rhythmId) => !selection.isMastered(rhythmId));
  const focusIds = unmasteredIds.length > 0 ? unmasteredIds : stageIds;
  const pools = Array.from({ length: count }, (_, index) => (index % 2 === 0 ? focusIds : pool));
  return pickFromPools(shuffleItems(selection.random, pools), selection);
}
