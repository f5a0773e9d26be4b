import { assertForStrips, expectWithin } from '@test/strips/stripAssertions';
import { measureHeightMv } from '@test/strips/waveMeasures';

/** Each PVC with its intervals, in sinus cycles. */
function listPvcs({ beats, rrMs }) {
  const cycleMs = rrMs.find((_, index) => beats[index].origin === beats[index + 1].origin);
  return beats
    .map((beat, index) => ({
      ...beat,
      coupling: rrMs[index - 1] / cycleMs,
      pause: rrMs[index] / cycleMs,
    }))
    .filter(({ isPremature }) => isPremature);
}

/** N for each sinus beat and V for each PVC. */
function formatBeats(beats) {
  return beats.map(({ isPremature }) => (isPremature ? 'V' : 'N')).join('');
}

test('regression: every premature beat comes early', () => {
  assertForStrips('pvc', (strip) => {
    expectWithin(
      listPvcs(strip).map(({ coupling }) => coupling),
      0.55,
      0.8,
    );
  });
});

test('the beats on either side of a PVC are two cycles apart', () => {
  assertForStrips('pvc', (strip) => {
    expectWithin(
      listPvcs(strip).map(({ coupling, pause }) => coupling + pause),
      1.95,
      2.05,
    );
  });
});

test('the T wave of a PVC is drawn opposite to its QRS', () => {
  assertForStrips('pvc', (strip) => {
    const products = listPvcs(strip).map(
      ({ qrs, tWave }) => measureHeightMv(strip, qrs) * measureHeightMv(strip, tWave),
    );
    expectWithin(products, -Infinity, -0.05);
  });
});

test('the marked six seconds hold two sinus beats, a PVC and the next sinus beat', () => {
  assertForStrips('pvc', ({ beats }) => {
    expect(formatBeats(beats.filter(({ peakMs }) => peakMs < 6000))).toContain('NNVN');
  });
});

test('PVCs are never consecutive, first or last', () => {
  assertForStrips('pvc', ({ beats }) => expect(formatBeats(beats)).not.toMatch(/VV|^V|V$/));
});
