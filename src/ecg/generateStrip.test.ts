import { getSampleIndex, sliceSamples } from '@test/strips/signalAnalysis';
import { getAutocorrelations, getMean } from '@test/strips/statistics';
import { assertForBothLevels, assertForStrips, expectWithin } from '@test/strips/stripAssertions';
import { measureHeightMv, sliceWave } from '@test/strips/waveMeasures';
import { sliceWholeGroups } from '@test/strips/wholeGroups';

import { generateStrip } from './generateStrip';
import { TRACE_MAX_MV, TRACE_MIN_MV } from './paperScale';
import { RHYTHM_IDS } from './rhythmIds';
import { STRIP_LEVELS } from './strip';
import { getDifferences } from './timing/intervals';
import { SAMPLE_PERIOD_MS } from './waves/curve';
import { getVoltageRange } from './waves/voltageRange';
import { getWidthMs } from './waveSpan';

// Artefact distorts the waves under it, and has its own tests.
const UNDISTORTED_RHYTHM_IDS = RHYTHM_IDS.filter((rhythmId) => rhythmId !== 'sinusArtefact');
const BEATING_RHYTHM_IDS = UNDISTORTED_RHYTHM_IDS.filter(
  (rhythmId) =>
    !['ventricularFibrillation', 'asystole', 'ventricularStandstill'].includes(rhythmId),
);

const TEXTBOOK_RUN_COUNT = 40;

/** The Textbook half of the sample of assertForBothLevels, so that no more strips are generated. */
function assertForTextbook(rhythmId, assertStrip) {
  assertForStrips(rhythmId, assertStrip, 'textbook', TEXTBOOK_RUN_COUNT);
}

/** The time of the sample in the QRS that lies furthest from the level at QRS onset. */
function findDrawnPeakMs(strip, { qrs }) {
  const wave = sliceWave(strip, qrs);
  const deflections = wave.map((mv) => Math.abs(mv - wave[0]));
  const peakOffset = deflections.indexOf(Math.max(...deflections));
  return (getSampleIndex(qrs.onsetMs) + peakOffset) * SAMPLE_PERIOD_MS;
}

describe('arguments', () => {
  test.each(['agonal', 'toString', '', undefined])('rejects the rhythm id %p', (rhythmId) => {
    expect(() => generateStrip({ rhythmId, seed: 1, durationS: 6, level: 'textbook' })).toThrow(
      /^rhythmId must be one of normalSinus/,
    );
  });

  test.each([-1, 0.5, 2 ** 32, NaN, '7', undefined])('rejects the seed %p', (seed) => {
    expect(() => generateStrip({ rhythmId: 'svt', seed, durationS: 6, level: 'textbook' })).toThrow(
      /^seed must be an integer from 0/,
    );
  });

  test.each([0, 7, '6', undefined])('rejects the duration %p', (durationS) => {
    expect(() => generateStrip({ rhythmId: 'svt', seed: 1, durationS, level: 'textbook' })).toThrow(
      /^durationS must be 6 or 10/,
    );
  });

  test.each(['hard', undefined])('rejects the level %p', (level) => {
    expect(() => generateStrip({ rhythmId: 'svt', seed: 1, durationS: 6, level })).toThrow(
      /^level must be textbook or ward/,
    );
  });
});

describe.each(STRIP_LEVELS)('%s', (level) => {
  test.each(RHYTHM_IDS)('%s has 250 finite samples a second', (rhythmId) => {
    const { samples } = generateStrip({ rhythmId, seed: 2 ** 32 - 1, durationS: 10, level });
    expect(samples.filter(Number.isFinite)).toHaveLength(2500);
  });

  test.each(['normalSinus', 'ventricularFibrillation', 'asystole'])(
    'neighboring seeds of %s give unrelated traces',
    (rhythmId) => {
      const peaksMv = Array.from({ length: 200 }, (_, seed) =>
        Math.max(...generateStrip({ rhythmId, seed, durationS: 6, level }).samples),
      );
      expectWithin(getAutocorrelations(peaksMv, [1, 2]), -0.25, 0.25);
    },
  );
});

test.each(RHYTHM_IDS)('the trace of %s stays on the paper', (rhythmId) => {
  assertForBothLevels(rhythmId, ({ samples }) =>
    expectWithin(getVoltageRange(samples), TRACE_MIN_MV, TRACE_MAX_MV),
  );
});

test.each(UNDISTORTED_RHYTHM_IDS)(
  'each P wave of %s that stands clear has its stated polarity',
  (rhythmId) => {
    assertForTextbook(rhythmId, (strip) => {
      const misdrawn = strip.pWaves
        .slice(1, -1)
        .filter(
          ({ onsetMs, endMs }) =>
            !strip.beats.some(({ qrs, tWave }) => endMs > qrs.onsetMs && onsetMs < tWave.endMs),
        )
        .filter(
          (pWave) =>
            pWave.polarity === (measureHeightMv(strip, pWave) > 0 ? 'inverted' : 'upright'),
        );
      expect(misdrawn).toEqual([]);
    });
  },
);

