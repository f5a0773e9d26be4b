import { listFlutterRatios } from '@/ecg/findings/atrialActivity';
import type { RhythmDef } from '@/ecg/rhythmDef';
import { joinSentences, spellCount } from '@/ecg/sentences';
import type { Strip } from '@/ecg/strip';

import { OVERLAPPING_RATES_CAVEAT } from './shared/caveats';
import { NO_PACING, NO_PR, UNDERLYING_RATE, USUALLY_NARROW_QRS } from './shared/criteria';

function isTwoToOne(strip: Strip): boolean {
  return listFlutterRatios(strip).every((ratio) => ratio === 2);
}

function explainAtrialFlutter(strip: Strip): string {
  const ratios = listFlutterRatios(strip);
  const notation = ratios.map((ratio) => `${ratio}:1`).join(', ');
  return joinSentences(
    `Identical flutter (F) waves make an unbroken sawtooth at ${strip.atrialRateBpm} a minute.`,
    ratios.length === 1
      ? `There are ${ratios.map(spellCount).join()} for each QRS, which is ${notation} conduction and gives ${strip.rateBpm} bpm.`
      : `The number for each QRS keeps changing (${notation}). That is variable conduction, and it makes the beats irregular.`,
    isTwoToOne(strip) && 'The QRS hides part of every second wave, so march them out.',
  );
}

export const atrialFlutter: RhythmDef = {
  id: 'atrialFlutter',
  name: 'Atrial flutter',
  nameInSentence: 'atrial flutter',
  fullName: 'Atrial flutter',
  otherNames: ['A-flutter', 'AFL'],
  searchTerms: ['sawtooth', 'F waves', '2:1 conduction', 'variable block'],
  group: 'atrial',
  isLethal: false,
  hallmark: 'A sawtooth at about 300 a minute',
  mechanism:
    'In typical flutter, one impulse circles the right atrium about five times a second. Each lap draws a flutter (F) wave, and together they make a sawtooth. The AV node cannot keep up, and usually passes on every second, third or fourth lap: 2:1, 3:1 or 4:1 conduction.',
  criteria: {
    rate: { ...UNDERLYING_RATE, summary: 'Atrial 250–350 a minute' },
    regularity: {
      allowed: ['regular', 'stepped'],
      summary: 'Regular, unless the ratio varies',
      clause: 'the beats keep time with the flutter waves',
    },
    pWaves: {
      allowed: ['flutter'],
      summary: 'Sawtooth flutter waves',
      clause: 'an even sawtooth runs between the complexes',
    },
    pr: { ...NO_PR, summary: 'Not measured' },
    qrs: USUALLY_NARROW_QRS,
    pacing: NO_PACING,
  },
  decidingFindings: ['pWaves'],
  ruleOutOrder: ['pWaves'],
  explain: explainAtrialFlutter,
  lookAlikes: [
    {
      rhythmId: 'svt',
      appliesTo: isTwoToOne,
      decidingFeature:
        'Look between the complexes. Only flutter has a sawtooth, with about one wave to each large box.',
    },
    {
      rhythmId: 'atrialFibrillation',
      decidingFeature:
        'Flutter waves are identical and march out. Fibrillatory waves never repeat.',
    },
  ],
  mistakes: [
    'Missing 2:1 flutter. When a narrow, regular rhythm runs close to 150, hunt for the sawtooth before you name it.',
    'Overlooking the flutter wave buried in the QRS or T wave. March the waves out with calipers, and count the hidden one in the ratio.',
  ],
  caveats: [
    OVERLAPPING_RATES_CAVEAT,
    'The ratio can change from beat to beat, which is called variable conduction or variable block. The rhythm is then irregular, but the sawtooth stays even.',
  ],
  significance:
    'Like atrial fibrillation, it carries a risk of clots and stroke. The ventricular rate can jump when the ratio changes: from 75 at 4:1 to 150 at 2:1, or rarely to a life-threatening 300 at 1:1.',
  causes: [
    'Coronary disease, valve disease and heart failure',
    'Pulmonary embolism and chronic lung disease',
    'Scarring from heart surgery',
    'Hyperthyroidism and alcohol',
  ],
  source: {
    title: 'MedSchool: Atrial flutter',
    url: 'https://medschool.co/diseases/arrhythmias/atrial-flutter',
  },
};
