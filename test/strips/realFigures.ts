import type { RhythmId } from '@/ecg/rhythmIds';
import type { Strip } from '@/ecg/strip';
import { getDifferences, getSpread } from '@/ecg/timing/intervals';

import {
  applyLowPass,
  extractFibrillatoryWaves,
  findDominantHz,
  getPeakToPeakBySecond,
  removeQrs,
} from './signalAnalysis';
import {
  getAutocorrelations,
  getCvPercent,
  getMean,
  getMedian,
  getQuantile,
  getRms,
  subtractMean,
} from './statistics';
import { getCachedStrip } from './stripCache';
import {
  listClearFlutterWaves,
  measureBeatShape,
  measureHeightMv,
  measureNoiseRmsMv,
  measurePvc,
  sliceWave,
} from './waveMeasures';

type Percentiles = readonly [fifth: number, median: number, ninetyFifth: number];
type Row = readonly [name: string, real: Percentiles, measure: (strip: Strip) => number];
type BeatMeasure = keyof ReturnType<typeof measureBeatShape>;

const measureBeats = (strip: Strip, key: BeatMeasure) =>
  strip.beats.slice(0, -1).map((beat) => measureBeatShape(strip, beat)[key]);
const createBeatMedian = (key: BeatMeasure) => (strip: Strip) =>
  getMedian(measureBeats(strip, key));
const createCorrectedQt = (exponent: number) => (strip: Strip) =>
  getMedian(measureBeats(strip, 'qtMs')) / (getMean(strip.rrMs) / 1000) ** exponent;

/** Real percentiles are from public PhysioNet recordings; docs/strips.md credits them. */
// prettier-ignore
const ROWS: Partial<Record<RhythmId, readonly Row[]>> = {
  normalSinus: [
    ['P amplitude, mV', [0.06, 0.12, 0.18],
      (strip) => getMedian(strip.pWaves.map((pWave) => measureHeightMv(strip, pWave)))],
    ['Q depth, mV', [0.01, 0.06, 0.17], createBeatMedian('qMv')],
    ['R amplitude, mV', [0.3, 1.08, 1.77], createBeatMedian('rMv')],
    ['S depth, mV', [0, 0.07, 0.4], createBeatMedian('sMv')],
    ['T amplitude, mV', [-0.04, 0.24, 0.51], createBeatMedian('tMv')],
    ['P duration, ms', [86, 108, 136], ({ pWaves }) => pWaves[0].endMs - pWaves[0].onsetMs],
    ['PR, ms', [125, 159, 195], ({ prMs }) => prMs],
    ['QRS duration, ms', [69, 90, 113], ({ qrsMs }) => qrsMs],
    ['QT, ms', [340, 392, 454], createBeatMedian('qtMs')],
    ['QT / RR^(1/3), ms', [359, 399, 452], createCorrectedQt(1 / 3)],
    ['QT / RR^(1/2), ms', [363, 409, 468], createCorrectedQt(1 / 2)],
    ['T rise time / fall time', [1.04, 1.38, 1.76], createBeatMedian('tTimeRatio')],
    ['T steepest fall / steepest rise', [0.66, 1.21, 1.74], createBeatMedian('tSlopeRatio')],
    ['RR CV, %', [0.7, 1.9, 6.3], ({ rrMs }) => getCvPercent(rrMs)],
    ['RMS successive RR difference, ms', [6, 18, 66], ({ rrMs }) => getRms(getDifferences(rrMs))],
    ['R amplitude CV, %', [1.2, 3, 6.8], (strip) => getCvPercent(measureBeats(strip, 'rMv'))],
    ['Baseline wander RMS, µV', [7, 17, 73],
      ({ samples }) => 1000 * getRms(subtractMean(applyLowPass([...samples], 0.5)))],
    ['High-frequency noise RMS, µV', [3.4, 6.8, 20.5], (strip) => 1000 * measureNoiseRmsMv(strip)],
  ],
  atrialFibrillation: [
    ['Ventricular rate, /min', [64, 92, 147], ({ rateBpm }) => rateBpm],
    ['RR CV, %', [8, 21, 35], ({ rrMs }) => getCvPercent(rrMs)],
    ['RR lag-1 autocorrelation', [-0.71, -0.07, 0.25],
      ({ rrMs }) => getAutocorrelations(rrMs, [1])[0]],
    ['f-wave frequency, Hz', [4.8, 5.7, 7.4],
      (strip) => findDominantHz(extractFibrillatoryWaves(strip), 3.5, 12)],
    ['f-wave RMS, µV', [8, 14, 36], (strip) => 1000 * getRms(extractFibrillatoryWaves(strip))],
  ],
  atrialFlutter: [
    ['Wave rate, /min', [247, 290, 342],
      (strip) => 60 * findDominantHz(removeQrs(strip, strip.samples), 3, 8)],
    ['Wave peak to peak, mV', [0.12, 0.21, 0.34], (strip) =>
      getMedian(listClearFlutterWaves(strip).map((span) => getSpread(sliceWave(strip, span))))],
  ],
  pvc: [
    ['Coupling / RR', [0.56, 0.68, 1.01], (strip) => measurePvc(strip).couplingRatio],
    ['(Coupling + pause) / 2 RR', [0.88, 1, 1.09], (strip) => measurePvc(strip).compensationRatio],
    ['Size / that of the beat before', [0.52, 1.21, 2.93], (strip) => measurePvc(strip).sizeRatio],
  ],
  ventricularTachycardia: [
    ['Rate, /min', [138, 194, 247], ({ rateBpm }) => rateBpm],
    ['RR CV, %', [1.3, 2, 4.4], ({ rrMs }) => getCvPercent(rrMs)],
  ],
  ventricularFibrillation: [
    ['Dominant frequency, Hz', [2.8, 4, 6.2], ({ samples }) => findDominantHz([...samples], 1.5, 12)],
    ['1 s peak to peak, mV', [0.62, 1.45, 3.67], (strip) => getMedian(getPeakToPeakBySecond(strip))],
  ],
};

export const REAL_FIGURES = Object.entries(ROWS).flatMap(([rhythmId, rows]) =>
  rows.map(([name, real, measure]) => ({ rhythmId: rhythmId as RhythmId, name, real, measure })),
);

/** The figure's percentiles over six-second strips with seeds from 0 to seedCount - 1. */
export function measureFigure(
  { rhythmId, measure }: (typeof REAL_FIGURES)[number],
  seedCount: number,
): Percentiles {
  const values = Array.from({ length: seedCount }, (_, seed) =>
    measure(getCachedStrip(rhythmId, seed, 6)),
  );
  return [getQuantile(values, 0.05), getMedian(values), getQuantile(values, 0.95)];
}
