import { hashText } from '@/random/hash';
import { createRandom, UINT32_RANGE } from '@/random/mulberry32';

import { LAYOUTS_BY_RHYTHM } from './layouts/layoutCatalog';
import { isRhythmId, RHYTHM_IDS } from './rhythmIds';
import {
  STRIP_DURATIONS_S,
  STRIP_LEVELS,
  type Strip,
  type StripKey,
  type StripLevel,
} from './strip';
import { renderTextbookSamples } from './textbook/renderTextbookSamples';
import { sampleBreathing } from './timing/breathing';
import type { LayoutContext, RhythmLayout } from './timing/layout';
import { sampleLayout } from './timing/sampleLayout';
import { summarizeLayout } from './timing/summarizeLayout';
import { applyFraming, getFraming } from './ward/framing';
import { samplePatient } from './ward/patient';
import { renderWardSamples } from './ward/renderWardSamples';
import { classifyFibrillation } from './waves/classifyFibrillation';
import { SAMPLE_RATE_HZ } from './waves/curve';

function validateKey({ rhythmId, seed, durationS, level }: StripKey): void {
  if (!isRhythmId(rhythmId)) {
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

type RenderSamples = (layout: RhythmLayout, context: LayoutContext, key: StripKey) => Float32Array;

// Neither draws from the timing stream, so a change to a wave's shape cannot move a beat.
const RENDERERS: Record<StripLevel, RenderSamples> = {
  textbook: (layout, context, { rhythmId, seed }) => {
    const random = createRandom(hashText(`shape:${rhythmId}:${seed}`));
    return renderTextbookSamples(layout, { ...context, random });
  },
  ward: (layout, { breathing, durationMs }, { seed }) => {
    const patient = samplePatient(seed, layout);
    const samples = renderWardSamples(layout, {
      patient,
      breathing,
      startMs: 0,
      endMs: durationMs,
    });
    return applyFraming(samples, getFraming(samples));
  },
};

/** The events of a strip, with those that lie beyond its edges. */
export function layOutStrip(key: StripKey): { layout: RhythmLayout; context: LayoutContext } {
  validateKey(key);
  const { rhythmId, seed, durationS, level } = key;
  const random = createRandom(hashText(`timing:${rhythmId}:${seed}`));
  const context = {
    random,
    level,
    durationMs: durationS * 1000,
    breathing: sampleBreathing(random),
  };
  return { layout: sampleLayout(LAYOUTS_BY_RHYTHM[rhythmId][level], context), context };
}

/**
 * The same key gives the same strip on every engine and in every release: saved misses and
 * the Daily Challenge depend on it. So the generator uses only the PRNG, arithmetic and sqrt.
 */
export function generateStrip(key: StripKey): Strip {
  const { rhythmId, seed, durationS, level } = key;
  const { layout, context } = layOutStrip(key);
  const samples = RENDERERS[level](layout, context, key);
  return {
    rhythmId,
    seed,
    durationS,
    level,
    ...summarizeLayout(layout, context.durationMs),
    fibrillation: classifyFibrillation(layout, samples),
    sampleRateHz: SAMPLE_RATE_HZ,
    samples,
  };
}
