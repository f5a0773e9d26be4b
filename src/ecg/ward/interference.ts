import { sampleQuantiles, sampleRange, type Quantiles, type Range } from '@/ecg/timing/range';
import type { Random } from '@/random/mulberry32';
import { sampleSeed } from '@/random/sampling';

import type { LegibilityLimits } from './legibilityLimits';

/** A smooth random curve with knots about spacingMs apart. */
export interface NoiseBand {
  readonly seed: number;
  readonly profile: 'even' | 'sporadic' | 'bursts' | 'rhythmic';
  /** Set for what comes with the rhythm, and so is absent from a trace that leads into it. */
  readonly startsAtLeftEdge: boolean;
  readonly spacingMs: number;
  /** In millivolts, except for bursts, where it is a gain. */
  readonly limit: number;
}

/** White noise through a two-pole resonator, which stands for the recorder's filter. */
export interface MuscleNoise {
  readonly seed: number;
  readonly rmsMv: number;
  readonly poleRadius: number;
  readonly poleCosine: number;
}

/** Every part is a function of time, so a trace stays continuous when extended to the left. */
export interface Interference {
  readonly steadyBands: readonly NoiseBand[];
  readonly rippleBands: readonly NoiseBand[];
  readonly muscle: MuscleNoise;
  /** Ripple and muscle noise swell together as the patient moves. */
  readonly bursts: NoiseBand;
  readonly humMv: number;
}

type BandKind = Pick<NoiseBand, 'profile'> & { readonly spacingMs: Range };

const BANDS = {
  drift: { profile: 'even', spacingMs: [1100, 2200] },
  fastWander: { profile: 'sporadic', spacingMs: [300, 480] },
  slowRipple: { profile: 'even', spacingMs: [90, 150] },
  fastRipple: { profile: 'even', spacingMs: [26, 40] },
  tremor: { profile: 'rhythmic', spacingMs: [60, 100] },
  bursts: { profile: 'bursts', spacingMs: [200, 800] },
  collapseDrift: { profile: 'rhythmic', spacingMs: [1400, 2800] },
  collapseWander: { profile: 'even', spacingMs: [110, 220] },
  collapseNotches: { profile: 'sporadic', spacingMs: [11, 20] },
} satisfies Record<string, BandKind>;

const DRIFT_LIMIT_MV: Quantiles = [0.008, 0.016, 0.024, 0.034, 0.05, 0.08, 0.14, 0.3];
const FAST_WANDER_FLOOR_MV: Range = [0.012, 0.05];
const FAST_WANDER_FRACTION_OF_DRIFT: Range = [0.2, 0.85];
const MUSCLE_RMS_MV: Quantiles = [0.0025, 0.0045, 0.006, 0.008, 0.0105, 0.0135, 0.019, 0.034];
/** A clean flat line suggests a loose lead rather than asystole. */
const MIN_ARREST_MUSCLE_RMS_MV = 0.006;
const POLE_RADIUS: Range = [0.25, 0.68];
const POLE_COSINE: Range = [0.3, 0.75];
const RIPPLE_FLOOR_MV: Range = [0.001, 0.008];
const RIPPLE_FRACTION_OF_MUSCLE: Range = [0.3, 1.1];
const BURST_GAIN: Quantiles = [0.1, 0.4, 0.8, 2];
const TREMOR_PROBABILITY = 0.08;
const HUM = { probability: 0.1, mv: [0.006, 0.024] } as const;

/** A patient with small P waves gets a cleaner trace, so that noise does not hide them. */
const MAX_FRACTIONS_OF_P = {
  usual: { muscleRms: 0.2, burstRms: 0.3, ripple: 0.18, fastWander: 1.6 },
  quiet: { muscleRms: 0.12, burstRms: 0.17, ripple: 0.11, fastWander: 0.7 },
};

