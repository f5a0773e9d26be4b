import { getPToQrsIntervals } from '@/ecg/findings/measurements';
import { COUNTING_WINDOW_MS } from '@/ecg/paperScale';
import type { RhythmDef } from '@/ecg/rhythmDef';
import { REGULAR_RHYTHM } from '@/ecg/sharedCriteria';
import type { WaveSpan } from '@/ecg/strip';
import { createComplex, getCountedBeats, sampleComplexTiming } from '@/ecg/timing/complexes';
import { sampleCycleMs, sampleImpulseTimes } from '@/ecg/timing/impulseTrain';
import { getDifferences } from '@/ecg/timing/intervals';
import type { LayoutContext, RhythmLayout } from '@/ecg/timing/layout';
import type { Range } from '@/ecg/timing/range';
import { sampleSinusPWaves, STEADY_SPREAD_MS } from '@/ecg/timing/sinusRhythm';
import { sampleItem } from '@/random/sampling';

const ATRIAL_RATE_BPM: Range = [70, 100];
/** A wide beat's T wave is lowered, because a P wave would barely deform one of full size. */
const ESCAPE_PACEMAKERS = [
  { origin: 'junctional', morphology: 'narrow', rateBpm: [42, 50], tWaveGain: 0.8 },
  { origin: 'ventricular', morphology: 'ectopic', rateBpm: [32, 38], tWaveGain: 0.5 },
] as const;
const QRS_MARGIN_MS = 15;

/** Near a whole-number ratio, P waves keep their distance from the QRS and look conducted. */
function canImitateConduction(rateRatio: number): boolean {
  return rateRatio <= 1.5 || Math.abs(rateRatio - Math.round(rateRatio)) < 0.25;
}

/** A distance that only rises could be read as Wenckebach. */
function hasWanderingPToQrsDistance({ complexes, pWaves }: RhythmLayout): boolean {
  const intervals = getPToQrsIntervals({ beats: getCountedBeats(complexes), pWaves });
  const changesMs = getDifferences(intervals.map(({ fromMs, toMs }) => toMs - fromMs));
  return changesMs.some((changeMs) => changeMs > 0) && changesMs.some((changeMs) => changeMs < 0);
}

function overlapsRange({ onsetMs, endMs }: WaveSpan, fromMs: number, toMs: number): boolean {
  return endMs > fromMs && onsetMs < toMs;
}

/** A learner sets the calipers on two consecutive P waves that no QRS or T wave touches. */
function hasClearPWavePair({ complexes, pWaves }: RhythmLayout): boolean {
  const clearFlags = pWaves
    .filter(({ onsetMs, endMs }) => onsetMs >= 0 && endMs <= COUNTING_WINDOW_MS)
    .map(
      (pWave) =>
        !complexes.some(({ beat }) => overlapsRange(pWave, beat.qrs.onsetMs, beat.tWave.endMs)),
    );
  return clearFlags.some((isClear, index) => isClear && clearFlags[index + 1]);
}

/** A P wave that touches a QRS makes it measure wider than it is. */
function areMostComplexesClear({ complexes, pWaves }: RhythmLayout): boolean {
  const beats = getCountedBeats(complexes);
  const touchedBeats = beats.filter(({ qrs }) =>
    pWaves.some((pWave) =>
      overlapsRange(pWave, qrs.onsetMs - QRS_MARGIN_MS, qrs.endMs + QRS_MARGIN_MS),
    ),
  );
  return touchedBeats.length * 2 < beats.length;
}

function layOutCompleteHeartBlock(context: LayoutContext): RhythmLayout | null {
  const { random } = context;
  const { origin, morphology, rateBpm, tWaveGain } = sampleItem(random, ESCAPE_PACEMAKERS);
  const escape = { cycleMs: sampleCycleMs(random, rateBpm), spreadMs: STEADY_SPREAD_MS };
  const sinusNode = { cycleMs: sampleCycleMs(random, ATRIAL_RATE_BPM), spreadMs: STEADY_SPREAD_MS };
  if (canImitateConduction(escape.cycleMs / sinusNode.cycleMs)) return null;
  const timing = sampleComplexTiming(random, { origin, morphology, cycleMs: escape.cycleMs });
  const layout = {
    pWaves: sampleSinusPWaves(context, sinusNode, () => 'dissociated'),
    complexes: sampleImpulseTimes(context, escape).map((onsetMs) => createComplex(timing, onsetMs)),
    tWaveGain,
  };
  const isUnambiguous =
    hasWanderingPToQrsDistance(layout) &&
    hasClearPWavePair(layout) &&
    areMostComplexesClear(layout);
  return isUnambiguous ? layout : null;
}

export const completeHeartBlock: RhythmDef = {
  id: 'completeHeartBlock',
  name: 'Complete heart block',
  nameInSentence: 'complete heart block',
  fullName: 'Complete heart block',
  otherNames: ['third-degree AV block', 'CHB'],
  group: 'blocks',
  isLethal: true,
  hallmark: 'P waves and QRS keep separate time',
  mechanism:
    'No impulse gets from the atria to the ventricles. An escape pacemaker takes over below the block. The junction gives narrow beats at 40 to 60 bpm, and a ventricle gives wide ones at 20 to 40.',
  criteria: {
    rate: {
      allowed: ['slow'],
      summary: '40–60 if narrow, 20–40 if wide',
      clause: 'the ventricles escape at 20 to 60',
    },
    regularity: REGULAR_RHYTHM,
    pWaves: {
      allowed: ['dissociated'],
      summary: 'Regular, faster, unrelated',
      clause: 'upright P waves march on, unrelated to the QRS',
    },
    pr: {
      allowed: ['unrelated'],
      summary: 'No true PR',
      clause: 'the gap from P to QRS wanders',
    },
    qrs: {
      allowed: ['narrow', 'wide'],
      summary: 'Narrow or wide',
      clause: 'slow escape complexes keep coming',
    },
  },
  decidingFindings: ['pr'],
  ruleOutOrder: ['regularity', 'pWaves'],
  explain: ({ atrialRateBpm, rateBpm }) =>
    `The P waves march at ${atrialRateBpm} a minute and the complexes at ${rateBpm}. Each is regular, but neither takes any notice of the other.`,
  lookAlikes: [
    {
      rhythmId: 'mobitzII',
      decidingFeature:
        'Measure from P to QRS on each beat. In complete block the gap wanders; in Mobitz II it is fixed.',
    },
    {
      rhythmId: 'mobitzI',
      decidingFeature:
        'A changing PR with a regular QRS is complete block. With pauses, it is Mobitz I.',
    },
  ],
  mistakes: [
    'Missing P waves that are buried in a QRS or T wave. Set the calipers on two clear ones and march them along.',
    'Mistaking coincidence for conduction. One P wave may land at a normal distance from a QRS, so check the next beat.',
  ],
  caveats: [
    'AV dissociation is not always a block: it also occurs in VT. In complete block the atria are the faster of the two.',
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
  source: {
    title: 'ECGwaves: Third-degree AV block',
    url: 'https://ecgwaves.com/topic/ecg-third-degree-av-block-iii-3-criteria-management/',
  },
  layOutEvents: layOutCompleteHeartBlock,
};
