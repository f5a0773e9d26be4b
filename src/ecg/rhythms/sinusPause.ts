import { getUnderlyingCycleMs } from '@/ecg/findings/earlyBeats';
import { getRrRangeMs } from '@/ecg/findings/measurements';
import { formatInterval } from '@/ecg/formatInterval';
import type { RhythmDef } from '@/ecg/rhythmDef';

import { SINUS_CRITERIA, UNDERLYING_RATE } from './shared/criteria';

export const sinusPause: RhythmDef = {
  id: 'sinusPause',
  name: 'Sinus pause or arrest',
  nameInSentence: 'a sinus pause or arrest',
  fullName: 'Sinus pause or arrest',
  otherNames: ['sinoatrial arrest', 'SA arrest'],
  searchTerms: [
    'sinus arrest',
    'sinus exit block',
    'SA block',
    'sick sinus syndrome',
    'escape beat',
  ],
  group: 'sinus',
  isLethal: false,
  hallmark: 'A long pause with nothing in it',
  mechanism:
    'The sinus node fails to fire. Nothing depolarises the atria or the ventricles, so P, QRS and T are all missing. When the node starts again, it is out of step with the beats before.',
  criteria: {
    ...SINUS_CRITERIA,
    rate: UNDERLYING_RATE,
    regularity: {
      allowed: ['pauses'],
      summary: 'Regular, but for the pause',
      clause: 'a long pause comes suddenly, with no early beat before it',
    },
    pWaves: {
      allowed: ['upright'],
      summary: 'Upright; none in the pause',
      clause: 'each QRS has an upright P wave, and no P wave stands alone',
    },
  },
  decidingFindings: ['regularity', 'pWaves'],
  ruleOutOrder: ['regularity', 'pWaves'],
  explain: (strip, unit) =>
    `The sinus rhythm stops for ${formatInterval(getRrRangeMs(strip).longestMs, unit)}, with no P wave in the pause. That is not a multiple of the usual ${formatInterval(getUnderlyingCycleMs(strip), unit)} cycle, so the beats after it do not march out.`,
  lookAlikes: [
    {
      rhythmId: 'mobitzII',
      decidingFeature:
        'Search the pause. In Mobitz II a P wave arrives on time with no QRS; a sinus pause is empty.',
    },
    {
      rhythmId: 'sinusArrhythmia',
      decidingFeature:
        'Sinus arrhythmia slows over several beats. A pause comes all at once, out of a steady rhythm.',
    },
  ],
  mistakes: [
    'Calling it an AV block. AV block leaves a P wave without its QRS, and here the P wave is missing too.',
    'Not checking the T wave before the pause. If it is taller or more notched than the others, it probably hides a non-conducted PAC.',
  ],
  caveats: [
    'If the pause is exactly two or three cycles long, the beats march out across it. That is sinus exit block (SA block): the node fired on time, but its impulse never reached the atria.',
    'Courses divide pause from arrest at different lengths, often three seconds, so report how long it lasted.',
    'A junctional or ventricular escape beat often ends the pause.',
  ],
  significance:
    'No blood is pumped during a pause. Short ones are common in sleep, but those over about three seconds can cause dizziness or fainting.',
  causes: [
    'Sinus node disease (sick sinus syndrome)',
    'High vagal tone and sleep apnoea',
    'Beta blockers, rate-slowing calcium channel blockers and digoxin',
    'Inferior myocardial infarction',
    'Hyperkalaemia and hypoxia',
  ],
  source: {
    title: 'Merck Manual: Sinus node dysfunction',
    url: 'https://www.merckmanuals.com/professional/cardiovascular-disorders/arrhythmias-and-conduction-disorders/sinus-node-dysfunction',
  },
};
