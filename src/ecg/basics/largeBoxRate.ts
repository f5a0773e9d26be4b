import { markLargeBoxes } from '@/ecg/findings/rateMarks';
import { countLargeBoxes } from '@/ecg/findings/rateMethods';

import type { BasicsLesson } from './basicsLesson';
import { markSpan } from './markSpan';

export const largeBoxRate: BasicsLesson = {
  title: 'Large-box rate',
  summary: 'The 300 and 1500 methods, for regular rhythms',
  rhythmId: 'normalSinus',
  points: [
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
    },
    {
      label: 'Count',
      heading: 'Count to the next R wave',
      explain: (strip) =>
        `Count the whole large boxes, then add 0.2 for each small box left over. Here that comes to ${countLargeBoxes(strip).largeBoxCount}.`,
      mark: markLargeBoxes,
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
    },
    {
      label: 'Shortcut',
      heading: 'Learn six numbers',
      explain: () =>
        'One to six large boxes give 300, 150, 100, 75, 60 and 50. Say them as you step from box to box, and you have the rate with no arithmetic. Fewer than three boxes is fast; more than five is slow.',
      mark: markLargeBoxes,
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
    },
  ],
};
