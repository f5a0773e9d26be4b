import type { RhythmDef } from '@/ecg/rhythmDef';
import { OVERLAPPING_RATES_CAVEAT } from '@/ecg/sharedCaveats';
import { NO_PR, REGULAR_RHYTHM } from '@/ecg/sharedCriteria';

export const svt: RhythmDef = {
  id: 'svt',
  name: 'SVT',
  nameInSentence: 'SVT',
  fullName: 'Supraventricular tachycardia',
  otherNames: ['supraventricular tachycardia', 'PSVT'],
  group: 'atrial',
  isLethal: false,
  hallmark: 'Very fast and narrow, no upright P',
  mechanism:
    'An impulse is caught in a loop that runs through the AV node. Each lap fires the atria and the ventricles almost together, so the P wave is lost in the QRS, or at most deepens the dip at its end (a pseudo-S wave).',
  criteria: {
    rate: { allowed: ['fast'], summary: '150–250 bpm', clause: 'the rate is 150 to 250' },
    regularity: { ...REGULAR_RHYTHM, summary: 'Very regular' },
    pWaves: {
      allowed: ['absent', 'inverted'],
      summary: 'Hidden, or just after the QRS',
      clause: 'no atrial waves are seen ahead of the QRS',
    },
    pr: NO_PR,
    qrs: { allowed: ['narrow'], summary: 'Usually narrow', clause: 'the QRS is usually narrow' },
  },
  decidingFindings: ['rate', 'qrs'],
  ruleOutOrder: ['rate', 'regularity', 'qrs', 'pWaves'],
  explain: ({ rateBpm, qrsMs }) =>
    `It is very fast and very regular at ${rateBpm} bpm. The QRS is narrow at ${qrsMs} ms, and there is no upright P wave or sawtooth.`,
  lookAlikes: [
    {
      rhythmId: 'sinusTachycardia',
      decidingFeature:
        'SVT has one hump between complexes, the T wave. Sinus tachycardia has an upright P wave as well.',
    },
    {
      rhythmId: 'atrialFlutter',
      decidingFeature: 'Near 150, look for two downward teeth for each QRS. SVT has no sawtooth.',
    },
    {
      rhythmId: 'ventricularTachycardia',
      decidingFeature: 'Measure the QRS. In SVT it is usually under three small boxes.',
    },
  ],
  mistakes: [
    'Reading the T wave as a P wave. Every QRS has a T, so a lone hump between two complexes is the T.',
    'Calling it VT because it is so fast. Their rates overlap, so go by the QRS: a narrow one points to SVT.',
  ],
  caveats: [
    OVERLAPPING_RATES_CAVEAT,
    'Strictly, SVT covers every tachycardia that starts above the ventricles. On a rhythm exam it means the regular re-entrant kinds, AVNRT and AVRT.',
  ],
  significance:
    'It is paroxysmal, starting and stopping abruptly, often in a healthy heart. The ventricles have little time to fill, so it can cause palpitations, dizziness, chest pain or hypotension.',
  causes: [
    'Two pathways within the AV node (AVNRT)',
    'An accessory pathway, as in Wolff-Parkinson-White syndrome (AVRT)',
    'Triggers such as exertion, caffeine, alcohol and stimulants',
  ],
  source: {
    title: 'Life in the Fast Lane: Supraventricular tachycardia',
    url: 'https://litfl.com/supraventricular-tachycardia-svt-ecg-library/',
  },
};
