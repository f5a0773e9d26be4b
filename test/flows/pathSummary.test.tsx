import { screen } from '@testing-library/react-native';

import { BASICS_TOPIC_IDS } from '@/progress/lessons';
import { launchStore, repeatResult } from '@test/standIns/storeDriver';
import { launchApp } from '@test/support/launchApp';
import { pressButton } from '@test/support/userActions';

async function openSession(driver, sessionId) {
  await driver.getState().flushWrites();
  return launchApp({ ...driver.dependencies, url: `/session/${sessionId}` });
}

test('the summary of a stage lists its unmastered rhythms, and what masters one', async () => {
  const driver = await launchStore();
  const sessionId = driver.playSession(
    { mode: 'rhythm', stage: 'junctional' },
    repeatResult(false, 10),
  );

  await openSession(driver, sessionId);

  expect(screen.getByText(/^Still to master: Junctional escape\. Four right/)).toBeVisible();
});

test('the summary of a mastered stage opens the next step', async () => {
  const driver = await launchStore();
  const sessionId = driver.playSession(
    { mode: 'rhythm', stage: 'junctional' },
    repeatResult(true, 10),
  );
  const app = await openSession(driver, sessionId);

  await pressButton(/^Next: /);

  expect(app.getPathname()).toBe('/rhythm/normalSinus');
});

test('Finish drill completes a Rate Drill of five answers', async () => {
  const driver = await launchStore();
  const sessionId = driver.startSession({ mode: 'rate', rateMethod: 'largeBoxes' });
  driver.answerQuestions(sessionId, repeatResult(true, 4));
  driver.answerQuestion(sessionId, true);
  const app = await openSession(driver, sessionId);

  await pressButton('Finish drill');

  expect((await app.readSession()).state).toBe('completed');
});

describe('for a learner who has read Basics', () => {
  async function launchAfterLessons() {
    const driver = await launchStore();
    BASICS_TOPIC_IDS.forEach((topicId) => driver.getState().markLessonRead(topicId));
    return driver;
  }

  test('the Rate Drill counts towards its target', async () => {
    const driver = await launchAfterLessons();
    const sessionId = driver.startSession({ mode: 'rate', rateMethod: 'largeBoxes' });
    driver.answerQuestions(sessionId, [true, false]);
    driver.answerQuestion(sessionId, true);

    await openSession(driver, sessionId);

    expect(screen.getByText('Basics: 2 of 5 right')).toBeVisible();
  });

  test('the Rate Drill leads on to the other method at its target', async () => {
    const driver = await launchAfterLessons();
    const sessionId = driver.startSession({ mode: 'rate', rateMethod: 'largeBoxes' });
    driver.answerQuestions(sessionId, repeatResult(true, 4));
    driver.answerQuestion(sessionId, true);
    await openSession(driver, sessionId);

    await pressButton('Finish drill');

    expect(screen.getByText('Next: Rate Drill · Six-second')).toBeVisible();
  });

  test.each([
    [['largeBoxes'], /Six-second: 0 of 5 right/],
    [['largeBoxes', 'sixSecond'], 'Basics complete'],
  ])('the summary after drilling %j says %s', async (rateMethods, expectedText) => {
    const driver = await launchAfterLessons();
    const sessionIds = rateMethods.map((rateMethod) =>
      driver.playSession({ mode: 'rate', rateMethod }, repeatResult(true, 5)),
    );

    await openSession(driver, sessionIds.at(-1));

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});
