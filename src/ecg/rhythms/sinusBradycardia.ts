import { getTypicalPrMs } from '@/ecg/findings/measurements';
import { formatInterval } from '@/ecg/formatInterval';
import { MIN_NORMAL_BPM } from '@/ecg/normalLimits';
import type { RhythmDef } from '@/ecg/rhythmDef';

import { SINUS_CRITERIA } from './shared/criteria';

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
    'The sinus node is still in charge, but fires slowly. Each impulse conducts normally, so only the time between beats changes.',
  criteria: {
    ...SINUS_CRITERIA,
    rate: {
      minBpm: 1,
      maxBpm: MIN_NORMAL_BPM - 1,
      summary: 'Under 60 bpm',
      clause: 'the rate is under 60',
    },
  },
  decidingFindings: ['rate', 'pWaves'],
  ruleOutOrder: ['regularity', 'rate', 'pWaves'],
  explain: (strip, unit) =>
    `Each QRS has its own upright P wave and a normal PR of ${formatInterval(getTypicalPrMs(strip), unit)}. Only the rate is unusual: ${strip.rateBpm} bpm, under 60.`,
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
    {
      rhythmId: 'twoToOneBlock',
      decidingFeature:
        'Look halfway between the P waves. In 2:1 block there is another one, with no QRS.',
    },
  ],
  mistakes: [
    'Calling it a heart block because it is slow. AV block needs a long PR, or an on-time P wave with no QRS.',
    'Trusting the six-second count near 60. It moves in steps of ten, so a true 55 can count as 60. Use the large boxes.',
  ],
  caveats: [
    'Exams draw the line at 60, but it seldom causes symptoms until the rate is under 50, which is the figure that ACLS uses.',
  ],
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
    title: 'Healio, Learn the Heart: Sinus bradycardia',
    url: 'https://www.healio.com/cardiology/learn-the-heart/cardiology-review/topic-reviews/sinus-bradycardia',
  },
};
