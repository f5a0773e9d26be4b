import * as facts from './stripFacts';

const { hasBeats, hasConstantPr, hasNoBeats, isNarrow, isRegular, isWide } = facts;

const hasRate =
  (minBpm, maxBpm) =>
  ({ strip }) =>
    strip.rateBpm >= minBpm && strip.rateBpm <= maxBpm;
const hasNoSinusOrFlutterWaves = (measured) =>
  measured.uprightCount === 0 && !facts.hasFlutterWaves(measured) && !measured.strip.fibrillation;
const hasIsolatedEarlyBeats = ({ run }) => run.length === 1 || run.length === 2;
const hasSuddenPause = (measured) =>
  facts.hasNoEarlyBeats(measured) &&
  measured.pShapeCount === 1 &&
  !facts.variesSmoothly(measured) &&
  facts.listPausesMs(measured).length > 0;
const hasMobitzPWaves = (measured) =>
  facts.hasDroppedBeats(measured) && !facts.hasTwoPWavesPerQrs(measured);

const UNPACED = { qrs: hasBeats, pacing: facts.hasNoSpikes };
const ARREST = { ...UNPACED, qrs: hasNoBeats };
const SINUS = {
  ...UNPACED,
  regularity: isRegular,
  pWaves: (measured) => facts.hasOneUprightPPerQrs(measured) && !facts.hasArtifact(measured),
  pr: hasConstantPr(120, 200),
};
const JUNCTIONAL = {
  ...UNPACED,
  regularity: isRegular,
  pWaves: hasNoSinusOrFlutterWaves,
  qrs: isNarrow,
};
const MULTIFOCAL = { ...UNPACED, pWaves: ({ pShapeCount }) => pShapeCount >= 3 };
const IDIOVENTRICULAR = {
  ...UNPACED,
  regularity: isRegular,
  pWaves: facts.hasNoVisiblePWaves,
  qrs: isWide,
};

/** The textbook restated in raw measurements. A criterion left out may never be the reason. */
export const TEXTBOOK = {
  normalSinus: { ...SINUS, rate: hasRate(60, 100), qrs: isNarrow },
  sinusBradycardia: { ...SINUS, rate: hasRate(1, 59) },
  sinusTachycardia: { ...SINUS, rate: hasRate(101, Infinity) },
  sinusArrhythmia: { ...SINUS, regularity: facts.variesSmoothly },
  sinusPause: { ...SINUS, regularity: hasSuddenPause },
  sinusArtefact: { ...SINUS, pWaves: facts.hasArtifact, qrs: isNarrow },
  atrialFibrillation: {
    ...UNPACED,
    regularity: (measured) => !measured.isRegular,
    pWaves: facts.hasNoVisiblePWaves,
  },
  atrialFlutter: { ...UNPACED, pWaves: facts.hasFlutterWaves },
  svt: { ...JUNCTIONAL, rate: hasRate(150, 250) },
  pac: {
    ...UNPACED,
    regularity: hasIsolatedEarlyBeats,
    pWaves: ({ earlyBeats }) => earlyBeats.every(({ leadingP, gapMs }) => leadingP && gapMs >= 120),
    qrs: isNarrow,
  },
  wanderingPacemaker: { ...MULTIFOCAL, rate: hasRate(1, 100) },
  multifocalAtrialTachycardia: { ...MULTIFOCAL, rate: hasRate(101, Infinity) },
  junctional: { ...JUNCTIONAL, rate: hasRate(40, 60) },
  acceleratedJunctional: { ...JUNCTIONAL, rate: hasRate(60, 100) },
  junctionalTachycardia: { ...JUNCTIONAL, rate: hasRate(101, 149) },
  pjc: {
    ...UNPACED,
    regularity: hasIsolatedEarlyBeats,
    pWaves: ({ earlyBeats }) => earlyBeats.every(({ leadingP, gapMs }) => !leadingP || gapMs < 120),
    qrs: isNarrow,
  },
  pvc: {
    ...UNPACED,
    qrs: (measured) => facts.areOnlyEarlyBeatsWide(measured) && hasIsolatedEarlyBeats(measured),
  },
  vtRun: {
    ...UNPACED,
    qrs: (measured) =>
      facts.areOnlyEarlyBeatsWide(measured) && measured.run.length >= 3 && !measured.isTwisting,
  },
  ventricularTachycardia: {
    ...UNPACED,
    rate: hasRate(101, Infinity),
    regularity: isRegular,
    pWaves: (measured) => !facts.hasPBeforeEveryQrs(measured),
    qrs: isWide,
  },
  torsades: { ...UNPACED, qrs: ({ isTwisting, beats }) => isTwisting && beats[0].qtMs >= 500 },
  ventricularFibrillation: { ...ARREST, regularity: ({ isOscillating }) => isOscillating },
  asystole: {
    ...ARREST,
    regularity: ({ isOscillating }) => !isOscillating,
    pWaves: facts.hasNoVisiblePWaves,
  },
  idioventricular: { ...IDIOVENTRICULAR, rate: hasRate(20, 40) },
  acceleratedIdioventricular: { ...IDIOVENTRICULAR, rate: hasRate(40, 100) },
  ventricularStandstill: { ...ARREST, pWaves: ({ uprightCount }) => uprightCount > 0 },
  firstDegreeBlock: {
    ...UNPACED,
    pWaves: (measured) =>
      facts.hasUprightPBeforeRegularBeats(measured) &&
      measured.blockedCount === 0 &&
      measured.pShapeCount < 3,
    pr: hasConstantPr(201, Infinity),
  },
  mobitzI: {
    ...UNPACED,
    regularity: hasMobitzPWaves,
    pWaves: hasMobitzPWaves,
    pr: (measured) => !hasConstantPr(0, Infinity)(measured),
  },
  mobitzII: { ...UNPACED, pWaves: hasMobitzPWaves, pr: hasConstantPr(120, Infinity) },
  twoToOneBlock: { ...UNPACED, pWaves: facts.hasTwoPWavesPerQrs },
  completeHeartBlock: {
    ...UNPACED,
    regularity: isRegular,
    pWaves: ({ isDissociated }) => isDissociated,
  },
  bundleBranchBlock: { ...SINUS, pr: hasConstantPr(120, Infinity), qrs: isWide },
  preExcitation: { ...SINUS, pr: hasConstantPr(0, 119), qrs: facts.hasDeltaWaves },
  atrialPaced: { pacing: facts.isPacedIn({ atrium: true, ventricle: false }) },
  ventricularPaced: { pacing: facts.isPacedIn({ atrium: false, ventricle: true }) },
  avPaced: { pacing: facts.isPacedIn({ atrium: true, ventricle: true }) },
  failureToCapture: { pacing: ({ spikes }) => spikes.loneCount > 0 },
  failureToSense: { pacing: ({ spikes }) => spikes.inBeatCount > 0 },
};
