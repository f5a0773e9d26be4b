import { getPrematureBeats } from '@/ecg/findings/earlyBeats';
import { getEarlyPrMs, getEarlyShapeName } from '@/ecg/findings/readPWaves';
import { formatInterval, type IntervalUnit } from '@/ecg/formatInterval';
import type { RhythmDef } from '@/ecg/rhythmDef';
import { capitalize, joinSentences, spellCount } from '@/ecg/sentences';
import type { Strip } from '@/ecg/strip';

import {
  EARLY_BEATS,
  NARROW_EARLY_QRS,
  NORMAL_PR,
  SINUS_CRITERIA,
  UNDERLYING_RATE,
} from './shared/criteria';
import { describeEarlyBeatPattern } from './shared/explanations';
import { ATRIAL_ECTOPY_SOURCE } from './shared/sources';

function explainPac(strip: Strip, unit: IntervalUnit): string {
  const count = getPrematureBeats(strip).length;
  const opening =
    count === 1
      ? 'One narrow beat comes early. It has'
      : `${capitalize(spellCount(count))} narrow beats come early. Each has`;
  return joinSentences(
    `${opening} its own P wave, with a normal PR of ${formatInterval(getEarlyPrMs(strip), unit)}. That P wave is ${getEarlyShapeName(strip)}, unlike the sinus ones, so it began elsewhere in the atria.`,
    describeEarlyBeatPattern(strip, 'atrial'),
  );
}

export const pac: RhythmDef = {
  id: 'pac',
  name: 'PAC',
  nameInSentence: 'sinus rhythm with PACs',
  fullName: 'Premature atrial complexes',
  otherNames: [
    'premature atrial complex or contraction',
    'atrial ectopic',
    'atrial premature beat',
    'APB',
    'APC',
  ],
  searchTerms: [
    'premature atrial contraction',
    'non-conducted PAC',
    'blocked PAC',
    'aberrant conduction',
    'atrial bigeminy',
    'SVE',
  ],
  group: 'atrial',
  isLethal: false,
  hallmark: 'An early, narrow beat with an odd P',
  mechanism:
    'A spot in an atrium, called an ectopic focus, fires before the sinus node is due. The atria depolarise from a new direction, so the P wave changes shape. Below the AV node the path is the usual one, so the QRS stays the same.',
  criteria: {
    ...SINUS_CRITERIA,
    rate: UNDERLYING_RATE,
    regularity: EARLY_BEATS,
    pWaves: {
      allowed: ['earlyEctopic'],
      summary: 'Early, of a different shape',
      clause: 'each early beat has its own P wave, with a PR of at least three small boxes',
    },
    pr: { ...NORMAL_PR, summary: 'Normal; the PAC’s may differ' },
    qrs: NARROW_EARLY_QRS,
  },
  decidingFindings: ['pr'],
  ruleOutOrder: ['regularity', 'qrs', 'pWaves'],
  explain: explainPac,
  lookAlikes: [
    {
      rhythmId: 'pjc',
      decidingFeature:
        'A PAC’s P wave leads by three small boxes or more. A PJC’s is inverted and closer than that, or hidden, or after the QRS.',
    },
    {
      rhythmId: 'pvc',
      decidingFeature:
        'A PAC is usually narrow and has a P wave in front. A PVC is wide and has none.',
    },
    {
      rhythmId: 'sinusArrhythmia',
      decidingFeature:
        'A PAC arrives suddenly, with a different P wave. Sinus arrhythmia changes pace gradually.',
    },
  ],
  mistakes: [
    'Missing a P wave that lies on the T wave before it. Compare that T wave with the others.',
    'Expecting a full compensatory pause. A PAC usually resets the sinus node, so the beats on either side are less than two cycles apart.',
  ],
  caveats: [
    'A very early PAC can find the AV node still refractory and get no QRS. This non-conducted PAC is a common cause of a pause. Its P wave is early and odd, whereas the blocked P wave of Mobitz II is on time and normal.',
    'An early PAC can also conduct aberrantly, with a wide QRS. An early P wave in front tells it from a PVC. Any P wave before a PVC is on time.',
  ],
  significance:
    'Nearly everyone has some, and a few are harmless. Frequent PACs can come before atrial fibrillation, and one can set off SVT.',
  causes: [
    'Often none is found',
    'Caffeine, alcohol, nicotine and decongestants',
    'Stress and fatigue',
    'Lung disease and heart failure',
    'Low potassium or magnesium',
  ],
  source: ATRIAL_ECTOPY_SOURCE,
};
