import { getMidpointMs } from '@/ecg/waveSpan';

import { BASICS_LESSONS } from './basicsCatalog';
import { createLessonStrip } from './lessonStrip';
import { convertToChoice } from './tapTasks';

const SEEDS = Array.from(
  { length: Number(process.env.FINDINGS_SEED_COUNT ?? 8) },
  (_, seed) => seed,
);

const PARTS = Object.entries(BASICS_LESSONS).flatMap(([topicId, { parts }]) =>
  parts.map(({ label }) => [topicId, label]),
);

function createTasks(topicId, label, unit = 'ms') {
  const { task } = BASICS_LESSONS[topicId].parts.find((part) => part.label === label);
  return SEEDS.map((seed) => {
    const strip = createLessonStrip(task, seed);
    return { strip, ...task.createTask(strip, unit) };
  });
}

test.each(PARTS)('%s, %s can be answered right and wrong', (topicId, label) => {
  for (const task of createTasks(topicId, label, 's')) {
    const { options = [] } = task.kind === 'tap' ? convertToChoice(task) : task;
    const correctCount = options.filter(({ feedback }) => feedback.isCorrect).length;
    expect(task.solution.isCorrect).toBe(true);
    expect({ choice: [1], tap: [1, 2], span: [0] }[task.kind]).toContain(correctCount);
    expect(new Set(options.map((option) => option.label)).size).toBe(options.length);
    expect(JSON.stringify([task.prompt, task.solution, options])).not.toMatch(
      /null|undefined|NaN|\.\d{4}\d* [a-z]/,
    );
  }
});

describe('a tap for a P wave', () => {
  const tasks = createTasks('waves', 'P wave');

  test('is right on every P wave', () => {
    for (const { strip, judgeTap } of tasks) {
      expect(strip.pWaves.every((wave) => judgeTap(getMidpointMs(wave)).isCorrect)).toBe(true);
    }
  });

  test.each([
    ['a QRS complex', ({ peakMs }) => peakMs],
    ['a T wave', ({ tWave }) => getMidpointMs(tWave)],
    ['the ST segment', ({ qrs }) => qrs.endMs + 5],
    ['the baseline', ({ tWave }) => tWave.endMs + 5],
  ])('names %s', (name, getTimeMs) => {
    for (const { strip, judgeTap } of tasks) {
      expect(judgeTap(getTimeMs(strip.beats[2]))).toMatchObject({
        isCorrect: false,
        heading: `That is ${name}`,
      });
    }
  });
});

describe('calipers for a PR', () => {
  const [{ strip, judgeSpan }] = createTasks('waves', 'PR');
  const { qrs, prMs } = strip.beats[3];
  const fromMs = qrs.onsetMs - prMs;

  test('are right on any beat', () => {
    expect(judgeSpan({ fromMs, toMs: qrs.onsetMs }).isCorrect).toBe(true);
  });

  test('are wrong with the right length in the wrong place', () => {
    expect(judgeSpan({ fromMs: fromMs + 80, toMs: qrs.onsetMs + 80 }).isCorrect).toBe(false);
  });

  test('are told which landmark was mistaken', () => {
    expect(judgeSpan({ fromMs, toMs: qrs.endMs }).detail).toMatch(/late, at the end of the QRS/);
  });
});

test.each([
  ['That spans two beats', (beats) => beats[3].peakMs],
  ['The right leg is on a T wave', (beats) => getMidpointMs(beats[1].tWave)],
])('calipers for one beat are told "%s"', (heading, getToMs) => {
  const [{ strip, judgeSpan }] = createTasks('paper', 'Measure');
  const span = { fromMs: strip.beats[1].peakMs, toMs: getToMs(strip.beats) };
  expect(judgeSpan(span)).toMatchObject({ isCorrect: false, heading });
});

test.each([
  ['paper', 'Small box', (spanMs) => spanMs],
  ['paper', 'Large box', (spanMs) => spanMs],
  ['largeBoxRate', 'Count', (spanMs) => spanMs / 200],
  ['largeBoxRate', 'Divide', (spanMs) => 60_000 / spanMs],
  ['largeBoxRate', '1500', (spanMs) => 60_000 / spanMs],
])('the answer to %s, %s is the option nearest the tinted span', (topicId, label, convert) => {
  for (const { markup, options } of createTasks(topicId, label)) {
    const [{ fromMs, toMs }] = markup.marks;
    const errors = options.map((option) =>
      Math.abs(parseFloat(option.label) - convert(toMs - fromMs)),
    );
    expect(options[errors.indexOf(Math.min(...errors))].feedback.isCorrect).toBe(true);
  }
});

test('the position of a numeric answer varies', () => {
  const indexes = createTasks('sixSecondRate', 'Count').map(({ options }) =>
    options.findIndex(({ feedback }) => feedback.isCorrect),
  );
  expect(new Set(indexes).size).toBeGreaterThan(2);
});

test('a lettered R wave is described as near a heavy line only if it is right', () => {
  const options = createTasks('largeBoxRate', 'Start').flatMap(
    (task) => convertToChoice(task).options,
  );
  expect(options.map(({ appearance }) => appearance.includes('a small box or less'))).toEqual(
    options.map(({ feedback }) => feedback.isCorrect),
  );
});

test('the times in the description of a PR task solve it', () => {
  for (const { description, judgeSpan } of createTasks('waves', 'PR')) {
    const [, fromS, toS] = description.match(/^P wave: (\S+) .*? QRS: (\S+) /);
    expect(judgeSpan({ fromMs: 1000 * fromS, toMs: 1000 * toS }).isCorrect).toBe(true);
  }
});
