import type { RhythmDef } from '@/ecg/rhythmDef';
import { joinSentences } from '@/ecg/sentences';
import type { Strip } from '@/ecg/strip';

import { NO_PACING, NO_PR, NO_QRS, NO_RATE } from './shared/criteria';

const SIZE_SENTENCES: Readonly<Record<NonNullable<Strip['fibrillation']>, string>> = {
  fine: 'None is over 3 mm, so this is fine VF.',
  borderline:
    'They are small, near the 3 mm that divides fine VF from coarse. It is VF at any size.',
  coarse: 'The largest are well over 3 mm, so this is coarse VF.',
};

export const ventricularFibrillation: RhythmDef = {
  id: 'ventricularFibrillation',
  name: 'Ventricular fibrillation',
  nameInSentence: 'ventricular fibrillation',
  fullName: 'Ventricular fibrillation',
  otherNames: ['VF', 'V-fib', 'VFib'],
  searchTerms: ['coarse VF', 'fine VF', 'cardiac arrest', 'shockable'],
  group: 'ventricular',
  isLethal: true,
  hallmark: 'Chaotic waves, no complexes',
  mechanism:
    'Wavefronts break up and scatter through the ventricles. The muscle quivers without ever contracting as one, so there is no QRS and no pulse.',
  criteria: {
    rate: { ...NO_RATE, summary: 'Not measurable' },
    regularity: {
      allowed: ['chaotic'],
      summary: 'Chaotic',
      clause: 'the trace swings chaotically, without a break',
    },
    pWaves: { allowed: ['absent'], summary: 'None', clause: 'there are no P waves' },
    pr: NO_PR,
    qrs: NO_QRS,
    pacing: NO_PACING,
  },
  decidingFindings: ['regularity'],
  ruleOutOrder: ['qrs', 'regularity'],
  explain: ({ fibrillation }) =>
    joinSentences(
      'The waves keep changing in height, width and shape, with no QRS among them.',
      fibrillation !== null && SIZE_SENTENCES[fibrillation],
    ),
  lookAlikes: [
    {
      rhythmId: 'ventricularTachycardia',
      appliesTo: ({ fibrillation }) => fibrillation === 'coarse',
      decidingFeature:
        'Coarse VF can be as tall as VT, but no two waves match. VT repeats one shape at one spacing.',
    },
    {
      rhythmId: 'asystole',
      decidingFeature:
        'Fine VF is small, but has distinct waves, several a second. Asystole has only drift, and at most a fuzz of noise.',
    },
    {
      rhythmId: 'torsades',
      decidingFeature:
        'Torsades swells and shrinks in orderly spindles, and follows beats with a long QT. VF has no order.',
    },
    {
      rhythmId: 'sinusArtefact',
      decidingFeature: 'Look for sharp peaks that keep time through the chaos. True VF has none.',
    },
  ],
  mistakes: [
    'Calling fine VF a flat line. Look closely for quick, continuous ripples.',
    'Counting the waves as beats. None of them is a QRS, so there is no heart rate.',
  ],
  caveats: [
    'VF tends to fade from coarse to fine as the minutes pass. Authors put the boundary at 2 or 3 mm.',
    'Movement or a loose lead can imitate it. A patient who stays awake and talking is not in VF, unless a pump such as a ventricular assist device keeps the blood moving.',
  ],
  significance:
    'It is a cardiac arrest: no blood is pumped, and it is fatal within minutes unless it is stopped. It is a shockable rhythm, as is pulseless VT.',
  causes: [
    'Myocardial infarction and ischaemia',
    'VT that has degenerated',
    'Scar and cardiomyopathy',
    'Hypoxia, abnormal potassium and hypothermia',
    'Electric shock',
  ],
  source: {
    title: 'Merck Manual: Ventricular fibrillation',
    url: 'https://www.merckmanuals.com/en-ca/professional/cardiovascular-disorders/arrhythmias-and-conduction-disorders/ventricular-fibrillation-vf',
  },
};
