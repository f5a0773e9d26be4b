import { RHYTHM_IDS } from '@/ecg/rhythmIds';
import { measureStrip } from '@test/findings/measureStrip';
import { sampleStrips } from '@test/findings/sampleStrips';

import { describeStrip, explainStrip } from './explainStrip';

const TEXTBOOK_LIMITS = [60, 100, 200];
const RHYTHM_NAME_PATTERN =
  /sinus|cardia|fibrillat|flutter|SVT|junction|PVC|\bV[TF]\b|asystole|degree|mobitz|wenckebach|block\b/i;

function listFigures(strip) {
  const measured = measureStrip(strip);
  const { rateBpm, atrialRateBpm, shortestRrMs, longestRrMs, wideCount, prsMs, widthsMs } =
    measured;
  const conductionRatio = Math.round(atrialRateBpm / rateBpm);
  return [rateBpm, atrialRateBpm, conductionRatio, shortestRrMs, longestRrMs, wideCount].concat(
    prsMs,
    widthsMs,
    strip.durationS,
    TEXTBOOK_LIMITS,
  );
}

test.each(RHYTHM_IDS)('every figure in the explanation of %s is on the strip', (rhythmId) => {
  for (const strip of sampleStrips(rhythmId)) {
    const figures = (explainStrip(strip).why.match(/\d+|null|undefined|NaN|Infinity/g) ?? []).map(
      Number,
    );
    expect(listFigures(strip).filter(Number.isFinite)).toEqual(expect.arrayContaining(figures));
  }
});

test.each(RHYTHM_IDS)('the description of %s names no rhythm', (rhythmId) => {
  expect(
    sampleStrips(rhythmId)
      .map((strip) => describeStrip(strip, false))
      .join('\n'),
  ).not.toMatch(RHYTHM_NAME_PATTERN);
});

test.each([
  ['fine', 'asystole'],
  ['coarse', 'ventricularTachycardia'],
])('the look-alike of %s VF is %s', (size, expectedId) => {
  const strip = sampleStrips('ventricularFibrillation').find(
    ({ fibrillation }) => fibrillation === size,
  );
  expect(explainStrip(strip).lookAlike.rhythmId).toBe(expectedId);
});

test('any other strip gets the most common look-alike of its rhythm', () => {
  const lookAlikeIds = sampleStrips('atrialFibrillation').map(
    (strip) => explainStrip(strip).lookAlike.rhythmId,
  );
  expect(new Set(lookAlikeIds)).toEqual(new Set(['atrialFlutter']));
});

test.each(RHYTHM_IDS)('the description of %s omits a hidden rate', (rhythmId) => {
  const descriptions = sampleStrips(rhythmId).map((strip) => describeStrip(strip, true));

  expect(descriptions.join('\n')).not.toContain('bpm');
});
