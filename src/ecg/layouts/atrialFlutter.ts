import { createComplex, sampleComplexTiming } from '@/ecg/timing/complexes';
import { sampleCycleMs, sampleImpulseTimes } from '@/ecg/timing/impulseTrain';
import type { LayoutContext, LayoutsByLevel, RhythmLayout } from '@/ecg/timing/layout';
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
  const timing = sampleComplexTiming(random, {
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

export const atrialFlutterLayouts: LayoutsByLevel = {
  textbook: layOutTextbook,
  ward: layOutTextbook,
};
