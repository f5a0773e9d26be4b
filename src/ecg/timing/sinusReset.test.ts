import { getWidthMs } from '@/ecg/waveSpan';
import { getMean } from '@test/strips/statistics';
import { assertForBothLevels, expectWithin } from '@test/strips/stripAssertions';

/** Each early beat with its neighbors, and the sinus cycle. */
function listEarlyBeats({ beats, rrMs }) {
  const cycleMs = getMean(
    rrMs.filter((_, index) => !beats[index].isPremature && !beats[index + 1].isPremature),
  );
  return beats
    .map((beat, index) => ({ beat, previous: beats[index - 1], next: beats[index + 1], cycleMs }))
    .filter(({ beat }) => beat.isPremature);
}

describe.each(['pac', 'pjc'])('%s', (rhythmId) => {
  test('every early beat comes at least 18% early', () => {
    assertForBothLevels(rhythmId, (strip) => {
      const fractions = listEarlyBeats(strip).map(
        ({ beat, previous, cycleMs }) => (beat.peakMs - previous.peakMs) / cycleMs,
      );
      expectWithin(fractions, 0.5, 0.82);
    });
  });

  test('every early beat lies between two sinus beats', () => {
    assertForBothLevels(rhythmId, (strip) => {
      const origins = listEarlyBeats(strip).flatMap(({ previous, next }) => [
        previous?.origin,
        next?.origin,
      ]);
      expect(new Set(origins)).toEqual(new Set(['sinus']));
    });
  });

  test('exactly the P waves that are not sinus are premature', () => {
    assertForBothLevels(rhythmId, ({ pWaves }) => {
      expect(pWaves.filter(({ isPremature }) => isPremature)).toEqual(
        pWaves.filter(({ focus }) => focus !== 'sinus'),
      );
    });
  });

  test('an early QRS is as narrow as the others', () => {
    assertForBothLevels(rhythmId, ({ beats, qrsMs }) => {
      expect(new Set(beats.map(({ qrs }) => getWidthMs(qrs)))).toEqual(new Set([qrsMs]));
    });
  });
});

test('the PR of a PAC is at least 140 ms', () => {
  assertForBothLevels('pac', (strip) =>
    expectWithin(
      listEarlyBeats(strip).map(({ beat }) => beat.prMs),
      140,
      180,
    ),
  );
});

test('the pause after a PAC falls short of compensatory by over two small boxes', () => {
  assertForBothLevels('pac', (strip) => {
    const shortfallsMs = listEarlyBeats(strip).map(
      ({ previous, next, cycleMs }) => 2 * cycleMs - (next.peakMs - previous.peakMs),
    );
    expectWithin(shortfallsMs, 80, Infinity);
  });
});

test('a PJC has a PR under 100 ms or none', () => {
  assertForBothLevels('pjc', (strip) =>
    expectWithin(
      listEarlyBeats(strip).map(({ beat }) => beat.prMs ?? 0),
      0,
      99,
    ),
  );
});

test('the T wave before a PJC ends before the early beat begins', () => {
  assertForBothLevels('pjc', (strip) => {
    const gapsMs = listEarlyBeats(strip).map(
      ({ beat, previous }) => beat.qrs.onsetMs - (beat.prMs ?? 0) - previous.tWave.endMs,
    );
    expectWithin(gapsMs, 40, Infinity);
  });
});
