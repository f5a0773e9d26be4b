import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StepUpRow } from '@/components/choice/StepUpRow';
import { EmptyPanel } from '@/components/controls/EmptyPanel';
import { HeroFigures } from '@/components/controls/HeroFigures';
import { Panel } from '@/components/controls/Panel';
import { PillButton } from '@/components/controls/PillButton';
import { PointList } from '@/components/controls/PointList';
import { SectionTitle } from '@/components/controls/SectionTitle';
import { IntervalBreakdown } from '@/components/interval/IntervalBreakdown';
import { AccuracyBar } from '@/components/progress/AccuracyBar';
import { EarnedBadges } from '@/components/progress/EarnedBadges';
import { navigateBack } from '@/components/shell/navigateBack';
import { StackPage } from '@/components/shell/StackPage';
import { useStartSession } from '@/components/shell/useStartSession';
import { AnswerList } from '@/components/summary/AnswerList';
import { LethalTag } from '@/components/summary/LethalTag';
import { SummaryActions } from '@/components/summary/SummaryActions';
import { EXAM_RESULT_TEXT } from '@/constants/examResultText';
import { getSessionTitle, MODE_ICONS } from '@/constants/modeText';
import { SESSION_TEXT } from '@/constants/sessionText';
import { SUMMARY_TEXT } from '@/constants/summaryText';
import { SPACE } from '@/design/metrics';
import { GROUP_NAMES } from '@/ecg/rhythmGroups';
import { listSessionBadges } from '@/progress/badges';
import { isReadyToStepUp } from '@/progress/stripChoice';
import { hasAnswers } from '@/quiz/attempts';
import { gradeExam, isLethalMiss, listGroupScores, listPracticeRhythms } from '@/quiz/examResults';
import { getPercent } from '@/quiz/score';
import type { Session } from '@/quiz/session';
import { getExamRules, type SessionOptions } from '@/quiz/sessionConfig';
import { useAppStore } from '@/state/appStoreContext';

interface ExamResultProps {
  readonly session: Session;
}

function MissedAnswers({ session }: ExamResultProps): ReactElement {
  const misses = session.attempts
    .filter(({ isCorrect }) => !isCorrect)
    .sort((first, second) => Number(isLethalMiss(second)) - Number(isLethalMiss(first)));
  return (
    <AnswerList
      session={session}
      title={EXAM_RESULT_TEXT.missed}
      attempts={misses}
      renderTag={(attempt) => isLethalMiss(attempt) && <LethalTag />}
    />
  );
}

function FamilyScores({ session: { attempts } }: ExamResultProps): ReactElement {
  return (
    <>
      <SectionTitle>{EXAM_RESULT_TEXT.byFamily}</SectionTitle>
      <Panel>
        {listGroupScores(attempts).map((score) => (
          <AccuracyBar key={score.group} name={GROUP_NAMES[score.group]} {...score} />
        ))}
      </Panel>
    </>
  );
}

function ExamConditions({ session }: ExamResultProps): ReactElement {
  const { state, startedAtMs, endedAtMs, config, isLearnUsed } = session;
  const formatClock = (durationMs: number): string =>
    SESSION_TEXT.formatClock(Math.round(durationMs / 1000));
  const timePoint = {
    icon: 'time-outline',
    heading: state === 'timedOut' ? SUMMARY_TEXT.titles.timedOut : EXAM_RESULT_TEXT.timeUsed,
    body: EXAM_RESULT_TEXT.formatTimeUsed(
      formatClock((endedAtMs ?? startedAtMs) - startedAtMs),
      formatClock(config.timeLimitMs ?? 0),
    ),
  } as const;
  const learnPoint = { icon: 'book-outline', ...EXAM_RESULT_TEXT.learnUsed } as const;
  return <PointList points={isLearnUsed ? [timePoint, learnPoint] : [timePoint]} />;
}

/** The practice opens over the result, so that its "Done" returns here. */
function ResultActions({ session }: ExamResultProps): ReactElement {
  const startSession = useStartSession();
  const { level, answerPool } = session.config;
  const questionPool = listPracticeRhythms(session.attempts);
  if (session.attempts.every(({ isCorrect }) => isCorrect)) {
    return <SummaryActions session={session} />;
  }
  const options: SessionOptions =
    questionPool.length > 0
      ? { mode: 'rhythm', questionPool, answerPool, level }
      : { mode: 'interval', level };
  return (
    <View style={styles.actions}>
      <PillButton
        label={SUMMARY_TEXT.done}
        tone="outline"
        onPress={navigateBack}
        style={styles.action}
      />
      <PillButton
        label={EXAM_RESULT_TEXT.practice}
        onPress={() => startSession(options)}
        style={styles.action}
      />
    </View>
  );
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
      footer={<ResultActions session={session} />}
    >
      <HeroFigures
        figures={[
          { value: `${getPercent(grade.score)}%`, label: SUMMARY_TEXT.score },
          { value: `${rules.passPercent}%`, label: text.passMark },
          { value: `${correctCount}/${attemptCount}`, label: text.lethal },
        ]}
        note={text.describeGrade(grade)}
      />
      <MissedAnswers session={session} />
      <EarnedBadges badgeIds={badgeIds} />
      <StepUpRow isOffered={grade.isPassed && isStepUpDue} />
      <AnswerList
        session={session}
        title={text.flagged}
        attempts={attempts.filter((_, index) => flaggedIndexes?.includes(index))}
      />
      <FamilyScores session={session} />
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

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACE.sm },
  action: { flex: 1 },
});
