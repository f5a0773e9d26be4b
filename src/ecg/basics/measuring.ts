import { markInterval } from '@/ecg/findings/intervalMarks';
import { findFocusBeat } from '@/ecg/findings/markStrip';
import { findRrInterval } from '@/ecg/findings/measurements';
import { formatInterval, formatLimits, type IntervalUnit } from '@/ecg/formatInterval';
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

import type { BasicsLesson, LessonPoint } from './basicsLesson';

function describeCount(strip: Strip, intervalId: IntervalId, unit: IntervalUnit): string | false {
  const durationMs = getExpectedMs(findFocusBeat(strip), intervalId);
  return (
    durationMs !== null &&
    `This one covers ${durationMs / SMALL_BOX_MS} small boxes of ${formatInterval(SMALL_BOX_MS, unit)}, which makes ${formatInterval(durationMs, unit)}.`
  );
}

function createIntervalPoint(
  intervalId: IntervalId,
  heading: string,
  getGuidance: (unit: IntervalUnit) => string,
): LessonPoint {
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
  };
}

export const measuring: BasicsLesson = {
  title: 'Measuring intervals',
  summary: 'Where PR, QRS and QT start and stop',
  rhythmId: 'normalSinus',
  points: [
    createIntervalPoint(
      'pr',
      'The PR includes the P wave',
      (unit) =>
        `Normal is ${citeNormalPr(unit)}. Despite its name, it never runs to the R peak. If no P wave belongs to the QRS, there is no PR to measure.`,
    ),
    createIntervalPoint(
      'qrs',
      'The QRS includes its small waves',
      (unit) =>
        `Normal is under ${citeWideQrs(unit)}. Measuring only the tall R wave, without the Q before it or the whole S after it, makes a wide complex seem narrow.`,
    ),
    createIntervalPoint(
      'qt',
      'The QT includes the QRS',
      () =>
        'If the T wave tails off, follow its steepest slope down to the baseline and stop there. Leave out any low U wave after it.',
    ),
    {
      label: 'QTc',
      heading: 'Correct the QT for rate',
      explain: (strip, unit) =>
        `The QT shortens as the rate rises. Bazett’s formula divides it by the square root of the R-R in seconds: ${judgeInterval(strip, findFocusBeat(strip), 'qt', unit)?.working}. Limits vary by source; common ones are ${formatInterval(MAX_NORMAL_QTC_MS.men, unit)} in men and ${formatInterval(MAX_NORMAL_QTC_MS.women, unit)} in women. Over ${formatLimits([HIGH_RISK_QTC_MS], unit)}, torsades is a risk. The formula needs a regular rhythm, and reads high at fast rates and low at slow ones.`,
      mark: (strip, unit) => {
        const beat = findFocusBeat(strip);
        const rrInterval = findRrInterval(strip, beat);
        return {
          marks: [...markExpectedInterval(beat, 'qt', unit), markInterval('R-R', rrInterval, 's')],
          focusMs: (rrInterval.fromMs + beat.tWave.endMs) / 2,
        };
      },
    },
  ],
};
