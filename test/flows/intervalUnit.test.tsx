import { screen } from '@testing-library/react-native';

import { launchAfterSessions } from '@test/support/launchAfterSessions';
import { queryMarks } from '@test/support/queryMarks';

const launchInSeconds = (url) =>
  launchAfterSessions(url, (driver) => driver.getState().updateSettings({ intervalUnit: 's' }));

describe('with intervals in seconds', () => {
  test('a rhythm page marks, explains and lists the PR in seconds', async () => {
    await launchInSeconds('/rhythm/firstDegreeBlock');

    expect(queryMarks(/^PR 0\.\d\d$/).length).toBeGreaterThan(0);
    expect(screen.getByText(/^The PR is 0\.\d\d s, over the limit of 0\.20 s/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /^PR: 0\.\d\d s, constant$/ })).toBeOnTheScreen();
    expect(screen.getByText('Constant, over 0.20 s (200 ms)')).toBeOnTheScreen();
  });

  test('a lesson gives the small box in seconds', async () => {
    await launchInSeconds('/basics/paper');

    expect(screen.getByRole('heading', { name: 'A small box is 0.04 s' })).toBeOnTheScreen();
  });
});
