import { RHYTHM_IDS } from '@/ecg/rhythmIds';
import { getRateBpm, measureStrip } from '@test/findings/measureStrip';
import { findStrip, sampleStrips } from '@test/findings/sampleStrips';
import { getDifferences, getRange } from '@test/strips/statistics';

import { describeStrip, explainStrip } from './explainStrip';

const RHYTHM_NAME_PATTERN =
  /sinus|cardia|fibrillat|flutter|SVT|junction|\bP[AJV]Cs?\b|\bV[TF]\b|asystole|degree|mobitz|wenckebach|block\b|torsades|artefact|idioventricular|standstill|wandering|WPW|failure/i;

const matchFigures = (text, pattern) => (text.match(pattern) ?? []).map(Number);

function listIntervalsMs({ rrMs, beats }) {
  const beatFigures = beats.flatMap(({ gapMs, widthMs, qtMs }) => [gapMs, widthMs, qtMs]);
  return [200, ...rrMs.map(Math.round), ...beatFigures];
}

function listRatesBpm({ strip, atrialRateBpm, run, spikes, rrMs }) {
  const runBpm = getRateBpm(getDifferences(run.map(({ peakMs }) => peakMs)));
  const sinusBpm = run.length > 0 ? rrMs.map((intervalMs) => getRateBpm([intervalMs])) : [];
  return [strip.rateBpm, atrialRateBpm, runBpm, getRateBpm(spikes.gapsMs), ...sinusBpm];
}

/** "n" for each narrow beat and "W" for each wide one. */
const getWidthPattern = (strip) =>
  measureStrip(strip)
    .widthsMs.map((widthMs) => (widthMs < 120 ? 'n' : 'W'))
    .join('');

describe.each(RHYTHM_IDS)('for %s', (rhythmId) => {
  const strips = sampleStrips(rhythmId);

  test('every interval in the explanation is on the strip', () => {
    for (const strip of strips) {
      const figures = matchFigures(explainStrip(strip, 'ms'), /\d+(?=( to \d+)? ms)/g);
      expect(listIntervalsMs(measureStrip(strip))).toEqual(expect.arrayContaining(figures));
    }
  });

  test('every rate in the explanation is on the strip', () => {
    for (const strip of strips) {
      const figures = matchFigures(explainStrip(strip, 'ms'), /\d+(?= bpm| a minute)/g);
      expect(listRatesBpm(measureStrip(strip)).filter(Boolean)).toEqual(
        expect.arrayContaining(figures),
      );
    }
  });

  test('the explanation in seconds fills in every figure, and none in ms', () => {
    const texts = strips.map((strip) => explainStrip(strip, 's'));
    expect(texts.join('\n')).not.toMatch(/\bms\b|null|undefined|false|NaN|Infinity/);
  });

  test('the description names no rhythm', () => {
    const descriptions = strips.map((strip) => describeStrip(strip, 'ms', false));
    expect(descriptions.join('\n')).not.toMatch(RHYTHM_NAME_PATTERN);
  });

  test('the description omits a hidden rate', () => {
    for (const strip of strips) {
      expect(describeStrip(strip, 'ms', true)).not.toMatch(
        new RegExp(`bpm|\\b${strip.rateBpm} a minute`),
      );
    }
  });
});

test.each([
  ['atrialFibrillation', 'rapid ventricular response', ({ rateBpm }) => rateBpm > 100],
  [
    'atrialFibrillation',
    'controlled ventricular response',
    ({ rateBpm }) => rateBpm >= 60 && rateBpm <= 100,
  ],
  ['atrialFibrillation', 'slow ventricular response', ({ rateBpm }) => rateBpm < 60],
  ['atrialFlutter', 'variable conduction', ({ rrMs }) => getRange(rrMs) > 150],
  [
    'mobitzI',
    '3:2 and 4:3',
    ({ pWaves }) =>
      /bccbcccb|bcccbccb/.test(pWaves.map(({ conduction }) => conduction[0]).join('')),
  ],
  ['ventricularFibrillation', 'this is fine VF', ({ fibrillation }) => fibrillation === 'fine'],
  [
    'ventricularFibrillation',
    'VF at any size',
    ({ fibrillation }) => fibrillation === 'borderline',
  ],
  ['firstDegreeBlock', 'sinus bradycardia', ({ rateBpm }) => rateBpm < 60],
  ['pvc', 'couplet', (strip) => getWidthPattern(strip).includes('WW')],
  ['pvc', 'multifocal', (strip) => new Set(measureStrip(strip).widthsMs).size > 2],
  [
    'pvc',
    'interpolated',
    (strip) =>
      /^n+Wn+$/.test(getWidthPattern(strip)) && Math.max(...strip.rrMs) < 1.1 * strip.rrMs[0],
  ],
  ['atrialFlutter', '2:1 conduction', ({ rrMs }) => Math.max(...rrMs) < 490],
  ['atrialFlutter', 'every second wave', ({ rrMs }) => Math.max(...rrMs) < 490],
  ['pvc', 'is ventricular bigeminy', (strip) => /^n+(Wn){3,}n*$/.test(getWidthPattern(strip))],
  ['pvc', 'is ventricular trigeminy', (strip) => /^n+(Wnn){3,}n*$/.test(getWidthPattern(strip))],
])(
  'an explanation of %s says "%s" where the strip shows it',
  (rhythmId, expectedText, predicate) => {
    expect(explainStrip(findStrip(rhythmId, 'ward', predicate), 'ms')).toContain(expectedText);
  },
);
