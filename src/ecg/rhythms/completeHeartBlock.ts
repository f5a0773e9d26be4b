import { classifyQrs } from '@/ecg/findings/readQrs';
import type { RhythmDef } from '@/ecg/rhythmDef';

import { NO_PACING, REGULAR_RHYTHM } from './shared/criteria';
import { AV_BLOCK_SOURCE } from './shared/sources';

export const completeHeartBlock: RhythmDef = {
  id: 'completeHeartBlock',
  name: 'Complete heart block',
  nameInSentence: 'complete heart block',
  fullName: 'Complete heart block',
  otherNames: ['third-degree AV block', '3° AV block', 'CHB'],
  searchTerms: ['3rd degree heart block', 'AV dissociation', 'AVB'],
  group: 'blocks',
  isLethal: true,
  hallmark: 'P waves and QRS keep separate time',
  mechanism:
    'No impulse gets from the atria to the ventricles. An escape pacemaker takes over below the block. The junction gives narrow beats at 40 to 60 bpm, and a ventricle gives wide ones at 20 to 40.',
  criteria: {
    rate: {
      minBpm: 20,
      maxBpm: 60,
      summary: 'Usually 40–60 if narrow, 20–40 if wide',
      clause: 'the ventricles escape at 20 to 60',
    },
    regularity: REGULAR_RHYTHM,
    pWaves: {
      allowed: ['dissociated'],
      summary: 'Regular, faster, unrelated',
      clause: 'there are regular, upright P waves, unrelated to the QRS',
    },
    pr: {
      allowed: ['unrelated'],
      summary: 'No true PR',
      clause: 'the gap from P to QRS keeps changing',
    },
    qrs: {
      allowed: ['narrow', 'wide'],
      summary: 'Narrow or wide',
      clause: 'the escape complexes all have one shape',
    },
    pacing: NO_PACING,
  },
  decidingFindings: ['pr'],
  ruleOutOrder: ['regularity', 'pWaves'],
  explain: (strip) =>
    `The P waves are regular at ${strip.atrialRateBpm} a minute and the complexes at ${strip.rateBpm}, but the two are unrelated: third-degree AV block. The escape beats are ${classifyQrs(strip) === 'wide' ? 'wide, so they probably start in a ventricle' : 'narrow, so they start in the AV junction'}.`,
  lookAlikes: [
    {
      rhythmId: 'mobitzII',
      decidingFeature:
        'Measure from P to QRS on each beat. In complete block the gap wanders; in Mobitz II it is fixed.',
    },
    {
      rhythmId: 'mobitzI',
      decidingFeature:
        'The PR seems to change in both. In complete block the QRS is regular; Mobitz I has pauses.',
    },
    {
      rhythmId: 'twoToOneBlock',
      decidingFeature:
        'Both are slow and regular, with more P waves than complexes. In 2:1 block the PR is the same on every beat.',
    },
  ],
  mistakes: [
    'Missing P waves that are buried in a QRS or T wave. Set the calipers on two clear ones and march them along.',
    'Mistaking coincidence for conduction. One P wave may land at a normal distance from a QRS, so check the next beat.',
  ],
  caveats: [
    'AV dissociation is not always a block: it also occurs in VT. In complete block the atria are the faster of the two.',
    'The escape beats are themselves a junctional or an idioventricular rhythm. A full reading names the block first, then the escape rhythm.',
  ],
  significance:
    'It is life-threatening. The circulation depends on an escape pacemaker that may be too slow or may stop, above all when the QRS is wide. Fainting, heart failure and cardiac arrest can follow.',
  causes: [
    'Fibrosis of the conduction system with age',
    'Inferior or anterior myocardial infarction',
    'Toxicity from beta blockers, calcium channel blockers or digoxin',
    'Valve procedures and heart surgery',
    'Lyme disease and hyperkalaemia',
  ],
  source: AV_BLOCK_SOURCE,
};
