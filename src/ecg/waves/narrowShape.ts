import { sampleNearMidpoint, sampleNearMinimum, sampleRange, type Range } from '@/ecg/timing/range';
import type { Random } from '@/random/mulberry32';
import { sampleItem, sampleUniform } from '@/random/sampling';

import type { ComplexShape, WaveShape } from './waveShape';

const QRS_PATTERNS = ['qRs', 'qRs', 'qR', 'Rs'] as const;
const R_HEIGHT_MV: Range = [0.45, 1.55];
const Q_DEPTH_MV: Range = [0.035, 0.16];
const S_DEPTH_FRACTION_OF_R: Range = [0.06, 0.5];
const T_HEIGHT_MV: Range = [0.13, 0.6];
const J_POINT_MV: Range = [-0.03, 0.04];

function sampleInitial(random: Random, rMv: number, hasQ: boolean): WaveShape {
  const foot: WaveShape = hasQ
    ? [[sampleUniform(random, 0.22, 0.3), -sampleNearMinimum(random, Q_DEPTH_MV)]]
    : [[0.25, rMv * sampleUniform(random, 0.07, 0.14)]];
  return [[0, 0], ...foot, [0.66, rMv * sampleUniform(random, 0.42, 0.6)], [1, rMv]];
}

function sampleTerminal(random: Random, rMv: number, hasS: boolean, jMv: number): WaveShape {
  if (!hasS) {
    return [
      [sampleUniform(random, 0.42, 0.55), jMv + rMv * sampleUniform(random, 0.16, 0.3)],
      [0.8, jMv + sampleUniform(random, 0.04, 0.06)],
      [1, jMv],
    ];
  }
  const sMv = Math.min(0, jMv) - rMv * sampleNearMinimum(random, S_DEPTH_FRACTION_OF_R);
  return [
    [sampleUniform(random, 0.54, 0.68), sMv],
    [1, jMv],
  ];
}

/** The ST segment curves into a T wave that rises more slowly than it falls. */
export function sampleRepolarization(random: Random, jMv: number, tMv: number): WaveShape {
  const peak = sampleUniform(random, 0.64, 0.71);
  const stMv = jMv + tMv * sampleUniform(random, 0.04, 0.22);
  const uMv = tMv * sampleUniform(random, 0, 0.05);
  return [
    [peak - 0.4, stMv],
    [peak - 0.17, stMv + (tMv - stMv) * sampleUniform(random, 0.42, 0.58)],
    [peak, tMv],
    [(1 + peak) / 2 + 0.03, tMv * sampleUniform(random, 0.3, 0.42)],
    [1, tMv * 0.04],
    [1.12, uMv / 2],
    [1.3, uMv],
    [1.8, 0],
  ];
}

export function sampleNarrowShape(random: Random): ComplexShape {
  const pattern = sampleItem(random, QRS_PATTERNS);
  const rMv = sampleNearMidpoint(random, R_HEIGHT_MV);
  const jMv = sampleRange(random, J_POINT_MV);
  return {
    initial: sampleInitial(random, rMv, pattern !== 'Rs'),
    terminal: sampleTerminal(random, rMv, pattern !== 'qR', jMv),
    repolarization: sampleRepolarization(
      random,
      jMv,
      Math.min(sampleNearMinimum(random, T_HEIGHT_MV), 0.45 * rMv),
    ),
  };
}
