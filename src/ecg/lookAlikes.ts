import { getRhythm } from './rhythmCatalog';
import type { LookAlike } from './rhythmDef';
import { CORE_RHYTHM_IDS, type RhythmId } from './rhythmIds';
import type { Strip } from './strip';

/** A core rhythm's look-alikes go beyond the core only to rhythms that the learner has chosen. */
export function listLookAlikes(
  rhythmId: RhythmId,
  offeredRhythmIds: readonly RhythmId[],
): readonly LookAlike[] {
  const { lookAlikes } = getRhythm(rhythmId);
  if (!CORE_RHYTHM_IDS.includes(rhythmId)) return lookAlikes;
  const knownIds = [...CORE_RHYTHM_IDS, ...offeredRhythmIds];
  return lookAlikes.filter((lookAlike) => knownIds.includes(lookAlike.rhythmId));
}

/** A quiz needs two rhythms, so a lone one gains a look-alike. A core rhythm gains a core one. */
export function padWithLookAlike(rhythmIds: readonly RhythmId[]): readonly RhythmId[] {
  if (rhythmIds.length > 1) return rhythmIds;
  const [lookAlike] = rhythmIds.flatMap((rhythmId) => listLookAlikes(rhythmId, []));
  return lookAlike ? [...rhythmIds, lookAlike.rhythmId] : rhythmIds;
}

/** The rhythm that `strip` is most often mistaken for. */
export function pickLookAlike(strip: Strip, offeredRhythmIds: readonly RhythmId[]): LookAlike {
  return (
    listLookAlikes(strip.rhythmId, offeredRhythmIds).find(
      ({ appliesTo }) => appliesTo?.(strip) ?? true,
    ) ?? getRhythm(strip.rhythmId).lookAlikes[0]
  );
}
