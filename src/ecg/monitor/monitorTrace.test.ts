import { generateStrip } from '@/ecg/generateStrip';
import { isAmbiguousStrip } from '@/ecg/screenStrip';
import { getDifferences, getRrIntervalsMs, getSpread } from '@/ecg/timing/intervals';
import { getSampleIndex } from '@test/strips/signalAnalysis';
import { getMean } from '@test/strips/statistics';
import { expectWithin } from '@test/strips/stripAssertions';
import { measureBeatShape, measureNoiseRmsMv } from '@test/strips/waveMeasures';

import { findMonitorTrace, MONITOR_RHYTHM_IDS } from './monitorTrace';

const TRACES_PER_RHYTHM = 8;

const createKey = (rhythmId, seed) => ({ rhythmId, seed, durationS: 10, level: 'ward' });

const tracesByRhythm = new Map();

function listTraces(rhythmId) {
  if (!tracesByRhythm.has(rhythmId)) {
    // A seed is a patient, so each rhythm takes its own seeds.
    const firstSeed = TRACES_PER_RHYTHM * MONITOR_RHYTHM_IDS.indexOf(rhythmId);
    const traces = Array.from({ length: TRACES_PER_RHYTHM }, (_, index) =>
      findMonitorTrace(createKey(rhythmId, firstSeed + index)),
    );
    tracesByRhythm.set(rhythmId, traces);
  }
  return tracesByRhythm.get(rhythmId);
}

const getLeadInEndMs = ({ changeMs, durationMs }) => changeMs ?? durationMs;
const getLeadInBeats = (trace) =>
  trace.beats.filter(({ peakMs }) => peakMs < getLeadInEndMs(trace));

/** How far the bend in the trace at `timeMs` exceeds the sharpest in the 100 ms on either side. */
function measureStepMv(samples, timeMs) {
  const index = getSampleIndex(timeMs);
  const getSharpestBendMv = (fromIndex, toIndex) =>
    Math.max(
      ...getDifferences(getDifferences([...samples.subarray(fromIndex, toIndex)])).map(Math.abs),
    );
  const nearbyMv = Math.max(
    getSharpestBendMv(index - 25, index),
    getSharpestBendMv(index, index + 25),
  );
  return getSharpestBendMv(index - 2, index + 2) - nearbyMv;
}

test('measureStepMv finds a step of 1 mm', () => {
  const samples = Float32Array.from(
    { length: 100 },
    (_, index) => 0.01 * index + (index >= 50 ? 0.1 : 0),
  );
  expect(measureStepMv(samples, 200)).toBeCloseTo(0.1);
});

const getStripStartMs = ({ durationMs, stripKey }) => durationMs - 1000 * stripKey.durationS;

describe.each(MONITOR_RHYTHM_IDS)('%s', (rhythmId) => {
  test('the trace ends with exactly the samples of the ordinary strip', () => {
    for (const trace of listTraces(rhythmId)) {
      const expected = generateStrip(trace.stripKey).samples;
      const actual = trace.samples.slice(getSampleIndex(getStripStartMs(trace)));
      expect(Buffer.from(actual.buffer).equals(Buffer.from(expected.buffer))).toBe(true);
    }
  });

  test('the trace has the beats of the strip, and no others after its left edge', () => {
    for (const trace of listTraces(rhythmId)) {
      const peaksMs = trace.beats.map(({ peakMs }) => Math.round(peakMs - getStripStartMs(trace)));
      expect(peaksMs.filter((peakMs) => peakMs >= 0)).toEqual(
        generateStrip(trace.stripKey).beats.map(({ peakMs }) => Math.round(peakMs)),
      );
    }
  });

  test('the join has no step of half a millimeter', () => {
    const stepsMv = listTraces(rhythmId).map((trace) =>
      measureStepMv(trace.samples, getStripStartMs(trace)),
    );
    expectWithin(stepsMv, -Infinity, 0.05);
  });

  test('the beats before the change are regular, at a normal rate', () => {
    for (const trace of listTraces(rhythmId)) {
      const rrMs = getRrIntervalsMs(getLeadInBeats(trace));
      expectWithin(60_000 / getMean(rrMs), 61, 99);
      expect(getSpread(rrMs)).toBeLessThan(100);
    }
  });
});

