import { createHash } from 'node:crypto';

import { generateStrip } from './generateStrip';
import { RHYTHM_IDS } from './rhythmIds';
import { STRIP_DURATIONS_S, STRIP_LEVELS } from './strip';

const SEEDS = [...Array(25).keys(), 2 ** 32 - 1];

// Saved misses and the Daily Challenge store only a strip's key. Add hashes; never change one.
const GOLDEN_HASHES = {
  normalSinus: { textbook: '64b8300317887169', ward: '6e8bb85542c29cba' },
  sinusBradycardia: { textbook: 'c9c9a711ae13a21e', ward: '17e8bef18411eef7' },
  sinusTachycardia: { textbook: '34fed66784b3b6ab', ward: '3063fbda55424d89' },
  sinusArrhythmia: { textbook: '6f231cd2e9337b7c', ward: 'c83b49f96d671a8b' },
  sinusPause: { textbook: '51687f0042c5017a', ward: 'f4074b8f76500994' },
  sinusArtefact: { textbook: 'e70f8e001dbf609c', ward: '5086698109a4cdb9' },
  atrialFibrillation: { textbook: 'bade946eebb098b4', ward: 'f230a445cd45d24c' },
  atrialFlutter: { textbook: '6b692776410fa232', ward: 'f8e3f8159f5ae50a' },
  svt: { textbook: '3ea0b40f41221864', ward: '0dcd16add42ec875' },
  pac: { textbook: 'b7926f0120619626', ward: 'c2dfa445fdc0b8e3' },
  wanderingPacemaker: { textbook: 'bd66d86f0bad11f5', ward: 'dea1a999d73622e8' },
  multifocalAtrialTachycardia: { textbook: '4644adc0e29ac8d6', ward: '976c60e9ab943831' },
  junctional: { textbook: '494a1cee71680aba', ward: '6d96d1fb75b1c101' },
  acceleratedJunctional: { textbook: '9005bdafd87513b6', ward: '78bcdd1f6a8052dd' },
  junctionalTachycardia: { textbook: 'ce91165761e3412b', ward: '5206ce156cf24d2e' },
  pjc: { textbook: '53b5b31a3b3b6b0f', ward: '787d3b8754b9708c' },
  pvc: { textbook: '3fa289f84d3dd6da', ward: 'd04a7e897a993495' },
  vtRun: { textbook: '89686cd499733856', ward: 'f522dde9440c2e25' },
  ventricularTachycardia: { textbook: '7f989c693d06fab2', ward: '2426b68bd41ca230' },
  torsades: { textbook: 'b939bb158b292745', ward: '0fd666d8feb1cf50' },
  ventricularFibrillation: { textbook: 'e74f7d36c8254ae8', ward: 'c6144b56b562756b' },
  asystole: { textbook: '37cc178b67280a6b', ward: 'a3f4c1d59f4cc513' },
  idioventricular: { textbook: 'b964117f23ace489', ward: 'c600961aef226925' },
  acceleratedIdioventricular: { textbook: 'a692687129c18fda', ward: 'c2a90bacadfdd4e2' },
  ventricularStandstill: { textbook: 'fb1fac5e2c441054', ward: '7d8746df90971abc' },
  firstDegreeBlock: { textbook: '34f38bcc1d295e53', ward: 'eba12f7eefeba103' },
  mobitzI: { textbook: '4541ed108d7d95ea', ward: 'bc88fef851e37d48' },
  mobitzII: { textbook: '997ff6aeb2738979', ward: 'c0f532b7708c39bb' },
  twoToOneBlock: { textbook: '764e3da096dc5dfb', ward: '55a7257047344ec4' },
  completeHeartBlock: { textbook: '0b8b529e25cb8bbd', ward: 'baa89877a66acfa3' },
  bundleBranchBlock: { textbook: '341eaeb34566946b', ward: '9f5229cc32a23901' },
  preExcitation: { textbook: '0edc96ad71156554', ward: '900653f9d9260df8' },
  atrialPaced: { textbook: 'e085b27af161a097', ward: '4c7d0a9fcae17d52' },
  ventricularPaced: { textbook: 'b93e267bb310bc70', ward: '2bcfa72fd0083693' },
  avPaced: { textbook: '9e518889087ca654', ward: '557c2f7cb4888b55' },
  failureToCapture: { textbook: '8f864401e83f6594', ward: 'bcba2744760b6565' },
  failureToSense: { textbook: '83b34488cf77ca9a', ward: '7a39032ba3e2d70a' },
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
