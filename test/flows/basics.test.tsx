import { fireEvent, screen } from '@testing-library/react-native';

import { getScrollX } from '@/components/strip/scroll/viewport';
import { HEART_TEXT } from '@/constants/heartText';
import { BASICS_LESSONS } from '@/ecg/basics/basicsCatalog';
import { generateStrip } from '@/ecg/generateStrip';
import { getMidpointMs } from '@/ecg/waveSpan';
import { BASICS_TOPIC_IDS } from '@/progress/lessons';
import { RATE_METHODS } from '@/quiz/question';
import { createSuppliedQuestionSource } from '@test/standIns/questionSources';
import { launchStore, repeatResult } from '@test/standIns/storeDriver';
import { launchApp } from '@test/support/launchApp';
import { queryMarks } from '@test/support/queryMarks';
import { getDisplayedStrip } from '@test/support/screenQueries';
import { dragHorizontally, launchOnPhone, tapPaper } from '@test/support/stripActions';
import { pressButton, pressControl } from '@test/support/userActions';

function getPaperX(timeMs) {
  const { viewport } = screen.UNSAFE_root.findAll(({ props }) => props.viewport)[0].props;
  return timeMs * viewport.ptPerMs - getScrollX(viewport);
}

async function startTask(partLabel) {
  await pressControl('radio', partLabel);
  await pressButton('Try it');
}

async function finishLesson(topicId) {
  await startTask(BASICS_LESSONS[topicId].parts.at(-1).label);
  await pressButton('Show me');
}

describe('a part of a lesson', () => {
  test('opens zoomed in on what it teaches', async () => {
    await launchApp({ url: '/basics/paper' });
    expect(queryMarks('40 ms')).toHaveLength(1);
    expect(screen.getByRole('switch', { name: 'Zoom 3×' })).toBeChecked();
  });

  test('provides the calipers that it teaches', async () => {
    await launchApp({ url: '/basics/paper' });
    await pressControl('radio', 'Measure');
    expect(screen.getByText('Calipers')).toBeOnTheScreen();
  });

  test('shows the heart behind the waves', async () => {
    await launchApp({ url: '/basics/waves' });
    await pressControl('radio', 'Heart');
    expect(screen.getByLabelText(HEART_TEXT.picture)).toBeOnTheScreen();
  });

  test('is reworked on a new strip by New example', async () => {
    const questionSource = createSuppliedQuestionSource({ seeds: [1, 2] });
    await launchApp({ url: '/basics/sixSecondRate', questionSource });
    await pressControl('radio', 'Multiply');
    await pressButton('New example');
    const { beats, rateBpm } = generateStrip({
      rhythmId: 'atrialFibrillation',
      seed: 2,
      durationS: 6,
      level: 'textbook',
    });
    expect(
      screen.getByText(new RegExp(`${beats.length} × 10 .* is ${rateBpm}\\.`)),
    ).toBeOnTheScreen();
    expect(queryMarks(/^\d+$/)).toHaveLength(beats.length);
  });
});

