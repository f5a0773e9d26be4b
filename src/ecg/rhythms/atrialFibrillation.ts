import { getRrRangeMs } from '@/ecg/findings/measurements';
import type { RhythmDef } from '@/ecg/rhythmDef';
import { NO_PR, UNDERLYING_RATE, USUALLY_NARROW_QRS } from '@/ecg/sharedCriteria';

export const atrialFibrillation: RhythmDef = {
  id: 'atrialFibrillation',
  name: 'Atrial fibrillation',
  nameInSentence: 'atrial fibrillation',
  fullName: 'Atrial fibrillation',
  otherNames: ['AF', 'A-fib'],
  group: 'atrial',
  isLethal: false,
  hallmark: 'Irregularly irregular, no P waves',
  mechanism:
    'Many small wavefronts wander through the atria, which quiver instead of contracting. The AV node lets impulses through at random.',
  criteria: {
    rate: { ...UNDERLYING_RATE, summary: 'Any, often fast' },
    regularity: {
      // Early beats and pauses occur in AF too, so there it takes P waves to rule it out.
      allowed: ['irregular', 'earlyBeats', 'pauses'],
      summary: 'Irregularly irregular',
      clause: 'the beats are irregular, with no pattern',
    },
    pWaves: {
      // Fine fibrillatory waves can be invisible, so a quiet baseline does not rule AF out.
      allowed: ['fibrillatory', 'absent'],
      summary: 'None; the baseline quivers',
      clause: 'there are no P waves, only a quivering baseline',
    },
    pr: NO_PR,
    qrs: USUALLY_NARROW_QRS,
  },
  decidingFindings: ['pWaves', 'regularity'],
  ruleOutOrder: ['regularity', 'pWaves'],
  explain: (strip) => {
    const { shortestMs, longestMs } = getRrRangeMs(strip);
    return `The R-R jumps between ${shortestMs} and ${longestMs} ms with no pattern, and a quivering baseline has replaced the P waves.`;
  },
  lookAlikes: [
    {
      rhythmId: 'atrialFlutter',
      decidingFeature:
        'Fibrillatory waves keep changing in size and spacing. Flutter waves are identical and march out.',
    },
    {
      rhythmId: 'mobitzI',
      decidingFeature:
        'Both are irregular, but Mobitz I has clear P waves and its groups of beats repeat.',
    },
  ],
  mistakes: [
    'Reading coarse fibrillatory waves as P waves. True P waves share one shape and keep time.',
    'Taking the rate from one R-R interval. They all differ, so count the complexes in six seconds.',
  ],
  caveats: [
    'Over 100 bpm it is called AF with a rapid ventricular response. The faster it runs, the more regular it looks, so use calipers.',
  ],
  significance:
    'It is the most common sustained arrhythmia. Blood pools in the quivering atria and can clot, which raises the risk of stroke about fivefold. A rate that stays fast can lead to heart failure.',
  causes: [
    'Older age and hypertension',
    'Valve disease, coronary disease and heart failure',
    'Hyperthyroidism',
    'Alcohol',
    'Sleep apnoea and lung disease',
  ],
  source: {
    title: 'Piedmont Healthcare: Atrial fibrillation',
    url: 'https://piedmont.org/marcus-heart-valve-center/conditions-diseases/atrial-fibrillation',
  },
};
