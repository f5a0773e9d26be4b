import { launchStore, type StoreDriver } from '@test/standIns/storeDriver';

import { launchApp } from './launchApp';

/** Launches the app at `url` on the history that `playSessions` saves. */
export async function launchAfterSessions(
  url: string,
  playSessions: (driver: StoreDriver) => void,
) {
  const driver = await launchStore();
  playSessions(driver);
  await driver.getState().flushWrites();
  return launchApp({ ...driver.dependencies, url });
}

/** Launches the app on the session whose id `playSessions` returns. */
export async function launchOnSession(
  playSessions: (driver: StoreDriver) => string,
  launch = launchApp,
) {
  const driver = await launchStore();
  const sessionId = playSessions(driver);
  await driver.getState().flushWrites();
  return launch({ ...driver.dependencies, url: `/session/${sessionId}` });
}
