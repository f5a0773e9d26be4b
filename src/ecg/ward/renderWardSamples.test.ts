import { layOutStrip } from '@/ecg/generateStrip';
import { getDifferences } from '@/ecg/timing/intervals';
import { SAMPLE_PERIOD_MS } from '@/ecg/waves/curve';
import { getSampleIndex } from '@test/strips/signalAnalysis';
import { expectWithin } from '@test/strips/stripAssertions';

import { samplePatient } from './patient';
import { renderInterference } from './renderInterference';
import { renderWardSamples } from './renderWardSamples';

const SEEDS = [...Array(40).keys()];
/** A quarter of a small box. */
const VISIBLE_MV = 0.025;

/** A strip's trace with its interference subtracted, and a beat from its middle. */
function renderHeart(rhythmId, seed) {
  const { layout, context } = layOutStrip({ rhythmId, seed, durationS: 6, level: 'ward' });
  const patient = samplePatient(seed, layout);
  const recording = { patient, breathing: context.breathing, startMs: 0, endMs: 6000 };
  const noise = renderInterference(patient.interference, 0, 6000);
  const trace = [...renderWardSamples(layout, recording)].map((mv, index) => mv - noise[index]);
  return { trace, beat: layout.complexes.find(({ beat }) => beat.peakMs > 2000).beat };
}

/** The last time at which the trace is still within sight of its level at `fromMs`. */
function findDepartureMs(trace, fromMs, step) {
  const startIndex = getSampleIndex(fromMs);
  let index = startIndex;
  while (Math.abs(trace[index + step] - trace[startIndex]) < VISIBLE_MV) index += step;
  return index * SAMPLE_PERIOD_MS;
}

/** The tangent method: where the steepest part of the T wave's last limb meets the baseline. */
function findTEndMs(trace, { tWave }) {
  const startIndex = getSampleIndex((tWave.onsetMs + tWave.endMs) / 2);
  const wave = trace.slice(startIndex, getSampleIndex(tWave.endMs) + 1);
  const baselineMv = wave.at(-1);
  const sign = Math.sign(wave[Math.round(wave.length / 3)] - baselineMv);
  const fallsMv = getDifferences(wave).map((stepMv) => -sign * stepMv);
  const index = fallsMv.indexOf(Math.max(...fallsMv));
  const remainingCount = (sign * (wave[index] - baselineMv)) / fallsMv[index];
  return (startIndex + index + remainingCount) * SAMPLE_PERIOD_MS;
}

describe.each([
  'normalSinus',
  'sinusBradycardia',
  'sinusTachycardia',
  'firstDegreeBlock',
  'bundleBranchBlock',
])('the drawn landmarks of %s', (rhythmId) => {
  let hearts;
  beforeAll(() => {
    hearts = SEEDS.map((seed) => renderHeart(rhythmId, seed));
  });

  test('the P wave starts within half a small box of the stated PR', () => {
    const errorsMs = hearts.map(({ trace, beat }) => {
      const onsetMs = beat.qrs.onsetMs - beat.prMs;
      return findDepartureMs(trace, onsetMs - 8, 1) - onsetMs;
    });
    expectWithin(errorsMs, -4, 20);
  });

  test('the QRS starts within a third of a small box of its stated onset', () => {
    const errorsMs = hearts.map(
      ({ trace, beat }) => findDepartureMs(trace, beat.qrs.onsetMs - 24, 1) - beat.qrs.onsetMs,
    );
    expectWithin(errorsMs, -13, 13);
  });

  test('the QRS ends within a third of a small box of its stated end', () => {
    const errorsMs = hearts.map(
      ({ trace, beat }) => findDepartureMs(trace, beat.qrs.endMs + 20, -1) - beat.qrs.endMs,
    );
    expectWithin(errorsMs, -13, 13);
  });

  test('the T wave ends within half a small box of its stated end', () => {
    const errorsMs = hearts.map(({ trace, beat }) => findTEndMs(trace, beat) - beat.tWave.endMs);
    expectWithin(errorsMs, -20, 20);
  });
});

test.each(['pvc', 'atrialFibrillation', 'ventricularFibrillation', 'sinusArtefact'])(
  'an earlier startMs leaves the later samples of %s as they are',
  (rhythmId) => {
    const { layout, context } = layOutStrip({ rhythmId, seed: 1, durationS: 6, level: 'ward' });
    const recording = {
      patient: samplePatient(1, layout),
      breathing: context.breathing,
      endMs: 6000,
    };
    const strip = renderWardSamples(layout, { ...recording, startMs: 0 });
    const extended = renderWardSamples(layout, { ...recording, startMs: -1236 }).slice(
      -strip.length,
    );
    // The muscle noise filter takes a few samples to forget where it started.
    const differencesMv = [...strip].map((mv, index) => mv - extended[index]).slice(20);
    expectWithin(differencesMv, -0.0001, 0.0001);
  },
);
