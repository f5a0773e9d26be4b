import { CORE_RHYTHM_IDS } from '@/ecg/rhythmIds';

import { gradeExam, isLethalMiss, listGroupScores, listPracticeRhythms } from './examResults';
import { DEFAULT_EXAM_RULES } from './exams';

function createAttempt(rhythmId, chosen) {
  const stripKey = { rhythmId, seed: 1, durationS: 6, level: 'textbook' };
  return { kind: 'strip', stripKey, chosen, isCorrect: rhythmId === chosen };
}

/** Twenty attempts, all correct but `misses`. */
function createPaper(...misses) {
  return [...misses, ...Array(20 - misses.length).fill(createAttempt('asystole', 'asystole'))];
}

const MINOR_MISS = createAttempt('mobitzII', 'mobitzI');
const LETHAL_MISS = createAttempt('ventricularFibrillation', 'atrialFibrillation');

test('scores the groups that were asked, in the order of Learn', () => {
  expect(listGroupScores(createPaper(MINOR_MISS, LETHAL_MISS))).toEqual([
    { group: 'ventricular', correctCount: 18, attemptCount: 19 },
    { group: 'blocks', correctCount: 0, attemptCount: 1 },
  ]);
});

test.each([
  [80, 4, true],
  [80, 5, false],
  [85, 3, true],
  [85, 4, false],
  [90, 2, true],
  [90, 3, false],
])(
  'with a pass mark of %i%% and %i misses in 20, isPassed is %s',
  (passPercent, missCount, expected) => {
    const attempts = createPaper(...Array(missCount).fill(MINOR_MISS));
    expect(gradeExam(attempts, { ...DEFAULT_EXAM_RULES, passPercent }).isPassed).toBe(expected);
  },
);

test.each([
  [true, false],
  [false, true],
])('with hasLethalRule %s and one lethal miss, isPassed is %s', (hasLethalRule, expected) => {
  expect(
    gradeExam(createPaper(LETHAL_MISS), { ...DEFAULT_EXAM_RULES, hasLethalRule }).isPassed,
  ).toBe(expected);
});

test.each([
  ['torsades', 'ventricularTachycardia', false],
  ['ventricularStandstill', 'asystole', false],
  ['ventricularFibrillation', 'asystole', true],
  ['completeHeartBlock', null, true],
  ['mobitzI', null, false],
])('%s answered as %s: isLethalMiss is %s', (rhythmId, chosen, expected) => {
  expect(isLethalMiss(createAttempt(rhythmId, chosen))).toBe(expected);
});

test('practice holds each missed rhythm once', () => {
  expect(listPracticeRhythms(createPaper(MINOR_MISS, MINOR_MISS, LETHAL_MISS))).toEqual([
    'mobitzII',
    'ventricularFibrillation',
  ]);
});

test('practice pairs a lone missed rhythm with the answer given', () => {
  expect(listPracticeRhythms(createPaper(MINOR_MISS))).toEqual(['mobitzII', 'mobitzI']);
});

test.each(CORE_RHYTHM_IDS)('practice pairs a lone blank %s with a core rhythm', (rhythmId) => {
  const [, lookAlikeId] = listPracticeRhythms([createAttempt(rhythmId, null)]);
  expect(CORE_RHYTHM_IDS).toContain(lookAlikeId);
});
