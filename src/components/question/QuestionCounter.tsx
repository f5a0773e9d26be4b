import type { ReactElement } from 'react';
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

import { CountdownMeter, TimeLeft } from './Countdown';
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

function SessionProgress({ session }: QuestionCounterProps): ReactElement {
  const { config, deadlineAtMs, attempts } = session;
  const questionCount = getQuestionCount(session);
  if (deadlineAtMs !== null && config.timeLimitMs !== null) {
    return <CountdownMeter deadlineAtMs={deadlineAtMs} timeLimitMs={config.timeLimitMs} />;
  }
  if (questionCount !== null) {
    return <Meter fraction={(getDisplayedIndex(session) + 1) / questionCount} />;
  }
  return (
    <Typography variant="caption" color="muted">
      {SESSION_TEXT.formatRollingScore(getScore(attempts), getAverageAnswerMs(attempts))}
    </Typography>
  );
}

/** The mode's name and its clock or question number, above a progress bar or the rolling score. */
export function QuestionCounter({ session }: QuestionCounterProps): ReactElement {
  const questionIndex = getDisplayedIndex(session);
  return (
    <View style={styles.status}>
      <FocusTarget focusKey={questionIndex} style={styles.titleRow}>
        <Typography variant="bodyStrong" headingLevel={1}>
          {getSessionTitle(session)}
        </Typography>
        <TimeLeft session={session} />
        {session.deadlineAtMs === null && (
          <Typography variant="figure">{formatStripPosition(session)}</Typography>
        )}
      </FocusTarget>
      <SessionProgress session={session} />
    </View>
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
