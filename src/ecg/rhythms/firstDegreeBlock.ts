import { getTypicalPrMs } from '@/ecg/findings/measurements';
import { formatInterval } from '@/ecg/formatInterval';
import { citeMaxPr } from '@/ecg/limitText';
import { MAX_NORMAL_PR_MS } from '@/ecg/normalLimits';
import type { RhythmDef } from '@/ecg/rhythmDef';
import { joinSentences } from '@/ecg/sentences';

import { SINUS_CRITERIA, UNDERLYING_RATE } from './shared/criteria';
import { createUnderlyingRhythmAnswers, describeUnderlyingRate } from './shared/explanations';

export const firstDegreeBlock: RhythmDef = {
  id: 'firstDegreeBlock',
  name: 'First-degree AV block',
  nameInSentence: 'first-degree AV block',
  fullName: 'First-degree AV block',
  otherNames: ['first-degree heart block', '1° AV block', 'prolonged PR'],
  searchTerms: ['1st degree AV block', 'AVB'],
  group: 'blocks',
  isLethal: false,
  hallmark: 'A long PR, and no beat dropped',
  mechanism:
    'Each impulse is held up for too long, usually in the AV node, but every one gets through. It is a delay more than a block.',
  criteria: {
    ...SINUS_CRITERIA,
    rate: UNDERLYING_RATE,
    pWaves: {
      allowed: ['upright', 'obscured', 'sinusBeatsOnly', 'earlyEctopic', 'earlyInverted'],
      summary: 'Upright, and all conduct',
      clause: 'there are upright P waves of one shape, and all conduct',
    },
    pr: {
      allowed: ['long'],
      summary: (unit) => `Constant, over ${citeMaxPr(unit)}`,
      clause: (unit) => `the PR is constant and over ${citeMaxPr(unit)}`,
    },
  },
  decidingFindings: ['pr'],
  ruleOutOrder: ['pWaves', 'pr'],
  explain: (strip, unit) =>
    joinSentences(
      `The PR is ${formatInterval(getTypicalPrMs(strip), unit)}, over the limit of ${formatInterval(MAX_NORMAL_PR_MS, unit)}. It is the same on every beat, and every P wave has its QRS.`,
      describeUnderlyingRate(strip),
    ),
  broaderAnswers: createUnderlyingRhythmAnswers('the prolonged PR'),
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
    'Expecting dropped beats. Once an on-time P wave fails to conduct, the block is at least second-degree.',
  ],
  caveats: [
    'A full reading names the underlying rhythm too, as in “sinus bradycardia with first-degree AV block”.',
    'A PR over one and a half large boxes is called marked. The P wave may then hide in the T wave before it.',
  ],
  significance:
    'Alone it rarely causes symptoms. A PR that is new, or that grows from one day to the next, can point to a drug effect or to disease of the conduction system.',
  causes: [
    'High vagal tone and athletic training',
    'Beta blockers, rate-slowing calcium channel blockers, digoxin and amiodarone',
    'Inferior myocardial infarction',
    'Myocarditis, as in Lyme disease',
    'Hyperkalaemia',
    'Fibrosis of the conduction system with age',
  ],
  source: {
    title: 'Life in the Fast Lane: First degree heart block',
    url: 'https://litfl.com/first-degree-heart-block-ecg-library/',
  },
};
