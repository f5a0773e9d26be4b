import { createHash } from 'node:crypto';

import { generateStrip } from './generateStrip';
import { RHYTHM_IDS } from './rhythmIds';
import { STRIP_DURATIONS_S, STRIP_LEVELS } from './strip';

const SEEDS = [...Array(25).keys(), 2 ** 32 - 1];

// Saved misses and the Daily Challenge store only a strip's key. Add hashes; never change one.
const GOLDEN_HASHES = {
  normalSinus: { textbook: '64b8300317887169', ward: '9f68fa4d61aab8ca' },
  sinusBradycardia: { textbook: 'c9c9a711ae13a21e', ward: '564a5e9e332dce52' },
  sinusTachycardia: { textbook: '34fed66784b3b6ab', ward: '806f5eec55dc89ea' },
  sinusArrhythmia: { textbook: '6f231cd2e9337b7c', ward: '53ab50a9187a94b3' },
  sinusPause: { textbook: '51687f0042c5017a', ward: '6d2be4e76715509b' },
  sinusArtefact: { textbook: 'e70f8e001dbf609c', ward: '5966ad3cb8881711' },
  atrialFibrillation: { textbook: 'bade946eebb098b4', ward: 'c9257d6225dab8c5' },
  atrialFlutter: { textbook: '6b692776410fa232', ward: '8110214963926815' },
  svt: { textbook: '3ea0b40f41221864', ward: '34a3be265c9e57d8' },
  pac: { textbook: 'b7926f0120619626', ward: 'ca6c8f8d7691576a' },
  wanderingPacemaker: { textbook: 'bd66d86f0bad11f5', ward: '1956b3fb760c325b' },
  multifocalAtrialTachycardia: { textbook: '4644adc0e29ac8d6', ward: 'e05b56663c6e0a04' },
  junctional: { textbook: '494a1cee71680aba', ward: '43767eff1bf040a9' },
  acceleratedJunctional: { textbook: '9005bdafd87513b6', ward: '9c677bedbdfb5d1e' },
  junctionalTachycardia: { textbook: 'ce91165761e3412b', ward: '1714a1a532e17fd8' },
  pjc: { textbook: '53b5b31a3b3b6b0f', ward: 'e3f0f99d5356a761' },
  pvc: { textbook: '3fa289f84d3dd6da', ward: '752c3b88bb90f764' },
  vtRun: { textbook: '89686cd499733856', ward: '3c63020d3cce32d4' },
  ventricularTachycardia: { textbook: '7f989c693d06fab2', ward: 'b34b37882dda7746' },
  torsades: { textbook: '080fc5b57be76760', ward: '85349918c2920d8c' },
  ventricularFibrillation: { textbook: 'e74f7d36c8254ae8', ward: '78af67b420bba11f' },
  asystole: { textbook: '37cc178b67280a6b', ward: 'bec221859eb4984e' },
  idioventricular: { textbook: 'b964117f23ace489', ward: '7bb9d3fc0781fb68' },
  acceleratedIdioventricular: { textbook: 'a692687129c18fda', ward: 'd8a7f4001cb12a7f' },
  ventricularStandstill: { textbook: 'fb1fac5e2c441054', ward: '4f6213c1affd6197' },
  firstDegreeBlock: { textbook: '34f38bcc1d295e53', ward: '0ae1cdb3de8f12e4' },
  mobitzI: { textbook: '4541ed108d7d95ea', ward: '4cbbf2eef86b19c8' },
  mobitzII: { textbook: '997ff6aeb2738979', ward: '268998bf86187f42' },
  twoToOneBlock: { textbook: '764e3da096dc5dfb', ward: '9471222d88537e09' },
  completeHeartBlock: { textbook: '0b8b529e25cb8bbd', ward: '27a5c433531b7568' },
  bundleBranchBlock: { textbook: '341eaeb34566946b', ward: '139f5e5ddce241e0' },
  preExcitation: { textbook: '0edc96ad71156554', ward: '8eb2332ec4eccb21' },
  atrialPaced: { textbook: 'e085b27af161a097', ward: '2e932af665a26c89' },
  ventricularPaced: { textbook: 'b93e267bb310bc70', ward: '376f91071f444cd7' },
  avPaced: { textbook: '9e518889087ca654', ward: '3912023dccae0ef3' },
  failureToCapture: { textbook: '8f864401e83f6594', ward: '4436ad31e65c6d1f' },
  failureToSense: { textbook: '83b34488cf77ca9a', ward: '2277e73fa87f8d5a' },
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
