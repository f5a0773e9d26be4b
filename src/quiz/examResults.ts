import { getRhythm, RHYTHMS } from '@/ecg/rhythmCatalog';
import { RHYTHM_GROUPS, type RhythmGroup, type RhythmId } from '@/ecg/rhythmIds';

import { isNaming, type Attempt } from './question';
import { getScore, type Score } from './score';

interface GroupScore extends Score {
  readonly group: RhythmGroup;
}

/** In Learn's order, without the groups that were not asked. */
export function listGroupScores(attempts: readonly Attempt[]): GroupScore[] {
  return RHYTHM_GROUPS.map((group) => {
    const groupAttempts = attempts.filter(
      (attempt) => isNaming(attempt) && getRhythm(attempt.stripKey.rhythmId).group === group,
    );
    return { group, ...getScore(groupAttempts) };
  }).filter(({ attemptCount }) => attemptCount > 0);
}

/** Each lethal rhythm that was misnamed or left blank, once. */
export function listLethalMisses(attempts: readonly Attempt[]): RhythmId[] {
  const missedIds = attempts.flatMap((attempt) =>
    isNaming(attempt) && !attempt.isCorrect ? [attempt.stripKey.rhythmId] : [],
  );
  return RHYTHMS.filter(({ id, isLethal }) => isLethal && missedIds.includes(id)).map(
    ({ id }) => id,
  );
}
