import { getRrRangeMs } from '@/ecg/findings/measurements';
import { countSpikes, getSpikeRateBpm } from '@/ecg/findings/readPacing';
import { formatInterval, type IntervalUnit } from '@/ecg/formatInterval';
import type { RhythmDef } from '@/ecg/rhythmDef';
import { spellCount } from '@/ecg/sentences';
import type { Strip } from '@/ecg/strip';

import { PACED_RATE, VENTRICULAR_PACING_CRITERIA } from './shared/criteria';
import { PACING_FAULT_SOURCE } from './shared/sources';

function explainFailureToCapture(strip: Strip, unit: IntervalUnit): string {
  const count = countSpikes(strip, 'failed');
  return `The spikes keep time at ${getSpikeRateBpm(strip)} a minute, but ${spellCount(count)} of them ${count === 1 ? 'is' : 'are'} followed by no QRS. The pacemaker fires and the ventricles do not respond, which leaves a pause of ${formatInterval(getRrRangeMs(strip).longestMs, unit)}.`;
}

export const failureToCapture: RhythmDef = {
  id: 'failureToCapture',
  name: 'Failure to capture',
  nameInSentence: 'failure to capture',
  fullName: 'Pacemaker failure to capture',
  otherNames: ['loss of capture', 'non-capture'],
  searchTerms: [
    'pacemaker malfunction',
    'failure to pace',
    'failure to fire',
    'output failure',
    'FTC',
  ],
  group: 'paced',
  isLethal: false,
  hallmark: 'A spike with no QRS after it',
  mechanism:
    'The pacemaker fires on time, but the stimulus does not depolarise the muscle. Either it no longer reaches the heart, or the heart now needs a stronger one.',
  criteria: {
    ...VENTRICULAR_PACING_CRITERIA,
    rate: { ...PACED_RATE, summary: 'Below the set rate' },
    regularity: {
      allowed: ['pauses'],
      summary: 'A pause at each lost beat',
      clause: 'each lost beat leaves a pause',
    },
    pacing: {
      allowed: ['lostCapture'],
      summary: 'On time; some with no QRS',
      clause: 'some spikes start no beat, although the last T wave is over',
    },
  },
  decidingFindings: ['pacing'],
  ruleOutOrder: ['pacing'],
  explain: explainFailureToCapture,
  broaderAnswers: {
    ventricularPaced:
      'The ventricles are being paced, but not every spike produces a QRS. That fault is what has to be reported.',
  },
  lookAlikes: [
    {
      rhythmId: 'failureToSense',
      decidingFeature:
        'See where the lone spike falls. On the ST segment or T wave of the patient’s own beat it is a sensing fault; on a resting baseline it is lost capture.',
    },
    {
      rhythmId: 'ventricularPaced',
      decidingFeature: 'In normal pacing a QRS follows every spike, so there are no pauses.',
    },
  ],
  mistakes: [
    'Counting spikes as beats, as a monitor sometimes does. Only a spike with a QRS and a T wave has captured.',
    'Confusing it with failure to pace. There the pause is empty, because no spike was sent.',
  ],
  caveats: [
    'In failure to pace, also called failure to fire, a spike is missing when one is due. The usual causes are oversensing, a broken lead and a flat battery.',
    'The patient’s own escape beats may appear in the pauses. An atrial lead can lose capture too, leaving a spike with no P wave.',
  ],
  significance:
    'It needs urgent attention. The patient is left with whatever rhythm the pacemaker was fitted for, which may be a severe bradycardia or asystole.',
  causes: [
    'A displaced or broken lead',
    'Output set too low, or a failing battery',
    'Fibrosis or infarction at the lead’s tip',
    'Hyperkalaemia, acidosis and some antiarrhythmics',
  ],
  source: PACING_FAULT_SOURCE,
};
