import { findStrip } from '@test/findings/sampleStrips';

import { explainBroaderAnswer } from './broaderAnswers';
import { RHYTHM_IDS } from './rhythmIds';

test('on Textbook strips, exactly these answers are true but broader', () => {
  const pairs = RHYTHM_IDS.flatMap((rhythmId) =>
    RHYTHM_IDS.filter((chosenId) =>
      explainBroaderAnswer({ rhythmId, seed: 1, durationS: 6, level: 'textbook' }, chosenId),
    ).map((chosenId) => `${chosenId} for ${rhythmId}`),
  );
  expect(pairs).toEqual([
    'normalSinus for sinusArrhythmia',
    'normalSinus for sinusArtefact',
    'svt for multifocalAtrialTachycardia',
    'svt for junctionalTachycardia',
    'ventricularTachycardia for vtRun',
    'ventricularTachycardia for torsades',
    'asystole for ventricularStandstill',
    'mobitzI for twoToOneBlock',
    'mobitzII for twoToOneBlock',
    'normalSinus for bundleBranchBlock',
    'ventricularPaced for failureToCapture',
    'ventricularPaced for failureToSense',
  ]);
});

describe.each(['firstDegreeBlock', 'pvc'])('for %s on a slow sinus rhythm', (rhythmId) => {
  const strip = findStrip(rhythmId, 'ward', ({ rateBpm }) => rateBpm < 58);

  test('sinus bradycardia is broader', () => {
    expect(explainBroaderAnswer(strip, 'sinusBradycardia')).toContain('underlying rhythm');
  });

  test('sinus tachycardia is simply wrong', () => {
    expect(explainBroaderAnswer(strip, 'sinusTachycardia')).toBeNull();
  });
});
