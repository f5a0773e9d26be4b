import { sampleQuantiles, type Quantiles } from '@/ecg/timing/range';
import type { Random } from '@/random/mulberry32';
import { sampleItem, sampleUniform } from '@/random/sampling';

import type { ComplexShape, WaveShape } from './waveShape';

const QRS_PATTERNS = ['qRs', 'qRs', 'qR', 'Rs'] as const;
const R_HEIGHT_MV: Quantiles = [0.5, 0.82, 1.06, 1.34, 1.82];
const Q_DEPTH_FRACTION_OF_R: Quantiles = [0.022, 0.036, 0.052, 0.075, 0.15];
const S_DEPTH_FRACTION_OF_R: Quantiles = [0.03, 0.07, 0.12, 0.22, 0.48];
const T_HEIGHT_MV: Quantiles = [0.14, 0.2, 0.27, 0.37, 0.54];
/** A taller T wave could be counted as a complex. */
const MAX_T_FRACTION_OF_R = 0.42;
const J_POINT_MV: Quantiles = [-0.05, -0.02, 0, 0.02, 0.06];

function sampleInitial(random: Random, rMv: number, hasQ: boolean): WaveShape {
  const midUpstroke = sampleUniform(random, 0.64, 0.81);
  const foot: WaveShape = hasQ
    ? [[midUpstroke - 0.39, -rMv * sampleQuantiles(random, Q_DEPTH_FRACTION_OF_R)]]
    : [[0.28, rMv * sampleUniform(random, 0.04, 0.08)]];
  return [[0, 0], ...foot, [midUpstroke, rMv * sampleUniform(random, 0.42, 0.56)], [1, rMv]];
}

function sampleTerminal(random: Random, rMv: number, hasS: boolean, jMv: number): WaveShape {
  const midDownstroke = sampleUniform(random, 0.17, 0.33);
  const midDownstrokeMv = rMv * sampleUniform(random, 0.3, 0.46);
  if (!hasS) {
    return [
      [midDownstroke, midDownstrokeMv],
      [midDownstroke + 0.27, jMv + rMv * sampleUniform(random, 0.09, 0.17)],
      [0.8, jMv + rMv * sampleUniform(random, 0.04, 0.08)],
      [1, jMv],
    ];
  }
  const sMv = Math.min(0, jMv) - rMv * sampleQuantiles(random, S_DEPTH_FRACTION_OF_R);
  return [
    [midDownstroke, midDownstrokeMv],
    [midDownstroke + sampleUniform(random, 0.27, 0.38), sMv],
    [1, jMv],
  ];
}

/** The ST segment curves into a T wave that usually rises more slowly than it falls. */
function sampleRepolarization(random: Random, jMv: number, tMv: number): WaveShape {
  const peak = sampleUniform(random, 0.65, 0.75);
  const riseWidth = sampleUniform(random, 0.34, 0.46);
  const stMv = jMv + tMv * sampleUniform(random, 0, 0.22);
  // Low and broad, so that it cannot pass for a blocked P wave.
  const uMv = sampleUniform(random, 0.003, 0.03);
  return [
    [peak - riseWidth, stMv],
    [peak - 0.52 * riseWidth, stMv + (tMv - stMv) * sampleUniform(random, 0.32, 0.46)],
    [peak - 0.18 * riseWidth, tMv * sampleUniform(random, 0.87, 0.92)],
    [peak, tMv],
    [peak + 0.62 * (1 - peak), tMv * sampleUniform(random, 0.32, 0.48)],
    [1, tMv * sampleUniform(random, 0.02, 0.1)],
    [1.14, uMv * 0.7],
    [1.4, uMv],
    [2.4, 0],
  ];
}

export function sampleNarrowShape(random: Random): ComplexShape {
  const pattern = sampleItem(random, QRS_PATTERNS);
  const rMv = sampleQuantiles(random, R_HEIGHT_MV);
  const jMv = sampleQuantiles(random, J_POINT_MV);
  const tMv = Math.min(sampleQuantiles(random, T_HEIGHT_MV), MAX_T_FRACTION_OF_R * rMv);
  return {
    initial: sampleInitial(random, rMv, pattern !== 'Rs'),
    terminal: sampleTerminal(random, rMv, pattern !== 'qR', jMv),
    repolarization: sampleRepolarization(random, jMv, tMv),
  };
}
