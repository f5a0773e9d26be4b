import { FINDING_KINDS, type Findings } from '@/ecg/findings/findingKinds';
import { RHYTHMS } from '@/ecg/rhythmCatalog';
import type { RhythmDef } from '@/ecg/rhythmDef';
import type { RhythmId } from '@/ecg/rhythmIds';

/** The rates that Learn gives in words, where they say more than "slow" or "fast". */
const RATE_LIMITS_BPM: Partial<Record<RhythmId, readonly [number, number]>> = {
  svt: [150, 250],
  junctional: [40, 60],
  ventricularTachycardia: [100, 250],
  completeHeartBlock: [20, 60],
};

function meetsCriteria({ id, criteria }: RhythmDef, findings: Findings, rateBpm: number): boolean {
  const [minBpm, maxBpm] = RATE_LIMITS_BPM[id] ?? [0, Infinity];
  return (
    rateBpm >= minBpm &&
    rateBpm <= maxBpm &&
    FINDING_KINDS.every((kind) => criteria[kind].allowed.some((value) => value === findings[kind]))
  );
}

/** Returns null unless the findings meet Learn's criteria for exactly one rhythm. */
export function nameRhythm(findings: Findings, rateBpm: number): RhythmId | null {
  const [match, ...others] = RHYTHMS.filter((rhythm) => meetsCriteria(rhythm, findings, rateBpm));
  return match && others.length === 0 ? match.id : null;
}
