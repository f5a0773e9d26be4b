import { createRandom } from '@/random/mulberry32';

import { sampleLayout } from './sampleLayout';

const context = { random: createRandom(1), durationMs: 6000, breathing: () => 0 };

test('draws again after a rejected layout', () => {
  const layout = { complexes: [], pWaves: [] };
  const layOut = jest.fn().mockReturnValueOnce(null).mockReturnValue(layout);
  expect(sampleLayout(layOut, context)).toBe(layout);
});

test('throws instead of hanging when every layout is rejected', () => {
  expect(() => sampleLayout(() => null, context)).toThrow('no acceptable layout');
});
