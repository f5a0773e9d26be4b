import { screen, userEvent, within } from '@testing-library/react-native';

import { RangeGauge } from '@/components/abg/RangeGauge';
import { createSuppliedQuestionSource } from '@test/standIns/questionSources';
import { launchApp } from '@test/support/launchApp';
import { getFigure } from '@test/support/screenQueries';
import { endSessionEarly, pressButton, pressControl } from '@test/support/userActions';

const ACCEPTANCE_CASE = {
  pH: 7.3,
  paco2: 55,
  hco3: 24,
  pao2: 68,
  primary: 'respiratoryAcidosis',
  compensation: 'none',
};

async function startAbgQuiz(buttonName = 'Start quiz') {
  const abgCases = Array(10).fill(ACCEPTANCE_CASE);
  const app = await launchApp({ questionSource: createSuppliedQuestionSource({ abgCases }) });
  await pressButton(/^ABG Quiz/);
  await pressButton(buttonName);
  return app;
}

async function answerLevelSteps() {
  await pressButton('Acidosis');
  await pressButton('High, pushes towards acid');
  await pressButton('Normal');
}

async function answerCase(compensation = 'None') {
  await answerLevelSteps();
  await pressControl('radio', 'Respiratory acidosis');
  await pressButton(compensation);
}

function getStepState() {
  return {
    prompt: screen.getByRole('heading', { name: /^What/ }).props.children,
    lockedCount: screen.queryAllByLabelText(/, locked$/).length,
    gaugeCount: screen.UNSAFE_queryAllByType(RangeGauge).length,
  };
}

test('Acceptance check 8: ABG step gating', async () => {
  await startAbgQuiz();
  for (const value of ['7.30', '55', '24']) expect(screen.getByText(value)).toBeVisible();
  expect(getStepState()).toEqual({
    prompt: 'What does the pH show?',
    lockedCount: 3,
    gaugeCount: 0,
  });

  await pressButton('Acidosis');
  expect(getStepState()).toEqual({
    prompt: 'What does the PaCO₂ show?',
    lockedCount: 2,
    gaugeCount: 1,
  });

  await pressButton('High, pushes towards acid');
  expect(getStepState()).toEqual({
    prompt: 'What does the HCO₃⁻ show?',
    lockedCount: 1,
    gaugeCount: 2,
  });

  await pressButton('Normal');
  await pressControl('radio', 'Respiratory acidosis');
  await pressButton('None');
  expect(screen.getByText('Correct at every step')).toBeVisible();
  expect(
    screen.getByRole('heading', { name: 'Respiratory acidosis, uncompensated' }),
  ).toBeVisible();
});

describe('an ABG case', () => {
  test('gives the reason for a wrong step, then continues', async () => {
    await startAbgQuiz();

    await pressButton('Alkalosis');

    expect(screen.getAllByText('Answer: Acidosis')[0]).toBeVisible();
    expect(
      screen.getByText(/^The pH of 7.30 is below the normal range of 7.35 to 7.45/),
    ).toBeVisible();
    expect(getStepState().prompt).toBe('What does the PaCO₂ show?');
  });

  test('gives the normal range of its PaO2', async () => {
    await startAbgQuiz();

    expect(screen.getByText('PaO₂ 68 mmHg on room air (normal 80 to 100)')).toBeVisible();
  });

  test('says in its explanation what the PaO2 shows', async () => {
    await startAbgQuiz();

    await answerCase();

    expect(screen.getByText(/^The PaO₂ of 68 .* hypoxaemia/)).toBeVisible();
  });

  test('takes a double tap as one answer', async () => {
    const app = await startAbgQuiz();

    await userEvent.press(screen.getByRole('button', { name: 'Normal' }));
    await userEvent.press(screen.getByRole('button', { name: 'Normal' }));

    expect(Object.keys((await app.readSession()).stepChoices)).toEqual(['pH']);
  });

  test('asks for the disorder before its compensation', async () => {
    await startAbgQuiz();

    await answerLevelSteps();

    expect(screen.getByRole('button', { name: 'Partial' })).toBeDisabled();
  });

  test('resumes on the same step after a relaunch', async () => {
    const app = await startAbgQuiz();
    await pressButton('Acidosis');

    await app.relaunch({ url: app.getPathname() });

    expect(getStepState().prompt).toBe('What does the PaCO₂ show?');
  });

  test('opens the method from its Learn button', async () => {
    await startAbgQuiz();

    await pressButton('Learn');

    expect(screen.getByText('Normal 35 to 45 mmHg')).toBeVisible();
  });
});

