import type { ReactElement } from 'react';

import { HeroFigures } from '@/components/controls/HeroFigures';
import { AnswerList } from '@/components/summary/AnswerList';
import { MONITOR_TEXT } from '@/constants/monitorText';
import { sumWatches } from '@/progress/monitorStats';
import { isLethalQuestion } from '@/quiz/examResults';
import { isNaming } from '@/quiz/question';
import type { Session } from '@/quiz/session';

interface MonitorSummaryProps {
  readonly session: Session;
}

export function MonitorFigures({ session: { attempts } }: MonitorSummaryProps): ReactElement {
  const stats = sumWatches(attempts.filter(isNaming));
  const lethalStats = sumWatches(attempts.filter(isLethalQuestion));
  const text = MONITOR_TEXT;
  return (
    <HeroFigures
      figures={[
        { value: `${stats.caughtCount}/${stats.changeCount}`, label: text.changesCaught },
        { value: text.formatMeanNotice(stats), label: text.timeToNotice },
        { value: String(stats.falseAlarmCount), label: text.falseAlarms },
        { value: `${stats.correctNameCount}/${stats.patientCount}`, label: text.namesRight },
      ]}
      note={lethalStats.changeCount > 0 ? text.describeLethal(lethalStats) : undefined}
    />
  );
}

export function PatientList({ session }: MonitorSummaryProps): ReactElement {
  return <AnswerList session={session} isLethal={isLethalQuestion} />;
}
