import type { RhythmId } from '@/ecg/rhythmIds';

import type { Findings } from './findings';

type Criteria = { readonly [Kind in keyof Findings]: readonly Findings[Kind][] };

/** Restated from the textbook, so that a fault in the app's criteria cannot hide itself. */
const CRITERIA: Partial<Record<RhythmId, Criteria>> = {
  normalSinus: {
    rate: ['normal'],
    regularity: ['regular'],
    pWaves: ['upright'],
    pr: ['normal'],
    qrs: ['narrow'],
  },
  sinusBradycardia: {
    rate: ['slow'],
    regularity: ['regular'],
    pWaves: ['upright'],
    pr: ['normal'],
    qrs: ['narrow'],
  },
  sinusTachycardia: {
    rate: ['fast'],
    regularity: ['regular'],
    pWaves: ['upright'],
    pr: ['normal'],
    qrs: ['narrow'],
  },
  atrialFibrillation: {
    rate: ['slow', 'normal', 'fast'],
    regularity: ['irregular', 'earlyBeats', 'pauses'],
    pWaves: ['absent'],
    pr: ['none'],
    qrs: ['narrow', 'wide'],
  },
  atrialFlutter: {
    rate: ['slow', 'normal', 'fast'],
    regularity: ['regular', 'irregular'],
    pWaves: ['flutter'],
    pr: ['none'],
    qrs: ['narrow', 'wide'],
  },
  svt: {
    rate: ['fast'],
    regularity: ['regular'],
    pWaves: ['absent', 'inverted'],
    pr: ['none'],
    qrs: ['narrow'],
  },
  junctional: {
    rate: ['slow'],
    regularity: ['regular'],
    pWaves: ['inverted', 'absent'],
    pr: ['short', 'none'],
    qrs: ['narrow'],
  },
  pvc: {
    rate: ['slow', 'normal', 'fast'],
    regularity: ['earlyBeats'],
    pWaves: ['sinusBeatsOnly'],
    pr: ['normal'],
    qrs: ['mixed'],
  },
  ventricularTachycardia: {
    rate: ['fast'],
    regularity: ['regular'],
    pWaves: ['absent', 'dissociated'],
    pr: ['none'],
    qrs: ['wide'],
  },
  ventricularFibrillation: {
    rate: ['none'],
    regularity: ['chaotic'],
    pWaves: ['absent'],
    pr: ['none'],
    qrs: ['none'],
  },
  asystole: {
    rate: ['none'],
    regularity: ['flat'],
    pWaves: ['absent'],
    pr: ['none'],
    qrs: ['none'],
  },
  firstDegreeBlock: {
    rate: ['slow', 'normal', 'fast'],
    regularity: ['regular'],
    pWaves: ['upright', 'sinusBeatsOnly'],
    pr: ['long'],
    qrs: ['narrow', 'wide'],
  },
  mobitzI: {
    rate: ['slow', 'normal', 'fast'],
    regularity: ['pauses'],
    pWaves: ['someBlocked'],
    pr: ['lengthening'],
    qrs: ['narrow', 'wide'],
  },
  mobitzII: {
    rate: ['slow', 'normal', 'fast'],
    regularity: ['pauses'],
    pWaves: ['someBlocked'],
    pr: ['normal', 'long'],
    qrs: ['narrow', 'wide'],
  },
  completeHeartBlock: {
    rate: ['slow'],
    regularity: ['regular'],
    pWaves: ['dissociated'],
    pr: ['unrelated'],
    qrs: ['narrow', 'wide'],
  },
};

const RATE_LIMITS_BPM: Partial<Record<RhythmId, readonly [number, number]>> = {
  svt: [150, 250],
  junctional: [40, 60],
  ventricularTachycardia: [100, 250],
  completeHeartBlock: [20, 60],
};

function meetsCriteria(rhythmId: RhythmId, findings: Findings, rateBpm: number): boolean {
  const [minBpm, maxBpm] = RATE_LIMITS_BPM[rhythmId] ?? [0, Infinity];
  return (
    rateBpm >= minBpm &&
    rateBpm <= maxBpm &&
    Object.entries<readonly string[]>(CRITERIA[rhythmId] ?? {}).every(([kind, allowed]) =>
      allowed.includes(findings[kind as keyof Findings]),
    )
  );
}

/** Returns null unless the findings meet the criteria of exactly one rhythm. */
export function nameRhythm(findings: Findings, rateBpm: number): RhythmId | null {
  const [match, ...others] = (Object.keys(CRITERIA) as RhythmId[]).filter((rhythmId) =>
    meetsCriteria(rhythmId, findings, rateBpm),
  );
  return match && others.length === 0 ? match : null;
}
