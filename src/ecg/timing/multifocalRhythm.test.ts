import { assertForBothLevels, expectWithin } from '@test/strips/stripAssertions';

import { getSpread } from './intervals';

/** The number of P waves from each focus in the marked six seconds, the largest first. */
function countByFocus({ pWaves }) {
  const foci = pWaves.filter(({ endMs }) => endMs <= 6000).map(({ focus }) => focus);
  return [...new Set(foci)]
    .map((focus) => foci.filter((other) => other === focus).length)
    .sort((first, second) => second - first);
}

describe.each(['wanderingPacemaker', 'multifocalAtrialTachycardia'])('%s', (rhythmId) => {
  test('three foci fire twice each in the marked six seconds', () => {
    assertForBothLevels(rhythmId, (strip) =>
      expect(countByFocus(strip)[2]).toBeGreaterThanOrEqual(2),
    );
  });

  test('no focus has over half of the P waves', () => {
    assertForBothLevels(rhythmId, (strip) => {
      const [largest, ...others] = countByFocus(strip);
      expect(largest).toBeLessThanOrEqual(others.reduce((sum, count) => sum + count));
    });
  });

  test('every P wave starts after the T wave before it has ended', () => {
    assertForBothLevels(rhythmId, ({ beats }) => {
      const gapsMs = beats
        .slice(1)
        .map(({ qrs, prMs }, index) => qrs.onsetMs - prMs - beats[index].tWave.endMs);
      expectWithin(gapsMs, 0, Infinity);
    });
  });

  test('the PR varies by over half a small box', () => {
    assertForBothLevels(rhythmId, ({ beats }) =>
      expectWithin(getSpread(beats.map(({ prMs }) => prMs)), 21, 60),
    );
  });
});
