import { screen, userEvent } from '@testing-library/react-native';

import { generateStrip } from '@/ecg/generateStrip';
import { DEFAULT_PROFILE } from '@/progress/profile';
import { pickRateQuestion } from '@/quiz/pickRateQuestion';
import { resolveConfig } from '@/quiz/sessionConfig';
import { createRandom } from '@/random/mulberry32';
import { createSuppliedQuestionSource } from '@test/standIns/questionSources';
import { launchApp } from '@test/support/launchApp';
import { pressButton } from '@test/support/userActions';

const METHOD_BUTTONS = { largeBoxes: /Large boxes/, sixSecond: /^Six-second/ };

/** Starts a drill from the first seed whose opening strip satisfies `isMatch`. */
async function startDrill(method, isMatch) {
  const getFirstStrip = (sessionSeed) => {
    const config = resolveConfig({ mode: 'rate' }, DEFAULT_PROFILE);
    return generateStrip(pickRateQuestion(method, config, createRandom(sessionSeed)).stripKey);
  };
  let seed = 0;
  while (!isMatch(getFirstStrip(seed))) seed += 1;
  const app = await launchApp({ questionSource: createSuppliedQuestionSource({ seeds: [seed] }) });
  await pressButton(/Rate Drill/);
  await pressButton(METHOD_BUTTONS[method]);
  return app;
}

function startDrillAt75Bpm() {
  return startDrill(
    'largeBoxes',
    ({ rateBpm, rrMs }) => rateBpm === 75 && rrMs.every((ms) => Math.abs(ms - 800) < 20),
  );
}

async function enterRate(bpm) {
  for (const digit of String(bpm)) await pressButton(digit);
  await pressButton('Check answer');
}

function typeRate(text) {
  return userEvent.type(screen.getByLabelText('Heart rate'), text, { submitEditing: true });
}

describe('Acceptance check 7: Rate Drill tolerance', () => {
  beforeEach(startDrillAt75Bpm);

  test('72 is accepted at 75 bpm', async () => {
    await enterRate(72);

    expect(screen.getByText('Correct. You entered 72')).toBeVisible();
  });

  test('60 is rejected, with the working and the tolerance', async () => {
    await enterRate(60);

    expect(screen.getByText('Wrong. You entered 60')).toBeVisible();
    expect(screen.getByText('300 ÷ 4 large boxes = 75')).toBeVisible();
    expect(screen.getByText(/68 to 82 bpm/)).toBeVisible();
  });
});

test('a rate typed with its unit is marked', async () => {
  await startDrillAt75Bpm();

  await typeRate(' 75 bpm');

  expect(screen.getByText('Correct. You entered 75')).toBeVisible();
});

test('a rate over 400 gets a message and is not marked', async () => {
  const app = await startDrillAt75Bpm();

  await enterRate(750);

  expect(screen.getByText(/too high/)).toBeVisible();
  expect((await app.readSession()).attempts).toEqual([]);
});

test('the next strip shows the rolling score and average time, with an empty field', async () => {
  const app = await startDrillAt75Bpm();
  await app.advanceClock(4200);
  await enterRate(75);

  await pressButton('Next strip');

  expect(screen.getByText(/1 of 1 right.*4\.2 s/)).toBeVisible();
  expect(screen.getByLabelText('Heart rate')).toHaveDisplayValue('');
});

test('VF expects 0, and says that there are no complexes to count', async () => {
  await startDrill('sixSecond', ({ rhythmId }) => rhythmId === 'ventricularFibrillation');

  await enterRate(0);

  expect(screen.getByText('Correct. You entered 0')).toBeVisible();
  expect(screen.getByText(/no complexes to count/)).toBeVisible();
});

test('the number pad takes three digits', async () => {
  await startDrill('sixSecond', () => true);

  for (const digit of '1234') await pressButton(digit);

  expect(screen.getByLabelText('Heart rate')).toHaveDisplayValue('123');
});
