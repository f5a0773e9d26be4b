import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { NavigationRow } from '@/components/controls/NavigationRow';
import { RowPanel } from '@/components/controls/RowPanel';
import { SectionTitle } from '@/components/controls/SectionTitle';
import { VerdictGlyph } from '@/components/controls/VerdictGlyph';
import { describeAttempt } from '@/constants/attemptText';
import { SUMMARY_TEXT } from '@/constants/summaryText';
import type { Session } from '@/quiz/session';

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
            leading={<VerdictGlyph isCorrect={attempt.isCorrect} />}
            title={`${index + 1}. ${describeAttempt(attempt).subject}`}
            detail={describeAttempt(attempt).verdict}
            onPress={() => router.navigate(`/session/${session.id}/${index + 1}`)}
          />
        ))}
      </RowPanel>
    </>
  );
}
