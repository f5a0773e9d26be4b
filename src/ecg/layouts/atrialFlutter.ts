import { createComplex, getCountedBeats, sampleComplexTiming } from '@/ecg/timing/complexes';
import { sampleCycleMs, sampleImpulseTimes } from '@/ecg/timing/impulseTrain';
import { getRrIntervalsMs, getSpread } from '@/ecg/timing/intervals';
import type {
  LayoutContext,
  LayoutsByLevel,
  RhythmLayout,
  VentricularEvent,
} from '@/ecg/timing/layout';
import { sampleJitter, sampleRange, type Range } from '@/ecg/timing/range';
import { sampleItem } from '@/random/sampling';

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

const WARD_ATRIAL_RATE_BPM: Range = [252, 335];
/** Each list holds the ratios from which one strip's beats draw. */
const WARD_RATIO_SETS = [
  [2],
  [2],
  [2],
  [2],
  [2],
  [2],
  [2],
  [2],
  [3],
  [4],
  [4],
  [2, 4],
  [2, 2, 3],
  [2, 3, 4],
];
const WARD_QRS_ONSET_FRACTION_OF_WAVE: Range = [0.82, 1];
const WARD_CONDUCTION_JITTER_MS: Range = [2, 12];
/** At 2:1 the T wave lies on one of the only two teeth. */
const WARD_T_WAVE_GAIN = { twoToOne: 0.3, other: 0.6 };
const UPRIGHT_PROBABILITY = 0.25;

function layOutWard(context: LayoutContext): RhythmLayout | null {
  const { random } = context;
  const waveMs = sampleCycleMs(random, WARD_ATRIAL_RATE_BPM);
  const ratios = sampleItem(random, WARD_RATIO_SETS);
  const [minRatio, maxRatio] = [Math.min(...ratios), Math.max(...ratios)];
  const qrsDelayMs = waveMs * sampleRange(random, WARD_QRS_ONSET_FRACTION_OF_WAVE);
  const jitterMs = sampleRange(random, WARD_CONDUCTION_JITTER_MS);
  const timing = sampleComplexTiming(context, {
    origin: 'supraventricular',
    morphology: 'narrow',
    cycleMs: (waveMs * (minRatio + maxRatio)) / 2,
    maxQtMs: waveMs * minRatio - 2 * jitterMs,
  });
  const startMs = -waveMs * maxRatio * (2 + random());
  const onsetsMs = sampleImpulseTimes(context, { cycleMs: waveMs, spreadMs: 0, startMs });
  const complexes: VentricularEvent[] = [];
  for (let index = 0; index < onsetsMs.length; index += sampleItem(random, ratios)) {
    const delayMs = qrsDelayMs + sampleJitter(random, jitterMs);
    complexes.push(createComplex(timing, (onsetsMs[index] as number) + delayMs));
  }
  const isSeenToVary = getSpread(getRrIntervalsMs(getCountedBeats(complexes))) > waveMs / 2;
  if (maxRatio > minRatio && !isSeenToVary) return null;
  return {
    complexes,
    pWaves: [],
    flutterWaves: onsetsMs.map((onsetMs) => ({ onsetMs, endMs: onsetMs + waveMs })),
    // With fewer than three in a row to be seen, upright waves would pass for P and T waves.
    areFlutterWavesUpright: maxRatio === 4 && random() < UPRIGHT_PROBABILITY,
    tWaveGain: maxRatio === 2 ? WARD_T_WAVE_GAIN.twoToOne : WARD_T_WAVE_GAIN.other,
  };
}

export const atrialFlutterLayouts: LayoutsByLevel = { textbook: layOutTextbook, ward: layOutWard };
