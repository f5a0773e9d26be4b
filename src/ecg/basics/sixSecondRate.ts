import { markStrip } from '@/ecg/findings/markStrip';
import { getRrRangeMs } from '@/ecg/findings/measurements';
import { markSixSeconds } from '@/ecg/findings/rateMarks';
import { countSixSeconds } from '@/ecg/findings/rateMethods';
import { COUNTING_WINDOW_MS, LARGE_BOX_MS, MS_PER_MINUTE } from '@/ecg/paperScale';

import type { BasicsLesson } from './basicsLesson';
import { askFinding, createChoiceTask, listNumericChoices } from './choiceTasks';
import { LESSON_ZOOM } from './lessonStrip';
import type { TaskDef } from './lessonTask';

const METHOD_TASK: TaskDef = {
  rhythmIds: ['normalSinus', 'atrialFibrillation'],
  zoom: LESSON_ZOOM.strip,
  createTask: askFinding('regularity', 'Could one R-R stand for them all on this strip?', {
    'Yes, it is regular': (value) => value === 'regular',
    'No, it is irregular': (value) => value !== 'regular',
  }),
};

const COUNTING_TASK: Omit<TaskDef, 'createTask'> = {
  rhythmIds: ['atrialFibrillation'],
  zoom: LESSON_ZOOM.strip,
  // A complex at an edge could fairly be left out.
  isSuitable: ({ beats }) =>
    beats.every(({ peakMs }) => Math.min(peakMs, COUNTING_WINDOW_MS - peakMs) > LARGE_BOX_MS / 2),
};

const COUNT_TASK: TaskDef = {
  ...COUNTING_TASK,
  createTask: (strip) => {
    const beatCount = countSixSeconds(strip).peaksMs.length;
    return createChoiceTask({
      prompt: 'How many complexes are in these six seconds?',
      markup: { marks: [], focusMs: 0 },
      working: 'Each one is now numbered on the strip.',
      solutionMarks: markSixSeconds(strip).marks,
      choices: listNumericChoices(strip, {
        value: beatCount,
        step: 1,
        formatLabel: String,
        describeMistake: (count) =>
          count < beatCount
            ? 'That is too few. Count to the very end of the strip.'
            : 'That is too many. Count only the tall, sharp complexes.',
      }),
    });
  },
};

const RATE_TASK: TaskDef = {
  ...COUNTING_TASK,
  createTask: (strip) => {
    const beatCount = countSixSeconds(strip).peaksMs.length;
    return createChoiceTask({
      prompt: 'What is the rate by the six-second method?',
      markup: { marks: [], focusMs: 0 },
      working: `${beatCount} complexes × 10 = ${beatCount * 10}.`,
      solutionMarks: markSixSeconds(strip).marks,
      choices: listNumericChoices(strip, {
        value: beatCount,
        step: 1,
        formatLabel: (count) => `${count * 10} bpm`,
        describeMistake: (count) =>
          `That would be ${count} complexes. Count them again, then multiply by 10.`,
      }),
    });
  },
};

export const sixSecondRate: BasicsLesson = {
  title: 'Six-second rate',
  summary: 'Complexes × 10, for any rhythm',
  example: { rhythmIds: ['atrialFibrillation'] },
  parts: [
    {
      label: 'When',
      heading: 'Uneven beats need an average',
      explain: (strip) => {
        const { shortestMs, longestMs } = getRrRangeMs(strip);
        return `This rhythm is irregular. Counting boxes would give anything from ${Math.round(MS_PER_MINUTE / longestMs)} to ${Math.round(MS_PER_MINUTE / shortestMs)} bpm, depending on which two beats you picked.`;
      },
      mark: (strip, unit) => markStrip(strip, unit, 'regularity'),
      zoom: LESSON_ZOOM.strip,
      task: METHOD_TASK,
    },
    {
      label: 'Count',
      heading: 'Count six seconds of complexes',
      explain: () =>
        'Count every QRS from the left edge to the six-second mark, which is 30 large boxes along. Count wide ones too, but never P or T waves. Drag the strip to follow the numbers.',
      mark: markSixSeconds,
      zoom: LESSON_ZOOM.strip,
      task: COUNT_TASK,
    },
    {
      label: 'Multiply',
      heading: 'Multiply by 10',
      explain: (strip) => {
        const { peaksMs, rateBpm } = countSixSeconds(strip);
        return `Six seconds is a tenth of a minute, so ${peaksMs.length} × 10 = ${rateBpm} bpm. It is an estimate that moves in steps of ten: the exact average here is ${strip.rateBpm}.`;
      },
      mark: (strip) => ({ ...markSixSeconds(strip), focusMs: COUNTING_WINDOW_MS }),
      zoom: LESSON_ZOOM.strip,
      task: RATE_TASK,
    },
  ],
};
