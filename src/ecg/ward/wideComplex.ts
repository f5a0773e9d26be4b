import type { Beat } from '@/ecg/strip';
import { sampleComplexShape } from '@/ecg/textbook/complexShapes';
import {
  clampToRange,
  sampleQuantiles,
  sampleRange,
  type Quantiles,
  type Range,
} from '@/ecg/timing/range';
import type { ComplexShape } from '@/ecg/waves/complexCurves';
import { scaleWaveShape, type WaveShape } from '@/ecg/waves/waveShape';
import { hashText } from '@/random/hash';
import { createRandom, type Random } from '@/random/mulberry32';
import { sampleItem, sampleWeightedItem } from '@/random/sampling';

/** The points of a wave, each drawn from its ranges. Levels are fractions of the wave's height. */
type WaveRanges = readonly (readonly [fraction: Range | number, level: Range | number])[];

interface ShapeFamily {
  /** The limbs before and after the peak. However wide a real complex is, part of it is steep. */
  readonly outlines: readonly { readonly initial: WaveRanges; readonly terminal: WaveRanges }[];
  /** As a fraction of the main deflection. */
  readonly tLevel: Range;
  /** As a fraction of the T wave. In a run, each T wave leads straight into the next complex. */
  readonly onsetLevel: Range;
  readonly repolarization: WaveRanges;
}

// prettier-ignore
const LIMBS = {
  slurredRise: [[0.2, [0.12, 0.18]], [[0.64, 0.76], [0.34, 0.5]]],
  roundedRise: [[0.22, [0.14, 0.24]], [0.65, [0.55, 0.76]]],
  notchedRise: [[0.18, 0.14], [[0.45, 0.55], [0.4, 0.52]], [0.72, [0.38, 0.54]]],
  riseAfterOppositeWave: [[0.18, -0.08], [[0.36, 0.5], [-0.3, -0.12]], [0.78, [0.4, 0.55]]],
  briskRise: [[0.22, [0.08, 0.12]], [[0.5, 0.6], [0.16, 0.26]]],
  briskFall: [[[0.2, 0.28], [0.42, 0.55]], [0.5, [0.26, 0.38]], [0.82, [0.07, 0.15]]],
  roundedFall: [[[0.3, 0.4], [0.58, 0.76]], [0.8, [0, 0.12]]],
  notchedFall: [[[0.2, 0.28], [0.42, 0.6]], [[0.46, 0.56], [0.4, 0.58]], [0.84, 0.04]],
  broadFall: [[[0.36, 0.46], [0.55, 0.7]], [0.84, [0.08, 0.16]]],
  fallIntoBroadS: [[[0.26, 0.34], [-0.24, -0.1]], [0.58, [-0.5, -0.34]], [0.85, [-0.25, -0.18]]],
} satisfies Record<string, WaveRanges>;

// prettier-ignore
const SEPARATE_T_WAVE: WaveRanges = [[0, [0.22, 0.45]], [0.25, [0.48, 0.68]], [[0.52, 0.66], 1], [0.87, [0.34, 0.46]], [1, 0.05], [1.3, 0]];

const ECTOPIC: ShapeFamily = {
  outlines: [
    { initial: LIMBS.slurredRise, terminal: LIMBS.briskFall },
    { initial: LIMBS.slurredRise, terminal: LIMBS.notchedFall },
    { initial: LIMBS.roundedRise, terminal: LIMBS.briskFall },
    { initial: LIMBS.notchedRise, terminal: LIMBS.briskFall },
    { initial: LIMBS.riseAfterOppositeWave, terminal: LIMBS.roundedFall },
    { initial: LIMBS.riseAfterOppositeWave, terminal: LIMBS.notchedFall },
  ],
  tLevel: [-0.46, -0.22],
  onsetLevel: [0, 0],
  repolarization: SEPARATE_T_WAVE,
};

/** Conduction slows further at speed, so these are the roundest. */
const SUSTAINED: ShapeFamily = {
  outlines: [
    { initial: LIMBS.roundedRise, terminal: LIMBS.roundedFall },
    { initial: LIMBS.roundedRise, terminal: LIMBS.roundedFall },
    { initial: LIMBS.slurredRise, terminal: LIMBS.roundedFall },
    { initial: LIMBS.notchedRise, terminal: LIMBS.roundedFall },
    { initial: LIMBS.roundedRise, terminal: LIMBS.notchedFall },
  ],
  tLevel: [-0.8, -0.42],
  onsetLevel: [0.05, 0.35],
  // prettier-ignore
  repolarization: [[0, [0.4, 0.8]], [[0.24, 0.52], 1], [0.8, [0.42, 0.6]]],
};

