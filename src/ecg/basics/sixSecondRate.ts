import { markStrip } from '@/ecg/findings/markStrip';
import { getRrRangeMs } from '@/ecg/findings/measurements';
import { markSixSeconds } from '@/ecg/findings/rateMarks';
import { countSixSeconds } from '@/ecg/findings/rateMethods';
import { COUNTING_WINDOW_MS, MS_PER_MINUTE } from '@/ecg/paperScale';

import type { BasicsLesson } from './basicsLesson';

export const sixSecondRate: BasicsLesson = {
  title: 'Six-second rate',
  summary: 'Complexes × 10, for any rhythm',
  rhythmId: 'atrialFibrillation',
  points: [
    {
      label: 'When',
      heading: 'Uneven beats need an average',
      explain: (strip) => {
        const { shortestMs, longestMs } = getRrRangeMs(strip);
        return `This rhythm is irregular. Counting boxes would give anything from ${Math.round(MS_PER_MINUTE / longestMs)} to ${Math.round(MS_PER_MINUTE / shortestMs)} bpm, depending on which two beats you picked.`;
      },
      mark: (strip, unit) => markStrip(strip, unit, 'regularity'),
    },
    {
      label: 'Count',
      heading: 'Count six seconds of complexes',
      explain: () =>
        'Count every QRS from the left edge to the six-second mark, which is 30 large boxes along. Count wide ones too, but never P or T waves. Drag the strip to follow the numbers.',
      mark: markSixSeconds,
    },
    {
      label: 'Multiply',
      heading: 'Multiply by 10',
      explain: (strip) => {
        const { peaksMs, rateBpm } = countSixSeconds(strip);
        return `Six seconds is a tenth of a minute, so ${peaksMs.length} × 10 = ${rateBpm} bpm. It is an estimate that moves in steps of ten: the exact average here is ${strip.rateBpm}.`;
      },
      mark: (strip) => ({ ...markSixSeconds(strip), focusMs: COUNTING_WINDOW_MS }),
    },
  ],
};
