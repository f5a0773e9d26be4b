import { findFocusBeat } from '@/ecg/findings/markStrip';
import { formatInterval, formatLimits, type IntervalUnit } from '@/ecg/formatInterval';
import { getLevelMv } from '@/ecg/intervals/traceLevel';
import { LARGE_BOX_MS, PAPER_GAIN_MM_PER_MV, SMALL_BOX_MS } from '@/ecg/paperScale';
import type { Strip } from '@/ecg/strip';
import type { StripMarkup } from '@/ecg/stripMark';

import type { BasicsLesson } from './basicsLesson';
import { createChoiceTask, listNumericChoices } from './choiceTasks';
import { isClearInCloseUp, LESSON_ZOOM } from './lessonStrip';
import type { TaskDef } from './lessonTask';
import { markSpan } from './markSpan';
import { RR_SPAN_TASK } from './spanTasks';

const HEAVY_LINE_MS = 4 * LARGE_BOX_MS;

function markBoxes(durationMs: number, text: string, unit: IntervalUnit): StripMarkup {
  const span = { fromMs: HEAVY_LINE_MS, toMs: HEAVY_LINE_MS + durationMs };
  return {
    marks: [
      { kind: 'band', ...span, text },
      { kind: 'bracket', ...span, text: formatInterval(durationMs, unit) },
    ],
    focusMs: (span.fromMs + span.toMs) / 2,
  };
}

function measureRWaveMm(strip: Strip): number {
  const { peakMs, qrs } = findFocusBeat(strip);
  return Math.round(
    (getLevelMv(strip, peakMs) - getLevelMv(strip, qrs.onsetMs)) * PAPER_GAIN_MM_PER_MV,
  );
}

function markRWave(strip: Strip, text = `${measureRWaveMm(strip)} mm tall`): StripMarkup {
  const { qrs } = findFocusBeat(strip);
  return markSpan('band', qrs.onsetMs, qrs.endMs, text);
}

function defineBoxTask(size: 'small' | 'large', boxMs: number, zoom: number): TaskDef {
  const formatBoxes = (count: number): string =>
    `${count} ${size} ${count === 1 ? 'box' : 'boxes'}`;
  return {
    rhythmIds: ['normalSinus'],
    isSuitable: isClearInCloseUp,
    zoom,
    createTask: (strip, unit) => {
      const boxCount = 2 + (strip.seed % 3);
      const formatTime = (count: number): string => formatInterval(count * boxMs, unit);
      return createChoiceTask({
        prompt: `Count the tinted ${size} boxes. How long do they last?`,
        markup: markSpan('band', HEAVY_LINE_MS, HEAVY_LINE_MS + boxCount * boxMs, 'how long?'),
        description: `The tint covers ${formatBoxes(boxCount)}.`,
        working: `${formatBoxes(boxCount)} × ${formatTime(1)} = ${formatTime(boxCount)}.`,
        solutionMarks: markBoxes(boxCount * boxMs, formatBoxes(boxCount), unit).marks,
        choices: listNumericChoices(strip, {
          value: boxCount,
          step: 1,
          formatLabel: formatTime,
          describeMistake: (count) =>
            `${formatTime(count)} would be ${formatBoxes(count)}. Count again, at ${formatTime(1)} each.`,
        }),
      });
    },
  };
}

function formatVoltage(heightMm: number): string {
  return `${heightMm / PAPER_GAIN_MM_PER_MV} mV`;
}

const HEIGHT_TASK: TaskDef = {
  rhythmIds: ['normalSinus'],
  isSuitable: isClearInCloseUp,
  zoom: LESSON_ZOOM.beat,
  createTask: (strip) => {
    const heightMm = measureRWaveMm(strip);
    return createChoiceTask({
      prompt: 'How far does the tinted peak rise?',
      markup: markRWave(strip, 'how tall?'),
      description: `The tinted peak is about ${heightMm} small boxes above the flat line.`,
      working: `It rises about ${heightMm} small boxes from the flat line, and each is 0.1 mV.`,
      solutionMarks: markRWave(strip).marks,
      choices: listNumericChoices(strip, {
        value: heightMm,
        step: 4,
        formatLabel: formatVoltage,
        describeMistake: (count) =>
          `${formatVoltage(count)} would be ${count} mm. Count the small boxes from the flat line up to the peak.`,
      }),
    });
  },
};

export const paper: BasicsLesson = {
  title: 'The paper',
  summary: 'What the boxes measure',
  example: { rhythmIds: ['normalSinus'], isSuitable: isClearInCloseUp },
  parts: [
    {
      label: 'Small box',
      heading: (unit) => `A small box is ${formatInterval(SMALL_BOX_MS, unit)}`,
      explain: () =>
        'The paper runs at 25 mm a second, so distance across it is time. A small box is 1 mm wide and lasts 40 milliseconds (ms), which is 0.04 seconds (s).',
      mark: (_, unit) => markBoxes(SMALL_BOX_MS, '1 small box', unit),
      zoom: LESSON_ZOOM.beat,
      task: defineBoxTask('small', SMALL_BOX_MS, LESSON_ZOOM.beat),
    },
    {
      label: 'Large box',
      heading: (unit) => `A large box is ${formatInterval(LARGE_BOX_MS, unit)}`,
      explain: (_, unit) =>
        `Every fifth line is heavier. From one heavy line to the next is a large box: five small boxes, or ${formatLimits([LARGE_BOX_MS], unit)}. Five large boxes make a second, and this strip is six seconds long. Drag it sideways, and always read to the end.`,
      mark: (_, unit) => markBoxes(LARGE_BOX_MS, '1 large box', unit),
      zoom: LESSON_ZOOM.beat,
      task: defineBoxTask('large', LARGE_BOX_MS, LESSON_ZOOM.cycle),
    },
    {
      label: 'Height',
      heading: 'Height is voltage',
      explain: (strip) =>
        `Ten small boxes upwards are 1 millivolt (mV). The marked peak is about ${measureRWaveMm(strip)} boxes tall, or ${measureRWaveMm(strip) / PAPER_GAIN_MM_PER_MV} mV. Height varies from patient to patient; for the rhythm, timing matters far more.`,
      mark: (strip) => markRWave(strip),
      zoom: LESSON_ZOOM.beat,
      task: HEIGHT_TASK,
    },
    {
      label: 'Measure',
      heading: 'Let the calipers count',
      explain: () =>
        'Turn on Calipers and drag from one tall peak to the next. Then turn on March, which repeats that span along the strip. Regular beats “march out”: they keep pace with the lines. Expect a gradual drift, because the rate varies with breathing and a small error adds up. It is a sudden jump that shows an early or a missing beat.',
      mark: () => ({ marks: [], focusMs: 0 }),
      hasCalipers: true,
      zoom: LESSON_ZOOM.strip,
      task: RR_SPAN_TASK,
    },
  ],
};
