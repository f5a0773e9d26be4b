import { getTypicalPrMs } from '@/ecg/findings/measurements';
import { formatInterval } from '@/ecg/formatInterval';
import { citeMinPr } from '@/ecg/limitText';
import type { RhythmDef } from '@/ecg/rhythmDef';

import { SINUS_CRITERIA, UNDERLYING_RATE } from './shared/criteria';

export const preExcitation: RhythmDef = {
  id: 'preExcitation',
  name: 'WPW pattern',
  nameInSentence: 'the WPW pattern',
  fullName: 'Pre-excitation (WPW pattern)',
  otherNames: ['Wolff-Parkinson-White pattern', 'ventricular pre-excitation'],
  searchTerms: ['preexcitation', 'delta wave', 'accessory pathway', 'short PR'],
  group: 'blocks',
  isLethal: false,
  hallmark: 'A short PR and a delta wave',
  mechanism:
    'An accessory pathway joins an atrium to a ventricle and bypasses the wait at the AV node. Part of the ventricle depolarises early and slowly, which shortens the PR and draws a slurred start to the QRS, the delta wave.',
  criteria: {
    ...SINUS_CRITERIA,
    rate: UNDERLYING_RATE,
    pr: {
      allowed: ['short'],
      summary: (unit) => `Under ${citeMinPr(unit)}`,
      clause: (unit) => `the PR is under ${citeMinPr(unit)}`,
    },
    qrs: {
      allowed: ['slurred'],
      summary: 'Widened by a delta wave',
      clause: 'every QRS starts with a slurred delta wave',
    },
  },
  decidingFindings: ['pr', 'qrs'],
  ruleOutOrder: ['pWaves', 'pr', 'qrs'],
  explain: (strip, unit) =>
    `The P waves are upright, but the PR is short, at ${formatInterval(getTypicalPrMs(strip), unit)}. Each QRS starts with a slurred delta wave, which widens it to ${formatInterval(strip.qrsMs, unit)}.`,
  lookAlikes: [
    {
      rhythmId: 'bundleBranchBlock',
      decidingFeature:
        'Both widen a sinus beat. In the WPW pattern the PR is short, and the P wave runs straight into the QRS.',
    },
    {
      rhythmId: 'acceleratedJunctional',
      decidingFeature:
        'Both can have a short PR. A junctional P wave is inverted, and its QRS is narrow.',
    },
  ],
  mistakes: [
    'Measuring the PR to the steep part of the R wave. The QRS starts where the delta wave leaves the baseline.',
    'Calling it WPW syndrome. The strip shows the pattern; the syndrome is the pattern with attacks of tachycardia.',
  ],
  caveats: [
    'The delta wave can point down, come and go, or show in only some leads. Repolarisation changes too, so the ST segment and T wave often point away from it.',
  ],
  significance:
    'Many people with the pattern never have symptoms. But the pathway can form a loop that causes SVT, and in atrial fibrillation it can conduct fast enough to set off VF.',
  causes: [
    'An accessory pathway, present from birth',
    'Sometimes with congenital heart disease, such as Ebstein’s anomaly',
  ],
  source: {
    title: 'Life in the Fast Lane: Pre-excitation syndromes',
    url: 'https://litfl.com/pre-excitation-syndromes-ecg-library/',
  },
};
