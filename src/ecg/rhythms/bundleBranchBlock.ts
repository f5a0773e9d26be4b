import { getTypicalPrMs } from '@/ecg/findings/measurements';
import { formatInterval } from '@/ecg/formatInterval';
import type { RhythmDef } from '@/ecg/rhythmDef';

import { CONSTANT_PR, SINUS_CRITERIA, UNDERLYING_RATE, WIDE_QRS } from './shared/criteria';

export const bundleBranchBlock: RhythmDef = {
  id: 'bundleBranchBlock',
  name: 'Bundle branch block',
  nameInSentence: 'sinus rhythm with bundle branch block',
  fullName: 'Sinus rhythm with bundle branch block',
  otherNames: ['BBB', 'sinus rhythm with a wide QRS'],
  searchTerms: ['LBBB', 'RBBB', 'intraventricular conduction delay', 'IVCD'],
  group: 'blocks',
  isLethal: false,
  hallmark: 'A normal P and PR, then a wide QRS',
  mechanism:
    'The impulse leaves the sinus node and crosses the AV node normally, but one bundle branch fails to conduct. That ventricle depolarises late, from cell to cell, which widens and often notches the QRS.',
  criteria: {
    ...SINUS_CRITERIA,
    rate: UNDERLYING_RATE,
    pr: { ...CONSTANT_PR, summary: 'Constant, usually normal' },
    qrs: WIDE_QRS,
  },
  decidingFindings: ['qrs', 'pr'],
  ruleOutOrder: ['qrs', 'pWaves', 'pr'],
  explain: (strip, unit) =>
    `Every QRS is wide, at ${formatInterval(strip.qrsMs, unit)}. Yet an upright P wave leads each one, with a normal PR of ${formatInterval(getTypicalPrMs(strip), unit)}, so these are sinus beats that cross the ventricles slowly.`,
  broaderAnswers: {
    normalSinus:
      'The rhythm is sinus. But a QRS of three small boxes or more is not normal, so the reading must name the bundle branch block.',
  },
  lookAlikes: [
    {
      rhythmId: 'acceleratedIdioventricular',
      decidingFeature:
        'Both are wide at a normal rate. Only bundle branch block has a P wave before each QRS.',
    },
    {
      rhythmId: 'preExcitation',
      decidingFeature:
        'Measure the PR. It is normal or long in bundle branch block, and short in the WPW pattern.',
    },
    {
      rhythmId: 'normalSinus',
      decidingFeature: 'Measure the QRS. A normal one is under three small boxes.',
    },
  ],
  mistakes: [
    'Calling every wide QRS ventricular. A P wave in front, at a fixed PR and with no pacing spike, shows that the beat came from above.',
    'Naming the side from lead II. Telling left from right takes leads V1 and V6.',
  ],
  caveats: [
    'Until a 12-lead ECG confirms it, some units chart a wide sinus QRS as an intraventricular conduction delay (IVCD).',
    'Not every wide sinus QRS is a bundle branch block. Hyperkalaemia and poisoning with drugs such as tricyclic antidepressants widen it too, and both are life-threatening.',
    'It can widen any rhythm from above the ventricles. With a fast one, it can look just like VT.',
  ],
  significance:
    'It seldom causes symptoms by itself. Right bundle branch block occurs in healthy people, whereas left more often means heart disease. A new one matters, above all with chest pain.',
  causes: [
    'Fibrosis of the conduction system with age',
    'Coronary disease and myocardial infarction',
    'Hypertension, valve disease and cardiomyopathy',
    'Pulmonary embolism',
  ],
  source: {
    title: 'Merck Manual: Bundle branch block',
    url: 'https://www.merckmanuals.com/en-ca/professional/cardiovascular-disorders/specific-cardiac-arrhythmias/bundle-branch-block-and-fascicular-block',
  },
};
