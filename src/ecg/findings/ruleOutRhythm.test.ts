import { generateStrip } from '@/ecg/generateStrip';
import { RHYTHM_IDS } from '@/ecg/rhythmIds';
import { isEvidenceTrue } from '@test/findings/isEvidenceTrue';
import { measureStrip } from '@test/findings/measureStrip';
import { sampleStrips } from '@test/findings/sampleStrips';

import { ruleOutRhythm } from './ruleOutRhythm';

const hasRate = (minBpm, maxBpm) => (measured) =>
  measured.rateBpm >= minBpm && measured.rateBpm <= maxBpm;
const hasConstantPr =
  (minMs, maxMs) =>
  ({ prsMs }) =>
    new Set(prsMs).size === 1 && prsMs[0] >= minMs && prsMs[0] <= maxMs;
const isRegular = (measured) => measured.isRegular;
const hasBeats = ({ widthsMs }) => widthsMs.length > 0;
const hasNoBeats = (measured) => !hasBeats(measured);
const isNarrow = (measured) => hasBeats(measured) && measured.wideCount === 0;
const hasBlockedPWave = ({ blockedCount }) => blockedCount > 0;
const hasSinusPWaves = ({ uprightCount, atrialRateBpm, rateBpm }) =>
  uprightCount > 0 && atrialRateBpm <= rateBpm + 3;
const hasNoSinusOrFlutterWaves = ({ uprightCount, strip }) =>
  uprightCount === 0 && strip.flutterWaves.length === 0;

const SINUS = {
  regularity: isRegular,
  pWaves: hasSinusPWaves,
  pr: hasConstantPr(120, 200),
  qrs: isNarrow,
};

/** The textbook restated in raw measurements. A criterion left out may never be the reason. */
const TEXTBOOK = {
  normalSinus: { ...SINUS, rate: hasRate(60, 100) },
  sinusBradycardia: { ...SINUS, rate: hasRate(1, 59) },
  sinusTachycardia: { ...SINUS, rate: hasRate(101, 220) },
  atrialFibrillation: {
    regularity: (measured) => !measured.isRegular,
    pWaves: hasNoSinusOrFlutterWaves,
    qrs: hasBeats,
  },
  atrialFlutter: { pWaves: ({ atrialRateBpm }) => atrialRateBpm >= 250, qrs: hasBeats },
  svt: {
    rate: hasRate(150, 250),
    regularity: isRegular,
    pWaves: hasNoSinusOrFlutterWaves,
    qrs: isNarrow,
  },
  junctional: {
    rate: hasRate(40, 60),
    regularity: isRegular,
    pWaves: hasNoSinusOrFlutterWaves,
    qrs: isNarrow,
  },
  pvc: { qrs: ({ wideCount, widthsMs }) => wideCount > 0 && wideCount < widthsMs.length },
  ventricularTachycardia: {
    rate: hasRate(101, 250),
    qrs: ({ widthsMs }) =>
      widthsMs
        .map((ms) => Number(ms >= 120))
        .join('')
        .includes('111'),
  },
  ventricularFibrillation: { regularity: ({ isOscillating }) => isOscillating, qrs: hasNoBeats },
  asystole: { regularity: ({ isOscillating }) => !isOscillating, qrs: hasNoBeats },
  firstDegreeBlock: { pWaves: hasSinusPWaves, pr: hasConstantPr(201, 400), qrs: hasBeats },
  mobitzI: {
    regularity: hasBlockedPWave,
    pr: ({ prsMs }) => new Set(prsMs).size > 1,
    qrs: hasBeats,
  },
  mobitzII: { pWaves: hasBlockedPWave, pr: hasConstantPr(120, 400), qrs: hasBeats },
  completeHeartBlock: {
    regularity: isRegular,
    pWaves: (measured) => measured.uprightCount > 0 && !hasSinusPWaves(measured),
    qrs: hasBeats,
  },
};

describe.each(RHYTHM_IDS)('every wrong answer to a strip of %s', (rhythmId) => {
  const cases = sampleStrips(rhythmId)
    .map(measureStrip)
    .flatMap((measured) =>
      RHYTHM_IDS.filter((chosenId) => chosenId !== rhythmId).map((chosenId) => ({
        measured,
        chosenId,
        ...ruleOutRhythm(measured.strip, chosenId),
      })),
    );
  const formatCase = ({ measured, chosenId, reason }) =>
    `seed ${measured.strip.seed}, ${chosenId}: ${reason}`;

  test('gets a reason that is true of the strip', () => {
    const failures = cases.filter(({ measured, reason }) => !isEvidenceTrue(measured, reason));
    expect(failures.map(formatCase)).toEqual([]);
  });

  test('is ruled out by a criterion that the strip fails', () => {
    const failures = cases.filter(({ measured, chosenId, kind }) =>
      TEXTBOOK[chosenId][kind](measured),
    );
    expect(failures.map(formatCase)).toEqual([]);
  });
});

test.each(RHYTHM_IDS)('the restated textbook accepts strips of %s', (rhythmId) => {
  const failedKinds = sampleStrips(rhythmId)
    .map(measureStrip)
    .flatMap((measured) =>
      Object.keys(TEXTBOOK[rhythmId]).filter((kind) => !TEXTBOOK[rhythmId][kind](measured)),
    );
  expect(failedKinds).toEqual([]);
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
])('%s mistaken for %s is settled by %s', (rhythmId, chosenId, expectedKind) => {
  const kinds = sampleStrips(rhythmId).map((strip) => ruleOutRhythm(strip, chosenId).kind);
  expect(new Set(kinds)).toEqual(new Set([expectedKind]));
});

test('a rate just under 100 is not the reason against sinus tachycardia', () => {
  const strip = sampleStrips('atrialFlutter').find(({ rateBpm }) => rateBpm > 92 && rateBpm <= 100);
  expect(ruleOutRhythm(strip, 'sinusTachycardia').kind).toBe('pWaves');
});

test('the heading states the criterion of the chosen rhythm', () => {
  const { heading } = ruleOutRhythm(
    generateStrip({ rhythmId: 'mobitzI', seed: 1, durationS: 6, level: 'textbook' }),
    'mobitzII',
  );
  expect(heading).toBe('In Mobitz II the PR never changes');
});

test('the right answer cannot be ruled out', () => {
  expect(() =>
    ruleOutRhythm(
      generateStrip({ rhythmId: 'svt', seed: 1, durationS: 6, level: 'textbook' }),
      'svt',
    ),
  ).toThrow(RangeError);
});
