import { RHYTHM_IDS } from '@/ecg/rhythmIds';
import { measureStrip } from '@test/findings/measureStrip';
import { sampleStrips } from '@test/findings/sampleStrips';
import { getCorrectIndex, getCorrectLabel } from '@test/support/stepOptions';

import { markStrip } from './markStrip';
import { createReadingSteps } from './readingSteps';

const SINUS = [/^Regular/, /exactly one/, /120 to 200/, /^All narrow/];
const ARREST = [/^No complexes/, /absent/, /no true PR/, /^No complexes/];

/** The right option for regularity, P waves, PR and QRS. */
const EXPECTED_OPTIONS = {
  normalSinus: SINUS,
  sinusBradycardia: SINUS,
  sinusTachycardia: SINUS,
  atrialFibrillation: [/no pattern/, /absent/, /no true PR/, /^All narrow/],
  atrialFlutter: [/^Regular/, /even sawtooth/, /no true PR/, /^All narrow/],
  svt: [/^Regular/, /absent/, /no true PR/, /^All narrow/],
  junctional: [/^Regular/, /^Inverted/, /^Under 120|no true PR/, /^All narrow/],
  pvc: [/early beats/, /none before an early beat/, /120 to 200/, /^Both/],
  ventricularTachycardia: [/^Regular/, /absent/, /no true PR/, /^All wide/],
  ventricularFibrillation: ARREST,
  asystole: ARREST,
  firstDegreeBlock: [/^Regular/, /exactly one/, /over 200/, /^All narrow/],
  mobitzI: [/pauses/, /some have no QRS/, /grows/, /^All narrow/],
  mobitzII: [/pauses/, /some have no QRS/, /120 to 200/, /^All/],
  completeHeartBlock: [/^Regular/, /some have no QRS/, /no true PR/, /^All/],
};

const ALL_STRIPS = RHYTHM_IDS.flatMap(sampleStrips);
const STRIPS_WITH_BEATS = ALL_STRIPS.filter(({ beats }) => beats.length > 0);

function listCorrectOptions(strip) {
  return createReadingSteps(strip).map(getCorrectLabel);
}

function isNearestCorrectOption(strip, estimateBpm) {
  const [step] = createReadingSteps(strip);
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
  const expected = EXPECTED_OPTIONS[rhythmId].map((pattern) => expect.stringMatching(pattern));
  for (const strip of sampleStrips(rhythmId)) {
    expect(listCorrectOptions(strip).slice(1)).toEqual(expected);
  }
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
    getCorrectIndex(createReadingSteps(strip)[0]),
  );
  expect(new Set(indexes)).toEqual(new Set([0, 1, 2]));
});

test.each(['ventricularFibrillation', 'asystole'])('%s has no rate to count', (rhythmId) => {
  expect(listCorrectOptions(sampleStrips(rhythmId)[0])[0]).toBe('No complexes to count');
});

test('the options have one form for every strip, so they reveal nothing', () => {
  const forms = ALL_STRIPS.map((strip) =>
    createReadingSteps(strip)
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
    createReadingSteps(strip).find(({ id }) => id === kind).reason,
    ...markStrip(strip, kind).marks.map(({ text }) => text),
  ]);

  expect(texts.filter((text) => pattern.test(text))).toEqual([]);
});
