import type { Strip } from '@/ecg/strip';
import { getSpread } from '@/ecg/timing/intervals';
import { SAMPLE_PERIOD_MS, SAMPLE_RATE_HZ } from '@/ecg/waves/curve';

import { getAutocorrelations, getMean, subtractMean } from './statistics';

type Signal = readonly number[];

export function getSampleIndex(timeMs: number): number {
  return Math.max(0, Math.round(timeMs / SAMPLE_PERIOD_MS));
}

/** Both ends are inclusive. */
export function sliceSamples({ samples }: Strip, fromMs: number, toMs: number): number[] {
  return [...samples.subarray(getSampleIndex(fromMs), getSampleIndex(toMs) + 1)];
}

export function getPeakToPeakBySecond(strip: Strip): number[] {
  return Array.from({ length: strip.durationS }, (_, second) =>
    getSpread(sliceSamples(strip, second * 1000, (second + 1) * 1000)),
  );
}

function applyButterworth(signal: Signal, cutoffHz: number): number[] {
  const k = Math.tan((Math.PI * cutoffHz) / SAMPLE_RATE_HZ);
  const [a0, a1, a2] = [1 + Math.SQRT2 * k + k * k, 2 * (k * k - 1), 1 - Math.SQRT2 * k + k * k];
  let [x1, x2, y1, y2] = [0, 0, 0, 0];
  return signal.map((x) => {
    const y = (k * k * (x + 2 * x1 + x2) - a1 * y1 - a2 * y2) / a0;
    x2 = x1;
    x1 = x;
    y2 = y1;
    y1 = y;
    return y;
  });
}

/** Zero-phase. The signal is mirrored at both ends, so that the filter has settled. */
export function applyLowPass(signal: Signal, cutoffHz: number): number[] {
  const mirrored = [...signal].reverse();
  const forward = applyButterworth(mirrored.concat(signal, mirrored), cutoffHz);
  return applyButterworth(forward.reverse(), cutoffHz)
    .reverse()
    .slice(signal.length, -signal.length);
}

export function applyHighPass(signal: Signal, cutoffHz: number): number[] {
  return applyLowPass(signal, cutoffHz).map((lowMv, index) => signal[index] - lowMv);
}

/** Goertzel's algorithm. */
function getPowerAt(signal: Signal, frequencyHz: number): number {
  const coefficient = 2 * Math.cos((2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ);
  let [last, secondLast] = [0, 0];
  for (const value of signal) {
    const next = value + coefficient * last - secondLast;
    secondLast = last;
    last = next;
  }
  return last * last + secondLast * secondLast - coefficient * last * secondLast;
}

export function findDominantHz(signal: Signal, minHz: number, maxHz: number): number {
  const stepHz = 0.05;
  const centered = subtractMean(signal);
  const powers = Array.from({ length: (maxHz - minHz) / stepHz }, (_, step) =>
    getPowerAt(centered, minHz + step * stepHz),
  );
  return minHz + powers.indexOf(Math.max(...powers)) * stepHz;
}

/** The highest autocorrelation at lags of 0.3 to 1 s: near 1 for a wave that keeps repeating. */
export function getPeriodicity(signal: Signal): number {
  const minLag = getSampleIndex(300);
  const lags = Array.from({ length: SAMPLE_RATE_HZ - minLag }, (_, index) => minLag + index);
  return Math.max(...getAutocorrelations(applyHighPass(signal, 1.5), lags));
}

/** Replaces each QRS with a straight line. */
export function removeQrs({ beats }: Strip, signal: Iterable<number>): number[] {
  const result = [...signal];
  for (const { qrs } of beats) {
    const start = getSampleIndex(qrs.onsetMs);
    const end = Math.min(getSampleIndex(qrs.endMs), result.length - 1);
    for (let index = start + 1; index < end; index += 1) {
      result[index] =
        result[start] + ((result[end] - result[start]) * (index - start)) / (end - start);
    }
  }
  return result;
}

/** The 3.5 to 12 Hz remainder from the first QRS to the last, without the QRS and mean T wave. */
export function extractFibrillatoryWaves(strip: Strip): number[] {
  const { beats, samples } = strip;
  const onsets = beats.map(({ qrs }) => getSampleIndex(qrs.onsetMs));
  const lastOnset = onsets.pop();
  const remainder = [...samples];
  const qtSampleCount = getSampleIndex(beats[0].tWave.endMs - beats[0].qrs.onsetMs);
  for (let offset = 0; offset < qtSampleCount; offset += 1) {
    const meanMv = getMean(onsets.map((onset) => samples[onset + offset] - samples[onset]));
    for (const onset of onsets) remainder[onset + offset] -= meanMv;
  }
  const atrialSignal = removeQrs(strip, remainder).slice(onsets[0], lastOnset);
  return applyHighPass(applyLowPass(atrialSignal, 12), 3.5);
}
