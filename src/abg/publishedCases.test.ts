import { interpretGas } from './interpretGas';

const RESPIRATORY_ACIDOSIS = 'respiratoryAcidosis';
const RESPIRATORY_ALKALOSIS = 'respiratoryAlkalosis';
const METABOLIC_ACIDOSIS = 'metabolicAcidosis';
const METABOLIC_ALKALOSIS = 'metabolicAlkalosis';

const interpretValues = ([pH, paco2, hco3, sodium, chloride, duration]) =>
  interpretGas({ pH, paco2, hco3, sodium, chloride, duration });

// Values are pH, PaCO2, HCO3, sodium, chloride and the duration that the source works with.
// prettier-ignore
const CASES = [
  ['http://rphdoctor.org/2016/04/09/blood-gas-6/',
    [6.95, 21, 4, 128, 97], 27, [METABOLIC_ACIDOSIS, RESPIRATORY_ACIDOSIS]],
  ['https://intensiveblog.com/weakness-look-at-the-gas/',
    [7.14, 40, 13, 141, 116], 12, [METABOLIC_ACIDOSIS, RESPIRATORY_ACIDOSIS]],
  ['https://stethoprep.com/mcq/physiology-acid-base-physiology-and-compensation-integrated-026',
    [7.3, 28, 13, 140, 112], 15, [METABOLIC_ACIDOSIS]],
  ['https://stethoprep.com/mcq/biochemistry-acid-base-fluid-and-electrolyte-biochemistry-033',
    [7.22, 18, 7, 138, 98], 33, [METABOLIC_ACIDOSIS]],
  ['https://www.stepgenie.app/blog/2026-04-22-q-bank-breakdown-winter-s-formula-why-every-answer-choice-matters',
    [7.18, 24, 10, 132, 96], 26, [METABOLIC_ACIDOSIS]],
  ['https://neetpgai.com/questions/acid-base-disorders-34949',
    [7.28, 32, 15, 138, 108], 15, [METABOLIC_ACIDOSIS]],
  ['https://www.emergucate.com/lab-case-190-interpretation/',
    [7.29, 29, 13, 126, 92], 21, [METABOLIC_ACIDOSIS]],
  ['https://www.emergucate.com/lab-case-328-interpretation/',
    [7.07, 70, 20, 141, 99], 22, [RESPIRATORY_ACIDOSIS, METABOLIC_ACIDOSIS]],
  ['https://www.emergucate.com/lab-case-330-interpretation/',
    [7.305, 93, 44, 125, 76, 'chronic'], 5, [RESPIRATORY_ACIDOSIS]],
  ['http://www.emergucate.com/lab-case-354-interpretation/',
    [7.56, 17, 15, 142, 105, 'acute'], 22, [RESPIRATORY_ALKALOSIS, METABOLIC_ACIDOSIS]],
  ['http://www.emergucate.com/lab-case-369-interpretation/',
    [7.294, 13.4, 6, 133, 108], 19, [METABOLIC_ACIDOSIS, RESPIRATORY_ALKALOSIS]],
  ['http://www.emergucate.com/lab-case-373-interpretation/',
    [7.55, 30, 27, 141, 93, 'acute'], 21, [RESPIRATORY_ALKALOSIS, METABOLIC_ALKALOSIS, METABOLIC_ACIDOSIS]],
  // These three state the chloride and the gap, which fix the sodium.
  ['https://www.emergucate.com/lab-case-392-interpretation/',
    [7.1, 36, 11, 139, 110], 18, [METABOLIC_ACIDOSIS, RESPIRATORY_ACIDOSIS]],
  ['http://www.emergucate.com/lab-case-406-interepretation/',
    [7.56, 42, 38.4, 134, 86], 9.6, [METABOLIC_ALKALOSIS]],
  ['https://www.emergucate.com/lab-case-441-interpretation/',
    [7.15, 19, 6.5, 139, 112], 20.5, [METABOLIC_ACIDOSIS]],
  // These two state only the gap, so the chloride is the one that gives it at a sodium of 140.
  ['http://www.emergucate.com/lab-case-173-interpretation/',
    [7.55, 12, 10, 140, 112, 'acute'], 18, [RESPIRATORY_ALKALOSIS, METABOLIC_ACIDOSIS]],
  ['http://www.emergucate.com/lab-case-184-interpretation/',
    [7.5, 21, 16, 140, 105, 'acute'], 19, [RESPIRATORY_ALKALOSIS, METABOLIC_ACIDOSIS]],
];

