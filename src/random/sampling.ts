import { UINT32_RANGE, type Random } from './mulberry32';

export function sampleUniform(random: Random, min: number, max: number): number {
  return min + random() * (max - min);
}

/** Both bounds are inclusive. */
export function sampleInteger(random: Random, min: number, max: number): number {
  return min + Math.floor(random() * (max - min + 1));
}

export function sampleSeed(random: Random): number {
  return Math.floor(random() * UINT32_RANGE);
}

export function sampleItem<Item>(random: Random, items: readonly Item[]): Item {
  const item = items[Math.floor(random() * items.length)];
  if (item === undefined) throw new RangeError('sampleItem: items must not be empty');
  return item;
}

export function shuffleItems<Item>(random: Random, items: readonly Item[]): Item[] {
  const remaining = [...items];
  const shuffled: Item[] = [];
  while (remaining.length > 0) {
    shuffled.push(...remaining.splice(Math.floor(random() * remaining.length), 1));
  }
  return shuffled;
}
