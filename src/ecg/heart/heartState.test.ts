import { findFocusMs } from '@/ecg/findings/markStrip';
import { layOutStrip } from '@/ecg/generateStrip';
import { RHYTHM_IDS } from '@/ecg/rhythmIds';
import { STRIP_LEVELS, getStripId } from '@/ecg/strip';
import { getMidpointMs, isWithinWave } from '@/ecg/waveSpan';
import { getSampleIndex } from '@test/strips/signalAnalysis';
import { getCachedStrip } from '@test/strips/stripCache';

import { listHeartCaveats } from './heartCaveats';
import { getHeartState } from './heartState';
import { createHeartTimeline } from './heartTimeline';
import { findOpeningTimeMs } from './phases';
import { PHASE_WORDING } from './phaseWording';

const SEED_COUNT = 12;
/** Enough to include the rarer Ward patterns. */
const PVC_SEED_COUNT = 80;

function createHeart(strip) {
  const timeline = createHeartTimeline(strip);
  const getState = (timeMs) => {
    const state = getHeartState(timeline, timeMs);
    return { ...state, ...state.wavefronts, phaseId: timeline.phases[state.phaseIndex].id };
  };
  return { ...strip, strip, timeline, getState };
}

const HEARTS = RHYTHM_IDS.flatMap((rhythmId) =>
  STRIP_LEVELS.flatMap((level) =>
    Array.from({ length: rhythmId === 'pvc' ? PVC_SEED_COUNT : SEED_COUNT }, (_, seed) =>
      createHeart(getCachedStrip(rhythmId, seed, seed % 4 === 0 ? 10 : 6, level)),
    ),
  ),
);

function listHearts(...rhythmIds) {
  return HEARTS.filter(({ rhythmId }) => rhythmIds.includes(rhythmId));
}

function listRhythmIds(predicate) {
  return [...new Set(HEARTS.filter(predicate).map(({ rhythmId }) => rhythmId))].sort();
}

/** Fails if listItems yields nothing, and names the first strips on which isValid is false. */
function expectForEach(hearts, listItems, isValid) {
  const cases = hearts.flatMap((heart) => listItems(heart).map((item) => ({ heart, item })));
  const failures = cases
    .filter(({ heart, item }) => !isValid(item, heart))
    .map(({ heart, item }) => `${getStripId(heart)}: ${JSON.stringify(item)}`);
  expect(cases.length).toBeGreaterThan(0);
  expect(failures.slice(0, 5)).toEqual([]);
}

function isSpreading(wavefronts) {
  return Object.values(wavefronts).some(({ spread }) => spread < 1);
}

function listTimesMs({ durationS }) {
  return Array.from({ length: Math.floor(durationS * 27) }, (_, index) => index * 37);
}

function listBeats(...origins) {
  return ({ beats }) => beats.filter(({ origin }) => origins.includes(origin));
}

const listAllBeats = ({ beats }) => beats;
const listBlockedPWaves = ({ pWaves }) => pWaves.filter((wave) => wave.conduction === 'blocked');

describe('on every rhythm', () => {
  test('the ventricles depolarize during a QRS and at no other time', () => {
    const listInnerTimesMs = (heart) => listTimesMs(heart).slice(5, -5);
    expectForEach(HEARTS, listInnerTimesMs, (timeMs, { beats, getState }) => {
      const isInQrs = beats.some(({ qrs }) => isWithinWave(timeMs, qrs));
      return isSpreading(getState(timeMs).ventricles) === isInQrs;
    });
  });

  test('the ventricles repolarize during each T wave', () => {
    expectForEach(HEARTS, listAllBeats, ({ tWave }, { getState }) =>
      Object.values(getState(getMidpointMs(tWave)).ventricles).some(
        ({ spread, strength }) => spread === 1 && strength > 0 && strength < 1,
      ),
    );
  });

  test('each P wave spreads from its own focus', () => {
    expectForEach(
      HEARTS,
      ({ pWaves }) => pWaves,
      (pWave, { getState }) =>
        Math.abs(getState(getMidpointMs(pWave)).atria[pWave.focus].spread - 0.5) < 0.001,
    );
  });

  test('the phases cover the strip with no gap', () => {
    expectForEach(
      HEARTS,
      ({ timeline }) => [...timeline.phases.entries()],
      ([index, { onsetMs, endMs }], { timeline: { phases }, durationS }) =>
        endMs > onsetMs &&
        onsetMs === (phases[index - 1]?.endMs ?? 0) &&
        endMs === (phases[index + 1]?.onsetMs ?? durationS * 1000),
    );
  });

  test('no wave is described as a pause or as rest', () => {
    const listWaveTimesMs = ({ beats, pWaves, durationS }) =>
      [...pWaves, ...beats.flatMap(({ qrs, tWave }) => [qrs, tWave])]
        .map(getMidpointMs)
        .filter((timeMs) => timeMs > 0 && timeMs < durationS * 1000);
    expectForEach(
      HEARTS,
      listWaveTimesMs,
      (timeMs, { getState }) => !/rest$|pause|reset/i.test(getState(timeMs).phaseId),
    );
  });

  test('the sentence calls a QRS narrow or wide only where it is', () => {
    expectForEach(HEARTS, listAllBeats, ({ qrs, peakMs }, { getState }) => {
      const { sentence } = PHASE_WORDING[getState(peakMs).phaseId];
      return !sentence.includes(qrs.endMs - qrs.onsetMs < 120 ? 'wide' : 'narrow');
    });
  });

  test('every impulse takes time', () => {
    expectForEach(
      HEARTS,
      ({ timeline }) => timeline.impulses,
      ({ onsetMs, endMs }) => endMs > onsetMs,
    );
  });
});

