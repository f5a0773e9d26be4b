import { assertForBothLevels, expectWithin } from '@test/strips/stripAssertions';

import { getDifferences, getSpread } from './intervals';

const PACED_RHYTHM_IDS = [
  'atrialPaced',
  'ventricularPaced',
  'avPaced',
  'failureToCapture',
  'failureToSense',
];

function listSpikes({ pacingSpikes }, capture) {
  return pacingSpikes.filter((spike) => spike.capture === capture && spike.timeMs < 6000);
}

/** From the end of the last T wave to each spike that follows a beat; negative within the QT. */
function getRecoveryTimesMs(strip, capture) {
  return listSpikes(strip, capture).flatMap(({ timeMs }) => {
    const beat = strip.beats.findLast(({ peakMs }) => peakMs < timeMs);
    return beat ? timeMs - beat.tWave.endMs : [];
  });
}

describe.each(PACED_RHYTHM_IDS)('%s', (rhythmId) => {
  test('a wave on the strip starts at a spike exactly when the spike captures', () => {
    assertForBothLevels(rhythmId, ({ pacingSpikes, pWaves, beats }) => {
      const waves = { atrial: pWaves, ventricular: beats.map(({ qrs }) => qrs) };
      const capturing = pacingSpikes.filter(({ chamber, timeMs }) =>
        waves[chamber].some(({ onsetMs }) => onsetMs === timeMs),
      );
      expect(capturing).toEqual(pacingSpikes.filter(({ capture }) => capture === 'captured'));
    });
  });

  test('the spikes of a chamber keep exact time', () => {
    assertForBothLevels(rhythmId, ({ pacingSpikes }) => {
      const spikes = pacingSpikes.filter(({ chamber }) => chamber === pacingSpikes[0].chamber);
      expectWithin(getSpread(getDifferences(spikes.map(({ timeMs }) => timeMs))), 0, 0.001);
    });
  });

  test('every spike is at least 3 mm tall', () => {
    assertForBothLevels(rhythmId, ({ pacingSpikes }) =>
      expectWithin(
        pacingSpikes.map(({ heightMv }) => heightMv),
        0.3,
        1.1,
      ),
    );
  });
});

test.each([
  ['atrialPaced', ['atrial captured']],
  ['ventricularPaced', ['ventricular captured']],
  ['avPaced', ['atrial captured', 'ventricular captured']],
  ['failureToCapture', ['ventricular captured', 'ventricular failed']],
  ['failureToSense', ['ventricular captured', 'ventricular refractory']],
])('the spikes of %s are %j', (rhythmId, expected) => {
  assertForBothLevels(rhythmId, ({ pacingSpikes }) => {
    const kinds = pacingSpikes
      .filter(({ timeMs }) => timeMs < 6000)
      .map(({ chamber, capture }) => `${chamber} ${capture}`);
    expect(new Set(kinds)).toEqual(new Set(expected));
  });
});

test('a spike that fails to capture comes well after the T wave', () => {
  assertForBothLevels('failureToCapture', (strip) =>
    expectWithin(getRecoveryTimesMs(strip, 'failed'), 160, Infinity),
  );
});

test('an undersensed spike that does not capture comes well before the T wave ends', () => {
  assertForBothLevels('failureToSense', (strip) =>
    expectWithin(getRecoveryTimesMs(strip, 'refractory'), -Infinity, -80),
  );
});

test('an undersensed spike that captures comes after the T wave', () => {
  assertForBothLevels('failureToSense', (strip) =>
    expectWithin(getRecoveryTimesMs(strip, 'captured'), 20, Infinity),
  );
});

test('every undersensed spike has the beat that it ignores on the strip', () => {
  assertForBothLevels('failureToSense', ({ pacingSpikes, beats }) =>
    expect(pacingSpikes[0].timeMs).toBeGreaterThan(beats[0].peakMs),
  );
});
