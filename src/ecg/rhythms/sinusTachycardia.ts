import { getTypicalPrMs } from '@/ecg/findings/measurements';
import { formatInterval } from '@/ecg/formatInterval';
import type { RhythmDef } from '@/ecg/rhythmDef';

import { OVERLAPPING_RATES_CAVEAT } from './shared/caveats';
import { FAST_RATE, SINUS_CRITERIA, SINUS_P_WAVES } from './shared/criteria';

export const sinusTachycardia: RhythmDef = {
  id: 'sinusTachycardia',
  name: 'Sinus tachycardia',
  nameInSentence: 'sinus tachycardia',
  fullName: 'Sinus tachycardia',
  otherNames: ['sinus tachy', 'sinus tach', 'ST'],
  group: 'sinus',
  isLethal: false,
  hallmark: 'Normal beats, over 100 a minute',
  mechanism:
    'The sinus node fires faster because the body is asking for more. The beats are normal but crowded, so each P wave sits close to the T wave before it.',
  criteria: {
    ...SINUS_CRITERIA,
    rate: { ...FAST_RATE, summary: 'Over 100 bpm, can pass 150' },
    pWaves: { ...SINUS_P_WAVES, summary: 'Upright, may merge with the T' },
  },
  decidingFindings: ['rate', 'pWaves'],
  ruleOutOrder: ['regularity', 'rate', 'pWaves'],
  explain: (strip, unit) =>
    `The rate is ${strip.rateBpm} bpm, over 100, yet an upright P wave still leads every QRS, with a normal PR of ${formatInterval(getTypicalPrMs(strip), unit)}.`,
  lookAlikes: [
    {
      rhythmId: 'svt',
      decidingFeature:
        'Look at the end of each T wave. Sinus tachycardia has an upright P wave there; SVT has none.',
    },
    {
      rhythmId: 'atrialFlutter',
      decidingFeature:
        'Sinus tachycardia has one upright P wave for each QRS. Flutter has a sawtooth, with two or more waves for each.',
    },
    {
      rhythmId: 'junctionalTachycardia',
      decidingFeature:
        'A sinus P wave is upright, with a normal PR. A junctional one is inverted and close to the QRS.',
    },
  ],
  mistakes: [
    'Deciding by rate alone. A young or very ill patient can be in sinus rhythm at well over 150.',
    'Missing the P wave beside the T. Look for a second, smaller hump on the way to the next QRS.',
  ],
  caveats: [
    OVERLAPPING_RATES_CAVEAT,
    'On a monitor it speeds up and slows down gradually, whereas SVT starts and stops within a beat.',
  ],
  significance:
    'It is nearly always a response to something else. At rest it can be the first sign that a patient is getting worse, so the question is why.',
  causes: [
    'Exercise, pain and anxiety',
    'Fever and sepsis',
    'Dehydration, bleeding and anaemia',
    'Hypoxia, pulmonary embolism and heart failure',
    'Hyperthyroidism, caffeine and other stimulants',
  ],
  source: {
    title: 'Life in the Fast Lane: Sinus tachycardia',
    url: 'https://lifeinthefastlane.com/ecg-library/sinus-tachycardia/',
  },
};
