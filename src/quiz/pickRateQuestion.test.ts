import { countLargeBoxes } from '@/ecg/findings/rateMethods';
import { generateStrip } from '@/ecg/generateStrip';
import { CORE_RHYTHM_IDS } from '@/ecg/rhythmIds';
import { createRandom } from '@/random/mulberry32';

import { pickRateQuestion } from './pickRateQuestion';
import { listRhythmIds } from './question';
import { isRateCorrect } from './rateMarking';

function pickStrips(method, count, level = 'textbook') {
  const random = createRandom(1);
  return Array.from({ length: count }, (_, index) => {
    const config = {
      questionPool: CORE_RHYTHM_IDS,
      durationS: index % 2 ? 6 : 10,
      level,
    };
    return generateStrip(pickRateQuestion(method, config, random).stripKey);
  });
}

describe.each(['textbook', 'ward'])('large boxes on %s strips', (level) => {
  const strips = pickStrips('largeBoxes', 400, level);

  test('rates lie between 40 and 150 bpm', () => {
    const rates = strips.map(({ rateBpm }) => rateBpm);
    expect(Math.min(...rates)).toBeGreaterThanOrEqual(40);
    expect(Math.max(...rates)).toBeLessThanOrEqual(150);
  });

  test('the result of the working always passes', () => {
    for (const strip of strips) {
      expect(isRateCorrect(strip, 'largeBoxes', countLargeBoxes(strip).rateBpm)).toBe(true);
    }
  });

  test('any R-R interval, read to the nearest small box, passes', () => {
    for (const strip of strips) {
      const rates = strip.rrMs.map((rrMs) => Math.round(1500 / Math.round(rrMs / 40)));
      expect(rates.filter((bpm) => !isRateCorrect(strip, 'largeBoxes', bpm))).toEqual([]);
    }
  });
});

describe('six seconds', () => {
  const strips = pickStrips('sixSecond', 150);

  test('torsades is left out of a pool', () => {
    const config = { questionPool: ['svt', 'torsades'], durationS: 6, level: 'textbook' };
    const random = createRandom(1);
    const questions = Array.from({ length: 20 }, () =>
      pickRateQuestion('sixSecond', config, random),
    );
    expect(new Set(listRhythmIds(questions))).toEqual(new Set(['svt']));
  });

  test('every rhythm appears', () => {
    expect(new Set(strips.map(({ rhythmId }) => rhythmId))).toEqual(new Set(CORE_RHYTHM_IDS));
  });

  test.each(['ventricularFibrillation', 'asystole'])('%s expects 0', (rhythmId) => {
    const strip = strips.find((candidate) => candidate.rhythmId === rhythmId);
    expect(isRateCorrect(strip, 'sixSecond', 0)).toBe(true);
    expect(isRateCorrect(strip, 'sixSecond', 10)).toBe(false);
  });
});
