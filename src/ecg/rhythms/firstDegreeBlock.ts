import type { RhythmDef } from '@/ecg/rhythmDef';
import { REGULAR_RHYTHM, UNDERLYING_RATE, USUALLY_NARROW_QRS } from '@/ecg/sharedCriteria';

export const firstDegreeBlock: RhythmDef = {
  id: 'firstDegreeBlock',
  name: 'First-degree AV block',
  nameInSentence: 'first-degree AV block',
  fullName: 'First-degree AV block',
  otherNames: ['first-degree heart block', 'prolonged PR'],
  group: 'blocks',
  isLethal: false,
  hallmark: 'A long PR, and no beat dropped',
  mechanism:
    'Each impulse is held up for too long, usually in the AV node, but every one gets through. It is a delay more than a block.',
  criteria: {
    rate: UNDERLYING_RATE,
    regularity: REGULAR_RHYTHM,
    pWaves: {
      allowed: ['upright', 'sinusBeatsOnly'],
      summary: 'Upright, and all conduct',
      clause: 'there are upright P waves, and all conduct',
    },
    pr: {
      allowed: ['long'],
      summary: 'Over 200 ms, constant',
      clause: 'the PR is constant and over 200 ms',
    },
    qrs: USUALLY_NARROW_QRS,
  },
  decidingFindings: ['pr'],
  ruleOutOrder: ['pWaves', 'pr'],
  explain: ({ prMs }) =>
    `The PR is ${prMs} ms, over the limit of 200. It is the same on every beat, and every P wave has its QRS.`,
  lookAlikes: [
    {
      rhythmId: 'normalSinus',
      decidingFeature:
        'Only the PR differs. In first-degree block it is longer than five small boxes, or one large box.',
    },
    {
      rhythmId: 'mobitzI',
      decidingFeature:
        'In first-degree block the long PR never changes, and no QRS is ever dropped.',
    },
  ],
  mistakes: [
    'Measuring to the R peak. The PR runs from the start of the P wave to the start of the QRS.',
    'Expecting dropped beats. Once a P wave fails to conduct, the block is at least second-degree.',
  ],
  caveats: [
    'A full reading names the underlying rhythm too, as in “sinus bradycardia with first-degree AV block”.',
    'A PR over 300 ms is called marked. The P wave may then hide in the T wave before it.',
  ],
  significance:
    'Alone it rarely causes symptoms. A PR that is new, or that grows from one day to the next, can point to a drug effect or to disease of the conduction system.',
  causes: [
    'High vagal tone and athletic training',
    'Beta blockers, calcium channel blockers, digoxin and amiodarone',
    'Inferior myocardial infarction',
    'Myocarditis, as in Lyme disease',
    'Fibrosis of the conduction system with age',
  ],
  source: {
    title: 'Life in the Fast Lane: First degree heart block',
    url: 'http://lifeinthefastlane.com/ecg-library/basics/first-degree-heart-block/',
  },
};