describe('a task', () => {
  test('is set on a new strip', async () => {
    await launchApp({ url: '/basics/waves' });
    const exampleSeed = getDisplayedStrip().seed;
    await pressButton('Try it');
    expect(getDisplayedStrip().seed).not.toBe(exampleSeed);
  });

  test('names a wrong tap, and waits for another', async () => {
    await launchOnPhone({ url: '/basics/waves' });
    await pressButton('Try it');
    await tapPaper(getPaperX(getMidpointMs(getDisplayedStrip().beats[1].tWave)));
    expect(screen.getByRole('alert')).toHaveTextContent(/That is a T wave/);
    expect(screen.queryByText('Next: PR')).toBeNull();
  });

  test('leads to the next part after a right tap', async () => {
    await launchOnPhone({ url: '/basics/waves' });
    await pressButton('Try it');
    await tapPaper(getPaperX(getMidpointMs(getDisplayedStrip().pWaves[1])));
    await pressButton('Next: PR');
    expect(screen.getByText('PR: a wait at the AV node')).toBeOnTheScreen();
  });

  test('offers lettered choices in place of a tap', async () => {
    await launchApp({ url: '/basics/waves' });
    await startTask('R-R');
    await pressButton('Give me choices');
    await pressButton(/^C:/);
    expect(screen.getByRole('alert')).toHaveTextContent(/Correct/);
  });

  test('tells a screen reader what each lettered wave looks like', async () => {
    await launchApp({ url: '/basics/waves' });
    await pressButton('Try it');
    await pressButton('Give me choices');
    await pressButton(/^[ABC]: a small, round wave/);
    expect(screen.getByRole('alert')).toHaveTextContent(/Correct/);
  });

  test('still takes a tap once it is lettered, and keeps the letters', async () => {
    await launchOnPhone({ url: '/basics/waves' });
    await pressButton('Try it');
    await pressButton('Give me choices');
    await tapPaper(getPaperX(getMidpointMs(getDisplayedStrip().pWaves[1])));
    expect(screen.getByRole('alert')).toHaveTextContent(/Correct/);
    expect(queryMarks(/^[ABC]$/)).toHaveLength(3);
  });

  test('describes its tinted boxes to a screen reader', async () => {
    await launchApp({ url: '/basics/paper' });
    await pressButton('Try it');
    fireEvent(screen.getByLabelText('Describe this strip'), 'accessibilityTap');
    expect(screen.getByText(/^The tint covers \d small boxes/)).toBeOnTheScreen();
  });

  test('accepts calipers set on a PR', async () => {
    await launchOnPhone({ url: '/basics/waves' });
    await startTask('PR');
    const { qrs, prMs } = getDisplayedStrip().beats.find(({ peakMs }) => getPaperX(peakMs) > 100);
    await dragHorizontally('caliper-paper', getPaperX(qrs.onsetMs - prMs), getPaperX(qrs.onsetMs));
    await pressButton('Check');
    expect(screen.getByRole('alert')).toHaveTextContent(/Correct\. This PR is/);
  });

  test('leads back to the text of its part', async () => {
    await launchApp({ url: '/basics/paper' });
    await pressButton('Try it');
    await pressButton('Read this part again');
    expect(screen.getByText('A small box is 40 ms')).toBeOnTheScreen();
  });

  test('starts afresh after New example', async () => {
    await launchApp({ url: '/basics/paper' });
    await pressButton('Try it');
    await pressButton('Show me');
    await pressButton('New example');
    expect(screen.getByText('Show me')).toBeOnTheScreen();
  });
});

describe('a lesson', () => {
  test('resumes at the same part after a restart', async () => {
    const app = await launchApp({ url: '/basics/paper' });
    await pressButton('Try it');
    await pressButton('Show me');
    await app.relaunch({ url: '/learn' });
    await pressButton('Continue lesson');
    expect(screen.getByText('A large box is 200 ms')).toBeOnTheScreen();
  });

  test('is read at its end', async () => {
    const app = await launchApp({ url: '/basics/paper' });
    await finishLesson('paper');
    await app.relaunch({ url: '/learn' });
    expect(screen.getByLabelText(/^The paper\..*Read$/)).toBeOnTheScreen();
  });

  test('says so if it completes Basics', async () => {
    const { getState, playSession, dependencies } = await launchStore();
    BASICS_TOPIC_IDS.slice(1).forEach((topicId) => getState().markLessonRead(topicId));
    RATE_METHODS.forEach((rateMethod) =>
      playSession({ mode: 'rate', rateMethod }, repeatResult(true, 5)),
    );
    await getState().flushWrites();
    await launchApp({ ...dependencies, url: '/basics/paper' });
    await finishLesson('paper');
    expect(screen.getByText('Basics complete')).toBeOnTheScreen();
  });
});

test('the lessons follow one another and end in the Rate Drill', async () => {
  const app = await launchApp({ url: '/basics/paper' });
  for (const topicId of BASICS_TOPIC_IDS) {
    expect(app.getPathname()).toBe(`/basics/${topicId}`);
    await finishLesson(topicId);
    await pressButton(/^(Next lesson|Rate Drill)/);
  }
  expect(await app.readSession()).toMatchObject({
    mode: 'rate',
    config: { rateMethod: 'largeBoxes' },
  });
});

test('an unknown topic is not found', async () => {
  await launchApp({ url: '/basics/axis' });
  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});
