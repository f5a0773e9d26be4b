import { findFocusBeat } from '@/ecg/findings/markStrip';
import { formatInterval, formatLimits, type IntervalUnit } from '@/ecg/formatInterval';
import { LARGE_BOX_MS, PAPER_GAIN_MM_PER_MV, SMALL_BOX_MS } from '@/ecg/paperScale';
import type { Strip } from '@/ecg/strip';
import type { StripMarkup } from '@/ecg/stripMark';

import type { BasicsLesson } from './basicsLesson';
import { markSpan } from './markSpan';

const MS_PER_SECOND = 1000;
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
      heading: (unit) => `A small box is ${formatInterval(SMALL_BOX_MS, unit)}`,
      explain: () =>
        'The paper runs at 25 mm a second, so distance across it is time. A small box is 1 mm wide and lasts 40 milliseconds (ms), which is 0.04 seconds (s).',
      mark: (_, unit) => markBoxes(SMALL_BOX_MS, '1 small box', unit),
    },
    {
      label: 'Large box',
      heading: (unit) => `A large box is ${formatInterval(LARGE_BOX_MS, unit)}`,
      explain: (_, unit) =>
        `Every fifth line is heavier. From one heavy line to the next is a large box: five small boxes, or ${formatLimits([LARGE_BOX_MS], unit)}. Five of those make a second, and this strip is six seconds long. Drag it sideways, and always read to the end.`,
      mark: (_, unit) => markBoxes(LARGE_BOX_MS, '1 large box', unit),
    },
    {
      label: 'Height',
      heading: 'Height is voltage',
      explain: (strip) =>
        `Ten small boxes upwards are 1 millivolt (mV). The marked peak is about ${measureRWaveMm(strip)} boxes tall, or ${measureRWaveMm(strip) / PAPER_GAIN_MM_PER_MV} mV. Height varies from patient to patient; for the rhythm, timing matters far more.`,
      mark: (strip) => {
        const { qrs } = findFocusBeat(strip);
        return markSpan('band', qrs.onsetMs, qrs.endMs, `${measureRWaveMm(strip)} mm tall`);
      },
    },
    {
      label: 'Measure',
      heading: 'Let the calipers count',
      explain: () =>
        'Turn on Calipers and drag from one tall peak to the next. Then turn on March, which repeats that span along the strip. Regular beats “march out”: they keep pace with the lines. Expect a gradual drift, because the rate varies with breathing and a small error adds up. It is a sudden jump that shows an early or a missing beat.',
      mark: () => ({ marks: [], focusMs: 0 }),
      hasCalipers: true,
    },
  ],
};
