import type { RhythmDef } from '@/ecg/rhythmDef';

import { FAST_RATE, JUNCTIONAL_CRITERIA } from './shared/criteria';
import { explainJunctionalOrigin } from './shared/explanations';
import { JUNCTIONAL_SOURCE } from './shared/sources';

export const junctionalTachycardia: RhythmDef = {
  id: 'junctionalTachycardia',
  name: 'Junctional tachycardia',
  nameInSentence: 'junctional tachycardia',
  fullName: 'Junctional tachycardia',
  otherNames: ['JT', 'junctional ectopic tachycardia', 'JET', 'nodal tachycardia'],
  group: 'junctional',
  isLethal: false,
  hallmark: 'Over 100, an inverted P close to the QRS',
  mechanism:
    'An ectopic focus in the AV junction fires more than 100 times a minute and takes over. The atria depolarise backwards, so the P wave is inverted and lies close to the QRS.',
  criteria: {
    ...JUNCTIONAL_CRITERIA,
    // From 150, one strip cannot tell it from the other kinds of SVT.
    rate: {
      ...FAST_RATE,
      maxBpm: 149,
      summary: 'Over 100 bpm, usually under 150',
      clause: 'the rate is over 100, and usually under 150',
    },
  },
  decidingFindings: ['rate', 'pWaves'],
  ruleOutOrder: ['regularity', 'pWaves', 'qrs', 'rate'],
  explain: (strip, unit) =>
    `${explainJunctionalOrigin(strip, unit)} At ${strip.rateBpm} bpm, over 100, it is a tachycardia.`,
  broaderAnswers: {
    svt: 'It is one kind of supraventricular tachycardia. Here an inverted P wave with a short PR points to the junction, and the rate is under 150, so you can be more exact.',
  },
  lookAlikes: [
    {
      rhythmId: 'sinusTachycardia',
      decidingFeature:
        'In sinus tachycardia the P wave is upright, with a normal PR. Here it is inverted and close to the QRS.',
    },
    {
      rhythmId: 'svt',
      decidingFeature:
        'Junctional tachycardia is usually under 150. At 150 or more, one strip cannot separate them, so call it SVT.',
    },
    {
      rhythmId: 'acceleratedJunctional',
      decidingFeature:
        'Only the rate differs: 60 to 100 is accelerated, and over 100 is tachycardia.',
    },
  ],
  mistakes: [
    'Reading the inverted P wave as a Q or S wave. It is rounder, and stands a little apart from the QRS.',
    'Calling every inverted P wave junctional. With a PR of three small boxes or more, it usually comes from low in the atria.',
  ],
  caveats: [
    'The line at 150 is a convention. Some courses let it run to 180, and re-entrant SVT can be slower than 150.',
    'It tends to speed up and slow down gradually, whereas re-entrant SVT starts and stops within a beat.',
  ],
  significance:
    'It is uncommon in adults, and nearly always has a cause to find. The fast rate and the lost atrial kick can lower cardiac output.',
  causes: [
    'Digoxin toxicity',
    'Heart surgery',
    'Ischaemia and myocarditis',
    'Adrenaline and other beta agonists',
  ],
  source: JUNCTIONAL_SOURCE,
};
