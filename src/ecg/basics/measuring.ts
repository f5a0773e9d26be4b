import { markInterval } from '@/ecg/findings/intervalMarks';
import { findFocusBeat } from '@/ecg/findings/markStrip';
import { findRrInterval, getLengthMs, getQtInterval } from '@/ecg/findings/measurements';
import {
  formatInterval,
  formatLimits,
  roundToHundredthMs,
  type IntervalUnit,
} from '@/ecg/formatInterval';
import {
  getExpectedMs,
  INTERVAL_NAMES,
  markExpectedInterval,
  type IntervalId,
} from '@/ecg/intervals/beatIntervals';
import { describeMethod } from '@/ecg/intervals/explainMeasurement';
import { judgeInterval } from '@/ecg/intervals/judgeInterval';
import { citeNormalPr, citeWideQrs } from '@/ecg/limitText';
import { HIGH_RISK_QTC_MS, MAX_NORMAL_QTC_MS } from '@/ecg/normalLimits';
import { SMALL_BOX_MS } from '@/ecg/paperScale';
import { joinSentences } from '@/ecg/sentences';
import type { Strip } from '@/ecg/strip';
import type { StripMarkup } from '@/ecg/stripMark';
import { createRandom } from '@/random/mulberry32';
import { shuffleItems } from '@/random/sampling';

import type { BasicsLesson, LessonPart } from './basicsLesson';
import { createChoiceTask } from './choiceTasks';
import { isMeasurableInCloseUp, LESSON_ZOOM } from './lessonStrip';
import type { TaskDef } from './lessonTask';
import { defineIntervalTask } from './spanTasks';

function describeCount(strip: Strip, intervalId: IntervalId, unit: IntervalUnit): string | false {
  const durationMs = getExpectedMs(findFocusBeat(strip), intervalId);
  return (
    durationMs !== null &&
    `This one covers ${durationMs / SMALL_BOX_MS} small boxes of ${formatInterval(SMALL_BOX_MS, unit)}, which makes ${formatInterval(durationMs, unit)}.`
  );
}

function createIntervalPart(
  intervalId: IntervalId,
  heading: string,
  getGuidance: (unit: IntervalUnit) => string,
): LessonPart {
  return {
    label: INTERVAL_NAMES[intervalId],
    heading,
    explain: (strip, unit) =>
      joinSentences(
        describeMethod(intervalId),
        describeCount(strip, intervalId, unit),
        getGuidance(unit),
      ),
    mark: (strip, unit) => {
      const beat = findFocusBeat(strip);
      return { marks: markExpectedInterval(beat, intervalId, unit), focusMs: beat.peakMs };
    },
    hasCalipers: true,
    zoom: LESSON_ZOOM.beat,
    task: defineIntervalTask(intervalId, ['normalSinus', 'sinusBradycardia', 'firstDegreeBlock']),
  };
}

function markQtAndRr(strip: Strip, unit: IntervalUnit): StripMarkup {
  const beat = findFocusBeat(strip);
  const rrInterval = findRrInterval(strip, beat);
  return {
    marks: [...markExpectedInterval(beat, 'qt', unit), markInterval('R-R', rrInterval, 's')],
    focusMs: (rrInterval.fromMs + beat.tWave.endMs) / 2,
  };
}

/** Nearer one second, the right and the wrong sums give much the same result. */
const QTC_TASK_MAX_RR_MS = 850;

const QTC_TASK: TaskDef = {
  rhythmIds: ['normalSinus'],
  isSuitable: ({ rrMs }) => Math.max(...rrMs) <= QTC_TASK_MAX_RR_MS,
  zoom: LESSON_ZOOM.cycle,
  createTask: (strip, unit) => {
    const beat = findFocusBeat(strip);
    const qtMs = roundToHundredthMs(getLengthMs(getQtInterval(beat)));
    const rrS = roundToHundredthMs(getLengthMs(findRrInterval(strip, beat))) / 1000;
    const root = Number(Math.sqrt(rrS).toFixed(2));
    const formatDuration = (durationMs: number): string =>
      formatInterval(roundToHundredthMs(durationMs), unit);
    return createChoiceTask({
      prompt: `The QT is ${formatDuration(qtMs)}, and the square root of the R-R is ${root}. What is the QTc?`,
      markup: markQtAndRr(strip, unit),
      working: `${formatDuration(qtMs)} ÷ ${root} is about ${formatDuration(qtMs / root)}.`,
      choices: shuffleItems(createRandom(strip.seed), [
        { label: formatDuration(qtMs / root), mistake: null },
        { label: formatDuration(qtMs), mistake: 'That is the QT before it is corrected.' },
        {
          label: formatDuration(qtMs * root),
          mistake: 'That multiplies by the square root. Divide by it.',
        },
        {
          label: formatDuration(qtMs / rrS),
          mistake: 'That divides by the R-R itself. Use its square root.',
        },
      ]),
    });
  },
};

/** The example's QTc is shown beside the limits with no verdict, so it has to be a normal one. */
function isNormalExample(strip: Strip): boolean {
  return (
    isMeasurableInCloseUp(strip) &&
    judgeInterval(strip, findFocusBeat(strip), 'qt', 'ms')?.summary === 'normal'
  );
}

export const measuring: BasicsLesson = {
  title: 'Measuring intervals',
  summary: 'Where PR, QRS and QT start and stop',
  example: { rhythmIds: ['normalSinus'], isSuitable: isNormalExample },
  parts: [
    createIntervalPart(
      'pr',
      'The PR includes the P wave',
      (unit) =>
        `Normal is ${citeNormalPr(unit)}. Despite its name, it never runs to the R peak. If no P wave belongs to the QRS, there is no PR to measure.`,
    ),
    createIntervalPart(
      'qrs',
      'The QRS includes its small waves',
      (unit) =>
        `Normal is under ${citeWideQrs(unit)}. Measuring only the tall R wave, without the Q before it or the whole S after it, makes a wide complex seem narrow.`,
    ),
    createIntervalPart(
      'qt',
      'The QT includes the QRS',
      () =>
        'If the T wave tails off, follow its steepest slope down to the baseline and stop there. Leave out any low U wave after it.',
    ),
    {
      label: 'QTc',
      heading: 'Correct the QT for rate',
      explain: (strip, unit) =>
        `The QT shortens as the rate rises. Bazett’s formula divides it by the square root of the R-R in seconds: ${judgeInterval(strip, findFocusBeat(strip), 'qt', unit)?.working}. Limits vary by source; common upper ones are ${formatInterval(MAX_NORMAL_QTC_MS.men, unit)} in men and ${formatInterval(MAX_NORMAL_QTC_MS.women, unit)} in women. Above ${formatLimits([HIGH_RISK_QTC_MS], unit)}, a lethal rhythm called torsades de pointes becomes more likely. The formula needs a regular rhythm, and reads high at fast rates and low at slow ones.`,
      mark: markQtAndRr,
      zoom: LESSON_ZOOM.cycle,
      task: QTC_TASK,
    },
  ],
};
