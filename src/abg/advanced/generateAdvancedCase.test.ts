import { getPicture, PICTURE_IDS } from './clinicalPictures';
import { generateAdvancedCase } from './generateAdvancedCase';

const CASE_COUNT = 10_000;
const cases = Array.from({ length: CASE_COUNT }, (_, seed) =>
  generateAdvancedCase(PICTURE_IDS[seed % PICTURE_IDS.length], seed),
);

const isBetween = (value, min, max) => value >= min && value <= max;
const getGap = ({ sodium, chloride, hco3 }) => sodium - chloride - hco3;
const getDeltaRatio = (gas) => (gas.hco3 < 24 ? (getGap(gas) - 12) / (24 - gas.hco3) : Infinity);

// The oracle below restates the textbook rules, and shares no code with interpretGas.

function readPrimary({ pH, paco2, hco3 }) {
  if (isBetween(paco2, 35, 45) && isBetween(hco3, 22, 26)) return null;
  const respiratoryPush = (paco2 - 40) / 40;
  const metabolicPush = (24 - hco3) / 24;
  if (pH < 7.4) return respiratoryPush > metabolicPush ? 'respiratoryAcidosis' : 'acidosis';
  return respiratoryPush < metabolicPush ? 'respiratoryAlkalosis' : 'metabolicAlkalosis';
}

/** Signed: 0 inside the band, and negative below it. */
function measureCompensation(gas) {
  const { paco2, hco3 } = gas;
  const primary = readPrimary(gas);
  const getExcess = (value, min, max) => Math.max(value - max, 0) + Math.min(value - min, 0);
  if (primary === null) return { paco2Excess: 0, hco3Excess: 0 };
  if (!primary.startsWith('respiratory')) {
    const [expected, margin] = primary === 'acidosis' ? [1.5 * hco3 + 8, 2] : [0.7 * hco3 + 20, 5];
    return { paco2Excess: getExcess(paco2, expected - margin, expected + margin), hco3Excess: 0 };
  }
  const slopes = paco2 > 40 ? { acute: 0.1, chronic: 0.4 } : { acute: 0.2, chronic: 0.5 };
  const { duration } = getPicture(gas.pictureId).presentation;
  const expected = (duration ? [slopes[duration]] : Object.values(slopes)).map(
    (slope) => 24 + slope * (paco2 - 40),
  );
  const hco3Excess = getExcess(hco3, Math.min(...expected) - 2, Math.max(...expected) + 2);
  return { paco2Excess: 0, hco3Excess };
}

function readComponents(gas) {
  const { paco2Excess, hco3Excess } = measureCompensation(gas);
  const isGapRaised = getGap(gas) > 12;
  const acidosis = isGapRaised ? 'raisedGapAcidosis' : 'normalGapAcidosis';
  const components = [
    readPrimary(gas) === 'acidosis' ? acidosis : readPrimary(gas),
    paco2Excess > 0 && 'respiratoryAcidosis',
    paco2Excess < 0 && 'respiratoryAlkalosis',
    hco3Excess > 0 && 'metabolicAlkalosis',
    (hco3Excess < 0 || isGapRaised) && acidosis,
    isGapRaised && getDeltaRatio(gas) < 0.8 && 'normalGapAcidosis',
    isGapRaised && getDeltaRatio(gas) > 2 && 'metabolicAlkalosis',
  ];
  return [...new Set(components.filter(Boolean))];
}

function readOxygenation({ pao2, paco2, oxygenPercent }) {
  const roomAirPao2 = (pao2 * 21) / oxygenPercent;
  if (roomAirPao2 < 60) return paco2 > 45 ? 'type2Failure' : 'type1Failure';
  return roomAirPao2 < 80 ? 'hypoxemia' : 'normal';
}

const getGradient = ({ oxygenPercent, paco2, pao2 }) =>
  (713 * oxygenPercent) / 100 - paco2 / 0.8 - pao2;