test('a T wave whose QRS lies before the left edge is repolarization', () => {
  const listCutBeats = ({ strip }) =>
    layOutStrip(strip).layout.complexes.filter(({ beat }) => isWithinWave(30, beat.tWave));
  expectForEach(
    listHearts('normalSinus'),
    listCutBeats,
    (_, { getState }) => getState(30).phaseId === 'repolarization',
  );
});

describe('conduction', () => {
  test('an impulse stays in the AV node for all of a PR but its first and last 50 ms', () => {
    const hearts = listHearts('normalSinus', 'firstDegreeBlock', 'mobitzI', 'pac', 'atrialPaced');
    expectForEach(hearts, listAllBeats, ({ qrs, prMs }, { getState }) =>
      [qrs.onsetMs - prMs + 50, qrs.onsetMs - 50].every(
        (timeMs) => 'avNode' in getState(timeMs).impulses,
      ),
    );
  });

  test('both bundle branches conduct just before a narrow QRS, and before no other', () => {
    expectForEach(HEARTS, listAllBeats, ({ qrs }, { getState }) => {
      const usesBranches = 'bundleBranches' in getState(qrs.onsetMs - 5).impulses;
      return usesBranches === qrs.endMs - qrs.onsetMs < 120;
    });
  });

  test('the AV node has rested only after a dropped beat, and otherwise tires', () => {
    const listPairs = ({ beats }) => beats.slice(1).map((beat, index) => [beats[index], beat]);
    expectForEach(listHearts('mobitzI'), listPairs, ([previous, beat], heart) => {
      const followsDrop = listBlockedPWaves(heart).some(
        ({ onsetMs }) => onsetMs > previous.peakMs && onsetMs < beat.peakMs,
      );
      const { phaseId } = heart.getState(beat.qrs.onsetMs - 5);
      return phaseId === (followsDrop ? 'recoveredDelay' : 'lengtheningDelay');
    });
  });

  test('a delta wave spreads from the accessory pathway alone', () => {
    expectForEach(listHearts('preExcitation'), listAllBeats, ({ deltaWave }, { getState }) => {
      const sites = Object.keys(getState(getMidpointMs(deltaWave)).ventricles);
      return sites.join() === 'accessoryInsertion';
    });
  });

  test.each([
    ['atrialFlutter', /Flutter/],
    ['svt', /(slow|fast)Pathway/],
  ])('the circuit of %s always holds one impulse', (rhythmId, pattern) => {
    expectForEach(listHearts(rhythmId), listTimesMs, (timeMs, { getState }) => {
      const pathways = Object.keys(getState(timeMs).impulses);
      return pathways.filter((pathway) => pattern.test(pathway)).length === 1;
    });
  });

  test('flutter runs clockwise only where its waves are upright', () => {
    expectForEach(
      listHearts('atrialFlutter'),
      ({ strip }) => [layOutStrip(strip).layout.areFlutterWavesUpright === true],
      (isUpright, { getState }) => 'clockwiseFlutter' in getState(1000).impulses === isUpright,
    );
  });
});

