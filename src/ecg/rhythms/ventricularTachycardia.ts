import type { RhythmDef } from '@/ecg/rhythmDef';
import { NO_PR, REGULAR_RHYTHM } from '@/ecg/sharedCriteria';

export const ventricularTachycardia: RhythmDef = {
  id: 'ventricularTachycardia',
  name: 'Ventricular tachycardia',
  nameInSentence: 'ventricular tachycardia',
  fullName: 'Ventricular tachycardia',
  otherNames: ['VT', 'V-tach'],
  group: 'ventricular',
  isLethal: true,
  hallmark: 'Fast, wide and regular',
  mechanism:
    'A circuit or focus in a ventricle, often beside a scar, takes over at speed. It bypasses the fast conduction fibres, so every complex is wide.',
  criteria: {
    rate: { allowed: ['fast'], summary: 'Over 100 bpm, up to 250', clause: 'the rate is over 100' },
    regularity: REGULAR_RHYTHM,
    pWaves: {
      allowed: ['absent', 'dissociated'],
      summary: 'Unseen, or unrelated',
      clause: 'no P wave leads the QRS',
    },
    pr: NO_PR,
    qrs: {
      allowed: ['wide'],
      summary: 'Wide, 3 or more in a row',
      clause: 'wide complexes of one shape follow in a run',
    },
  },
  decidingFindings: ['rate', 'qrs'],
  ruleOutOrder: ['qrs', 'rate'],
  explain: ({ rateBpm, qrsMs }) =>
    `Complexes of one shape, each ${qrsMs} ms wide, follow one another regularly at ${rateBpm} bpm. No P wave leads them.`,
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
  ],
  mistakes: [
    'Explaining it away as SVT with aberrant conduction. Read a fast, wide, regular rhythm as VT until it is shown not to be.',
    'Judging the pulse from the strip. The same trace can belong to a patient who is talking or to one in cardiac arrest.',
  ],
  caveats: [
    'These strips show monomorphic VT. In polymorphic VT, which includes torsades de pointes, the shape changes from beat to beat.',
    'VT is called sustained once it lasts 30 seconds, or sooner if the circulation fails.',
  ],
  significance:
    'It is life-threatening. Output can fall sharply, and it can degenerate into VF. Without a pulse it is a cardiac arrest, and one of the two shockable rhythms.',
  causes: [
    'Scar from an old myocardial infarction',
    'Acute ischaemia',
    'Cardiomyopathy and myocarditis',
    'Abnormal potassium or magnesium, and drug toxicity',
  ],
  source: {
    title: 'AccessMedicine: Sustained monomorphic ventricular tachycardia',
    url: 'https://accessmedicine.mhmedical.com/content.aspx?bookid=3095&sectionid=265451396',
  },
};
