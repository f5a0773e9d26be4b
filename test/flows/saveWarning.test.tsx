import { screen } from '@testing-library/react-native';

import { BADGES_KEY } from '@/storage/storageKeys';
import { isWrite } from '@test/standIns/memoryStorage';
import { changeAppState } from '@test/support/changeAppState';
import { launchApp } from '@test/support/launchApp';
import { answerStrips, pressButton, pressControl } from '@test/support/userActions';

const WARNING = /^Progress is not being saved/;

let app;
beforeEach(async () => {
  app = await launchApp();
});

describe('after a failed write', () => {
  beforeEach(async () => {
    await pressButton('Start quiz');
    app.storage.failWhen(isWrite);
    await answerStrips(app, [true]);
    app.storage.stopFailing();
    expect(screen.getByText(WARNING)).toBeVisible();
  });

  test('the next answer saves both and clears the warning', async () => {
    await answerStrips(app, [true]);

    expect(screen.queryByText(WARNING)).toBeNull();
    expect((await app.readSession()).attempts).toHaveLength(2);
  });

  test('backgrounding saves the answer', async () => {
    await changeAppState('background');

    expect((await app.readSession()).attempts).toHaveLength(1);
  });
});

test('after a failed read, a quiz plays under the warning and nothing is written', async () => {
  const itemsBefore = new Map(app.storage.items);
  app.storage.failWhen(({ key }) => key === BADGES_KEY);
  await app.relaunch();
  app.storage.stopFailing();

  await pressButton('Start quiz');
  await pressControl('radio', 'Asystole');
  await pressButton('Check answer');

  expect(screen.getByRole('button', { name: 'Next strip' })).toBeVisible();
  expect(screen.getByText(WARNING)).toBeVisible();
  expect(app.storage.items).toEqual(itemsBefore);
});

test('the notice of damaged progress can be dismissed', async () => {
  app.storage.items.set(BADGES_KEY, '{');
  await app.relaunch();
  expect(screen.getByText(/has been set aside/)).toBeVisible();

  await pressButton('Dismiss');

  expect(screen.queryByText(/has been set aside/)).toBeNull();
});
