import type { RhythmDef } from '@/ecg/rhythmDef';
import { TWO_TO_ONE_BLOCK_CAVEAT } from '@/ecg/sharedCaveats';
import { SECOND_DEGREE_P_WAVES, SECOND_DEGREE_RATE } from '@/ecg/sharedCriteria';

export const mobitzII: RhythmDef = {
  id: 'mobitzII',
  name: 'Mobitz II',
  nameInSentence: 'Mobitz II',
  fullName: 'Mobitz II',
  otherNames: ['second-degree AV block type II'],
  group: 'blocks',
  isLethal: false,
  hallmark: 'A fixed PR, then a QRS drops',
  mechanism:
    'The fault lies below the AV node, in the bundle of His or its branches. That tissue conducts on time or not at all, so a beat drops without warning.',
  criteria: {
    rate: SECOND_DEGREE_RATE,
    regularity: {
      allowed: ['pauses'],
      summary: 'Regular, with pauses',
      clause: 'a dropped QRS leaves a pause',
    },
    pWaves: SECOND_DEGREE_P_WAVES,
    pr: {
      allowed: ['normal', 'long'],
      summary: 'Constant, normal or long',
      clause: 'the PR never changes',
    },
    qrs: {
      allowed: ['narrow', 'wide'],
      summary: 'Often wide',
      clause: 'there are clear complexes, often wide',
    },
  },
  decidingFindings: ['pr'],
  ruleOutOrder: ['pWaves', 'pr'],
  explain: ({ prMs }) =>
    `A P wave arrives on time and no QRS follows. The PR gives no warning: it is ${prMs} ms before the pause and after it.`,
  lookAlikes: [
    {
      rhythmId: 'mobitzI',
      decidingFeature:
        'Compare the PR just before the pause with the one just after. In Mobitz II they are the same.',
    },
    {
      rhythmId: 'completeHeartBlock',
      decidingFeature:
        'Both have spare P waves. In Mobitz II every QRS still follows a P wave at the same PR.',
    },
  ],
  mistakes: [
    'Calling every 2:1 block Mobitz II. You need two conducted beats in a row to show that the PR is fixed.',
    'Missing the blocked P wave. Search every pause, and march the P waves through it with calipers.',
  ],
  caveats: [TWO_TO_ONE_BLOCK_CAVEAT],
  significance:
    'This is the dangerous second-degree block. It shows that the conduction system is damaged, and it can turn into complete heart block suddenly.',
  causes: [
    'Anterior myocardial infarction',
    'Fibrosis of the conduction system with age',
    'Myocarditis, sarcoidosis and amyloidosis',
    'Valve procedures and heart surgery',
    'Hyperkalaemia',
  ],
  source: {
    title: 'Prague ICU, ECG Academy: Mobitz type II',
    url: 'https://pragueicu.com/ecg-academy/second-degree-atrioventricular-av-block-mobitz-type-ii',
  },
};
