import { createHash } from 'node:crypto';

import { generateStrip } from './generateStrip';
import { RHYTHM_IDS } from './rhythmIds';
import { STRIP_DURATIONS_S } from './strip';

const SEEDS = [...Array(25).keys(), 2 ** 32 - 1];

// Saved misses and the Daily Challenge store only a strip's key. Add hashes; never change one.
const GOLDEN_HASHES = {
  normalSinus: 'b8d4b66428b8f468',
  sinusBradycardia: 'ee6358bb06ee1e04',
  sinusTachycardia: '52e7f20321838392',
  atrialFibrillation: 'b9e4ef6852157ba3',
  atrialFlutter: '7c122c63f57f816f',
  svt: '176c7f4250ac16b1',
  junctional: '73e2d99f5dac25f0',
  pvc: '88dfc27eeb7d43cd',
  ventricularTachycardia: '797e1b2103a63a1d',
  ventricularFibrillation: 'fad3c7807a6fb038',
  asystole: '0a9140c5c8fababa',
  firstDegreeBlock: 'f4bcbb610e4c8226',
  mobitzI: '134126446944aef8',
  mobitzII: '2415877feeceef27',
  completeHeartBlock: '220a843380b27d8c',
};

function hashStrips(rhythmId) {
  const hash = createHash('sha256');
  for (const seed of SEEDS) {
    for (const durationS of STRIP_DURATIONS_S) {
      const strip = generateStrip(rhythmId, seed, durationS);
      const { samples, beats, pWaves, rateBpm, prMs, qrsMs } = strip;
      hash.update(samples).update(JSON.stringify([beats, pWaves, rateBpm, prMs, qrsMs]));
    }
  }
  return hash.digest('hex').slice(0, 16);
}

test.each(RHYTHM_IDS)('%s strips match their golden hash', (rhythmId) => {
  expect(hashStrips(rhythmId)).toBe(GOLDEN_HASHES[rhythmId]);
});
