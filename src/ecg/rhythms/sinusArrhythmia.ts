import { formatRrRange } from '@/ecg/findings/readRegularity';
import type { RhythmDef } from '@/ecg/rhythmDef';

import { SINUS_CRITERIA, UNDERLYING_RATE } from './shared/criteria';

export const sinusArrhythmia: RhythmDef = {
  id: 'sinusArrhythmia',
  name: 'Sinus arrhythmia',
  nameInSentence: 'sinus arrhythmia',
  fullName: 'Sinus arrhythmia',
  otherNames: ['sinus dysrhythmia', 'respiratory sinus arrhythmia', 'RSA'],
  group: 'sinus',
  isLethal: false,
  hallmark: 'Normal beats that quicken and slow',
  mechanism:
    'Vagal tone rises and falls with each breath. The sinus node speeds up on breathing in and slows on breathing out, and every impulse conducts normally.',
  criteria: {
    ...SINUS_CRITERIA,
    rate: { ...UNDERLYING_RATE, summary: 'Usually 60–100 bpm' },
    regularity: {
      allowed: ['cyclic'],
      summary: 'Varies with breathing',
      clause: 'the R-R lengthens and shortens smoothly, by more than three small boxes',
    },
  },
  decidingFindings: ['regularity', 'pWaves'],
  ruleOutOrder: ['pWaves', 'regularity'],
  explain: (strip, unit) =>
    `The R-R stretches and shrinks smoothly, from ${formatRrRange(strip, unit)}. Every beat has the same upright P wave and the same PR, so all come from the sinus node.`,
  broaderAnswers: {
    normalSinus:
      'Every beat is a normal sinus beat. Once the R-R varies by more than three small boxes, though, the name is sinus arrhythmia.',
  },
  lookAlikes: [
    {
      rhythmId: 'pac',
      decidingFeature:
        'Sinus arrhythmia changes pace gradually and keeps one P wave shape. A PAC comes suddenly, with a different P wave.',
    },
    {
      rhythmId: 'atrialFibrillation',
      decidingFeature:
        'Both are irregular. Only sinus arrhythmia has an upright P wave before every QRS.',
    },
    {
      rhythmId: 'wanderingPacemaker',
      decidingFeature:
        'Compare the P waves. They match in sinus arrhythmia, and take three or more shapes with a wandering pacemaker.',
    },
  ],
  mistakes: [
    'Calling every irregular rhythm atrial fibrillation. Look for P waves before you name it.',
    'Comparing only neighbouring beats. Set the calipers on the shortest R-R, then carry them to the longest.',
  ],
  caveats: [
    'Books differ on how much variation it takes: three small boxes, four, or a tenth of the R-R.',
    'In older people it may not follow the breathing. It can then be a sign of sinus node disease.',
  ],
  significance:
    'When it follows the breathing it is normal, and it is most marked in the young and the fit. What matters is not to mistake it for something else.',
  causes: [
    'Normal breathing, above all in children and young adults',
    'Sleep and athletic training',
    'When unrelated to breathing, sinus node disease or digoxin',
  ],
  source: {
    title: 'Healio, Learn the Heart: Sinus arrhythmia',
    url: 'https://www.healio.com/cardiology/learn-the-heart/ecg-review/ecg-topic-reviews-and-criteria/sinus-arrhythmia-review',
  },
};
