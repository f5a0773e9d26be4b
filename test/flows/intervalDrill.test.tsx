import { screen, userEvent } from '@testing-library/react-native';

import { generateStrip } from '@/ecg/generateStrip';
import { DEFAULT_PROFILE } from '@/progress/profile';
import { createExamOptions } from '@/quiz/sessionConfig';
import { launchStore, repeatResult } from '@test/standIns/storeDriver';
import { queryMarks } from '@test/support/queryMarks';
import {
  dragHorizontally,
  getSlider,
  launchOnPhone,
  readScrollMs,
} from '@test/support/stripActions';
import { pressButton, pressControl } from '@test/support/userActions';

const ZOOMED_MS_PER_PT = 4;

/** Opens a drill on one rhythm, after one answer for each of `results`. */
async function openDrill(rhythmId, results = []) {
  const driver = await launchStore();
  const sessionId = driver.startSession({ mode: 'interval', questionPool: [rhythmId] });
  driver.answerQuestions(sessionId, results);
  await driver.getState().flushWrites();
  const app = await launchOnPhone({ ...driver.dependencies, url: `/session/${sessionId}` });
  const { stripKey, beatIndex, expectedMs } = await app.readQuestion();
  const strip = generateStrip(stripKey);
  return { app, strip, beat: strip.beats[beatIndex], expectedMs };
}

async function dragCalipers(fromMs, toMs) {
  const scrollMs = await readScrollMs();
  const [fromX, toX] = [fromMs, toMs].map((timeMs) => (timeMs - scrollMs) / ZOOMED_MS_PER_PT);
  await dragHorizontally('caliper-paper', fromX, toX);
}

async function enterValue(value) {
  for (const key of String(value)) await pressButton(key === '.' ? 'Decimal point' : key);
  await pressButton('Check answer');
}

test('the tile opens the first of five strips, zoomed, marked and with calipers', async () => {
  await launchOnPhone();

  await pressButton(/^Interval Drill/);

  expect(screen.getByText('1 / 5')).toBeVisible();
  expect(queryMarks('This beat')).toHaveLength(1);
  expect(screen.getByRole('switch', { name: 'Zoom 2×' })).toBeChecked();
  expect(screen.getByRole('switch', { name: 'Calipers' })).toBeChecked();
});

test.each(['firstDegreeBlock', 'pvc'])(
  'in %s the calipers start at a fixed distance from the peak',
  async (rhythmId) => {
    const { beat } = await openDrill(rhythmId);

    expect(getSlider('Left caliper leg').props['aria-valuenow']).toBe(
      Math.round(beat.peakMs - 260),
    );
  },
);

test('calipers that start at the end of the P wave are told so, over the true span', async () => {
  const { strip, beat, expectedMs } = await openDrill('firstDegreeBlock');
  const pWave = strip.pWaves.findLast(({ onsetMs }) => onsetMs < beat.qrs.onsetMs);

  await dragCalipers(pWave.endMs, beat.qrs.onsetMs);
  await pressButton('Check answer');

  expect(screen.getByText(/too short$/)).toBeVisible();
  expect(screen.getByText(/^You started late, at the end of the P wave\./)).toBeVisible();
  expect(screen.getByText(/^That is prolonged/)).toBeVisible();
  expect(queryMarks(new RegExp(`^(PR ${expectedMs}|Yours \\d+ ms)$`))).toHaveLength(2);
});

test('the next interval is on the same strip, and starts with no answer', async () => {
  const { beat } = await openDrill('normalSinus');
  await dragCalipers(beat.qrs.onsetMs - beat.prMs, beat.qrs.onsetMs);
  await pressButton('Check answer');

  await pressButton('Measure the QRS');
  await pressButton('Check answer');

  expect(screen.getByText('1 / 5')).toBeVisible();
  expect(screen.getByText('Set the calipers on the QRS, or type it, first.')).toBeVisible();
});

