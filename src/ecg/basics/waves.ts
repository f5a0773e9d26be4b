import { findFocusBeat, markStrip } from '@/ecg/findings/markStrip';

import type { BasicsLesson } from './basicsLesson';
import { markSpan } from './markSpan';

export const waves: BasicsLesson = {
  title: 'The waves',
  summary: 'P, QRS and T, and the gaps between',
  rhythmId: 'normalSinus',
  points: [
    {
      label: 'P wave',
      heading: 'P: the atria fire',
      explain: () =>
        'A beat starts in the sinus node, the heart’s own pacemaker, and spreads across the upper chambers, the atria. That draws the small, round P wave. In lead II, the view used here, it points up.',
      mark: (strip) => markStrip(strip, 'pWaves'),
    },
    {
      label: 'PR',
      heading: 'PR: a wait at the AV node',
      explain: ({ prMs }) =>
        `The AV node is the gate to the lower chambers, and it holds each impulse while they fill. The PR interval runs from the start of the P to the start of the next spike. Normal is 120 to 200 ms; here it is ${prMs}.`,
      mark: (strip) => markStrip(strip, 'pr'),
    },
    {
      label: 'QRS',
      heading: 'QRS: the ventricles fire',
      explain: ({ qrsMs }) =>
        `The spike is the QRS complex. R is its peak, and Q and S are any dips before and after. Fast fibres spread the impulse through the ventricles in under 120 ms, so it is narrow: here ${qrsMs} ms.`,
      mark: (strip) => markStrip(strip, 'qrs'),
    },
    {
      label: 'T wave',
      heading: 'T: the ventricles recover',
      explain: () =>
        'A broad T wave follows every QRS as the ventricles recharge, or repolarise. Find it first on any strip, so that you never mistake it for a P wave.',
      mark: (strip) => {
        const { tWave } = findFocusBeat(strip);
        return markSpan('band', tWave.onsetMs, tWave.endMs, 'T wave');
      },
    },
    {
      label: 'R-R',
      heading: 'R-R: one whole beat',
      explain: () =>
        'The time from one R peak to the next is the R-R interval, marked here in ms. The shorter it is, the faster the heart. When all are about the same, the rhythm is regular.',
      mark: (strip) => markStrip(strip, 'regularity'),
    },
  ],
};
