import { createRateOptions } from './rateOptions';

test('options move apart when pauses put the six-second count far from the mean rate', () => {
  const beats = [1300, 2250, 3600, 4570].map((peakMs) => ({ peakMs }));
  const { options } = createRateOptions({ seed: 1, rateBpm: 55, beats });
  expect(options.slice(0, 3).map(({ label }) => label)).toEqual([
    'About 55 bpm',
    'About 100 bpm',
    'About 145 bpm',
  ]);
});