test('seconds from the pad replace a caliper reading', async () => {
  const { beat, expectedMs } = await openDrill('normalSinus');
  await dragCalipers(beat.qrs.onsetMs, beat.tWave.endMs);

  await enterValue(expectedMs / 1000);

  expect(screen.getByText(`Correct. You measured ${expectedMs} ms`)).toBeVisible();
});

test('16 gets a message and is not marked', async () => {
  const { app } = await openDrill('normalSinus');

  await enterValue(16);

  expect(screen.getByText(/^The unit is unclear/)).toBeVisible();
  expect((await app.readSession()).attempts).toEqual([]);
});

test('a PVC has no PR to measure', async () => {
  await openDrill('pvc');

  await pressControl('checkbox', 'No PR to measure');
  await pressButton('Check answer');

  expect(screen.getByText('Correct. You found no PR')).toBeVisible();
});

test('a QT from a keyboard is marked, and corrected for rate', async () => {
  const { expectedMs } = await openDrill('normalSinus', [true, true]);

  await userEvent.type(screen.getByLabelText('QT'), `${expectedMs} ms`, { submitEditing: true });

  expect(screen.getByText(new RegExp(`^QTc = ${expectedMs} ÷ √`))).toBeVisible();
});

test('the summary says which interval runs long', async () => {
  const results = Array(5).fill([true, false, true]).flat().slice(0, -1);
  const { expectedMs } = await openDrill('normalSinus', results);
  await enterValue(expectedMs);

  await pressButton('See results');

  expect(screen.getByText('10/15')).toBeVisible();
  expect(screen.getByText('Your QRS runs 60 ms long.')).toBeVisible();
});

test('a missed interval is retried alone, and resolved', async () => {
  const { app } = await openDrill('normalSinus', [...repeatResult(true, 4), false]);
  const { expectedMs } = (await app.readSession()).attempts[4];
  await app.relaunch({ url: '/misses' });

  await pressButton(/^QRS · Normal sinus/);
  await enterValue(expectedMs);
  await app.relaunch({ url: '/misses' });

  expect(screen.getByText('0 to retry · 1 resolved')).toBeVisible();
});

describe('a measurement in an exam', () => {
  const FIRST_MEASUREMENT_INDEX = 30;

  async function openMeasurement() {
    const driver = await launchStore();
    const sessionId = driver.startSession(
      createExamOptions({ ...DEFAULT_PROFILE, examId: 'telemetry' }),
    );
    driver.getState().jumpToQuestion(sessionId, FIRST_MEASUREMENT_INDEX);
    await driver.getState().flushWrites();
    return launchOnPhone({ ...driver.dependencies, url: `/session/${sessionId}` });
  }

  test('keeps its calipers after a relaunch', async () => {
    const app = await openMeasurement();
    await dragHorizontally('caliper-paper', 150, 190);

    await app.relaunch({ url: app.getPathname() });

    expect(getSlider('Caliper bar').props['aria-valuetext']).toMatch(/^160 milliseconds/);
  });

  test('keeps its typed value after a visit to the next question', async () => {
    await openMeasurement();
    for (const name of ['1', '6', '0', 'Next', 'Previous question']) await pressButton(name);

    expect(screen.getByLabelText(/^(PR|QRS|QT)$/)).toHaveDisplayValue('160');
  });

  test.each([
    ['160', 1],
    ['16', 0],
  ])('typed as "%s" and entered, advances by %d', async (text, expectedStep) => {
    const app = await openMeasurement();

    await userEvent.type(screen.getByLabelText(/^(PR|QRS|QT)$/), text, { submitEditing: true });

    expect((await app.readSession()).questionIndex).toBe(FIRST_MEASUREMENT_INDEX + expectedStep);
  });

  test('is blank again once its text is not a time', async () => {
    const app = await openMeasurement();
    for (const name of ['1', '6', '0', 'Delete digit']) await pressButton(name);

    expect(screen.getByText(/^Not an answer yet/)).toBeVisible();
    expect((await app.readSession()).drafts[FIRST_MEASUREMENT_INDEX].answer).toBeNull();
  });
});
