import { measureFigure, REAL_FIGURES } from './realFigures';
import { expectWithin } from './stripAssertions';

const SEED_COUNT = 120;
const AMPLITUDES = REAL_FIGURES.filter(({ name }) => /mV$|^f-wave RMS|^Size/.test(name));

test.each(REAL_FIGURES)(
  '$rhythmId: median $name is within the real 5th to 95th percentile',
  (figure) => {
    const [, median] = measureFigure(figure, SEED_COUNT);
    expectWithin(median, figure.real[0], figure.real[2]);
  },
);

test.each(AMPLITUDES)('$rhythmId: $name spreads over at least half the real range', (figure) => {
  const [fifth, , ninetyFifth] = measureFigure(figure, SEED_COUNT);
  expect(ninetyFifth - fifth).toBeGreaterThanOrEqual((figure.real[2] - figure.real[0]) / 2);
});
