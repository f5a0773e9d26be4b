import { createHash } from 'node:crypto';

import { generateStrip } from './generateStrip';
import { RHYTHM_IDS } from './rhythmIds';
import { STRIP_DURATIONS_S, STRIP_LEVELS } from './strip';

const SEEDS = [...Array(25).keys(), 2 ** 32 - 1];

// Saved misses and the Daily Challenge store only a strip's key. Add hashes; never change one.
const GOLDEN_HASHES = {
  normalSinus: { textbook: '64b8300317887169', ward: 'f57f664596237ba9' },
  sinusBradycardia: { textbook: 'c9c9a711ae13a21e', ward: '45b7d6ef0a9b690e' },
  sinusTachycardia: { textbook: '34fed66784b3b6ab', ward: 'd451e43ccf0a6a47' },
  sinusArrhythmia: { textbook: '6f231cd2e9337b7c', ward: '87c5e44064f40219' },
  sinusPause: { textbook: '51687f0042c5017a', ward: 'a5d56852ae0d7727' },
  sinusArtefact: { textbook: 'e70f8e001dbf609c', ward: 'd01e719e114cffb2' },
  atrialFibrillation: { textbook: 'bade946eebb098b4', ward: '7f013547a154b3fd' },
  atrialFlutter: { textbook: '6b692776410fa232', ward: '7774d8f3b33a42e1' },
  svt: { textbook: '3ea0b40f41221864', ward: '0a30c49bb5d93a6e' },
  pac: { textbook: 'b7926f0120619626', ward: 'efbe77e767f346f0' },
  wanderingPacemaker: { textbook: 'bd66d86f0bad11f5', ward: '7feff1cbe2e5929f' },
  multifocalAtrialTachycardia: { textbook: '4644adc0e29ac8d6', ward: 'c37e94af1d781b2b' },
  junctional: { textbook: '494a1cee71680aba', ward: 'e4b99b70243f6c2f' },
  acceleratedJunctional: { textbook: '9005bdafd87513b6', ward: '5f36feb881fad5db' },
  junctionalTachycardia: { textbook: 'ce91165761e3412b', ward: '97a87ad1d43d7ee9' },
  pjc: { textbook: '53b5b31a3b3b6b0f', ward: '4b67cf76a1c82373' },
  pvc: { textbook: '3fa289f84d3dd6da', ward: '3b677eb058b83653' },
  vtRun: { textbook: '89686cd499733856', ward: '7d5e4de9fab5bcc9' },
  ventricularTachycardia: { textbook: '7f989c693d06fab2', ward: '2426b68bd41ca230' },
  torsades: { textbook: 'b939bb158b292745', ward: '4ffb447bf20002b6' },
  ventricularFibrillation: { textbook: 'e74f7d36c8254ae8', ward: 'c5ab12fb9ed1b5d1' },
  asystole: { textbook: '37cc178b67280a6b', ward: 'a3f4c1d59f4cc513' },
  idioventricular: { textbook: 'b964117f23ace489', ward: 'c600961aef226925' },
  acceleratedIdioventricular: { textbook: 'a692687129c18fda', ward: 'c2a90bacadfdd4e2' },
  ventricularStandstill: { textbook: 'fb1fac5e2c441054', ward: '7d8746df90971abc' },
  firstDegreeBlock: { textbook: '34f38bcc1d295e53', ward: 'b85326fa370fac88' },
  mobitzI: { textbook: '4541ed108d7d95ea', ward: 'bc88fef851e37d48' },
  mobitzII: { textbook: '997ff6aeb2738979', ward: '93b14f0e0b80d5b6' },
  twoToOneBlock: { textbook: '764e3da096dc5dfb', ward: '5af4e75989c65452' },
  completeHeartBlock: { textbook: '0b8b529e25cb8bbd', ward: '7410c39884d22835' },
  bundleBranchBlock: { textbook: '341eaeb34566946b', ward: 'b3d504012ca6eeaf' },
  preExcitation: { textbook: '0edc96ad71156554', ward: '059252c1049ffb2d' },
  atrialPaced: { textbook: 'e085b27af161a097', ward: '34936cc491381531' },
  ventricularPaced: { textbook: 'b93e267bb310bc70', ward: '2bcfa72fd0083693' },
  avPaced: { textbook: '9e518889087ca654', ward: '557c2f7cb4888b55' },
  failureToCapture: { textbook: '8f864401e83f6594', ward: 'bcba2744760b6565' },
  failureToSense: { textbook: '34636a6e9e8c9851', ward: '114b90a2e38f83b4' },
};

// The pinned fields are listed, so that an event can gain a field without changing a hash.
function getPinnedBeat({ origin, isPremature, qrs, peakMs, tWave, prMs }) {
  return { origin: isPremature ? 'premature' : origin, qrs, peakMs, tWave, prMs };
}

function getPinnedPWave({ onsetMs, endMs, polarity, conduction }) {
  return { onsetMs, endMs, polarity, conduction };
}

function hashStrips(rhythmId, level) {
  const hash = createHash('sha256');
  for (const seed of SEEDS) {
    for (const durationS of STRIP_DURATIONS_S) {
      const strip = generateStrip({ rhythmId, seed, durationS, level });
      const { samples, beats, pWaves, prMs, qrsMs, pacingSpikes, artifacts } = strip;
      const events = [beats.map(getPinnedBeat), pWaves.map(getPinnedPWave), prMs, qrsMs];
      hash.update(samples).update(JSON.stringify([...events, ...pacingSpikes, ...artifacts]));
    }
  }
  return hash.digest('hex').slice(0, 16);
}

describe.each(STRIP_LEVELS)('%s', (level) => {
  test.each(RHYTHM_IDS)('%s strips match their golden hash', (rhythmId) => {
    expect(hashStrips(rhythmId, level)).toBe(GOLDEN_HASHES[rhythmId][level]);
  });
});
