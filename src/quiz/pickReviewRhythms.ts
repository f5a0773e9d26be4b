import { getRhythm } from '@/ecg/rhythmCatalog';
import type { RhythmId } from '@/ecg/rhythmIds';
import type { Random } from '@/random/mulberry32';
import { sampleItem, shuffleItems } from '@/random/sampling';

/** The look-alikes of `rhythmId` in `pool`, or `rhythmId` itself if `pool` has none. */
function listCandidates(rhythmId: RhythmId, pool: readonly RhythmId[]): RhythmId[] {
  const lookAlikeIds = getRhythm(rhythmId)
    .lookAlikes.map((lookAlike) => lookAlike.rhythmId)
    .filter((lookAlikeId) => pool.includes(lookAlikeId));
  return lookAlikeIds.length > 0 ? lookAlikeIds : [rhythmId];
}

/** Each of `targetIds`, then look-alikes from `pool` for the first of them up to `count`, shuffled. */
export function pickReviewRhythms(
  targetIds: readonly RhythmId[],
  pool: readonly RhythmId[],
  count: number,
  random: Random,
): RhythmId[] {
  const rhythmIds: RhythmId[] = [];
  while (targetIds.length > 0 && rhythmIds.length < count) {
    const lookAlikeIds = targetIds.map((id) => sampleItem(random, listCandidates(id, pool)));
    rhythmIds.push(...targetIds, ...lookAlikeIds);
  }
  return shuffleItems(random, rhythmIds.slice(0, count));
}
