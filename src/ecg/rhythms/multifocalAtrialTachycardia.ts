import { formatPWaveShapes } from '@/ecg/findings/readPWaves';
import type { RhythmDef } from '@/ecg/rhythmDef';

import { FAST_RATE, MULTIFOCAL_CRITERIA } from './shared/criteria';

export const multifocalAtrialTachycardia: RhythmDef = {
  id: 'multifocalAtrialTachycardia',
  name: 'MAT',
  nameInSentence: 'multifocal atrial tachycardia',
  fullName: 'Multifocal atrial tachycardia',
  otherNames: ['multifocal atrial tachycardia', 'chaotic atrial tachycardia'],
  group: 'atrial',
  isLethal: false,
  hallmark: 'Three or more P shapes, over 100',
  mechanism:
    'Several ectopic foci in the atria fire quickly, in no set order. Each draws its own P wave, and the baseline rests between them.',
  criteria: {
    ...MULTIFOCAL_CRITERIA,
    rate: { ...FAST_RATE, summary: 'Over 100 bpm, usually under 150' },
  },
  decidingFindings: ['pWaves'],
  ruleOutOrder: ['pWaves', 'rate'],
  explain: (strip) =>
    `It is irregularly irregular at ${strip.rateBpm} bpm, over 100. Unlike in atrial fibrillation, a distinct P wave leads every QRS, in ${formatPWaveShapes(strip)}.`,
  broaderAnswers: {
    svt: 'It is a tachycardia from above the ventricles. But on an exam SVT means a regular rhythm, and this one is irregular, with P waves of three or more shapes.',
  },
  lookAlikes: [
    {
      rhythmId: 'atrialFibrillation',
      decidingFeature:
        'Both are irregularly irregular. MAT has a distinct P wave before each QRS, and a flat baseline between.',
    },
    {
      rhythmId: 'wanderingPacemaker',
      decidingFeature:
        'Only the rate differs. At 100 or less, the same picture is a wandering atrial pacemaker.',
    },
    {
      rhythmId: 'sinusTachycardia',
      decidingFeature: 'Sinus tachycardia is regular, and its P waves all match.',
    },
  ],
  mistakes: [
    'Calling it atrial fibrillation because it is fast and irregular. Look before the QRS that ends each long R-R, where a P wave is easiest to see.',
    'Taking the rate from one R-R interval. Count the complexes in six seconds.',
  ],
  caveats: [
    'Some P waves come too early to conduct, and others hide in a T wave. The rhythm can also pass into atrial fibrillation.',
  ],
  significance:
    'It is typically seen in an older patient who is acutely ill with lung disease. The rhythm is seldom dangerous in itself, but it shows how ill the patient is.',
  causes: [
    'A COPD flare, and other causes of hypoxia',
    'Heart failure',
    'Low potassium or magnesium',
    'Theophylline and beta agonists',
  ],
  source: {
    title: 'Life in the Fast Lane: Multifocal atrial tachycardia',
    url: 'https://litfl.com/multifocal-atrial-tachycardia-mat-ecg-library/',
  },
};
