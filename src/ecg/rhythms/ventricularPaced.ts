import { formatInterval } from '@/ecg/formatInterval';
import type { RhythmDef } from '@/ecg/rhythmDef';

import { SMALL_SPIKES_CAVEAT } from './shared/caveats';
import { REGULAR_RHYTHM, VENTRICULAR_PACING_CRITERIA } from './shared/criteria';
import { PACING_SOURCE } from './shared/sources';

export const ventricularPaced: RhythmDef = {
  id: 'ventricularPaced',
  name: 'Ventricular paced',
  nameInSentence: 'normal ventricular pacing',
  fullName: 'Ventricular paced rhythm',
  otherNames: ['V-paced', 'ventricular pacing', 'ventricular pacemaker rhythm'],
  searchTerms: ['VVI', 'VP', 'pacing spike'],
  group: 'paced',
  isLethal: false,
  hallmark: 'A spike starts every wide QRS',
  mechanism:
    'A lead in the right ventricle fires at a set rate. Each stimulus draws a spike and depolarises the ventricles, which is called capture. The impulse spreads from cell to cell, so the QRS is wide, and in lead II it usually points down.',
  criteria: {
    ...VENTRICULAR_PACING_CRITERIA,
    regularity: REGULAR_RHYTHM,
    pacing: {
      allowed: ['ventricular'],
      summary: 'A spike before each QRS',
      clause: 'a spike comes only when a beat is due, and every spike starts a QRS',
    },
  },
  decidingFindings: ['pacing'],
  ruleOutOrder: ['pacing'],
  explain: ({ rateBpm, qrsMs }, unit) =>
    `One spike starts each QRS, at ${rateBpm} a minute, and no spike stands alone: full ventricular capture. The QRS is ${formatInterval(qrsMs, unit)} wide, as is normal in a paced beat.`,
  lookAlikes: [
    {
      rhythmId: 'acceleratedIdioventricular',
      decidingFeature:
        'Both are wide and regular at a normal rate. Only a paced QRS begins with a spike.',
    },
    {
      rhythmId: 'avPaced',
      decidingFeature:
        'Look one large box before the QRS. AV pacing has another spike there, with a P wave.',
    },
    {
      rhythmId: 'failureToCapture',
      decidingFeature:
        'Check every spike. One that has no QRS, well clear of the last T wave, has failed to capture.',
    },
  ],
  mistakes: [
    'Calling the wide beats PVCs or a bundle branch block. Look for the spike at the start of each.',
    'Stopping at “paced”. Check that every spike captures, and that none ignores a beat of the patient’s own.',
  ],
  caveats: [
    'The atria often show as well: as fibrillation, as unrelated P waves, or as sinus P waves that a dual-chamber pacemaker senses and follows.',
    'A biventricular pacemaker paces both ventricles, so its QRS can be narrower.',
    SMALL_SPIKES_CAVEAT,
  ],
  significance:
    'The pacemaker is working normally. If it is not timed to the atria, the atrial kick is lost. Capture on the strip is electrical, and only a pulse shows that the heart is pumping.',
  causes: [
    'A pacemaker fitted for AV block or slow atrial fibrillation',
    'Temporary pacing for a dangerous bradycardia',
  ],
  source: PACING_SOURCE,
};
