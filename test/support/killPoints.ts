import { createMemoryStorage, isWrite } from '@test/standIns/memoryStorage';
import type { StandInDependencies } from '@test/standIns/standInDependencies';
import { launchStore, type StoreDriver } from '@test/standIns/storeDriver';

export function getSavedContent(driver: StoreDriver) {
  const { history, profile, badges, progress, hasSalvageNotice } = driver.getState();
  return { history, profile, badges, progress, hasSalvageNotice };
}

/**
 * Launches over `initialItems` and runs `action`, once for a kill before each write and once with no
 * kill. Each outcome has the result of `action`, the items left, and a store launched over them.
 */
export async function listKillOutcomes<Result>(
  initialItems: Map<string, string>,
  action?: (driver: StoreDriver) => Promise<Result>,
  overrides: Partial<StandInDependencies> = {},
) {
  const outcomes = [];
  for (let killIndex = 0; ; killIndex += 1) {
    let writeCount = 0;
    const storage = createMemoryStorage(new Map(initialItems));
    storage.failWhen((call) => isWrite(call) && writeCount++ >= killIndex);
    const driver = await launchStore({ ...overrides, storage });
    const result = await action?.(driver);
    await driver.getState().flushWrites();

    const { items } = storage;
    const relaunched = await launchStore({
      ...overrides,
      storage: createMemoryStorage(new Map(items)),
    });
    await relaunched.getState().flushWrites();
    outcomes.push({ result, items, relaunched });
    if (writeCount <= killIndex) return outcomes;
  }
}
