import { markLargeBoxes } from '@/ecg/findings/rateMarks';
import { countLargeBoxes } from '@/ecg/findings/rateMethods';
import {
  LARGE_BOX_MS,
  MS_PER_MINUTE,
  SMALL_BOX_MS,
  SMALL_BOXES_PER_LARGE_BOX,
} from '@/ecg/paperScale';
import type { Strip } from '@/ecg/strip';
import type { StripMarkup } from '@/ecg/stripMark';

import type { BasicsLesson } from './basicsLesson';
import { createChoiceTask, listNumericChoices } from './choiceTasks';
import { isClearInCloseUp, LESSON_ZOOM } from './lessonStrip';
import type { TaskDef } from './lessonTask';
import { markSpan } from './markSpan';
import { HEAVY_LINE_TASK } from './tapTasks';

const COUNTING_TASK = { rhythmIds: ['normalSinus'], zoom: LESSON_ZOOM.cycle } as const;
const SHORTCUT_BOX_COUNTS = [2, 3, 4, 5];

function tintInterval(strip: Strip): StripMarkup {
  const { fromMs, toMs } = countLargeBoxes(strip);
  return markSpan('band', fromMs, toMs, 'R-R');
}

const COUNT_TASK: TaskDef = {
  ...COUNTING_TASK,
  createTask: (strip) => {
    const { smallBoxCount, largeBoxCount } = countLargeBoxes(strip);
    const remainder = smallBoxCount % SMALL_BOXES_PER_LARGE_BOX;
    return createChoiceTask({
      prompt: 'How many large boxes is the tinted R-R?',
      markup: tintInterval(strip),
      working: `It is ${Math.floor(largeBoxCount)} large boxes, with ${remainder === 0 ? 'no small ones left over' : `${remainder} small left over at 0.2 each`}.`,
      solutionMarks: markLargeBoxes(strip).marks,
      choices: listNumericChoices(strip, {
        value: smallBoxCount,
        step: 3,
        formatLabel: (count) => String(count / SMALL_BOXES_PER_LARGE_BOX),
        describeMistake: (count) =>
          `That is too ${count < smallBoxCount ? 'few' : 'many'}. Count the whole large boxes, then add 0.2 for each small one left over.`,
      }),
    });
  },
};

function defineDivisionTask(size: 'small' | 'large', boxMs: number): TaskDef {
  const boxesPerMinute = MS_PER_MINUTE / boxMs;
  return {
    ...COUNTING_TASK,
    createTask: (strip) => {
      const { fromMs, toMs, smallBoxCount, rateBpm } = countLargeBoxes(strip);
      const boxCount = (smallBoxCount * SMALL_BOX_MS) / boxMs;
      return createChoiceTask({
        prompt: `Count the ${size} boxes, and divide ${boxesPerMinute} by them. What is the rate?`,
        markup: tintInterval(strip),
        working: `${boxesPerMinute} ÷ ${boxCount} = ${rateBpm}.`,
        solutionMarks: markSpan('band', fromMs, toMs, `${boxCount} ${size} boxes`).marks,
        choices: listNumericChoices(strip, {
          value: rateBpm,
          step: 15,
          formatLabel: (bpm) => `${bpm} bpm`,
          describeMistake: (bpm) =>
            `That is too ${bpm < rateBpm ? 'slow' : 'fast'}. The tinted R-R is ${boxCount} ${size} boxes, so work out ${boxesPerMinute} ÷ ${boxCount}.`,
        }),
      });
    },
  };
}

function getShortcutBpm(largeBoxCount: number): number {
  return MS_PER_MINUTE / (largeBoxCount * LARGE_BOX_MS);
}

