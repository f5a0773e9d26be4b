import { screen } from '@testing-library/react-native';

import { launchApp } from '@test/support/launchApp';
import { pressButton } from '@test/support/userActions';

describe('Acceptance check 1: Disclaimer on first launch', () => {
  test('Practice opens only after acceptance', async () => {
    await launchApp({ isFirstLaunch: true });
    expect(screen.getByText('For education only')).toBeVisible();
    expect(screen.queryByText('Read a strip')).toBeNull();

    await pressButton('I understand');

    expect(screen.getByText('Read a strip')).toBeVisible();
    expect(screen.queryByText('For education only')).toBeNull();
  });

  test('acceptance survives a relaunch', async () => {
    const app = await launchApp({ isFirstLaunch: true });
    await pressButton('I understand');

    await app.relaunch();

    expect(screen.getByText('Read a strip')).toBeVisible();
  });

  test('a relaunch without acceptance shows the disclaimer again', async () => {
    const app = await launchApp({ isFirstLaunch: true });

    await app.relaunch();

    expect(screen.getByRole('button', { name: 'I understand' })).toBeVisible();
  });

  test.each(['/learn', '/start/mock', '/rhythm/mobitzI', '/session/unknown', '/unknown'])(
    'the deep link %s offers nothing but acceptance',
    async (url) => {
      await launchApp({ isFirstLaunch: true, url });

      expect(screen.getByRole('button')).toHaveAccessibleName('I understand');
      expect(screen.queryByText('Settings')).toBeNull();
    },
  );
});
