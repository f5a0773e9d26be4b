import { addDays } from '@/calendar/localDate';
import { CORE_RHYTHM_IDS } from '@/ecg/rhythmIds';
import { isAmbiguousStrip } from '@/ecg/screenStrip';

import { createDailySet } from './dailySet';

function listStripKeys(date) {
  return createDailySet(date).map(({ stripKey }) => stripKey);
}

const yearOfSets = Array.from({ length: 365 }, (_, day) =>
  listStripKeys(addDays('2027-01-01', day)),
);

test('the set of a date is the same in every release', () => {
  const keys = listStripKeys('2027-01-07').map(({ rhythmId, seed }) => `${rhythmId} ${seed}`);
  expect(keys).toEqual([
    'ventricularFibrillation 196543172',
    'firstDegreeBlock 454260344',
    'svt 2718524410',
    'mobitzII 152685275',
    'sinusBradycardia 4032212274',
  ]);
});

test('each set has five different rhythms', () => {
  for (const set of yearOfSets) expect(new Set(set.map(({ rhythmId }) => rhythmId)).size).toBe(5);
});

test('no strip of a year could pass for another rhythm', () => {
  expect(yearOfSets.flat().filter(isAmbiguousStrip)).toEqual([]);
});

test('no seed repeats within a year', () => {
  expect(new Set(yearOfSets.flat().map(({ seed }) => seed)).size).toBe(365 * 5);
});

test.each(CORE_RHYTHM_IDS)('%s appears on about a third of days', (rhythmId) => {
  const dayCount = yearOfSets.flat().filter((key) => key.rhythmId === rhythmId).length;
  expect(Math.abs(dayCount - 365 / 3)).toBeLessThan(30);
});
