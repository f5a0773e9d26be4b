import { getMonitorRateBpm } from './monitorRate';

function createTrace(peaksMs, rhythmId = 'asystole') {
  return { beats: peaksMs.map((peakMs) => ({ peakMs })), rhythmId };
}

const SPEEDING_UP = createTrace([0, 1000, 2000, 3000, 4000, 4500, 5000, 5500, 6000]);

test('there is no rate before the second beat', () => {
  expect(getMonitorRateBpm(SPEEDING_UP, 999)).toBeNull();
});

test('beats that are still to come do not count', () => {
  expect(getMonitorRateBpm(SPEEDING_UP, 4499)).toBe(60);
});

test('the rate lags a change, since it averages four intervals', () => {
  expect(getMonitorRateBpm(SPEEDING_UP, 5000)).toBe(80);
});

test('older intervals are forgotten', () => {
  expect(getMonitorRateBpm(SPEEDING_UP, 6000)).toBe(120);
});

test('the rate is held through a pause', () => {
  expect(getMonitorRateBpm(SPEEDING_UP, 9000)).toBe(120);
});

test('the rate is 0 after four seconds without a beat', () => {
  expect(getMonitorRateBpm(SPEEDING_UP, 10_001)).toBe(0);
});

test('there is no rate after four seconds of VF', () => {
  expect(getMonitorRateBpm(createTrace([0, 1000], 'ventricularFibrillation'), 5001)).toBeNull();
});
