import { screen } from '@testing-library/react-native';

import { formatDisorders } from '@/abg/advanced/caseReading';
import { getPicture } from '@/abg/advanced/clinicalPictures';
import { createGasSteps } from '@/quiz/gasSteps';
import { launchApp } from '@test/support/launchApp';
import { pickOption } from '@test/support/stepOptions';
import { pressButton, pressControl } from '@test/support/userActions';

async function startAdvancedSet() {
  const app = await launchApp({ url: '/start/abg' });
  await pressButton(/^Advanced ABG/);
  const [question] = (await app.readSession()).pendingQuestions;
  return { app, gas: question.advancedCase, steps: createGasSteps(question) };
}

async function answerStep(step, isCorrect = true) {
  const option = pickOption(step, isCorrect);
  if (!step.axes) return pressButton(option.label);
  const [rows, columns] = step.axes.map(({ labels }) => labels);
  const index = step.options.indexOf(option);
  await pressControl('radio', rows[Math.floor(index / columns.length)]);
  await pressButton(columns[index % columns.length]);
}

describe('an advanced case', () => {
  test('shows the working of a step that was answered correctly', async () => {
    const { steps } = await startAdvancedSet();

    await answerStep(steps[0]);

    expect(screen.getByText(steps[0].reason)).toBeVisible();
  });

  test('hides its map and its cause until the last step is answered', async () => {
    const { gas, steps } = await startAdvancedSet();

    for (const step of steps.slice(0, -1)) await answerStep(step);

    expect(screen.queryByText('Acid-base map')).toBeNull();
    expect(screen.queryByText(getPicture(gas.pictureId).name)).toBeNull();
  });

  test('ends with the full reading, the map and the cause', async () => {
    const { gas, steps } = await startAdvancedSet();

    for (const step of steps) await answerStep(step);

    for (const name of [formatDisorders(gas), 'Acid-base map', getPicture(gas.pictureId).name]) {
      expect(screen.getAllByRole('heading', { name })[0]).toBeVisible();
    }
  });

  test('is replayed from Review Misses, which names the wrong step', async () => {
    const { app, steps } = await startAdvancedSet();
    for (const step of steps) await answerStep(step, step.id !== 'anionGap');
    await app.relaunch({ url: '/misses' });

    await pressButton(/You misread the anion gap/);
    for (const step of steps) await answerStep(step);

    expect(screen.getByText('Correct at every step')).toBeVisible();
  });
});

describe('an advanced lesson', () => {
  const readValue = (name) =>
    Number(screen.getByLabelText(new RegExp(`^${name} \\d`)).props['aria-label'].split(' ')[1]);

  test('works its step in the numbers of the example', async () => {
    await launchApp({ url: '/abg-lesson/anionGap' });
    const [sodium, chloride, hco3] = ['Na⁺', 'Cl⁻', 'HCO₃⁻'].map(readValue);

    await pressButton('Raised');

    const sum = `${sodium} − ${chloride} − ${hco3} = ${sodium - chloride - hco3}`;
    expect(screen.getByText(sum, { exact: false })).toBeVisible();
  });

  test('asks again on a new example', async () => {
    await launchApp({ url: '/abg-lesson/anionGap' });
    await pressButton('Raised');

    await pressButton('New example');

    expect(screen.getByRole('button', { name: 'Raised' })).toBeVisible();
  });

  test('leads through the other lessons to an advanced set', async () => {
    const app = await launchApp({ url: '/abg-lesson/oxygenation' });

    for (let lessonIndex = 0; lessonIndex < 4; lessonIndex++) await pressButton(/^Next: /);
    await pressButton('Start Advanced ABG');

    expect((await app.readSession()).config.gasKind).toBe('advancedAbg');
  });
});
