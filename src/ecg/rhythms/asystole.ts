import type { RhythmDef } from '@/ecg/rhythmDef';
import { spellCount } from '@/ecg/sentences';

import { NO_PACING, NO_PR, NO_QRS, NO_RATE } from './shared/criteria';

export const asystole: RhythmDef = {
  id: 'asystole',
  name: 'Asystole',
  nameInSentence: 'asystole',
  fullName: 'Asystole',
  otherNames: ['flatline', 'cardiac standstill'],
  searchTerms: ['flat line', 'cardiac arrest', 'non-shockable', 'Hs and Ts'],
  group: 'ventricular',
  isLethal: true,
  hallmark: 'An almost flat line',
  mechanism:
    'No pacemaker is driving the ventricles, so they have no electrical activity to record. What is left is the drift and noise of the baseline.',
  criteria: {
    rate: NO_RATE,
    regularity: { allowed: ['flat'], summary: 'None', clause: 'the line is almost flat' },
    pWaves: {
      allowed: ['absent'],
      summary: 'Usually none',
      clause: 'there are usually no P waves',
    },
    pr: NO_PR,
    qrs: NO_QRS,
    pacing: NO_PACING,
  },
  decidingFindings: ['regularity'],
  ruleOutOrder: ['qrs', 'pWaves', 'regularity'],
  explain: ({ durationS }) =>
    `There is not one complex in ${spellCount(durationS)} seconds, and no P wave. The line drifts a little, but it has no repeating waves.`,
  lookAlikes: [
    {
      rhythmId: 'ventricularFibrillation',
      decidingFeature:
        'Fine VF has distinct waves, several a second. Asystole has only drift, and at most a fuzz of noise.',
    },
    {
      rhythmId: 'ventricularStandstill',
      decidingFeature: 'Neither has a QRS. In ventricular standstill, regular P waves carry on.',
    },
  ],
  mistakes: [
    'Forgetting the patient, the leads and the gain. A lead that has come off also draws a flat line, often a perfectly straight one, so asystole is confirmed in a second lead.',
    'Calling lone P waves complete heart block. Complete block has escape beats; with no QRS at all, the ventricles are in asystole.',
  ],
  caveats: [
    'The atria sometimes carry on for a while, leaving P waves with no QRS. That is P-wave asystole, or ventricular standstill.',
  ],
  significance:
    'It is a cardiac arrest, and the one with the poorest outlook. It is a non-shockable rhythm, which is why telling it from fine VF matters.',
  causes: [
    'The end stage of VF or of pulseless electrical activity',
    'The Hs: hypoxia, hypovolaemia, hydrogen ions (acidosis), high or low potassium and hypothermia',
    'The Ts: tension pneumothorax, tamponade, toxins and thrombosis, coronary or pulmonary',
  ],
  source: {
    title: 'StatPearls: Asystole',
    url: 'https://statpearls.com/articlelibrary/viewarticle/17935',
  },
};
