import { applyFraming, getFraming } from './framing';

function frameSamples(values) {
  const samples = Float32Array.from(values);
  return [...applyFraming(samples, getFraming(samples))].map((mv) => Number(mv.toFixed(2)));
}

test('a trace that fits is left as it is', () => {
  expect(frameSamples([-1, 0, 1.5])).toEqual([-1, 0, 1.5]);
});

test('a trace that is too deep is raised, and keeps its size', () => {
  expect(frameSamples([-1.5, 0, 1])).toEqual([-1.2, 0.3, 1.3]);
});

test('a trace that is too tall is lowered, and keeps its size', () => {
  expect(frameSamples([-0.5, 0, 2.2])).toEqual([-0.7, -0.2, 2]);
});

test('a trace that spans more than the paper is shrunk to fill it', () => {
  expect(frameSamples([-3.2, 0, 3.2])).toEqual([-1.2, 0.4, 2]);
});
