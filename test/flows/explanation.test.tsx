import { screen } from '@testing-library/react-native';

import { ComparisonStrip } from '@/components/strip/ComparisonStrip';
import { generateStrip } from '@/ecg/generateStrip';
import { pickLookAlike } from '@/ecg/lookAlikes';
import { getRhythm } from '@/ecg/rhythmCatalog';
import { launchOnSession } from '@test/support/launchAfterSessions';
import { launchApp } from '@test/support/launchApp';
import { answerStrip, chooseRhythms, pressButton, pressControl } from '@test/support/userActions';

const INCLUDE_MARKS = { includeHiddenElements: true };

/** Both rhythms block a P wave, so either strip has a "no QRS" mark. */
async function startMobitzQuiz() {
  const app = await launchApp();
  await chooseRhythms('Mobitz I', 'Mobitz II');
  await pressButton('Start quiz');
  const { stripKey } = await app.readQuestion();
  return { app, strip: generateStrip(stripKey) };
}

test('the deciding finding is marked only after the answer', async () => {
  const { app } = await startMobitzQuiz();
  expect(screen.queryAllByText('no QRS', INCLUDE_MARKS)).toEqual([]);

  await answerStrip(app, true);

  expect(screen.queryAllByText('no QRS', INCLUDE_MARKS)).not.toEqual([]);
});

test('the findings state the rates of this strip', async () => {
  const { app, strip } = await startMobitzQuiz();

  await answerStrip(app, true);

  expect(screen.getByText(`${strip.rateBpm} bpm, atrial ${strip.atrialRateBpm}`)).toBeVisible();
});

test('selecting the QRS row marks the QRS width', async () => {
  const { app, strip } = await startMobitzQuiz();
  await answerStrip(app, true);

  await pressControl('checkbox', /^QRS/);

  expect(screen.queryAllByText(`QRS ${strip.qrsMs}`, INCLUDE_MARKS)).not.toEqual([]);
});

test('a wrong answer is ruled out beside an example of the chosen rhythm', async () => {
  await startMobitzQuiz();

  await pressControl('radio', 'Atrial flutter');
  await pressButton('Check answer');

  expect(screen.getByText(/^In atrial flutter, /)).toBeVisible();
  expect(screen.getAllByLabelText(/^ECG strip/)).toHaveLength(2);
  expect(screen.UNSAFE_getByType(ComparisonStrip).props.strip.rhythmId).toBe('atrialFlutter');
});

test('a right answer has no "Why not my answer?" section', async () => {
  const { app } = await startMobitzQuiz();

  await answerStrip(app, true);

  expect(screen.queryByText('Why not my answer?')).toBeNull();
});

test('the look-alike links to its Learn page', async () => {
  const { app, strip } = await startMobitzQuiz();
  const lookAlike = getRhythm(pickLookAlike(strip, []).rhythmId);
  await answerStrip(app, true);

  await pressButton(lookAlike.name);

  expect(app.getPathname()).toBe(`/rhythm/${lookAlike.id}`);
});

test('a true but broader answer is "Close", and earns no point', async () => {
  const app = await launchOnSession((driver) =>
    driver.startSession({ mode: 'rhythm', questionPool: ['torsades', 'vtRun'] }),
  );

  await pressControl('radio', 'Ventricular');
  await pressControl('radio', 'Ventricular tachycardia');
  await pressButton('Check answer');

  expect(screen.getByText(/^Close\. You chose/)).toBeVisible();
  expect((await app.readSession()).attempts).toMatchObject([{ isCorrect: false }]);
});
