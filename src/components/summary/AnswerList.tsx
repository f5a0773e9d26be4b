import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { NavigationRow } from '@/components/controls/NavigationRow';
import { RowPanel } from '@/components/controls/RowPanel';
import { SectionTitle } from '@/components/controls/SectionTitle';
import { VerdictGlyph } from '@/components/controls/VerdictGlyph';
import { describeAttempt } from '@/constants/attemptText';
import { SUMMARY_TEXT } from '@/constants/summaryText';
import { isCloseAttempt } from '@/quiz/attempts';
import type { Session } from '@/quiz/session';

import { AttemptTrace } from './AttemptTrace';

/** The list is not virtualized, and a review can hold 200 answers. */
const MAX_TRACE_COUNT = 40;

interface AnswerListProps {
  readonly session: Session;
}

export function AnswerList({ session }: AnswerListProps): ReactElement {
  return (
    <>
      <SectionTitle>{SUMMARY_TEXT.answers}</SectionTitle>
      <RowPanel>
        {session.attempts.map((attempt, index) => (
          <NavigationRow
            key={index}
            leading={
              <VerdictGlyph isCorrect={attempt.isCorrect} isClose={isCloseAttempt(attempt)} />
            }
            title={`${index + 1}. ${describeAttempt(attempt).subject}`}
            detail={describeAttempt(attempt).verdict}
            onPress={() => router.navigate(`/session/${session.id}/${index + 1}`)}
          >
            {index < MAX_TRACE_COUNT && <AttemptTrace attempt={attempt} />}
          </NavigationRow>
        ))}
      </RowPanel>
    </>
  );
}
