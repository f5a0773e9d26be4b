import { createSeededQuestionSource } from '@test/standIns/questionSources';
import { launchApp } from '@test/support/launchApp';
import { getDisplayedStrip } from '@test/support/screenQueries';
import { pressButton } from '@test/support/userActions';

test('Acceptance check 3: Strips are new', async () => {
  // The default seed opens both quizzes with asystole, whose traces are all nearly flat.
  await launchApp({ questionSource: createSeededQuestionSource(2) });
  await pressButton('Start quiz');
  const firstStrip = getDisplayedStrip();

  await pressButton('Quit');
  await pressButton('Start quiz');

  const { seed, samples } = getDisplayedStrip();
  const differencesMv = samples.map((mv, index) => Math.abs(mv - firstStrip.samples[index]));
  expect(seed).not.toBe(firstStrip.seed);
  expect(Math.max(...differencesMv)).toBeGreaterThan(0.3);
});
