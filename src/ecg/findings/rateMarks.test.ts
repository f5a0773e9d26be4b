import { markLargeBoxes, markSixSeconds } from './rateMarks';

const createStrip = (peaksMs) => ({ beats: peaksMs.map((peakMs) => ({ peakMs })) });

test('boxes are counted from the R wave nearest a heavy line, to the nearest small box', () => {
  expect(markLargeBoxes(createStrip([330, 1005, 1680, 2355])).marks).toEqual([
    { kind: 'band', fromMs: 1005, toMs: 1680, text: '3.4 large boxes' },
    { kind: 'bracket', fromMs: 1005, toMs: 1205, text: '1' },
    { kind: 'bracket', fromMs: 1205, toMs: 1405, text: '2' },
    { kind: 'bracket', fromMs: 1405, toMs: 1605, text: '3' },
  ]);
});

test('only the complexes in the first six seconds are numbered', () => {
  expect(markSixSeconds(createStrip([1900, 3900, 5900, 7900])).marks).toEqual([
    { kind: 'caption', atMs: 1900, text: '1', isCount: true },
    { kind: 'caption', atMs: 3900, text: '2', isCount: true },
    { kind: 'caption', atMs: 5900, text: '3', isCount: true },
  ]);
});
