import type { ReactElement } from 'react';

import { StepUpRow } from '@/components/choice/StepUpRow';
import { EmptyPanel } from '@/components/controls/EmptyPanel';
import { HeroFigures } from '@/components/controls/HeroFigures';
import { PointList } from '@/components/controls/PointList';
import { IntervalBreakdown } from '@/components/interval/IntervalBreakdown';
import { EarnedBadges } from '@/components/progress/EarnedBadges';
import { ScorePanel } from '@/components/progress/ScorePanel';
import { StackPage } from '@/components/shell/StackPage';
import { AnswerList } from '@/components/summary/AnswerList';
import { SummaryActions } from '@/components/summary/SummaryActions';
import { EXAM_RESULT_TEXT } from '@/constants/examResultText';
import { getSessionTitle, MODE_ICONS } from '@/constants/modeText';
import { SESSION_TEXT } from '@/constants/sessionText';
import { SUMMARY_TEXT } from '@/constants/summaryText';
import { GROUP_NAMES } from '@/ecg/rhythmGroups';
import { listSessionBadges } from '@/progress/badges';
import { isReadyToStepUp } from '@/progress/stripChoice';
import { hasAnswers } from '@/quiz/attempts';
import {
  gradeExam,
  isLethalMiss,
  listGroupScores,
  listPracticeRhythms,
  type ExamGrade,
} from '@/quiz/examResults';
import { isAnswered } from '@/quiz/question';
import { getPercent } from '@/quiz/score';
import type { Session } from '@/quiz/session';
import { getExamRules, type SessionOptions } from '@/quiz/sessionConfig';
import { useAppStore } from '@/state/appStoreContext';

interface ExamResultProps {
  readonly session: Session;
}

function ExamConditions({ session }: ExamResultProps): ReactElement {
  const { startedAtMs, endedAtMs, config, isLearnUsed } = session;
  const formatClock = (durationMs: number): string =>
    SESSION_TEXT.formatClock(Math.round(durationMs / 1000));
  const timePoint = {
    icon: 'time-outline',
    heading: EXAM_RESULT_TEXT.timeUsed,
    body: EXAM_RESULT_TEXT.formatTimeUsed(
      formatClock((endedAtMs ?? startedAtMs) - startedAtMs),
      formatClock(config.timeLimitMs ?? 0),
    ),
  } as const;
  const learnPoint = { icon: 'book-outline', ...EXAM_RESULT_TEXT.learnUsed } as const;
  return <PointList points={isLearnUsed ? [timePoint, learnPoint] : [timePoint]} />;
}

/** Undefined if nothing was missed. */
function getPracticeOptions({ config, attempts }: Session): SessionOptions | undefined {
  if (attempts.every(({ isCorrect }) => isCorrect)) return undefined;
  const { level, answerPool } = config;
  const questionPool = listPracticeRhythms(attempts);
  return questionPool.length > 0
    ? { mode: 'rhythm', questionPool, answerPool, level }
    : { mode: 'interval', level };
}

function describeResult({ state, attempts }: Session, grade: ExamGrade): string {
  const reason = EXAM_RESULT_TEXT.describeGrade(grade);
  const blankCount = attempts.length - attempts.filter(isAnswered).length;
  if (state !== 'timedOut' || blankCount === 0) return reason;
  return `${EXAM_RESULT_TEXT.formatTimeout(blankCount)} ${reason}`;
}

function GradedResult({ session }: ExamResultProps): ReactElement {
  const { id, config, attempts, flaggedIndexes } = session;
  const badgeIds = useAppStore(({ badges }) => listSessionBadges(badges, id));
  const isStepUpDue = useAppStore(({ profile }) => isReadyToStepUp(session, profile));
  const rules = getExamRules(config);
  const grade = gradeExam(attempts, rules);
  const { correctCount, attemptCount } = grade.lethalScore;
  const text = EXAM_RESULT_TEXT;
  return (
    <StackPage
      overline={text.formatOverline(getSessionTitle(session), attempts.length)}
      title={grade.isPassed ? text.passed : text.notPassed}
      footer={<SummaryActions session={session} practiceOptions={getPracticeOptions(session)} />}
    >
      <HeroFigures
        figures={[
          { value: `${getPercent(grade.score)}%`, label: SUMMARY_TEXT.score },
          { value: `${rules.passPercent}%`, label: text.passMark },
          { value: `${correctCount}/${attemptCount}`, label: text.lethal },
        ]}
        note={describeResult(session, grade)}
      />
      <AnswerList
        session={session}
        title={text.missed}
        attempts={attempts.filter(({ isCorrect }) => !isCorrect)}
        isLethal={isLethalMiss}
      />
      <EarnedBadges badgeIds={badgeIds} />
      <StepUpRow isOffered={grade.isPassed && isStepUpDue} />
      <AnswerList
        session={session}
        title={text.flagged}
        attempts={attempts.filter((_, index) => flaggedIndexes?.includes(index))}
      />
      <ScorePanel
        title={text.byFamily}
        scores={listGroupScores(attempts).map((score) => ({
          ...score,
          name: GROUP_NAMES[score.group],
        }))}
      />
      <IntervalBreakdown session={session} />
      <ExamConditions session={session} />
      <AnswerList
        session={session}
        title={text.correct}
        attempts={attempts.filter(({ isCorrect }) => isCorrect)}
      />
    </StackPage>
  );
}

export function ExamResult({ session }: ExamResultProps): ReactElement {
  if (hasAnswers(session)) return <GradedResult session={session} />;
  return (
    <StackPage
      overline={getSessionTitle(session)}
      title={SUMMARY_TEXT.noAnswersTitle}
      footer={<SummaryActions session={session} />}
    >
      <EmptyPanel icon={MODE_ICONS.mock} {...EXAM_RESULT_TEXT.blank} />
    </StackPage>
  );
}
