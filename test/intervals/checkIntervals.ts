// Usage: npm run check:intervals
import { INTERVAL_IDS, INTERVAL_NAMES } from '@/ecg/intervals/beatIntervals';
import { CORE_RHYTHM_IDS, RHYTHM_IDS } from '@/ecg/rhythmIds';
import { STRIP_DURATIONS_S } from '@/ecg/strip';
import { EXAMS } from '@/quiz/exams';
import { MODES } from '@/quiz/modes';
import { pickIntervalDrill, pickIntervalQuestions } from '@/quiz/pickIntervalQuestions';
import { getScore } from '@/quiz/score';
import { createRandom } from '@/random/mulberry32';

import { isReaderCorrect } from './isReaderCorrect';

const SESSIONS_PER_DURATION = 100;
const MIN_PASS_PERCENT = 99;

const DRILL = { pickQuestions: pickIntervalDrill, measurementCount: MODES.interval.questionLimit };

const QUESTION_SETS = {
  'Drill, core, Textbook': { ...DRILL, questionPool: CORE_RHYTHM_IDS, level: 'textbook' },
  'Drill, core, Ward': { ...DRILL, questionPool: CORE_RHYTHM_IDS, level: 'ward' },
  'Drill, all, Textbook': { ...DRILL, questionPool: RHYTHM_IDS, level: 'textbook' },
  'Drill, all, Ward': { ...DRILL, questionPool: RHYTHM_IDS, level: 'ward' },
  'Telemetry exam': { ...EXAMS.telemetry, pickQuestions: pickIntervalQuestions },
} as const;

function getPassPercent(results: readonly { readonly isCorrect: boolean }[]): number {
  const { correctCount, attemptCount } = getScore(results);
  return Math.floor((1000 * correctCount) / attemptCount) / 10;
}

const random = createRandom(2027);
const rows = Object.entries(QUESTION_SETS).map(([name, set]) => {
  const results = STRIP_DURATIONS_S.flatMap((durationS) =>
    Array.from({ length: SESSIONS_PER_DURATION }, () =>
      set.pickQuestions(set.measurementCount, { ...set, durationS }, random),
    ).flat(),
  ).map((question) => ({ ...question, isCorrect: isReaderCorrect(question) }));
  const intervalPercents = INTERVAL_IDS.map((id) => [
    INTERVAL_NAMES[id],
    getPassPercent(results.filter(({ intervalId }) => intervalId === id)),
  ]);
  const all = getPassPercent(results);
  return { name, questions: results.length, ...Object.fromEntries(intervalPercents), all };
});

console.table(rows);
if (rows.some(({ all }) => all < MIN_PASS_PERCENT)) process.exitCode = 1;
