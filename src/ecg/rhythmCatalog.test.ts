import { RHYTHMS } from './rhythmCatalog';

test('no two rhythms share a name', () => {
  const names = RHYTHMS.flatMap(({ name, otherNames }) => [name, ...otherNames]);
  expect(new Set(names.map((name) => name.toLowerCase())).size).toBe(names.length);
});

test.each(RHYTHMS)('the look-alikes of $id are distinct other rhythms', ({ id, lookAlikes }) => {
  const rhythmIds = [id, ...lookAlikes.map(({ rhythmId }) => rhythmId)];
  expect(new Set(rhythmIds).size).toBe(rhythmIds.length);
});

test('fixed wording gives no interval in a unit, which the setting could not change', () => {
  expect(JSON.stringify(RHYTHMS).match(/.{20}\d m?s\b/g)).toBeNull();
});
