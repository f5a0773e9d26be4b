import { createComplex, sampleComplexTiming } from '@/ecg/timing/complexes';
import { getCountedSpreadMs } from '@/ecg/timing/countedBeats';
import { sampleCycleMs, sampleImpulseTimes } from '@/ecg/timing/impulseTrain';
import type {
  LayoutContext,
  LayoutsByLevel,
  RhythmLayout,
  VentricularEvent,
} from '@/ecg/timing/layout';
import { sampleJitter, sampleRange, type Range } from '@/ecg/timing/range';
import { sampleItem, sampleWeightedItem } from '@/random/sampling';

const ATRIAL_RATE_BPM: Range = [280, 320];
/** Weighted as in practice, where 2:1 is the most common and a fixed 3:1 the least. */
const CONDUCTION_RATIOS = [2, 2, 2, 3, 4, 4];
/** Starts the QRS just after a crest, so that its onset and both teeth show at 2:1. */
const QRS_ONSET_FRACTION_OF_WAVE: Range = [0.84, 0.9];
const CONDUCTION_JITTER_MS = 3;
/** A full-sized T wave would hide a tooth. */
const T_WAVE_GAIN = 0.16;

function layOutTextbook(context: LayoutContext): RhythmLayout {
  const { random } = context;
  const waveMs = sampleCycleMs(random, ATRIAL_RATE_BPM);
  const ratio = sampleItem(random, CONDUCTION_RATIOS);
  const cycleMs = ratio * waveMs;
  const qrsDelayMs = waveMs * sampleRange(random, QRS_ONSET_FRACTION_OF_WAVE);
  const timing = sampleComplexTiming(context, {
    origin: 'supraventricular',
    morphology: 'narrow',
    cycleMs,
  });
  const circuit = { cycleMs: waveMs, spreadMs: 0, startMs: -cycleMs * (1 + random()) };
  const onsetsMs = sampleImpulseTimes(context, circuit);
  const complexes = onsetsMs
    .filter((_, index) => index % ratio === 0)
    .map((onsetMs) =>
      createComplex(timing, onsetMs + qrsDelayMs + sampleJitter(random, CONDUCTION_JITTER_MS)),
    );
  const flutterWaves = onsetsMs.map((onsetMs) => ({ onsetMs, endMs: onsetMs + waveMs }));
  return { complexes, pWaves: [], flutterWaves, tWaveGain: T_WAVE_GAIN };
}

interface WardLimits {
  readonly qrsOnsetFractionOfWave: Range;
  readonly jitterMs: Range;
  /** From QRS end to the tip of the next tooth. */
  readonly toothClearanceMs: number;
}

const WARD_ATRIAL_RATE_BPM: Range = [252, 335];
/** The ratios from which one strip's beats draw. Many draws at 2:1 are then rejected. */
const WARD_CONDUCTION = [
  { weight: 13, ratios: [2] },
  { weight: 1, ratios: [3] },
  { weight: 2, ratios: [4] },
  { weight: 1, ratios: [2, 4] },
  { weight: 1, ratios: [2, 2, 3] },
  { weight: 2, ratios: [2, 3, 4] },
];
/** At 2:1 there are only two teeth to be seen, so the QRS must not hide one. */
const TWO_TO_ONE_LIMITS: WardLimits = {
  qrsOnsetFractionOfWave: [0.86, 0.98],
  jitterMs: [1, 5],
  toothClearanceMs: 40,
};
const HIGHER_RATIO_LIMITS: WardLimits = {
  qrsOnsetFractionOfWave: [0.82, 1],
  jitterMs: [2, 12],
  toothClearanceMs: 0,
};
/** The QRS starts after the crest, since it would merge with the rise and measure wide. */
const UPRIGHT_LIMITS: WardLimits = { ...HIGHER_RATIO_LIMITS, qrsOnsetFractionOfWave: [1.02, 1.1] };
/** At 2:1 a larger T wave hides a tooth, and where the ratio varies it imitates coarse AF. */
const WARD_T_WAVE_GAIN = { withTwoToOne: 0.25, other: 0.4 };
const MIN_QRS_MS = 72;
const UPRIGHT_PROBABILITY = 0.22;

/** Returns null where no QRS is narrow enough to end clear of the next tooth. */
function conductWardWaves(
  context: LayoutContext,
  { waveMs, onsetsMs }: { waveMs: number; onsetsMs: readonly number[] },
  ratios: readonly number[],
  limits: WardLimits,
): VentricularEvent[] | null {
  const { random } = context;
  const qrsDelayMs = waveMs * sampleRange(random, limits.qrsOnsetFractionOfWave);
  const jitterMs = sampleRange(random, limits.jitterMs);
  const maxQrsMs = 1.5 * waveMs - qrsDelayMs - jitterMs - limits.toothClearanceMs;
  if (maxQrsMs < MIN_QRS_MS) return null;
  const timing = sampleComplexTiming(context, {
    origin: 'supraventricular',
    morphology: 'narrow',
    cycleMs: (waveMs * (Math.min(...ratios) + Math.max(...ratios))) / 2,
    maxQrsMs,
    maxQtMs: waveMs * Math.min(...ratios) - 2 * jitterMs,
  });
  const complexes: VentricularEvent[] = [];
  for (let index = 0; index < onsetsMs.length; index += sampleItem(random, ratios)) {
    const delayMs = qrsDelayMs + sampleJitter(random, jitterMs);
    complexes.push(createComplex(timing, (onsetsMs[index] as number) + delayMs));
  }
  return complexes;
}

function layOutWard(context: LayoutContext): RhythmLayout | null {
  const { random } = context;
  const waveMs = sampleCycleMs(random, WARD_ATRIAL_RATE_BPM);
  const { ratios } = sampleWeightedItem(random, WARD_CONDUCTION, ({ weight }) => weight);
  const maxRatio = Math.max(...ratios);
  // With fewer than three in a row to be seen, upright waves would pass for P and T waves.
  const areFlutterWavesUpright = maxRatio === 4 && random() < UPRIGHT_PROBABILITY;
  const sawtoothLimits = maxRatio === 2 ? TWO_TO_ONE_LIMITS : HIGHER_RATIO_LIMITS;
  const limits = areFlutterWavesUpright ? UPRIGHT_LIMITS : sawtoothLimits;
  const startMs = -waveMs * maxRatio * (2 + random());
  const onsetsMs = sampleImpulseTimes(context, { cycleMs: waveMs, spreadMs: 0, startMs });
  const complexes = conductWardWaves(context, { waveMs, onsetsMs }, ratios, limits);
  if (!complexes) return null;
  const isSeenToVary = getCountedSpreadMs(complexes) > waveMs / 2;
  if (ratios.length > 1 && !isSeenToVary) return null;
  return {
    complexes,
    pWaves: [],
    flutterWaves: onsetsMs.map((onsetMs) => ({ onsetMs, endMs: onsetMs + waveMs })),
    areFlutterWavesUpright,
    tWaveGain: WARD_T_WAVE_GAIN[ratios.includes(2) ? 'withTwoToOne' : 'other'],
  };
}

export const atrialFlutterLayouts: LayoutsByLevel = { textbook: layOutTextbook, ward: layOutWard };
