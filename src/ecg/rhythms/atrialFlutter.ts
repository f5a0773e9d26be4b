import { countFlutterWavesPerBeat } from '@/ecg/findings/measurements';
import type { RhythmDef } from '@/ecg/rhythmDef';
import { OVERLAPPING_RATES_CAVEAT } from '@/ecg/sharedCaveats';
import { NO_PR, UNDERLYING_RATE, USUALLY_NARROW_QRS } from '@/ecg/sharedCriteria';

export const atrialFlutter: RhythmDef = {
  id: 'atrialFlutter',
  name: 'Atrial flutter',
  nameInSentence: 'atrial flutter',
  fullName: 'Atrial flutter',
  otherNames: ['A-flutter', 'AFL'],
  group: 'atrial',
  isLethal: false,
  hallmark: 'A sawtooth at about 300 a minute',
  mechanism:
    'One impulse circles the right atrium about five times a second. The AV node cannot keep up, and passes on every second, third or fourth lap.',
  criteria: {
    rate: { ...UNDERLYING_RATE, summary: 'Atrial 250–350 a minute' },
    regularity: {
      allowed: ['regular', 'irregular'],
      summary: 'Regular, unless the ratio varies',
      clause: 'the beats keep time with the flutter waves',
    },
    pWaves: {
      allowed: ['flutter'],
      summary: 'Sawtooth flutter waves',
      clause: 'an even sawtooth runs between the complexes',
    },
    pr: { ...NO_PR, summary: 'Not measured' },
    qrs: USUALLY_NARROW_QRS,
  },
  decidingFindings: ['pWaves'],
  ruleOutOrder: ['pWaves'],
  explain: (strip) =>
    `Identical sawtooth waves run without a break at ${strip.atrialRateBpm} a minute. One in ${countFlutterWavesPerBeat(strip)} reaches the ventricles, which gives ${strip.rateBpm} bpm.`,
  lookAlikes: [
    {
      rhythmId: 'svt',
      decidingFeature:
        'Look between the complexes. Only flutter has a sawtooth, with about one tooth to each large box.',
    },
    {
      rhythmId: 'atrialFibrillation',
      decidingFeature:
        'Flutter waves are identical and march out. Fibrillatory waves never repeat.',
    },
  ],
  mistakes: [
    'Missing 2:1 flutter. When a narrow, regular rhythm runs close to 150, hunt for the sawtooth before you name it.',
    'Overlooking the tooth buried in the QRS or T wave. March the teeth out with calipers, and count the hidden one in the ratio.',
  ],
  caveats: [
    OVERLAPPING_RATES_CAVEAT,
    'The ratio can change from beat to beat. The rhythm is then irregular, but the sawtooth stays even.',
  ],
  significance:
    'Like atrial fibrillation, it carries a risk of clots and stroke. The ventricular rate can jump when the ratio changes: from 75 at 4:1 to 150 at 2:1.',
  causes: [
    'Coronary disease, valve disease and heart failure',
    'Pulmonary embolism and chronic lung disease',
    'Scarring from heart surgery',
    'Hyperthyroidism and alcohol',
  ],
  source: {
    title: 'Queen’s University School of Medicine: Atrial flutter',
    url: 'http://meds.queensu.ca/central/assets/modules/ECG/atrial_flutter.html',
  },
};
