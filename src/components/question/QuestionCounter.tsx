import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FocusTarget } from '@/components/controls/FocusTarget';
import { Meter } from '@/components/controls/Meter';
import { Typography } from '@/components/controls/Typography';
import { getSessionTitle } from '@/constants/modeText';
import { SESSION_TEXT } from '@/constants/sessionText';
import { SPACE } from '@/design/metrics';
import { MODES } from '@/quiz/modes';
import { getAverageAnswerMs, getScore } from '@/quiz/score';
import { getQuestionCount, type Session } from '@/quiz/session';

import { CountdownText, useRemainingSeconds } from './Countdown';
import { getDisplayedIndex } from './getDisplayedIndex';

interface QuestionCounterProps {
  readonly session: Session;
}

function formatStripPosition(session: Session): string {
  const { questionsPerStrip } = MODES[session.mode];
  const questionCount = getQuestionCount(session);
  return SESSION_TEXT.formatPosition(
    Math.floor(getDisplayedIndex(session) / questionsPerStrip) + 1,
    questionCount === null ? null : Math.ceil(questionCount / questionsPerStrip),
  );
}

interface CounterLayoutProps extends QuestionCounterProps {
  readonly figure: ReactNode;
  readonly children: ReactNode;
}

function CounterLayout({ session, figure, children }: CounterLayoutProps): ReactElement {
  return (
    <View style={styles.status}>
      <FocusTarget focusKey={getDisplayedIndex(session)} style={styles.titleRow}>
        <Typography variant="bodyStrong" headingLevel={1}>
          {getSessionTitle(session)}
        </Typography>
        {figure}
      </FocusTarget>
      {children}
    </View>
  );
}

interface TimedCounterProps extends QuestionCounterProps {
  readonly deadlineAtMs: number;
}

function TimedCounter({ session, deadlineAtMs }: TimedCounterProps): ReactElement {
  const remainingS = useRemainingSeconds(deadlineAtMs);
  return (
    <CounterLayout session={session} figure={<CountdownText remainingS={remainingS} />}>
      <Meter fraction={(remainingS * 1000) / (deadlineAtMs - session.startedAtMs)} />
    </CounterLayout>
  );
}

/** The mode's name and its clock or question number, above a progress bar or the rolling score. */
export function QuestionCounter({ session }: QuestionCounterProps): ReactElement {
  const { deadlineAtMs, attempts } = session;
  if (deadlineAtMs !== null) return <TimedCounter session={session} deadlineAtMs={deadlineAtMs} />;
  const questionCount = getQuestionCount(session);
  const figure = <Typography variant="figure">{formatStripPosition(session)}</Typography>;
  return (
    <CounterLayout session={session} figure={figure}>
      {questionCount === null ? (
        <Typography variant="caption" color="muted">
          {SESSION_TEXT.formatRollingScore(getScore(attempts), getAverageAnswerMs(attempts))}
        </Typography>
      ) : (
        <Meter fraction={(getDisplayedIndex(session) + 1) / questionCount} />
      )}
    </CounterLayout>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1, gap: SPACE.xxs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.xs,
  },
});
