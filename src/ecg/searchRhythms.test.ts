import { RHYTHMS } from './rhythmCatalog';
import { searchRhythms } from './searchRhythms';

test.each(RHYTHMS)('every name of $id finds it first', ({ id, name, fullName, otherNames }) => {
  const names = [name, fullName, ...otherNames];
  expect(names.filter((text) => searchRhythms(text)[0] !== id)).toEqual([]);
});

test.each(RHYTHMS)('every search term of $id finds it', ({ id, searchTerms = [] }) => {
  expect(searchTerms.filter((text) => !searchRhythms(text).includes(id))).toEqual([]);
});

// prettier-ignore
const TYPED_NAMES = {
  atrialFibrillation: ['a-fib', 'AFib', 'a fib ', 'A.Fib', 'ＡＦ', 'afib w/ rvr', 'atrial fibrilation'],
  atrialFlutter: ['aflutter', 'flutter'],
  sinusTachycardia: ['sinustach', 's tach', 'ST'],
  sinusArrhythmia: ['sinus arrythmia'],
  sinusArtefact: ['artifact', 'motion artifact'],
  pvc: ['PVCs', 'PVC’s', 'premature ventricular contractions', 'bigeminy'],
  ventricularTachycardia: ['vtach', 'V tach', 'vt'],
  ventricularFibrillation: ['v fib', 'VFIB'],
  torsades: ['torsades de points', 'torsádes'],
  firstDegreeBlock: ['1st degree', '1st deg hb', '1° AVB'],
  mobitzI: ['mobitz1', 'Mobitz type I', 'type 1', 'wenkebach', '2nd degree type 1'],
  mobitzII: ['mobitz 2', 'Mobitz type II', 'type 2', 'second degree type 2', 'mobits 2'],
  twoToOneBlock: ['2:1', '2 to 1'],
  completeHeartBlock: ['3rd degree', 'third degree heart block', '3rd degree AVB', 'chb'],
  preExcitation: ['wpw', 'wolf parkinson white syndrome', 'preexcitation'],
  ventricularPaced: ['v paced', 'vpaced'],
};

test.each(Object.entries(TYPED_NAMES))('%s comes first as people type it', (rhythmId, texts) => {
  expect(texts.filter((text) => searchRhythms(text)[0] !== rhythmId)).toEqual([]);
});

test('a shared name finds each rhythm that has it', () => {
  expect(searchRhythms('2nd degree')).toEqual(['mobitzI', 'mobitzII', 'twoToOneBlock']);
});

test('a rhythm stays in the results while its name is typed', () => {
  const missedTexts = RHYTHMS.flatMap(({ id, name }) =>
    [...name]
      .map((_, index) => name.slice(0, index + 1))
      .filter((text) => !searchRhythms(text).includes(id)),
  );
  expect(missedTexts).toEqual([]);
});

test.each(['', ' ? ', 'brugada', 'STEMI'])('"%s" finds nothing', (text) => {
  expect(searchRhythms(text)).toEqual([]);
});
