import { screen } from '@testing-library/react-native';

import { launchStore } from '@test/standIns/storeDriver';
import { launchApp } from '@test/support/launchApp';
import { pressButton } from '@test/support/userActions';

async function launchAfterOneAnswer() {
  const driver = await launchStore();
  driver.playSession({ mode: 'rhythm' }, [true]);
  driver.getState().markLessonRead('paper');
  await driver.getState().flushWrites();
  return launchApp(driver.dependencies);
}

test.each([
  ['Learn basics', '/learn'],
  ['Drill rates', '/start/rate'],
])('"%s" on the beginner banner opens %s', async (label, expectedPathname) => {
  const app = await launchApp();

  await pressButton(label);

  expect(app.getPathname()).toBe(expectedPathname);
});

test('the beginner banner goes after the first answer', async () => {
  await launchAfterOneAnswer();

  expect(screen.getByText('Read a strip')).toBeVisible();
  expect(screen.queryByText('New to strips?')).toBeNull();
});

test('the next step opens the first unread lesson', async () => {
  const app = await launchAfterOneAnswer();

  await pressButton(/^Next: /);

  expect(app.getPathname()).toBe('/basics/waves');
});