describe('blocks', () => {
  test.each([
    ['mobitzI', 'avNode'],
    ['mobitzII', 'belowNode'],
    ['twoToOneBlock', 'eitherLevel'],
    ['ventricularStandstill', 'eitherLevel'],
  ])('%s stops each blocked P wave at %s', (rhythmId, site) => {
    expectForEach(
      listHearts(rhythmId),
      listBlockedPWaves,
      ({ endMs }, { getState }) => getState(endMs + 60).blockSites.join() === site,
    );
  });

  test('complete block lies above its escape pacemaker', () => {
    expectForEach(listHearts('completeHeartBlock'), listAllBeats, (beat, { getState }) => {
      const expectedSite = beat.origin === 'junctional' ? 'avNode' : 'belowNode';
      return getState(beat.peakMs).blockSites.join() === expectedSite;
    });
  });

  test('a conducted beat shows no block, except in an unnamed bundle branch', () => {
    expectForEach(HEARTS, listBeats('sinus', 'atrial'), ({ morphology, qrs }, { getState }) => {
      const expectedSite = morphology === 'bundleBranchBlock' ? 'eitherBranch' : '';
      return getState(qrs.onsetMs).blockSites.join() === expectedSite;
    });
  });
});

describe('pacemakers', () => {
  test('a junctional beat reaches the atria backwards, unless the block is complete', () => {
    expectForEach(HEARTS, listBeats('junctional'), ({ qrs }, { rhythmId, getState }) => {
      const isRetrograde = 'junctional' in getState(qrs.endMs + 60).atria;
      return isRetrograde === (rhythmId !== 'completeHeartBlock');
    });
  });

  test('a ventricular beat starts high if it is upright in lead II, and otherwise low', () => {
    expectForEach(HEARTS, listBeats('ventricular', 'paced'), ({ peakMs, qrs }, heart) => {
      const [peakMv, onsetMv] = [peakMs, qrs.onsetMs].map(
        (timeMs) => heart.samples[getSampleIndex(timeMs)],
      );
      const heightMv = peakMv - onsetMv;
      const startsHigh = /high(Left|Right)/.test(Object.keys(heart.getState(peakMs).firings));
      // The polarity of a complex at a waist of torsades, or cut by an edge, cannot be read.
      const isReadable = Math.abs(heightMv) > 0.3;
      return !isReadable || startsHigh === heightMv > 0;
    });
  });

  test('the sinus node fires halfway through the compensatory pause of a PVC', () => {
    const hearts = listHearts('pvc').filter(({ level }) => level === 'textbook');
    expectForEach(hearts, listBeats('ventricular'), (beat, { beats, getState }) => {
      const [beforeMs, afterMs] = [-1, 1]
        .map((offset) => beats[beats.indexOf(beat) + offset])
        .map(({ qrs, prMs }) => qrs.onsetMs - prMs);
      return 'sinus' in getState((beforeMs + afterMs) / 2 + 10).firings;
    });
  });

  test('an interpolated PVC has no pause and hides no P wave', () => {
    const hearts = listHearts('pvc').filter(({ pWaves }) => {
      const cyclesMs = pWaves.slice(1).map(({ onsetMs }, index) => onsetMs - pWaves[index].onsetMs);
      return Math.max(...cyclesMs) < 1.2 * Math.min(...cyclesMs);
    });
    expectForEach(
      hearts.filter((heart) => listBeats('ventricular')(heart).length === 1),
      ({ timeline }) => timeline.phases,
      ({ id }) => id !== 'hiddenSinus' && id !== 'compensatoryPause',
    );
  });

  test('a spike fires its lead, and starts a wavefront only if it captures', () => {
    expectForEach(
      HEARTS,
      ({ pacingSpikes }) => pacingSpikes,
      ({ timeMs, chamber, capture }, { getState }) => {
        const { firings, atria, ventricles } = getState(timeMs + 5);
        const site = chamber === 'atrial' ? 'paced' : 'ventricularLead';
        return site in firings && site in { ...atria, ...ventricles } === (capture === 'captured');
      },
    );
  });
});

test.each([
  ['atria', 'atrialFibrillation'],
  ['ventricles', 'ventricularFibrillation'],
])('the %s fibrillate only in %s', (chambers, rhythmId) => {
  const rhythmIds = listRhythmIds(({ timeline }) => timeline.fibrillatingChambers === chambers);
  expect(rhythmIds).toEqual([rhythmId]);
});

