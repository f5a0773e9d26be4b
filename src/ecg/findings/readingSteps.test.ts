import { CORE_RHYTHM_IDS, RHYTHM_IDS } from '@/ecg/rhythmIds';
import { measureStrip } from '@test/findings/measureStrip';
import { sampleStrips } from '@test/findings/sampleStrips';
import { getCorrectIndex, getCorrectLabel } from '@test/support/stepOptions';

import { markStrip } from './markStrip';
import { createReadingSteps } from './readingSteps';

/** The ids of the right options for regularity, P waves, PR and QRS. */
const EXPECTED_OPTION_IDS = {
  normalSinus: 'regular upright normal narrow',
  sinusBradycardia: 'regular upright normal narrow',
  sinusTachycardia: 'regular upright normal narrow',
  sinusArrhythmia: 'irregular upright normal narrow',
  sinusPause: 'earlyBeats upright normal narrow',
  sinusArtefact: 'regular upright normal narrow',
  atrialFibrillation: 'irregular inverted unrelated (narrow|wide)',
  atrialFlutter: '(regular|irregular) flutter unrelated narrow',
  svt: 'regular inverted unrelated narrow',
  pac: 'earlyBeats sinusBeatsOnly normal narrow',
  wanderingPacemaker: 'irregular multiform varying narrow',
  multifocalAtrialTachycardia: 'irregular multiform varying narrow',
  junctional: 'regular inverted (short|unrelated) narrow',
  acceleratedJunctional: 'regular inverted (short|unrelated) narrow',
  junctionalTachycardia: 'regular inverted short narrow',
  pjc: 'earlyBeats sinusBeatsOnly normal narrow',
  pvc: 'earlyBeats sinusBeatsOnly normal mixed',
  vtRun: 'earlyBeats sinusBeatsOnly normal mixed',
  ventricularTachycardia: 'regular inverted unrelated wide',
  torsades: 'earlyBeats sinusBeatsOnly normal mixed',
  ventricularFibrillation: 'chaotic inverted unrelated none',
  asystole: 'chaotic inverted unrelated none',
  idioventricular: 'regular inverted unrelated wide',
  acceleratedIdioventricular: 'regular inverted unrelated wide',
  ventricularStandstill: 'chaotic someBlocked unrelated none',
  firstDegreeBlock: 'regular upright long narrow',
  mobitzI: 'earlyBeats someBlocked lengthening narrow',
  mobitzII: 'earlyBeats someBlocked (normal|long) (narrow|wide)',
  twoToOneBlock: 'regular someBlocked (normal|long) (narrow|wide)',
  completeHeartBlock: 'regular someBlocked unrelated (narrow|wide)',
  bundleBranchBlock: 'regular upright normal wide',
  preExcitation: 'regular upright short wide',
  atrialPaced: 'regular upright normal narrow',
  ventricularPaced: 'regular inverted unrelated wide',
  avPaced: 'regular upright normal wide',
  failureToCapture: 'earlyBeats inverted unrelated wide',
  failureToSense: 'earlyBeats sinusBeatsOnly normal mixed',
};

const createSteps = (strip, answerPool = RHYTHM_IDS) => createReadingSteps(strip, 'ms', answerPool);

const ALL_STRIPS = RHYTHM_IDS.flatMap((rhythmId) => sampleStrips(rhythmId));
const STRIPS_WITH_BEATS = ALL_STRIPS.filter(({ beats }) => beats.length > 0);

function listCorrectOptions(strip) {
  return createSteps(strip).map(getCorrectLabel);
}

function isNearestCorrectOption(strip, estimateBpm) {
  const [step] = createSteps(strip);
  const correctIndex = getCorrectIndex(step);
  const errorsBpm = step.options
    .slice(0, -1)
    .map((option) => Math.abs(Number(option.label.match(/\d+/)) - estimateBpm));
  return errorsBpm.every(
    (errorBpm, index) => index === correctIndex || errorBpm > errorsBpm[correctIndex],
  );
}

const formatKey = ({ rhythmId, seed }) => `${rhythmId} ${seed}`;

test.each(RHYTHM_IDS)('the steps for %s have the textbook answers', (rhythmId) => {
  for (const strip of ALL_STRIPS.filter((candidate) => candidate.rhythmId === rhythmId)) {
    const optionIds = createSteps(strip)
      .slice(1)
      .map(({ correctId }) => correctId);
    expect(optionIds.join(' ')).toMatch(new RegExp(`^${EXPECTED_OPTION_IDS[rhythmId]}$`));
  }
});

test('the core fifteen are offered the option ids that saved answers hold, and no others', () => {
  const steps = createSteps(ALL_STRIPS[0], CORE_RHYTHM_IDS).slice(1);
  expect(steps.map(({ options }) => options.map(({ id }) => id).join(' '))).toEqual([
    'regular earlyBeats irregular chaotic',
    'upright sinusBeatsOnly someBlocked flutter inverted',
    'short normal long lengthening unrelated',
    'narrow wide mixed none',
  ]);
});

test('a six-second count lands nearest the right rate option', () => {
  const failures = STRIPS_WITH_BEATS.filter(
    (strip) =>
      !isNearestCorrectOption(strip, 10 * strip.beats.filter((beat) => beat.peakMs < 6000).length),
  );
  expect(failures.map(formatKey)).toEqual([]);
});

test('a box count of any R-R of a regular strip lands nearest the right rate option', () => {
  const failures = STRIPS_WITH_BEATS.filter((strip) => measureStrip(strip).isRegular).filter(
    (strip) =>
      !strip.rrMs.every((rrMs) => isNearestCorrectOption(strip, 1500 / Math.round(rrMs / 40))),
  );
  expect(failures.map(formatKey)).toEqual([]);
});

test('the right rate option has no fixed position', () => {
  const indexes = sampleStrips('sinusTachycardia').map((strip) =>
    getCorrectIndex(createSteps(strip)[0]),
  );
  expect(new Set(indexes)).toEqual(new Set([0, 1, 2]));
});

test.each(['ventricularFibrillation', 'asystole'])('%s has no rate to count', (rhythmId) => {
  expect(listCorrectOptions(sampleStrips(rhythmId)[0])[0]).toBe('No complexes to count');
});

test('the options have one form for every strip, so they reveal nothing', () => {
  const forms = ALL_STRIPS.map((strip) =>
    createSteps(strip)
      .flatMap(({ options }) => options.map(({ label }) => label))
      .join()
      .replace(/About \d+/g, 'About'),
  );
  expect(new Set(forms).size).toBe(1);
});

test.each([
  ['rate', /atria|P wave|wide|narrow/],
  ['regularity', /atria|P wave|wide|narrow/],
  ['pWaves', /wide|narrow/],
])('the reason and marks of the %s step do not match %p, a later finding', (kind, pattern) => {
  const texts = ALL_STRIPS.flatMap((strip) => [
    createSteps(strip).find(({ id }) => id === kind).reason,
    ...markStrip(strip, 'ms', kind).marks.map(({ text }) => text),
  ]);

  expect(texts.filter((text) => pattern.test(text))).toEqual([]);
});
