import { getTypicalPrMs } from '@/ecg/findings/measurements';
import { formatInterval } from '@/ecg/formatInterval';
import type { RhythmDef } from '@/ecg/rhythmDef';

import { SMALL_SPIKES_CAVEAT } from './shared/caveats';
import { CONSTANT_PR, PACED_P_WAVES, PACED_RATE, SINUS_CRITERIA } from './shared/criteria';
import { PACING_SOURCE } from './shared/sources';

export const atrialPaced: RhythmDef = {
  id: 'atrialPaced',
  name: 'Atrial paced',
  nameInSentence: 'normal atrial pacing',
  fullName: 'Atrial paced rhythm',
  otherNames: ['A-paced', 'atrial pacing', 'atrial pacemaker rhythm'],
  searchTerms: ['AAI', 'AP', 'pacing spike'],
  group: 'paced',
  isLethal: false,
  hallmark: 'A spike starts every P wave',
  mechanism:
    'A lead in the right atrium stands in for the sinus node. Each stimulus draws a spike and depolarises the atria, which is called capture. The impulse then takes the usual path, so the QRS is the patient’s own.',
  criteria: {
    ...SINUS_CRITERIA,
    rate: PACED_RATE,
    pWaves: PACED_P_WAVES,
    pr: { ...CONSTANT_PR, summary: 'Constant, from the spike' },
    pacing: {
      allowed: ['atrial'],
      summary: 'A spike before each P',
      clause: 'a spike starts every P wave, and none starts a QRS',
    },
  },
  decidingFindings: ['pacing', 'pWaves'],
  ruleOutOrder: ['pacing'],
  explain: (strip, unit) =>
    `A spike starts every P wave, at ${strip.rateBpm} a minute: full atrial capture. The patient’s own narrow QRS follows ${formatInterval(getTypicalPrMs(strip), unit)} later, with no second spike.`,
  lookAlikes: [
    {
      rhythmId: 'avPaced',
      decidingFeature:
        'Count the spikes in one beat. Atrial pacing has one, and AV pacing has a second at the start of a wide QRS.',
    },
    {
      rhythmId: 'normalSinus',
      decidingFeature:
        'Look at the very start of each P wave. Only a paced one begins with a spike.',
    },
  ],
  mistakes: [
    'Calling it failure to capture because no QRS comes straight after the spike. An atrial spike captures a P wave.',
    'Measuring the PR from the top of the P wave. In a paced beat it starts at the spike.',
  ],
  caveats: [
    SMALL_SPIKES_CAVEAT,
    'A demand pacemaker waits whenever the sinus node is faster, so paced and sinus beats can share a strip.',
  ],
  significance:
    'The pacemaker is working normally, and the atrial kick is kept. It relies on the patient’s own AV node to conduct.',
  causes: [
    'A pacemaker fitted for sinus node disease',
    'Temporary pacing wires after heart surgery',
  ],
  source: PACING_SOURCE,
};
