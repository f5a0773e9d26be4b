import type { RhythmDef } from '@/ecg/rhythmDef';
import { NARROW_QRS, REGULAR_RHYTHM } from '@/ecg/sharedCriteria';

export const junctional: RhythmDef = {
  id: 'junctional',
  name: 'Junctional',
  nameInSentence: 'a junctional rhythm',
  fullName: 'Junctional rhythm',
  otherNames: ['junctional escape rhythm', 'nodal rhythm'],
  group: 'junctional',
  isLethal: false,
  hallmark: 'Slow and narrow, P inverted or hidden',
  mechanism:
    'The sinus node has slowed or stopped, and the AV junction takes over. The atria are fired backwards, so the P wave is upside down and falls before, inside or after the QRS.',
  criteria: {
    rate: { allowed: ['slow'], summary: '40–60 bpm', clause: 'the rate is 40 to 60' },
    regularity: REGULAR_RHYTHM,
    pWaves: {
      allowed: ['inverted', 'absent'],
      summary: 'Inverted or hidden',
      clause: 'the P waves are inverted or hidden',
    },
    pr: {
      allowed: ['short', 'none'],
      summary: 'Under 120 ms, if the P leads',
      clause: 'any PR is under 120 ms',
    },
    qrs: NARROW_QRS,
  },
  decidingFindings: ['pWaves'],
  ruleOutOrder: ['regularity', 'pWaves', 'rate'],
  explain: ({ rateBpm, pWaves }) =>
    `Narrow complexes come regularly at ${rateBpm} bpm, the junction’s own pace, and ${pWaves.length > 0 ? 'the P waves are upside down' : 'no P wave can be seen'}.`,
  lookAlikes: [
    {
      rhythmId: 'sinusBradycardia',
      decidingFeature:
        'Look just before the QRS. A sinus P wave is upright; a junctional one is inverted or missing.',
    },
    {
      rhythmId: 'completeHeartBlock',
      decidingFeature:
        'Complete block can have the same slow, narrow beats, but upright P waves march through them.',
    },
  ],
  mistakes: [
    'Calling every rhythm without P waves atrial fibrillation. This one is regular, and its baseline is quiet.',
    'Missing a P wave after the QRS. Look for a small dip between the QRS and the T wave.',
  ],
  caveats: [
    'Faster junctional rhythms have their own names: accelerated junctional rhythm from 60 to 100 bpm, and junctional tachycardia above 100.',
  ],
  significance:
    'It is a back-up rhythm that keeps the ventricles beating, so the real problem is whatever silenced the sinus node. The slow rate and the lost atrial kick can lower cardiac output.',
  causes: [
    'Sinus node disease',
    'Ischaemia, above all inferior myocardial infarction',
    'Digoxin toxicity, beta blockers and calcium channel blockers',
    'Hyperkalaemia',
    'High vagal tone',
  ],
  source: {
    title: 'StatPearls: Junctional rhythm',
    url: 'https://statpearls.com/point-of-care/23829',
  },
};
