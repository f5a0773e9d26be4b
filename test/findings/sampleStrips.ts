import { generateStrip } from '@/ecg/generateStrip';
import type { RhythmId } from '@/ecg/rhythmIds';
import { STRIP_LEVELS, type Strip, type StripLevel } from '@/ecg/strip';

/** For each rhythm and level. Raise it for a deeper check: see docs/teaching.md. */
const SEED_COUNT = Number(process.env.FINDINGS_SEED_COUNT ?? 10);
const MAX_SEARCHED_SEED = 2000;

function generateSample(rhythmId: RhythmId, level: StripLevel, seed: number) {
  return generateStrip({ rhythmId, seed, durationS: seed % 2 === 0 ? 6 : 10, level });
}

/** A fixed sample of a rhythm's strips, alternating between the two lengths. */
export function sampleStrips(rhythmId: RhythmId, levels: readonly StripLevel[] = STRIP_LEVELS) {
  return levels.flatMap((level) =>
    Array.from({ length: SEED_COUNT }, (_, seed) => generateSample(rhythmId, level, seed)),
  );
}

/** The strip with the lowest seed that satisfies `predicate`. */
export function findStrip(
  rhythmId: RhythmId,
  level: StripLevel,
  predicate: (strip: Strip) => boolean,
) {
  for (let seed = 0; seed <= MAX_SEARCHED_SEED; seed += 1) {
    const strip = generateSample(rhythmId, level, seed);
    if (predicate(strip)) return strip;
  }
  throw new Error(`No ${level} ${rhythmId} seed up to ${MAX_SEARCHED_SEED} satisfies predicate`);
}
