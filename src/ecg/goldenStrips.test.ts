import { createHash } from 'node:crypto';

import { generateStrip } from './generateStrip';
import { RHYTHM_IDS } from './rhythmIds';
import { STRIP_DURATIONS_S } from './strip';

const SEEDS = [...Array(25).keys(), 2 ** 32 - 1];

// Saved misses and the Daily Challenge store only a strip's key. Add hashes; never change one.
const GOLDEN_HASHES = {
  normalSinus: '64b8300317887169',
  sinusBradycardia: 'c9c9a711ae13a21e',
  sinusTachycardia: '34fed66784b3b6ab',
  atrialFibrillation: 'bade946eebb098b4',
  atrialFlutter: '6b692776410fa232',
  svt: '3ea0b40f41221864',
  junctional: '494a1cee71680aba',
  pvc: '3fa289f84d3dd6da',
  ventricularTachycardia: '7f989c693d06fab2',
  ventricularFibrillation: 'e74f7d36c8254ae8',
  asystole: '37cc178b67280a6b',
  firstDegreeBlock: '34f38bcc1d295e53',
  mobitzI: '4541ed108d7d95ea',
  mobitzII: '997ff6aeb2738979',
  completeHeartBlock: '0b8b529e25cb8bbd',
};

// The pinned fields are listed, so that an event can gain a field without changing a hash.
function getPinnedBeat({ origin, isPremature, qrs, peakMs, tWave, prMs }) {
  return { origin: isPremature ? 'premature' : origin, qrs, peakMs, tWave, prMs };
}

function getPinnedPWave({ onsetMs, endMs, polarity, conduction }) {
  return { onsetMs, endMs, polarity, conduction };
}

function hashStrips(rhythmId) {
  const hash = createHash('sha256');
  for (const seed of SEEDS) {
    for (const durationS of STRIP_DURATIONS_S) {
      const strip = generateStrip({ rhythmId, seed, durationS, level: 'textbook' });
      const { samples, beats, pWaves, prMs, qrsMs } = strip;
      const events = [beats.map(getPinnedBeat), pWaves.map(getPinnedPWave), prMs, qrsMs];
      hash.update(samples).update(JSON.stringify(events));
    }
  }
  return hash.digest('hex').slice(0, 16);
}

test.each(RHYTHM_IDS)('%s strips match their golden hash', (rhythmId) => {
  expect(hashStrips(rhythmId)).toBe(GOLDEN_HASHES[rhythmId]);
});
