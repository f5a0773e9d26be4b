import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/controls/Glyph';
import { RowPanel } from '@/components/controls/RowPanel';
import { SectionTitle } from '@/components/controls/SectionTitle';
import { Touchable } from '@/components/controls/Touchable';
import { Typography } from '@/components/controls/Typography';
import { VerdictGlyph } from '@/components/controls/VerdictGlyph';
import { WarningTag } from '@/components/controls/WarningTag';
import { describeAttempt } from '@/constants/attemptText';
import { EXAM_RESULT_TEXT } from '@/constants/examResultText';
import { SUMMARY_TEXT } from '@/constants/summaryText';
import { SPACE } from '@/design/metrics';
import { isCloseAttempt } from '@/quiz/attempts';
import { MODES } from '@/quiz/modes';
import type { Attempt } from '@/quiz/question';
import type { Session } from '@/quiz/session';
import { useIntervalUnit } from '@/state/useIntervalUnit';

import { AttemptTrace } from './AttemptTrace';

/** The list is not virtualized, and a review can hold 200 answers. */
const MAX_TRACE_COUNT = 40;

interface AnswerRowProps {
  readonly session: Session;
  readonly attempt: Attempt;
  readonly isLethal: boolean;
  readonly isTraceAllowed: boolean;
}

function AnswerRow({ session, attempt, isLethal, isTraceAllowed }: AnswerRowProps): ReactElement {
  const { subject, verdict } = describeAttempt(attempt, useIntervalUnit());
  const attemptIndex = session.attempts.indexOf(attempt);
  const isFirstOnStrip = attemptIndex % MODES[session.mode].questionsPerStrip === 0;
  return (
    <Touchable
      onPress={() => router.navigate(`/session/${session.id}/${attemptIndex + 1}`)}
      style={styles.row}
    >
      <View style={styles.summary}>
        <VerdictGlyph isCorrect={attempt.isCorrect} isClose={isCloseAttempt(attempt)} />
        <View style={styles.text}>
          <View style={styles.heading}>
            <Typography variant="bodyStrong" style={styles.subject}>
              {`${attemptIndex + 1}. ${subject}`}
            </Typography>
            {isLethal && <WarningTag icon="warning" label={EXAM_RESULT_TEXT.lethal} />}
          </View>
          <Typography variant="caption" color="muted">
            {verdict}
          </Typography>
        </View>
        <Glyph name="chevron-forward" color="muted" />
      </View>
      {isTraceAllowed && isFirstOnStrip && <AttemptTrace attempt={attempt} />}
    </Touchable>
  );
}

interface AnswerListProps {
  readonly session: Session;
  readonly title?: string;
  /** Defaults to all the attempts of `session`. */
  readonly attempts?: readonly Attempt[];
  /** Selects the attempts that come first, tagged as lethal. */
  readonly isLethal?: (attempt: Attempt) => boolean;
}

export function AnswerList(props: AnswerListProps): ReactElement | null {
  const { session, title = SUMMARY_TEXT.answers, isLethal } = props;
  const attempts = props.attempts ?? session.attempts;
  if (attempts.length === 0) return null;
  const lethalAttempts = isLethal ? attempts.filter(isLethal) : [];
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <RowPanel>
        {[...new Set([...lethalAttempts, ...attempts])].map((attempt, rowIndex) => (
          <AnswerRow
            key={attempt.sequence}
            session={session}
            attempt={attempt}
            isLethal={rowIndex < lethalAttempts.length}
            isTraceAllowed={rowIndex < MAX_TRACE_COUNT}
          />
        ))}
      </RowPanel>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.xs, paddingVertical: SPACE.md },
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm },
  text: { flex: 1 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  subject: { flexGrow: 1, flexShrink: 1 },
});
