import type { ReactElement } from 'react';

import { AbgBreakdown } from '@/components/abg/AbgBreakdown';
import { EmptyPanel } from '@/components/controls/EmptyPanel';
import { NextStepRow } from '@/components/practice/NextStepRow';
import { ConfusedPairList } from '@/components/progress/ConfusedPairList';
import { EarnedBadges } from '@/components/progress/EarnedBadges';
import { StackPage } from '@/components/shell/StackPage';
import { getSessionTitle, MODE_ICONS } from '@/constants/modeText';
import { SUMMARY_TEXT } from '@/constants/summaryText';
import { listSessionBadges } from '@/progress/badges';
import { listSessionConfusions } from '@/progress/confusedPairs';
import type { Session } from '@/quiz/session';
import { useAppStore } from '@/state/appStoreContext';

import { AnswerList } from './AnswerList';
import { DailyDonePanel } from './DailyDonePanel';
import { ExamBreakdown } from './ExamBreakdown';
import { PathOutcome } from './PathOutcome';
import { SummaryActions } from './SummaryActions';
import { SummaryFigures } from './SummaryFigures';

interface SessionSummaryProps {
  readonly session: Session;
}

export function SessionSummary({ session }: SessionSummaryProps): ReactElement {
  const { id, mode, state, attempts, dailyDate } = session;
  const badgeIds = useAppStore(({ badges }) => listSessionBadges(badges, id));
  const isTodaysDaily = useAppStore(({ today }) => today === dailyDate);
  const isPerfect = state === 'completed' && attempts.every(({ isCorrect }) => isCorrect);
  return (
    <StackPage
      overline={getSessionTitle(session)}
      title={isPerfect ? SUMMARY_TEXT.perfectTitle : SUMMARY_TEXT.titles[state]}
      footer={<SummaryActions session={session} />}
    >
      <SummaryFigures session={session} />
      {isTodaysDaily && state === 'completed' && <DailyDonePanel />}
      {session.stage && <PathOutcome stage={session.stage} />}
      {mode === 'rate' && <NextStepRow navigationMethod="replace" />}
      <EarnedBadges badgeIds={badgeIds} />
      {mode === 'mock' && <ExamBreakdown attempts={attempts} />}
      {mode === 'abg' && <AbgBreakdown session={session} />}
      <ConfusedPairList pairs={listSessionConfusions(attempts)} navigationMethod="replace" />
      {attempts.length > 0 ? (
        <AnswerList session={session} />
      ) : (
        <EmptyPanel
          icon={MODE_ICONS[mode]}
          title={SUMMARY_TEXT.noAnswersTitle}
          message={SUMMARY_TEXT.noAnswersMessage}
        />
      )}
    </StackPage>
  );
}
