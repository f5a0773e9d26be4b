import { generateStrip } from '@/ecg/generateStrip';
import { RHYTHM_IDS } from '@/ecg/rhythmIds';
import { listFalseSentences } from '@test/findings/claims';
import { measureStrip } from '@test/findings/measureStrip';
import { findStrip, sampleStrips } from '@test/findings/sampleStrips';
import { TEXTBOOK } from '@test/findings/textbook';

import { ruleOutRhythm } from './ruleOutRhythm';

const generateExample = (rhythmId) =>
  generateStrip({ rhythmId, seed: 1, durationS: 6, level: 'textbook' });
const formatKey = ({ strip: { level, seed } }) => `${level} seed ${seed}`;

describe.each(RHYTHM_IDS)('at both levels, a strip of %s', (rhythmId) => {
  const cases = sampleStrips(rhythmId).map((strip) => ({
    measured: measureStrip(strip),
    ruleOuts: RHYTHM_IDS.filter((chosenId) => chosenId !== rhythmId).map((chosenId) => ({
      chosenId,
      ...ruleOutRhythm(strip, chosenId, 'ms'),
    })),
  }));

  test('gives every wrong answer a reason that is true of it', () => {
    const failures = cases.flatMap(({ measured, ruleOuts }) =>
      [...new Set(ruleOuts.map(({ reason }) => reason))]
        .flatMap((reason) => listFalseSentences(measured, reason))
        .map((sentence) => `${formatKey(measured)}: ${sentence}`),
    );
    expect(failures).toEqual([]);
  });

  test('fails the criterion by which each wrong answer is ruled out', () => {
    const failures = cases.flatMap(({ measured, ruleOuts }) =>
      ruleOuts
        .filter(
          ({ chosenId, kind, heading }) =>
            !heading.startsWith('In ') || (TEXTBOOK[chosenId][kind]?.(measured) ?? true),
        )
        .map(({ chosenId, kind }) => `${formatKey(measured)}: ${chosenId} by ${kind}`),
    );
    expect(failures).toEqual([]);
  });

  test('meets its own criteria in the restated textbook', () => {
    const failures = cases.flatMap(({ measured }) =>
      Object.keys(TEXTBOOK[rhythmId])
        .filter((kind) => !TEXTBOOK[rhythmId][kind](measured))
        .map((kind) => `${formatKey(measured)}: ${kind}`),
    );
    expect(failures).toEqual([]);
  });
});

test.each([
  ['mobitzI', 'mobitzII', 'pr'],
  ['mobitzII', 'mobitzI', 'pr'],
  ['mobitzI', 'completeHeartBlock', 'regularity'],
  ['mobitzI', 'atrialFibrillation', 'pWaves'],
  ['firstDegreeBlock', 'normalSinus', 'pr'],
  ['sinusTachycardia', 'svt', 'pWaves'],
  ['svt', 'sinusTachycardia', 'pWaves'],
  ['svt', 'atrialFibrillation', 'regularity'],
  ['ventricularTachycardia', 'svt', 'qrs'],
  ['junctional', 'sinusBradycardia', 'pWaves'],
  ['completeHeartBlock', 'sinusBradycardia', 'pWaves'],
  ['ventricularFibrillation', 'asystole', 'regularity'],
  ['ventricularFibrillation', 'atrialFibrillation', 'qrs'],
  ['sinusPause', 'mobitzII', 'pWaves'],
  ['pac', 'pjc', 'pWaves'],
  ['pvc', 'pjc', 'qrs'],
  ['multifocalAtrialTachycardia', 'atrialFibrillation', 'pWaves'],
  ['acceleratedIdioventricular', 'ventricularTachycardia', 'rate'],
  ['atrialPaced', 'normalSinus', 'pacing'],
  ['failureToSense', 'pvc', 'pacing'],
])('%s mistaken for %s is settled by %s', (rhythmId, chosenId, expectedKind) => {
  const kinds = sampleStrips(rhythmId).map((strip) => ruleOutRhythm(strip, chosenId, 'ms').kind);
  expect(new Set(kinds)).toEqual(new Set([expectedKind]));
});

test('a rate just under 100 is not the reason against sinus tachycardia', () => {
  const strip = findStrip(
    'atrialFlutter',
    'textbook',
    ({ rateBpm }) => rateBpm > 92 && rateBpm <= 100,
  );
  expect(ruleOutRhythm(strip, 'sinusTachycardia', 'ms').kind).toBe('pWaves');
});

test('the heading states the criterion of the chosen rhythm', () => {
  const { heading } = ruleOutRhythm(generateExample('mobitzI'), 'mobitzII', 'ms');
  expect(heading).toBe('In Mobitz II, the PR never changes');
});

test('a limit in the heading leads with the chosen unit', () => {
  const { heading } = ruleOutRhythm(generateExample('normalSinus'), 'firstDegreeBlock', 's');
  expect(heading).toBe('In first-degree AV block, the PR is constant and over 0.20 s (200 ms)');
});

test('a strip that fails no criterion gets the case for its own rhythm', () => {
  const { heading } = ruleOutRhythm(generateExample('svt'), 'svt', 'ms');
  expect(heading).toBe('The best name here is SVT');
});
