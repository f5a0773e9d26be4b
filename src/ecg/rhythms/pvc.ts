import { getPrematureBeats, getPrematureQrsMs } from '@/ecg/findings/measurements';
import type { RhythmDef } from '@/ecg/rhythmDef';
import { NORMAL_PR, UNDERLYING_RATE } from '@/ecg/sharedCriteria';

export const pvc: RhythmDef = {
  id: 'pvc',
  name: 'PVC',
  nameInSentence: 'sinus rhythm with PVCs',
  fullName: 'Premature ventricular complexes',
  otherNames: ['premature ventricular complex or contraction', 'ventricular ectopic'],
  group: 'ventricular',
  isLethal: false,
  hallmark: 'An early, wide beat, then a pause',
  mechanism:
    'A spot in a ventricle fires before the next sinus beat is due. The impulse spreads slowly from cell to cell, so the complex is wide. The sinus node keeps its own time, which leaves a pause.',
  criteria: {
    rate: UNDERLYING_RATE,
    regularity: {
      allowed: ['earlyBeats'],
      summary: 'Interrupted by early beats',
      clause: 'an early beat comes before each pause',
    },
    pWaves: {
      allowed: ['sinusBeatsOnly'],
      summary: 'None before the PVC',
      clause: 'only the early beats lack a P wave',
    },
    pr: { ...NORMAL_PR, summary: 'On the sinus beats only' },
    qrs: {
      allowed: ['mixed'],
      summary: 'PVC wide, its T opposite',
      clause: 'an early, wide beat stands out from the rest',
    },
  },
  decidingFindings: ['regularity'],
  ruleOutOrder: ['qrs'],
  explain: (strip) => {
    const count = getPrematureBeats(strip).length;
    const widthMs = getPrematureQrsMs(strip);
    return count === 1
      ? `One beat comes early, ${widthMs} ms wide and with no P wave before it. After a pause, the sinus rhythm carries on.`
      : `There are ${count} early beats, up to ${widthMs} ms wide and with no P wave before them. After each pause, the sinus rhythm carries on.`;
  },
  lookAlikes: [
    {
      rhythmId: 'ventricularTachycardia',
      decidingFeature:
        'Sinus beats carry on between PVCs. It takes three or more fast, wide beats in a row to make VT.',
    },
    {
      rhythmId: 'mobitzII',
      decidingFeature:
        'See what starts the pause: an early, wide beat with a PVC, but a lone P wave in a block.',
    },
  ],
  mistakes: [
    'Naming only the underlying rhythm. Read the whole strip, because a single odd beat changes the answer.',
    'Calling the pause a block. It is compensatory: the beats on either side of the PVC are two normal cycles apart.',
  ],
  caveats: [
    'A PVC on every second beat is bigeminy, on every third trigeminy, and two together are a couplet. PVCs of differing shapes are multiform, or multifocal.',
  ],
  significance:
    'Occasional PVCs are common in healthy people. They matter more in a damaged heart, and when they are frequent, multiform, in runs or landing on a T wave, where they can set off VT or VF.',
  causes: [
    'Often none is found',
    'Stress, caffeine, alcohol and stimulants',
    'Low potassium or magnesium',
    'Ischaemia, an old infarct or cardiomyopathy',
    'Digoxin toxicity',
  ],
  source: {
    title: 'StatPearls: Ventricular premature complexes',
    url: 'https://statpearls.com/point-of-care/31088',
  },
};
