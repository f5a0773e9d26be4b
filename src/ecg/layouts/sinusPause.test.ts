import { isWithinWave } from '@/ecg/waveSpan';
import { getMean } from '@test/strips/statistics';
import { assertForBothLevels, expectWithin } from '@test/strips/stripAssertions';

function findPause({ beats, rrMs }) {
  const pauseMs = Math.max(...rrMs);
  const index = rrMs.indexOf(pauseMs);
  return { pauseMs, before: beats.slice(0, index + 1), after: beats.slice(index + 1) };
}

test('one interval lasts over two seconds', () => {
  assertForBothLevels('sinusPause', ({ rrMs }) =>
    expect(rrMs.filter((ms) => ms > 2000)).toHaveLength(1),
  );
});

test('the pause is no multiple of the cycle, so it is not exit block', () => {
  assertForBothLevels('sinusPause', (strip) => {
    const { pauseMs } = findPause(strip);
    const cycleMs = getMean(strip.rrMs.filter((ms) => ms < pauseMs));
    expectWithin(pauseMs % cycleMs, 120, cycleMs - 120);
  });
});

test('three beats precede the pause, and two follow it in the marked six seconds', () => {
  assertForBothLevels('sinusPause', (strip) => {
    const { before, after } = findPause(strip);
    expect(before.length).toBeGreaterThanOrEqual(3);
    expect(after[1].peakMs).toBeLessThan(6000);
  });
});

test('the pause holds only the P wave of the beat that ends it', () => {
  assertForBothLevels('sinusPause', (strip) => {
    const { before, after } = findPause(strip);
    const pause = { onsetMs: before.at(-1).peakMs, endMs: after[0].peakMs };
    expect(strip.pWaves.filter(({ onsetMs }) => isWithinWave(onsetMs, pause))).toHaveLength(1);
  });
});
