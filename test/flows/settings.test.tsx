import { screen } from '@testing-library/react-native';

import { SCHEME_COLORS } from '@/design/colors';
import { launchAfterSessions } from '@test/support/launchAfterSessions';
import { launchApp } from '@test/support/launchApp';
import { getDisplayedStrip } from '@test/support/screenQueries';
import { answerStrip, openTab, pressButton, pressControl } from '@test/support/userActions';

describe('Settings', () => {
  test('the strip length applies to the next quiz', async () => {
    await launchApp({ url: '/settings' });

    await pressControl('radio', '10 seconds');
    await openTab('Practice');
    await pressButton('Start quiz');

    expect(getDisplayedStrip().durationS).toBe(10);
  });

  test('an answer vibrates by default', async () => {
    const app = await launchApp();
    await pressButton('Start quiz');

    await answerStrip(app, false);

    expect(app.haptics.verdicts).toEqual([false]);
  });

  test('no answer vibrates with Vibration off', async () => {
    const app = await launchApp({ url: '/settings' });
    await pressControl('switch', 'Vibration');
    await openTab('Practice');
    await pressButton('Start quiz');

    await answerStrip(app, false);

    expect(app.haptics.verdicts).toEqual([]);
  });

  test('the theme applies at once', async () => {
    await launchApp({ url: '/settings' });

    await pressControl('radio', 'Dark');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: SCHEME_COLORS.dark.text,
    });
  });

  test('every setting survives a relaunch', async () => {
    const app = await launchApp({ url: '/settings' });
    await pressControl('radio', '10 seconds');
    await pressControl('radio', 'Seconds');
    await pressControl('radio', 'Dark');
    await pressControl('switch', 'Vibration');
    await pressControl('switch', 'Strip in words');
    await pressControl('radio', 'Noon');

    await app.relaunch({ url: '/settings' });

    expect(screen.getByRole('radio', { name: '10 seconds' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Seconds' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
    expect(screen.getByRole('switch', { name: 'Vibration' })).not.toBeChecked();
    expect(screen.getByRole('switch', { name: 'Strip in words' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Noon' })).toBeChecked();
  });

  test('the Daily Challenge says that its next set arrives at the start of the day', async () => {
    const app = await launchApp({ url: '/settings' });
    await pressControl('radio', 'Noon');

    await app.relaunch({ url: '/start/daily' });

    expect(screen.getByText(/A new set arrives at noon/)).toBeVisible();
  });

  test.each([
    ['Educational notice', 'For education only'],
    ['About Marchout', 'Marchout'],
  ])('"%s" opens the page headed "%s"', async (rowTitle, expectedHeading) => {
    await launchApp({ url: '/settings' });

    await pressButton(rowTitle);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
  });
});

describe('Reset all progress', () => {
  async function openResetDialog() {
    const app = await launchAfterSessions('/settings', (driver) =>
      driver.playSession({ mode: 'daily' }, [true, false, true, true, true]),
    );
    await pressButton('Reset all progress');
    return app;
  }

  test('clears attempts and badges for good, but not the accepted notice', async () => {
    const app = await openResetDialog();

    await pressButton('Reset everything');
    expect(screen.getByText('Your progress has been reset')).toBeVisible();

    await app.relaunch({ url: '/progress' });
    expect(screen.getByText('No attempts yet')).toBeVisible();
    await pressControl('radio', 'Badges');
    expect(screen.queryByText(/^Earned/)).toBeNull();
  });

  test('clears nothing when cancelled', async () => {
    await openResetDialog();

    await pressButton('Cancel');

    await openTab('Progress');
    expect(screen.getByText('5 strips read')).toBeVisible();
  });
});
