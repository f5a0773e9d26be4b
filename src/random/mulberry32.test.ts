import { createRandom } from './mulberry32';

const drawValues = (random, count) => Array.from({ length: count }, random);

test('a positive startIndex skips that many values', () => {
  expect(drawValues(createRandom(7, 3), 2)).toEqual(drawValues(createRandom(7), 5).slice(3));
});

test('a negative startIndex leads into the start of the stream', () => {
  expect(drawValues(createRandom(7, -3), 5).slice(3)).toEqual(drawValues(createRandom(7), 2));
});
