import { screen } from '@testing-library/react-native';

import { isWrite } from '@test/standIns/memoryStorage';
import { launchStore, repeatResult } from '@test/standIns/storeDriver';
import { changeAppState } from '@test/support/changeAppState';
import { launchAfterSessions } from '@test/support/launchAfterSessions';
import { openTab, pressButton } from '@test/support/userActions';

let backupText;
beforeAll(async () => {
  const source = await launchStore();
  source.getState().updateSettings({ theme: 'dark' });
  source.playSession({ mode: 'rhythm' }, repeatResult(true, 10));
  await source.getState().saveBackup();
  [backupText] = source.files.savedFiles.values();
});

let app;
let itemsBefore;
beforeEach(async () => {
  app = await launchAfterSessions('/settings', (driver) =>
    driver.playSession({ mode: 'daily' }, repeatResult(true, 5)),
  );
  itemsBefore = new Map(app.storage.items);
});

async function pickFile(text, sizeBytes?) {
  app.files.setPickedFile(text, sizeBytes);
  await pressButton(/^Restore from a backup/);
}

test('Save a backup saves one file and says so', async () => {
  await pressButton(/^Save a backup/);

  expect(app.files.savedFiles.size).toBe(1);
  expect(screen.getByText('Your backup has been saved')).toBeVisible();
});

describe.each([
  [/^Save a backup/, 'saveFile', false, /could not be saved/],
  [/^Restore from a backup/, 'pickFile', null, /could not be read/],
])('the picker of %s', (buttonName, method, cancelledResult, failureMessage) => {
  test('shows nothing when cancelled', async () => {
    jest.spyOn(app.files, method).mockResolvedValue(cancelledResult);

    await pressButton(buttonName);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('reports a failure', async () => {
    jest.spyOn(app.files, method).mockRejectedValue(new Error(`${method} failed`));

    await pressButton(buttonName);

    expect(screen.getByText(failureMessage)).toBeVisible();
  });
});

describe('Restore from a backup', () => {
  test('shows what the file holds against what is here', async () => {
    await pickFile(backupText);

    expect(screen.getByLabelText('Answers: 10 in the backup, 5 here now')).toBeVisible();
  });

  test('changes nothing when cancelled', async () => {
    await pickFile(backupText);

    await pressButton('Cancel');

    expect(app.storage.items).toEqual(itemsBefore);
  });

  test('replaces history and settings, and keeps the notice accepted', async () => {
    await pickFile(backupText);

    await pressButton('Replace with backup');

    expect(screen.getByText('Your backup has been restored')).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
    await openTab('Progress');
    expect(screen.getByText('10 strips read')).toBeVisible();
  });

  test('says that nothing was restored while writes fail', async () => {
    await pickFile(backupText);
    app.storage.failWhen(isWrite);

    await pressButton('Replace with backup');

    expect(screen.getByText(/^Nothing was restored/)).toBeVisible();
  });

  test.each([
    ['foreign', () => pickFile('name,score'), /not a Marchout backup/],
    ['cut-off', () => pickFile(backupText.slice(0, -9)), /cut off/],
    ['newer', () => pickFile(backupText.replace('"version":2', '"version":3')), /newer version/],
    ['oversized', () => pickFile(backupText, 50_000_001), /over 50 MB/],
  ])('names the fault of a %s file, and changes nothing', async (_, pickFaultyFile, message) => {
    await pickFaultyFile();

    expect(screen.getByText(message)).toBeVisible();
    expect(app.storage.items).toEqual(itemsBefore);
  });
});

test('Reset says that nothing was reset while writes fail', async () => {
  app.storage.failWhen(isWrite);

  await pressButton('Reset all progress');
  await pressButton('Reset everything');

  expect(screen.getByText(/^Nothing was reset/)).toBeVisible();
  await openTab('Progress');
  expect(screen.getByText('5 strips read')).toBeVisible();
});

describe('when storage comes up empty after the app was backgrounded', () => {
  beforeEach(async () => {
    await changeAppState('background');
    app.storage.items.clear();
    await app.relaunch();
  });

  test('the automatic copy restores the progress', async () => {
    await pressButton('Restore my progress');

    await openTab('Progress');
    expect(screen.getByText('5 strips read')).toBeVisible();
  });

  test('starting afresh asks, then shows the notice', async () => {
    await pressButton('Start afresh');
    await pressButton('Start without it');

    expect(screen.getByRole('button', { name: 'I understand' })).toBeVisible();
  });
});
