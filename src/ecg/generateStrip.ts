import { hashText } from '@/random/hash';
import { createRandom, UINT32_RANGE } from '@/random/mulberry32';

import { LAYOUTS_BY_RHYTHM } from './layouts/layoutCatalog';
import { RHYTHM_IDS } from './rhythmIds';
import { STRIP_DURATIONS_S, STRIP_LEVELS, type Strip, type StripKey } from './strip';
import { sampleBreathing } from './timing/breathing';
import { sampleLayout } from './timing/sampleLayout';
import { summarizeLayout } from './timing/summarizeLayout';
import { SAMPLE_RATE_HZ } from './waves/curve';
import { renderSamples } from './waves/renderSamples';

function validateKey({ rhythmId, seed, durationS, level }: StripKey): void {
  if (!Object.keys(LAYOUTS_BY_RHYTHM).includes(rhythmId)) {
    throw new RangeError(`rhythmId must be one of ${RHYTHM_IDS.join(', ')}; received ${rhythmId}`);
  }
  if (!Number.isInteger(seed) || seed < 0 || seed >= UINT32_RANGE) {
    throw new RangeError(`seed must be an integer from 0 to ${UINT32_RANGE - 1}; received ${seed}`);
  }
  if (!STRIP_DURATIONS_S.includes(durationS)) {
    throw new RangeError(
      `durationS must be ${STRIP_DURATIONS_S.join(' or ')}; received ${durationS}`,
    );
  }
  if (!STRIP_LEVELS.includes(level)) {
    throw new RangeError(`level must be ${STRIP_LEVELS.join(' or ')}; received ${level}`);
  }
}

/**
 * The same key gives the same strip on every engine and in every release: saved misses and
 * the Daily Challenge depend on it. So the generator uses only the PRNG, arithmetic and sqrt.
 */
export function generateStrip(key: StripKey): Strip {
  validateKey(key);
  const { rhythmId, seed, durationS, level } = key;
  const durationMs = durationS * 1000;
  // Separate streams, so that a change to a wave's shape cannot move a beat.
  const timingRandom = createRandom(hashText(`timing:${rhythmId}:${seed}`));
  const shapeRandom = createRandom(hashText(`shape:${rhythmId}:${seed}`));
  const breathing = sampleBreathing(timingRandom);
  const layOutEvents = LAYOUTS_BY_RHYTHM[rhythmId][level];
  const layout = sampleLayout(layOutEvents, { random: timingRandom, durationMs, breathing });
  return {
    rhythmId,
    seed,
    durationS,
    level,
    ...summarizeLayout(layout, durationMs),
    sampleRateHz: SAMPLE_RATE_HZ,
    samples: renderSamples(layout, { random: shapeRandom, durationMs, breathing }),
  };
}
