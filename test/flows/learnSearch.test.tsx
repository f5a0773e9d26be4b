import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp } from '@test/support/launchApp';
import { pressButton } from '@test/support/userActions';

async function searchLearn(text) {
  const app = await launchApp({ url: '/learn' });
  fireEvent.changeText(screen.getByLabelText('Search rhythms'), text);
  return app;
}

describe('search', () => {
  test('lists only the matches, and opens one', async () => {
    const app = await searchLearn('3rd degree');
    expect(screen.getAllByLabelText(/Not read yet$/)).toHaveLength(1);
    await pressButton(/^Complete heart block/);
    expect(app.getPathname()).toBe('/rhythm/completeHeartBlock');
  });

  test('without a match leads back to the whole list', async () => {
    await searchLearn('brugada');
    expect(screen.getByText('No rhythm by that name')).toBeOnTheScreen();
    await pressButton('Show all rhythms');
    expect(screen.getByLabelText(/^Failure to sense/)).toBeOnTheScreen();
  });
});

describe('the decision chart', () => {
  async function answerSteps(...names) {
    for (const name of [/^No spikes/, ...names]) await pressButton(name);
  }

  test('leads from the findings to the page of a rhythm', async () => {
    const app = await launchApp({ url: '/decision-chart' });
    await answerSteps(/^40 to 59/, /^Broken by pauses/, /^Now and then/, /^Grows/, /^Mobitz I\./);
    expect(app.getPathname()).toBe('/rhythm/mobitzI');
  });

  test('reopens an answered step, and forgets the later ones', async () => {
    await launchApp({ url: '/decision-chart' });
    await answerSteps(/^40 to 59/, /^Regular/, /^Upright, one/, /^Change Rhythm/);
    expect(screen.getByText('How are the beats spaced?')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Change P waves/)).toBeNull();
  });
});
