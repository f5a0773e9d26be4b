import { generateStrip } from '@/ecg/generateStrip';
import { RHYTHM_IDS } from '@/ecg/rhythmIds';

import { simplifySamples } from './simplifySamples';

const TOLERANCE_MV = 0.01;

function findMaxErrorMv(samples, indexes) {
  const errorsMv = indexes.slice(1).flatMap((toIndex, position) => {
    const fromIndex = indexes[position];
    const slope = (samples[toIndex] - samples[fromIndex]) / (toIndex - fromIndex);
    return Array.from(samples.subarray(fromIndex, toIndex), (sampleMv, offset) =>
      Math.abs(samples[fromIndex] + slope * offset - sampleMv),
    );
  });
  return Math.max(...errorsMv);
}

test('a triangle keeps only its corners', () => {
  const samples = Float32Array.of(0, 0, 0, 0.5, 1, 0.5, 0, 0, 0);
  expect(simplifySamples(samples, TOLERANCE_MV)).toEqual([0, 2, 4, 6, 8]);
});

test.each(RHYTHM_IDS)('the polyline of %s is within the tolerance of every sample', (rhythmId) => {
  const { samples } = generateStrip({ rhythmId, seed: 1, durationS: 6, level: 'ward' });
  const indexes = simplifySamples(samples, TOLERANCE_MV);
  expect(findMaxErrorMv(samples, indexes)).toBeLessThanOrEqual(TOLERANCE_MV);
});
