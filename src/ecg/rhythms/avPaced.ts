import { getTypicalPrMs } from '@/ecg/findings/measurements';
import { formatInterval } from '@/ecg/formatInterval';
import type { RhythmDef } from '@/ecg/rhythmDef';

import { SMALL_SPIKES_CAVEAT } from './shared/caveats';
import {
  CONSTANT_PR,
  PACED_P_WAVES,
  REGULAR_RHYTHM,
  VENTRICULAR_PACING_CRITERIA,
} from './shared/criteria';
import { PACING_SOURCE } from './shared/sources';

export const avPaced: RhythmDef = {
  id: 'avPaced',
  name: 'AV paced',
  nameInSentence: 'normal AV pacing',
  fullName: 'AV paced rhythm',
  otherNames: ['AV sequential pacing', 'dual-chamber pacing', 'atrioventricular paced rhythm'],
  searchTerms: ['DDD', 'AV sequential pacemaker', 'AV delay', 'pacing spike'],
  group: 'paced',
  isLethal: false,
  hallmark: 'Two spikes in every beat',
  mechanism:
    'One lead paces the right atrium. The pacemaker then waits for a set AV delay, as the AV node would. If no QRS has come, a second lead paces the right ventricle.',
  criteria: {
    ...VENTRICULAR_PACING_CRITERIA,
    regularity: REGULAR_RHYTHM,
    pWaves: PACED_P_WAVES,
    pr: { ...CONSTANT_PR, summary: 'The set AV delay' },
    pacing: {
      allowed: ['dual'],
      summary: 'Spikes before P and QRS',
      clause: 'each beat has two spikes, one for the P wave and one for the QRS',
    },
  },
  decidingFindings: ['pacing'],
  ruleOutOrder: ['pacing'],
  explain: (strip, unit) =>
    `Each beat has two spikes. The atrial one (A) starts a P wave, and after an AV delay of ${formatInterval(getTypicalPrMs(strip), unit)} the ventricular one (V) starts a wide QRS. Both capture every time.`,
  lookAlikes: [
    {
      rhythmId: 'ventricularPaced',
      decidingFeature:
        'Count the spikes in one beat. Ventricular pacing has only the one at the QRS.',
    },
    {
      rhythmId: 'atrialPaced',
      decidingFeature: 'In atrial pacing the QRS has no spike, and is usually narrow.',
    },
  ],
  mistakes: [
    'Reading the first spike as a failure to capture. It captures the atria: look for the small P wave after it.',
    'Checking only the ventricles. Each chamber can lose capture by itself.',
  ],
  caveats: [
    'A dual-chamber pacemaker paces only what is missing. One strip can show AV paced, atrial paced, ventricular paced and unpaced beats.',
    SMALL_SPIKES_CAVEAT,
  ],
  significance:
    'The pacemaker is working normally. Pacing the chambers in sequence keeps the atrial kick, which adds to cardiac output.',
  causes: [
    'A pacemaker fitted for AV block with a slow sinus node',
    'Temporary pacing wires after heart surgery',
  ],
  source: PACING_SOURCE,
};
