import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { NavigationRow } from '@/components/controls/NavigationRow';
import { RowPanel } from '@/components/controls/RowPanel';
import { SectionTitle } from '@/components/controls/SectionTitle';
import { VerdictGlyph } from '@/components/controls/VerdictGlyph';
import { describeAttempt } from '@/constants/attemptText';
import { SUMMARY_TEXT } from '@/constants/summaryText';
import { isCloseAttempt } from '@/quiz/attempts';
import type { Attempt } from '@/quiz/question';
import type { Session } from '@/quiz/session';
import { useIntervalUnit } from '@/state/useIntervalUnit';

import { AttemptTrace } from './AttemptTrace';

/** The list is not virtualized, and a review can hold 200 answers. */
const MAX_TRACE_COUNT = 40;

interface AnswerListProps {
  readonly session: Session;
  readonly title?: string;
  /** The attempts to list, in display order. Defaults to all of them. */
  readonly attempts?: readonly Attempt[];
  readonly renderTag?: (attempt: Attempt) => ReactNode;
}

export function AnswerList({
  session,
  title = SUMMARY_TEXT.answers,
  attempts,
  renderTag,
}: AnswerListProps): ReactElement | null {
  const unit = useIntervalUnit();
  const shownAttempts = attempts ?? session.attempts;
  if (shownAttempts.length === 0) return null;
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <RowPanel>
        {shownAttempts.map((attempt, rowIndex) => {
          const answerNumber = session.attempts.indexOf(attempt) + 1;
          const { subject, verdict } = describeAttempt(attempt, unit);
          return (
            <NavigationRow
              key={answerNumber}
              leading={
                <VerdictGlyph isCorrect={attempt.isCorrect} isClose={isCloseAttempt(attempt)} />
              }
              title={`${answerNumber}. ${subject}`}
              detail={verdict}
              trailing={renderTag?.(attempt)}
              onPress={() => router.navigate(`/session/${session.id}/${answerNumber}`)}
            >
              {rowIndex < MAX_TRACE_COUNT && <AttemptTrace attempt={attempt} />}
            </NavigationRow>
          );
        })}
      </RowPanel>
    </>
  );
}
