import { screen } from '@testing-library/react-native';

import { BAR_MAX_FONT_SCALE } from '@/design/typography';
import { launchApp } from '@test/support/launchApp';
import { answerStrip, pressButton } from '@test/support/userActions';

test.each(['Measuring intervals', 'Calipers'])('"%s" in a bar grows only so far', async (text) => {
  await launchApp({ url: '/basics/measuring' });
  expect(screen.getByText(text)).toHaveProp('maxFontSizeMultiplier', BAR_MAX_FONT_SCALE);
});

test('a dialog that opens from a bar has no such limit', async () => {
  const app = await launchApp();
  await pressButton('Start quiz');
  await answerStrip(app, true);
  await pressButton('Quit');
  expect(screen.getByText('Keep going').props.maxFontSizeMultiplier).toBeUndefined();
});