// prettier-ignore
const CASES_WITHOUT_ELECTROLYTES = [
  ['http://www.emergucate.com/lab-case-14-interpretation/',
    [7.65, 16, 19], [RESPIRATORY_ALKALOSIS]],
  ['http://www.clinbiochem.info/studentacidbase10.html, example 1',
    [7.09, 2.3 * 7.5, 6], [METABOLIC_ACIDOSIS]],
  ['http://www.clinbiochem.info/studentacidbase10.html, example 2',
    [7.57, 6.5 * 7.5, 40], [METABOLIC_ALKALOSIS]],
  ['https://oxfordmedicalsimulation.com/learning/blood-gases/uncompensated-metabolic-alkalosis-sig003us/',
    [7.49, 44, 32], [METABOLIC_ALKALOSIS]],
  ['https://nclextestpro.com/quiz/a-patient-has-an-arterial-blood-gas-done-in-the-er-ph-6242c27ce1c9b544d06240d3/',
    [7.51, 49, 35], [METABOLIC_ALKALOSIS]],
  ['https://medizzy.com/learning/mcq/question/40296424',
    [7.35, 60, 31], [RESPIRATORY_ACIDOSIS]],
];

// prettier-ignore
const COMBINED_ACIDOSES = [
  ['https://www.emergucate.com/lab-case-332-interpretation/', [6.83, 68, 11, 141, 110]],
  ['http://slideplayer.com/slide/4335896/', [6.9, 52, 7, 139, 95]],
];

// prettier-ignore
const KNOWN_DIFFERENCES = [
  ['http://www.emergucate.com/lab-case-436-interpretation/', 'no acidosis for a gap of 15',
    [7.391, 57, 34, 139, 90], [RESPIRATORY_ACIDOSIS, METABOLIC_ALKALOSIS]],
  ['http://www.emergucate.com/lab-case-350-interpretation-2/', 'no acidosis for a gap of 16',
    [7.59, 18, 18, 135, 101], [RESPIRATORY_ALKALOSIS]],
  ['http://rphdoctor.org/2016/05/01/blood-gas-17/', 'no alkalosis from the strong ion difference',
    [7.51, 18, 12, 132, 88, 'acute'], [RESPIRATORY_ALKALOSIS, METABOLIC_ACIDOSIS]],
  ['http://www.emergucate.com/lab-case-402-interpretation/', 'no alkalosis at a delta ratio of 1.2',
    [7.56, 19, 18, 140, 103], [RESPIRATORY_ALKALOSIS, METABOLIC_ACIDOSIS]],
  ['https://neetpgai.com/questions/emergency-medicine-26129', 'an alkalosis at a delta ratio of 2.25',
    [7.2, 35, 16, 130, 84], [METABOLIC_ACIDOSIS, RESPIRATORY_ACIDOSIS, METABOLIC_ALKALOSIS]],
];

describe('interpretGas', () => {
  test.each(CASES)('agrees with %s', (_, values, anionGap, processes) => {
    expect(interpretValues(values)).toMatchObject({ anionGap, processes });
  });

  test.each(CASES_WITHOUT_ELECTROLYTES)(
    'agrees, at a normal gap, with %s',
    (_, values, expected) => {
      const [, , hco3] = values;
      expect(interpretValues([...values, 140, 130 - hco3]).processes).toEqual(expected);
    },
  );

  test.each(COMBINED_ACIDOSES)('agrees with %s, which names no primary', (_, values) => {
    expect(new Set(interpretValues(values).processes)).toEqual(
      new Set([METABOLIC_ACIDOSIS, RESPIRATORY_ACIDOSIS]),
    );
  });

  test.each(KNOWN_DIFFERENCES)('differs from %s only in finding %s', (_, __, values, expected) => {
    expect(interpretValues(values).processes).toEqual(expected);
  });
});
