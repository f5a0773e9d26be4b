import type { Page } from '@playwright/test';

import { RHYTHMS } from '@/ecg/rhythmCatalog';
import { GROUP_NAMES } from '@/ecg/rhythmGroups';
import type { GatedStep } from '@/steps/gatedStep';
import type { StoreDriver } from '@test/standIns/storeDriver';
import { getAnswerLabel } from '@test/support/savedSessions';
import { getCorrectIndex } from '@test/support/stepOptions';

import { createSavedItems, readQuestion, writeSavedItems } from './savedState';

/** Opens `url` with the disclaimer accepted. `prepare` adds to the saved state first. */
export async function openApp(page: Page, url = '/', prepare?: (driver: StoreDriver) => void) {
  await writeSavedItems(page, await createSavedItems(prepare));
  await page.goto(url);
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name, exact: true });
}

/** Screens lower in the stack stay in the document, so a text query must skip hidden matches. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Selects the right answer or its look-alike, without checking it. */
export async function selectRhythm(page: Page, isCorrect: boolean) {
  const name = getAnswerLabel(await readQuestion(page), isCorrect);
  const answers = page.getByRole('radiogroup', { name: 'Name the rhythm' });
  const option = answers.getByRole('radio', { name, exact: true });
  await answers.waitFor();
  if (!(await option.isVisible())) {
    const { group } = RHYTHMS.find((rhythm) => rhythm.name === name);
    await page.getByRole('radio', { name: GROUP_NAMES[group], exact: true }).click();
  }
  await option.click();
}

/** Names the current strip and stays on its explanation. */
export async function answerStrip(page: Page, isCorrect: boolean) {
  await selectRhythm(page, isCorrect);
  await pressButton(page, 'Check answer');
}

/** Names one strip for each of `results`, and leaves each explanation. */
export async function answerStrips(page: Page, results: readonly boolean[]) {
  for (const isCorrect of results) {
    await answerStrip(page, isCorrect);
    await pressButton(page, /^(Next strip|See results)$/);
  }
}

export async function startSpeedRound(page: Page) {
  await pressButton(page, /^Speed Round/);
  await pressButton(page, 'Start the clock');
}

export async function answerSpeedStrip(page: Page, isCorrect: boolean) {
  await pressButton(page, getAnswerLabel(await readQuestion(page), isCorrect));
}

export async function startMonitorWatch(page: Page) {
  await pressButton(page, /^Monitor Watch/);
  await pressButton(page, 'Start watching');
}

export async function startMockExam(page: Page) {
  await pressButton(page, /^Mock Exam/);
  await pressButton(page, 'Start exam');
}

export async function startRateDrill(page: Page, methodName: 'Large boxes' | 'Six-second') {
  await pressButton(page, /^Rate Drill/);
  await pressButton(page, new RegExp(`^${methodName}`));
}

export async function startAbgQuiz(page: Page, buttonName: string | RegExp = 'Start quiz') {
  await pressButton(page, /^ABG Quiz/);
  await getHeading(page, 'ABG Quiz').waitFor();
  await pressButton(page, buttonName);
}

export async function answerRate(page: Page, rateBpm: number) {
  await page.getByRole('textbox', { name: 'Heart rate' }).fill(String(rateBpm));
  await pressButton(page, 'Check answer');
}

export async function answerInterval(page: Page, text: string) {
  await page.getByRole('textbox', { name: /^(PR|QRS|QT)$/ }).fill(text);
  await page.keyboard.press('Enter');
}

export async function answerStepCorrectly(page: Page, step: GatedStep) {
  const { options, axes } = step;
  const correctIndex = getCorrectIndex(step);
  if (!axes) return pressButton(page, options[correctIndex].label);
  const [firstOptions, secondOptions] = axes.map((axis) => axis.labels);
  const name = firstOptions[Math.floor(correctIndex / secondOptions.length)];
  await page.getByRole('radio', { name, exact: true }).click();
  await pressButton(page, secondOptions[correctIndex % secondOptions.length]);
}

/** Ends the session on screen, which has at least one answer. */
export async function endSessionEarly(page: Page) {
  await pressButton(page, 'Quit');
  await pressButton(page, 'End it now');
}
