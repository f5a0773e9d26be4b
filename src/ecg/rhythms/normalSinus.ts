import type { RhythmDef } from '@/ecg/rhythmDef';
import { NARROW_QRS, NORMAL_PR, REGULAR_RHYTHM, SINUS_P_WAVES } from '@/ecg/sharedCriteria';

export const normalSinus: RhythmDef = {
  id: 'normalSinus',
  name: 'Normal sinus',
  nameInSentence: 'normal sinus rhythm',
  fullName: 'Normal sinus rhythm',
  otherNames: ['normal sinus rhythm', 'NSR'],
  group: 'sinus',
  isLethal: false,
  hallmark: 'All five steps are normal',
  mechanism:
    'The sinus node sets the pace, and every impulse takes the usual path through the atria, the AV node and the ventricles.',
  criteria: {
    rate: { allowed: ['normal'], summary: '60–100 bpm', clause: 'the rate is 60 to 100' },
    regularity: REGULAR_RHYTHM,
    pWaves: SINUS_P_WAVES,
    pr: NORMAL_PR,
    qrs: NARROW_QRS,
  },
  decidingFindings: ['pr'],
  ruleOutOrder: ['regularity', 'pWaves', 'rate', 'pr'],
  explain: ({ rateBpm, prMs }) =>
    `An upright P wave leads every narrow QRS, the PR is a normal ${prMs} ms, and the beats are regular at ${rateBpm} bpm.`,
  lookAlikes: [
    {
      rhythmId: 'firstDegreeBlock',
      decidingFeature:
        'Measure the PR. A normal one fits within five small boxes; in first-degree block it does not.',
    },
  ],
  mistakes: [
    'Skipping the PR because the strip looks tidy. First-degree block looks just as tidy.',
    'Calling slight variation irregular. A healthy sinus node speeds up and slows down a little with each breath.',
  ],
  caveats: [
    'When the variation with breathing is obvious, the name is sinus arrhythmia. It is normal, above all in the young.',
    'A normal trace does not prove that there is a pulse. An organised rhythm without one is pulseless electrical activity (PEA).',
  ],
  significance:
    'This is the yardstick. Every other rhythm is named by how it differs from this one in rate, regularity, P waves, PR or QRS.',
  causes: ['A working sinus node and conduction system, at rest'],
  source: {
    title: 'Healio, Learn the Heart: Normal sinus rhythm',
    url: 'https://www.healio.com/cardiology/learn-the-heart/cardiology-review/topic-reviews/sinus-rhythm',
  },
};
