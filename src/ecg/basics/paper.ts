import { findFocusBeat } from '@/ecg/findings/markStrip';
import { LARGE_BOX_MS, PAPER_GAIN_MM_PER_MV, SMALL_BOX_MS } from '@/ecg/paperScale';
import type { Strip } from '@/ecg/strip';

import type { BasicsLesson } from './basicsLesson';
import { markSpan } from './markSpan';

const MS_PER_SECOND = 1000;
const HEAVY_LINE_MS = 4 * LARGE_BOX_MS;

function measureRWaveMm(strip: Strip): number {
  const { peakMs, qrs } = findFocusBeat(strip);
  const getVoltageMv = (timeMs: number): number =>
    strip.samples[Math.round((timeMs * strip.sampleRateHz) / MS_PER_SECOND)] ?? 0;
  return Math.round((getVoltageMv(peakMs) - getVoltageMv(qrs.onsetMs)) * PAPER_GAIN_MM_PER_MV);
}

export const paper: BasicsLesson = {
  title: 'The paper',
  summary: 'What the boxes measure',
  rhythmId: 'normalSinus',
  points: [
    {
      label: 'Small box',
      heading: 'A small box is 40 ms',
      explain: () =>
        'The paper runs at 25 mm a second, so distance across it is time. A small box is 1 mm wide and lasts 40 milliseconds (ms), or 0.04 seconds.',
      mark: () => markSpan('band', HEAVY_LINE_MS, HEAVY_LINE_MS + SMALL_BOX_MS, '40 ms'),
    },
    {
      label: 'Large box',
      heading: 'A large box is 200 ms',
      explain: () =>
        'Every fifth line is heavier. From one heavy line to the next is a large box: five small boxes, 200 ms, or 0.2 seconds.',
      mark: () => markSpan('band', HEAVY_LINE_MS, HEAVY_LINE_MS + LARGE_BOX_MS, '200 ms'),
    },
    {
      label: 'Second',
      heading: 'Five large boxes are one second',
      explain: () =>
        'This strip is 30 large boxes long, or six seconds, with a mark on its top edge every three. Drag it sideways to see it all, and always read to the end.',
      mark: () => markSpan('band', HEAVY_LINE_MS, HEAVY_LINE_MS + MS_PER_SECOND, '1 second'),
    },
    {
      label: 'Height',
      heading: 'Height is voltage',
      explain: (strip) =>
        `Ten small boxes upwards are 1 millivolt (mV). The marked spike is about ${measureRWaveMm(strip)} tall, or ${measureRWaveMm(strip) / PAPER_GAIN_MM_PER_MV} mV. Height varies from patient to patient; for the rhythm, timing matters far more.`,
      mark: (strip) => {
        const { qrs } = findFocusBeat(strip);
        return markSpan('band', qrs.onsetMs, qrs.endMs, `${measureRWaveMm(strip)} mm tall`);
      },
    },
    {
      label: 'Measure',
      heading: 'Let the calipers count',
      explain: () =>
        'Turn on Calipers and drag from one tall spike to the next. Then turn on March, which repeats that span along the strip. If it lands on every spike, the beats “march out”: they are regular.',
      mark: () => ({ marks: [], focusMs: 0 }),
      hasCalipers: true,
    },
  ],
};
