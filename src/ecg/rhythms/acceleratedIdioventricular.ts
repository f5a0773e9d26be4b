import { formatInterval } from '@/ecg/formatInterval';
import type { RhythmDef } from '@/ecg/rhythmDef';

import { IDIOVENTRICULAR_CRITERIA } from './shared/criteria';

export const acceleratedIdioventricular: RhythmDef = {
  id: 'acceleratedIdioventricular',
  name: 'Accelerated idioventricular',
  nameInSentence: 'an accelerated idioventricular rhythm',
  fullName: 'Accelerated idioventricular rhythm',
  otherNames: ['AIVR', 'accelerated ventricular rhythm'],
  searchTerms: ['reperfusion arrhythmia', 'slow VT'],
  group: 'ventricular',
  isLethal: false,
  hallmark: 'Wide, no P waves, at 40 to 100',
  mechanism:
    'An ectopic focus in a ventricle fires faster than the usual 20 to 40 a minute, and overtakes the sinus node. Depolarisation spreads from cell to cell, so the QRS is wide.',
  criteria: {
    ...IDIOVENTRICULAR_CRITERIA,
    rate: { minBpm: 40, maxBpm: 100, summary: '40–100 bpm', clause: 'the rate is 40 to 100' },
  },
  decidingFindings: ['rate', 'qrs'],
  ruleOutOrder: ['qrs', 'regularity', 'pWaves', 'rate'],
  explain: ({ rateBpm, qrsMs }, unit) =>
    `The complexes are ${formatInterval(qrsMs, unit)} wide, with no P wave or pacing spike before them. At ${rateBpm} bpm they are too fast for a ventricular escape rhythm and too slow for VT.`,
  lookAlikes: [
    {
      rhythmId: 'ventricularTachycardia',
      decidingFeature: 'Count the rate. The complexes can look the same, but VT is over 100.',
    },
    {
      rhythmId: 'bundleBranchBlock',
      decidingFeature:
        'Look before each wide QRS. In bundle branch block an upright P wave leads it.',
    },
    {
      rhythmId: 'ventricularPaced',
      decidingFeature: 'Look at the very start of each QRS. Only a paced one begins with a spike.',
    },
  ],
  mistakes: [
    'Calling it VT on sight. Count the rate before you name a wide rhythm.',
    'Overlooking small pacing spikes, which would make it a paced rhythm.',
  ],
  caveats: [
    'Books differ on its limits: some start at 50, and some go up to 110 or 120.',
    'A junctional rhythm with a bundle branch block can look the same. An earlier trace shows whether the QRS was already wide.',
    'It usually comes and goes as the sinus rate dips and recovers, with fusion beats, part sinus and part ventricular, where the two meet.',
  ],
  significance:
    'It is usually brief and well tolerated, although the atrial kick is lost. It is typical of reperfusion, when a blocked coronary artery has just reopened.',
  causes: [
    'Reperfusion after a myocardial infarction',
    'Digoxin toxicity and beta agonists',
    'Electrolyte disturbances',
    'High vagal tone, as in athletes',
  ],
  source: {
    title: 'Life in the Fast Lane: Accelerated idioventricular rhythm',
    url: 'https://lifeinthefastlane.com/ecg-library/aivr/',
  },
};
