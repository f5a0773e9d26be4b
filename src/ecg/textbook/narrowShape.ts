import { sampleQuantiles, type Quantiles } from '@/ecg/timing/range';
import type { ComplexShape } from '@/ecg/waves/complexCurves';
import type { WaveShape } from '@/ecg/waves/waveShape';
import type { Random } from '@/random/mulberry32';
import { sampleItem, sampleUniform } from '@/random/sampling';

import { sampleRepolarization } from './repolarization';

const QRS_RANGES = {
  narrow: { patterns: ['qRs', 'qRs', 'qR', 'Rs'], rHeightMv: [0.5, 0.84, 1.08, 1.36, 1.84] },
  tallNarrow: { patterns: ['qRs', 'Rs'], rHeightMv: [0.8, 1, 1.25, 1.8] },
} as const;
const Q_DEPTH_FRACTION_OF_R: Quantiles = [0, 0.008, 0.02, 0.045, 0.11];
const S_DEPTH_FRACTION_OF_R: Quantiles = [0.04, 0.07, 0.115, 0.2, 0.42];
const J_POINT_MV: Quantiles = [-0.05, -0.02, 0, 0.02, 0.06];
/** The first and last deflections are at least this large, so that calipers find the QRS edges. */
const VISIBLE_MV = 0.05;
/** Without an s wave the R ends in a slur, which needs more height than a wave to be seen. */
const TERMINAL_SLUR_MV = 0.085;

function sampleInitial(random: Random, rMv: number, hasQ: boolean): WaveShape {
  const midUpstroke = sampleUniform(random, 0.64, 0.81);
  const foot: WaveShape = hasQ
    ? [[midUpstroke - 0.4, -VISIBLE_MV - rMv * sampleQuantiles(random, Q_DEPTH_FRACTION_OF_R)]]
    : [
        [0.24, VISIBLE_MV],
        [midUpstroke - 0.22, VISIBLE_MV + rMv * sampleUniform(random, 0.05, 0.14)],
      ];
  return [[0, 0], ...foot, [midUpstroke, rMv * sampleUniform(random, 0.42, 0.56)], [1, rMv]];
}

function sampleTerminal(random: Random, rMv: number, hasS: boolean, jMv: number): WaveShape {
  const midDownstroke = sampleUniform(random, 0.19, 0.36);
  const midDownstrokeMv = jMv + rMv * sampleUniform(random, 0.24, 0.44);
  if (!hasS) {
    return [
      [midDownstroke, midDownstrokeMv],
      [midDownstroke + 0.2, jMv + TERMINAL_SLUR_MV + rMv * sampleUniform(random, 0, 0.1)],
      [0.74, jMv + TERMINAL_SLUR_MV],
      [1, jMv],
    ];
  }
  const depthMv = Math.max(VISIBLE_MV, rMv * sampleQuantiles(random, S_DEPTH_FRACTION_OF_R));
  // A shallow s comes late, or its return to the baseline would be too gradual to see.
  const trough = Math.max(midDownstroke + sampleUniform(random, 0.27, 0.38), 0.87 - 3 * depthMv);
  return [
    [midDownstroke, midDownstrokeMv],
    [trough, jMv - depthMv],
    [1, jMv],
  ];
}

export function sampleNarrowShape(
  random: Random,
  morphology: keyof typeof QRS_RANGES,
  jtMs: number,
): ComplexShape {
  const { patterns, rHeightMv } = QRS_RANGES[morphology];
  const pattern = sampleItem(random, patterns);
  const rMv = sampleQuantiles(random, rHeightMv);
  const jMv = sampleQuantiles(random, J_POINT_MV);
  return {
    initial: sampleInitial(random, rMv, pattern !== 'Rs'),
    terminal: sampleTerminal(random, rMv, pattern !== 'qR', jMv),
    repolarization: sampleRepolarization(random, rMv, jMv, jtMs),
  };
}