/** The T wave opposes the end of the QRS. */
const BUNDLE_BRANCH_BLOCKS: readonly (ShapeFamily & { weight: number; peakMv: Range })[] = [
  // Right bundle
  {
    weight: 9,
    peakMv: [0.75, 1.15],
    outlines: [{ initial: LIMBS.briskRise, terminal: LIMBS.fallIntoBroadS }],
    tLevel: [0.18, 0.38],
    onsetLevel: [0, 0],
    // prettier-ignore
    repolarization: [[0, [-0.1, 0.05]], [0.26, [0.1, 0.25]], [0.5, [0.55, 0.7]], [[0.62, 0.7], 1], [0.88, [0.34, 0.44]], [1, 0.04], [1.3, 0]],
  },
  // Left bundle
  {
    weight: 7,
    peakMv: [0.8, 1.2],
    outlines: [{ initial: LIMBS.briskRise, terminal: LIMBS.notchedFall }],
    tLevel: [-0.3, -0.14],
    onsetLevel: [0, 0],
    repolarization: SEPARATE_T_WAVE,
  },
  // With left axis deviation: a small r, and a deep, broad S
  {
    weight: 3,
    peakMv: [-1.25, -0.9],
    outlines: [{ initial: LIMBS.riseAfterOppositeWave, terminal: LIMBS.broadFall }],
    tLevel: [-0.4, -0.22],
    onsetLevel: [0, 0],
    repolarization: SEPARATE_T_WAVE,
  },
];

const POSITIVE_FOCUS_PROBABILITY = 0.55;
/** In a patient whose narrow QRS is 1 mV. */
const PEAK_MV = {
  positive: [0.9, 1.2, 1.5, 2],
  negative: [-1.6, -1.15, -0.85],
} satisfies Record<string, Quantiles>;
/** However small the narrow QRS, a wide one is large enough for its width to be plain. */
const MIN_REFERENCE_MV = 0.6;
/** A larger complex would shrink the whole trace to fit the paper. */
const PEAK_LIMITS_MV: Range = [-1.4, 1.95];

function sampleWaveShape(random: Random, points: WaveRanges): WaveShape {
  const sampleValue = (value: Range | number): number =>
    typeof value === 'number' ? value : sampleRange(random, value);
  return points.map(([fraction, level]) => [sampleValue(fraction), sampleValue(level)]);
}

function scaleShape(shape: ComplexShape, qrsGain: number, tGain = qrsGain): ComplexShape {
  return {
    initial: scaleWaveShape(shape.initial, qrsGain),
    terminal: scaleWaveShape(shape.terminal, qrsGain),
    repolarization: scaleWaveShape(shape.repolarization, tGain),
  };
}

function sampleFamilyShape(random: Random, family: ShapeFamily, peakMv: number): ComplexShape {
  const { initial, terminal } = sampleItem(random, family.outlines);
  const tLevel = sampleRange(random, family.tLevel);
  const onsetLevel = tLevel * sampleRange(random, family.onsetLevel);
  const unitShape: ComplexShape = {
    initial: [[0, onsetLevel], ...sampleWaveShape(random, initial), [1, 1]],
    terminal: sampleWaveShape(random, terminal),
    repolarization: sampleWaveShape(random, family.repolarization),
  };
  return scaleShape(unitShape, peakMv, peakMv * tLevel);
}

/** Each morphology has its own stream, so its shape does not depend on what else is drawn. */
export function sampleWideComplex(seed: number, beat: Beat, narrowSizeMv: number): ComplexShape {
  const { morphology } = beat;
  const random = createRandom(hashText(`${morphology}:${seed}`));
  const isFocusPositive = createRandom(seed)() < POSITIVE_FOCUS_PROBABILITY;
  const voltageGain = Math.sqrt(Math.max(MIN_REFERENCE_MV, narrowSizeMv));
  if (morphology === 'bundleBranchBlock') {
    const block = sampleWeightedItem(random, BUNDLE_BRANCH_BLOCKS, ({ weight }) => weight);
    return sampleFamilyShape(random, block, voltageGain * sampleRange(random, block.peakMv));
  }
  if (morphology !== 'ectopic' && morphology !== 'secondEctopic' && morphology !== 'sustained') {
    return scaleShape(sampleComplexShape(random, beat, isFocusPositive), Math.sqrt(voltageGain));
  }
  const isPositive = isFocusPositive !== (morphology === 'secondEctopic');
  const drawnMv =
    voltageGain * sampleQuantiles(random, PEAK_MV[isPositive ? 'positive' : 'negative']);
  const peakMv = clampToRange(drawnMv, PEAK_LIMITS_MV);
  return sampleFamilyShape(random, morphology === 'sustained' ? SUSTAINED : ECTOPIC, peakMv);
}
