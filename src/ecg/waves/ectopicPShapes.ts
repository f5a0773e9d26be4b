import type { AtrialFocus } from '@/ecg/strip';
import { sampleRange, type Range } from '@/ecg/timing/range';
import type { Random } from '@/random/mulberry32';

import { scaleWaveShape, type WaveShape } from './waveShape';

type EctopicFocus = Exclude<AtrialFocus, 'sinus'>;

// prettier-ignore
const P_TEMPLATES: Record<EctopicFocus, { heightMv: Range; shape: WaveShape }> = {
  highAtrial: { heightMv: [0.22, 0.26], shape: [[0, 0], [0.2, 0.3], [0.5, 1], [0.8, 0.3], [1, 0]] },
  leftAtrial: { heightMv: [0.15, 0.18], shape: [[0, 0], [0.24, 0.9], [0.5, 0.45], [0.76, 1], [1, 0]] },
  midAtrial: { heightMv: [0.12, 0.15], shape: [[0, 0], [0.27, 1], [0.5, 0], [0.73, -0.95], [1, 0]] },
  lowAtrial: { heightMv: [0.17, 0.22], shape: [[0, 0], [0.18, -0.4], [0.5, -1], [0.82, -0.4], [1, 0]] },
  junctional: { heightMv: [0.16, 0.22], shape: [[0, 0], [0.18, -0.4], [0.5, -1], [0.82, -0.4], [1, 0]] },
  paced: { heightMv: [0.13, 0.18], shape: [[0, 0], [0.16, 0.2], [0.38, 0.8], [0.56, 1], [0.84, 0.4], [1, 0]] },
};
/** A peaked P wave is upright as the sinus one is, so it must be plainly taller. */
const PEAKED_EXCESS_MV = 0.11;

/** The P wave of `focus` in millivolts, beside sinus P waves of `sinusHeightMv`. */
export function sampleEctopicPShape(
  random: Random,
  focus: EctopicFocus,
  sinusHeightMv: number,
): WaveShape {
  const template = P_TEMPLATES[focus];
  const minHeightMv = focus === 'highAtrial' ? sinusHeightMv + PEAKED_EXCESS_MV : 0;
  const heightMv = Math.max(sampleRange(random, template.heightMv), minHeightMv);
  return scaleWaveShape(template.shape, heightMv);
}
