import { assertForStrips, expectWithin } from '@test/strips/stripAssertions';
import { getCachedStrip } from '@test/strips/stripCache';

import { getDifferences, getRrIntervalsMs, getSpread } from './intervals';

/** The runs of conducted beats that a blocked P wave and another beat follow before endMs. */
function listGroups({ beats, pWaves }, endMs) {
  const blockedMs = pWaves
    .filter(({ conduction }) => conduction === 'blocked')
    .map(({ onsetMs }) => onsetMs);
  return blockedMs
    .filter((timeMs) => beats.some(({ peakMs }) => peakMs > timeMs && peakMs < endMs))
    .map((timeMs, index) =>
      beats.filter(({ peakMs }) => peakMs > (blockedMs[index - 1] ?? 0) && peakMs < timeMs),
    );
}

function findLongestGroup(strip, endMs = 6000) {
  return listGroups(strip, endMs).sort((a, b) => b.length - a.length)[0];
}

describe.each(['mobitzI', 'mobitzII'])('%s', (rhythmId) => {
  test('conducts 3:2, 4:3 or 5:4, never 2:1', () => {
    assertForStrips(rhythmId, (strip) => expectWithin(findLongestGroup(strip).length, 2, 4));
  });

  test('a whole group and the next beat fall in the marked six seconds', () => {
    assertForStrips(rhythmId, (strip) => {
      expect(findLongestGroup(strip)).toHaveLength(findLongestGroup(strip, Infinity).length);
    });
  });

  test('the stated rate is the atrial rate times the share of P waves that conduct', () => {
    assertForStrips(rhythmId, (strip) => {
      const beatCount = findLongestGroup(strip).length;
      expectWithin(strip.rateBpm - (strip.atrialRateBpm * beatCount) / (beatCount + 1), -1, 1);
    });
  });

  test('P waves march through the pause', () => {
    assertForStrips(rhythmId, ({ pWaves }) => {
      expect(getSpread(getDifferences(pWaves.map(({ onsetMs }) => onsetMs)))).toBeLessThan(20);
    });
  });
});

test('in Mobitz I the PR lengthens visibly on each beat of a group', () => {
  assertForStrips('mobitzI', (strip) => {
    expectWithin(getDifferences(findLongestGroup(strip).map(({ prMs }) => prMs)), 30, 100);
  });
});

test('in Mobitz I the R-R interval shortens before the pause', () => {
  assertForStrips('mobitzI', (strip) => {
    const rrChangesMs = getDifferences(getRrIntervalsMs(findLongestGroup(strip)));
    expect(rrChangesMs.filter((changeMs) => changeMs >= 0)).toEqual([]);
  });
});

test('regression: 3:2 block at an atrial rate of 71.4 is stated as 48, not 54', () => {
  expect(getCachedStrip('mobitzII', 321, 6)).toMatchObject({ atrialRateBpm: 71, rateBpm: 48 });
});

test('in Mobitz II every PR is the same', () => {
  assertForStrips('mobitzII', (strip) => {
    expect(new Set(strip.beats.map(({ prMs }) => prMs))).toEqual(new Set([strip.prMs]));
  });
});
