import { classifyQrs } from '@/ecg/findings/readQrs';
import { formatRrRange } from '@/ecg/findings/readRegularity';
import type { IntervalUnit } from '@/ecg/formatInterval';
import { MAX_NORMAL_BPM, MIN_NORMAL_BPM } from '@/ecg/normalLimits';
import type { RhythmDef } from '@/ecg/rhythmDef';
import { joinSentences } from '@/ecg/sentences';
import type { Strip } from '@/ecg/strip';

import { NO_PACING, NO_PR, UNDERLYING_RATE, USUALLY_NARROW_QRS } from './shared/criteria';

function describeResponse(rateBpm: number): string {
  if (rateBpm > MAX_NORMAL_BPM) return 'a rapid ventricular response (RVR)';
  return rateBpm < MIN_NORMAL_BPM
    ? 'a slow ventricular response'
    : 'a controlled ventricular response';
}

function explainAtrialFibrillation(strip: Strip, unit: IntervalUnit): string {
  return joinSentences(
    `The R-R varies from ${formatRrRange(strip, unit)} with no pattern, and a quivering baseline has replaced the P waves.`,
    `At ${strip.rateBpm} bpm, it has ${describeResponse(strip.rateBpm)}.`,
    classifyQrs(strip) === 'wide' && 'The wide QRS suggests a bundle branch block as well.',
  );
}

export const atrialFibrillation: RhythmDef = {
  id: 'atrialFibrillation',
  name: 'Atrial fibrillation',
  nameInSentence: 'atrial fibrillation',
  fullName: 'Atrial fibrillation',
  otherNames: ['AF', 'A-fib', 'AFib'],
  searchTerms: ['rapid ventricular response', 'RVR', 'irregularly irregular', 'atrial kick'],
  group: 'atrial',
  isLethal: false,
  hallmark: 'Irregularly irregular, no P waves',
  mechanism:
    'Many small wavefronts wander through the atria, which quiver instead of contracting. The AV node lets impulses through at random.',
  criteria: {
    rate: { ...UNDERLYING_RATE, summary: 'Any, often fast' },
    regularity: {
      // A few seconds of AF can mimic any uneven rhythm, so there it takes P waves to rule it out.
      allowed: [
        'irregular',
        'slightlyIrregular',
        'cyclic',
        'stepped',
        'earlyBeats',
        'run',
        'pauses',
      ],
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
    pacing: NO_PACING,
  },
  decidingFindings: ['pWaves', 'regularity'],
  ruleOutOrder: ['regularity', 'pWaves'],
  explain: explainAtrialFibrillation,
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
    {
      rhythmId: 'multifocalAtrialTachycardia',
      decidingFeature:
        'Both are irregularly irregular. MAT has a distinct P wave before each QRS, in three or more shapes.',
    },
  ],
  mistakes: [
    'Reading coarse fibrillatory waves as P waves. True P waves share one shape and keep time.',
    'Taking the rate from one R-R interval. They all differ, so count the complexes in six seconds.',
  ],
  caveats: [
    'Over 100 bpm it is called AF with a rapid ventricular response. The faster it runs, the more regular it looks, so use calipers.',
    'Fibrillatory waves are called fine or coarse, with the boundary at 0.5 or 1 mm. They can be too fine to see.',
    'Tremor can make the baseline quiver in sinus rhythm too. The R-R then stays regular.',
    'In AF, a slow and perfectly regular QRS with no pacing spikes means complete heart block with an escape rhythm, classically from digoxin toxicity.',
  ],
  significance:
    'It is the most common sustained arrhythmia. Blood pools in the quivering atria and can clot, which raises the risk of stroke about fivefold. The atrial kick is lost, which lowers cardiac output, and a rate that stays fast can lead to heart failure.',
  causes: [
    'Older age and hypertension',
    'Valve disease, coronary disease and heart failure',
    'Sepsis and heart surgery',
    'Hyperthyroidism and alcohol',
    'Sleep apnoea and lung disease',
  ],
  source: {
    title: 'Life in the Fast Lane: Atrial fibrillation',
    url: 'https://litfl.com/atrial-fibrillation-ecg-library/',
  },
};
