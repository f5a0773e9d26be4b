import type { RhythmDef } from '@/ecg/rhythmDef';

import { JUNCTIONAL_CRITERIA } from './shared/criteria';
import { explainJunctionalOrigin } from './shared/explanations';

export const junctional: RhythmDef = {
  id: 'junctional',
  name: 'Junctional escape',
  nameInSentence: 'a junctional escape rhythm',
  fullName: 'Junctional escape rhythm',
  otherNames: ['junctional rhythm', 'nodal rhythm', 'JR'],
  searchTerms: ['junctional bradycardia', 'retrograde P wave', 'inverted P wave'],
  group: 'junctional',
  isLethal: false,
  hallmark: 'Slow and narrow, P inverted or hidden',
  mechanism:
    'The sinus node has slowed or stopped, and the AV junction, around the AV node, takes over. The atria depolarise backwards (retrograde), so the P wave is inverted and falls before, inside or after the QRS.',
  criteria: {
    ...JUNCTIONAL_CRITERIA,
    rate: { minBpm: 40, maxBpm: 60, summary: '40–60 bpm', clause: 'the rate is 40 to 60' },
  },
  decidingFindings: ['rate', 'pWaves'],
  ruleOutOrder: ['regularity', 'pWaves', 'qrs', 'rate'],
  explain: (strip, unit) =>
    `${explainJunctionalOrigin(strip, unit)} At ${strip.rateBpm} bpm it is within the junction’s own rate of 40 to 60.`,
  lookAlikes: [
    {
      rhythmId: 'sinusBradycardia',
      decidingFeature:
        'Look just before the QRS. A sinus P wave is upright; a junctional one is inverted or hidden.',
    },
    {
      rhythmId: 'completeHeartBlock',
      decidingFeature:
        'Complete block can have the same slow, narrow beats, but upright P waves march through them.',
    },
    {
      rhythmId: 'acceleratedJunctional',
      decidingFeature:
        'Only the rate differs: 40 to 60 is an escape rhythm, and 60 to 100 is accelerated.',
    },
    {
      rhythmId: 'idioventricular',
      decidingFeature:
        'Both are slow, with no upright P wave. Junctional beats are narrow, and ventricular ones wide.',
    },
  ],
  mistakes: [
    'Calling every rhythm without P waves atrial fibrillation. This one is regular, and its baseline is quiet.',
    'Missing a P wave after the QRS. Look for a small dip between the QRS and the T wave.',
  ],
  caveats: [
    'Faster junctional rhythms have their own names: accelerated junctional rhythm from 60 to 100 bpm, and junctional tachycardia above 100. Under 40 it is junctional bradycardia.',
  ],
  significance:
    'It is a back-up rhythm that keeps the ventricles beating, so the real problem is whatever slowed the sinus node. The slow rate and the lost atrial kick can lower cardiac output.',
  causes: [
    'Sinus node disease',
    'Ischaemia, above all inferior myocardial infarction',
    'Digoxin toxicity, beta blockers and rate-slowing calcium channel blockers',
    'Hyperkalaemia',
    'High vagal tone',
  ],
  source: {
    title: 'Life in the Fast Lane: Junctional escape rhythm',
    url: 'https://litfl.com/junctional-escape-rhythm-ecg-library/',
  },
};
