import { getMean } from '@test/strips/statistics';
import { assertForBothLevels, expectWithin } from '@test/strips/stripAssertions';
import { measureHeightMv } from '@test/strips/waveMeasures';

/** The mean height of the P waves of one polarity, which averages out the noise. */
function measureMeanHeightMv(strip, polarity) {
  const pWaves = strip.pWaves.slice(1, -1).filter((pWave) => pWave.polarity === polarity);
  return getMean(pWaves.map((pWave) => measureHeightMv(strip, pWave)));
}

test.each(['multifocalAtrialTachycardia', 'atrialPaced'])(
  'the upright P waves of %s are drawn at least 1 mm tall',
  (rhythmId) => {
    assertForBothLevels(rhythmId, (strip) =>
      expectWithin(measureMeanHeightMv(strip, 'upright'), 0.1, 0.4),
    );
  },
);

test.each(['multifocalAtrialTachycardia', 'junctionalTachycardia'])(
  'the inverted P waves of %s are drawn at least 1 mm deep',
  (rhythmId) => {
    assertForBothLevels(rhythmId, (strip) =>
      expectWithin(measureMeanHeightMv(strip, 'inverted'), -0.35, -0.1),
    );
  },
);
