import { formatInterval } from '@/ecg/formatInterval';
import type { RhythmDef } from '@/ecg/rhythmDef';

import { PULSE_CAVEAT } from './shared/caveats';
import { IDIOVENTRICULAR_CRITERIA } from './shared/criteria';

export const idioventricular: RhythmDef = {
  id: 'idioventricular',
  name: 'Idioventricular',
  nameInSentence: 'an idioventricular rhythm',
  fullName: 'Idioventricular rhythm',
  otherNames: ['IVR', 'ventricular escape rhythm'],
  searchTerms: ['agonal rhythm', 'dying heart'],
  group: 'ventricular',
  isLethal: true,
  hallmark: 'Very slow and wide, no P waves',
  mechanism:
    'The sinus node and the AV junction have both failed, and an escape pacemaker in a ventricle takes over at its own slow rate. Depolarisation spreads slowly from cell to cell, so the QRS is wide and its T wave points the other way.',
  criteria: {
    ...IDIOVENTRICULAR_CRITERIA,
    rate: { minBpm: 20, maxBpm: 40, summary: '20–40 bpm', clause: 'the rate is 20 to 40' },
  },
  decidingFindings: ['rate', 'qrs'],
  ruleOutOrder: ['qrs', 'regularity', 'pWaves', 'rate'],
  explain: ({ rateBpm, qrsMs }, unit) =>
    `The complexes are ${formatInterval(qrsMs, unit)} wide, with no P waves, so they probably start in a ventricle. They come at ${rateBpm} bpm, within the ventricles’ own rate of 20 to 40.`,
  lookAlikes: [
    {
      rhythmId: 'completeHeartBlock',
      decidingFeature:
        'Complete block can have the same slow, wide beats. If P waves march through them, name the block.',
    },
    {
      rhythmId: 'junctional',
      decidingFeature:
        'Both are slow, with no upright P wave. Junctional beats are narrow, and ventricular ones wide.',
    },
    {
      rhythmId: 'acceleratedIdioventricular',
      decidingFeature:
        'Only the rate differs: 20 to 40 is an escape rhythm, and 40 to 100 is accelerated.',
    },
  ],
  mistakes: [
    'Calling the wide beats PVCs. They are not early: they are escape beats, and all that keeps the heart going.',
    'Not searching between the beats for P waves, which would make it complete heart block.',
  ],
  caveats: [
    'Under 20 a minute, with very wide, low complexes that change shape, it is called an agonal rhythm. Asystole usually follows.',
    PULSE_CAVEAT,
  ],
  significance:
    'It is life-threatening if it goes on. This is the heart’s last back-up pacemaker, often too slow to keep up the circulation and liable to stop.',
  causes: [
    'A large myocardial infarction',
    'Severe hyperkalaemia or hypoxia',
    'Toxicity from beta blockers, calcium channel blockers or digoxin',
    'Advanced disease of the conduction system',
  ],
  source: {
    title: 'Life in the Fast Lane: Ventricular escape rhythm',
    url: 'https://lifeinthefastlane.com/ecg-library/ventricular-escape-rhythm/',
  },
};
