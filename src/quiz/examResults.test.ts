import { listGroupScores, listLethalMisses } from './examResults';

const attempts = [
  ['mobitzI', 'mobitzI'],
  ['mobitzII', 'mobitzI'],
  ['completeHeartBlock', null],
  ['asystole', 'asystole'],
  ['ventricularTachycardia', 'svt'],
  ['ventricularTachycardia', 'pvc'],
  ['pvc', 'pvc'],
].map(([rhythmId, chosen]) => ({
  kind: 'strip',
  stripKey: { rhythmId },
  chosen,
  isCorrect: rhythmId === chosen,
}));

test('scores the groups that were asked, in the order of Learn', () => {
  expect(listGroupScores(attempts)).toEqual([
    { group: 'ventricular', correctCount: 2, attemptCount: 4 },
    { group: 'blocks', correctCount: 1, attemptCount: 3 },
  ]);
});

test('lists each lethal rhythm that was misnamed or left blank, once', () => {
  expect(listLethalMisses(attempts)).toEqual(['ventricularTachycardia', 'completeHeartBlock']);
});
