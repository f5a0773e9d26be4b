import type { ComponentType, ReactElement } from 'react';

import { AbgBreakdown } from '@/components/abg/AbgBreakdown';
import { StepUpRow } from '@/components/choice/StepUpRow';
import { EmptyPanel } from '@/components/controls/EmptyPanel';
import { ExamResult } from '@/components/exam/ExamResult';
import { IntervalBreakdown } from '@/components/interval/IntervalBreakdown';
import { MonitorFigures, PatientList } from '@/components/monitor/MonitorSummary';
import { NextStepRow } from '@/components/practice/NextStepRow';
import { ConfusedPairList } from '@/components/progress/ConfusedPairList';
import { EarnedBadges } from '@/components/progress/EarnedBadges';
import { StackPage } from '@/components/shell/StackPage';
import { getSessionTitle, MODE_ICONS } from '@/constants/modeText';
import { SUMMARY_TEXT } from '@/constants/summaryText';
import { listSessionBadges } from '@/progress/badges';
import { listSessionConfusions } from '@/progress/confusedPairs';
import { isReadyToStepUp } from '@/progress/stripChoice';
import type { ModeId } from '@/quiz/modes';
import type { Session } from '@/quiz/session';
import { hasWatchError } from '@/quiz/watch';
import { useAppStore } from '@/state/appStoreContext';

import { AnswerList } from './AnswerList';
import { PathOutcome } from './PathOutcome';
import { SummaryActions } from './SummaryActions';
import { DrillFigures, ScoreFigures, SpeedFigures } from './SummaryFigures';
import { BasicsOutcome, DailyOutcome, ReviewOutcome, WeakOutcome } from './SummaryOutcomes';

interface SessionSummaryProps {
  readonly session: Session;
}

interface SummaryParts {
  readonly Figures: ComponentType<SessionSummaryProps>;
  /** What follows the badges earned. */
  readonly Details?: ComponentType<SessionSummaryProps>;
  readonly Answers?: ComponentType<SessionSummaryProps>;
}

interface OwnPage {
  readonly Page: ComponentType<SessionSummaryProps>;
}

function NextStep(): ReactElement {
  return <NextStepRow navigationMethod="replace" />;
}

const SUMMARY_PARTS: Readonly<Record<ModeId, SummaryParts | OwnPage>> = {
  rhythm: { Figures: ScoreFigures },
  speed: { Figures: SpeedFigures },
  monitor: { Figures: MonitorFigures, Answers: PatientList },
  rate: { Figures: DrillFigures, Details: NextStep },
  interval: { Figures: ScoreFigures, Details: IntervalBreakdown },
  abg: { Figures: ScoreFigures, Details: AbgBreakdown },
  mock: { Page: ExamResult },
  daily: { Figures: ScoreFigures, Details: DailyOutcome },
  weak: { Figures: ScoreFigures, Details: WeakOutcome },
  review: { Figures: ScoreFigures },
  dueReview: { Figures: ScoreFigures, Details: ReviewOutcome },
};

function StandardSummary({
  session,
  Figures,
  Details,
  Answers = AnswerList,
}: SessionSummaryProps & SummaryParts): ReactElement {
  const { id, mode, config, state, attempts } = session;
  const badgeIds = useAppStore(({ badges }) => listSessionBadges(badges, id));
  const isPerfect =
    state === 'completed' &&
    attempts.every((attempt) => attempt.isCorrect && !hasWatchError(attempt));
  const isStepUpDue = useAppStore(({ profile }) => isReadyToStepUp(session, profile));
  return (
    <StackPage
      overline={getSessionTitle(session)}
      title={isPerfect ? SUMMARY_TEXT.perfectTitle : SUMMARY_TEXT.titles[state]}
      footer={<SummaryActions session={session} />}
    >
      <Figures session={session} />
      {config.stage && <PathOutcome stage={config.stage} />}
      <BasicsOutcome session={session} />
      <EarnedBadges badgeIds={badgeIds} />
      <StepUpRow isOffered={isStepUpDue} />
      {Details && <Details session={session} />}
      <ConfusedPairList pairs={listSessionConfusions(attempts)} navigationMethod="replace" />
      {attempts.length > 0 ? (
        <Answers session={session} />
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

export function SessionSummary({ session }: SessionSummaryProps): ReactElement {
  const parts = SUMMARY_PARTS[session.mode];
  return 'Page' in parts ? (
    <parts.Page session={session} />
  ) : (
    <StandardSummary session={session} {...parts} />
  );
}