const SHORTCUT_TASK: TaskDef = {
  ...COUNTING_TASK,
  rhythmIds: ['normalSinus', 'sinusTachycardia'],
  isSuitable: (strip) =>
    [2, 3].includes(countLargeBoxes(strip).smallBoxCount % SMALL_BOXES_PER_LARGE_BOX),
  createTask: (strip) => {
    const wholeBoxCount = Math.floor(countLargeBoxes(strip).largeBoxCount);
    const passedBpm = Array.from({ length: wholeBoxCount }, (_, index) =>
      getShortcutBpm(index + 1),
    );
    return createChoiceTask({
      prompt: 'Count 300, 150, 100… across the tinted boxes. Between which two is the rate?',
      markup: tintInterval(strip),
      working: `${passedBpm.join(', ')}, and the next R wave comes before ${getShortcutBpm(wholeBoxCount + 1)}.`,
      solutionMarks: markLargeBoxes(strip).marks,
      choices: SHORTCUT_BOX_COUNTS.map((count) => ({
        label: `${getShortcutBpm(count)}–${getShortcutBpm(count + 1)}`,
        mistake:
          count === wholeBoxCount
            ? null
            : `That would be ${count} to ${count + 1} large boxes. Say 300 at the end of the first box, then 150, 100, 75, 60, 50.`,
      })),
    });
  },
};

export const largeBoxRate: BasicsLesson = {
  title: 'Large-box rate',
  summary: 'The 300 and 1500 methods, for regular rhythms',
  example: { rhythmIds: ['normalSinus'], isSuitable: isClearInCloseUp },
  parts: [
    {
      label: 'Start',
      heading: 'Start on a heavy line',
      explain: () =>
        'This method needs a regular rhythm, because one beat stands for them all. Find the R wave that lies closest to a heavy line, which makes the counting easy.',
      mark: (strip) => {
        const { fromMs } = countLargeBoxes(strip);
        return {
          marks: [{ kind: 'circle', atMs: fromMs, text: 'start here' }],
          focusMs: markLargeBoxes(strip).focusMs,
        };
      },
      zoom: LESSON_ZOOM.cycle,
      task: HEAVY_LINE_TASK,
    },
    {
      label: 'Count',
      heading: 'Count to the next R wave',
      explain: (strip) =>
        `Count the whole large boxes, then add 0.2 for each small box left over. Here that comes to ${countLargeBoxes(strip).largeBoxCount}.`,
      mark: markLargeBoxes,
      zoom: LESSON_ZOOM.cycle,
      task: COUNT_TASK,
    },
    {
      label: 'Divide',
      heading: 'Divide 300 by the count',
      explain: (strip) => {
        const { largeBoxCount, rateBpm } = countLargeBoxes(strip);
        return `A minute of paper holds 300 large boxes. With one beat every ${largeBoxCount}, the rate is 300 ÷ ${largeBoxCount} = ${rateBpm} beats per minute (bpm).`;
      },
      mark: (strip) => {
        const { fromMs, toMs, rateBpm } = countLargeBoxes(strip);
        return markSpan('bracket', fromMs, toMs, `${rateBpm} bpm`);
      },
      zoom: LESSON_ZOOM.cycle,
      task: defineDivisionTask('large', LARGE_BOX_MS),
    },
    {
      label: 'Shortcut',
      heading: 'Learn six numbers',
      explain: () =>
        'One to six large boxes give 300, 150, 100, 75, 60 and 50. Say them as you step from box to box, and you have the rate with no arithmetic. Under three large boxes is fast, and over five is slow.',
      mark: markLargeBoxes,
      zoom: LESSON_ZOOM.cycle,
      task: SHORTCUT_TASK,
    },
    {
      label: '1500',
      heading: 'Or divide 1500 by the small boxes',
      explain: (strip) => {
        const { smallBoxCount, rateBpm } = countLargeBoxes(strip);
        return `A minute also holds 1500 small boxes, which gives the 1500 method. This R-R is ${smallBoxCount} small boxes, so the rate is 1500 ÷ ${smallBoxCount} = ${rateBpm} bpm. It is the same sum without the decimals, and exams often ask for it.`;
      },
      mark: (strip) => {
        const { fromMs, toMs, smallBoxCount } = countLargeBoxes(strip);
        return markSpan('bracket', fromMs, toMs, `${smallBoxCount} small boxes`);
      },
      zoom: LESSON_ZOOM.cycle,
      task: defineDivisionTask('small', SMALL_BOX_MS),
    },
  ],
};
