import { getTypicalPrMs } from '@/ecg/findings/measurements';
import { formatInterval } from '@/ecg/formatInterval';
import type { RhythmDef } from '@/ecg/rhythmDef';

import { PULSE_CAVEAT } from './shared/caveats';
import { NARROW_QRS, SINUS_CRITERIA } from './shared/criteria';

export const normalSinus: RhythmDef = {
  id: 'normalSinus',
  name: 'Normal sinus',
  nameInSentence: 'normal sinus rhythm',
  fullName: 'Normal sinus rhythm',
  otherNames: ['normal sinus rhythm', 'NSR', 'sinus rhythm', 'SR'],
  searchTerms: ['pulseless electrical activity', 'PEA'],
  group: 'sinus',
  isLethal: false,
  hallmark: 'All five steps are normal',
  mechanism:
    'The sinus node sets the pace, and every impulse takes the usual path through the atria, the AV node and the ventricles.',
  criteria: { ...SINUS_CRITERIA, qrs: NARROW_QRS },
  decidingFindings: ['pr'],
  ruleOutOrder: ['regularity', 'pWaves', 'pr', 'rate'],
  explain: (strip, unit) =>
    `An upright P wave leads every narrow QRS, the PR is a normal ${formatInterval(getTypicalPrMs(strip), unit)}, and the beats are regular at ${strip.rateBpm} bpm.`,
  lookAlikes: [
    {
      rhythmId: 'firstDegreeBlock',
      decidingFeature:
        'Measure the PR. A normal one fits within five small boxes; in first-degree block it does not.',
    },
    {
      rhythmId: 'acceleratedJunctional',
      decidingFeature:
        'The rate and the QRS are the same, but a junctional P wave is inverted or hidden.',
    },
    {
      rhythmId: 'bundleBranchBlock',
      decidingFeature: 'Measure the QRS. A normal one is under three small boxes.',
    },
  ],
  mistakes: [
    'Skipping the PR because the strip looks tidy. First-degree block looks just as tidy.',
    'Calling slight variation irregular. A healthy sinus node speeds up and slows down a little with each breath.',
  ],
  caveats: [
    'When the R-R varies with breathing by more than three small boxes, the name is sinus arrhythmia. It is normal, above all in the young.',
    'Many courses give a normal QRS as no more than two and a half small boxes. It is not called wide until three.',
    PULSE_CAVEAT,
  ],
  significance:
    'This is the yardstick. Every other rhythm is named by how it differs from this one in rate, regularity, P waves, PR or QRS.',
  source: {
    title: 'Life in the Fast Lane: Normal sinus rhythm',
    url: 'https://lifeinthefastlane.com/ecg-library/normal-sinus-rhythm/',
  },
};
