import { expect, type Page } from '@playwright/test';

import { createRandom, type Random } from '@/random/mulberry32';
import { sampleInteger, sampleItem, sampleWeightedItem } from '@/random/sampling';
import { createHistory } from '@test/standIns/createHistory';
import { createMemoryStorage } from '@test/standIns/memoryStorage';
import { readSessions } from '@test/support/savedSessions';

import { sendTap } from './support/doubleTap';
import { test } from './support/fixtures';
import { readSavedItems, writeSavedItems } from './support/savedState';

const SEED = Number(process.env.WALK_SEED ?? 1);
const STEP_COUNT = Number(process.env.WALK_STEPS ?? 120);
const STEP_DELAY_MS = 60;

test.use({ hasTouch: true, allowsDoubleTaps: true });

/** Runs in the page. Omits controls that are covered, leave the app or remove answers on purpose. */
function listControlCenters() {
  const roles = ['button', 'radio', 'checkbox', 'switch', 'tab'];
  return [...document.querySelectorAll(roles.map((role) => `[role="${role}"]`).join())].flatMap(
    (control) => {
      const { x, y, width, height } = control.getBoundingClientRect();
      const center = { x: x + width / 2, y: y + height / 2, area: width * height };
      const isOnTop = control.contains(document.elementFromPoint(center.x, center.y));
      const name = control.ariaLabel ?? control.textContent;
      return isOnTop && !/Delete|Reset|backup/.test(name) ? center : [];
    },
  );
}

async function tapControl(page: Page, random: Random, tapCount: number) {
  const centers = await page.evaluate(listControlCenters);
  if (centers.length === 0) return;
  // By area, so that main actions come up often enough to finish questions.
  const { x, y } = sampleWeightedItem(random, centers, ({ area }) => area ** 2);
  const endMs = await sendTap(page, { x, y }, Date.now());
  if (tapCount === 2) await sendTap(page, { x, y }, endMs + sampleInteger(random, 120, 280));
}

async function dragAcross(page: Page, random: Random) {
  const y = sampleInteger(random, 60, 300);
  await page.mouse.move(sampleInteger(random, 10, 190), y);
  await page.mouse.down();
  // Rightward, since a leftward drag deletes a miss.
  await page.mouse.move(sampleInteger(random, 200, 380), y, { steps: 3 });
  await page.mouse.up();
}

/** Back from the first entry leaves the app, so the walk then opens it again. */
async function goBack(page: Page) {
  await page.goBack();
  if (/manifest|^about:/.test(page.url())) await page.goto('/');
}

async function readAttemptIds(page: Page) {
  const sessions = await readSessions(createMemoryStorage(await readSavedItems(page)));
  return sessions.flatMap(({ id, attempts }) =>
    attempts.map(({ sequence }) => `${id}/${sequence}`),
  );
}

const ACTIONS = [
  ...Array(28).fill((page, random) => tapControl(page, random, 1)),
  ...Array(6).fill((page, random) => tapControl(page, random, 2)),
  ...Array(3).fill(dragAcross),
  ...Array(2).fill(goBack),
  (page) => page.reload(),
];

for (const answerCount of [0, 10_000]) {
  test(`a random walk from ${answerCount} answers neither crashes nor loses one`, async ({
    page,
  }) => {
    test.slow();
    const random = createRandom(SEED + answerCount);
    await writeSavedItems(page, await createHistory(answerCount));
    await page.goto('/');
    const seenIds = new Set(await readAttemptIds(page));

    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      await page.getByRole('button').first().waitFor();
      await sampleItem(random, ACTIONS)(page, random);
      await page.waitForTimeout(STEP_DELAY_MS);
      expect(await page.getByText('Something went wrong').count()).toBe(0);
      if (stepIndex % 10 === 0) for (const id of await readAttemptIds(page)) seenIds.add(id);
    }

    await page.reload();
    const savedIds = new Set(await readAttemptIds(page));
    expect([...seenIds].filter((id) => !savedIds.has(id))).toEqual([]);
  });
}
