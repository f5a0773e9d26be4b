import { formatInterval } from '@/ecg/formatInterval';
import type { RhythmDef } from '@/ecg/rhythmDef';

import {
  FAST_RATE,
  NO_LEADING_P_WAVES,
  NO_PACING,
  NO_PR,
  REGULAR_RHYTHM,
  WIDE_QRS,
} from './shared/criteria';
import { VT_SOURCE } from './shared/sources';

export const ventricularTachycardia: RhythmDef = {
  id: 'ventricularTachycardia',
  name: 'Ventricular tachycardia',
  nameInSentence: 'ventricular tachycardia',
  fullName: 'Ventricular tachycardia',
  otherNames: ['VT', 'V-tach', 'monomorphic VT'],
  searchTerms: [
    'Vtach',
    'sustained VT',
    'pulseless VT',
    'wide-complex tachycardia',
    'broad-complex tachycardia',
    'capture beat',
    'fusion beat',
  ],
  group: 'ventricular',
  isLethal: true,
  hallmark: 'Fast, wide and regular',
  mechanism:
    'An ectopic focus or a re-entry loop in a ventricle, often beside a scar, takes over at speed. It bypasses the fast conduction fibres, so every complex is wide.',
  criteria: {
    rate: { ...FAST_RATE, summary: 'Over 100 bpm, up to about 250' },
    regularity: REGULAR_RHYTHM,
    pWaves: NO_LEADING_P_WAVES,
    pr: NO_PR,
    qrs: { ...WIDE_QRS, clause: 'the complexes are wide and alike, and follow without a break' },
    pacing: NO_PACING,
  },
  decidingFindings: ['rate', 'qrs'],
  ruleOutOrder: ['qrs', 'rate', 'pWaves'],
  explain: ({ rateBpm, qrsMs }, unit) =>
    `It is fast and regular at ${rateBpm} bpm, with a wide QRS of ${formatInterval(qrsMs, unit)} and no P wave in front. Every complex has the same shape, so it is monomorphic VT.`,
  lookAlikes: [
    {
      rhythmId: 'svt',
      decidingFeature:
        'Both are fast and regular. In VT the QRS is three small boxes wide or more.',
    },
    {
      rhythmId: 'ventricularFibrillation',
      decidingFeature: 'In VT each complex is a copy of the last. In VF no two waves match.',
    },
    {
      rhythmId: 'torsades',
      decidingFeature:
        'In monomorphic VT every complex matches. In torsades they swell, shrink and flip over.',
    },
    {
      rhythmId: 'acceleratedIdioventricular',
      decidingFeature:
        'Count the rate. The same wide complexes at 40 to 100 are an accelerated idioventricular rhythm.',
    },
  ],
  mistakes: [
    'Explaining it away as SVT with aberrant conduction. Read a fast, wide, regular rhythm as VT until it is shown not to be.',
    'Judging the pulse from the strip. The same trace can belong to a patient who is talking or to one in cardiac arrest.',
  ],
  caveats: [
    'These strips show monomorphic VT. In polymorphic VT, which includes torsades de pointes, the shape changes from beat to beat.',
    'VT is called sustained once it lasts 30 seconds, or sooner if the circulation fails.',
    'A sinus impulse sometimes gets through, and makes one narrow capture beat, or a fusion beat that is part sinus and part ventricular. Either is strong evidence of VT.',
  ],
  significance:
    'It is life-threatening. With little time to fill and no atrial kick, output can fall sharply, and it can degenerate into VF. Without a pulse it is a cardiac arrest, and a shockable one.',
  causes: [
    'Scar from an old myocardial infarction',
    'Acute ischaemia',
    'Cardiomyopathy and myocarditis',
    'Abnormal potassium or magnesium, and drug toxicity',
  ],
  source: VT_SOURCE,
};