/** The limits in millivolts of the bands that a collapse adds. */
const COLLAPSE_BANDS: Record<LegibilityLimits['collapse'], readonly [BandKind, Quantiles][]> = {
  none: [],
  driftOnly: [[BANDS.collapseDrift, [0.08, 0.13, 0.26]]],
  full: [
    [BANDS.collapseDrift, [0.04, 0.12, 0.25, 0.55]],
    [BANDS.collapseWander, [0.03, 0.08, 0.17]],
    [BANDS.collapseNotches, [0.03, 0.08, 0.14, 0.25]],
  ],
};

function sampleBand(random: Random, { profile, spacingMs }: BandKind, limit: number): NoiseBand {
  return {
    seed: sampleSeed(random),
    profile,
    spacingMs: sampleRange(random, spacingMs),
    limit,
    startsAtLeftEdge: false,
  };
}

/** Slow drift from breathing, and faster wander from electrode motion. */
function sampleWanderBands(random: Random, maxFastWanderMv: number): NoiseBand[] {
  const driftMv = sampleQuantiles(random, DRIFT_LIMIT_MV);
  const fastWanderMv =
    sampleRange(random, FAST_WANDER_FLOOR_MV) +
    driftMv * sampleRange(random, FAST_WANDER_FRACTION_OF_DRIFT);
  return [
    sampleBand(random, BANDS.drift, driftMv),
    sampleBand(random, BANDS.fastWander, Math.min(fastWanderMv, maxFastWanderMv)),
  ];
}

function sampleRippleBands(
  random: Random,
  muscleRmsMv: number,
  maxMv: number,
  allowsTremor: boolean,
): NoiseBand[] {
  const floorMv = sampleRange(random, RIPPLE_FLOOR_MV);
  const limitMv = Math.min(
    maxMv,
    floorMv + muscleRmsMv * sampleRange(random, RIPPLE_FRACTION_OF_MUSCLE),
  );
  const hasTremor = random() < TREMOR_PROBABILITY && allowsTremor;
  return [
    hasTremor
      ? sampleBand(random, BANDS.tremor, 0.75 * maxMv)
      : sampleBand(random, BANDS.slowRipple, limitMv),
    sampleBand(random, BANDS.fastRipple, 0.8 * limitMv),
  ];
}

export function sampleInterference(
  random: Random,
  { needsQuietBaseline, collapse }: LegibilityLimits,
  pMv: number,
): Interference {
  const max = MAX_FRACTIONS_OF_P[needsQuietBaseline ? 'quiet' : 'usual'];
  const minRmsMv = collapse === 'none' ? 0 : MIN_ARREST_MUSCLE_RMS_MV;
  const rmsMv = Math.min(
    Math.max(minRmsMv, sampleQuantiles(random, MUSCLE_RMS_MV)),
    max.muscleRms * pMv,
  );
  const burstGain = Math.min(sampleQuantiles(random, BURST_GAIN), (max.burstRms * pMv) / rmsMv - 1);
  const rippleBands = sampleRippleBands(random, rmsMv, max.ripple * pMv, !needsQuietBaseline);
  const maxRippleGain = (max.burstRms * pMv) / (rippleBands[0] as NoiseBand).limit - 1;
  return {
    rippleBands,
    muscle: {
      seed: sampleSeed(random),
      rmsMv,
      poleRadius: sampleRange(random, POLE_RADIUS),
      poleCosine: sampleRange(random, POLE_COSINE),
    },
    bursts: sampleBand(random, BANDS.bursts, Math.min(burstGain, maxRippleGain)),
    humMv: sampleRange(random, HUM.mv) * Number(random() < HUM.probability),
    steadyBands: [
      ...sampleWanderBands(random, max.fastWander * pMv),
      ...COLLAPSE_BANDS[collapse].map(([kind, limitMv]) => ({
        ...sampleBand(random, kind, sampleQuantiles(random, limitMv)),
        startsAtLeftEdge: true,
      })),
    ],
  };
}
