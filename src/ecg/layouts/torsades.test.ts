import { assertForBothLevels, expectWithin } from '@test/strips/stripAssertions';
import { measureHeightMv } from '@test/strips/waveMeasures';

/** The signed height of each whole complex of the run in the marked six seconds. */
function measureRunHeightsMv(strip) {
  return strip.beats
    .filter(({ origin, qrs }) => origin === 'ventricular' && qrs.endMs < 6000)
    .map(({ qrs }) => measureHeightMv(strip, qrs));
}

test('it opens with two sinus beats whose QT is at least 540 ms', () => {
  assertForBothLevels('torsades', ({ beats }) => {
    expect(beats.slice(0, 3).map(({ origin }) => origin)).toEqual([
      'sinus',
      'sinus',
      'ventricular',
    ]);
    expectWithin(beats[0].tWave.endMs - beats[0].qrs.onsetMs, 540, 660);
  });
});

test('the run starts on the T wave', () => {
  assertForBothLevels('torsades', ({ beats: [, { tWave }, { qrs }] }) =>
    expectWithin(qrs.onsetMs, tWave.onsetMs, tWave.endMs),
  );
});

test('tall complexes are drawn pointing each way', () => {
  assertForBothLevels('torsades', (strip) => {
    const heightsMv = measureRunHeightsMv(strip);
    expectWithin([Math.max(...heightsMv), -Math.min(...heightsMv)], 0.35, Infinity);
  });
});

test('the waist is drawn under 40% as tall as the tallest complex', () => {
  assertForBothLevels('torsades', (strip) => {
    const sizesMv = measureRunHeightsMv(strip).map(Math.abs);
    expect(Math.min(...sizesMv) / Math.max(...sizesMv)).toBeLessThan(0.4);
  });
});