test('the atria are unknown only where a ventricular rhythm hides them', () => {
  expect(listRhythmIds(({ getState }) => getState(5000).areAtriaUnknown)).toEqual([
    'acceleratedIdioventricular',
    'failureToCapture',
    'idioventricular',
    'torsades',
    'ventricularFibrillation',
    'ventricularPaced',
    'ventricularTachycardia',
  ]);
});

test.each([
  ['sinusPause', ['sinusPause']],
  ['sinusReset', ['pac', 'pjc']],
  ['nodalBlock', ['mobitzI']],
  ['infranodalBlock', ['mobitzII']],
  ['nodalReentry', ['svt']],
  ['rOnT', ['pvc', 'torsades']],
  ['longDelay', ['firstDegreeBlock', 'mobitzII', 'twoToOneBlock']],
  [
    'ventricularRest',
    ['acceleratedIdioventricular', 'failureToCapture', 'idioventricular', 'ventricularPaced'],
  ],
])('the phase %s occurs only in %j', (phaseId, rhythmIds) => {
  const hasPhase = ({ timeline }) => timeline.phases.some(({ id }) => id === phaseId);
  expect(listRhythmIds(hasPhase)).toEqual(rhythmIds);
});

test('every sentence occurs on some strip', () => {
  const usedIds = new Set(HEARTS.flatMap(({ timeline }) => timeline.phases.map(({ id }) => id)));
  expect(Object.keys(PHASE_WORDING).filter((id) => !usedIds.has(id))).toEqual([]);
});

test('each rhythm opens on the phase that defines it', () => {
  const getOpeningId = ({ strip, timeline, getState }) =>
    getState(findOpeningTimeMs(timeline.phases, findFocusMs(strip))).phaseId;
  const entries = RHYTHM_IDS.map((rhythmId) => [
    rhythmId,
    [...new Set(listHearts(rhythmId).map(getOpeningId))].sort().join(' '),
  ]);
  expect(Object.fromEntries(entries)).toEqual({
    normalSinus: 'sinus',
    sinusBradycardia: 'sinus',
    sinusTachycardia: 'sinus',
    sinusArrhythmia: 'sinus',
    sinusPause: 'sinusPause',
    sinusArtefact: 'artifact',
    pac: 'prematureAtrial',
    wanderingPacemaker: 'ectopicAtrial',
    multifocalAtrialTachycardia: 'ectopicAtrial',
    atrialFibrillation: 'atrialFibrillation',
    atrialFlutter: 'flutterBlocked',
    svt: 'nodalReentry',
    preExcitation: 'deltaWave',
    pjc: 'prematureJunctional',
    junctional: 'hiddenRetrograde retrograde',
    acceleratedJunctional: 'hiddenRetrograde retrograde',
    junctionalTachycardia: 'retrograde',
    pvc: 'prematureVentricular rOnT secondVentricularFocus',
    vtRun: 'ventricularTachycardia',
    ventricularTachycardia: 'ventricularTachycardia',
    torsades: 'rOnT',
    ventricularFibrillation: 'ventricularFibrillation',
    asystole: 'asystole',
    idioventricular: 'ventricularFocus',
    acceleratedIdioventricular: 'ventricularFocus',
    ventricularStandstill: 'standstill',
    firstDegreeBlock: 'longDelay',
    mobitzI: 'nodalBlock',
    mobitzII: 'infranodalBlock',
    twoToOneBlock: 'twoToOneBlock',
    completeHeartBlock: 'highCompleteBlock lowCompleteBlock',
    bundleBranchBlock: 'bundleBranchBlock',
    atrialPaced: 'atrialPacing',
    ventricularPaced: 'ventricularPacing',
    avPaced: 'ventricularPacing',
    failureToCapture: 'failedSpike',
    failureToSense: 'refractorySpike',
  });
});

test.each([
  ['normalSinus', /^$/],
  ['pvc', /cannot place a focus/],
  ['completeHeartBlock', /typical places/],
  ['preExcitation', /cannot place the pathway/],
  ['svt', /AVNRT.*AVRT/],
  ['ventricularPaced', /^Grey atria/],
])('the caveat of %s matches %s', (rhythmId, pattern) => {
  expect(listHeartCaveats(listHearts(rhythmId)[0].timeline).join(' ')).toMatch(pattern);
});