describe.each(BEATING_RHYTHM_IDS)('beats of %s', (rhythmId) => {
  test('regression: the stated rate is the rate of the drawn peaks', () => {
    assertForTextbook(rhythmId, (strip) => {
      const peaksMs = strip.beats.map((beat) => findDrawnPeakMs(strip, beat));
      const rrMs = getDifferences(peaksMs);
      const countedMs = rhythmId.startsWith('mobitz') ? sliceWholeGroups(rrMs) : rrMs;
      expectWithin(60_000 / getMean(countedMs) - strip.rateBpm, -1, 1);
    });
  });

  test('each stated peak is the tip of the largest drawn deflection', () => {
    assertForTextbook(rhythmId, (strip) => {
      expectWithin(
        strip.beats
          // At a waist of torsades, the tail of the last complex is the larger deflection.
          .filter(({ morphology }) => morphology !== 'polymorphic')
          .map((beat) => findDrawnPeakMs(strip, beat) - beat.peakMs),
        -12,
        12,
      );
    });
  });

  test('the trace has no step or unlisted complex between two beats', () => {
    assertForTextbook(rhythmId, (strip) => {
      const largestStepsMv = strip.beats.slice(1).map(({ qrs }, index) => {
        const stepsMv = getDifferences(
          sliceSamples(strip, strip.beats[index].qrs.endMs, qrs.onsetMs),
        );
        return Math.max(0, ...stepsMv.map(Math.abs));
      });
      expectWithin(largestStepsMv, 0, 0.15);
    });
  });

  test('no peak is within 60 ms of a six-second mark or the right edge', () => {
    assertForBothLevels(rhythmId, ({ beats, durationS }) => {
      const distancesMs = [0, 6000, durationS * 1000].flatMap((markMs) =>
        beats.map(({ peakMs }) => Math.abs(peakMs - markMs)),
      );
      expectWithin(distancesMs, 60, Infinity);
    });
  });

  test('every QRS is at least half a small box from the 120 ms boundary', () => {
    assertForTextbook(rhythmId, ({ beats }) => {
      expectWithin(
        beats.map(({ qrs }) => Math.abs(getWidthMs(qrs) - 120)),
        20,
        Infinity,
      );
    });
  });
});

test.each([
  ['normalSinus', 63, 95],
  ['sinusBradycardia', 39, 56],
  ['sinusTachycardia', 107, 136],
  ['atrialFibrillation', 70, 140],
  ['atrialFlutter', 70, 160],
  ['svt', 170, 220],
  ['junctional', 42, 56],
  ['ventricularTachycardia', 138, 202],
  ['ventricularFibrillation', 0, 0],
  ['asystole', 0, 0],
  ['firstDegreeBlock', 63, 86],
  ['completeHeartBlock', 32, 50],
])('the rate of %s is %d to %d', (rhythmId, minBpm, maxBpm) => {
  assertForStrips(rhythmId, ({ rateBpm }) => expectWithin(rateBpm, minBpm, maxBpm));
});

test.each([
  ['sinusArrhythmia', 61, 90],
  ['sinusArtefact', 61, 99],
  ['pac', 61, 100],
  ['wanderingPacemaker', 61, 95],
  ['multifocalAtrialTachycardia', 105, 132],
  ['pjc', 61, 100],
  ['acceleratedJunctional', 63, 97],
  ['junctionalTachycardia', 103, 136],
  ['idioventricular', 22, 39],
  ['acceleratedIdioventricular', 52, 97],
  ['twoToOneBlock', 30, 50],
  ['bundleBranchBlock', 61, 98],
  ['preExcitation', 61, 98],
])('the rate of %s is %d to %d at both levels', (rhythmId, minBpm, maxBpm) => {
  assertForBothLevels(rhythmId, ({ rateBpm }) => expectWithin(rateBpm, minBpm, maxBpm));
});

test.each([
  ['wanderingPacemaker', 6, 9],
  ['multifocalAtrialTachycardia', 11, 14],
  ['acceleratedJunctional', 7, 9],
  ['junctionalTachycardia', 11, 14],
  ['idioventricular', 3, 3],
  ['acceleratedIdioventricular', 6, 9],
])('%s, which its rate names, has %d to %d complexes in six seconds', (rhythmId, min, max) => {
  assertForBothLevels(rhythmId, ({ beats }) =>
    expectWithin(beats.filter(({ peakMs }) => peakMs < 6000).length, min, max),
  );
});
