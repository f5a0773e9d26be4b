import type { FindingKind } from '@/ecg/findings/findingKinds';
import { markInterval } from '@/ecg/findings/intervalMarks';
import { findFocusBeat, findFocusMs, markStrip } from '@/ecg/findings/markStrip';
import { getLengthMs, getQtInterval, getTypicalPrMs } from '@/ecg/findings/measurements';
import { formatInterval, type IntervalUnit } from '@/ecg/formatInterval';
import { citeNormalPr, citeWideQrs } from '@/ecg/limitText';
import type { Strip } from '@/ecg/strip';
import type { StripMarkup } from '@/ecg/stripMark';

import type { BasicsLesson } from './basicsLesson';
import { isMeasurableInCloseUp, LESSON_ZOOM } from './lessonStrip';
import { markSpan } from './markSpan';
import { defineIntervalTask } from './spanTasks';
import { defineWaveTask, HEART_EVENT_TASK, RR_END_TASK } from './tapTasks';

/** Marks one finding, with one whole beat in the middle of the view. */
function markBeatFinding(strip: Strip, unit: IntervalUnit, kind: FindingKind): StripMarkup {
  return { marks: markStrip(strip, unit, kind).marks, focusMs: findFocusBeat(strip).qrs.endMs };
}

export const waves: BasicsLesson = {
  title: 'The waves',
  summary: 'P, QRS and T, and the gaps between',
  example: { rhythmIds: ['normalSinus'], isSuitable: isMeasurableInCloseUp },
  parts: [
    {
      label: 'P wave',
      heading: 'P: the atria depolarise',
      explain: () =>
        'A beat starts in the sinus (SA) node, the heart’s own pacemaker. Its impulse spreads across the upper chambers, the atria, and makes them contract. That spread is called depolarisation, and it draws the small, round P wave. In lead II, the view used here, it points up.',
      mark: (strip, unit) => markBeatFinding(strip, unit, 'pWaves'),
      zoom: LESSON_ZOOM.beat,
      task: defineWaveTask('p'),
    },
    {
      label: 'PR',
      heading: 'PR: a wait at the AV node',
      explain: (strip, unit) =>
        `The AV node is the gate to the lower chambers, the ventricles. It holds each impulse briefly, so that the atria have time to top them up: the atrial kick. The PR interval runs from the start of the P to the start of the tall complex, the QRS. Normal is ${citeNormalPr(unit)}; here it is ${formatInterval(getTypicalPrMs(strip), unit)}.`,
      mark: (strip, unit) => markBeatFinding(strip, unit, 'pr'),
      zoom: LESSON_ZOOM.beat,
      task: defineIntervalTask('pr'),
    },
    {
      label: 'QRS',
      heading: 'QRS: the ventricles depolarise',
      explain: ({ qrsMs }, unit) =>
        `The tall, sharp complex is the QRS. R is its peak, and Q and S are any dips before and after. Fast fibres, the bundle of His and its branches, spread the impulse through the ventricles in under ${citeWideQrs(unit)}, so it is narrow: here ${formatInterval(qrsMs, unit)}.`,
      mark: (strip, unit) => markBeatFinding(strip, unit, 'qrs'),
      zoom: LESSON_ZOOM.beat,
      task: defineWaveTask('qrs'),
    },
    {
      label: 'ST and T',
      heading: 'T: the ventricles repolarise',
      explain: () =>
        'After the QRS comes the ST segment, which normally lies close to the baseline. It leads into the broad T wave, drawn as the ventricles recharge: repolarisation. Find the T first on any strip, so that you never mistake it for a P wave.',
      mark: (strip) => {
        const { qrs, tWave } = findFocusBeat(strip);
        const { marks } = markSpan('band', tWave.onsetMs, tWave.endMs, 'T wave');
        return {
          marks: [...marks, ...markSpan('bracket', qrs.endMs, tWave.onsetMs, 'ST').marks],
          focusMs: qrs.endMs,
        };
      },
      zoom: LESSON_ZOOM.beat,
      task: defineWaveTask('t'),
    },
    {
      label: 'QT',
      heading: 'QT: from firing to recovery',
      explain: (strip, unit) =>
        `The QT interval runs from the start of the QRS to the end of the T wave; here it is ${formatInterval(getLengthMs(getQtInterval(findFocusBeat(strip))), unit)}. It shortens as the rate rises, so it is judged after correcting for rate, as the QTc. A long one raises the risk of a lethal rhythm.`,
      mark: (strip, unit) => {
        const beat = findFocusBeat(strip);
        return { marks: [markInterval('QT', getQtInterval(beat), unit)], focusMs: beat.qrs.endMs };
      },
      zoom: LESSON_ZOOM.beat,
      task: defineIntervalTask('qt'),
    },
    {
      label: 'R-R',
      heading: 'R-R: one whole beat',
      explain: () =>
        'The time from one R peak to the next is the R-R interval. The shorter it is, the faster the heart. When all are about the same, the rhythm is regular.',
      mark: (strip, unit) => markStrip(strip, unit, 'regularity'),
      zoom: LESSON_ZOOM.strip,
      task: RR_END_TASK,
    },
    {
      label: 'Heart',
      heading: 'Watch the heart draw it',
      explain: () => 'Drag the cursor through one beat, or play it slowly.',
      mark: (strip) => ({ marks: [], focusMs: findFocusMs(strip) }),
      zoom: LESSON_ZOOM.strip,
      hasHeart: true,
      task: HEART_EVENT_TASK,
    },
  ],
};