describe('10,000 advanced cases', () => {
  test('obey Henderson-Hasselbalch to the displayed hundredth', () => {
    const getError = ({ pH, paco2, hco3 }) => pH - (6.1 + Math.log10(hco3 / (0.03 * paco2)));
    expect(cases.filter((gas) => Math.abs(getError(gas)) > 0.005)).toEqual([]);
  });

  test('keep the PaO2 below the alveolar oxygen', () => {
    expect(cases.filter((gas) => getGradient(gas) < 3)).toEqual([]);
  });

  test('give healthy lungs on room air a gradient under 25', () => {
    const healthyCases = cases.filter(
      (gas) => !getPicture(gas.pictureId).hasLungDisease && gas.oxygenPercent === 21,
    );
    expect(Math.max(...healthyCases.map(getGradient))).toBeLessThan(25);
  });

  test('have the disorders of their picture, the primary first', () => {
    const isMisread = (gas) =>
      `${readComponents(gas)}` !== `${getPicture(gas.pictureId).components}`;
    expect(cases.filter(isMisread)).toEqual([]);
  });

  test('have the oxygenation of their picture', () => {
    const isMisread = (gas) => readOxygenation(gas) !== getPicture(gas.pictureId).oxygenation;
    expect(cases.filter(isMisread)).toEqual([]);
  });

  const isJustOutside = (excess, margin) => excess !== 0 && Math.abs(excess) <= margin + 1e-9;

  test.each([
    ['a PaO2 of 58 to 62', ({ pao2 }) => isBetween(pao2, 58, 62)],
    ['a PaO2 of 75 to 82', ({ pao2 }) => isBetween(pao2, 75, 82)],
    ['a PaCO2 of 46 to 50 in failure', ({ paco2, pao2 }) => isBetween(paco2, 46, 50) && pao2 < 60],
    ['a high PaCO2 with a PaO2 over 60', ({ paco2, pao2 }) => paco2 > 45 && pao2 > 60],
    [
      'a P/F ratio of 250 to 400 on oxygen',
      ({ pao2, oxygenPercent }) => oxygenPercent > 21 && isBetween(pao2 / oxygenPercent, 2.5, 4),
    ],
    ['a pH of 7.35 or 7.45', ({ pH }) => pH === 7.35 || pH === 7.45],
    [
      'a primary disorder at pH 7.39 to 7.41',
      (gas) => readPrimary(gas) && isBetween(gas.pH, 7.39, 7.41),
    ],
    [
      'a PaCO2 within 3 outside its band',
      (gas) => isJustOutside(measureCompensation(gas).paco2Excess, 3),
    ],
    [
      'an HCO3 within 2 outside its band',
      (gas) => isJustOutside(measureCompensation(gas).hco3Excess, 2),
    ],
    [
      'a chronic HCO3 that the shallower published slopes reject',
      ({ paco2, hco3, ...gas }) =>
        getPicture(gas.pictureId).presentation.duration === 'chronic' &&
        readPrimary({ ...gas, paco2, hco3 }).startsWith('respiratory') &&
        Math.abs(hco3 - 24 - (paco2 > 40 ? 0.35 : 0.4) * (paco2 - 40)) > 2,
    ],
    [
      'a compensated metabolic alkalosis that the other published formula rejects',
      (gas) =>
        readPrimary(gas) === 'metabolicAlkalosis' &&
        measureCompensation(gas).paco2Excess === 0 &&
        Math.abs(gas.paco2 - Math.round(40 + 0.7 * (gas.hco3 - 24))) > 2,
    ],
    [
      'a metabolic alkalosis without a low chloride',
      (gas) => readComponents(gas).includes('metabolicAlkalosis') && gas.chloride >= 98,
    ],
    [
      'a high chloride without a normal-gap acidosis',
      (gas) => gas.chloride > 107 && !readComponents(gas).includes('normalGapAcidosis'),
    ],
    [
      'a normal-gap acidosis without a high chloride',
      (gas) => readComponents(gas).includes('normalGapAcidosis') && gas.chloride <= 107,
    ],
    [
      'a delta ratio that reads 0.4 or less',
      (gas) => getGap(gas) > 12 && getDeltaRatio(gas) < 0.45,
    ],
    ['a gap of 13 to 17', (gas) => isBetween(getGap(gas), 13, 17)],
    [
      'a delta ratio of 0.7 to 1.0',
      (gas) => getGap(gas) > 12 && isBetween(getDeltaRatio(gas), 0.7, 1),
    ],
    [
      'a delta ratio of 1.8 to 2.3',
      (gas) => getGap(gas) > 12 && isBetween(getDeltaRatio(gas), 1.8, 2.3),
    ],
    [
      'a raised gap in a respiratory disorder that may be chronic',
      (gas) =>
        getGap(gas) > 12 &&
        /respiratory/.test(`${readComponents(gas)}`) &&
        getPicture(gas.pictureId).presentation.duration !== 'acute',
    ],
  ])('never have %s', (_, isDisputed) => {
    expect(cases.filter(isDisputed)).toEqual([]);
  });
});

test('generateAdvancedCase returns the same case for the same seed', () => {
  expect(generateAdvancedCase(PICTURE_IDS[5], 5)).toEqual(cases[5]);
});

test('every history is shared by pictures with at least three different readings', () => {
  const pictures = PICTURE_IDS.map(getPicture);
  const readingCounts = pictures.map(({ presentation }) => {
    const siblings = pictures.filter((other) => other.presentation === presentation);
    return new Set(siblings.map(({ components }) => `${components}`)).size;
  });
  expect(Math.min(...readingCounts)).toBeGreaterThanOrEqual(3);
});
