import { formatPWaveShapes } from '@/ecg/findings/readPWaves';
import type { RhythmDef } from '@/ecg/rhythmDef';

import { MULTIFOCAL_CRITERIA, NORMAL_RATE } from './shared/criteria';
import { ATRIAL_ECTOPY_SOURCE } from './shared/sources';

export const wanderingPacemaker: RhythmDef = {
  id: 'wanderingPacemaker',
  name: 'Wandering pacemaker',
  nameInSentence: 'a wandering atrial pacemaker',
  fullName: 'Wandering atrial pacemaker',
  otherNames: ['wandering atrial pacemaker', 'WAP', 'multifocal atrial rhythm'],
  group: 'atrial',
  isLethal: false,
  hallmark: 'Three or more P shapes, at 100 or less',
  mechanism:
    'The job of setting the pace passes between the sinus node and ectopic foci in the atria or the AV junction. Each depolarises the atria from its own direction, and so has its own P wave and PR.',
  criteria: {
    ...MULTIFOCAL_CRITERIA,
    rate: {
      ...NORMAL_RATE,
      minBpm: 1,
      summary: '100 bpm or less',
      clause: 'the rate is 100 or less',
    },
  },
  decidingFindings: ['pr'],
  ruleOutOrder: ['pWaves', 'rate'],
  explain: (strip) =>
    `A P wave leads every QRS, but in ${formatPWaveShapes(strip)}, and the PR and R-R change with them. The rate is ${strip.rateBpm} bpm, not over 100.`,
  lookAlikes: [
    {
      rhythmId: 'sinusArrhythmia',
      decidingFeature: 'Both are a little irregular. In sinus arrhythmia every P wave is the same.',
    },
    {
      rhythmId: 'multifocalAtrialTachycardia',
      decidingFeature:
        'Only the rate differs. Over 100, the same picture is multifocal atrial tachycardia.',
    },
    {
      rhythmId: 'pac',
      decidingFeature:
        'With PACs, a steady sinus rhythm runs between the odd beats. With a wandering pacemaker, no one shape dominates.',
    },
  ],
  mistakes: [
    'Stopping at two shapes. It takes at least three different P waves in one lead.',
    'Looking for pacing spikes. The pacemaker that wanders is the heart’s own, not a device.',
  ],
  caveats: [
    'When the AV junction takes a turn, the P wave can be inverted with a short PR, or vanish into the QRS.',
  ],
  significance:
    'It is usually harmless and causes no symptoms. In someone with lung disease it can come before multifocal atrial tachycardia.',
  causes: [
    'Changing vagal tone, in the young, in athletes and in sleep',
    'COPD and other lung disease',
    'Heart disease',
    'Digoxin',
  ],
  source: ATRIAL_ECTOPY_SOURCE,
};
