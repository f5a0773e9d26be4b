import { RHYTHM_IDS } from '@/ecg/rhythmIds';
import { getCachedStrip } from '@test/strips/stripCache';

import { listFailedChecks } from './compareReading';
import { stretchTime } from './distortStrip';
import { getPaper } from './paper';
import { readStrip } from './readStrip';

const SEED = 1;

function checkStrip(strip) {
  return listFailedChecks(readStrip(getPaper(strip)), strip);
}

describe('a mislabeled strip', () => {
  test.each(RHYTHM_IDS)('of %s fails under each of the other names', (rhythmId) => {
    const strip = getCachedStrip(rhythmId, SEED, 6);
    const reading = readStrip(getPaper(strip));

    const passingLabels = RHYTHM_IDS.filter(
      (label) => !listFailedChecks(reading, { ...strip, rhythmId: label }).includes('name'),
    );

    expect(passingLabels).toEqual([rhythmId]);
  });
});

describe('a misstated figure', () => {
  test.each([
    ['rate', 'rateBpm', 3],
    ['rate', 'rateBpm', -3],
    ['pr', 'prMs', 40],
    ['pr', 'prMs', -40],
    ['qrs', 'qrsMs', 40],
    ['qrs', 'qrsMs', -40],
  ])('fails the %s check when %s is off by %d', (check, field, error) => {
    const strip = getCachedStrip('normalSinus', SEED, 6);

    expect(checkStrip({ ...strip, [field]: strip[field] + error })).toEqual([check]);
  });

  test('fails when it is a PR that the trace lacks', () => {
    const strip = getCachedStrip('atrialFibrillation', SEED, 6);

    expect(checkStrip({ ...strip, prMs: 160 })).toEqual(['pr']);
  });

  test('fails when it omits a PR that the trace has', () => {
    const strip = getCachedStrip('normalSinus', SEED, 6);

    expect(checkStrip({ ...strip, prMs: null })).toEqual(['pr']);
  });
});

test('a trace at the wrong time scale fails every check', () => {
  const strip = stretchTime(getCachedStrip('normalSinus', SEED, 6), 1.6);

  expect(checkStrip(strip)).toEqual(['name', 'rate', 'pr', 'qrs']);
});
