import { getTypicalPrMs } from '@/ecg/findings/measurements';
import { formatInterval } from '@/ecg/formatInterval';
import type { RhythmDef } from '@/ecg/rhythmDef';

import {
  CONSTANT_PR,
  NO_PACING,
  REGULAR_RHYTHM,
  UNDERLYING_RATE,
  USUALLY_NARROW_QRS,
} from './shared/criteria';

export const twoToOneBlock: RhythmDef = {
  id: 'twoToOneBlock',
  name: '2:1 AV block',
  nameInSentence: '2:1 AV block',
  fullName: '2:1 AV block',
  otherNames: [
    'second-degree AV block with 2:1 conduction',
    'two-to-one block',
    'fixed-ratio block',
  ],
  searchTerms: ['2nd degree heart block', 'high-grade AV block', '3:1 block'],
  group: 'blocks',
  isLethal: false,
  hallmark: 'Two P waves for every QRS',
  mechanism:
    'Every second sinus impulse is blocked, in the AV node or below it. The ventricles beat regularly, at exactly half the atrial rate.',
  criteria: {
    rate: { ...UNDERLYING_RATE, summary: 'Half the atrial rate' },
    regularity: REGULAR_RHYTHM,
    pWaves: {
      allowed: ['alternateBlocked'],
      summary: 'Regular, two per QRS',
      clause: 'there are upright P waves, and exactly every second one conducts',
    },
    pr: CONSTANT_PR,
    qrs: { ...USUALLY_NARROW_QRS, summary: 'Narrow or wide' },
    pacing: NO_PACING,
  },
  decidingFindings: ['pr'],
  ruleOutOrder: ['pWaves'],
  explain: (strip, unit) =>
    `P waves come at ${strip.atrialRateBpm} a minute, and every second one is blocked: 2:1 conduction. The PR is a fixed ${formatInterval(getTypicalPrMs(strip), unit)}, but it takes two conducted beats in a row to tell Mobitz I from II.`,
  broaderAnswers: {
    mobitzI:
      'It is a second-degree block, and it may be Mobitz I. Only two conducted beats in a row could show the PR growing, so call it 2:1 block.',
    mobitzII:
      'It is a second-degree block, and some courses call it Mobitz II. But at 2:1 the PR looks fixed in both types, so call it 2:1 block.',
  },
  lookAlikes: [
    {
      rhythmId: 'sinusBradycardia',
      decidingFeature:
        'Look halfway between the conducted P waves. In 2:1 block there is another one, with no QRS.',
    },
    {
      rhythmId: 'completeHeartBlock',
      decidingFeature:
        'Both are slow and regular, with more P waves than complexes. In 2:1 block the PR is the same on every beat.',
    },
    {
      rhythmId: 'mobitzII',
      decidingFeature:
        'Mobitz II needs two conducted beats in a row with the same PR. A 2:1 block never has two.',
    },
  ],
  mistakes: [
    'Missing the blocked P wave at the end of the T wave, and calling it sinus bradycardia.',
    'Calling it Mobitz II because the PR is fixed. Mobitz I at 2:1 has a fixed PR too.',
  ],
  caveats: [
    'A narrow QRS favours Mobitz I and a wide one Mobitz II, but neither is proof. A longer strip may catch two conducted beats in a row and settle it.',
    'When two or more P waves in a row are blocked, as at 3:1, it is called high-grade AV block.',
    'If the blocked P waves are early and oddly shaped, they are non-conducted PACs, not AV block.',
  ],
  significance:
    'The heart rate is halved, which often causes dizziness or breathlessness. If the fault is below the AV node, it can turn into complete heart block suddenly.',
  causes: [
    'Fibrosis of the conduction system with age',
    'Inferior or anterior myocardial infarction',
    'Beta blockers, rate-slowing calcium channel blockers and digoxin',
    'Valve procedures and heart surgery',
  ],
  source: {
    title: 'Life in the Fast Lane: Fixed ratio AV blocks',
    url: 'https://litfl.com/av-block-2nd-degree-fixed-ratio-blocks/',
  },
};
