import { countSpikes, getSpikeRateBpm } from '@/ecg/findings/readPacing';
import type { RhythmDef } from '@/ecg/rhythmDef';
import { capitalize, spellCount } from '@/ecg/sentences';
import type { Strip } from '@/ecg/strip';

import { CONSTANT_PR, UNDERLYING_RATE } from './shared/criteria';
import { PACING_FAULT_SOURCE } from './shared/sources';

function explainFailureToSense(strip: Strip): string {
  const count = countSpikes(strip, 'refractory');
  return `The patient has beats of their own, yet spikes keep coming at ${getSpikeRateBpm(strip)} a minute. ${capitalize(spellCount(count))} ${count === 1 ? 'spike lands' : 'spikes land'} just after a QRS, while the muscle is still refractory. A pacemaker that sensed those beats would have waited.`;
}

export const failureToSense: RhythmDef = {
  id: 'failureToSense',
  name: 'Failure to sense',
  nameInSentence: 'failure to sense',
  fullName: 'Pacemaker failure to sense',
  otherNames: ['undersensing', 'loss of sensing', 'competitive pacing'],
  searchTerms: ['pacemaker malfunction', 'oversensing', 'asynchronous pacing', 'FTS'],
  group: 'paced',
  isLethal: false,
  hallmark: 'Spikes that ignore the patient’s own beats',
  mechanism:
    'A demand pacemaker should sense each of the patient’s own (intrinsic) beats and restart its timer. When it misses them, it fires on its own schedule, and its spikes land anywhere in the cycle.',
  criteria: {
    rate: { ...UNDERLYING_RATE, summary: 'That of the patient’s own rhythm' },
    regularity: {
      allowed: ['regular', 'earlyBeats'],
      summary: 'Broken by early paced beats',
      clause: 'the patient’s own rhythm carries on',
    },
    pWaves: {
      allowed: ['upright', 'sinusBeatsOnly'],
      summary: 'The patient’s own',
      clause: 'the patient’s own P waves carry on',
    },
    pr: { ...CONSTANT_PR, summary: 'On unpaced beats only' },
    qrs: {
      allowed: ['narrow', 'mixed'],
      summary: 'Wide when paced',
      clause: 'the patient has complexes of their own',
    },
    pacing: {
      allowed: ['undersensed'],
      summary: 'Ignores the patient’s own beats',
      clause: 'the spikes come too soon after the patient’s own beats',
    },
  },
  decidingFindings: ['pacing'],
  ruleOutOrder: ['pacing'],
  explain: explainFailureToSense,
  broaderAnswers: {
    ventricularPaced:
      'There is a ventricular pacemaker, but it fires without regard to the patient’s own beats. That fault is what has to be reported.',
  },
  lookAlikes: [
    {
      rhythmId: 'failureToCapture',
      decidingFeature:
        'A spike inside a beat cannot capture, because the muscle is refractory. Capture has failed only if a spike on a resting baseline has no QRS.',
    },
    {
      rhythmId: 'pvc',
      decidingFeature: 'Both have early, wide beats. A paced one begins with a spike.',
    },
  ],
  mistakes: [
    'Calling every spike without a QRS a failure to capture. First ask whether the spike should be there at all.',
    'Swapping the terms. Undersensing gives too many spikes, and oversensing too few.',
  ],
  caveats: [
    'In oversensing, the pacemaker takes a T wave or muscle noise for a beat and holds back, which leaves a pause with no spike.',
    'A spike on the QRS itself need not be a fault. The pacemaker may have been due just before that beat reached its lead, which is called fusion or pseudofusion.',
    'A magnet over the pacemaker, or a fixed-rate mode, switches sensing off on purpose and gives the same picture.',
  ],
  significance:
    'The pacemaker competes with the heart. A spike that lands on a T wave, while the ventricles are repolarising, can set off VT or VF.',
  causes: [
    'A sensing threshold set too high',
    'A displaced lead, or damaged insulation',
    'Fibrosis or infarction at the lead’s tip',
    'Electrolyte disturbances and some antiarrhythmics',
  ],
  source: PACING_FAULT_SOURCE,
};
