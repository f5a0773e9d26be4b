import type { RhythmDef } from '@/ecg/rhythmDef';

import { JUNCTIONAL_CRITERIA, NORMAL_RATE } from './shared/criteria';
import { explainJunctionalOrigin } from './shared/explanations';
import { JUNCTIONAL_SOURCE } from './shared/sources';

export const acceleratedJunctional: RhythmDef = {
  id: 'acceleratedJunctional',
  name: 'Accelerated junctional',
  nameInSentence: 'an accelerated junctional rhythm',
  fullName: 'Accelerated junctional rhythm',
  otherNames: ['AJR', 'accelerated nodal rhythm'],
  group: 'junctional',
  isLethal: false,
  hallmark: 'A normal rate, P inverted or hidden',
  mechanism:
    'The AV junction fires faster than its own 40 to 60 a minute, and overtakes the sinus node. The atria depolarise backwards, so the P wave is inverted and falls before, inside or after the QRS.',
  criteria: { ...JUNCTIONAL_CRITERIA, rate: NORMAL_RATE },
  decidingFindings: ['rate', 'pWaves'],
  ruleOutOrder: ['regularity', 'pWaves', 'qrs', 'rate'],
  explain: (strip, unit) =>
    `${explainJunctionalOrigin(strip, unit)} At ${strip.rateBpm} bpm it is faster than the junction’s own 40 to 60, but not over 100.`,
  lookAlikes: [
    {
      rhythmId: 'normalSinus',
      decidingFeature:
        'The rate and the QRS are the same. Only sinus rhythm has an upright P wave before each QRS.',
    },
    {
      rhythmId: 'junctional',
      decidingFeature:
        'Only the rate differs: 40 to 60 is an escape rhythm, and 60 to 100 is accelerated.',
    },
    {
      rhythmId: 'acceleratedIdioventricular',
      decidingFeature:
        'Neither has an upright P wave. Junctional beats are narrow, and ventricular ones wide.',
    },
  ],
  mistakes: [
    'Passing it as normal sinus rhythm because the rate is normal. Check the P waves on every strip.',
    'Calling it a tachycardia. Accelerated means fast for the junction; tachycardia starts above 100.',
  ],
  caveats: [
    'The sinus node may keep control of the atria at a slightly slower rate. Upright P waves then drift in and out of the QRS, which is AV dissociation without a block.',
  ],
  significance:
    'The rate is normal, so it is usually well tolerated, although the atrial kick is lost. It matters as a clue, classically to digoxin toxicity.',
  causes: [
    'Digoxin toxicity',
    'Ischaemia, above all inferior myocardial infarction',
    'Heart surgery',
    'Myocarditis',
    'Adrenaline and other beta agonists',
  ],
  source: JUNCTIONAL_SOURCE,
};
