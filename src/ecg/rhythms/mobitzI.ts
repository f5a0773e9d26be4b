import { findWholeGroup, formatGroupRatios } from '@/ecg/findings/atrialActivity';
import { formatIntervals } from '@/ecg/formatInterval';
import type { RhythmDef } from '@/ecg/rhythmDef';

import { TWO_TO_ONE_BLOCK_CAVEAT } from './shared/caveats';
import { MOBITZ_CRITERIA, USUALLY_NARROW_QRS } from './shared/criteria';
import { AV_BLOCK_SOURCE } from './shared/sources';

export const mobitzI: RhythmDef = {
  id: 'mobitzI',
  name: 'Mobitz I',
  nameInSentence: 'Mobitz I',
  fullName: 'Mobitz I (Wenckebach)',
  otherNames: ['second-degree AV block type I', 'Wenckebach'],
  searchTerms: ['Mobitz 1', '2nd degree AV heart block Mobitz type 1', 'grouped beats', 'AVB'],
  group: 'blocks',
  isLethal: false,
  hallmark: 'The PR grows, then a QRS drops',
  mechanism:
    'The AV node conducts more slowly with each beat until one impulse fails. The pause lets it recover, and the cycle starts again. Four P waves to three QRS complexes is called 4:3 conduction.',
  criteria: {
    ...MOBITZ_CRITERIA,
    regularity: {
      allowed: ['pauses'],
      summary: 'Grouped beats',
      clause: 'the beats come in groups, each ended by a dropped QRS',
    },
    pr: {
      allowed: ['lengthening'],
      summary: 'Lengthens, then resets',
      clause: 'the PR grows before the dropped beat',
    },
    qrs: USUALLY_NARROW_QRS,
  },
  decidingFindings: ['pr'],
  ruleOutOrder: ['regularity', 'pWaves', 'pr'],
  explain: (strip, unit) => {
    const { prsMs } = findWholeGroup(strip);
    return `The PR grows from ${formatIntervals([Math.min(...prsMs), Math.max(...prsMs)], ' to ', unit)}, until a P wave is not conducted. Then it resets. This is second-degree AV block of the Wenckebach type, here with ${formatGroupRatios(strip)} conduction.`;
  },
  lookAlikes: [
    {
      rhythmId: 'mobitzII',
      decidingFeature:
        'Compare the PR just before the pause with the one just after. In Mobitz I the one after is shorter.',
    },
    {
      rhythmId: 'completeHeartBlock',
      decidingFeature:
        'The PR seems to change in both. Mobitz I has pauses; in complete block the QRS is regular.',
    },
  ],
  mistakes: [
    'Expecting the R-R to lengthen too. In the classic pattern the PR grows by less each time, so the R-R shortens before the pause.',
    'Calling the uneven beats atrial fibrillation. Here the P waves are clear and the groups repeat.',
  ],
  caveats: [
    'Many real groups depart from the classic pattern. In a long one the PR may hardly change for several beats, but it is still shorter after the pause.',
    TWO_TO_ONE_BLOCK_CAVEAT,
  ],
  significance:
    'The block is usually within the AV node. It is often temporary, seldom causes symptoms, and goes on to complete block far less often than Mobitz II.',
  causes: [
    'High vagal tone, in athletes and in sleep',
    'Beta blockers, rate-slowing calcium channel blockers and digoxin',
    'Inferior myocardial infarction',
    'Myocarditis and heart surgery',
  ],
  source: AV_BLOCK_SOURCE,
};
