import type { ReactElement } from 'react';

import { HeroFigures } from '@/components/controls/HeroFigures';
import { AnswerList } from '@/components/summary/AnswerList';
import { LethalTag } from '@/components/summary/LethalTag';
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

/** Lethal rhythms come first. */
export function PatientList({ session }: MonitorSummaryProps): ReactElement {
  const attempts = [...session.attempts].sort(
    (first, second) => Number(isLethalQuestion(second)) - Number(isLethalQuestion(first)),
  );
  return (
    <AnswerList
      session={session}
      attempts={attempts}
      renderTag={(attempt) => isLethalQuestion(attempt) && <LethalTag />}
    />
  );
}
