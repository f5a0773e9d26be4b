import type { RhythmDef } from '@/ecg/rhythmDef';
import { OVERLAPPING_RATES_CAVEAT } from '@/ecg/sharedCaveats';
import { NARROW_QRS, NORMAL_PR, REGULAR_RHYTHM, SINUS_P_WAVES } from '@/ecg/sharedCriteria';

export const sinusTachycardia: RhythmDef = {
  id: 'sinusTachycardia',
  name: 'Sinus tachycardia',
  nameInSentence: 'sinus tachycardia',
  fullName: 'Sinus tachycardia',
  otherNames: ['sinus tachy', 'sinus tach'],
  group: 'sinus',
  isLethal: false,
  hallmark: 'Normal beats, over 100 a minute',
  mechanism:
    'The sinus node fires faster because the body is asking for more. The beats are normal but crowded, so each P wave sits close to the T wave before it.',
  criteria: {
    rate: {
      allowed: ['fast'],
      summary: 'Over 100 bpm, can pass 150',
      clause: 'the rate is over 100',
    },
    regularity: REGULAR_RHYTHM,
    pWaves: { ...SINUS_P_WAVES, summary: 'Upright, may merge with the T' },
    pr: NORMAL_PR,
    qrs: NARROW_QRS,
  },
  decidingFindings: ['rate', 'pWaves'],
  ruleOutOrder: ['regularity', 'rate', 'qrs', 'pWaves'],
  explain: ({ rateBpm, prMs }) =>
    `The rate is ${rateBpm} bpm, over 100, yet an upright P wave still leads every narrow QRS, with a normal PR of ${prMs} ms.`,
  lookAlikes: [
    {
      rhythmId: 'svt',
      decidingFeature:
        'Look just after each T wave. Sinus tachycardia has an upright P wave there; SVT has none.',
    },
    {
      rhythmId: 'atrialFlutter',
      decidingFeature:
        'Sinus tachycardia has one upright P wave for each QRS. Flutter has two or more downward teeth.',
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
    title: 'RnCeus: Sinus tachycardia',
    url: 'http://www.rnceus.com/ekg/sinus_tach2024.html',
  },
};
