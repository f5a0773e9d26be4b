import { hasVisiblePWaves } from '@/ecg/findings/atrialActivity';
import { formatInterval } from '@/ecg/formatInterval';
import type { RhythmDef } from '@/ecg/rhythmDef';
import { joinSentences } from '@/ecg/sentences';
import type { Strip } from '@/ecg/strip';

import { OVERLAPPING_RATES_CAVEAT } from './shared/caveats';
import { NO_PACING, REGULAR_RHYTHM } from './shared/criteria';

function describePWaves(strip: Strip): string {
  if (hasVisiblePWaves(strip)) return 'An inverted P wave follows each QRS, and none leads it.';
  return joinSentences(
    'There is no upright P wave and no sawtooth.',
    strip.pWaves.length > 0 &&
      'The dip that ends each QRS may be a buried P wave, called a pseudo-S.',
  );
}

export const svt: RhythmDef = {
  id: 'svt',
  name: 'SVT',
  nameInSentence: 'SVT',
  fullName: 'Supraventricular tachycardia',
  otherNames: ['supraventricular tachycardia', 'paroxysmal SVT', 'PSVT'],
  searchTerms: ['AVNRT', 'AVRT', 'atrial tachycardia', 'PAT', 'narrow-complex tachycardia'],
  group: 'atrial',
  isLethal: false,
  hallmark: 'Very fast and narrow, no upright P',
  mechanism:
    'Usually an impulse is caught in a loop through the AV node, which is called re-entry. If the loop stays at the node (AVNRT), the atria and ventricles depolarise almost together, so the P wave is lost in the QRS or makes a dip at its end (a pseudo-S wave). If it returns by an accessory pathway (AVRT), an inverted P wave follows the QRS.',
  criteria: {
    rate: {
      minBpm: 150,
      maxBpm: 250,
      summary: 'Usually 150–250 bpm',
      clause: 'the rate is usually 150 to 250',
    },
    regularity: { ...REGULAR_RHYTHM, summary: 'Very regular' },
    pWaves: {
      allowed: ['absent', 'inverted'],
      summary: 'Hidden, or just after the QRS',
      clause: 'the P waves are usually hidden or inverted, and there is no sawtooth',
    },
    pr: {
      allowed: ['none', 'short'],
      summary: 'Usually none to measure',
      clause: 'there is usually no PR to measure',
    },
    qrs: {
      allowed: ['narrow'],
      summary: 'Usually narrow',
      clause: 'the QRS is usually narrow',
    },
    pacing: NO_PACING,
  },
  decidingFindings: ['rate', 'qrs'],
  ruleOutOrder: ['regularity', 'qrs', 'pWaves', 'rate'],
  explain: (strip, unit) =>
    `It is very fast and very regular at ${strip.rateBpm} bpm, with a narrow QRS of ${formatInterval(strip.qrsMs, unit)}. ${describePWaves(strip)}`,
  lookAlikes: [
    {
      rhythmId: 'sinusTachycardia',
      decidingFeature:
        'SVT has one hump between complexes, the T wave. Sinus tachycardia has an upright P wave as well.',
    },
    {
      rhythmId: 'atrialFlutter',
      decidingFeature:
        'Near 150, look for two evenly spaced flutter waves for each QRS, one of them partly hidden by it. SVT has no sawtooth.',
    },
    {
      rhythmId: 'ventricularTachycardia',
      decidingFeature: 'Measure the QRS. In SVT it is usually under three small boxes.',
    },
    {
      rhythmId: 'junctionalTachycardia',
      decidingFeature:
        'A rate under 150, with an inverted P wave just before each QRS, points to junctional tachycardia.',
    },
  ],
  mistakes: [
    'Reading the T wave as a P wave. Every QRS has a T, so a lone hump between two complexes is the T.',
    'Calling it VT because it is so fast. Their rates overlap, so go by the QRS: a narrow one points to SVT.',
  ],
  caveats: [
    OVERLAPPING_RATES_CAVEAT,
    'A bundle branch block can widen the QRS, which is called aberrant conduction. It then looks like VT, and is read as VT until shown not to be.',
    'Strictly, SVT covers every tachycardia that starts above the ventricles. On a rhythm exam it means a fast, regular, narrow rhythm with no clear P wave in front, which is most often AVNRT or AVRT.',
    'In atrial tachycardia, one ectopic focus in an atrium fires at about 150 to 250 a minute, and a P wave of one odd shape leads each QRS. When those P waves hide in the T waves, call it SVT.',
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
