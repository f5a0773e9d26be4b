import { filterByGroup, getRhythm } from '@/ecg/rhythmCatalog';
import { CORE_RHYTHM_IDS, RHYTHM_GROUPS, type RhythmId } from '@/ecg/rhythmIds';
import type { Random } from '@/random/mulberry32';
import { sampleItems, shuffleItems } from '@/random/sampling';

/** `pool` with what an exam must hold first: lethal rhythms, one of each family, then the core. */
function orderByPriority(pool: readonly RhythmId[], random: Random): RhythmId[] {
  const shuffledIds = shuffleItems(random, pool);
  return [
    ...new Set([
      ...pool.filter((rhythmId) => getRhythm(rhythmId).isLethal),
      ...RHYTHM_GROUPS.flatMap((group) => filterByGroup(shuffledIds, group).slice(0, 1)),
      ...shuffledIds.filter((rhythmId) => CORE_RHYTHM_IDS.includes(rhythmId)),
      ...shuffledIds,
    ]),
  ];
}

/** Unweighted. A rhythm comes a second time only once all have come, and never twice running. */
export function pickExamRhythms(
  pool: readonly RhythmId[],
  count: number,
  random: Random,
): RhythmId[] {
  const pickedIds = [
    ...orderByPriority(pool, random).slice(0, count),
    ...sampleItems(random, pool, count - pool.length),
  ];
  for (;;) {
    const rhythmIds = shuffleItems(random, pickedIds);
    if (rhythmIds.every((rhythmId, index) => rhythmId !== rhythmIds[index + 1])) return rhythmIds;
  }
}
