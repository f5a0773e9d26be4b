import { TRACE_MAX_MV, TRACE_MIN_MV } from '@/ecg/paperScale';
import { expectWithin } from '@test/strips/stripAssertions';

import { scaleToTraceLimits } from './voltageRange';

test('leaves a trace that fits unchanged', () => {
  expect([...scaleToTraceLimits(Float32Array.of(-1, 1.5))]).toEqual([-1, 1.5]);
});

test.each([4, -4])('scales a trace that reaches %d mV to fit, without clipping', (peakMv) => {
  const samples = scaleToTraceLimits(Float32Array.of(peakMv, 0.75 * peakMv));
  expectWithin([...samples], TRACE_MIN_MV, TRACE_MAX_MV);
  expect(samples[1] / samples[0]).toBeCloseTo(0.75);
});
