import { UINT32_RANGE, type Random } from './mulberry32';

const MAX_DRAW_COUNT = 1000;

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

/** Draws an item with a probability proportional to its weight. */
export function sampleWeightedItem<Item>(
  random: Random,
  items: readonly Item[],
  getWeight: (item: Item) => number,
): Item {
  const threshold = random() * items.reduce((sum, item) => sum + getWeight(item), 0);
  let cumulativeWeight = 0;
  for (const item of items) {
    cumulativeWeight += getWeight(item);
    if (threshold < cumulativeWeight) return item;
  }
  throw new RangeError('sampleWeightedItem: items must have a positive total weight');
}

/** Draws up to `count` items without replacement. */
export function sampleItems<Item>(random: Random, items: readonly Item[], count: number): Item[] {
  const remaining = [...items];
  const sampled: Item[] = [];
  while (remaining.length > 0 && sampled.length < count) {
    sampled.push(...remaining.splice(Math.floor(random() * remaining.length), 1));
  }
  return sampled;
}

export function shuffleItems<Item>(random: Random, items: readonly Item[]): Item[] {
  return sampleItems(random, items, items.length);
}

/** Rejection sampling: calls `sample` until it returns a value other than null. */
export function sampleUntilAccepted<Value>(sample: () => Value | null): Value {
  for (let drawCount = 0; drawCount < MAX_DRAW_COUNT; drawCount += 1) {
    const value = sample();
    if (value !== null) return value;
  }
  throw new Error(`sampleUntilAccepted: sample returned null ${MAX_DRAW_COUNT} times`);
}
