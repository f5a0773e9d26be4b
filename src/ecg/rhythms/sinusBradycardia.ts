import type { RhythmDef } from '@/ecg/rhythmDef';
import { NARROW_QRS, NORMAL_PR, REGULAR_RHYTHM, SINUS_P_WAVES } from '@/ecg/sharedCriteria';

export const sinusBradycardia: RhythmDef = {
  id: 'sinusBradycardia',
  name: 'Sinus bradycardia',
  nameInSentence: 'sinus bradycardia',
  fullName: 'Sinus bradycardia',
  otherNames: ['sinus brady', 'SB'],
  group: 'sinus',
  isLethal: false,
  hallmark: 'Normal beats, under 60 a minute',
  mechanism:
    'The sinus node is still in charge, but fires slowly. Each impulse conducts normally, so only the gap between beats changes.',
  criteria: {
    rate: { allowed: ['slow'], summary: 'Under 60 bpm', clause: 'the rate is under 60' },
    regularity: REGULAR_RHYTHM,
    pWaves: SINUS_P_WAVES,
    pr: NORMAL_PR,
    qrs: NARROW_QRS,
  },
  decidingFindings: ['rate', 'pWaves'],
  ruleOutOrder: ['regularity', 'rate', 'pWaves'],
  explain: ({ rateBpm, prMs }) =>
    `Each QRS has its own upright P wave and a normal PR of ${prMs} ms. Only the rate is unusual: ${rateBpm} bpm, under 60.`,
  lookAlikes: [
    {
      rhythmId: 'junctional',
      decidingFeature:
        'Both are slow, regular and narrow. Only sinus bradycardia has an upright P wave before each QRS.',
    },
    {
      rhythmId: 'completeHeartBlock',
      decidingFeature:
        'Count the P waves. Sinus bradycardia has exactly one for each QRS, always at the same PR.',
    },
  ],
  mistakes: [
    'Calling it a block because it is slow. A block needs a long PR or a P wave with no QRS.',
    'Trusting the six-second count near 60. It moves in steps of ten, so a true 55 can count as 60. Use the large boxes.',
  ],
  caveats: [],
  significance:
    'It is often normal. It matters when the rate is too low for the patient, who may then be dizzy, faint, breathless or hypotensive.',
  causes: [
    'Sleep, athletic training and other states of high vagal tone',
    'Beta blockers, rate-slowing calcium channel blockers and digoxin',
    'Inferior myocardial infarction',
    'Sinus node disease',
    'Hypothyroidism, hypothermia and raised intracranial pressure',
  ],
  source: {
    title: 'MedSchool: Sinus bradycardia',
    url: 'https://medschool.co/diseases/arrhythmias/sinus-bradycardia',
  },
};
