import type { LocalDate } from '@/calendar/localDate';
import { formatSeconds } from '@/constants/sessionText';
import { TREND_TEXT, type DatedValue } from '@/constants/trendText';
import type { Plot, PlotPoint } from '@/drawing/drawPlot';
import type { LearnerRecord } from '@/progress/badges';
import { getMeanAnswerMs } from '@/progress/dayStats';
import { EXAM_IDS } from '@/quiz/exams';
import { getPercent } from '@/quiz/score';

interface TrendWording {
  /** The first and last dates, or one if they are the same. */
  readonly dateLabels: readonly string[];
  readonly summary: string;
  /** Every point in words. */
  readonly description: string;
}

export interface Trend extends Plot, TrendWording {
  readonly title: string;
  readonly thresholdLabel?: string;
  readonly formatTick: (value: number) => string;
}

type TrendPoint = PlotPoint & DatedValue;

const MID_PERCENT = 50;
const TIME_AXIS_STEP_MS = 10_000;

function describeTrend(points: readonly TrendPoint[], today: LocalDate): TrendWording {
  const endPoints = points.filter((_, index) => index === 0 || index === points.length - 1);
  return {
    dateLabels: [...new Set(endPoints.map(({ date }) => TREND_TEXT.formatAxisDate(date, today)))],
    summary: TREND_TEXT.formatSummary(endPoints, today),
    description: TREND_TEXT.formatDescription(points, today),
  };
}

function createPercentTrend(title: string, points: readonly TrendPoint[], today: LocalDate): Trend {
  return {
    title,
    points,
    minValue: points.some(({ value }) => value < MID_PERCENT) ? 0 : MID_PERCENT,
    maxValue: 100,
    thresholdLabel: TREND_TEXT.formatPassMark(points.flatMap(({ threshold }) => threshold ?? [])),
    formatTick: TREND_TEXT.formatPercent,
    ...describeTrend(points, today),
  };
}

export function listAccuracyTrends({ progress, profile, today }: LearnerRecord): Trend[] {
  const points = progress.dayStats.map((day) => ({
    date: day.date,
    value: getPercent(day),
    valueText: TREND_TEXT.formatPercent(getPercent(day)),
    threshold: profile.passPercent,
  }));
  return [createPercentTrend(TREND_TEXT.accuracyTitle, points, today)];
}

export function listTimeTrends({ progress, today }: LearnerRecord): Trend[] {
  const points = progress.dayStats.map((day) => {
    const value = getMeanAnswerMs([day]);
    return { date: day.date, value, valueText: formatSeconds(value) };
  });
  const longestMs = Math.max(...points.map(({ value }) => value));
  return [
    {
      title: TREND_TEXT.timeTitle,
      points,
      minValue: 0,
      maxValue: (Math.floor(longestMs / TIME_AXIS_STEP_MS) + 1) * TIME_AXIS_STEP_MS,
      formatTick: TREND_TEXT.formatTimeTick,
      ...describeTrend(points, today),
    },
  ];
}

/** One for each exam that has been sat, since their scores are not comparable. */
export function listExamTrends({ progress, today }: LearnerRecord): Trend[] {
  return EXAM_IDS.flatMap((examId) => {
    const points = progress.examStats[examId]?.recentSittings.map((sitting) => ({
      date: sitting.date,
      value: sitting.percent,
      valueText: TREND_TEXT.formatSitting(sitting),
      threshold: sitting.passPercent,
    }));
    return points ? createPercentTrend(TREND_TEXT.formatExamTitle(examId), points, today) : [];
  });
}
