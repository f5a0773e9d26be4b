import type { RhythmId } from '@/ecg/rhythmIds';
import { joinSentences } from '@/ecg/sentences';
import { getMeanNoticeMs, type MonitorStats } from '@/progress/monitorStats';
import { isChange } from '@/quiz/pickMonitorRhythms';
import type { Watch } from '@/quiz/question';

import { formatQuantity } from './formatQuantity';
import { formatSeconds } from './sessionText';

function formatOutcome(rhythmId: RhythmId, { noticeMs }: Watch): string {
  if (noticeMs !== null) return `Caught in ${formatSeconds(noticeMs)}`;
  return isChange(rhythmId) ? 'Change not caught' : 'No change';
}

export const MONITOR_TEXT = {
  start: {
    overline: 'A live trace',
    patients: 'Patients',
    possibleChanges: 'Possible changes',
    action: 'Start watching',
    rules: [
      {
        icon: 'pulse-outline',
        heading: 'Each starts in sinus rhythm',
        body: 'Most go into another rhythm within 12 seconds. About one in six does not change.',
      },
      {
        icon: 'hand-left-outline',
        heading: 'Tap when it changes',
        body: 'A tap before the change is a false alarm, and the trace goes on.',
      },
      {
        icon: 'document-text-outline',
        heading: 'Then name it on paper',
        body: 'You get ten seconds of Ward strip, with calipers and no clock.',
      },
    ],
    coreFallback: {
      icon: 'information-circle-outline',
      heading: 'This round uses the Core 15 rhythms',
      body: 'None of the rhythms that you picked begins at a moment that you could catch.',
    },
  },
  lead: 'II',
  rate: 'HR',
  monitorLabel: 'Heart monitor, lead II',
  title: 'Watch the rhythm',
  pausedTitle: 'Paused',
  instruction: 'Tap as soon as it changes. You then get the strip on paper to name.',
  alarm: 'It changed',
  pause: 'Pause',
  resume: 'Resume',
  replay: 'Play again',
  openExample: 'Monitor',
  exampleTitle: 'On a monitor',
  exampleNote: 'The same example in real time. A monitor has no grid, so measure on paper.',
  nextPatient: 'Next patient',
  endedWithoutAlarm: 'The trace ended. Name the rhythm.',
  changesCaught: 'Changes caught',
  timeToNotice: 'Average time to notice',
  falseAlarms: 'False alarms',
  namesRight: 'Names right',
  formatOutcome,
  formatMisnamed: (rhythmName: string): string => `${rhythmName}, misnamed`,
  formatRate: (rateBpm: number | null): string => (rateBpm === null ? '--' : String(rateBpm)),
  formatPage: (pageNumber: number, description: string): string =>
    `Page ${pageNumber}: ${description}.`,
  formatFalseAlarm: (count: number): string => formatQuantity(count, 'false alarm'),
  describeWatch: (rhythmId: RhythmId, watch: Watch): string =>
    watch.falseAlarmCount === 0
      ? formatOutcome(rhythmId, watch)
      : `${formatOutcome(rhythmId, watch)} · ${formatQuantity(watch.falseAlarmCount, 'false alarm')}`,
  formatMeanNotice: (stats: MonitorStats): string => {
    const meanMs = getMeanNoticeMs(stats);
    return meanMs === null ? '–' : formatSeconds(meanMs);
  },
  describeTotals: (stats: MonitorStats): string => {
    const meanMs = getMeanNoticeMs(stats);
    return joinSentences(
      meanMs !== null && `You notice a change in ${formatSeconds(meanMs)} on average.`,
      `You have raised ${formatQuantity(stats.falseAlarmCount, 'false alarm')} in ${formatQuantity(stats.patientCount, 'patient')}.`,
    );
  },
  describeLethal: ({ caughtCount, changeCount, correctNameCount }: MonitorStats): string =>
    `Lethal rhythms: you caught ${caughtCount} of ${changeCount}, and named ${correctNameCount}.`,
} as const;
