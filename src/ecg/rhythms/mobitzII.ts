import { getTypicalPrMs } from '@/ecg/findings/measurements';
import { classifyQrs } from '@/ecg/findings/readQrs';
import { formatInterval } from '@/ecg/formatInterval';
import type { RhythmDef } from '@/ecg/rhythmDef';
import { joinSentences } from '@/ecg/sentences';

import { TWO_TO_ONE_BLOCK_CAVEAT } from './shared/caveats';
import { CONSTANT_PR, MOBITZ_CRITERIA } from './shared/criteria';

export const mobitzII: RhythmDef = {
  id: 'mobitzII',
  name: 'Mobitz II',
  nameInSentence: 'Mobitz II',
  fullName: 'Mobitz II',
  otherNames: ['second-degree AV block type II'],
  searchTerms: ['Mobitz 2', '2nd degree AV heart block Mobitz type 2', 'dropped beat', 'AVB'],
  group: 'blocks',
  isLethal: false,
  hallmark: 'A fixed PR, then a QRS drops',
  mechanism:
    'The fault usually lies below the AV node, in the bundle of His or its branches. That tissue conducts on time or not at all, so a beat drops without warning.',
  criteria: {
    ...MOBITZ_CRITERIA,
    regularity: {
      allowed: ['pauses'],
      summary: 'Regular, with pauses',
      clause: 'a dropped QRS leaves a pause',
    },
    pr: { ...CONSTANT_PR, clause: 'the PR never changes' },
    qrs: {
      allowed: ['narrow', 'wide'],
      summary: 'Often wide',
      clause: 'the complexes all have one shape',
    },
  },
  decidingFindings: ['pr'],
  ruleOutOrder: ['pWaves', 'pr'],
  explain: (strip, unit) =>
    joinSentences(
      `A P wave arrives on time and no QRS follows, which is second-degree AV block. The PR gives no warning: it is ${formatInterval(getTypicalPrMs(strip), unit)} before the pause and after it.`,
      classifyQrs(strip) === 'wide' && 'The wide QRS also points to a fault below the AV node.',
    ),
  lookAlikes: [
    {
      rhythmId: 'mobitzI',
      decidingFeature:
        'Compare the PR just before the pause with the one just after. In Mobitz II they are the same.',
    },
    {
      rhythmId: 'completeHeartBlock',
      decidingFeature:
        'Both have more P waves than complexes. In Mobitz II every QRS still follows a P wave at the same PR.',
    },
    {
      rhythmId: 'twoToOneBlock',
      decidingFeature:
        'Mobitz II needs two conducted beats in a row with the same PR. A 2:1 block never has two.',
    },
    {
      rhythmId: 'sinusPause',
      decidingFeature:
        'Search the pause. In Mobitz II it holds an on-time P wave; a sinus pause is empty.',
    },
  ],
  mistakes: [
    'Calling every 2:1 block Mobitz II. You need two conducted beats in a row to show that the PR is fixed.',
    'Missing the blocked P wave. Search every pause, and march the P waves through it with calipers.',
  ],
  caveats: [
    TWO_TO_ONE_BLOCK_CAVEAT,
    'A blocked P wave that is early and oddly shaped is a non-conducted PAC, which is common and usually harmless. In Mobitz II it is on time and like the others.',
  ],
  significance:
    'This is the more dangerous second-degree block. It usually means that the conduction system is damaged, and it can turn into complete heart block suddenly.',
  causes: [
    'Anterior myocardial infarction',
    'Fibrosis of the conduction system with age',
    'Myocarditis, sarcoidosis and amyloidosis',
    'Valve procedures and heart surgery',
    'Hyperkalaemia',
  ],
  source: {
    title: 'Life in the Fast Lane: Mobitz II',
    url: 'https://litfl.com/av-block-2nd-degree-mobitz-ii-hay-block/',
  },
};