describe('a quick case', () => {
  test('is answered with one tap', async () => {
    await startAbgQuiz(/^Quick ABG/);

    await pressButton('Respiratory acidosis: None');

    expect(screen.getByRole('alert', { name: 'Correct' })).toBeVisible();
  });

  test('becomes a miss that one tap resolves', async () => {
    const app = await startAbgQuiz(/^Quick ABG/);
    await pressButton('Metabolic acidosis: Full');
    await app.relaunch({ url: '/misses' });

    await pressButton(/You chose metabolic acidosis, fully compensated/);
    await pressButton('Respiratory acidosis: None');
    await app.relaunch({ url: '/misses' });

    expect(screen.getByText('0 to retry · 1 resolved')).toBeVisible();
  });
});

test('the kPa setting converts a case and its explanation, after a relaunch', async () => {
  const questionSource = createSuppliedQuestionSource({ abgCases: [ACCEPTANCE_CASE] });
  const app = await launchApp({ url: '/settings', questionSource });
  await pressControl('radio', 'kPa');
  await app.relaunch({ url: '/start/abg' });

  await pressButton('Start quiz');
  await pressButton('Acidosis');
  await pressButton('Normal');

  expect(screen.getByLabelText('PaCO₂ 7.3 kPa')).toBeVisible();
  expect(screen.getByLabelText('HCO₃⁻ 24 mmol/L')).toBeVisible();
  expect(
    screen.getByText(/^The PaCO₂ of 7.3 is above the normal range of 4.7 to 6.0/),
  ).toBeVisible();
});

describe('the ABG summary', () => {
  test('follows the tenth case, with scores by step and by disorder', async () => {
    await startAbgQuiz();
    for (let caseIndex = 0; caseIndex < 9; caseIndex += 1) {
      await answerCase();
      await pressButton('Next case');
    }
    await answerCase('Full');

    await pressButton('See results');

    const getScoreRow = (name) => within(screen.UNSAFE_getByProps({ name }));
    expect(getFigure('Correct')).toBe('9/10');
    expect(getScoreRow('pH').getByText('10 of 10')).toBeVisible();
    expect(getScoreRow('Disorder and compensation').getByText('9 of 10')).toBeVisible();
    expect(getScoreRow('Respiratory acidosis').getByText('9 of 10')).toBeVisible();
  });

  test('follows the X after the last case', async () => {
    await startAbgQuiz(/^Quick ABG/);
    for (let caseIndex = 0; caseIndex < 9; caseIndex += 1) {
      await pressButton('Respiratory acidosis: None');
      await pressButton('Next case');
    }
    await pressButton('Respiratory acidosis: None');

    await pressButton('Quit');

    expect(getFigure('Correct')).toBe('10/10');
  });

  test('reopens a case with its answers', async () => {
    await startAbgQuiz();
    await answerCase('Partial');
    await endSessionEarly();

    await pressButton(/^1\. Respiratory acidosis/);

    expect(screen.getByText('Wrong at 1 of 4 steps')).toBeVisible();
    expect(screen.getByText('Respiratory acidosis, partially compensated')).toBeVisible();
  });
});

test('the ABG method page works through a new example on request', async () => {
  await launchApp({ url: '/abg-method' });
  const getExample = () =>
    screen.UNSAFE_getAllByType(RangeGauge).map(({ props }) => props.gas[props.analyte]);
  const firstExample = getExample();

  await pressButton('New example');

  const [, paco2] = getExample();
  expect(getExample()).not.toEqual(firstExample);
  expect(screen.getByText(new RegExp(`^The PaCO₂ of ${paco2} is`))).toBeVisible();
});