test.each(MONITOR_RHYTHM_IDS.filter((rhythmId) => rhythmId !== 'normalSinus'))(
  'the change to %s comes after 4 to 12 seconds',
  (rhythmId) =>
    expectWithin(
      listTraces(rhythmId).map(({ changeMs }) => changeMs),
      4000,
      12_000,
    ),
);

describe('a trace that stays in normal sinus rhythm', () => {
  test('has no change', () => {
    for (const { changeMs } of listTraces('normalSinus')) expect(changeMs).toBeNull();
  });

  test('has the same R wave on both sides of the join', () => {
    for (const trace of listTraces('normalSinus')) {
      const measureRMv = (beats) => getMean(beats.map((beat) => measureBeatShape(trace, beat).rMv));
      expectWithin(
        measureRMv(trace.beats.slice(1, 5)) / measureRMv(trace.beats.slice(-9, -1)),
        0.9,
        1.1,
      );
    }
  });

  test('has the same noise on both sides of the join', () => {
    for (const { samples, beats, stripKey } of listTraces('normalSinus')) {
      const strip = generateStrip(stripKey);
      const leadIn = { samples: samples.slice(0, getSampleIndex(4000)), beats, durationS: 4 };
      expectWithin(measureNoiseRmsMv(leadIn) / measureNoiseRmsMv(strip), 2 / 3, 3 / 2);
    }
  });
});

test('PVCs begin at the onset of the first early beat', () => {
  for (const { beats, changeMs } of listTraces('pvc')) {
    expect(changeMs).toBeCloseTo(beats.find(({ isPremature }) => isPremature).qrs.onsetMs);
  }
});

test('Mobitz I begins with a longer PR, before any beat is dropped', () => {
  for (const { beats, changeMs } of listTraces('mobitzI')) {
    expect(changeMs).toBeCloseTo(beats.find(({ prMs }) => prMs > beats[0].prMs).qrs.onsetMs);
  }
});

test('asystole begins when the next P wave was due', () => {
  for (const { beats, changeMs } of listTraces('asystole')) {
    const { qrs, prMs } = beats.at(-1);
    expectWithin(changeMs - (qrs.onsetMs - prMs) - getMean(getRrIntervalsMs(beats)), -40, 40);
  }
});

test('each paced beat starts at a spike, before the left edge too', () => {
  for (const { beats, pacingSpikes } of listTraces('ventricularPaced')) {
    const onsetsMs = beats.filter(({ origin }) => origin === 'paced').map(({ qrs }) => qrs.onsetMs);
    expect(pacingSpikes.map(({ timeMs }) => timeMs)).toEqual(onsetsMs);
  }
});

describe('keys', () => {
  const findKey = (rhythmId, isMatch) =>
    Array.from({ length: 100 }, (_, seed) => createKey(rhythmId, seed)).find(isMatch);

  test('a key that can follow sinus rhythm is kept', () => {
    const { stripKey } = findMonitorTrace(createKey('svt', 1));
    expect(findMonitorTrace(stripKey).stripKey).toBe(stripKey);
  });

  test('an ambiguous strip is replaced', () => {
    const { stripKey } = findMonitorTrace(findKey('junctional', isAmbiguousStrip));
    expect(isAmbiguousStrip(stripKey)).toBe(false);
  });

  test('a strip whose own sinus beats are not normal is replaced', () => {
    const key = findKey('mobitzII', (candidate) => generateStrip(candidate).prMs > 200);
    expect(generateStrip(findMonitorTrace(key).stripKey).prMs).toBeLessThan(200);
  });

  test.each(['atrialFibrillation', 'mobitzII', 'twoToOneBlock'])(
    '%s with a wide QRS, which would be a second change, is replaced',
    (rhythmId) => {
      const key = findKey(rhythmId, (candidate) => generateStrip(candidate).qrsMs >= 120);
      expect(generateStrip(findMonitorTrace(key).stripKey).qrsMs).toBeLessThan(120);
    },
  );

  test('a rhythm with no moment of onset is rejected', () => {
    expect(() => findMonitorTrace(createKey('firstDegreeBlock', 1))).toThrow(
      /^key must be a Ward strip/,
    );
  });

  test('a Textbook key is rejected', () => {
    const key = { ...createKey('svt', 1), level: 'textbook' };
    expect(() => findMonitorTrace(key)).toThrow(/^key must be a Ward strip/);
  });
});
