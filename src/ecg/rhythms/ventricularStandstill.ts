import type { RhythmDef } from '@/ecg/rhythmDef';
import { spellCount } from '@/ecg/sentences';

import { NO_PACING, NO_PR, NO_QRS, NO_RATE } from './shared/criteria';

export const ventricularStandstill: RhythmDef = {
  id: 'ventricularStandstill',
  name: 'Ventricular standstill',
  nameInSentence: 'ventricular standstill',
  fullName: 'Ventricular standstill',
  otherNames: ['P-wave asystole', 'ventricular asystole'],
  searchTerms: ['Stokes-Adams attack'],
  group: 'ventricular',
  isLethal: true,
  hallmark: 'P waves, and nothing else',
  mechanism:
    'The sinus node still depolarises the atria, but no impulse reaches the ventricles and no escape pacemaker takes over. It is complete heart block with no back-up.',
  criteria: {
    rate: { ...NO_RATE, summary: 'Ventricular 0 bpm' },
    regularity: {
      allowed: ['atrialOnly'],
      summary: 'Only the P waves keep time',
      clause: 'only small, regular waves break the line',
    },
    pWaves: {
      allowed: ['allBlocked'],
      summary: 'Present, none conducted',
      clause: 'there are regular P waves, with a flat line between',
    },
    pr: NO_PR,
    qrs: NO_QRS,
    pacing: NO_PACING,
  },
  decidingFindings: ['pWaves'],
  ruleOutOrder: ['qrs', 'pWaves'],
  explain: ({ atrialRateBpm, durationS }) =>
    `P waves come regularly at ${atrialRateBpm} a minute, but there is not one QRS in ${spellCount(durationS)} seconds. The atria are beating and the ventricles are not.`,
  broaderAnswers: {
    asystole:
      'The ventricles are in asystole, and it is just as much a cardiac arrest. The P waves that carry on give it its own name.',
  },
  lookAlikes: [
    {
      rhythmId: 'asystole',
      decidingFeature: 'Neither has a QRS. Only standstill has regular P waves.',
    },
    {
      rhythmId: 'completeHeartBlock',
      decidingFeature:
        'Both have P waves that do not conduct. Complete block has escape beats, and standstill has none.',
    },
    {
      rhythmId: 'ventricularFibrillation',
      decidingFeature:
        'Fine VF ripples without a break. In standstill the line is flat between identical P waves.',
    },
  ],
  mistakes: [
    'Taking the P waves for small complexes. No T wave follows them.',
    'Trusting the monitor’s rate. It can count P waves as beats.',
  ],
  caveats: [
    'It can come and go, lasting a few seconds at a time. A sudden faint from this is called a Stokes-Adams attack.',
    'Some courses use “ventricular standstill” for any asystole, with P waves or without.',
  ],
  significance:
    'There is no output and no pulse while it lasts. If it goes on, it is a cardiac arrest, and a non-shockable one.',
  causes: [
    'Mobitz II or complete heart block, when no escape rhythm takes over',
    'Myocardial infarction',
    'Hyperkalaemia and hypoxia',
    'Toxicity from beta blockers, calcium channel blockers or digoxin',
  ],
  source: {
    title: 'PubMed Central: Paroxysmal ventricular standstill',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC8559582',
  },
};
