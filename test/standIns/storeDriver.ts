import { createReadingSteps } from '@/ecg/findings/readingSteps';
import { generateStrip } from '@/ecg/generateStrip';
import { listLookAlikes } from '@/ecg/lookAlikes';
import type { RhythmId } from '@/ecg/rhythmIds';
import { createGasSteps } from '@/quiz/gasSteps';
import { getQuestion } from '@/quiz/session';
import { isWatching } from '@/quiz/watch';
import type { StartOptions } from '@/state/appStoreState';
import { createAppStore } from '@/state/createAppStore';
import { selectSession } from '@/state/selectors';
import type { GatedStep } from '@/steps/gatedStep';
import { pickOption } from '@test/support/stepOptions';

import { createStandInDependencies, type StandInDependencies } from './standInDependencies';

const ANSWER_TIME_MS = 2000;

export type StoreDriver = Awaited<ReturnType<typeof launchStore>>;

export function getWrongAnswer(rhythmId: RhythmId) {
  return listLookAlikes(rhythmId, [])[0]!.rhythmId;
}

export function repeatResult(isCorrect: boolean, count: number): boolean[] {
  return Array(count).fill(isCorrect);
}

/** Loads a real store over stand-ins, and plays sessions on it as a learner would. */
export async function launchStore(overrides: Partial<StandInDependencies> = {}) {
  const dependencies = createStandInDependencies(overrides);
  const store = createAppStore(dependencies);
  const { getState } = store;
  await getState().loadState();

  function getSession(sessionId: string) {
    const session = selectSession(getState(), sessionId);
    if (!session) throw new Error(`No session has the id ${sessionId}`);
    return session;
  }

  function startSession(options: StartOptions) {
    const sessionId = getState().startSession(options);
    if (sessionId === null) throw new Error(`startSession refused ${JSON.stringify(options)}`);
    return sessionId;
  }

  function answerSteps(sessionId: string, steps: readonly GatedStep[], isCorrect: boolean) {
    const { questionIndex } = getSession(sessionId);
    for (const step of steps) {
      getState().answerStep(sessionId, questionIndex, step.id, pickOption(step, isCorrect).id);
    }
  }

  /** Answers the current question and stays on its explanation. */
  function answerQuestion(sessionId: string, isCorrect: boolean) {
    const session = getSession(sessionId);
    const question = getQuestion(session, session.questionIndex)!;
    if (
      question.kind === 'abg' ||
      question.kind === 'quickAbg' ||
      question.kind === 'advancedAbg'
    ) {
      answerSteps(sessionId, createGasSteps(question), isCorrect);
    } else if (question.kind === 'rate') {
      const enteredBpm = generateStrip(question.stripKey).rateBpm + (isCorrect ? 0 : 55);
      getState().answerQuestion(sessionId, session.questionIndex, { kind: 'rate', enteredBpm });
    } else if (question.kind === 'interval') {
      const durationMs = isCorrect ? question.expectedMs : (question.expectedMs ?? 100) + 60;
      getState().answerQuestion(sessionId, session.questionIndex, {
        kind: 'interval',
        measurement: { durationMs, fromMs: null },
      });
    } else {
      if (session.config.isStepByStep)
        answerSteps(
          sessionId,
          createReadingSteps(generateStrip(question.stripKey), 'ms', []),
          true,
        );
      const { stripKey } = question;
      if (isWatching(session)) {
        getState().recordWatchEvent(sessionId, session.questionIndex, { type: 'end', stripKey });
      }
      const { rhythmId } = stripKey;
      const chosen = isCorrect ? rhythmId : getWrongAnswer(rhythmId);
      getState().answerQuestion(sessionId, session.questionIndex, { kind: 'strip', chosen });
    }
  }

  /** Answers one question for each of `results`, and moves on after each. */
  function answerQuestions(
    sessionId: string,
    results: readonly boolean[],
    answerTimeMs = ANSWER_TIME_MS,
  ) {
    for (const isCorrect of results) {
      const { questionIndex, mode } = getSession(sessionId);
      dependencies.clock.advanceBy(answerTimeMs);
      answerQuestion(sessionId, isCorrect);
      if (mode === 'mock') getState().jumpToQuestion(sessionId, questionIndex + 1);
      else getState().goToNextQuestion(sessionId, questionIndex);
    }
  }

  /** Submits a Mock Exam, lets a Speed Round time out, and leaves any other open session. */
  function endSession(sessionId: string) {
    const { mode, deadlineAtMs } = getSession(sessionId);
    if (mode === 'mock') getState().submitExam(sessionId);
    if (mode === 'speed') dependencies.clock.setNowMs(deadlineAtMs!);
    getState().quitSession(sessionId);
    getState().markResultSeen(sessionId);
  }

  function playSession(options: StartOptions, results: readonly boolean[]) {
    const sessionId = startSession(options);
    answerQuestions(sessionId, results);
    endSession(sessionId);
    return sessionId;
  }

  return {
    ...dependencies,
    dependencies,
    store,
    getState,
    getSession,
    startSession,
    answerQuestion,
    answerQuestions,
    endSession,
    playSession,
  };
}

/** Waits for the writes of `driver`, then launches a new store over the same stand-ins. */
export async function relaunchStore(driver: StoreDriver) {
  await driver.getState().flushWrites();
  return launchStore(driver.dependencies);
}
